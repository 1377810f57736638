import { zipSync } from "fflate";
import { expect, test } from "vitest";

import { readContent, workbookOf } from "../testing/feeds";
import { LIMITS } from "./limits";

const HEADER = ["Flight No", "Date", "From", "Dest", "STD", "STA"];

test("reads date, time and number cells from every sheet with a header", async () => {
	const { records, skipped } = await readContent(
		workbookOf({
			Notes: [["Subject to change"]],
			Out: [["Summer 2027"], [], HEADER, ["E4 7431", { date: 46585 }, "KTW", "AYT", { time: 0.236111111 }, 925]],
			Back: [
				HEADER,
				[6e123, "17 Jul 2027", "DEL", "BOM", { time: 1 }, { date: 46586.09375 }],
				["E4 1", "soon", "AYT", "KTW", 540],
			],
		}),
	);
	expect(records).toMatchObject([
		{ number: "7431", schedDep: "2027-07-17T03:40:00.000Z", schedArr: "2027-07-17T06:25:00.000Z" },
		{ carrierCode: "6E", number: "123", schedDep: "2027-07-17T18:30:00.000Z", schedArr: "2027-07-17T20:45:00.000Z" },
	]);
	expect(skipped).toMatchObject([{ row: 3, reason: 'Sheet "Back": "soon" is not a date. Write YYYY-MM-DD.' }]);
});

test("refuses a workbook that unpacks to more than the limit", async () => {
	const packed = zipSync(
		{ "xl/worksheets/sheet1.xml": new Uint8Array(LIMITS.unpackedWorkbookBytes + 1) },
		{ level: 1 },
	);
	await expect(readContent(packed)).rejects.toMatchObject({ statusCode: 413 });
});

test("refuses a small workbook that claims a vast sheet", () =>
	expect(
		readContent(workbookOf({ Vast: '<row r="2000000000"><c r="A2000000000"><v>1</v></c></row>' })),
	).rejects.toMatchObject({
		statusCode: 422,
	}));

test.each([
	["cut short", workbookOf({ Out: [HEADER] }).slice(0, 400), /workbook is broken/],
	["another zip file", zipSync({ "a.txt": new Uint8Array(5) }), /workbook is broken/],
	["an old XLS file", Buffer.from("d0cf11e0a1b11ae1", "hex"), /Save it as XLSX/],
	["without a header", workbookOf({ Notes: [["Nothing"]] }), /no header row/],
])("refuses a file that is %s", (_, content, message) => expect(readContent(content)).rejects.toThrow(message));
