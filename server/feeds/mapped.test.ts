import { expect, test } from "vitest";

import { readContent } from "../testing/feeds";
import { LIMITS } from "./limits";

const FLIGHT = {
	carrierCode: "DY",
	number: "42",
	arrAirportId: "LPA",
	schedDep: "2027-01-20T07:00:00.000Z",
	gate: "07",
};
const COLUMNS = `{"flight": no, "from": "OSL", "to": dest, "departure": std, "gate": gate}`;
const ITEM = { no: "DY042", dest: "LPA", std: "2027-01-20T07:00:00Z", gate: "07" };

test.each([
	["JSON", JSON.stringify({ list: [ITEM] }), `list.${COLUMNS}`],
	[
		"XML",
		`<a:board xmlns:a="urn:a"><a:f no="DY042"><dest>LPA</dest><std>${ITEM.std}</std><gate>07</gate></a:f></a:board>`,
		`board.f.${COLUMNS}`,
	],
	[
		"CSV",
		`\uFEFFsep=;\r\nMy board\r\n${Object.keys(ITEM).join(";")}\r\n${Object.values(ITEM).join(";")}\r\n\r\n`,
		`$.${COLUMNS}`,
	],
	[
		"JSON rows without a mapping",
		JSON.stringify([{ flight: "DY42", from: "OSL", to: "LPA", departure: ITEM.std, gate: "07", belt: null }]),
	],
])("reads %s", async (_, content, mapping = undefined) =>
	expect(await readContent(content, { mapping })).toMatchObject({ records: [FLIGHT], skipped: [] }),
);

test.each([
	['{"list": [{"no"', "list", /JSON is broken/],
	["<board><f>", "board", /XML is broken/],
	['<!DOCTYPE a [<!ENTITY b "bb"><!ENTITY c "&b;&b;">]><a>&c;</a>', "a", /declares entities/],
	["<a>".repeat(100) + "</a>".repeat(100), "a", /XML is broken/],
	["{}", "list.{", /mapping failed: .* at character/],
	["{}", '{"flihgt": 1}', /"flihgt" is not a column/],
	["{}", '{"gate": {"a": 1}}', /gate is an object/],
	["{}", "[1]", /list of objects/],
])("refuses %s with %s", (content, mapping, message) =>
	expect(readContent(content, { mapping })).rejects.toThrow(message),
);

test.each([
	["a loop", "($again := function() { $again() }; $again())"],
	["a regular expression", '$match($pad("", 60, "a") & "!", /^(a+)+$/)'],
	["a vast range", "[1..9999999].[1..9999999]"],
	["a vast text", '[1..50].$uppercase($pad("", 400000000, "ä"))'],
])("ends a mapping that runs away with %s", (_, mapping) =>
	expect(readContent("{}", { mapping })).rejects.toMatchObject({ statusCode: 422 }),
);

test("refuses a document over the limit unread", () =>
	expect(readContent(Buffer.alloc(LIMITS.documentBytes + 1), { format: "json" })).rejects.toMatchObject({
		statusCode: 413,
	}));
