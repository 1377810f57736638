import { SECOND } from "@flight-planner/core/time/units";
import { inArray } from "drizzle-orm";
import type { JobWithMetadata } from "pg-boss";

import { digest } from "../auth/secrets";
import { type Context, perServer } from "../context";
import { among } from "../tracking/bulk";
import { coalesced } from "../tracking/coalesced";
import { alerts } from "../tracking/tables";
import { gorushSender } from "./gorush";
import { jobsOf, type PushJob, QUEUE } from "./queue";
import { type Failure, localSender, MAX_PUSHES_AT_ONCE, type Push, PUSH_LIFETIME_SECONDS } from "./sender";
import { pushTokens } from "./tables";

type Job = JobWithMetadata<PushJob>;

const MAX_PAUSE_MS = 8 * SECOND;

/** The pushes of those jobs whose sign-in and alert still exist. */
async function compose({ db }: Context, jobs: Job[]): Promise<Push[]> {
	const sessionIds = jobs.map(({ data }) => data.sessionId);
	const alertIds = jobs.flatMap(({ data: { data } }) => (data.kind === "alert" ? [data.alertId] : []));
	const [phones, texts] = await Promise.all([
		db.select().from(pushTokens).where(among(pushTokens.sessionId, sessionIds)),
		db.select().from(alerts).where(among(alerts.id, alertIds)),
	]);
	const phoneOf = new Map(phones.map((phone) => [phone.sessionId, phone]));
	const alertOf = new Map(texts.map((alert) => [alert.id, alert]));

	const pushes = jobs.flatMap(({ id, data: { sessionId, data } }) => {
		const phone = phoneOf.get(sessionId);
		const text = data.kind === "alert" ? alertOf.get(data.alertId) : null;
		return phone && text !== undefined ? [{ id, data, text, token: phone.token, platform: phone.platform }] : [];
	});
	return pushes.sort((a, b) => (a.text?.position ?? 0) - (b.text?.position ?? 0));
}

/** Sends queued pushes. A job is removed only after its push was handed over, so a crash can repeat one but not lose it. */
class Courier {
	/** Resolves once everything queued so far has had a try, unless the gateway is down. */
	readonly deliver = coalesced(async () => {
		while (!this.stopped && performance.now() >= this.resumeAt && (await this.deliverSome()));
	});

	private readonly send;
	private stopped = false;
	private pauseMs = 0;
	private resumeAt = 0;

	constructor(private readonly ctx: Context) {
		const { PUSH_GATEWAY_URL, IOS_BUNDLE_ID } = ctx.config;
		this.send = PUSH_GATEWAY_URL ? gorushSender(PUSH_GATEWAY_URL, IOS_BUNDLE_ID) : localSender;
	}

	/** Waits for the pushes under way. The rest stay queued for the next process. */
	async stop(): Promise<void> {
		this.stopped = true;
		await this.deliver();
	}

	/** Whether more may be waiting. */
	private async deliverSome(): Promise<boolean> {
		const { ctx } = this;
		const boss = jobsOf(ctx);
		// After an outage the oldest go first, whatever their own waits, so that stale news never follows fresh.
		const jobs = await boss.fetch<PushJob>(QUEUE, {
			batchSize: MAX_PUSHES_AT_ONCE,
			includeMetadata: true,
			ignoreStartAfter: this.pauseMs > 0,
		});
		if (jobs.length === 0) return false;
		// pg-boss starts a job's retention afresh with each retry. Its times are real ones, not the demo clock's.
		const fresh = jobs.filter(({ createdOn }) => Date.now() - createdOn.getTime() < PUSH_LIFETIME_SECONDS * SECOND);
		const pushes = await compose(ctx, fresh);

		let failures: Failure[];
		try {
			failures = await this.send(pushes);
			this.pauseMs = 0;
		} catch (error) {
			this.pauseMs = Math.min(MAX_PAUSE_MS, this.pauseMs * 2 || SECOND / 2);
			this.resumeAt = performance.now() + this.pauseMs;
			ctx.log.warn({ err: error }, "The push gateway is not taking pushes");
			await boss.fail(QUEUE, jobs);
			return false;
		}
		await this.record(jobs, pushes, failures);
		return jobs.length === MAX_PUSHES_AT_ONCE;
	}

	private async record(jobs: Job[], pushes: Push[], failures: Failure[]): Promise<void> {
		const { db, log, outbox } = this.ctx;
		const boss = jobsOf(this.ctx);
		const outcomes = new Map(failures.map(({ id, outcome }) => [id, outcome]));
		for (const { id, token, text } of pushes) {
			if (text && !outcomes.has(id)) outbox?.addPush({ token, title: text.title, body: text.body });
		}

		const again = jobs.filter(({ id }) => outcomes.get(id) === "retry");
		const done = jobs.filter(({ id }) => outcomes.get(id) !== "retry").map(({ id }) => id);
		if (done.length > 0) await boss.deleteJob(QUEUE, done);
		if (again.length > 0) {
			// A transport error quotes the address it called, which at APNs holds the token.
			const reasons = new Set(failures.map(({ reason }) => reason.replace(/[\w:-]{32,}/g, "…")));
			log.warn({ count: again.length, reasons: [...reasons] }, "Pushes were refused and will be tried again");
			await boss.fail(QUEUE, again);
		}
		const dead = pushes.filter(({ id }) => outcomes.get(id) === "dead").map(({ token }) => digest(token));
		if (dead.length > 0) await db.delete(pushTokens).where(inArray(pushTokens.tokenDigest, dead));
	}
}

export const courierOf = perServer((ctx) => new Courier(ctx));
