/* The fixed columns of SSIM chapter 7. Columns count from 1, as in the standard. */
import { MINUTE } from "@flight-planner/core/time/units";

import { quote, skip } from "../reader";
import { type Day, dayOf } from "../series";

const MONTHS = ["JAN", "FEB", "MAR", "APR", "MAY", "JUN", "JUL", "AUG", "SEP", "OCT", "NOV", "DEC"];
const OPEN_END = "00XXX00";

export const field = (line: string, first: number, last = first): string => line.slice(first - 1, last).trim();

/** Undefined for an open end. */
export function dateAt(line: string, column: number): Day | undefined {
	const text = field(line, column, column + 6);
	if (text === OPEN_END) return undefined;
	const [, day, month = "", year] = /^(\d\d)([A-Z]{3})(\d\d)$/.exec(text) ?? [];
	return (
		dayOf(2000 + Number(year), MONTHS.indexOf(month) + 1, Number(day)) ??
		skip(`${quote(text)} in column ${column} is not a date such as 28MAR27.`)
	);
}

/** Milliseconds since midnight. */
export function timeAt(line: string, column: number): number {
	const text = field(line, column, column + 3);
	if (!/^(([01]\d|2[0-3])[0-5]\d|2400)$/.test(text))
		skip(`${quote(text)} in column ${column} is not a time such as 0540.`);
	return (Number(text.slice(0, 2)) * 60 + Number(text.slice(2))) * MINUTE;
}

/** Milliseconds that local time is ahead of UTC. */
export function variationAt(line: string, column: number): number {
	const text = field(line, column, column + 4);
	if (!/^[+-](0\d|1[0-4])[0-5]\d$/.test(text))
		skip(`${quote(text)} in column ${column} is not a UTC variation such as +0200.`);
	return timeAt(line, column + 1) * (text.startsWith("-") ? -1 : 1);
}

/** Days after the first leg's date. Undefined when blank. */
export function dateVariationAt(line: string, column: number): number | undefined {
	const text = field(line, column);
	if (!text) return undefined;
	return text === "A"
		? -1
		: /[0-7]/.test(text)
			? Number(text)
			: skip(`${quote(text)} in column ${column} is not a date variation.`);
}

export function weekdaysOf(line: string): Set<number> {
	const text = field(line, 29, 35);
	if (!/^[1-7 ]+$/.test(text)) skip(`${quote(text)} in column 29 is not a list of weekdays.`);
	return new Set([...text.replaceAll(" ", "")].map(Number));
}

export const numberTextOf = (line: string): string => `${field(line, 3, 5)} ${field(line, 6, 9)}${field(line, 2)}`;

/** What the legs of one flight, and their extra data, have in common. */
export const itineraryOf = (line: string): string => line.slice(1, 11) + field(line, 128);

/** A data element of a type 4 record, for the stretch between two airports. */
export type Element = { id: string; from: string; to: string; value: string };

export const elementOf = (line: string): Element => ({
	id: field(line, 31, 33),
	from: field(line, 34, 36),
	to: field(line, 37, 39),
	value: field(line, 40, 194),
});
