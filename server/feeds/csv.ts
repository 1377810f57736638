import { createReadStream } from "node:fs";

import { CsvRows } from "./csv-rows";
import { startOf } from "./files";
import { readMapped } from "./mapped";
import { brokenFile, type Format } from "./reader";
import type { Row } from "./table/cells";
import { countHeadings } from "./table/columns";
import { MAX_ROWS_ABOVE_HEADER, readTable, underHeader } from "./table/read";

const DELIMITERS = [",", ";", "\t", "|"];

const countFilled = (cells: string[]): number => cells.filter((cell) => cell.trim()).length;

/** The delimiter that gives one of the first lines the highest score as a header. */
function delimiterOf(start: Buffer, score: (cells: string[]) => number): string {
	const lines = new TextDecoder().decode(start).split(/[\r\n]+/, MAX_ROWS_ABOVE_HEADER);
	const scores = DELIMITERS.map((delimiter) => Math.max(...lines.map((line) => score(line.split(delimiter)))));
	return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ",";
}

async function* csvRows(path: string, delimiter: string): AsyncGenerator<Row[]> {
	const decoder = new TextDecoder();
	const rows = new CsvRows(delimiter);
	for await (const chunk of createReadStream(path)) yield rows.push(decoder.decode(chunk as Buffer, { stream: true }));
	yield [...rows.push(decoder.decode()), ...rows.end()];
}

/** A feed's rows all have the same number of cells, so a shorter last one was cut off. */
async function* unlessCutShort(chunks: AsyncIterable<Row[]>): AsyncGenerator<Row[]> {
	let lastTwo: Row[] = [];
	for await (const rows of chunks) {
		lastTwo = [...lastTwo, ...rows.slice(-2)].slice(-2);
		yield rows;
	}
	const [before, last] = lastTwo;
	if (before && last && countFilled(last.cells) > 0 && last.cells.length < before.cells.length)
		throw brokenFile(`The CSV is cut short at line ${last.line}.`);
}

/** For a mapping: the header and the rows under it. A title above the header has far fewer cells. */
async function wholeTable(chunks: AsyncIterable<Row[]>): Promise<string> {
	const parts: string[] = [];
	for await (const rows of chunks) {
		let filled = rows.map(({ cells }) => cells.map((cell) => cell.trim())).filter((cells) => cells.some(Boolean));
		if (parts.length === 0) {
			const counts = filled.slice(0, MAX_ROWS_ABOVE_HEADER).map(countFilled);
			filled = filled.slice(counts.findIndex((count) => count > (Math.max(...counts) * 2) / 3));
		}
		if (filled.length > 0) parts.push(JSON.stringify(filled).slice(1, -1));
	}
	if (parts.length === 0) throw brokenFile("The file is empty.");
	return `[${parts.join()}]`;
}

export const csv: Format = {
	recognises: () => true,
	async *read(path, options) {
		const start = await startOf(path);
		const delimiter = delimiterOf(start, options.mapping ? countFilled : countHeadings);
		const rows = () => {
			const chunks = csvRows(path, delimiter);
			return options.polled ? unlessCutShort(chunks) : chunks;
		};
		yield* options.mapping
			? readMapped(path, "csv", options, () => wholeTable(rows()))
			: readTable(() => underHeader(rows()), options);
	},
};
