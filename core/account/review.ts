import { DAY, HOUR, type Instant, toMs } from "../time/units";
import { isCalledOff } from "../flights/status";
import type { Trip } from "../trips/types";

const PAUSE_MS = 90 * DAY;
const BUSY_BEFORE_DEPARTURE_MS = 6 * HOUR;

/** Only after a flight has landed, at most once in 90 days, and never while another is about to leave. */
export function reviewIsDue(trips: Pick<Trip, "flight">[], lastAskedAt: Instant | null, nowMs: number): boolean {
	const flights = trips.map(({ flight }) => flight);
	const landed = flights.some(({ phase }) => phase === "landed");
	const busy = flights.some(
		(flight) =>
			flight.phase !== "landed" &&
			!isCalledOff(flight) &&
			Math.abs(toMs(flight.schedDep) - nowMs) < BUSY_BEFORE_DEPARTURE_MS,
	);
	return landed && !busy && (lastAskedAt === null || nowMs - toMs(lastAskedAt) >= PAUSE_MS);
}
