import { isDelayConfirmed, type Snapshot } from "@flight-planner/core/alerts/snapshot";
import { groupBy } from "@flight-planner/core/flights/group-by";
import type { FlightEvent, TimedFlight } from "@flight-planner/core/flights/types";
import { directory } from "@flight-planner/core/reference/bundled";
import { completeTrip } from "@flight-planner/core/trips/complete";
import type { LeaveChoice, Trip, TripFacts } from "@flight-planner/core/trips/types";
import { and, desc, eq, type SQL } from "drizzle-orm";

import { loadUser } from "../account/profile";
import type { UserRow } from "../account/tables";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { flights } from "../flights/tables";
import { groupMembers } from "../groups/tables";
import { notFound } from "../http/refusal";
import { requireAirport } from "../reference/lookup";
import { flightEvents, watches } from "../tracking/tables";
import { timedFlightOf } from "./lifecycle";
import { linkOffers } from "./link-offers";
import { leavePlans, trips } from "./tables";

export const MAX_EVENTS_SHOWN = 50;

type TripRow = typeof trips.$inferSelect;

/** The facts that timers and leave times follow from. The rest, which only screens show, is left empty. */
export function factsOf(row: TripRow, plan: LeaveChoice | null, flight: TimedFlight, seen: Snapshot | null): TripFacts {
	const { id, ownerId, flightId, hasCheckedBag, checkedIn, freeTimeMin, ownSchedDep, createdAt, ...overrides } = row;
	return {
		id,
		ownerId,
		flightId,
		groupId: null,
		hasCheckedBag,
		checkedIn,
		freeTimeMin,
		overrides,
		flight,
		delayConfirmed: isDelayConfirmed(flight, seen),
		depAirport: requireAirport(flight.depAirportId),
		arrAirport: requireAirport(flight.arrAirportId),
		airline: directory.airline(flight.carrierCode) ?? null,
		leavePlan: plan,
		events: [],
		statusUnavailable: false,
		flightEditable: false,
		linkOffer: null,
	};
}

async function histories(db: Db, which: SQL | undefined): Promise<Map<string, FlightEvent[]>> {
	const recent = db
		.select()
		.from(flightEvents)
		.where(eq(flightEvents.flightId, trips.flightId))
		.orderBy(desc(flightEvents.position))
		.limit(MAX_EVENTS_SHOWN)
		.as("recent");
	const { id, flightId, type, oldValue, newValue, at } = recent;
	const events = await db
		.select({ id, flightId, type, oldValue, newValue, at })
		.from(trips)
		.crossJoinLateral(recent)
		.where(which)
		.orderBy(desc(recent.position));
	return groupBy(events, (event) => event.flightId);
}

/** A user's trips, or one of them, by departure. At most three queries however many there are. */
export async function loadTrips(db: Db, owner: UserRow, tripId?: string): Promise<Trip[]> {
	const which = and(eq(trips.ownerId, owner.id), tripId ? eq(trips.id, tripId) : undefined);
	const rows = await db
		.select({ trip: trips, row: flights, plan: leavePlans, watch: watches, groupId: groupMembers.groupId })
		.from(trips)
		.innerJoin(flights, eq(flights.id, trips.flightId))
		.leftJoin(leavePlans, eq(leavePlans.tripId, trips.id))
		.leftJoin(watches, eq(watches.flightId, trips.flightId))
		.leftJoin(groupMembers, eq(groupMembers.tripId, trips.id))
		.where(which);
	if (rows.length === 0) return [];
	const events = await histories(db, which);
	const editable = new Set(rows.map(({ row }) => row).filter(({ editorId }) => editorId === owner.id));
	const offers = await linkOffers(db, [...editable]);

	return rows
		.map(({ trip, row, plan, watch, groupId }) => {
			const confirmed = watch?.confirmedAt ?? "";
			const lastPolledAt = confirmed > (row.lastPolledAt ?? "") ? confirmed : row.lastPolledAt;
			const facts = {
				...factsOf(trip, plan, { ...timedFlightOf(row, trip.ownSchedDep), lastPolledAt }, watch?.seen ?? null),
				groupId,
				events: events.get(row.id) ?? [],
				statusUnavailable: watch?.available === false,
				flightEditable: editable.has(row),
				linkOffer: offers.get(row.id) ?? null,
			};
			// Deleting really removes a trip, so none that is returned has been deleted.
			return { ...completeTrip(facts, owner), deletedAt: null };
		})
		.sort((a, b) => a.flight.schedDep.localeCompare(b.flight.schedDep) || a.id.localeCompare(b.id));
}

/** Another user's trip is not found. */
export async function loadTrip(_ctx: Context, db: Db, ownerId: string, tripId: string): Promise<Trip> {
	const [trip] = await loadTrips(db, await loadUser(db, ownerId), tripId);
	if (!trip) throw notFound("Trip");
	return trip;
}
