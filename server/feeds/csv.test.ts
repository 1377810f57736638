import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { Refusal } from "../http/refusal";
import { readContent } from "../testing/feeds";

const HEADER = "flight,date,from,to,departure,arrival";
const ROW = "E4 7431,2027-07-17,KTW,AYT,05:40,09:25";
const FLIGHT = {
	carrierCode: "E4",
	number: "7431",
	depAirportId: "KTW",
	arrAirportId: "AYT",
	schedDep: "2027-07-17T03:40:00.000Z",
	schedArr: "2027-07-17T06:25:00.000Z",
};
const withColumns = (columns, values) => readContent(`${HEADER},${columns}\n${ROW},${values}\n`);
const recordWith = async (columns, values) => (await withColumns(columns, values)).records[0];

test.each([
	["a plain file", `${HEADER}\n${ROW}`],
	["a byte order mark and CRLF", `\uFEFF${HEADER}\r\n${ROW}\r\n`],
	["semicolons and sep=", `sep=;\n${HEADER}\n${ROW}`.replaceAll(",", ";")],
	["a title, empty rows and a repeated header", `Summer, 2027\n\n${HEADER}\n,,,\n${ROW}\n${HEADER}\n`],
	["other headings and ICAO codes", "Flight No.,Date,Origin,Dest,STD,STA\nENT7431,17JUL27,EPKT,LTAI,0540,925"],
	[
		"Dep and Arr as airports",
		"Airline,Flt,From,To,Day,Dep,STD,Arr,STA\nE4,7431,17.07.2027,17.07.2027,6,KTW,5:40,AYT,9:25",
	],
	["UTC in the headings", "Flight,Date,From,To,STD (UTC),STA (UTC)\nE4 7431,2027-07-17,KTW,AYT,03:40,06:25"],
	["UTC in the title", `All times are UTC\n${HEADER}\nE4 7431,2027-07-17,KTW,AYT,03:40,06:25`],
	["local beside UTC", "Flight,Date,From,To,STD UTC,STD LT,STA\nE4 7431,2027-07-17,KTW,AYT,03:40,05:40,09:25"],
	["instants", `${HEADER}\nE4 7431,2027-07-17,KTW,AYT,2027-07-17T03:40Z,2027-07-17T09:25+03:00`],
	["cells without their format", `${HEADER}\nE4 7431,46585,KTW,AYT,0.236111,0.392361`],
])("reads %s", async (_, content) => expect(await readContent(content)).toEqual({ records: [FLIGHT], skipped: [] }));

test.each([
	["BNE,SYD", "2027-01-14", "10:00,12:35", "2027-01-14T00:00", "2027-01-14T01:35"],
	["HND,EWR", "2027-11-09", "19:50,18:55", "2027-11-09T10:50", "2027-11-09T23:55"],
	["LHR,ATH", "2027-10-12", "23:10,05:10", "2027-10-12T22:10", "2027-10-13T02:10"],
	["DEN,SLC", "2027-09-16", "12:40 PM,2:10 PM", "2027-09-16T18:40", "2027-09-16T20:10"],
	["AKL,HNL", "2027-06-10", "10:00,20:45", "2027-06-09T22:00", "2027-06-10T06:45"],
	["BSZ,IST", "2027-05-10", "09:00,11:50", "2027-05-10T03:00", "2027-05-10T08:50"],
])("%s on %s at %s", async (route, date, times, leaves, lands) => {
	const { records } = await readContent(`${HEADER}\nXY1,${date},${route},${times}`);
	expect(records).toMatchObject([{ schedDep: `${leaves}:00.000Z`, schedArr: `${lands}:00.000Z` }]);
});

test("recovers a flight number that a spreadsheet took for a number", async () => {
	const { records } = await readContent(`${HEADER}\n6.00E+123,2027-07-17,DEL,BOM,05:40,07:50`);
	expect(records).toMatchObject([{ carrierCode: "6E", number: "123" }]);
});

test("a series keeps its local time across a clock change, and skips a time that does not exist", async () => {
	const { records, skipped } = await readContent(
		"flight,date,until,days,from,to,departure\nXY1,2027-03-20,2027-04-04,Sun,KTW,AYT,02:30",
	);
	expect(records.map(({ schedDep }) => schedDep)).toEqual(["2027-03-21T01:30:00.000Z", "2027-04-04T00:30:00.000Z"]);
	expect(skipped).toEqual([{ row: 2, reason: "The clocks at KTW skip 2027-03-28 02:30.", flight: "XY1" }]);
});

describe("status and estimates", () => {
	test("an empty cell is no news, and clear removes a value", async () => {
		expect(await recordWith("gate,estimated_departure,status", ",-,")).toEqual(FLIGHT);
		expect(await recordWith("gate,estimated_departure", "clear,Clear")).toEqual({
			...FLIGHT,
			gate: null,
			estDep: null,
		});
	});

	test("scheduled without an estimate withdraws a delay, and delayed says nothing by itself", async () => {
		expect(await recordWith("status", "On time")).toEqual({
			...FLIGHT,
			phase: "scheduled",
			estDep: null,
			estArr: null,
		});
		expect(await recordWith("status", "delayed")).toEqual(FLIGHT);
	});

	test.each([
		["02:40", "2027-07-17T00:40"],
		["23:40", "2027-07-17T21:40"],
		["2027-07-18 09:00", "2027-07-18T07:00"],
	])("the estimate %s", async (text, instant) =>
		expect((await recordWith("estimated_departure", text)).estDep).toBe(`${instant}:00.000Z`),
	);

	test("the other columns", async () =>
		expect(await recordWith("tour_operator,codeshares,later_stops,key", "Öger,LH 0935 DLH12 E47431,LTBS,k")).toEqual({
			...FLIGHT,
			service: "charter",
			tourOperator: "Öger",
			codeshares: ["LH935", "LH12"],
			laterStops: ["DLM"],
			sourceKey: "k",
		}));
});

test.each([
	["estimated_departure", "01:00", /not between 3 hours before and 18 hours after/],
	["arrival_date", "2027-07-16", /not after the departure/],
	["until", "9999-12-31", /longer than the limit/],
	["until", "2027-07-01", /ends before it starts/],
	["days", "135", /has no end/],
	["days", "Sun", /not on the weekday/],
	["status", "lost", /Unknown status "lost"/],
	["arrival_date", "2027-07-20", /more than 36 hours/],
	["boarding", "9999-12-31 24:00", /after the year 2099/],
	["type", "B738", /Unknown type/],
	["gate", "1,2", /more cells than the header/],
])("%s %s skips the row", async (column, value, reason) =>
	expect(await withColumns(column, value)).toEqual({
		records: [],
		skipped: [{ row: 2, reason: expect.stringMatching(reason), flight: "E47431" }],
	}),
);

test("a skipped row gives its line in the file", async () => {
	const { skipped } = await readContent(`Title\n\n${HEADER},note\n${ROW},"two\nlines"\n${ROW.replace("AYT", "QQQ9")}`);
	expect(skipped).toMatchObject([{ row: 6, reason: expect.stringContaining('Unknown airport "QQQ9"') }]);
});

describe("day and month", () => {
	const table = (...dates) => [HEADER, ...dates.map((date) => ROW.replace("2027-07-17", date))].join("\n");
	const firstDate = async (...args) => (await readContent(...args)).records[0].schedDep.slice(0, 10);

	test("one date anywhere in the file settles their order", async () => {
		expect(await firstDate(table(...Array(3000).fill("03/04/2027"), "04/13/2027"))).toBe("2027-03-04");
		expect(await firstDate(table("03/04/2027", "13/04/2027"))).toBe("2027-04-03");
		expect(await firstDate(table("03.04.2027"))).toBe("2027-04-03");
	});

	test("are never guessed", async () => {
		await expect(readContent(table("03/04/2027"))).rejects.toThrow(/"03\/04\/2027" on line 2.*--date-order/);
		await expect(readContent(table("13/04/2027", "04/13/2027"))).rejects.toMatchObject({ code: "ambiguous_dates" });
		expect(await firstDate(table("03/04/2027"), { dateOrder: "mdy" })).toBe("2027-03-04");
	});
});

test.each([
	["", /no header row/],
	["flight,date,from,departure\n", /no column for: to/],
	[`${HEADER},Flight\n${ROW},E4 7432`, /both mean "flight"/],
	[`${HEADER}\n"${ROW}`, /CSV is broken/],
	[`${HEADER}\n${"x".repeat(100_000)}`, /CSV is broken/],
	[`${HEADER}\n${",".repeat(1_000_000)}`, /CSV is broken/],
	[Buffer.from(`${HEADER},tour_operator\n${ROW},Öger`, "latin1"), /Line 2 is not UTF-8/],
])("refuses broken file %#", (content, message) => expect(readContent(content)).rejects.toThrow(message));

test("any damage to a table gives sound flights, skipped rows or a refusal", async () => {
	const table = `${HEADER},until,days,type,estimated_departure,status,codeshares
${ROW},2027-08-01,135,C,,,LH1
LH400,31/10/2027,FRA,JFK,2:30 AM,2027-10-31T09:00-04:00,,,J,0320,delayed,
`;
	const piece = fc.oneof(fc.constantFrom(...'0123456789,;:"\n\0-+/.TZ', "", "clear"), fc.string({ unit: "binary" }));
	const edit = fc.tuple(fc.nat(table.length), fc.nat(4), piece);
	await fc.assert(
		fc.asyncProperty(fc.array(edit, { minLength: 1, maxLength: 4 }), async (edits) => {
			const text = edits.reduce((so, [at, cut, put]) => so.slice(0, at) + put + so.slice(at + cut), table);
			const read = await readContent(text, { format: "csv" }).catch((error) => error);
			if (read instanceof Error) return void expect(read).toBeInstanceOf(Refusal);
			for (const { schedDep, schedArr } of read.records) {
				expect(schedDep ?? schedArr).toMatch(/^\d{4}-.*Z$/);
				if (schedDep && schedArr) expect(schedArr > schedDep).toBe(true);
			}
			for (const { row, reason } of read.skipped) expect(row > 1 && reason.endsWith(".")).toBe(true);
		}),
		{ seed: 4, numRuns: 600 },
	);
});
