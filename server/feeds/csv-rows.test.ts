import fc from "fast-check";
import { expect, test } from "vitest";

import { CsvRows } from "./csv-rows";

function split(text, delimiter = ",", size = text.length) {
	const reader = new CsvRows(delimiter);
	const rows = [];
	for (let at = 0; at < text.length; at += size) rows.push(...reader.push(text.slice(at, at + size)));
	return [...rows, ...reader.end()];
}

test("any table comes back as written, wherever its text is cut into pieces", () => {
	const cell = fc.string({ unit: fc.constantFrom(...'ab ,;|\t"\r\n'), maxLength: 5 });
	const table = fc.array(fc.array(cell, { minLength: 2, maxLength: 4 }), { maxLength: 5 });
	const quoted = (text) => (/[",;|\t\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text);
	const style = fc.tuple(fc.constantFrom(...",;|\t"), fc.constantFrom("\n", "\r\n", "\r"), fc.boolean());
	fc.assert(
		fc.property(table, style, fc.integer({ min: 1, max: 40 }), (rows, [delimiter, ending, closed], size) => {
			const text =
				rows.map((cells) => cells.map(quoted).join(delimiter)).join(ending) + (closed && rows.length ? ending : "");
			expect(split(text, delimiter, size).map(({ cells }) => cells)).toEqual(
				rows.map((cells) => cells.map((text) => text.replace(/\r\n?/g, "\n"))),
			);
		}),
		{ seed: 4, numRuns: 3000 },
	);
});

test("takes stray quotes as text, and counts the lines inside a cell", () =>
	expect(split('5" disk,"a,\r\nb"\r\nnext')).toEqual([
		{ line: 1, cells: ['5" disk', "a,\nb"] },
		{ line: 3, cells: ["next"] },
	]));
