import { compactNumber, parseFlightNumber } from "../flights/numbers";
import { fold } from "../reference/fold";
import type { Directory } from "../reference/types";
import type { BoardRow } from "./rows";
import type { BoardFilter, Kind } from "./view";

type Airlines = Pick<Directory, "airline">;

/** Every typed word must begin a word of the row. A flight number matches however it is spelled. */
export function searchTest(query: string, directory: Airlines): (row: BoardRow) => boolean {
	// Text in another script folds to nothing, which would match every row.
	const words = (fold(query) || query.trim()).split(" ").map((word) => ` ${word.replace(/^0+(?=\d)/, "")}`);
	const number = parseFlightNumber(query, directory);
	const compact = typeof number === "string" ? null : ` ${compactNumber(number).toLowerCase()}`;
	return (row) => (compact !== null && row.words.includes(compact)) || words.every((word) => row.words.includes(word));
}

export const FACETS = ["airlines", "terminals", "statuses"] as const;
export type Facet = (typeof FACETS)[number];

const VALUES: Record<Facet, (row: BoardRow) => string[]> = {
	airlines: (row) => row.carriers,
	terminals: (row) => (row.terminal ? [row.terminal] : []),
	statuses: (row) => row.statuses,
};

/** `counts` says how many rows each kind would leave, with the other filters as they are. */
export function filterRows(
	rows: BoardRow[],
	filter: BoardFilter,
	directory: Airlines,
): { rows: BoardRow[]; counts: Record<Kind, number> } {
	const tests = FACETS.filter((facet) => filter[facet].length > 0).map((facet) => {
		const chosen = new Set<string>(filter[facet]);
		return (row: BoardRow) => VALUES[facet](row).some((value) => chosen.has(value));
	});
	if (filter.query) tests.push(searchTest(filter.query, directory));

	const all = tests.reduce((left, test) => left.filter(test), rows);
	const charters = all.filter(({ flight }) => flight.isCharter);
	return {
		rows:
			filter.kind === "all"
				? all
				: filter.kind === "charter"
					? charters
					: all.filter(({ flight }) => !flight.isCharter),
		counts: { all: all.length, scheduled: all.length - charters.length, charter: charters.length },
	};
}

export type Tally = { value: string; count: number };

/** Each value with the number of rows that have it, commonest first. A `chosen` one is listed even with none. */
export function tally(rows: BoardRow[], valuesOf: (row: BoardRow) => string[], chosen: string[] = []): Tally[] {
	const counts = new Map(chosen.map((value) => [value, 0]));
	for (const row of rows) for (const value of valuesOf(row)) counts.set(value, (counts.get(value) ?? 0) + 1);
	return [...counts]
		.map(([value, count]) => ({ value, count }))
		.sort((a, b) => b.count - a.count || (a.value < b.value ? -1 : 1));
}

/** How many rows each of a facet's values would bring, with the other filters as they are. */
export const facetCounts = (rows: BoardRow[], filter: BoardFilter, facet: Facet, directory: Airlines): Tally[] =>
	tally(filterRows(rows, { ...filter, [facet]: [] }, directory).rows, VALUES[facet], filter[facet]);

export const choicesMade = (filter: BoardFilter): number =>
	FACETS.reduce((sum, facet) => sum + filter[facet].length, 0);
