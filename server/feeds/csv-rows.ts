/*
 * Splits CSV text into rows. csv-parse took longer than storing the flights does, and several times that for a file
 * with a title, as it makes an Error for each row of another length than the first.
 */
import { LIMITS } from "./limits";
import { brokenFile } from "./reader";
import type { Row } from "./table/cells";

export class CsvRows {
	private rest = "";
	private line = 1;
	/** A quoted cell, or else a plain one, and what ends it. A quote inside a plain cell is part of it. */
	private readonly cell: RegExp;

	constructor(private readonly delimiter: string) {
		const plain = `[^${delimiter}\\r\\n]*`;
		this.cell = new RegExp(`(?: *"((?:[^"]|"")*)"(?!")(${plain})|(?! *")(${plain}))([${delimiter}]|\\r\\n?|\\n)`, "y");
	}

	/** The rows that are complete with this much more text. */
	push(more: string): Row[] {
		const all = this.rest + more;
		// The line feed of a CRLF may come with the next piece.
		const text = all.endsWith("\r") ? all.slice(0, -1) : all;
		const rows: Row[] = [];
		const special = /["\r\n]/g;
		let at = 0;
		while (special.test(text)) {
			const end = special.lastIndex - 1;
			const next = text[end] === '"' ? this.quotedRow(text, at, rows) : this.plainRow(text, at, end, rows);
			if (next === undefined) break;
			this.checkLength(next - at, rows.at(-1)?.line);
			special.lastIndex = at = next;
		}
		this.rest = all.slice(at);
		this.checkLength(this.rest.length);
		return rows;
	}

	end(): Row[] {
		const rows = this.rest ? this.push("\n") : [];
		if (this.rest) throw brokenFile(`The CSV is broken. A quote on line ${this.line} is never closed.`);
		return rows;
	}

	private checkLength(length: number, line = this.line): void {
		if (length > LIMITS.rowBytes)
			throw brokenFile(`The CSV is broken. Line ${line} is too long, or has a quote that is never closed.`);
	}

	private plainRow(text: string, at: number, end: number, rows: Row[]): number {
		rows.push({ line: this.line++, cells: text.slice(at, end).split(this.delimiter) });
		return end + (text.startsWith("\r\n", end) ? 2 : 1);
	}

	private quotedRow(text: string, at: number, rows: Row[]): number | undefined {
		const cells: string[] = [];
		this.cell.lastIndex = at;
		for (let found = this.cell.exec(text); found; found = this.cell.exec(text)) {
			const [, quoted = "", after = "", plain, ending] = found;
			cells.push(plain ?? quoted.replaceAll('""', '"') + after);
			if (ending === this.delimiter) continue;
			rows.push({ line: this.line, cells });
			this.line += text.slice(at, this.cell.lastIndex).match(/\r\n?|\n/g)?.length ?? 1;
			return this.cell.lastIndex;
		}
		return undefined;
	}
}
