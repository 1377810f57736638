import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Readable } from "node:stream";

import { strToU8, zipSync } from "fflate";

import { withSpooled } from "../feeds/files";
import { FORMATS, recognise } from "../feeds/formats";

/** What a reader makes of a file's content: its flights, and its skipped rows. */
export const readContent = (content, options = {}) =>
	withSpooled(Readable.from([Buffer.from(content)]), async (path) => {
		const results = [];
		for await (const batch of FORMATS[options.format ?? (await recognise(path))].read(path, options))
			results.push(...batch);
		return { records: results.flatMap(({ record }) => record ?? []), skipped: results.filter(({ reason }) => reason) };
	});

/** An XLSX file. A sheet is its rows, or the XML inside `sheetData`. A cell is text, a number, `{ date }` or `{ time }`. */
export function workbookOf(sheets) {
	const cell = (value, at) => {
		if (typeof value === "string") return `<c r="${at}" t="inlineStr"><is><t>${value}</t></is></c>`;
		if (typeof value === "number") return `<c r="${at}"><v>${value}</v></c>`;
		return `<c r="${at}" s="${"date" in value ? 1 : 2}"><v>${value.date ?? value.time}</v></c>`;
	};
	const row = (cells, index) =>
		`<row r="${index + 1}">${cells.map((value, at) => cell(value, String.fromCharCode(65 + at) + (index + 1))).join("")}</row>`;
	const names = Object.keys(sheets);
	const relation = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
	const files = {
		"xl/workbook.xml": `<workbook xmlns:r="${relation}"><sheets>${names.map((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="s${at}"/>`).join("")}</sheets></workbook>`,
		"xl/_rels/workbook.xml.rels": `<Relationships><Relationship Id="st" Type="${relation}/styles" Target="styles.xml"/>${names.map((_, at) => `<Relationship Id="s${at}" Type="${relation}/worksheet" Target="worksheets/sheet${at}.xml"/>`).join("")}</Relationships>`,
		"xl/styles.xml": `<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="20"/></cellXfs></styleSheet>`,
	};
	Object.values(sheets).forEach((rows, at) => {
		const data = typeof rows === "string" ? rows : rows.map(row).join("");
		files[`xl/worksheets/sheet${at}.xml`] = `<worksheet><sheetData>${data}</sheetData></worksheet>`;
	});
	return zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])));
}

/** A local feed. `answer` can be swapped at any time, and `requests` holds what was asked. */
export async function startFeed(answer) {
	const feed = { answer, requests: [] };
	const server = createServer((request, response) => {
		feed.requests.push({ url: request.url, method: request.method, headers: request.headers, at: performance.now() });
		feed.answer(response, request);
	});
	await once(server.listen(0, "127.0.0.1"), "listening");
	const close = () => server.close().closeAllConnections();
	return Object.assign(feed, { url: `http://127.0.0.1:${server.address().port}`, close });
}

/** A FEEDS_FILE in a folder of its own, with other files beside it. */
export async function writeFeedsFile(sources, files = {}) {
	const folder = await mkdtemp(join(tmpdir(), "flight-planner-feeds-"));
	for (const [name, text] of Object.entries({ ...files, "feeds.json": JSON.stringify({ sources }) }))
		await writeFile(join(folder, name), text);
	return { folder, path: join(folder, "feeds.json"), remove: () => rm(folder, { recursive: true }) };
}
