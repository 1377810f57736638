import { DAY, type Instant, toInstant, toMs } from "../time/units";

export type Span = { earliest: Instant; latest: Instant };

const [MARCH, OCTOBER] = [2, 9];

function lastSunday(year: number, month: number): number {
	const lastDay = new Date(Date.UTC(year, month + 1, 0));
	return lastDay.getTime() - lastDay.getUTCDay() * DAY;
}

/** The airlines' timetable season: summer from the last Sunday in March, winter from the last in October. */
function seasonOf(ms: number): [start: number, end: number] {
	const year = new Date(ms).getUTCFullYear();
	const [summer, winter] = [lastSunday(year, MARCH), lastSunday(year, OCTOBER)];
	if (ms < summer) return [lastSunday(year - 1, OCTOBER), summer];
	return ms < winter ? [summer, winter] : [winter, lastSunday(year + 1, MARCH)];
}

/**
 * The time that a timetable speaks for: the seasons that it has flights in, so that next winter's file leaves this
 * summer alone. It has no say on the past before its first flight, which a rolling timetable simply stops listing.
 */
export function spanSpokenFor(file: Span, now: Instant): Span {
	const [first, last] = [toMs(file.earliest), toMs(file.latest)];
	// Zones and overnight flights make a season's first and last flights stray into the next one.
	const margin = Math.min(2 * DAY, (last - first) / 2);
	const [start] = seasonOf(first + margin);
	const [, end] = seasonOf(last - margin);
	return {
		earliest: toInstant(Math.min(first, Math.max(start, toMs(now)))),
		latest: toInstant(Math.max(last, end - 1)),
	};
}
