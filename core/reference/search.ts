import { codesOf, keywordsOf, rankOf } from "./airport-row";
import { fold } from "./fold";
import { patternFinder, rowScanner, wordFinder } from "./row-scan";
import type { Airport } from "./types";

const MAX_QUERY_LENGTH = 80;
/** A shorter word is one slip away from too many others. */
const MIN_TYPO_LENGTH = 4;
/** Words that people add and that tell no two airports apart. */
const FILLERS = ["airport", "international", "intl", "flughafen", "aeropuerto", "aeroport", "aeroporto"];

/** How well an airport fits multiplies how busy it is: "bari" gives Bari before Bariloche, "bar" Barcelona first. */
const FIT = { place: 24, words: 6, placeStart: 3, wordStarts: 1 };

export type Searchable = {
	/** Busiest first, with the scheduled ones before all others. */
	rows: readonly string[];
	airportAt: (row: number) => Airport;
	/** The names of the airport's country, which may follow the airport in a query. */
	countryWords: (countryCode: string) => string;
};

/** An airport's folded words: " london , lon , londres ," and " london heathrow airport lhr egll ...". */
type Words = { places: string; all: string };

/** A pattern for the start of a word with one letter wrong, missing, extra, or swapped with the next. */
function withOneTypo(word: string): string {
	const slips = [...word].flatMap((letter, at) => {
		const [before, after] = [word.slice(0, at), word.slice(at + 1)];
		const swapped = after && before + after.charAt(0) + letter + after.slice(1);
		return [`${before}[a-z]?${after}`, `${before}[a-z ]${letter}${after}`, swapped];
	});
	return `\\b(?:${slips.filter(Boolean).join("|")})`;
}

/** The query's words that count. The last may be a filler that is still being typed. */
function termsOf(phrase: string): string[] {
	const words = phrase.split(" ");
	const unfinished = (word: string, at: number) => at > 0 && at === words.length - 1 && word.length > 2;
	const terms = words.filter(
		(word, at) => !FILLERS.some((filler) => (unfinished(word, at) ? filler.startsWith(word) : filler === word)),
	);
	return terms.length > 0 ? terms : words;
}

/** The best few rows so far. Of two with one score, the busier came first and stays first. */
function shortlist(limit: number) {
	const best: { row: number; score: number }[] = [];
	return {
		rows: () => best.map(({ row }) => row),
		toBeat: () => best[limit - 1]?.score ?? 0,
		add(row: number, score: number) {
			if (score <= this.toBeat() || best.some((entry) => entry.row === row)) return;
			const at = best.findIndex((entry) => entry.score < score);
			best.splice(at < 0 ? best.length : at, 0, { row, score });
			best.splice(limit);
		},
	};
}

/** An exact code first, then by fit and size. One typo is forgiven where no scheduled airport fits without. */
export function airportSearch({ rows, airportAt, countryWords }: Searchable) {
	const scan = rowScanner(rows);
	const words: Words[] = [];
	const rowAt = (row: number) => rows[row] ?? "";
	const weightOf = (row: number) => rankOf(rowAt(row)) + 0.5;
	const isScheduled = (row: number) => !rowAt(row).endsWith("|");

	function readWords(row: number): Words {
		const { city, name, countryCode } = airportAt(row);
		const places = ` ${[fold(city), ...keywordsOf(rowAt(row))].join(" , ")} ,`;
		const own = fold(`${name} ${codesOf(rowAt(row)).join(" ")}`);
		return { places: `,${places}`, all: `${places} ${own} , ${countryWords(countryCode)} ` };
	}
	const wordsAt = (row: number) => (words[row] ??= readWords(row));

	return (query: string, limit: number): Airport[] => {
		const phrase = fold(query.slice(0, MAX_QUERY_LENGTH));
		if (phrase === "" || limit < 1) return [];
		const terms = termsOf(phrase);
		const [first = ""] = terms;
		const place = `, ${terms.join(" ")}`;
		const found = shortlist(limit);
		const canStillPlace = (row: number) => weightOf(row) * FIT.place > found.toBeat();

		if (terms.length === 1 && (first.length === 3 || first.length === 4)) {
			const code = first.toUpperCase();
			let named = false;
			const check = (row: number) => (named = codesOf(rowAt(row)).includes(code)) && found.add(row, Infinity);
			scan(wordFinder(first, true), () => !named, check);
		}

		const starts = terms.map((term) => ` ${term}`);
		scan(wordFinder(first), canStillPlace, (row) => {
			const { places, all } = wordsAt(row);
			if (!starts.every((start) => all.includes(start))) return;
			const fit = places.includes(`${place} ,`)
				? FIT.place
				: phrase.length > 2 && starts.every((start) => all.includes(`${start} `))
					? FIT.words
					: places.includes(place)
						? FIT.placeStart
						: FIT.wordStarts;
			found.add(row, weightOf(row) * fit);
		});

		if (!found.rows().some(isScheduled) && terms.some((term) => term.length >= MIN_TYPO_LENGTH)) {
			const patternOf = (term: string) => (term.length < MIN_TYPO_LENGTH ? `\\b${term}` : withOneTypo(term));
			const exact = found.rows();
			const near = shortlist(limit);
			const wanted = (row: number) => isScheduled(row) && weightOf(row) * FIT.place > near.toBeat();
			scan(patternFinder(patternOf(first)), wanted, (row) => {
				const { places, all } = wordsAt(row);
				const [slip, ...more] = terms.filter((term) => !all.includes(` ${term}`));
				if (!slip || more.length > 0 || !new RegExp(patternOf(slip)).test(all)) return;
				const whole = new RegExp(`, ${terms.map((term) => (term === slip ? patternOf(term) : term)).join(" ")} ,`);
				near.add(row, weightOf(row) * (whole.test(places) ? FIT.place : FIT.wordStarts));
			});
			return [...exact, ...near.rows()].slice(0, limit).map(airportAt);
		}
		return found.rows().map(airportAt);
	};
}
