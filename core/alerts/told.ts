import { displayNumber } from "../flights/numbers";
import { DELAY_THRESHOLD_MIN } from "../flights/status";
import type { Flight, TimedFlight } from "../flights/types";
import { type Instant, minutesBetween } from "../time/units";
import { effectiveDep } from "../trips/leaving";
import { type Standing, stateOf } from "./snapshot";

/** What one traveller knows of their flight: as they saw it when they added it, or as the last alert said. */
export type Told = Pick<Flight, "gate" | "terminal" | "divertedTo"> & {
	state: Standing;
	route: string;
	/** What else the editor of a manual flight can change. Null for the feed's flights. */
	ticket: { number: string; schedArr: Instant | null } | null;
	schedDep: Instant;
	/** The last estimate notified. */
	estimate: Instant;
	/**
	 * The departure behind the last leave time notified. Keeping this and not the leave time means that the
	 * traveller's own edits never count as a move.
	 */
	leaveDep: Instant;
	/** The departure behind the leave time as it last stood, notified or not. */
	plannedDep: Instant;
};

export const routeOf = (flight: Flight): string => `${flight.depAirportId} → ${flight.arrAirportId}`;

export const ticketOf = (flight: Flight): Told["ticket"] =>
	flight.source === "manual" ? { number: displayNumber(flight), schedArr: flight.schedArr } : null;

/** A traveller who has just seen the flight. A small delay is not shown as one, so it does not count as known. */
export function toldOf(flight: TimedFlight, delayConfirmed: boolean): Told {
	const { schedDep, estDep, gate, terminal, divertedTo } = flight;
	const plannedDep = effectiveDep({ flight, delayConfirmed });
	return {
		state: stateOf(flight),
		route: routeOf(flight),
		ticket: ticketOf(flight),
		gate,
		terminal,
		divertedTo,
		schedDep,
		estimate: estDep && Math.abs(minutesBetween(schedDep, estDep)) >= DELAY_THRESHOLD_MIN ? estDep : schedDep,
		leaveDep: plannedDep,
		plannedDep,
	};
}
