/* Finds every place that an address might mean, and scores it. A point of score is worth a tenfold population. */
import { distanceKm } from "@flight-planner/core/reference/distance";
import type { Position } from "@flight-planner/core/reference/types";
import { MAX_HOME_DISTANCE_KM } from "@flight-planner/core/travel/limits";

import type { Address, Phrase } from "./address";
import { countryKeys } from "./countries";
import type { Entry, Gazetteer, Settlement } from "./gazetteer";
import { keyOf } from "./words";

/** `within` is a larger place around it that the address also names. */
export type Match = { place: Entry; phrase: Phrase; km: number; score: number; within?: Entry };

const POINTS = {
	whole: 1.5,
	afterPostcode: 1.5,
	eachFurtherWord: 0.5,
	regionNamed: 10,
	insideNamedCity: 3,
	shortName: -0.7,
	streetLike: -4,
	partOfLongerName: -5,
	outOfReach: -6,
};
const PEOPLE_PER_KM2 = 8000;
const MAX_RADIUS_KM = 15;
/** Bounds the work on an address made of very common names. */
const MAX_MATCHES = 150;

/** How far a place reaches from its centre, judged by its population. */
export const extentKm = ({ population }: Settlement): number =>
	Math.min(MAX_RADIUS_KM, Math.sqrt(population / PEOPLE_PER_KM2 / Math.PI));

export const inReach = ({ km }: Match): boolean => km <= MAX_HOME_DISTANCE_KM;
const apart = (a: Phrase, b: Phrase) => a.end <= b.start || b.end <= a.start;
const length = ({ start, end }: Phrase) => end - start;
const byScore = (a: Match, b: Match) => b.score - a.score;

function regionNamed({ words, phrases }: Address, phrase: Phrase, place: Entry): boolean {
	// A code such as IN or OR is also a word, so it counts only straight after the town.
	if (place.regionCode && words[phrase.end] === place.regionCode.toLowerCase()) return true;
	const keys = [keyOf(place.region), ...countryKeys(place.countryCode)];
	return phrases.some((other) => keys.includes(other.key) && apart(other, phrase) && !other.streetLike);
}

function matchOf(address: Address, phrase: Phrase, place: Entry, near: Position): Match {
	const km = distanceKm(place, near);
	const score =
		Math.log10(place.population + 1000) +
		(km > MAX_HOME_DISTANCE_KM ? POINTS.outOfReach : -2 * Math.log10(1 + km / 40)) +
		POINTS.eachFurtherWord * (length(phrase) - 1) +
		(phrase.whole ? POINTS.whole : 0) +
		(phrase.afterPostcode ? POINTS.afterPostcode : 0) +
		(phrase.streetLike ? POINTS.streetLike : 0) +
		(place.naming === "short" ? POINTS.shortName : 0) +
		(regionNamed(address, phrase, place) ? POINTS.regionNamed : 0);
	return { place, phrase, km, score };
}

/** "York" is not meant in "New York", unless the longer name is only that of some place far away. */
function discountParts(match: Match, all: Match[]): Match {
	const longer = (other: Match) =>
		!apart(other.phrase, match.phrase) && length(other.phrase) > length(match.phrase) && inReach(other);
	return all.some(longer) ? { ...match, score: match.score + POINTS.partOfLongerName } : match;
}

/** Of "Kreuzberg, Berlin" the smaller is the answer, and it is as sure as the larger. */
function nest(match: Match, all: Match[]): Match {
	if (match.phrase.streetLike && match.place.naming !== "postcode") return match;
	const around = all.find(
		({ place, phrase }) =>
			apart(phrase, match.phrase) &&
			!phrase.streetLike &&
			place.naming !== "postcode" &&
			place.population > 2 * match.place.population &&
			distanceKm(place, match.place) < 5 + (place.region === match.place.region ? 3 : 1) * extentKm(place),
	);
	if (!around) return match;
	// Among several inside one city, their own scores still decide.
	const score = Math.max(match.score, around.score) + POINTS.insideNamedCity + match.score / 100;
	return { ...match, score, within: around.place };
}

/** Best first. */
export function findMatches(address: Address, lookUp: Gazetteer, near: Position): Match[] {
	const found = address.phrases
		.flatMap((phrase) => lookUp(phrase.key).map((place) => matchOf(address, phrase, place, near)))
		// A stray word is the name of a village somewhere.
		.filter((match) => inReach(match) || match.phrase.whole || match.score > Math.log10(50_000) + POINTS.outOfReach)
		.sort(byScore)
		.slice(0, MAX_MATCHES);
	const weighed = found.map((match) => discountParts(match, found)).sort(byScore);
	// A postcode may be a house number or another country's, so it needs its city beside it, or no town at all.
	const townNamed = found.some(({ place, phrase }) => place.naming !== "postcode" && !phrase.streetLike);
	const nested = weighed.map((match) => nest(match, weighed));
	return nested
		.filter(({ place }) => !nested.some(({ within }) => within === place))
		.filter((match) => match.place.naming !== "postcode" || match.within || (!townNamed && inReach(match)))
		.sort(byScore);
}
