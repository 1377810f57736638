import { expect, test } from "vitest";

import { directory } from "../reference/bundled";
import { linkOfferFor } from "./link-offer";
import { manualFlightOf } from "./manual";

const enter = (from, date, departure, to, arrival, more = {}) =>
	manualFlightOf({ from, date, departure, to, arrival, ...more }, directory, "id");

test.each([
	["BNE", "2027-01-14", "10:00", "SYD", "12:35", "2027-01-14T00:00", "2027-01-14T01:35"],
	["HND", "2027-11-09", "19:50", "EWR", "18:55", "2027-11-09T10:50", "2027-11-09T23:55"],
	["LHR", "2027-10-12", "23:10", "ATH", "05:10", "2027-10-12T22:10", "2027-10-13T02:10"],
	["KUL", "2027-02-10", "00:30", "SIN", "01:35", "2027-02-09T16:30", "2027-02-09T17:35"],
	["DEN", "2027-09-16", "12:40", "SLC", "14:10", "2027-09-16T18:40", "2027-09-16T20:10"],
	["BSZ", "2027-05-10", "09:00", "IST", "11:50", "2027-05-10T03:00", "2027-05-10T08:50"],
])("%s on %s at %s to %s at %s", (from, date, departure, to, arrival, schedDep, schedArr) => {
	expect(enter(from, date, departure, to, arrival)).toMatchObject({
		date,
		schedDep: `${schedDep}:00.000Z`,
		schedArr: `${schedArr}:00.000Z`,
		status: "unknown",
	});
});

test.each([
	["unknown_airport", ["ZZZZ", "2027-07-17", "05:40", "AYT"]],
	["same_airport", ["LHR", "2027-07-17", "05:40", "EGLL"]],
	["airline_missing", ["KTW", "2027-07-17", "05:40", "AYT", undefined, { flightNumber: "1234" }]],
	["bad_flight_number", ["KTW", "2027-07-17", "05:40", "AYT", undefined, { flightNumber: "charter" }]],
	["time_skipped", ["BER", "2027-03-28", "02:30", "AYT"]],
	["time_skipped", ["AYT", "2027-03-28", "00:30", "BER", "02:30"]],
	["time_repeated", ["BER", "2027-10-31", "02:30", "AYT"]],
])("%s for %j", (problem, ticket) => expect(enter(...ticket)).toBe(problem));

test("a time that the clocks repeat is the one the traveller picks", () => {
	const picked = (occurrence) => enter("BER", "2027-10-31", "02:30", "AYT", undefined, { occurrence }).schedDep;
	expect(["first", "second"].map(picked)).toEqual(["2027-10-31T00:30:00.000Z", "2027-10-31T01:30:00.000Z"]);
});

const flight = (flightNumber, departure, more = {}) => ({
	...enter("KTW", "2027-07-17", departure, "AYT", undefined, { flightNumber }),
	...more,
});

test.each([
	["its number, at any time", flight("E4 7431", "05:40"), flight("E4 7431", "15:00"), true],
	["a codeshare", flight("LH 9355", "05:40"), flight("UA 938", "05:40", { codeshares: ["LH9355"] }), true],
	["its number a day later", flight("E4 7431", "05:40"), flight("E4 7431", "05:40", { date: "2027-07-18" }), false],
	["a charter near its time", flight("", "05:40"), flight("E4 7431", "07:00"), true],
	["a charter hours away", flight("", "05:40"), flight("E4 7431", "09:00"), false],
	["a scheduled flight near its time", flight("", "05:40"), flight("XQ 1", "05:50", { isCharter: false }), false],
	["another airline's charter", flight("E4 7431", "05:40"), flight("XQ 1", "05:40"), false],
])("a manual flight and %s", (_case, manual, candidate, offered) => {
	expect(linkOfferFor(manual, [candidate], directory)).toBe(offered ? candidate : null);
});
