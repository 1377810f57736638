import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { directory } from "../reference/bundled";
import { at, record } from "../testing/records";
import { linkCodeshares, linkLegs } from "./evidence";
import { listingsOf } from "./listings";
import { compactNumber } from "./numbers";
import { MAX_DAILY_FLIGHTS, Plan } from "./plan";
import { spanSpokenFor } from "./withdrawal";

/** A store in memory. Ids count up from 1, so a test can tell a kept flight from a new one. */
function store() {
	const stored = new Map();
	let lastId = 0;
	return {
		skipped: [],
		get flights() {
			return [...stored.values()];
		},
		take(source, given, replace = false) {
			const records = structuredClone(given);
			const skip = (row) => this.skipped.push(row);
			linkCodeshares(records);
			const rows = records.map((next, place) => ({ row: place + 1, record: next }));
			const listings = listingsOf(rows, directory, skip);
			linkLegs(listings.map((listing) => listing.record));
			const planning = { source, replace, places: directory, newId: () => String(++lastId), skip };
			for (const { flight, mergedInto } of new Plan(this.flights, planning).run(listings)) {
				if (mergedInto) stored.delete(flight.id);
				else stored.set(flight.id, flight);
			}
			return this;
		},
	};
}
const departures = ({ flights }) => Object.fromEntries(flights.map(({ id, schedDep }) => [id, schedDep]));
const hx772 = (time, more = {}) => record("HX772 BKK-HKG", time, null, more);
/** London is an hour ahead of these UTC times. */
const by100 = (time, more = {}) => record("BY100 LGW-PMI", time, null, more);

describe("times", () => {
	test("one number twice a day is two flights, whichever row comes first after a retiming", () => {
		const twice = store().take("a", [hx772("03:05"), hx772("14:35")]);
		twice.take("a", [hx772("12:00"), hx772("14:35")]);
		expect(departures(twice)).toEqual({ 1: at("12:00"), 2: at("14:35") });
	});

	test("a second flight that joins a day is not a retiming of the first", () => {
		const joined = store().take("a", [hx772("14:35")]);
		expect(departures(joined.take("a", [hx772("03:05"), hx772("14:35")]))).toEqual({ 1: at("14:35"), 2: at("03:05") });
		const movedOn = store().take("a", [hx772("03:05", { phase: "departed" })]);
		expect(movedOn.take("a", [hx772("14:35", { phase: "cancelled" })]).flights).toHaveLength(2);
	});

	test("a cancelled flight may come back hours later, but not at the other end of the day", () => {
		const after = (time) =>
			store()
				.take("a", [by100("00:25", { phase: "cancelled" })])
				.take("a", [by100(time, { phase: "scheduled" })]);
		expect([after("08:00").flights.length, after("22:55").flights.length]).toEqual([1, 2]);
	});

	test.each([
		["within the day", "04:40", "21:00", 1],
		["past midnight", "22:50", "23:30", 1],
		["back before midnight", "23:05", "22:45", 1],
		["to the next day's flight", "22:50", "18 22:50", 2],
		["to the next morning", "19:00", "18 06:00", 2],
	])("a row that moves %s", (_, before, after, flights) => {
		const moved = store().take("a", [by100(before)]);
		expect(moved.take("a", [by100(after)]).flights).toHaveLength(flights);
		expect(moved.flights.at(-1).schedDep).toBe(at(after));
	});

	test("a whole timetable may move a flight to the next morning", () => {
		const moved = store().take("a", [by100("19:00")], true);
		expect(departures(moved.take("a", [by100("18 06:00")], true))).toEqual({ 1: at("18 06:00") });
	});

	test.each([
		["22:50", "23:30"],
		["05:00", "19:00"],
	])("a daily series moved from %s to %s keeps each day's id", (before, after) => {
		const days = (time) => ["17", "18", "19"].map((day) => by100(`${day} ${time}`));
		const series = store().take("a", days(before), true).take("a", days(after), true);
		expect(departures(series)).toEqual({ 1: at(`17 ${after}`), 2: at(`18 ${after}`), 3: at(`19 ${after}`) });
	});

	test("a source's key follows a flight for days, and the timetable still finds it", () => {
		const key = { sourceKey: "k", phase: "scheduled" };
		const moved = store().take("timetable", [by100("10:00"), by100("19 10:00")]);
		moved.take("live", [by100("10:00", key)]).take("live", [by100("19 08:00", key)]);
		moved.take("timetable", [by100("10:00"), by100("19 10:00")]);
		expect(departures(moved)).toEqual({ 1: at("19 08:00"), 2: at("19 10:00") });
	});

	test("a key that comes round after its flight left names a new flight", () => {
		const daily = store().take("a", [by100("10:00", { sourceKey: "BY100", phase: "departed" })]);
		expect(daily.take("a", [by100("18 10:00", { sourceKey: "BY100" })]).flights).toHaveLength(2);
	});

	test("a key alone updates a stored flight and makes none", () => {
		const keyed = store().take("a", [by100("10:00", { sourceKey: "k" })]);
		keyed.take("a", [by100(null, { sourceKey: "k", gate: "7" }), by100(null, { sourceKey: "other" })]);
		expect(keyed.flights).toMatchObject([{ gate: "7" }]);
		expect(keyed.skipped).toEqual([{ row: 2, reason: "BY 100 has no scheduled time and is not stored yet" }]);
	});

	test("a number has a limit of flights in a day", () => {
		const minutely = Array.from({ length: 100 }, (_, minute) => ({
			...by100("10:00"),
			schedDep: new Date(Date.UTC(2027, 6, 17, 10, minute)).toISOString(),
		}));
		const { flights, skipped } = store().take("a", minutely);
		expect([flights.length, skipped.length]).toEqual([MAX_DAILY_FLIGHTS, 100 - MAX_DAILY_FLIGHTS]);
	});
});

describe("repeated rows", () => {
	const [cancelled, onTime] = [by100("10:10", { phase: "cancelled" }), by100("10:10", { phase: "scheduled" })];

	test.each([
		[[cancelled, onTime], 1],
		[[onTime, cancelled], 2],
		[[onTime, cancelled].map((row) => ({ ...row, sourceKey: row.phase, reportedAt: at("07:00") })), 2],
	])("an operating row holds over a cancelled one, which is reported", (rows, row) => {
		expect(store().take("a", rows)).toMatchObject({ flights: [{ phase: "scheduled" }], skipped: [{ row }] });
	});

	test("rows that agree are one flight without a complaint", () => {
		const rows = [by100("10:10", { gate: "7" }), by100("10:10", { terminal: "N" })];
		expect(store().take("a", rows)).toMatchObject({ flights: [{ gate: "7", terminal: "N" }], skipped: [] });
	});

	test("messages in one file apply in the order of their stamps", () => {
		const message = (stamp, time, gate) => by100(time, { sourceKey: "k", reportedAt: at(stamp), gate });
		const { flights } = store().take("a", [message("08:00", "11:00", "21B"), message("07:00", "10:00", "19A")]);
		expect(flights).toMatchObject([{ schedDep: at("11:00"), gate: "21B", previousGate: "19A" }]);
	});
});

describe("the two ends", () => {
	const departure = (time) => record("AC855 LHR-YVR", time, null, { gate: "B32" });
	const arrival = (time) => record("AC855 LHR-YVR", null, time, { belt: "23" });

	test("each arrival joins its own day's departure", () => {
		const both = store().take("yvr", [arrival("17 07:00"), arrival("18 07:00")]);
		expect(both.take("lhr", [departure("17 21:30"), departure("16 21:30")]).flights).toMatchObject([
			{ date: "2027-07-16", schedDep: at("16 21:30"), schedArr: at("17 07:00"), gate: "B32", belt: "23" },
			{ date: "2027-07-17", schedDep: at("17 21:30"), schedArr: at("18 07:00") },
		]);
	});

	test("one source may hold both boards, in one file or in two", () => {
		const rows = [
			{ ...arrival("18 07:00"), sourceKey: "A1", phase: "scheduled" },
			{ ...departure("21:30"), sourceKey: "D1", phase: "departed" },
		];
		const inTurn = [...rows, ...rows, rows[0]].reduce((taken, row) => taken.take("a", [row]), store());
		for (const { flights } of [store().take("a", rows), inTurn])
			expect(flights).toMatchObject([{ gate: "B32", belt: "23", phase: "departed" }]);
	});

	test("an arrival is not joined to a departure that comes after it", () => {
		const apart = store().take("a", [record("SK701 ARN-HEL", "12:00")]);
		expect(apart.take("b", [record("SK701 ARN-HEL", null, "10:00")]).flights).toHaveLength(2);
	});

	test("legs of one number are joined by their stops, and a return is not", () => {
		const { flights } = store().take("a", [
			record("SK7111 OSL-AGP", "11:30", "15:30"),
			record("SK7111 BOO-OSL", "09:00", "10:35"),
			record("SK701 ARN-HEL", "07:00", "08:00"),
			record("SK701 HEL-ARN", "09:00", "10:00"),
		]);
		const stops = flights.map(({ earlierStops, laterStops }) => `${earlierStops}/${laterStops}`);
		expect(stops).toEqual(["BOO/", "/AGP", "/", "/"]);
	});

	test("a diversion in two rows says where the flight went", () => {
		const { flights } = store().take("a", [
			record("AA5076 CLE-YYZ", null, "18:59", { phase: "landed" }),
			record("AA5076 CLT-YYZ", null, "18:59", { phase: "diverted" }),
		]);
		expect(flights).toMatchObject([{ earlierStops: ["CLT"] }, { phase: "diverted", divertedTo: "CLE" }]);
	});
});

describe("numbers", () => {
	const tlv = (number, more = {}) => record(`${number} TLV-WAW`, "10:00", null, more);
	const numbers = ({ flights }) => flights.map((flight) => [compactNumber(flight), ...flight.codeshares].join(" "));

	test.each([
		["the same gate", { gate: "C4" }, { gate: "C4" }],
		["the same desks and delay", { desks: "1-9", estDep: at("10:45") }, { desks: "1-9", estDep: at("10:45") }],
		["the operator's list", { codeshares: ["LY9251"] }, {}],
		["the codeshare's pointer", {}, { operatedAs: "LO156" }],
		["lists on both rows", { codeshares: ["LY9251"] }, { codeshares: ["LO156"] }],
	])("rows fold on %s", (_, operator, seller) => {
		const rows = [tlv("LO156", operator), tlv("LY9251", seller)];
		for (const order of [rows, rows.toReversed()]) expect(numbers(store().take("a", order))).toEqual(["LO156 LY9251"]);
	});

	test.each([
		["time and route alone", "LY9251", {}, {}],
		["different gates", "LY9251", { gate: "C4" }, { gate: "C5" }],
		["shared desks", "LY9251", { desks: "1-9" }, { desks: "1-9" }],
		["a gate but different estimates", "LY9251", { gate: "C4" }, { gate: "C4", estDep: at("10:45") }],
		["a gate and a low number", "LY251", { gate: "C4" }, { gate: "C4" }],
		["a gate of one airline", "LO9251", { gate: "C4" }, { gate: "C4" }],
		["a gate of two charters", "LY9251", { gate: "C4", service: "charter" }, { gate: "C4", service: "charter" }],
		["a partner in common", "LY9251", { codeshares: ["UA7000"] }, { codeshares: ["UA7000"] }],
	])("rows stay apart on %s", (_, number, one, other) => {
		expect(store().take("a", [tlv("LO156", one), tlv(number, other)]).flights).toHaveLength(2);
	});

	test("a folded row that lags stays folded and does not override the operator's", () => {
		const board = (gate) => [tlv("LO156", { gate }), tlv("LY9251", { gate: "C4" })];
		const { flights } = store().take("a", board("C4")).take("a", board("C7"));
		expect(flights).toMatchObject([{ gate: "C7", codeshares: ["LY9251"] }]);
	});

	test("a codeshare cancelled alone does not cancel the flight", () => {
		const rows = [tlv("LO156", { phase: "boarding" }), tlv("LY9251", { operatedAs: "LO156", phase: "cancelled" })];
		expect(store().take("a", rows).flights).toMatchObject([{ phase: "boarding" }]);
	});

	test("sources give the same flights in any order, and again change nothing", () => {
		const said = [
			["jazz", [record("QK7774 YYZ-YOW", "10:00", "11:00")]],
			["yyz", [record("AC7774 YYZ-YOW", "10:00", null, { aliases: ["QK7774"], codeshares: ["UA8100"], gate: "D1" })]],
			["yow", [record("AC7774 YYZ-YOW", null, "11:00", { belt: "2", phase: "departed" })]],
			["united", [record("UA8100 YYZ-YOW", "10:00", "11:00")]],
			["lufthansa", [record("LH6700 YYZ-YOW", "10:00", "11:00", { operatedAs: "AC7774" })]],
		];
		fc.assert(
			fc.property(fc.shuffledSubarray(said, { minLength: said.length }), (order) => {
				const all = order.reduce((taken, next) => taken.take(...next), store());
				const { flights } = all;
				expect(numbers(all)).toEqual(["AC7774 LH6700 UA8100"]);
				expect(flights).toMatchObject([
					{ aliases: ["QK7774"], schedDep: at("10:00"), schedArr: at("11:00"), gate: "D1", belt: "2", live: true },
				]);
				for (const next of order) expect(all.take(...next).flights[0]).toBe(flights[0]);
			}),
			{ seed: 4, numRuns: 200 },
		);
	});

	test("any file taken twice changes nothing the second time", () => {
		const row = fc
			.tuple(
				fc.constantFrom("LO156 TLV-WAW", "LO156 TLV-KRK", "LO156 WAW-ORD", "LY9251 TLV-WAW"),
				fc.constantFrom(["10:00", "14:00"], ["11:00", null], [null, "14:00"], ["20:30", null], ["21:30", null]),
				fc.record(
					{
						gate: fc.constantFrom("C4", "C5"),
						phase: fc.constantFrom("scheduled", "cancelled", "departed"),
						keyed: fc.constant(true),
					},
					{ requiredKeys: [] },
				),
			)
			.map(([flight, [departure, arrival], { keyed, ...more }]) => {
				const sourceKey = `${flight} ${!departure ? "arriving" : departure < "12:00" ? "morning" : "evening"}`;
				return record(flight, departure, arrival, keyed ? { ...more, sourceKey } : more);
			});
		fc.assert(
			fc.property(fc.array(fc.tuple(fc.constantFrom("a", "b"), fc.array(row)), { minLength: 1 }), (files) => {
				const all = files.reduce((taken, next) => taken.take(...next), store());
				const { flights } = all;
				expect(all.take(...files.at(-1)).flights).toEqual(flights);
			}),
			{ seed: 4, numRuns: 1000 },
		);
	});
});

test("a timetable speaks for its own seasons, and not for the past before it", () => {
	const summer = { earliest: "2027-03-27T23:00:00.000Z", latest: "2027-10-31T01:00:00.000Z" };
	expect(spanSpokenFor(summer, "2027-01-06T00:00:00.000Z")).toEqual(summer);
	expect(spanSpokenFor({ earliest: at("10:00"), latest: at("10:00") }, at("01 00:00"))).toEqual({
		earliest: at("01 00:00"),
		latest: "2027-10-30T23:59:59.999Z",
	});
});
