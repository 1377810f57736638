import fc from "fast-check";
import { expect, test } from "vitest";

import { directory } from "../reference/bundled";
import { flightAt, idsOf, rowsOf } from "../testing/board-rows";
import { at } from "../testing/records";
import { findCharters, NO_CLUES } from "./charters";
import { facetCounts, FACETS, filterRows } from "./filter";
import { KINDS, NO_FILTER } from "./view";

const rows = rowsOf([
	flightAt("UA938 LHR-ORD", "10:00", { codeshares: ["LH9355"], terminal: "2" }),
	flightAt("LH901 LHR-FRA", "10:10", { terminal: "2", phase: "boarding", estDep: at("10:50") }),
	flightAt("U28123 LHR-KRK", "10:20", { terminal: "4", phase: "cancelled" }),
	flightAt("BA15 LHR-SIN", "10:30", { terminal: "5", laterStops: ["SYD"] }),
	flightAt("E47431 LHR-AYT", "10:40", { isCharter: true, tourOperator: "Itaka" }),
	flightAt("E47433 LHR-AYT", "18 23:30", { isCharter: true, tourOperator: "Coral Travel" }),
	flightAt("E47435 LHR-HER", "19 09:00", { isCharter: true, tourOperator: "Itaka" }),
]);
const matching = (filter) => idsOf(filterRows(rows, { ...NO_FILTER, ...filter }, directory).rows);

test.each([
	["LH9355", ["UA938"]],
	["ua 0938", ["UA938"]],
	["EZY8123", ["U28123"]],
	["U2-8123", ["U28123"]],
	["8123", ["U28123"]],
	["lufthansa", ["UA938", "LH901"]],
	["KRAKÓW", ["U28123"]],
	["sydney", ["BA15"]],
	["singapore", ["BA15"]],
	["itaka antalya", ["E47431"]],
	["Москва", []],
	["hansa", []],
])("searching for %s", (query, ids) => expect(matching({ query })).toEqual(ids));

test("an airline matches its codeshares, and several add up", () => {
	expect(matching({ airlines: ["LH"] })).toEqual(["UA938", "LH901"]);
	expect(matching({ airlines: ["UA", "BA"] })).toEqual(["UA938", "BA15"]);
});

test("a flight that boards late is both boarding and delayed", () => {
	expect(matching({ statuses: ["delayed"] })).toEqual(["LH901"]);
	expect(matching({ statuses: ["boarding", "cancelled"] })).toEqual(["LH901", "U28123"]);
});

test("every count is the number of rows that choosing it gives", () => {
	const filters = fc.record({
		kind: fc.constantFrom(...KINDS),
		airlines: fc.subarray(["LH", "UA", "E4", "ZZ"]),
		terminals: fc.subarray(["2", "4", "5"], { maxLength: 2 }),
		statuses: fc.subarray(["scheduled", "delayed", "cancelled"]),
		query: fc.constantFrom("", " ", "a", "lh"),
	});
	fc.assert(
		fc.property(filters, (filter) => {
			const { counts } = filterRows(rows, filter, directory);
			for (const kind of KINDS) expect(matching({ ...filter, kind })).toHaveLength(counts[kind]);
			for (const facet of FACETS) {
				const options = facetCounts(rows, filter, facet, directory);
				expect(options.map(({ value }) => value)).toEqual(expect.arrayContaining(filter[facet]));
				for (const { value, count } of options) expect(matching({ ...filter, [facet]: [value] })).toHaveLength(count);
			}
		}),
		{ seed: 3 },
	);
});

test("charters are found by destination, the airport's own day and tour operator", () => {
	const find = (search) => findCharters(rows, { ...NO_CLUES, ...search }, "Europe/London", directory);
	expect(idsOf(find({}).rows)).toEqual(["E47431", "E47433", "E47435"]);
	expect(idsOf(find({ day: "2027-07-19" }).rows)).toEqual(["E47433", "E47435"]);
	expect(idsOf(find({ query: "coral" }).rows)).toEqual(["E47433"]);

	const { rows: found, options } = find({ place: "AYT", operator: "Itaka" });
	expect(idsOf(found)).toEqual(["E47431"]);
	expect(options.place.map(({ value }) => value)).toEqual(["AYT", "HER"]);
	expect(options.day).toEqual([{ value: "2027-07-17", count: 1 }]);
});
