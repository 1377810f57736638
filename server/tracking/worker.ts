import { MINUTE, toInstant } from "@flight-planner/core/time/units";
import { eq, gt, inArray, lte } from "drizzle-orm";

import { type Context, perServer } from "../context";
import type { Db } from "../db/database";
import { courierOf } from "../push/courier";
import { trips } from "../trips/tables";
import { coalesced } from "./coalesced";
import { pollWatches } from "./poll";
import { travellers, type WatchRow, watches } from "./tables";
import { lockWatches, markDueWhere } from "./watches";

/** Small enough that an urgent change, which waits for the batch under way, is not held up. */
const BATCH_SIZE = 500;

class Worker {
	/** Polls what is due and not held by another process. */
	readonly sweep = coalesced(async () => {
		while (!this.stopped && (await this.sweepBatch()));
	});

	stopped = false;
	/** The latest time that a poll may have been made at. Unknown after a start. */
	private latestMs = Infinity;

	constructor(private readonly ctx: Context) {}

	/** Locks some watches and polls them in one transaction, then starts their pushes on their way. */
	async poll(claim: (tx: Db) => Promise<WatchRow[]>): Promise<void> {
		const { ctx } = this;
		const pushes = await ctx.db.transaction(async (tx) => {
			const held = await claim(tx);
			const startedMs = ctx.clock.ms();
			return pollWatches(ctx, tx, held).finally(() => (this.latestMs = Math.max(this.latestMs, startedMs)));
		});
		if (pushes > 0) void ctx.chores.run("deliver pushes", courierOf(ctx).deliver);
	}

	/** Whether more may be due. */
	private async sweepBatch(): Promise<boolean> {
		await this.followClock();
		await this.markLeaveReminders();
		let claimed: WatchRow[] = [];
		try {
			await this.poll(async (tx) => {
				const due = lte(watches.nextPollAt, this.ctx.clock.now());
				const oldestFirst = tx.select().from(watches).where(due).orderBy(watches.nextPollAt).limit(BATCH_SIZE);
				return (claimed = await oldestFirst.for("update", { skipLocked: true }));
			});
		} catch (error) {
			if (claimed.length === 0) throw error;
			await this.pollOneByOne(claimed);
		}
		return claimed.length === BATCH_SIZE || this.ctx.clock.ms() < this.latestMs;
	}

	/** One flight that cannot be polled must not hold up the others of its batch. It is tried again in a minute. */
	private async pollOneByOne(failed: WatchRow[]): Promise<void> {
		const { db, clock, log } = this.ctx;
		for (const { flightId } of failed) {
			await this.poll((tx) => lockWatches(tx, [flightId])).catch(async (error: unknown) => {
				const later = { polledAt: clock.now(), nextPollAt: toInstant(clock.ms() + MINUTE) };
				await db.update(watches).set(later).where(eq(watches.flightId, flightId));
				log.error({ err: error, flightId }, "A flight could not be polled");
			});
		}
	}

	/** When the clock is set back, polls made in what is now the future are made again, also of flights that ended. */
	private async followClock(): Promise<void> {
		const { ctx } = this;
		const nowMs = ctx.clock.ms();
		if (nowMs >= this.latestMs) return;
		await markDueWhere(ctx, ctx.db, gt(watches.polledAt, toInstant(nowMs)));
		this.latestMs = nowMs;
	}

	/** The server's own "Leave now" is decided in a poll like all else, so one is called for when its time comes. */
	private async markLeaveReminders(): Promise<void> {
		const { ctx } = this;
		const flightIds = ctx.db
			.select({ id: trips.flightId })
			.from(travellers)
			.innerJoin(trips, eq(trips.id, travellers.tripId))
			.where(lte(travellers.leaveNowAt, ctx.clock.now()));
		await markDueWhere(ctx, ctx.db, inArray(watches.flightId, flightIds), { shown: null });
	}
}

export const workerOf = perServer((ctx) => new Worker(ctx));

/** Without a gateway, pushes only go to the demo outbox, where callers expect to find them. */
async function flushOutbox(ctx: Context): Promise<void> {
	if (ctx.outbox && !ctx.config.PUSH_GATEWAY_URL) await courierOf(ctx).deliver();
}

/** Polls every flight that is due, and resolves once their events and alerts are stored. */
export async function pollDueFlights(ctx: Context): Promise<void> {
	const worker = workerOf(ctx);
	const calledMs = ctx.clock.ms();
	// The clock may be set back meanwhile.
	const due = () => lte(watches.nextPollAt, toInstant(Math.min(calledMs, ctx.clock.ms())));
	// Waits for what another process is polling, and takes it over if that process dies.
	const anyLeft = async () => (await ctx.db.select().from(watches).where(due()).limit(1).for("share")).length > 0;
	do await worker.sweep();
	while (!worker.stopped && (await anyLeft()));
	await flushOutbox(ctx);
}

/** Polls one flight now, whatever else is due. The caller's change is stored, so a failure here is only logged. */
export const pollFlight = (ctx: Context, flightId: string): Promise<void> =>
	ctx.chores.run("poll a flight", async () => {
		await workerOf(ctx).poll((tx) => lockWatches(tx, [flightId]));
		await flushOutbox(ctx);
	});
