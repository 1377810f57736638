import Papa, { type ParseResult } from "papaparse";

import { LIMITS } from "./limits";
import { brokenFile } from "./reader";
import type { Row } from "./table/cells";

const broken = (line: number, fault: string) => brokenFile(`The CSV is broken. Line ${line} ${fault}.`);
const TOO_LONG = "is too long, or has a quote that is never closed";

/** Feeds Papa Parse a file piece by piece, and gives each row its line. */
export class CsvRows {
	private rest = "";
	private line = 1;

	constructor(private readonly delimiter: string) {}

	/** The rows that are complete with this much more text. */
	push(more: string, last = false): Row[] {
		// The line feed of a CRLF may come with the next piece.
		const text = (this.rest + more).replace(/\r\n|\r(?!$)/g, "\n");
		const parser = new Papa.Parser({ delimiter: this.delimiter, newline: "\n" });
		const { data, errors, meta } = parser.parse(text, 0, !last) as ParseResult<string[]>;
		const rows = data.map((cells, index) => {
			const row = { line: this.line++, cells };
			if (errors[0]?.row === index) throw broken(row.line, "has a quote that is never closed at the end of its cell");
			let length = 0;
			for (const cell of cells) {
				length += cell.length + 1;
				if (cell.includes("\n")) this.line += cell.split("\n").length - 1;
			}
			if (length > LIMITS.rowBytes) throw broken(row.line, TOO_LONG);
			return row;
		});
		this.rest = text.slice(meta.cursor);
		if (this.rest.length > LIMITS.rowBytes) throw broken(this.line, TOO_LONG);
		return rows;
	}

	end(): Row[] {
		this.rest = this.rest.replace(/\r$/, "");
		return this.push("", true);
	}
}
