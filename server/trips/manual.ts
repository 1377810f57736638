import type { ManualFlight } from "@flight-planner/core/api/trips";
import type { TimedFlight } from "@flight-planner/core/flights/types";
import { directory } from "@flight-planner/core/reference/bundled";
import { type ManualProblem, manualFlightOf } from "@flight-planner/core/trips/manual";
import { and, eq } from "drizzle-orm";

import type { Context } from "../context";
import type { Db } from "../db/database";
import { flights } from "../flights/tables";
import { notFound, Refusal } from "../http/refusal";
import { markDue } from "../tracking/watches";
import { markSeen, releaseFlight } from "./lifecycle";
import { moveTrips } from "./moves";
import { trips } from "./tables";

const PROBLEMS: Record<ManualProblem, string> = {
	unknown_airport: "One of the airports is not known",
	same_airport: "The flight must go to another airport",
	airline_missing: "The flight number needs its airline code, as in LH400",
	bad_flight_number: "That is not a flight number",
	time_skipped: "The clocks skip that time on that night",
	time_repeated: "The clocks show that time twice on that night. Say which one is meant.",
};

export function readManual(input: ManualFlight, id: string): TimedFlight {
	const flight = manualFlightOf(input, directory, id);
	if (typeof flight === "string") throw new Refusal(400, flight, PROBLEMS[flight]);
	return flight;
}

const rowOf = ({ status, ...flight }: TimedFlight, editorId: string) => ({ ...flight, editorId, listed: false });

export const storeManual = (tx: Db, flight: TimedFlight, editorId: string) =>
	tx.insert(flights).values(rowOf(flight, editorId));

/** Locks the manual flight of a user's trip, if it is theirs to change. */
async function lockEditable(tx: Db, userId: string, tripId: string) {
	const [found] = await tx
		.select({ row: flights })
		.from(trips)
		.innerJoin(flights, eq(flights.id, trips.flightId))
		.where(and(eq(trips.id, tripId), eq(trips.ownerId, userId)))
		.for("no key update", { of: flights });
	if (!found) throw notFound("Trip");
	if (found.row.editorId !== userId) {
		throw new Refusal(403, "not_editable", "Only the traveller who entered a flight by hand can change it");
	}
	return found.row;
}

/** Changes a manual flight and gives its id. Its next poll tells the rest of the group. */
export async function editManual(ctx: Context, tx: Db, userId: string, tripId: string, input: ManualFlight) {
	const row = await lockEditable(tx, userId, tripId);
	const flight = readManual(input, row.id);
	const previousGate = flight.gate === row.gate ? row.previousGate : row.gate;
	await tx
		.update(flights)
		.set({ ...rowOf(flight, userId), previousGate })
		.where(eq(flights.id, row.id));
	await markDue(ctx, tx, [row.id]);
	await markSeen(tx, tripId, flight, false);
	return row.id;
}

/** Moves everyone on a manual flight to the feed's. Gives the id of the user's trip there. */
export async function linkManual(ctx: Context, tx: Db, userId: string, tripId: string, flightId: string) {
	const row = await lockEditable(tx, userId, tripId);
	await moveTrips(ctx, tx, row.id, flightId);
	await releaseFlight(tx, row.id);
	const [trip] = await tx
		.select({ id: trips.id })
		.from(trips)
		.where(and(eq(trips.ownerId, userId), eq(trips.flightId, flightId)));
	if (!trip) throw notFound("Flight");
	return trip.id;
}
