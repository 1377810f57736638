import { PHASES, type Status } from "../flights/types";
import { isLocalDate, type LocalDate } from "../time/units";
import { type Direction, DIRECTIONS } from "./types";

export const KINDS = ["all", "scheduled", "charter"] as const;
export type Kind = (typeof KINDS)[number];

export type BoardFilter = {
	kind: Kind;
	/** Within each list any entry may match. An empty list lets every flight through. */
	airlines: string[];
	terminals: string[];
	statuses: Status[];
	query: string;
};

export const NO_FILTER: BoardFilter = { kind: "all", airlines: [], terminals: [], statuses: [], query: "" };

/** Everything that a board's link says. A null date is the hours around now. */
export type BoardView = { airport: string; direction: Direction; date: LocalDate | null; filter: BoardFilter };

export const LINK_NAMES = ["airport", "direction", "date", "type", "airline", "terminal", "status", "q"] as const;
export type LinkParams = Partial<Record<(typeof LINK_NAMES)[number], string | string[]>>;

const MAX_TEXT = 80;
const MAX_CHOICES = 300;

/** In the order that a flight passes through them. */
export const FILTER_STATUSES: Status[] = ["delayed", ...PHASES];

export const isBoardDate = (text: string): boolean => /^20/.test(text) && isLocalDate(text);

/** Terminals are free text, so a comma inside one must not read as the end of it. */
const packList = (values: string[]): string =>
	values.map((value) => value.replaceAll("~", "~t").replaceAll(",", "~c")).join(",");

const unpackList = (text: string): string[] =>
	[...new Set(text.split(",", MAX_CHOICES).filter(Boolean))].map((value) =>
		value.replaceAll("~c", ",").replaceAll("~t", "~"),
	);

/** A default is left undefined, which takes it out of the address. */
export function paramsOf({
	airport,
	direction,
	date,
	filter,
}: BoardView): Record<keyof LinkParams, string | undefined> {
	return {
		airport,
		direction,
		date: date ?? undefined,
		type: filter.kind === "all" ? undefined : filter.kind,
		airline: packList(filter.airlines) || undefined,
		terminal: packList(filter.terminals) || undefined,
		status: packList(filter.statuses) || undefined,
		q: filter.query || undefined,
	};
}

/** One text for each distinct link, without the leading "?". */
export const queryString = (params: LinkParams): string =>
	LINK_NAMES.flatMap((name) => (params[name] ? `${name}=${encodeURIComponent(String(params[name]))}` : [])).join("&");

/** Null without an airport. `ignored` names the parameters that made no sense, so that the user can be told. */
export function readLink(params: LinkParams): { view: BoardView; ignored: string[] } | null {
	const text = (name: keyof LinkParams) => String(params[name] ?? "");
	const airport = text("airport").trim().slice(0, MAX_TEXT).toUpperCase();
	if (!airport) return null;

	const ignored = new Set<string>();
	const valid = <Value extends string>(name: keyof LinkParams, values: string[], test: (value: string) => boolean) =>
		values.filter((value): value is Value => value !== "" && (test(value) || !ignored.add(name)));
	const among = <Value extends string>(name: keyof LinkParams, known: readonly Value[], values = [text(name)]) =>
		valid<Value>(name, values, (value) => known.includes(value as Value));
	const short = (value: string) => value.length <= MAX_TEXT;

	const view: BoardView = {
		airport,
		direction: among("direction", DIRECTIONS)[0] ?? "departures",
		date: valid("date", [text("date")], isBoardDate)[0] ?? null,
		filter: {
			kind: among("type", KINDS)[0] ?? "all",
			airlines: valid("airline", unpackList(text("airline").toUpperCase()), (code) => /^[A-Z\d]{2,3}$/.test(code)),
			terminals: valid("terminal", unpackList(text("terminal")), short),
			statuses: among("status", FILTER_STATUSES, unpackList(text("status"))),
			query: valid("q", [text("q")], short)[0] ?? "",
		},
	};
	return { view, ignored: [...ignored] };
}
