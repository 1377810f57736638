import type { FlightNumber } from "@flight-planner/core/flights/numbers";
import type { FlightRecord } from "@flight-planner/core/flights/record";
import { type Status, STATUSES } from "@flight-planner/core/flights/types";

import { airportOf, labelOf, otherNumbers, serviceOfLetter, stopsOf } from "../codes";
import { quote, skip } from "../reader";
import { type Cells, remembering } from "./cells";

export const isClear = (text: string): boolean => text.length === 5 && text.toLowerCase() === "clear";

const wordOf = (text: string): string =>
	text
		.normalize("NFKC")
		.toLowerCase()
		.replace(/[^a-z]/g, "");

const STATUS_WORDS = new Map<string, Status>([
	...STATUSES.map((status) => [wordOf(status), status] as const),
	["ontime", "scheduled"],
	["planned", "scheduled"],
	["confirmed", "scheduled"],
	["checkin", "checkin_open"],
	["finalcall", "boarding"],
	["lastcall", "boarding"],
	["gateclosed", "boarding"],
	["airborne", "departed"],
	["arrived", "landed"],
	["canceled", "cancelled"],
	["cnl", "cancelled"],
	["cnx", "cancelled"],
]);

const TYPE_WORDS = new Map<string, FlightRecord["service"]>([
	["charter", "charter"],
	["nonscheduled", "charter"],
	["scheduled", "scheduled"],
	["regular", "scheduled"],
	...["other", "cargo", "positioning", "ferry"].map((word) => [word, "other"] as const),
]);

const LABELS = [
	["terminal", "terminal"],
	["gate", "gate"],
	["desks", "desks"],
	["arrival_terminal", "arrTerminal"],
	["belt", "belt"],
	["tour_operator", "tourOperator"],
] as const;

/** Numbers in a list may have a space of their own: "LH 9355 AC5321". */
const numbersIn = (text: string): string[] =>
	text.match(/\b(?:[a-z]{3}|[a-z][a-z\d]|\d[a-z])[ -]?\d{1,5}[a-z]?\b/gi) ?? [];

export function statusOf(cells: Cells): Status | undefined {
	const text = cells.text("status");
	if (text === undefined) return undefined;
	return STATUS_WORDS.get(wordOf(text)) ?? skip(`Unknown status ${quote(text)}. Use one of: ${STATUSES.join(", ")}.`);
}

const serviceOf = remembering(
	(text) =>
		TYPE_WORDS.get(wordOf(text)) ??
		serviceOfLetter(text.toUpperCase()) ??
		skip(`Unknown type ${quote(text)}. Use charter, scheduled or an SSIM service letter.`),
);

/** Adds what a row says besides its number, route, times and status. */
export function addDetails(record: FlightRecord, cells: Cells, own: FlightNumber, charter: boolean): void {
	for (const [column, field] of LABELS) {
		const text = cells.text(column);
		if (text) record[field] = isClear(text) ? null : labelOf(text);
	}
	let text = cells.text("type");
	if (text) record.service = serviceOf(text);
	else if (charter || record.tourOperator) record.service = "charter";

	if ((text = cells.text("codeshares"))) record.codeshares = otherNumbers(numbersIn(text), own);
	if ((text = cells.text("aliases"))) record.aliases = otherNumbers(numbersIn(text), own);
	const [operatedAs] = (text = cells.text("operated_as")) ? otherNumbers([text], own) : [];
	if (operatedAs) record.operatedAs = operatedAs;
	if ((text = cells.text("earlier_stops"))) record.earlierStops = stopsOf(text.split(/\W+/));
	if ((text = cells.text("later_stops"))) record.laterStops = stopsOf(text.split(/\W+/));
	if ((text = cells.text("diverted_to"))) record.divertedTo = isClear(text) ? null : airportOf(text).id;
	if ((text = cells.text("key"))) record.sourceKey = labelOf(text);
}
