import fc from "fast-check";
import { expect, test } from "vitest";

import { directory } from "../reference/bundled";
import { displayNumber, parseFlightNumber } from "./numbers";

test.each([
	["U28123", "U2 8123"],
	["b6 0123", "B6 123"],
	["EZY8123", "U2 8123"],
	["SU-1395", "SU 1395"],
	["CX 807D", "CX 807D"],
	["F81615", "F8 1615"],
	["6H 048", "6H 48"],
	[" lh\u00a0400 ", "LH 400"],
])("%s is %s", (typed, expected) => {
	expect(displayNumber(parseFlightNumber(typed, directory))).toBe(expected);
});

test.each([
	["1234", "airline_missing"],
	["", "bad_flight_number"],
	["LH", "bad_flight_number"],
	["LH 12345", "bad_flight_number"],
])("%j is refused as %s", (typed, problem) => {
	expect(parseFlightNumber(typed, directory)).toBe(problem);
});

test("case, separators and leading zeros never change a number", () => {
	const parts = [
		fc.constantFrom("LH", "U2", "6E", "W6"),
		fc.integer({ min: 1, max: 9999 }),
		fc.constantFrom("", "A"),
		fc.constantFrom("", " ", "-", " 0"),
	];
	fc.assert(
		fc.property(...parts, (carrierCode, digits, suffix, gap) => {
			expect(parseFlightNumber(`${carrierCode}${gap}${digits}${suffix}`.toLowerCase())).toEqual({
				carrierCode,
				number: `${digits}${suffix}`,
			});
		}),
		{ seed: 2 },
	);
});
