import { distanceKm } from "../reference/distance";
import type { Airport } from "../reference/types";
import { DAY, HOUR, type Instant, type LocalDate, MINUTE, toInstant, toMs } from "../time/units";
import { wallClockMs } from "../time/zones";

export type Places = { airport: (id: string) => Pick<Airport, "lat" | "lon" | "timeZone"> | undefined };
export type Times = { schedDep?: Instant | null; schedArr?: Instant | null };
export type Leg = Times & { depAirportId: string; arrAirportId: string };

const CRUISE_KM_PER_HOUR = 800;
const TAXI_MS = 30 * MINUTE;

function usualDurationMs({ depAirportId, arrAirportId }: Leg, places: Places): number {
	const [from, to] = [places.airport(depAirportId), places.airport(arrAirportId)];
	return TAXI_MS + (from && to ? Math.round((distanceKm(from, to) / CRUISE_KM_PER_HOUR) * HOUR) : 0);
}

export const isTimed = (leg: Times): boolean => Boolean(leg.schedDep ?? leg.schedArr);

/** The scheduled departure, reckoned from the distance where only the arrival is known. NaN without either. */
export const departureMs = (leg: Leg, places: Places): number =>
	leg.schedDep ? toMs(leg.schedDep) : toMs(leg.schedArr ?? "") - usualDurationMs(leg, places);

/** The origin's local date of the departure, in days since 1970. */
export const dayOf = (leg: Leg, places: Places): number =>
	Math.floor(wallClockMs(departureMs(leg, places), places.airport(leg.depAirportId)?.timeZone ?? "UTC") / DAY);

/** A season has few dates and many flights, and converting one costs as much as the rest of a merge. */
const dates = new Map<number, LocalDate>();
const days = new Map<LocalDate, number>();

export function dateOfDay(day: number): LocalDate {
	let date = dates.get(day);
	if (!date) dates.set(day, (date = toInstant(day * DAY).slice(0, 10)));
	return date;
}

export function dayOfDate(date: LocalDate): number {
	let day = days.get(date);
	if (day === undefined) days.set(date, (day = toMs(date) / DAY));
	return day;
}

export const shareAnEnd = (a: Times, b: Times): boolean =>
	Boolean((a.schedDep && b.schedDep) || (a.schedArr && b.schedArr));

export const sameTime = (a: Times, b: Times): boolean =>
	a.schedDep && b.schedDep ? a.schedDep === b.schedDep : Boolean(a.schedArr) && a.schedArr === b.schedArr;

/** How far apart two schedules are. Infinite when one's arrival cannot belong to the other's departure. */
export function gapMs(a: Leg, b: Leg, places: Places): number {
	if (a.schedDep && b.schedDep) return Math.abs(toMs(a.schedDep) - toMs(b.schedDep));
	if (a.arrAirportId !== b.arrAirportId) return Infinity;
	if (a.schedArr && b.schedArr) return Math.abs(toMs(a.schedArr) - toMs(b.schedArr));
	const [departure, arrival] = [a.schedDep ?? b.schedDep, a.schedArr ?? b.schedArr];
	if (!departure || !arrival || arrival <= departure) return Infinity;
	return Math.abs(departureMs(a, places) - departureMs(b, places));
}
