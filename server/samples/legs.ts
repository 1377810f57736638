/* When a service's legs fly on a date. */
import type { Direction } from "@flight-planner/core/board/types";
import { distanceKm } from "@flight-planner/core/reference/distance";
import {
	addDays,
	type LocalDate,
	type LocalTime,
	MINUTE,
	toInstant,
	toMs,
	weekdayOf,
} from "@flight-planner/core/time/units";
import { instantsAt, localDateOf, offsetMinutes } from "@flight-planner/core/time/zones";

import type { Station } from "./network";
import type { Service } from "./world";

/** One take-off and landing of a service. `day` is the local date on which its first leg leaves. */
export type Leg = {
	service: Service;
	day: LocalDate;
	index: number;
	from: Station;
	to: Station;
	depMs: number;
	arrMs: number;
};

const DAY_MIN = 24 * 60;
const [FIRST_DEPARTURE_MIN, LAST_DEPARTURE_MIN] = [6 * 60, 22 * 60 + 55];
const FIRST_ARRIVAL_MIN = 5 * 60 + 30;
/** Hours are chosen once for the whole year, by the zones' offsets on this day. */
const PLANNING_DAY_MS = Date.UTC(2027, 0, 15);
const toFives = (minutes: number): number => Math.round(minutes / 5) * 5;

/** Gate to gate. The first 400 km are slow, and the wind helps eastwards. */
function blockMinutes(from: Station, to: Station): number {
	const km = distanceKm(from, to);
	const eastward = Math.sign(Math.sin(((to.lon - from.lon) * Math.PI) / 180));
	return toFives(22 + Math.min(km, 400) / 9 + (Math.max(km - 400, 0) / 14) * (1 - 0.05 * eastward));
}

/** Times count in minutes from the first departure. */
type Hop = { from: Station; to: Station; depMin: number; arrMin: number };

function hopsOf({ stops }: Service): Hop[] {
	let depMin = 0;
	return stops.slice(1).map((to, index) => {
		const from = stops[index] as Station;
		const block = blockMinutes(from, to);
		const hop = { from, to, depMin, arrMin: depMin + block };
		depMin = hop.arrMin + (block > 300 ? 110 : 35);
		return hop;
	});
}

/** The time at this place in the day, or another if the flight would then land in the small hours. */
function departureTime(place: number, hops: Hop[]): LocalTime {
	const offset = ({ airport }: Station) => offsetMinutes(PLANNING_DAY_MS, airport.timeZone);
	const landings = hops.map(({ to, arrMin }) => arrMin + offset(to) - offset((hops[0] as Hop).from));
	const candidates = Array.from({ length: 8 }, (_, attempt) =>
		toFives(FIRST_DEPARTURE_MIN + ((place + attempt * 0.618) % 1) * (LAST_DEPARTURE_MIN - FIRST_DEPARTURE_MIN)),
	);
	const chosen = candidates.find((start) =>
		landings.every((after) => (start + after + 2 * DAY_MIN) % DAY_MIN >= FIRST_ARRIVAL_MIN),
	);
	return toInstant((chosen ?? FIRST_DEPARTURE_MIN) * MINUTE).slice(11, 16);
}

type Plan = { leaves: LocalTime; hops: Hop[] };
const plans = new Map<Service, Plan>();

function planOf(service: Service): Plan {
	let plan = plans.get(service);
	if (!plan) {
		const hops = hopsOf(service);
		plan = { hops, leaves: typeof service.leaves === "string" ? service.leaves : departureTime(service.leaves, hops) };
		plans.set(service, plan);
	}
	return plan;
}

export function legsOn(service: Service, day: LocalDate): Leg[] {
	if (service.charter && service.charter.weekday !== weekdayOf(day)) return [];
	const { leaves, hops } = planOf(service);
	const [start] = instantsAt(day, leaves, (service.stops[0] as Station).airport.timeZone);
	if (!start) return [];
	const startMs = toMs(start);
	return hops.map(({ from, to, depMin, arrMin }, index) => {
		return { service, day, index, from, to, depMs: startMs + depMin * MINUTE, arrMs: startMs + arrMin * MINUTE };
	});
}

const dateAt = (ms: number, { airport }: Station): LocalDate => localDateOf(toInstant(ms), airport.timeZone);

export const legDate = ({ depMs, from }: Leg): LocalDate => dateAt(depMs, from);

/** A later leg may leave on another date than the first, even an earlier one across the date line. */
export const legsLeavingOn = (service: Service, date: LocalDate): Leg[] =>
	(service.stops.length > 2 ? [-2, -1, 0, 1] : [0])
		.flatMap((shift) => legsOn(service, addDays(date, shift)))
		.filter((leg) => legDate(leg) === date);

/** A service's legs that are due to leave or reach an airport from `fromMs` until before `toMs`. */
export function legsDue(
	service: Service,
	airportId: string,
	direction: Direction,
	fromMs: number,
	toMs: number,
): Leg[] {
	const leaving = direction === "departures";
	const index = service.stops.findIndex(({ id }) => id === airportId) - (leaving ? 0 : 1);
	const hop = planOf(service).hops[index];
	if (!hop) return [];
	const sinceStartMs = (leaving ? hop.depMin : hop.arrMin) * MINUTE;
	const origin = service.stops[0] as Station;
	const lastDay = dateAt(toMs - sinceStartMs, origin);
	const due: Leg[] = [];
	for (let day = dateAt(fromMs - sinceStartMs, origin); day <= lastDay; day = addDays(day, 1)) {
		const leg = legsOn(service, day)[index];
		const dueMs = leg && (leaving ? leg.depMs : leg.arrMs);
		if (dueMs && dueMs >= fromMs && dueMs < toMs) due.push(leg);
	}
	return due;
}
