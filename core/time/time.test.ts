import fc from "fast-check";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { formatClock, formatDate, formatDuration, formatZoned } from "./display";
import { addMinutes, HOUR, isLocalDate, MINUTE, toInstant } from "./units";
import { instantsAt, localDateOf, localTimeOf, nextInstantAt, startOfLocalDay } from "./zones";

const style = { language: "en", use24h: true };
const ZONES = [
	"Europe/Berlin",
	"America/New_York",
	"Australia/Lord_Howe",
	"Asia/Kathmandu",
	"America/Santiago",
	"Africa/Casablanca",
	"Pacific/Kiritimati",
	"Pacific/Pago_Pago",
];

describe.each(["UTC", "America/New_York", "Europe/Berlin", "Australia/Sydney"])(
	"in a process set to %s",
	(processZone) => {
		const before = process.env.TZ;
		beforeAll(() => {
			process.env.TZ = processZone;
			expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(processZone);
		});
		afterAll(() => void (before ? (process.env.TZ = before) : delete process.env.TZ));

		test("a time does not shift near the process's own clock change", () => {
			expect(formatClock("2027-03-13T22:30:00.000Z", "Asia/Dubai", style)).toBe("02:30");
		});

		test.each([
			["04:30", 180, "2027-03-28 00:30"],
			["10:00", 24 * 60, "2027-03-27 09:00"],
		])("counting back from %s on Berlin's short day is elapsed time", (time, minutes, expected) => {
			const earlier = addMinutes(instantsAt("2027-03-28", time, "Europe/Berlin")[0], -minutes);
			expect(`${localDateOf(earlier, "Europe/Berlin")} ${localTimeOf(earlier, "Europe/Berlin")}`).toBe(expected);
		});

		test.each([
			[
				"2027-01-14",
				"10:00",
				"Australia/Brisbane",
				"12:35",
				"Australia/Sydney",
				"2027-01-14T00:00",
				"2027-01-14T01:35",
			],
			["2027-11-09", "19:50", "Asia/Tokyo", "18:55", "America/New_York", "2027-11-09T10:50", "2027-11-09T23:55"],
			["2027-10-12", "23:10", "Europe/London", "05:10", "Europe/Athens", "2027-10-12T22:10", "2027-10-13T02:10"],
		])("%s %s in %s to %s in %s", (date, departure, from, arrival, to, leaves, lands) => {
			const [dep] = instantsAt(date, departure, from);
			expect([dep, nextInstantAt(dep, arrival, to)]).toEqual([`${leaves}:00.000Z`, `${lands}:00.000Z`]);
		});

		test("a skipped time has no moment and a repeated one has two", () => {
			expect(instantsAt("2027-03-28", "02:30", "Europe/Berlin")).toEqual([]);
			expect(instantsAt("2027-10-31", "02:30", "Europe/Berlin")).toEqual([
				"2027-10-31T00:30:00.000Z",
				"2027-10-31T01:30:00.000Z",
			]);
		});

		test("a day whose midnight is skipped starts at 01:00", () => {
			expect(startOfLocalDay("2027-09-05", "America/Santiago")).toBe("2027-09-05T04:00:00.000Z");
		});

		test("local times agree with Intl and lead back to their moment", () => {
			const minute = fc.integer({ min: Date.UTC(2026, 0) / MINUTE, max: Date.UTC(2029, 0) / MINUTE });
			fc.assert(
				fc.property(minute, fc.constantFrom(...ZONES), (at, timeZone) => {
					const instant = toInstant(at * MINUTE);
					const [date, time] = [localDateOf(instant, timeZone), localTimeOf(instant, timeZone)];
					expect(`${date} ${time}:00`).toBe(new Date(instant).toLocaleString("sv-SE", { timeZone }));
					expect(instantsAt(date, time, timeZone)).toContain(instant);
				}),
				{ seed: 1, numRuns: 600 },
			);
		});

		test.each([
			["2027-10-13T02:10:00.000Z", "Europe/Athens", "2027-10-12", "05:10 EEST +1"],
			["2027-07-16T04:40:00.000Z", "Europe/London", "2027-07-17", "05:40 BST -1"],
			["2027-01-14T15:00:00.000Z", "America/New_York", "2027-01-14", "10:00 EST"],
			["2027-01-14T04:30:00.000Z", "Asia/Kolkata", "2027-01-14", "10:00 UTC+5:30"],
		])("%s in %s is labelled", (instant, zone, date, expected) => {
			expect(formatZoned(instant, zone, style, date)).toBe(expected);
		});

		test("dates and clocks follow the reader", () => {
			expect(formatDate("2027-07-17", style)).toBe("Sat 17 Jul");
			expect(formatDate("2027-07-17", { ...style, language: "de" })).toBe("Sa. 17. Juli");
			expect(formatClock("2027-09-16T18:40:00.000Z", "America/Denver", { ...style, use24h: false })).toBe("12:40 PM");
		});
	},
);

test("a countdown rounds down", () => {
	expect([3 * HOUR + 13 * MINUTE - 1, 59_999, 52 * HOUR, -5].map(formatDuration)).toEqual([
		"3h 12m",
		"0m",
		"2d 4h",
		"0m",
	]);
});

test("only real days are dates", () => {
	expect(["2028-02-29", "2027-02-29", "2027-13-01", "17.07.2027"].map(isLocalDate)).toEqual([
		true,
		false,
		false,
		false,
	]);
});
