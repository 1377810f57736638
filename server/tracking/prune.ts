import { DAY, toInstant } from "@flight-planner/core/time/units";
import { and, eq, inArray, lt, notExists, or } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import type { Context } from "../context";
import { flights } from "../flights/tables";
import { trips } from "../trips/tables";
import { among } from "./bulk";
import { alerts, flightEvents, watches } from "./tables";

const HISTORY_KEPT_MS = 90 * DAY;
/** A stored sample may carry a demo script, so it stays until it has flown. */
const SAMPLE_KEPT_MS = 3 * DAY;

/** Removes old alerts and events, and the watches, manual flights and samples that no trip needs. */
export async function pruneTracking({ db, clock }: Context): Promise<void> {
	const cutOff = toInstant(clock.ms() - HISTORY_KEPT_MS);
	await db.delete(alerts).where(lt(alerts.sentAt, cutOff));
	// A flight booked far ahead keeps its history until well after it has flown.
	const flown = db
		.select({ id: flights.id })
		.from(flights)
		.where(lt(flights.date, cutOff.slice(0, 10)));
	await db.delete(flightEvents).where(and(lt(flightEvents.at, cutOff), inArray(flightEvents.flightId, flown)));

	const untracked = (flightId: PgColumn) => notExists(db.select().from(trips).where(eq(trips.flightId, flightId)));
	await db.transaction(async (tx) => {
		// Checked again under the lock, as someone may have begun to track one of them meanwhile.
		const held = await tx
			.select({ id: watches.flightId })
			.from(watches)
			.where(untracked(watches.flightId))
			.for("update", { skipLocked: true });
		const ids = held.map(({ id }) => id);
		await tx.delete(watches).where(and(among(watches.flightId, ids), untracked(watches.flightId)));
	});

	const oldSample = and(
		eq(flights.sample, true),
		lt(flights.date, toInstant(clock.ms() - SAMPLE_KEPT_MS).slice(0, 10)),
	);
	await db.delete(flights).where(and(or(eq(flights.source, "manual"), oldSample), untracked(flights.id)));
}
