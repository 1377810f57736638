import type { Direction } from "@flight-planner/core/board/types";
import { compactNumber, parseFlightNumber } from "@flight-planner/core/flights/numbers";
import type { Directory } from "@flight-planner/core/reference/types";
import type { LocalDate } from "@flight-planner/core/time/units";

export type Known = {
	airport: string;
	direction: Direction;
	date: LocalDate | null;
	/** What was typed into a search. It is passed on where it is a flight number or an airport's code. */
	query: string;
	place?: string | null;
	tourOperator?: string | null;
};

/** Manual entry, filled in with all that the traveller has told the board. */
export function manualLink(
	{ airport, direction, date, query, place, tourOperator }: Known,
	directory: Directory,
): string {
	const number = parseFlightNumber(query, directory);
	const other = place ?? (query === query.toUpperCase() ? directory.airport(query.trim())?.id : null);
	const [from, to] = direction === "departures" ? [airport, other] : [other, airport];
	const fields = {
		mode: "manual",
		from,
		to,
		date,
		tourOperator,
		number: typeof number !== "string" && compactNumber(number),
	};
	const given = Object.entries(fields).flatMap(([name, value]) =>
		value ? `${name}=${encodeURIComponent(value)}` : [],
	);
	return `/add-flight?${given.join("&")}`;
}
