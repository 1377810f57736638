import { randomUUID } from "node:crypto";

import { isDelayConfirmed } from "@flight-planner/core/alerts/snapshot";
import { toldOf } from "@flight-planner/core/alerts/told";
import type { TimedFlight } from "@flight-planner/core/flights/types";
import type { Instant } from "@flight-planner/core/time/units";
import { and, eq } from "drizzle-orm";

import { users } from "../account/tables";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { flightOf } from "../flights/rows";
import { type FlightRow, flights } from "../flights/tables";
import { forgetAnswersAbout } from "../http/idempotency";
import { notFound, Refusal } from "../http/refusal";
import { travellers } from "../tracking/tables";
import { dropWatch, lockWatches, watchFlight } from "../tracking/watches";
import { trips } from "./tables";

export const MAX_TRIPS = 500;

export type TripRequest = {
	ownerId: string;
	flightId: string;
	ownSchedDep?: Instant | null;
	id?: string;
	hasCheckedBag?: boolean;
};

/** The flight as one trip sees it: with the traveller's own departure time while the feed gives none. */
export function timedFlightOf(row: FlightRow, ownSchedDep: Instant | null | undefined): TimedFlight {
	const schedDep = row.schedDep ?? ownSchedDep;
	if (!schedDep) throw new Refusal(400, "departure_time_needed", "Enter the departure time from your ticket");
	return { ...flightOf(row), schedDep };
}

/** Notes that the trip's owner has the flight before their eyes, so that only later changes are news to them. */
export async function markSeen(tx: Db, tripId: string, flight: TimedFlight, delayConfirmed: boolean): Promise<void> {
	const told = toldOf(flight, delayConfirmed);
	await tx.insert(travellers).values({ tripId, told }).onConflictDoUpdate({ target: travellers.tripId, set: { told } });
}

/** One user's trips are added one at a time, which keeps their number within the limit. */
export const lockOwner = (tx: Db, ownerId: string) =>
	tx.select({ id: users.id }).from(users).where(eq(users.id, ownerId)).for("no key update");

/** The id of the user's trip on this flight, which is made if they have none. */
export async function ensureTrip(ctx: Context, tx: Db, request: TripRequest): Promise<string> {
	const { ownerId, flightId, ownSchedDep, id = randomUUID(), hasCheckedBag = true } = request;
	await lockOwner(tx, ownerId);
	const own = await tx.select({ id: trips.id, flightId: trips.flightId }).from(trips).where(eq(trips.ownerId, ownerId));
	const existing = own.find((trip) => trip.flightId === flightId);
	if (existing) return existing.id;
	if (own.length >= MAX_TRIPS) {
		throw new Refusal(409, "too_many_trips", `You have ${MAX_TRIPS} trips. Delete an old one first.`);
	}

	// The lock makes an import of this flight either finish first or find the new watch. Samples are never imported,
	// and the poll that writes one would wait for this lock while holding the watch.
	const byId = eq(flights.id, flightId);
	await tx
		.select({ id: flights.id })
		.from(flights)
		.where(and(byId, eq(flights.sample, false)))
		.for("share");
	const [row] = await tx.select().from(flights).where(byId);
	if (!row) throw notFound("Flight");
	if (row.mergedInto) return ensureTrip(ctx, tx, { ...request, flightId: row.mergedInto });
	const flight = timedFlightOf(row, ownSchedDep);
	const seen = await watchFlight(ctx, tx, row);
	const added = await tx
		.insert(trips)
		.values({
			id,
			ownerId,
			flightId,
			hasCheckedBag,
			ownSchedDep: row.schedDep ? null : flight.schedDep,
			createdAt: ctx.clock.now(),
		})
		.onConflictDoNothing()
		.returning({ id: trips.id });
	if (added.length === 0) throw new Refusal(409, "id_taken", "That id belongs to another trip");
	await markSeen(tx, id, flight, isDelayConfirmed(flight, seen));
	await ctx.bus.publish(tx, "trips", [ownerId]);
	return id;
}

/** Once its last trip is gone, a flight is no longer polled, and a manual one is forgotten. */
export async function releaseFlight(tx: Db, flightId: string): Promise<void> {
	if ((await tx.$count(trips, eq(trips.flightId, flightId))) > 0) return;
	await dropWatch(tx, flightId);
	await tx.delete(flights).where(and(eq(flights.id, flightId), eq(flights.source, "manual")));
}

/** Deletes a trip with its plan and alerts. It must have left its group. */
export async function removeTrip(ctx: Context, tx: Db, tripId: string): Promise<void> {
	const [trip] = await tx.select().from(trips).where(eq(trips.id, tripId));
	if (!trip) return;
	await lockWatches(tx, [trip.flightId]);
	// A merge may have moved the trip while this waited for the lock.
	const [removed] = await tx.delete(trips).where(eq(trips.id, tripId)).returning({ flightId: trips.flightId });
	if (removed) await releaseFlight(tx, removed.flightId);
	await forgetAnswersAbout(tx, trip.ownerId, tripId);
	await ctx.bus.publish(tx, "trips", [trip.ownerId]);
}
