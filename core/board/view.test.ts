import fc from "fast-check";
import { expect, test } from "vitest";

import { DIRECTIONS } from "./types";
import { FILTER_STATUSES, KINDS, NO_FILTER, paramsOf, queryString, readLink } from "./view";

const text = fc.string({ unit: "grapheme", minLength: 1, maxLength: 8 });

test("any view survives its link", () => {
	const views = fc.record({
		airport: fc.constantFrom("LHR", "EPKT"),
		direction: fc.constantFrom(...DIRECTIONS),
		date: fc.constantFrom(null, "2027-07-17"),
		filter: fc.record({
			kind: fc.constantFrom(...KINDS),
			airlines: fc.subarray(["BA", "U2", "ENT"]),
			terminals: fc.uniqueArray(fc.oneof(text, fc.constantFrom("A,B", "~c", "~,", "5&q=x"))),
			statuses: fc.subarray(FILTER_STATUSES),
			query: fc.oneof(text, fc.constant("")),
		}),
	});
	fc.assert(
		fc.property(views, (view) => {
			const params = Object.fromEntries(new URLSearchParams(queryString(paramsOf(view))));
			expect(readLink(params)).toEqual({ view, ignored: [] });
		}),
		{ seed: 3 },
	);
});

test("a plain board has a short link", () => {
	const view = { airport: "LHR", direction: "departures", date: null, filter: NO_FILTER } as const;
	expect(queryString(paramsOf(view))).toBe("airport=LHR&direction=departures");
});

test("what makes no sense in a link is named and left out, and the rest is kept", () => {
	const link = readLink({ airport: " lhr", direction: "up", date: "2027-02-30", airline: "ba,!!", q: "x".repeat(81) });
	expect(link).toEqual({
		view: { airport: "LHR", direction: "departures", date: null, filter: { ...NO_FILTER, airlines: ["BA"] } },
		ignored: ["direction", "date", "airline", "q"],
	});
	expect(readLink({ q: "rome" })).toBeNull();
});
