import {
	addDays,
	addMinutes,
	HOUR,
	type Instant,
	type LocalDate,
	minutesBetween,
	toInstant,
	toMs,
} from "../time/units";
import { localDateOf, startOfLocalDay, wallClockMs } from "../time/zones";
import { CHARTER_WINDOW_DAYS, MAX_WINDOW_HOURS } from "./window";

/** From `from` until before `to`. Both are whole hours at the airport, so that phones share the server's cache. */
export type Span = { from: Instant; to: Instant };
export type Edge = "earlier" | "later";

const HOURS_BACK = 2;
const HOURS_AHEAD = 12;
const STEP_HOURS = 6;

/** The start of the hour on the airport's clock, which in some zones is not a whole hour of UTC. */
export const startOfHour = (ms: number, zone: string): number => ms - (wallClockMs(ms, zone) % HOUR);

const addHours = (instant: Instant, hours: number): Instant => addMinutes(instant, hours * 60);

export function spanAround(now: Instant, zone: string): Span {
	const hour = toInstant(startOfHour(toMs(now), zone));
	return { from: addHours(hour, -HOURS_BACK), to: addHours(hour, HOURS_AHEAD) };
}

export const spanOfDay = (date: LocalDate, zone: string): Span => ({
	from: startOfLocalDay(date, zone),
	to: startOfLocalDay(addDays(date, 1), zone),
});

/** Today and the next two weeks. An extra hour from a clock change is left off, to stay within the server's limit. */
export function charterSpan(now: Instant, zone: string): Span {
	const from = startOfLocalDay(localDateOf(now, zone), zone);
	return { from, to: addHours(from, CHARTER_WINDOW_DAYS * 24) };
}

/** One step further at an edge. Past the longest window that the server gives, the other edge follows. */
export function widen({ from, to }: Span, edge: Edge): Span {
	const hours = Math.min(minutesBetween(from, to) / 60 + STEP_HOURS, MAX_WINDOW_HOURS);
	if (edge === "earlier") {
		const start = addHours(from, -STEP_HOURS);
		return { from: start, to: addHours(start, hours) };
	}
	const end = addHours(to, STEP_HOURS);
	return { from: addHours(end, -hours), to: end };
}

export const covers = ({ from, to }: Span, instant: Instant): boolean => from <= instant && instant < to;
