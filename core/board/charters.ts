import type { Directory } from "../reference/types";
import { localDateOf } from "../time/zones";
import { searchTest, tally, type Tally } from "./filter";
import type { BoardRow } from "./rows";

export const CLUES = ["place", "day", "operator"] as const;
export type Clue = (typeof CLUES)[number];

/** What a charter's ticket does say. Null is not chosen. */
export type CharterSearch = Record<Clue, string | null> & { query: string };

export const NO_CLUES: CharterSearch = { place: null, day: null, operator: null, query: "" };

/** The charters still to come that fit, and for each clue the values that the other clues leave open. */
export function findCharters(
	rows: BoardRow[],
	search: CharterSearch,
	zone: string,
	directory: Pick<Directory, "airline">,
): { rows: BoardRow[]; options: Record<Clue, Tally[]> } {
	const valuesOf: Record<Clue, (row: BoardRow) => string[]> = {
		place: (row) => [...row.via, row.place],
		day: (row) => [localDateOf(row.scheduled, zone)],
		operator: ({ flight }) => (flight.tourOperator ? [flight.tourOperator] : []),
	};
	const typed = searchTest(search.query, directory);
	const candidates = rows.filter((row) => row.flight.isCharter && !row.gone && typed(row));
	const fitting = (ignored?: Clue) =>
		CLUES.reduce((left, clue) => {
			const value = search[clue];
			return clue === ignored || value === null ? left : left.filter((row) => valuesOf[clue](row).includes(value));
		}, candidates);
	const optionsOf = (clue: Clue) => tally(fitting(clue), valuesOf[clue], search[clue] ? [search[clue]] : []);

	return {
		rows: fitting(),
		options: {
			place: optionsOf("place"),
			day: optionsOf("day").sort((a, b) => (a.value < b.value ? -1 : 1)),
			operator: optionsOf("operator"),
		},
	};
}
