/* Any JSON, XML or CSV feed, through a JSONata mapping onto the flight table's columns. */
import { stat } from "node:fs/promises";

import type { ReadResult } from "@flight-planner/core/flights/record";

import { type Piece, runIsolated } from "./isolated";
import { LIMITS, overBytes } from "./limits";
import { brokenFile, type Format, quote, type ReadOptions } from "./reader";
import { type Column, COLUMNS, type Layout } from "./table/columns";
import { type Part, readTable } from "./table/read";

const SCRIPT = `
const text = () => new TextDecoder().decode(require("fs").readFileSync(job.path));
const parsers = {
	json: () => JSON.parse(text()),
	csv() {
		const [header, ...rows] = JSON.parse(job.table);
		return rows.map((cells) => Object.fromEntries(header.map((name, at) => [name, cells[at]])));
	},
	xml() {
		const { XMLParser, XMLValidator } = load("fast-xml-parser");
		const xml = text();
		if (xml.includes("<!ENTITY")) throw new Error("it declares entities, which are not read");
		const { err } = XMLValidator.validate(xml);
		if (err) throw new Error("line " + err.line + ": " + err.msg);
		return new XMLParser({
			ignoreAttributes: false,
			attributeNamePrefix: "",
			textNodeName: "text",
			removeNSPrefix: true,
			parseTagValue: false,
			htmlEntities: true,
			maxNestedTags: ${LIMITS.nesting},
		}).parse(xml);
	},
};
async function work() {
	stage = "The " + job.kind.toUpperCase() + " is broken";
	const content = parsers[job.kind]();
	stage = "The mapping failed";
	let rows;
	try {
		rows = await load("jsonata")(job.mapping).evaluate(content);
	} catch (error) {
		throw new Error(error.message + (error.position ? ", at character " + error.position : ""));
	}
	await sendAll([rows ?? []].flat(Infinity));
}`;

const LAYOUT: Layout = {
	index: Object.fromEntries(COLUMNS.map((column, at) => [column, at])),
	utc: new Set(),
	width: COLUMNS.length,
};

const isPlain = (value: unknown): boolean => typeof value !== "object" || value === null;

function cellsOf(item: unknown, row: number): string[] {
	if (isPlain(item)) throw brokenFile(`Row ${row} is ${quote(String(item))}. A mapping must give a list of objects.`);
	const cells: string[] = [];
	for (const [name, value] of Object.entries(item as object)) {
		if (!COLUMNS.includes(name as Column))
			throw brokenFile(`${quote(name)} is not a column of the flight table. Give a mapping that yields its columns.`);
		const values = [value].flat();
		if (!values.every(isPlain)) throw brokenFile(`In row ${row}, ${name} is an object. It must be text or a number.`);
		cells[COLUMNS.indexOf(name as Column)] = values.join(" ");
	}
	return cells;
}

async function* partsOf(pieces: Iterable<Piece<unknown>>): AsyncGenerator<Part> {
	for (const { at, items } of pieces) {
		const rows = items.map((item, index) => ({ line: at + index + 1, cells: cellsOf(item, at + index + 1) }));
		yield { layout: LAYOUT, rows };
	}
}

/** Without a mapping, the document must be a list of rows already. `table` gives a CSV file's rows as JSON. */
export async function* readMapped(
	path: string,
	kind: "json" | "xml" | "csv",
	options: ReadOptions,
	table?: () => Promise<string>,
): AsyncGenerator<ReadResult[]> {
	const { size } = await stat(path);
	if (size > LIMITS.documentBytes) throw overBytes("A file read through a mapping", LIMITS.documentBytes);
	const pieces = await runIsolated({
		script: SCRIPT,
		libraries: ["jsonata", "fast-xml-parser"],
		input: { kind, path, table: await table?.(), mapping: options.mapping ?? "$" },
		bytes: size,
		signal: options.signal,
	});
	yield* readTable(() => partsOf(pieces()), options);
}

export const json: Format = {
	recognises: (start) => /^\s*(\{\s*["}]|\[\s*[[{\]])/.test(start),
	read: (path, options) => readMapped(path, "json", options),
};

export const xml: Format = {
	recognises: (start) => /^\s*</.test(start),
	read: (path, options) => readMapped(path, "xml", options),
};
