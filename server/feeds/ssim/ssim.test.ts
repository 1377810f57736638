import fc from "fast-check";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { Refusal } from "../../http/refusal";
import { startTestServer } from "../../testing/server";
import { readRecords } from "./read";

/** A 200-character record with each text at its column. */
const record = (columns) =>
	Object.entries(columns).reduce(
		(line, [at, text]) => line.slice(0, at - 1) + text + line.slice(at - 1 + text.length),
		" ".repeat(200),
	);
const leg = (columns = {}) =>
	record({
		1: "3",
		3: "E4",
		6: "7431",
		10: "01",
		12: "01",
		14: "C",
		15: "17JUL27",
		22: "17JUL27",
		29: "1234567",
		37: "KTW",
		40: "0540",
		44: "0540",
		48: "+0200",
		55: "AYT",
		58: "0925",
		62: "0925",
		66: "+0300",
		...columns,
	});
const extra = (id, value) =>
	record({ 1: "4", 3: "E4", 6: "7431", 10: "0101C", 29: "AB", 31: id, 34: "KTWAYT", 40: value });
const file = (lines, mode = "L", validity = "28MAR2731JUL27") => [
	"1AIRLINE STANDARD SCHEDULE DATA SET",
	"0".repeat(200),
	record({ 1: `2${mode}E4`, 15: validity }),
	...lines,
	record({ 1: "5", 194: "E" }),
];

async function read(lines) {
	const results = [];
	for await (const part of readRecords(lines)) results.push(...part);
	return results.map((result) => result.record ?? result);
}
const times = (records) => records.map(({ schedDep, schedArr }) => `${schedDep.slice(5, 16)} ${schedArr.slice(5, 16)}`);

test.each([
	["local mode", "L", {}, ["07-17T03:40 07-17T06:25"]],
	["UTC mode", "U", {}, ["07-17T05:40 07-17T09:25"]],
	[
		"weekdays",
		"U",
		{ 22: "25JUL27", 29: "1    6 " },
		["17", "19", "24"].map((day) => `07-${day}T05:40 07-${day}T09:25`),
	],
	[
		"a fortnightly rate",
		"U",
		{ 15: "03JUL27", 22: "30JUL27", 29: "     6 ", 36: "2" },
		["03", "17"].map((day) => `07-${day}T05:40 07-${day}T09:25`),
	],
	[
		"an open end",
		"U",
		{ 22: "00XXX00", 29: "     6 " },
		["17", "24", "31"].map((day) => `07-${day}T05:40 07-${day}T09:25`),
	],
	["an open start", "U", { 15: "00XXX00", 22: "28MAR27" }, ["03-28T05:40 03-28T09:25"]],
	[
		"an overnight leg without date variation",
		"L",
		{ 40: "2310", 44: "2310", 58: "0255", 62: "0255" },
		["07-17T21:10 07-17T23:55"],
	],
	[
		"a later leg's date variation",
		"U",
		{ 40: "2310", 44: "2310", 58: "0255", 62: "0255", 193: "12" },
		["07-17T23:10 07-18T02:55"],
	],
	[
		"an arrival the day before",
		"L",
		{ 37: "AKL", 40: "0030", 44: "0030", 48: "+1200", 55: "RAR", 58: "0620", 62: "0620", 66: "-1000", 193: "0A" },
		["07-16T12:30 07-16T16:20"],
	],
	["passengers leaving before the aircraft's midnight", "U", { 40: "2350", 44: "0005" }, ["07-16T23:50 07-17T09:25"]],
])("%s", async (_name, mode, columns, expected) => {
	expect(times(await read(file([leg(columns)], mode)))).toEqual(expected);
});

test("terminals, codeshares, stops and service types", async () => {
	const second = leg({ 12: "02", 37: "AYT", 40: "1025", 44: "1025", 48: "+0300", 55: "HRG", 58: "1200", 62: "1200" });
	expect(await read(file([leg({ 53: "B", 71: "2" }), extra("010", "LO 6001 /TK 8002"), second]))).toMatchObject([
		{ service: "charter", terminal: "B", arrTerminal: "2", codeshares: ["LO6001", "TK8002"], laterStops: ["HRG"] },
		{ codeshares: [], earlierStops: ["KTW"], laterStops: [] },
	]);
	expect(await read(file([leg(), extra("050", "LO  601")]))).toMatchObject([{ operatedAs: "LO601" }]);
	const services = (await read(file([..."CLOJPH"].map((letter) => leg({ 14: letter }))))).map(({ service }) => service);
	expect(services).toEqual(["charter", "charter", "charter", "scheduled", "other", "other"]);
});

test("a bad leg is skipped with its line, and the rest is read", async () => {
	const results = await read(file([leg({ 15: "31JUN27" }), leg({ 55: "Q9Q" }), leg({ 22: "17JUL99" }), leg()]));
	expect(results).toMatchObject([
		{ row: 4, flight: "E47431", reason: '"31JUN27" in column 15 is not a date such as 28MAR27.' },
		{ row: 5, reason: expect.stringContaining("Unknown airport") },
		{ row: 6, reason: expect.stringContaining("longer than the limit") },
		{ number: "7431" },
	]);
});

test("a damaged file gives only flights, skipped rows or a refusal", async () => {
	const text = file([leg({ 22: "25JUL27" }), extra("010", "LO 6001"), leg({ 12: "02" })]).join("\n");
	const damage = fc.array(
		fc.tuple(
			fc.integer({ min: 236, max: text.length }),
			fc.nat(3),
			fc.string({ unit: fc.constantFrom(..."0123459AUX+- \n\0é"), maxLength: 3 }),
		),
		{ maxLength: 12 },
	);
	await fc.assert(
		fc.asyncProperty(damage, async (edits) => {
			const damaged = edits.reduce((all, [at, cut, added]) => all.slice(0, at) + added + all.slice(at + cut), text);
			const results = await read(damaged.split("\n")).catch((error) =>
				error instanceof Refusal ? [] : Promise.reject(error),
			);
			return results.every(({ reason, schedDep, schedArr }) => reason || schedDep < schedArr);
		}),
		{ seed: 7, numRuns: 1500 },
	);
});

describe("imported", () => {
	let server;
	beforeAll(async () => (server = await startTestServer({ now: "2027-07-01T00:00:00Z" })));
	afterAll(() => server.close());

	test("a new timetable withdraws a flight and tells its traveller, but a truncated one changes nothing", async () => {
		const send = (lines) => server.operator.post("/operator/import?source=season", `\uFEFF${lines.join("\r\n")}`);
		const search = async () => (await server.stranger.get("/flights/search?q=E47431&date=2027-07-17")).body.flights;
		const other = leg({ 6: "7433" });
		expect((await send(file([other, leg()]))).body).toMatchObject({ format: "ssim", added: 2 });
		const ana = await server.signIn();
		await ana.post("/trips", { flightId: (await search())[0].id });

		expect((await send(file([other]).slice(0, -1))).body.message).toContain("breaks off");
		expect(await search()).toHaveLength(1);
		expect((await send(file([other]))).body.withdrawn).toBe(1);
		expect(await search()).toEqual([]);
		expect((await ana.get("/alerts")).body.alerts).toMatchObject([{ kind: "cancel" }]);
	});
});
