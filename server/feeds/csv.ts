import { createReadStream } from "node:fs";
import { pipeline } from "node:stream";

import { CsvError, type Options, parse } from "csv-parse";
import { parse as parseWhole } from "csv-parse/sync";

import { startOf } from "./files";
import { LIMITS } from "./limits";
import { readMapped } from "./mapped";
import { brokenFile, type Format } from "./reader";
import type { Row } from "./table/cells";
import { countHeadings } from "./table/columns";
import { MAX_ROWS_ABOVE_HEADER, readTable, underHeader } from "./table/read";

const DELIMITERS = [",", ";", "\t", "|"];
const CHUNK_ROWS = 1000;
const LENIENT: Options = {
	bom: true,
	relax_column_count: true,
	relax_quotes: true,
	record_delimiter: ["\r\n", "\n", "\r"],
	max_record_size: LIMITS.rowBytes,
};

/** The delimiter that splits one of the first rows into the most headings, by the count that `score` gives. */
function delimiterOf(start: Buffer, score: (cells: string[], at: number) => number): string {
	const scores = DELIMITERS.map((delimiter) => {
		const rows = parseWhole(start, {
			...LENIENT,
			delimiter,
			quote: false,
			max_record_size: 0,
			to: MAX_ROWS_ABOVE_HEADER,
		});
		return Math.max(0, ...rows.map(score));
	});
	return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ",";
}

async function* csvRows(path: string, delimiter: string): AsyncGenerator<Row[]> {
	const parser = pipeline(createReadStream(path), parse({ ...LENIENT, delimiter }), () => undefined);
	let rows: Row[] = [];
	let line = 1;
	try {
		for await (const first of parser) {
			// Taking what the parser has ready saves a promise for each row.
			for (let cells: string[] | null = first; cells; cells = parser.read()) {
				rows.push({ line: line++, cells });
				for (const cell of cells) if (cell.includes("\n")) line += cell.split("\n").length - 1;
			}
			if (rows.length < CHUNK_ROWS) continue;
			yield rows;
			rows = [];
		}
	} catch (error) {
		throw error instanceof CsvError ? brokenFile(`The CSV is broken. ${error.message.slice(0, 200)}.`) : error;
	}
	yield rows;
}

/** A feed's rows all have the same number of cells, so a shorter last one was cut off. */
async function* unlessCutShort(chunks: AsyncIterable<Row[]>): AsyncGenerator<Row[]> {
	let lastTwo: Row[] = [];
	for await (const rows of chunks) {
		lastTwo = [...lastTwo, ...rows.slice(-2)].slice(-2);
		yield rows;
	}
	const [before, last] = lastTwo;
	if (before && last?.cells.some(Boolean) && last.cells.length < before.cells.length)
		throw brokenFile(`The CSV is cut short at line ${last.line}.`);
}

export const csv: Format = {
	recognises: () => true,
	async *read(path, options) {
		const start = await startOf(path);
		if (options.mapping) {
			const delimiter = delimiterOf(start, (cells, at) => (at === 0 ? cells.length : 0));
			const settings = { ...LENIENT, delimiter, columns: true, relax_column_count: false, skip_empty_lines: true };
			return yield* readMapped(path, { kind: "csv", csv: settings }, options);
		}
		const delimiter = delimiterOf(start, countHeadings);
		const rows = () => (options.polled ? unlessCutShort(csvRows(path, delimiter)) : csvRows(path, delimiter));
		yield* readTable(() => underHeader(rows()), options);
	},
};
