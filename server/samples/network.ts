import { distanceKm } from "@flight-planner/core/reference/distance";
import type { Airport, Position } from "@flight-planner/core/reference/types";

import { chance, seedOf } from "./chance";

/** An airport of the sample world. `size` is about how many flights leave it in a day. */
export type Station = Position & { id: string; countryCode: string; airport: Airport; size: number; seed: number };

/** Flown out and back. */
export type Route = { stops: Station[]; perDay: number; longHaul: boolean };

/** Only this many airports draw flights from abroad. */
const GATEWAYS = 350;
const GATEWAYS_PER_COUNTRY = 30;
const GATEWAYS_NEARBY = 12;
const REGION_DEGREES = 10;
const LONG_HAUL_GATEWAYS = 90;
const LONG_HAUL_KM = 4200;
const MAX_RANGE_KM = 12_500;
/** An airport starts this share of its flights. The others' routes bring it the rest. */
const OWN_SHARE = 0.42;

/** Busiest first. */
export const stationsOf = (airports: readonly Airport[]): Station[] =>
	airports
		.filter((airport) => airport.scheduled)
		.sort((a, b) => b.rank - a.rank || (a.id < b.id ? -1 : 1))
		.map((airport) => ({
			id: airport.id,
			countryCode: airport.countryCode,
			lat: airport.lat,
			lon: airport.lon,
			airport,
			size: Math.max(1, 0.22 * airport.rank ** 0.85),
			seed: seedOf(airport.id),
		}));

/** The `count` places that pull hardest, each with some luck of its own. A pull of 0 rules a place out. */
export function strongest(
	home: Station,
	places: Station[],
	count: number,
	pull: (place: Station, km: number) => number,
): Station[] {
	const best: { place: Station; score: number }[] = [];
	for (const place of places) {
		const score = place === home ? 0 : pull(place, distanceKm(home, place)) * (0.3 + chance(home.seed, place.seed));
		if (score <= (best[count - 1]?.score ?? 0)) continue;
		best.splice(best.findLastIndex((other) => other.score >= score) + 1, 0, { place, score });
		best.length = Math.min(best.length, count);
	}
	return best.map(({ place }) => place);
}

/** Makes the function that gives the routes an airport starts: mostly to big airports nearby and at home. */
export function routePlanner(stations: Station[]): (home: Station) => Route[] {
	const gateways = stations.slice(0, GATEWAYS);
	const longHaulGateways = stations.slice(0, LONG_HAUL_GATEWAYS);
	const byCountry = new Map<string, Station[]>();
	for (const station of stations) {
		const own = byCountry.get(station.countryCode) ?? [];
		if (own.length < GATEWAYS_PER_COUNTRY) byCountry.set(station.countryCode, [...own, station]);
	}

	// Small airports are many, so those of one region share a short list of gateways.
	const byRegion = new Map<string, Station[]>();
	function gatewaysNear(home: Station): Station[] {
		const region = [home.lat, home.lon].map((degrees) => Math.floor(degrees / REGION_DEGREES)).join();
		const near =
			byRegion.get(region) ?? strongest(home, gateways, GATEWAYS_NEARBY, (_place, km) => 1 / (km + 100) ** 2);
		byRegion.set(region, near);
		return near;
	}

	function nearRoutes(home: Station, flights: number): Route[] {
		const compatriots = byCountry.get(home.countryCode) ?? [];
		const big = home.size > 25;
		const [shortestKm, reachKm] = big ? [230, 700] : [110, 150];
		const places = compatriots.concat(
			(big ? gateways : gatewaysNear(home)).filter((place) => !compatriots.includes(place)),
		);
		const partners = strongest(home, places, Math.ceil(flights / 2.2), (place, km) => {
			if (km < shortestKm || km > MAX_RANGE_KM || place.size < home.size / 12) return 0;
			const atHome = place.countryCode === home.countryCode ? (big ? 4 : 25) : 1;
			return (atHome * place.size) / (km + reachKm) ** 2;
		});
		return partners.map((partner, at) => ({
			stops: [partner, ...(big ? [] : stopOnTheWay(partner, home, compatriots)), home],
			// The strongest partners get several flights a day, and the weakest one.
			perDay: Math.max(
				1,
				Math.round((2 * flights * (partners.length - at)) / (partners.length * (partners.length + 1))),
			),
			longHaul: distanceKm(home, partner) > LONG_HAUL_KM,
		}));
	}

	function longRoutes(home: Station, count: number): Route[] {
		return strongest(home, longHaulGateways, count, (place, km) =>
			km > LONG_HAUL_KM && km < MAX_RANGE_KM && place.countryCode !== home.countryCode ? place.size / km : 0,
		).map((partner) => ({ stops: [home, partner], perDay: 1, longHaul: true }));
	}

	return (home) => {
		const flights = Math.ceil(home.size * OWN_SHARE);
		const long = longHaulGateways.includes(home) ? Math.round(flights / 9) : 0;
		return [...nearRoutes(home, flights - long), ...(long ? longRoutes(home, long) : [])];
	};
}

/** Some flights to small airports call at another on the way. */
function stopOnTheWay(from: Station, to: Station, places: Station[]): Station[] {
	if (chance(to.seed, ~from.seed) > 0.15) return [];
	const longestKm = distanceKm(from, to) * 1.25;
	const stop = places.findLast((place) => {
		const [first, second] = [distanceKm(from, place), distanceKm(place, to)];
		return Math.min(first, second) > 110 && first + second < longestKm;
	});
	return stop ? [stop] : [];
}
