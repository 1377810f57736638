import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { directory } from "./bundled";
import { fold } from "./fold";

const ids = (query, limit = 20) => directory.searchAirports(query, limit).map(({ id }) => id);
const busiest = directory.busiestAirports(300);

describe("airport search", () => {
	test.each([
		["lhr", ["LHR"]],
		["EGLL", ["LHR"]],
		["Berlin", ["BER"]],
		["TXL", ["BER"]],
		["BSZ", ["BSZ"]],
		["FRU", ["BSZ"]],
		["LON", ["LHR", "LGW", "STN", "LTN", "LCY", "SEN"]],
		["New York", ["JFK", "EWR", "LGA"]],
		["Paris", ["CDG", "ORY", "BVA"]],
		["PAR", ["CDG", "ORY", "BVA"]],
		["zurich", ["ZRH"]],
		["MÜNCHEN", ["MUC"]],
		["lodz", ["LCJ"]],
		["İzmir", ["ADB"]],
		["ohare", ["ORD"]],
		["O’Hare", ["ORD"]],
		["Nueva York", ["JFK"]],
		["crete", ["HER", "CHQ"]],
		["heathrow airp", ["LHR"]],
		["International Falls", ["INL"]],
		["birmingham", ["BHX", "BHM"]],
		["birmingham usa", ["BHM"]],
		["Spanien", ["MAD", "BCN"]],
		["Kos Airport", ["KGS"]],
		["LHR airport", ["LHR"]],
		["bari", ["BRI"]],
		["barc", ["BCN"]],
		["londn", ["LHR", "LGW"]],
		["Lodnon", ["LHR"]],
		["newyork", ["JFK"]],
		["Sn Diego", ["SAN"]],
		["changha", ["CNI", "CSX"]],
		["los angels", ["LAX"]],
	])("%s finds %j first", (query, first) => expect(ids(query, first.length)).toEqual(first));

	test.each(["", "  ", "...", "(*|", "qqqqzzzz", "x".repeat(100_000)])("finds nothing for query %#", (query) => {
		expect(ids(query)).toEqual([]);
	});

	test("airports of every size are first for their codes, and are found by name", () => {
		const missed = directory
			.airports()
			.filter(({ city }, at) => at % 23 === 0 && city.length > 2)
			.filter(
				({ id, icao, name, city }) =>
					ids(id, 1)[0] !== id || (icao && ids(icao, 1)[0] !== id) || !ids(`${name} ${city}`, 50).includes(id),
			);
		expect(missed).toEqual([]);
	});

	test("a busy airport's city is found with any one slip", () => {
		const slips = [
			(word, at) => word.slice(0, at) + word.slice(at + 1),
			(word, at) => `${word.slice(0, at)}q${word.slice(at)}`,
			(word, at) => `${word.slice(0, at)}q${word.slice(at + 1)}`,
			(word, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
		];
		const named = busiest.filter(({ city }) => /^[a-z]{7,}$/.test(fold(city)));
		fc.assert(
			fc.property(fc.constantFrom(...named), fc.constantFrom(...slips), fc.nat(5), (airport, slip, at) => {
				expect(ids(slip(fold(airport.city), at))).toContain(airport.id);
			}),
			{ seed: 1, numRuns: 400 },
		);
	});

	test("stopping early changes no result, and any text is safe", () => {
		const typed = fc.tuple(fc.constantFrom(...busiest), fc.nat(8)).map(([{ city }, end]) => city.slice(0, end + 1));
		fc.assert(
			fc.property(fc.oneof(typed, fc.string({ unit: "grapheme" })), (query) => {
				const all = ids(query, 10_000);
				expect(ids(query, 5)).toEqual(all.slice(0, 5));
				expect(new Set(all).size).toBe(all.length);
			}),
			{ seed: 1, numRuns: 200 },
		);
	});
});
