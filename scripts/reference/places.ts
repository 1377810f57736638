import { correctionLines } from "./sources";

/** What else each airport is searched by. */
export const PLACES = new Map<string, string[]>();
for (const line of correctionLines("places.txt")) {
	const [codes = "", names = ""] = line.split(": ");
	for (const code of codes.split(" ")) PLACES.set(code, [...(PLACES.get(code) ?? []), ...names.split(", ")]);
}

/** The city that a board shows, where the sources give a suburb or a former name. */
export const CITIES = new Map(correctionLines("cities.txt").map((line) => [line.slice(0, 3), line.slice(4)]));
