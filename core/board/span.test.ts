import fc from "fast-check";
import { expect, test } from "vitest";

import { minutesBetween } from "../time/units";
import { charterSpan, spanAround, spanOfDay, widen } from "./span";
import { CHARTER_WINDOW_DAYS, MAX_WINDOW_HOURS } from "./window";

const hoursOf = ({ from, to }) => minutesBetween(from, to) / 60;

test("the window around now ends on the airport's whole hours", () => {
	expect(spanAround("2027-07-17T13:59:59.000Z", "Europe/London")).toEqual({
		from: "2027-07-17T11:00:00.000Z",
		to: "2027-07-18T01:00:00.000Z",
	});
	expect(spanAround("2027-07-17T13:10:00.000Z", "Asia/Kathmandu").from).toBe("2027-07-17T10:15:00.000Z");
});

test("a day is as long as the airport's clocks make it", () => {
	expect(hoursOf(spanOfDay("2027-03-28", "Europe/Berlin"))).toBe(23);
	expect(hoursOf(spanOfDay("2027-10-31", "Europe/Berlin"))).toBe(25);
});

test("two weeks of charters stay within the server's limit across a clock change", () => {
	const span = charterSpan("2027-10-25T10:00:00.000Z", "Europe/Berlin");
	expect(span.from).toBe("2027-10-24T22:00:00.000Z");
	expect(hoursOf(span)).toBe(CHARTER_WINDOW_DAYS * 24);
});

test("widening always moves the edge asked for, and never passes the longest window", () => {
	fc.assert(
		fc.property(fc.array(fc.constantFrom("earlier", "later"), { maxLength: 30, size: "max" }), (edges) => {
			edges.reduce(
				(span, edge) => {
					const wider = widen(span, edge);
					expect(edge === "earlier" ? wider.from < span.from : wider.to > span.to).toBe(true);
					expect(hoursOf(wider)).toBe(Math.min(hoursOf(span) + 6, MAX_WINDOW_HOURS));
					return wider;
				},
				spanOfDay("2027-07-17", "Asia/Kolkata"),
			);
		}),
		{ seed: 3 },
	);
});
