import { brokenFile, type DateOrder, quote } from "../reader";
import type { Row } from "./cells";
import type { Column, Layout } from "./columns";
import { YEAR_LAST } from "./dates";

const DATED: Column[] = [
	"date",
	"until",
	"departure",
	"arrival",
	"arrival_date",
	"estimated_departure",
	"estimated_arrival",
	"actual_departure",
	"actual_arrival",
	"boarding",
	"gate_closes",
	"reported_at",
];

/** The places of the columns that may hold a date. */
export const datedCells = ({ index }: Layout): number[] => DATED.flatMap((column) => index[column] ?? []);

export const needsDateOrder = ({ cells }: Row, places: number[]): boolean =>
	places.some((at) => (cells[at]?.length ?? 0) > 5 && YEAR_LAST.test(cells[at] ?? ""));

/** Looks through a whole table for a date, such as 17/07/2027, that shows whether day or month comes first. */
export async function findDateOrder(parts: AsyncIterable<{ layout: Layout; rows: Row[] }>): Promise<DateOrder> {
	const seen: Partial<Record<DateOrder | "either", string>> = {};
	for await (const { layout, rows } of parts) {
		const places = datedCells(layout);
		for (const { line, cells } of rows) {
			for (const at of places) {
				const [text, first, mark, second] = YEAR_LAST.exec(cells[at] ?? "") ?? [];
				const [a, b] = [Number(first), Number(second)];
				if (!text || a === b || Math.min(a, b) > 12 || Math.max(a, b) > 31) continue;
				const kind = a > 12 ? "dmy" : b > 12 ? "mdy" : "either";
				// Wherever dates are written with dots, the day comes first.
				if (kind !== "either" || mark !== ".") seen[kind] ??= `${quote(text)} on line ${line}`;
			}
		}
	}
	const remedy = "Give the date order, dmy or mdy (--date-order, or dateOrder), or write dates as YYYY-MM-DD.";
	if (seen.dmy && seen.mdy)
		throw brokenFile(`${seen.dmy} has the day first, but ${seen.mdy} the month. ${remedy}`, "ambiguous_dates");
	if (seen.either && !seen.dmy && !seen.mdy)
		throw brokenFile(
			`The dates are ambiguous: ${seen.either} may have the day or the month first. ${remedy}`,
			"ambiguous_dates",
		);
	return seen.mdy ? "mdy" : "dmy";
}
