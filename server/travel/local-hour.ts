import type { Airport } from "@flight-planner/core/reference/types";
import { DAY, HOUR } from "@flight-planner/core/time/units";
import { wallClockMs } from "@flight-planner/core/time/zones";

/** `hour` has a fraction: 05:30 is 5.5. */
export type LocalHour = { hour: number; weekend: boolean };

const SUNDAY_IS_A_WORKDAY = new Set("BD BH DZ EG IL IQ IR JO KW LY MV NP OM QA SA SD SY YE".split(" "));

/** The time of day and kind of day at an airport. Where Sunday is a workday, only Saturday counts as quiet. */
export function localHour(ms: number, airport: Pick<Airport, "timeZone" | "countryCode">): LocalHour {
	const wall = wallClockMs(ms, airport.timeZone);
	const day = new Date(wall).getUTCDay();
	return {
		hour: (wall % DAY) / HOUR,
		weekend: day === 6 || (day === 0 && !SUNDAY_IS_A_WORKDAY.has(airport.countryCode)),
	};
}
