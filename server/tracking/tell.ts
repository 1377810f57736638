import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

import { decide } from "@flight-planner/core/alerts/decide";
import { eventBehind, isPushed, kindOf } from "@flight-planner/core/alerts/news";
import type { Snapshot } from "@flight-planner/core/alerts/snapshot";
import type { Alert, PushData } from "@flight-planner/core/alerts/types";
import { wordAlert } from "@flight-planner/core/alerts/wording";
import type { Flight, FlightEvent } from "@flight-planner/core/flights/types";
import type { Instant } from "@flight-planner/core/time/units";
import { completeTrip } from "@flight-planner/core/trips/complete";
import { languageOf } from "@flight-planner/core/words/languages";
import { eq } from "drizzle-orm";

import { users } from "../account/tables";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { queuePushes } from "../push/queue";
import { factsOf } from "../trips/load";
import { leavePlans, trips } from "../trips/tables";
import { among, insertMany, updateMany } from "./bulk";
import { alerts, travellers } from "./tables";

export type ChangedFlight = { flight: Flight; seen: Snapshot; events: FlightEvent[] };

/** Decides for everyone on these flights, and stores their alerts and pushes. Resolves to the number of pushes. */
export async function tellTravellers(ctx: Context, tx: Db, changed: ChangedFlight[], now: Instant): Promise<number> {
	if (changed.length === 0) return 0;
	const changeOf = new Map(changed.map((change) => [change.flight.id, change]));
	const people = await tx
		.select({ row: trips, user: users, plan: leavePlans, told: travellers.told, leaveNowAt: travellers.leaveNowAt })
		.from(trips)
		.innerJoin(users, eq(users.id, trips.ownerId))
		.innerJoin(travellers, eq(travellers.tripId, trips.id))
		.leftJoin(leavePlans, eq(leavePlans.tripId, trips.id))
		.where(among(trips.flightId, [...changeOf.keys()]));

	const states = [];
	const written: Alert[] = [];
	const pushes: { userId: string; data: PushData }[] = [];
	for (const { row, user, plan, ...before } of people) {
		const { flight, seen, events } = changeOf.get(row.flightId) as ChangedFlight;
		const schedDep = flight.schedDep ?? row.ownSchedDep ?? before.told.schedDep;
		const trip = completeTrip(factsOf(row, plan, { ...flight, schedDep }, seen), user);
		const { news, silentPush, traveller } = decide(trip, before, now);
		const [userId, tripId] = [user.id, trip.id];

		if (!isDeepStrictEqual(traveller, before)) states.push({ tripId, ...traveller });
		if (news[0]) {
			const id = randomUUID();
			const text = wordAlert(news, trip, { language: languageOf(user.locale), use24h: user.use24h }, now);
			const eventId = eventBehind(news, events)?.id ?? null;
			written.push({ id, userId, tripId, eventId, kind: kindOf(news[0]), ...text, sentAt: now, read: false });
			if (isPushed(news, user, trip)) pushes.push({ userId, data: { kind: "alert", tripId, alertId: id } });
		}
		if (silentPush) pushes.push({ userId, data: { kind: "silent", tripId } });
	}

	await updateMany(tx, travellers, "tripId", states);
	await insertMany(tx, alerts, written);
	await ctx.bus.publish(
		tx,
		"trips",
		people.map(({ user }) => user.id),
	);
	// Each with its user, so that a process reads only the alerts of those who are connected to it.
	await ctx.bus.publish(
		tx,
		"alerts",
		written.map(({ id, userId }) => `${userId}:${id}`),
	);
	return queuePushes(ctx, tx, pushes);
}
