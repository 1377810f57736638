/* The sample world's timetable: one list of numbered services, which boards and searches all read. */
import { setImmediate } from "node:timers/promises";

import { compactNumber, type FlightNumber } from "@flight-planner/core/flights/numbers";
import { directory } from "@flight-planner/core/reference/bundled";
import type { LocalTime } from "@flight-planner/core/time/units";

import { alliesOf, homeCarriers } from "./carriers";
import { type Dice, diceOf, seedOf } from "./chance";
import { HOLIDAY_AIRPORTS, TOUR_OPERATORS, WELL_KNOWN } from "./familiar";
import { type Route, routePlanner, type Station, stationsOf, strongest } from "./network";

/** One flight number, flown over one or more legs. */
export type Service = FlightNumber & {
	stops: Station[];
	/** A well-known flight's own time, or else a place in the day from 0 to 1. */
	leaves: LocalTime | number;
	codeshares: string[];
	/** A charter flies on one day of the week. All else flies daily. */
	charter?: { weekday: number; tourOperator: string };
};

const CHARTER_KM = [900, 5200] as const;
const SLICE_MS = 8;

const numberRange = (low: number, high: number) => ({ low, count: high - low + 1, used: new Map<string, number>() });

export class World {
	/** Under their own numbers and their codeshares, in compact form. */
	readonly byNumber = new Map<string, Service>();
	readonly byAirport = new Map<string, Service[]>();
	readonly ranges = {
		scheduled: numberRange(10, 6999),
		charter: numberRange(7000, 7999),
		codeshare: numberRange(8000, 9799),
	};

	add(service: Service): void {
		this.byNumber.set(compactNumber(service), service);
		for (const number of service.codeshares) this.byNumber.set(number, service);
		for (const { id } of service.stops) {
			const calling = this.byAirport.get(id);
			if (calling) calling.push(service);
			else this.byAirport.set(id, [service]);
		}
	}

	/** A number that nothing has yet, or null once the airline's range is used up. */
	issue(carrierCode: string, range: keyof World["ranges"]): string | null {
		const { low, count, used } = this.ranges[range];
		const start = (seedOf(carrierCode) % 200) * 2;
		for (let turn = used.get(carrierCode) ?? 0; turn < count; turn++) {
			const number = String(low + ((start + turn) % count));
			used.set(carrierCode, turn + 1);
			if (!this.byNumber.has(carrierCode + number)) return number;
		}
		return null;
	}
}

const bothWays = (stops: Station[]): Station[][] => [stops, stops.toReversed()];

function addWellKnown(world: World, stations: Map<string, Station>): void {
	for (const [flight, ids, leaves, codeshares] of WELL_KNOWN) {
		const [carrierCode = "", number = ""] = flight.split(" ");
		const stops = ids.split(" ").flatMap((id) => stations.get(id) ?? []);
		if (stops.length > 1) world.add({ carrierCode, number, stops, leaves, codeshares: codeshares?.split(" ") ?? [] });
	}
}

/** Only routes between big airports are sold under other numbers. */
function partnersOn({ stops, longHaul }: Route, carrierCode: string, dice: Dice): string[] {
	if (stops.some(({ size }) => size < 60) || !dice.happens(longHaul ? 0.8 : 0.3)) return [];
	const allies = alliesOf(carrierCode);
	return [...new Set(Array.from({ length: dice.between(1, 3) }, () => dice.pick(allies) ?? []).flat())];
}

function addRoute(world: World, route: Route, carrierCode: string, dice: Dice): void {
	const partners = partnersOn(route, carrierCode, dice);
	const shifts = [dice.between(0, 999) / 1000, dice.between(0, 999) / 1000];
	for (let turn = 0; turn < route.perDay; turn++) {
		bothWays(route.stops).forEach((stops, way) => {
			const number = world.issue(carrierCode, "scheduled");
			if (!number) return;
			const codeshares = partners.flatMap((partner) => {
				const sold = world.issue(partner, "codeshare");
				return sold ? partner + sold : [];
			});
			world.add({ carrierCode, number, stops, leaves: (turn + (shifts[way] ?? 0)) / route.perDay, codeshares });
		});
	}
}

function addCharters(world: World, home: Station, carriers: string[], resorts: Station[], dice: Dice): void {
	const count = Math.min(14, Math.ceil(home.size / 2));
	const chosen = strongest(home, resorts, count, (_resort, km) =>
		km > CHARTER_KM[0] && km < CHARTER_KM[1] ? 1 / (km + 4000) : 0,
	);
	for (const resort of chosen) {
		const carrierCode = dice.pick(carriers) ?? "";
		const first = dice.between(0, 6);
		for (let turn = dice.between(1, home.size > 15 ? 3 : 2); turn > 0; turn--) {
			const charter = { weekday: ((first + turn * 3) % 7) + 1, tourOperator: dice.pick(TOUR_OPERATORS) ?? "" };
			const morning = dice.between(0, 400) / 1000;
			bothWays([home, resort]).forEach((stops, way) => {
				const number = world.issue(carrierCode, "charter");
				if (number) world.add({ carrierCode, number, stops, leaves: morning + way * 0.4, codeshares: [], charter });
			});
		}
	}
}

/** Builds in short slices, so that the server keeps answering meanwhile. */
export async function buildWorld(): Promise<World> {
	const stations = stationsOf(directory.airports());
	const byId = new Map(stations.map((station) => [station.id, station]));
	const resorts = HOLIDAY_AIRPORTS.flatMap((id) => byId.get(id) ?? []);
	const routesFrom = routePlanner(stations);
	const carriers = homeCarriers();
	const hubs = stations.filter((station) => carriers.scheduled(station).length > 0).slice(0, 200);
	const world = new World();
	addWellKnown(world, byId);

	let sliceStart = performance.now();
	for (const home of stations) {
		const dice = diceOf(home.id);
		for (const route of routesFrom(home)) {
			// An airline of either end flies it, or where neither has one, an airline of the nearest hub.
			const ends = route.longHaul || dice.happens(0.5) ? route.stops : route.stops.toReversed();
			const based = ends.map(carriers.scheduled).find((codes) => codes.length > 0);
			const codes = based ?? strongest(home, hubs, 1, (_hub, km) => 1 / (km + 100) ** 2).flatMap(carriers.scheduled);
			addRoute(world, route, (route.longHaul ? codes[0] : dice.pick(codes)) ?? "", dice);
		}
		const charterers = carriers.charter(home);
		if (charterers.length > 0 && home.size > 6 && !resorts.includes(home))
			addCharters(world, home, charterers, resorts, dice);
		if (performance.now() - sliceStart > SLICE_MS) {
			await setImmediate();
			sliceStart = performance.now();
		}
	}
	return world;
}

let built: Promise<World> | undefined;

/** Built once per process. */
export const sampleWorld = (): Promise<World> => (built ??= buildWorld());
