import { dateOfDay } from "@flight-planner/core/flights/timing";
import type { Airport } from "@flight-planner/core/reference/types";
import { DAY, HOUR, type Instant, MINUTE, toInstant } from "@flight-planner/core/time/units";
import { momentsAt, wallClockMs } from "@flight-planner/core/time/zones";

import { skip } from "../reader";
import type { Day } from "../series";
import type { WrittenTime } from "./times";

const EARLIEST_ESTIMATE_HOURS = 3;
const LATEST_ESTIMATE_HOURS = 18;
const TOO_FAR_AHEAD = Date.UTC(2100, 0);
const FURTHEST_DATED_ESTIMATE_DAYS = 7;

const clockTimes = new Map<number, string>();

/** `toInstant` from remembered halves, which is several times faster over a season's flights. */
export function instantOf(ms: number): Instant {
	if (ms % MINUTE !== 0) return toInstant(ms);
	let time = clockTimes.get(ms % DAY);
	if (!time) clockTimes.set(ms % DAY, (time = toInstant(ms % DAY).slice(10)));
	return dateOfDay(Math.floor(ms / DAY)) + time;
}

function readings(time: WrittenTime, day: Day, airport: Airport): number[] {
	const wall = day * DAY + time.ms;
	if (wall >= TOO_FAR_AHEAD) skip("The date is after the year 2099.");
	return time.offset === undefined ? momentsAt(wall, airport.timeZone) : [wall - time.offset * MINUTE];
}

/** The date at a moment, by the same clock as `time` is written in. */
export const dayAt = (ms: number, time: Pick<WrittenTime, "offset">, airport: Airport): Day =>
	Math.floor((time.offset === undefined ? wallClockMs(ms, airport.timeZone) : ms + time.offset * MINUTE) / DAY);

/** The one moment that a time on a date means. */
export function momentOn(day: Day, time: WrittenTime, airport: Airport): number {
	const [first, second] = readings(time, day, airport);
	if (first !== undefined && second === undefined) return first;
	const shown = toInstant(day * DAY + time.ms)
		.slice(0, 16)
		.replace("T", " ");
	return skip(
		first === undefined
			? `The clocks at ${airport.id} skip ${shown}.`
			: `The clocks at ${airport.id} show ${shown} twice. Write it with its UTC offset.`,
	);
}

/** The first moment after `ms` at which the clock shows the time. */
export function momentAfter(ms: number, time: WrittenTime, airport: Airport): number {
	for (let day = dayAt(ms, time, airport) - (time.ms === DAY ? 1 : 0); ; day++) {
		for (const moment of readings(time, day, airport)) if (moment > ms) return moment;
	}
}

/** An estimated or actual time. Without a date it is the one close to `scheduled`. */
export function momentNear(scheduled: number | undefined, time: WrittenTime, airport: Airport, name: string): number {
	if (time.day !== undefined) {
		const moment = momentOn(time.day, time, airport);
		if (scheduled !== undefined && Math.abs(moment - scheduled) > FURTHEST_DATED_ESTIMATE_DAYS * DAY)
			skip(`${name} is more than ${FURTHEST_DATED_ESTIMATE_DAYS} days from the scheduled time.`);
		return moment;
	}
	if (scheduled === undefined) skip(`${name} needs its date, as the row has no scheduled time to go by.`);
	const day = dayAt(scheduled, time, airport);
	if (time.daysLater !== undefined) return momentOn(day + time.daysLater, time, airport);
	const close = [day - 1, day, day + 1]
		.flatMap((candidate) => readings(time, candidate, airport))
		.filter((ms) => ms >= scheduled - EARLIEST_ESTIMATE_HOURS * HOUR && ms <= scheduled + LATEST_ESTIMATE_HOURS * HOUR);
	// Where the clocks repeat the time, late is likelier than early.
	return (
		close.find((ms) => ms >= scheduled) ??
		close.at(-1) ??
		skip(
			`${name} is not between ${EARLIEST_ESTIMATE_HOURS} hours before and ${LATEST_ESTIMATE_HOURS} hours after the scheduled time. Write it with its date.`,
		)
	);
}
