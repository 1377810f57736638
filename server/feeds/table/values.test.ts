import { dateOfDay } from "@flight-planner/core/flights/timing";
import { expect, test } from "vitest";

import { parseDate, parseWeekdays } from "./dates";
import { parseTime } from "./times";

test.each([
	...["2027-07-17", "2027/7/17", "20270717", "2027-07-17Z", "17.07.2027", "17. 7. 27", "17/07/27", "17-07-2027"],
	...["17JUL27", "17-Jul-2027", "17th July 2027", "Sat, 17 Jul 2027", "July 17, 2027", "17. Juli 2027", "46585"],
	...["17 de julio de 2027", "2027-Jul-17"],
])("%s is 17 July", (text) => expect(dateOfDay(parseDate(text, "dmy"))).toBe("2027-07-17"));

test.each(["2027-02-29", "31/04/2027", "17 Jul", "0027-07-17", "soon", "17/07/202"])("%s is no date", (text) =>
	expect(parseDate(text, "dmy")).toBeUndefined(),
);

test.each([
	...[
		"05:40",
		"5:40",
		"0540",
		"540",
		"5.40",
		"05h40",
		"05:40:00",
		"5:40 AM",
		"5:40\u202fa.m.",
		"05:40 Uhr",
		"0540L",
	].map((text) => [text, 340]),
	["0.236111111", 340],
	["0,2361", 340],
	["0.75", 1080],
	["5:40 PM", 1060],
	["12:40 PM", 760],
	["12:10 AM", 10],
	["6pm", 1080],
	["30", 30],
	["2400", 1440],
])("%s is minute %i of the day", (text, minutes) => expect(parseTime(text)).toEqual({ ms: minutes * 60_000 }));

test("a time may carry a date, a zone or a later day", () => {
	expect(parseTime("2027-07-17T05:40:00-03:30")).toEqual({ ms: 340 * 60_000, day: 21016, offset: -210 });
	expect(parseTime("7/17/2027 5:40 AM", "mdy")).toEqual({ ms: 340 * 60_000, day: 21016 });
	expect(parseTime("0540Z")).toMatchObject({ offset: 0 });
	expect(parseTime("05:40 +1")).toMatchObject({ daysLater: 1 });
});

test.each([
	"25:00",
	"05:60",
	"24:01",
	"13:00 PM",
	"5",
	"0.25",
	"5.4",
	"noon",
	"05:40+01",
	"2027-02-30 05:40",
	"2027-07-17",
])("%s is refused as a time", (text) => expect(() => parseTime(text)).toThrow());

test.each([
	...["135", "1.3.5..", "1-3-5--", "1 3 5", "1,3,5", "1030500", "1_3_5__", "1-3-5"].map((text) => [text, "135"]),
	...["Mon Wed Fri", "Mo, Mi, Fr", "Mondays/Wednesdays/Fridays", "MON-WED-FRI"].map((text) => [text, "135"]),
	["1-5", "12345"],
	["Fri-Mon", "1567"],
	["Mon-Wed, Sat", "1236"],
	["X67", "12345"],
	["daily", "1234567"],
])("%s is the weekdays %s", (text, days) => expect([...parseWeekdays(text)].sort().join("")).toBe(days));

test.each(["8", "Funday", "T", "0", "...", "1111100"])("%s is refused as weekdays", (text) =>
	expect(() => parseWeekdays(text)).toThrow(),
);
