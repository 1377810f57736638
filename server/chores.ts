import { HOUR } from "@flight-planner/core/time/units";
import type { Logger } from "pino";

type Task = () => Promise<unknown>;

/** Background work. A task never overlaps itself, a failure is logged, and `stop` waits for what is under way. */
export class Chores {
	private readonly timers = new Set<NodeJS.Timeout>();
	private readonly running = new Set<Promise<unknown>>();
	private readonly pruners: Task[] = [];
	private stopped = false;

	constructor(private readonly log: Logger) {
		this.every("prune", HOUR, () => this.prune());
	}

	/** Starts a task now, without waiting for it. */
	run(name: string, task: Task): Promise<void> {
		if (this.stopped) return Promise.resolve();
		const done: Promise<void> = task()
			.then(
				() => undefined,
				(error: unknown) => this.log.error({ err: error, task: name }, "A background task failed"),
			)
			.finally(() => this.running.delete(done));
		this.running.add(done);
		return done;
	}

	every(name: string, pauseMs: number, task: Task): void {
		if (this.stopped) return;
		const timer = setTimeout(async () => {
			this.timers.delete(timer);
			await this.run(name, task);
			this.every(name, pauseMs, task);
		}, pauseMs);
		this.timers.add(timer);
	}

	/** Adds a step to the hourly removal of old rows. */
	onPrune(task: Task): void {
		this.pruners.push(task);
	}

	async prune(): Promise<void> {
		for (const task of this.pruners) await this.run("prune", task);
	}

	async stop(): Promise<void> {
		this.stopped = true;
		this.timers.forEach(clearTimeout);
		await Promise.all(this.running);
	}
}
