import { isCalledOff, latestArr, latestDep } from "../flights/status";
import type { Flight } from "../flights/types";
import { HOUR, type Instant, MINUTE, toInstant, toMs } from "../time/units";

/** From `withinMs` before departure, a flight is polled every `everyMs`. The closest comes first. */
const RATES = [
	{ withinMs: 3 * HOUR, everyMs: 2 * MINUTE },
	{ withinMs: 24 * HOUR, everyMs: 5 * MINUTE },
	{ withinMs: Infinity, everyMs: 30 * MINUTE },
];
const GIVE_UP_AFTER_ARRIVAL_MS = 12 * HOUR;
/** Stands in for an arrival time that no source gives. */
const LONGEST_FLIGHT_MS = 20 * HOUR;

const known = (...instants: (Instant | null)[]): number[] => instants.flatMap((at) => (at ? [toMs(at)] : []));

/** The latest that the flight is expected to arrive. A late departure counts even where the arrival is not revised. */
function expectedArrivalMs(flight: Flight): number {
	const [departure = -Infinity] = known(latestDep(flight));
	const { schedDep, schedArr } = flight;
	const duration = schedDep && schedArr ? toMs(schedArr) - toMs(schedDep) : latestArr(flight) ? 0 : LONGEST_FLIGHT_MS;
	return Math.max(departure + duration, ...known(latestArr(flight)));
}

/** When to poll a flight next, or null to stop. */
export function nextPollAt(flight: Flight, nowMs: number): Instant | null {
	if (flight.phase === "landed") return null;
	const [scheduled = 0] = known(flight.schedDep, flight.schedArr);
	// A cancelled flight may be reinstated until it was due to leave.
	const stop = isCalledOff(flight) ? scheduled : expectedArrivalMs(flight) + GIVE_UP_AFTER_ARRIVAL_MS;
	if (nowMs >= stop) return null;

	// Where only the arrival is known, the flight could leave as much as the longest flight before it.
	const departure = Math.min(flight.schedDep ? scheduled : scheduled - LONGEST_FLIGHT_MS, ...known(flight.estDep));
	// A slow wait is cut short where a faster rate sets in before it is over.
	const next = RATES.map(({ withinMs, everyMs }) => Math.max(nowMs + everyMs, departure - withinMs));
	return toInstant(Math.min(stop, ...next));
}
