import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";

import { sql } from "drizzle-orm";
import type { Logger } from "pino";

import type { Database, Db } from "./database";

const CHANNEL = "flight_planner";
/** NOTIFY refuses 8,000 bytes. */
const MAX_PAYLOAD = 7800;
const SETTLE_TIMEOUT_MS = 2000;

export type Topic =
	/** Airport ids whose boards changed, each as `ID` (anything may have) or `ID:flightId`. */
	| "boards"
	/** `due`: tracked flights were made due, so sweep now. */
	| "polls"
	/** User ids whose trips changed. */
	| "trips"
	/** Ids of new alerts. */
	| "alerts"
	/** Chat and membership news, in the groups subject's own notation. */
	| "groups"
	/** Ids of sign-ins that ended. */
	| "signouts"
	/** The demo clock's new time. */
	| "clock"
	/** Names of sources whose health or coverage changed. */
	| "sources";

/** News between subjects and between processes, through the database. Items are short ASCII ids without spaces. */
export class Bus {
	private readonly events = new EventEmitter().setMaxListeners(0);

	private constructor(
		private readonly db: Db,
		private readonly log: Logger,
	) {}

	static async open({ db, listen }: Database, log: Logger): Promise<Bus> {
		const bus = new Bus(db, log);
		await listen(CHANNEL, {
			onMessage: (payload) => {
				const [topic = "", ...items] = payload.split(" ");
				bus.events.emit(topic, items);
			},
			onGap: () => bus.events.emit("gap"),
		});
		return bus;
	}

	/** Given a transaction, the news goes out when it commits, and not at all if it fails. */
	async publish(db: Db, topic: Topic, items: Iterable<string>): Promise<void> {
		const payloads: string[] = [];
		for (const item of new Set(items)) {
			const last = payloads.at(-1);
			if (last && last.length + item.length < MAX_PAYLOAD) payloads[payloads.length - 1] = `${last} ${item}`;
			else payloads.push(`${topic} ${item}`);
		}
		if (payloads.length > 0) await this.notify(db, payloads);
	}

	subscribe(topic: Topic, handler: (items: string[]) => unknown): void {
		this.on(topic, handler);
	}

	/** The connection was down and news may have been missed: drop whatever it kept current. */
	onGap(handler: () => unknown): void {
		this.on("gap", handler);
	}

	/** Resolves once this process's subscribers have been called with everything committed so far. */
	async settle(): Promise<void> {
		const marker = randomUUID();
		const heard = new Promise<void>((resolve) => {
			const timer = setTimeout(() => {
				this.events.emit("gap");
				this.events.emit(marker);
			}, SETTLE_TIMEOUT_MS).unref();
			this.events.once(marker, () => resolve(clearTimeout(timer)));
		});
		await this.notify(this.db, [marker]);
		await heard;
	}

	private async notify(db: Db, payloads: string[]): Promise<void> {
		await db.execute(
			sql`select pg_notify(${CHANNEL}, value) from json_array_elements_text(${JSON.stringify(payloads)}::json)`,
		);
	}

	private on(event: string, handler: (items: string[]) => unknown): void {
		this.events.on(event, async (items: string[]) => {
			try {
				await handler(items);
			} catch (error) {
				this.log.error({ err: error, event }, "A subscriber failed");
			}
		});
	}
}
