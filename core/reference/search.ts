import { codesOf, keywordsOf, rankOf } from "./airport-row";
import { fold } from "./fold";
import { rowScanner, wordFinder } from "./row-scan";
import { nearlyAfter, typoFinders } from "./typos";
import type { Airport } from "./types";

/** A query needs one word this long to be forgiven a typo: a shorter one is a slip away from too many others. */
const MIN_TYPO_LENGTH = 4;
/** A typo's guess that scores this many times lower than the best guess is not looked for. */
const UNLIKELY = 200;
const WELL_KNOWN_RANK = 100;
/** Words that people add and that tell no two airports apart. */
const FILLERS = ["airport", "international", "intl", "flughafen", "aeropuerto", "aeroport", "aeroporto"];

/** How well an airport fits multiplies how busy it is: "bari" gives Bari before Bariloche, "bar" Barcelona first. */
const FIT = { place: 40, words: 6, placeStart: 3, wordStarts: 1 };

export type Searchable = {
	/** Busiest first, with the scheduled ones before all others. */
	rows: readonly string[];
	airportAt: (row: number) => Airport;
	/** The names of the airport's country, which may follow the airport in a query. */
	countryWords: (countryCode: string) => string;
};

/** An airport's folded words: the places it serves, as ", london , lon , londres ,", and all of them. */
type Words = { places: string; all: string };

/** The query's words that count. The last may be a filler that is still being typed. */
function termsOf(phrase: string): string[] {
	const words = phrase.split(" ");
	const unfinished = (word: string, at: number) => at > 0 && at === words.length - 1 && word.length > 2;
	const terms = words.filter(
		(word, at) => !FILLERS.some((filler) => (unfinished(word, at) ? filler.startsWith(word) : filler === word)),
	);
	return terms.length > 0 ? terms : words;
}

type Match = { row: number; score: number; fit: number };

/** The best few matches so far. Of two with one score, the busier came first and stays first. */
function shortlist(limit: number) {
	const matches: Match[] = [];
	const toBeat = () => matches[limit - 1]?.score ?? 0;
	function add(match: Match): void {
		if (match.score <= toBeat() || matches.some(({ row }) => row === match.row)) return;
		const at = matches.findIndex(({ score }) => score < match.score);
		matches.splice(at < 0 ? matches.length : at, 0, match);
		matches.splice(limit);
	}
	return { matches, toBeat, add };
}

/** Searches by a folded phrase. An exact code comes first, then the others by fit and size, then those a typo away. */
export function airportSearch({ rows, airportAt, countryWords }: Searchable) {
	const scan = rowScanner(rows);
	const words: Words[] = [];
	const rowAt = (row: number) => rows[row] ?? "";
	const rankAt = (row: number) => rankOf(rowAt(row));
	const matchOf = (row: number, fit: number): Match => ({ row, fit, score: (rankAt(row) + 0.5) * fit });
	const bestCase = (row: number) => matchOf(row, FIT.place).score;

	function readWords(row: number): Words {
		const { city, name, countryCode } = airportAt(row);
		const places = `, ${[fold(city), ...keywordsOf(rowAt(row))].join(" , ")} ,`;
		const own = fold(`${name} ${codesOf(rowAt(row)).join(" ")}`);
		return { places, all: `${places} ${own} , ${countryWords(countryCode)} ` };
	}
	const wordsAt = (row: number) => (words[row] ??= readWords(row));

	function rowOfCode(term: string): number | undefined {
		if (term.length < 3 || term.length > 4) return undefined;
		let named: number | undefined;
		scan(
			wordFinder(term, true),
			() => named === undefined,
			(row) => (named = codesOf(rowAt(row)).includes(term.toUpperCase()) ? row : undefined),
		);
		return named;
	}

	function asTyped(phrase: string, terms: string[], limit: number): Match[] {
		const found = shortlist(limit);
		const [first = ""] = terms;
		const coded = terms.length === 1 ? rowOfCode(first) : undefined;
		// "kos" is the code of Sihanoukville, but "kos airport" is on Kos.
		if (coded !== undefined) found.add(matchOf(coded, phrase === first ? Infinity : FIT.place));

		const place = `, ${terms.join(" ")}`;
		const starts = terms.map((term) => ` ${term}`);
		function fitOf({ places, all }: Words): number {
			if (!starts.every((start) => all.includes(start))) return 0;
			if (places.includes(`${place} ,`) || places.includes(`, ${phrase} ,`)) return FIT.place;
			if (phrase.length > 2 && starts.every((start) => all.includes(`${start} `))) return FIT.words;
			return places.includes(place) ? FIT.placeStart : FIT.wordStarts;
		}
		scan(
			wordFinder(first),
			(row) => bestCase(row) > found.toBeat(),
			(row) => found.add(matchOf(row, fitOf(wordsAt(row)))),
		);
		return found.matches;
	}

	function oneTypoAway(terms: string[], limit: number): Match[] {
		const found = shortlist(limit);
		const anchor = terms.find((term) => term.length >= MIN_TYPO_LENGTH);
		if (!anchor) return [];
		const place = `${terms.join(" ")} ,`;
		function fitOf({ places, all }: Words): number {
			const [slip, ...more] = terms.filter((term) => !all.includes(` ${term}`));
			if (!slip || more.length > 0 || !nearlyAfter(" ", all, slip)) return 0;
			return nearlyAfter(", ", places, place) ? FIT.place : FIT.wordStarts;
		}
		const wanted = (row: number) =>
			rankAt(row) > 0 && bestCase(row) > Math.max(found.toBeat(), (found.matches[0]?.score ?? 0) / UNLIKELY);
		for (const find of typoFinders(anchor)) scan(find, wanted, (row) => found.add(matchOf(row, fitOf(wordsAt(row)))));
		return found.matches;
	}

	return (phrase: string, limit: number): Airport[] => {
		if (phrase === "" || limit < 1) return [];
		const terms = termsOf(phrase);
		const matches = asTyped(phrase, terms, limit);
		// "changha" starts tiny Changhai, and is more likely a slip for Changsha.
		const convincing = matches.some(({ row, fit }) => rankAt(row) >= (fit >= FIT.words ? 1 : WELL_KNOWN_RANK));
		if (!convincing && matches.length < limit) matches.push(...oneTypoAway(terms, limit));
		return [...new Set(matches.map(({ row }) => row))].slice(0, limit).map(airportAt);
	};
}
