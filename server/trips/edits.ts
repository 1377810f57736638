import type { TripPatch } from "@flight-planner/core/api/trips";
import { OFFSET_NAMES } from "@flight-planner/core/reference/types";
import type { Trip } from "@flight-planner/core/trips/types";
import { windowProblem } from "@flight-planner/core/trips/windows";
import { and, eq } from "drizzle-orm";

import type { Context } from "../context";
import type { Db } from "../db/database";
import { Refusal } from "../http/refusal";
import { loadTrip } from "./load";
import { trips } from "./tables";

export const ownTrip = (ownerId: string, tripId: string) => and(eq(trips.id, tripId), eq(trips.ownerId, ownerId));

export async function patchTrip(
	ctx: Context,
	tx: Db,
	ownerId: string,
	tripId: string,
	patch: TripPatch,
): Promise<Trip> {
	if (Object.keys(patch).length > 0) await tx.update(trips).set(patch).where(ownTrip(ownerId, tripId));
	const trip = await loadTrip(ctx, tx, ownerId, tripId);
	// A default in Settings can clash with an airline's value, which must not block edits of anything else.
	const problem = OFFSET_NAMES.some((name) => name in patch) && windowProblem(trip);
	if (problem) throw new Refusal(400, problem, "Check-in must open before it closes");
	await ctx.bus.publish(tx, "trips", [ownerId]);
	return trip;
}
