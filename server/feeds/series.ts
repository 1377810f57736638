import { DAY } from "@flight-planner/core/time/units";

import { LIMITS } from "./limits";
import { skip } from "./reader";

/** Dates in the readers are days since 1970-01-01. */
export type Day = number;

/** 1 is Monday and 7 is Sunday. */
export const weekdayOfDay = (day: Day): number => ((day + 3) % 7) + 1;

/** Undefined for a date that the calendar lacks or that no timetable would hold. */
export function dayOf(year: number, month: number, dayOfMonth: number): Day | undefined {
	const date = new Date(Date.UTC(year, month - 1, dayOfMonth));
	const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === dayOfMonth;
	return exists && year >= 1971 && year <= 9999 ? date.getTime() / DAY : undefined;
}

/** The dates on which a series flies. Weeks are counted from its first date. */
export function daysOfSeries(first: Day, last: Day, weekdays: ReadonlySet<number>, everyWeeks = 1): Day[] {
	if (last < first) skip("The series ends before it starts.");
	if (last - first > LIMITS.seriesDays) skip(`The series is longer than the limit of ${LIMITS.seriesDays} days.`);
	const days: Day[] = [];
	for (let day = first; day <= last; day++) {
		if (weekdays.has(weekdayOfDay(day)) && Math.floor((day - first) / 7) % everyWeeks === 0) days.push(day);
	}
	return days;
}
