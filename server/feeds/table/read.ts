import type { ReadResult } from "@flight-planner/core/flights/record";

import { inBatches } from "../batches";
import { brokenFile, quote, type ReadOptions } from "../reader";
import { Cells, type Row } from "./cells";
import { isHeader, type Layout, layoutOf } from "./columns";
import { datedCells, findDateOrder, needsDateOrder } from "./date-order";
import { flightsOf } from "./flights";

export const MAX_ROWS_ABOVE_HEADER = 50;

/** Some rows of a table, with the layout of their columns. */
export type Part = { layout: Layout; rows: Row[]; sheet?: string };

export const noHeader = () =>
	brokenFile(
		"The file has no header row. A flight table needs the columns flight, date, from, to and departure; any other table needs a mapping. A CSV file must be saved as UTF-8.",
	);

const isBlank = ({ cells }: Row): boolean => !cells.some((cell) => cell.trim());

/** Finds the header below any title, and gives the rows under it, without empty ones and repeats of the header. */
export async function* underHeader(chunks: AsyncIterable<Row[]> | Iterable<Row[]>): AsyncGenerator<Part> {
	const title: string[] = [];
	let header: string[] | undefined;
	let layout: Layout | undefined;
	for await (const chunk of chunks) {
		const rows: Row[] = [];
		for (const row of chunk) {
			if (isBlank(row)) continue;
			if (header) {
				if (!header.every((heading, at) => heading === row.cells[at])) rows.push(row);
			} else if (isHeader(row.cells)) header = row.cells;
			else if (title.push(row.cells.join(" ")) > MAX_ROWS_ABOVE_HEADER) throw noHeader();
		}
		if (!header || rows.length === 0) continue;
		const sample = rows.find(({ cells }) => cells.filter(Boolean).length > 2)?.cells ?? [];
		layout ??= layoutOf(header, sample, title.join(" "));
		yield { layout, rows };
	}
	if (!header) throw noHeader();
	if (!layout) layoutOf(header, [], "");
}

/** Reads a flight table. `open` is called a second time if the order of day and month has to be found. */
export function readTable(open: () => AsyncIterable<Part>, options: ReadOptions): AsyncIterable<ReadResult[]> {
	function* flightsIn({ rows, sheet }: Part, cells: Cells): Generator<ReadResult> {
		for (cells.row of rows) {
			for (const result of flightsOf(cells, options.charter ?? false))
				yield sheet && "reason" in result ? { ...result, reason: `Sheet ${quote(sheet)}: ${result.reason}` } : result;
		}
	}
	async function* parts(): AsyncGenerator<Iterable<ReadResult>> {
		let order = options.dateOrder;
		let cells: Cells | undefined;
		for await (const part of open()) {
			const { layout, rows } = part;
			const places = datedCells(layout);
			if (!order && rows.some((row) => needsDateOrder(row, places))) {
				order = await findDateOrder(open());
				cells = undefined;
			}
			if (cells?.layout !== layout) cells = new Cells(layout, order);
			yield flightsIn(part, cells);
		}
	}
	return inBatches(parts());
}
