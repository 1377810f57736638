import { createReadStream } from "node:fs";
import { pipeline } from "node:stream";

import { CsvError, type Options, parse } from "csv-parse";
import { parse as parseWhole } from "csv-parse/sync";

import { startOf } from "./files";
import { LIMITS } from "./limits";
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
function delimiterOf(start: Buffer, score: (cells: string[]) => number): string {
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

export const csv: Format = {
	recognises: () => true,
	async *read(path, options) {
		const delimiter = delimiterOf(await startOf(path), countHeadings);
		yield* readTable(() => underHeader(csvRows(path, delimiter)), options);
	},
};
