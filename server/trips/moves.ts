import { randomUUID } from "node:crypto";

import { and, eq, inArray, sql } from "drizzle-orm";

import type { Context } from "../context";
import type { Db } from "../db/database";
import { flights } from "../flights/tables";
import { leaveGroupOfTrip } from "../groups/membership";
import { groupMembers } from "../groups/tables";
import { insertMany } from "../tracking/bulk";
import { alerts, flightEvents } from "../tracking/tables";
import { dropWatch, lockWatches, watchFlight } from "../tracking/watches";
import { releaseFlight } from "./lifecycle";
import { leavePlans, trips } from "./tables";

const tripsOn = (tx: Db, flightId: string) =>
	tx
		.select({ id: trips.id, ownerId: trips.ownerId, groupId: groupMembers.groupId, planId: leavePlans.id })
		.from(trips)
		.leftJoin(groupMembers, eq(groupMembers.tripId, trips.id))
		.leftJoin(leavePlans, eq(leavePlans.tripId, trips.id))
		.where(eq(trips.flightId, flightId));

type Held = Awaited<ReturnType<typeof tripsOn>>[number];

/** Makes one trip of a user's two. The one in a group stays, or else the one with a plan, and takes over the rest. */
async function foldTrips(ctx: Context, tx: Db, moving: Held, staying: Held): Promise<void> {
	const weight = ({ groupId, planId }: Held) => (groupId ? 2 : 0) + (planId ? 1 : 0);
	const [kept, dropped] = weight(staying) > weight(moving) ? [staying, moving] : [moving, staying];
	if (!kept.planId) await tx.update(leavePlans).set({ tripId: kept.id }).where(eq(leavePlans.tripId, dropped.id));
	await tx.update(alerts).set({ tripId: kept.id }).where(eq(alerts.tripId, dropped.id));
	await leaveGroupOfTrip(ctx, tx, dropped.id);
	const [gone] = await tx.delete(trips).where(eq(trips.id, dropped.id)).returning({ flightId: trips.flightId });
	// Leaving a group may have given it a manual flight of its own.
	if (gone && dropped.groupId) await releaseFlight(tx, gone.flightId);
}

/**
 * Puts every trip of one flight on another, when the two prove to be one. The next poll tells each traveller how
 * it differs from what they knew. The first flight is left for the caller to delete.
 */
export async function moveTrips(ctx: Context, tx: Db, fromFlightId: string, toFlightId: string): Promise<void> {
	const both = [fromFlightId, toFlightId];
	const rows = await tx.select().from(flights).where(inArray(flights.id, both)).for("share");
	const [from, to] = both.map((id) => rows.find((row) => row.id === id));
	const watch = (await lockWatches(tx, both)).find(({ flightId }) => flightId === fromFlightId);
	if (!from || !to || from === to) return;

	// A manual flight's history is its group's own, and must not show to others on the feed's flight.
	const shared = from.source === "provider";
	if (shared) await tx.update(flightEvents).set({ flightId: to.id }).where(eq(flightEvents.flightId, from.id));

	const moving = await tripsOn(tx, from.id);
	if (moving.length === 0) return;
	const staying = new Map((await tripsOn(tx, to.id)).map((trip) => [trip.ownerId, trip]));
	for (const trip of moving) {
		const twin = staying.get(trip.ownerId);
		if (twin) await foldTrips(ctx, tx, trip, twin);
	}

	await tx
		.update(trips)
		.set({ flightId: to.id, ownSchedDep: from.schedDep ?? sql`${trips.ownSchedDep}` })
		.where(eq(trips.flightId, from.id));
	await dropWatch(tx, from.id);
	await watchFlight(ctx, tx, to, shared ? watch?.seen : undefined);
	await ctx.bus.publish(
		tx,
		"trips",
		moving.map(({ ownerId }) => ownerId),
	);
}

/** Gives a trip its own copy of a manual flight, with its history, for its owner to edit. Other trips stay as they are. */
export async function detachTrip(ctx: Context, tx: Db, tripId: string): Promise<void> {
	const [found] = await tx
		.select({ ownerId: trips.ownerId, flight: flights })
		.from(trips)
		.innerJoin(flights, eq(flights.id, trips.flightId))
		.where(and(eq(trips.id, tripId), eq(flights.source, "manual")));
	if (!found) return;
	const { ownerId, flight } = found;
	const [watch] = await lockWatches(tx, [flight.id]);

	const copy = { ...flight, id: randomUUID(), editorId: ownerId };
	await tx.insert(flights).values(copy);
	const history = await tx
		.select()
		.from(flightEvents)
		.where(eq(flightEvents.flightId, flight.id))
		.orderBy(flightEvents.position);
	await insertMany(
		tx,
		flightEvents,
		history.map(({ position, ...event }) => ({ ...event, id: randomUUID(), flightId: copy.id })),
	);
	await tx.update(trips).set({ flightId: copy.id }).where(eq(trips.id, tripId));
	await watchFlight(ctx, tx, copy, watch?.seen);
	await releaseFlight(tx, flight.id);
	await ctx.bus.publish(tx, "trips", [ownerId]);
}
