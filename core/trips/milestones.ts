import { DELAY_THRESHOLD_MIN, departureDelayMin, isCalledOff, latestArr, latestDep } from "../flights/status";
import type { Flight } from "../flights/types";
import { addMinutes, type Instant } from "../time/units";
import { effectiveDep } from "./leaving";
import type { Trip } from "./types";

const BOARDING_LEAD_MIN = { domestic: 30, international: 40 };
const GATE_CLOSE_LEAD_MIN = 15;
const SECURITY_LEAD_MIN = 15;
/** The server stops following a flight this long after its expected arrival. */
const FOLLOWED_MIN = 12 * 60;
/** Long enough to read the belt, or to find out about a cancellation at the airport. */
const LINGER_MIN = { landed: 60, calledOff: 6 * 60 };

export type Milestones = {
	/** When to be through security. Always our estimate. */
	security: Instant;
	boarding: Instant;
	gateCloses: Instant;
	departure: Instant;
	arrival: Instant | null;
};

/** The flight leaves late, and its arrival is still the timetable's. */
export const arrivalNotUpdated = (flight: Flight): boolean =>
	!flight.estArr && !flight.actArr && departureDelayMin(flight) >= DELAY_THRESHOLD_MIN;

const expectedArr = (flight: Flight): Instant | null =>
	flight.schedArr && arrivalNotUpdated(flight)
		? addMinutes(flight.schedArr, departureDelayMin(flight))
		: latestArr(flight);

/** The times from security on. What the feed does not give is estimated from the departure. */
export function milestonesOf(trip: Pick<Trip, "flight" | "delayConfirmed" | "isInternational">): Milestones {
	const { flight } = trip;
	const departure = latestDep(flight) ?? flight.schedDep;
	// A small delay may be made up, so it does not move boarding. An early departure does.
	const base = departure < flight.schedDep ? departure : effectiveDep(trip);
	const gateCloses = flight.gateClosesAt ?? addMinutes(base, -GATE_CLOSE_LEAD_MIN);
	const usual = addMinutes(base, -BOARDING_LEAD_MIN[trip.isInternational ? "international" : "domestic"]);
	const boarding = flight.boardingAt ?? (usual < gateCloses ? usual : addMinutes(gateCloses, -GATE_CLOSE_LEAD_MIN));
	return {
		security: addMinutes(boarding, -SECURITY_LEAD_MIN),
		boarding,
		gateCloses,
		departure,
		arrival: expectedArr(flight),
	};
}

/** When the trip is over if no more news comes. A live flight waits for its feed; any other follows the clock. */
export function tripEnd({ flight }: Pick<Trip, "flight">): Instant {
	if (isCalledOff(flight)) return addMinutes(flight.schedDep, LINGER_MIN.calledOff);
	const departure = latestDep(flight) ?? flight.schedDep;
	const arrival = expectedArr(flight);
	const last = arrival && arrival > departure ? arrival : departure;
	if (flight.phase === "landed") return addMinutes(last, LINGER_MIN.landed);
	return addMinutes(last, flight.live || !arrival ? FOLLOWED_MIN : LINGER_MIN.landed);
}

/** Upcoming trips, soonest first, and past ones, latest first. */
export function splitTrips<T extends Pick<Trip, "flight">>(trips: T[], now: Instant): { upcoming: T[]; past: T[] } {
	const sorted = [...trips].sort((a, b) => Date.parse(a.flight.schedDep) - Date.parse(b.flight.schedDep));
	return {
		upcoming: sorted.filter((trip) => now < tripEnd(trip)),
		past: sorted.filter((trip) => now >= tripEnd(trip)).reverse(),
	};
}
