/* Which stored flight a record is about. Both already share a number and the origin. */
import { DAY, HOUR } from "../time/units";
import { compactNumber } from "./numbers";
import type { FlightRecord } from "./record";
import { type FedFlight, givesStatus, operatingNumbers, reportBy } from "./report";
import { hasLeft } from "./status";
import { dateOfDay, dayOf, gapMs, isTimed, type Places, sameTime, shareAnEnd } from "./timing";

/** How many days a source can move a flight that it names by a key. */
export const MAX_MOVE_DAYS = 3;
/** Two sources' times for one flight may differ by this much before either counts as a retiming. */
const NEAR_MS = 3 * HOUR;
/** Further across midnight than this, a time is more likely the next day's flight. */
const ACROSS_MIDNIGHT_MS = 6 * HOUR;
/** A complete timetable would otherwise withdraw the flight, so it may move it further. */
const ACROSS_MIDNIGHT_IN_TIMETABLE_MS = 12 * HOUR;

/** The costs of matches that need no guess, best first. */
const SURE = { keyAndTime: -6, key: -5, ownTime: -4, ownTimeRerouted: -3, time: -2, timeRerouted: -1 };

export type Matching = { source: string; replace: boolean; places: Places };

/** The numbers that a record gives for the operation itself. */
export function numbersOf(record: FlightRecord): string[] {
	const own = compactNumber(record);
	if (!record.operatedAs && !record.aliases?.length) return [own];
	return [own, ...(record.operatedAs ? [record.operatedAs] : []), ...(record.aliases ?? [])];
}

/** Lower is likelier, and Infinity rules the flight out.  */
export function matchCost(record: FlightRecord, flight: FedFlight, { source, replace, places }: Matching): number {
	const own = reportBy(flight, source, record);
	const bothKeyed = Boolean(record.sourceKey && own?.sourceKey);
	const sameKey = bothKeyed && own?.sourceKey === record.sourceKey;
	if (!isTimed(record)) return sameKey ? SURE.key : Infinity;

	if (own && sameTime(record, own)) {
		const sameDestination = record.arrAirportId === own.arrAirportId;
		if (sameDestination) return sameKey ? SURE.keyAndTime : SURE.ownTime;
		if (record.schedDep && !sameKey) return SURE.ownTimeRerouted;
	}
	const elsewhere = record.arrAirportId !== flight.arrAirportId;
	const ownGap = own ? gapMs(record, { ...own, depAirportId: flight.depAirportId }, places) : Infinity;
	const gap = Math.min(gapMs(record, flight, places), ownGap);
	// A key that comes round again after its flight has left names the next day's.
	if (sameKey) return hasLeft(flight) && gap > DAY / 2 ? Infinity : SURE.key;
	if (bothKeyed) return Infinity;

	const operating = operatingNumbers(flight);
	if (!own && !numbersOf(record).some((number) => operating.includes(number)))
		return gap <= NEAR_MS && !elsewhere ? gap : Infinity;
	if (gap === 0) return elsewhere ? SURE.timeRerouted : SURE.time;
	const cost = elsewhere ? gap + 2 * DAY : gap;
	if (gap <= NEAR_MS) return cost;
	if (!shareAnEnd(record, flight) && !own) return gap <= 2 * NEAR_MS ? cost : Infinity;
	// A board that has moved on shows the evening's flight without the morning's.
	const isOver = hasLeft(flight) || (flight.phase !== "scheduled" && gap > DAY / 2);
	if (isOver && (own || givesStatus(record))) return Infinity;
	if (gap <= ACROSS_MIDNIGHT_MS || dateOfDay(dayOf(record, places)) === flight.date) return cost;
	return replace && own && gap <= ACROSS_MIDNIGHT_IN_TIMETABLE_MS ? cost + DAY : Infinity;
}

const names = (one: FedFlight, other: FedFlight): boolean =>
	operatingNumbers(other).some((number) => one.codeshares.includes(number) || operatingNumbers(one).includes(number));

/** How far apart two stored flights are that may be one, or Infinity when they are not. */
export function twinGap(a: FedFlight, b: FedFlight, places: Places): number {
	if (a.id === b.id || a.depAirportId !== b.depAirportId || a.arrAirportId !== b.arrAirportId) return Infinity;
	if (a.reports.some((report) => reportBy(b, report.source, report))) return Infinity;
	const gap = names(a, b) || names(b, a) ? gapMs(a, b, places) : Infinity;
	return gap <= NEAR_MS ? gap : Infinity;
}
