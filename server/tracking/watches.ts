import { type Snapshot, snapshotOf } from "@flight-planner/core/alerts/snapshot";
import { toInstant } from "@flight-planner/core/time/units";
import { eq, inArray, isNotNull, type SQL } from "drizzle-orm";

import type { Context } from "../context";
import type { Db } from "../db/database";
import { flightOf } from "../flights/rows";
import type { FlightRow } from "../flights/tables";
import { among } from "./bulk";
import { type WatchRow, watches } from "./tables";

/** Before every scheduled poll, whatever the clock is set to. */
export const AT_ONCE = toInstant(0);

/**
 * Makes the chosen watches due. It also waits for and marks those that are due already: a sweep that holds one may
 * have read the flight before the change, and is about to put its next poll off.
 */
export async function markDueWhere({ bus }: Context, db: Db, which: SQL, also?: { shown: null }): Promise<void> {
	const inOrder = db.select({ id: watches.flightId }).from(watches).where(which).orderBy(watches.flightId);
	const marked = await db
		.update(watches)
		.set({ nextPollAt: AT_ONCE, ...also })
		.where(inArray(watches.flightId, inOrder.for("update")))
		.returning({ id: watches.flightId });
	if (marked.length > 0) await bus.publish(db, "polls", ["due"]);
}

/** Has the tracked ones among these flights polled at once. Call it in the transaction that changes them. */
export async function markDue(ctx: Context, db: Db, flightIds: readonly string[] | "all"): Promise<void> {
	if (flightIds === "all") await markDueWhere(ctx, db, isNotNull(watches.nextPollAt));
	else if (flightIds.length > 0) await markDueWhere(ctx, db, among(watches.flightId, flightIds));
}

/** Holds off polls of these flights until the transaction ends. */
export const lockWatches = (tx: Db, flightIds: string[]): Promise<WatchRow[]> =>
	tx.select().from(watches).where(among(watches.flightId, flightIds)).orderBy(watches.flightId).for("update");

/** Tracks a flight if nobody does yet, and has its next poll come at once and look at all its travellers. */
export async function watchFlight(ctx: Context, tx: Db, row: FlightRow, seen?: Snapshot): Promise<Snapshot> {
	const due = { nextPollAt: AT_ONCE, shown: null };
	const first = seen ?? snapshotOf(flightOf(row), null);
	const [watch] = await tx
		.insert(watches)
		.values({ flightId: row.id, seen: first, available: true, polledAt: ctx.clock.now(), ...due })
		.onConflictDoUpdate({ target: watches.flightId, set: due })
		.returning({ seen: watches.seen });
	await ctx.bus.publish(tx, "polls", ["due"]);
	return watch?.seen ?? first;
}

export const dropWatch = (tx: Db, flightId: string) => tx.delete(watches).where(eq(watches.flightId, flightId));
