import type { leavePlanInput } from "@flight-planner/core/api/trips";
import { arriveBy, effectiveDep, leaveTimes } from "@flight-planner/core/trips/leaving";
import type { LeaveChoice, LeavePlan, TravelMode, Trip } from "@flight-planner/core/trips/types";
import { eq, sql } from "drizzle-orm";
import type { z } from "zod";

import type { Context } from "../context";
import { notFound, Refusal } from "../http/refusal";
import { travellers } from "../tracking/tables";
import { lockWatches } from "../tracking/watches";
import { estimateModes } from "../travel/estimate";
import { zoneAt } from "../travel/zone";
import { loadTrip } from "./load";
import { leavePlans } from "./tables";

type Input = z.output<typeof leavePlanInput>;

function travelTime(trip: Trip, input: Input): Pick<LeaveChoice, "travelMin" | "typicalMin"> {
	if (input.travelMin !== undefined) return { travelMin: input.travelMin, typicalMin: input.typicalMin ?? null };
	const home = { lat: input.homeLat, lon: input.homeLon, radiusKm: input.homeRadiusKm };
	const estimates = estimateModes(trip.depAirport, home, arriveBy(trip));
	const by = (wanted: TravelMode) => estimates.find(({ mode }) => mode === wanted);
	// At an airport without an express train, the ordinary one is meant.
	const estimate = by(input.mode) ?? by("transit");
	if (!estimate?.available) throw new Refusal(400, "mode_unavailable", "That way to the airport does not run then");
	return { travelMin: estimate.travelMin, typicalMin: estimate.typicalMin };
}

export async function saveLeavePlan(ctx: Context, ownerId: string, tripId: string, input: Input): Promise<LeavePlan> {
	const trip = await loadTrip(ctx, ctx.db, ownerId, tripId);
	const choice = {
		...input,
		...travelTime(trip, input),
		homeLabel: input.homeLabel || null,
		homeRadiusKm: input.homeRadiusKm ?? 0,
		homeTimeZone: zoneAt({ lat: input.homeLat, lon: input.homeLon }),
	};

	return ctx.db.transaction(async (tx) => {
		await lockWatches(tx, [trip.flightId]);
		// Later moves count from the leave time in the reply.
		const shown = JSON.stringify({ leaveDep: effectiveDep(trip) });
		const noted = await tx
			.update(travellers)
			.set({ told: sql`${travellers.told} || ${shown}::jsonb` })
			.where(eq(travellers.tripId, tripId))
			.returning({ tripId: travellers.tripId });
		if (noted.length === 0) throw notFound("Trip");
		const [plan] = await tx
			.insert(leavePlans)
			.values({ ...choice, tripId })
			.onConflictDoUpdate({ target: leavePlans.tripId, set: choice })
			.returning();
		if (!plan) throw notFound("Trip");
		await ctx.bus.publish(tx, "trips", [ownerId]);
		return { ...plan, ...leaveTimes(trip, plan) };
	});
}
