import { distanceKm } from "@flight-planner/core/reference/distance";
import type { Airport } from "@flight-planner/core/reference/types";
import type { Place } from "@flight-planner/core/travel/types";

import { zoneAt } from "../zone";
import { readAddress } from "./address";
import type { Gazetteer } from "./gazetteer";
import { extentKm, findMatches, inReach, type Match } from "./matches";

const MAX_PLACES = 5;
const SAME_PLACE_KM = 5;
/** A match this many points behind the best is not offered. */
const DOUBT = 2;
const CITY_POPULATION = 100_000;
/** A district this large, such as Brooklyn, says no more than a city does. */
const BOROUGH_POPULATION = 500_000;
const ALPHABET = [..."abcdefghijklmnopqrstuvwxyz"];
const MAX_RESPELT_PHRASES = 3;

/** Every spelling with one letter dropped, added, changed or swapped with the next. */
function nearSpellings(key: string): string[] {
	const spellings = Array.from({ length: key.length + 1 }, (_, at) => {
		const [head, tail] = [key.slice(0, at), key.slice(at)];
		return [
			head + tail.slice(1),
			head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2),
			...ALPHABET.flatMap((letter) => [head + letter + tail, head + letter + tail.slice(1)]),
		];
	});
	return [...new Set(spellings.flat())];
}

/** "1 Broadway" is no village of that name, while "101 Reykjavík" is the city. */
const credible = ({ phrase, place, within }: Match): boolean =>
	!phrase.streetLike || within !== undefined || place.population >= CITY_POPULATION;

function placeOf({ place, km, within }: Match, airport: Airport): Place {
	const { lat, lon, name, region, population, countryCode } = place;
	const district = place.district || (within !== undefined && distanceKm(within, place) < extentKm(within));
	const wide = population >= (district ? BOROUGH_POPULATION : CITY_POPULATION);
	const area = district && within ? within.name : region;
	const label = [name, !name.includes(area) && area, countryCode !== airport.countryCode && countryCode];
	return {
		label: label.filter(Boolean).join(", "),
		lat,
		lon,
		precision: wide ? "city" : district ? "district" : "town",
		radiusKm: wide ? Math.round(extentKm(place)) : 0,
		distanceKm: Math.round(km),
		timeZone: zoneAt(place),
	};
}

/** The towns or districts that an address may mean, best first. Nothing, for an address that names only a street. */
export function geocode(gazetteer: Gazetteer, text: string, airport: Airport): Place[] {
	const address = readAddress(text);
	let matches = findMatches(address, gazetteer, airport).filter(credible);
	if (matches.length === 0) {
		const phrases = address.phrases
			.filter(({ key, whole, streetLike }) => whole && !streetLike && /^[a-z ]{5,24}$/.test(key))
			.slice(-MAX_RESPELT_PHRASES);
		const loosely: Gazetteer = (key) => nearSpellings(key).flatMap(gazetteer);
		matches = findMatches({ ...address, phrases }, loosely, airport).filter(inReach);
	}
	const best = matches[0]?.score ?? 0;
	const places = matches.filter(({ score }) => score > best - DOUBT).map((match) => placeOf(match, airport));
	const same = (a: Place, b: Place) => a.label === b.label && distanceKm(a, b) < SAME_PLACE_KM;
	return places.filter((place, at) => places.findIndex((other) => same(other, place)) === at).slice(0, MAX_PLACES);
}
