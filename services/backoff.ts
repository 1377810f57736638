import { SECOND } from "@flight-planner/core/time/units";

/** The wait before try number `attempt`: doubling from half a second to half a minute, spread so that phones do not return all at once. */
export const backoffMs = (attempt: number): number =>
	Math.min(30 * SECOND, (SECOND / 2) * 2 ** (attempt - 1)) * (0.75 + Math.random() / 2);
