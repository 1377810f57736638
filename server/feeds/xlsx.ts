import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";

import { Unzip, UnzipInflate } from "fflate";

import { Refusal } from "../http/refusal";
import { type Piece, runIsolated } from "./isolated";
import { LIMITS, overBytes } from "./limits";
import { brokenFile, type Format } from "./reader";
import type { Row } from "./table/cells";
import { isHeader } from "./table/columns";
import { noHeader, type Part, readTable, underHeader } from "./table/read";

/** A date cell becomes the text that it shows. One that holds only a time counts from 1899-12-30 or 1904-01-01. */
const SCRIPT = `
function textOf(cell) {
	if (!(cell instanceof Date)) return String(cell ?? "");
	if (Number.isNaN(cell.getTime())) return "#DATE";
	const [date, time] = new Date(Math.round(cell / 1000) * 1000).toISOString().slice(0, -5).split("T");
	if (date === "1899-12-31" || date === "1904-01-02") return time + "+1";
	return date < "1905" ? time : date + " " + time;
}
async function work() {
	stage = "The workbook is broken";
	const library = load("read-excel-file/node");
	for (const { sheet, data } of await (library.default ?? library)(job.path)) {
		for (const row of data) row.forEach((cell, at) => (row[at] = textOf(cell)));
		await sendAll(data, sheet);
	}
}`;

/** Counts what really comes out, as the sizes that a zip file states need not be true. */
async function unpackedSize(path: string): Promise<number> {
	let size = 0;
	const unzip = new Unzip((entry) => {
		entry.ondata = (error, data) => {
			if (error) throw error;
			size += data.length;
			if (size > LIMITS.unpackedWorkbookBytes) throw overBytes("The unpacked workbook", LIMITS.unpackedWorkbookBytes);
		};
		entry.start();
	});
	unzip.register(UnzipInflate);
	try {
		for await (const chunk of createReadStream(path, { highWaterMark: 8192 })) unzip.push(chunk as Buffer);
		unzip.push(new Uint8Array(), true);
	} catch (error) {
		throw error instanceof Refusal ? error : brokenFile("The workbook is broken: it cannot be unpacked.");
	}
	if (size === 0) throw brokenFile("The file is not an XLSX workbook. Save it as XLSX or CSV.");
	return size;
}

type Pieces = () => Iterable<Piece<string[]>>;

function* rowsOf(pieces: Pieces, wanted: string | undefined): Generator<Row[]> {
	for (const { sheet, at, items } of pieces()) {
		if (sheet === wanted) yield items.map((cells, index) => ({ line: at + index + 1, cells }));
	}
}

/** Every sheet with a header is read. Others, such as notes, are left out. */
async function* partsOf(pieces: Pieces): AsyncGenerator<Part> {
	const sheets = [];
	for (const { sheet, at, items } of pieces()) if (at === 0 && items.some(isHeader)) sheets.push(sheet);
	if (sheets.length === 0) throw noHeader();
	for (const sheet of sheets) {
		for await (const part of underHeader(rowsOf(pieces, sheet))) yield sheets.length > 1 ? { ...part, sheet } : part;
	}
}

export const xlsx: Format = {
	// The second is how an old XLS file starts, which then gets a fitting message.
	recognises: (start) => start.startsWith("PK\u0003\u0004") || /^\uFFFD+\u0011/.test(start),
	async *read(path, options) {
		if (options.mapping) throw brokenFile("A mapping needs JSON, XML or CSV. Save the workbook as CSV.");
		if ((await stat(path)).size > LIMITS.documentBytes) throw overBytes("The workbook", LIMITS.documentBytes);
		const pieces = await runIsolated<string[]>({
			script: SCRIPT,
			libraries: ["read-excel-file/node"],
			input: { path },
			bytes: (await unpackedSize(path)) / 10,
			signal: options.signal,
		});
		yield* readTable(() => partsOf(pieces), options);
	},
};
