import { departureDelayMin, latestDep } from "../flights/status";
import type { Flight } from "../flights/types";
import { addMinutes, type Instant, minutesBetween } from "../time/units";
import type { Direction } from "./types";

export const MAX_WINDOW_HOURS = 48;
/** The longest window of a board of charters only: the coming two weeks, and today. */
export const CHARTER_WINDOW_DAYS = 15;
/** How long before a window a late flight may have been due. It bounds the rows that a board has to look at. */
export const MAX_LATE_HOURS = 72;

/** The scheduled time, by which a board is ordered. Null keeps the flight off that board. */
export const boardTime = (flight: Pick<Flight, "schedDep" | "schedArr">, direction: Direction): Instant | null =>
	direction === "departures" ? flight.schedDep : flight.schedArr;

/** The airport on whose board the flight stands. */
export const boardAirport = (flight: Pick<Flight, "depAirportId" | "arrAirportId">, direction: Direction): string =>
	direction === "departures" ? flight.depAirportId : flight.arrAirportId;

/** When the flight is expected to go, or went. */
export function expectedTime(flight: Flight, direction: Direction, scheduled: Instant): Instant {
	if (flight.phase === "cancelled") return scheduled;
	if (direction === "departures") return latestDep(flight) ?? scheduled;
	// A flight that leaves late lands late, also where no source says when.
	return flight.actArr ?? flight.estArr ?? addMinutes(scheduled, departureDelayMin(flight));
}

/**
 * Whether the board from `from` until before `to` lists the flight. A late one is listed from its scheduled time
 * until it has gone, and a cancelled one at its scheduled time only.
 */
export function inWindow(flight: Flight, direction: Direction, from: Instant, to: Instant): boolean {
	const scheduled = boardTime(flight, direction);
	if (!scheduled || scheduled >= to) return false;
	if (scheduled >= from) return true;
	return expectedTime(flight, direction, scheduled) >= from && minutesBetween(scheduled, from) <= MAX_LATE_HOURS * 60;
}
