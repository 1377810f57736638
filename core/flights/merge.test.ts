import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { directory } from "../reference/bundled";
import { at, merged, record } from "../testing/records";
import { dropSource, looksAlike, mergeRecord } from "./merge";
import { sameFields } from "./report";
import { packReports, unpackReports } from "./report-text";
import { PHASES } from "./types";

const lh400 = (more = {}) => record("LH400 FRA-JFK", "10:00", "18:00", more);
const timetable = (more = {}) => ["timetable", lh400(more)];
const live = (more = {}) => ["live", lh400({ phase: "scheduled", ...more })];

describe("one source", () => {
	test("an absent value stays and null clears it", () => {
		const first = live({ gate: "A5", estDep: at("10:40"), laterStops: ["MEX"] });
		expect(merged(first, live())).toMatchObject({ gate: "A5", estDep: at("10:40"), laterStops: ["MEX"] });
		expect(merged(first, live({ estDep: null, laterStops: [] }))).toMatchObject({ estDep: null, laterStops: [] });
	});

	test.each([
		[["D20"], "D20", null],
		[["D20", "D22"], "D22", "D20"],
		[["D20", "D22", "D20"], "D20", "D22"],
		[["A5", null], null, "A5"],
		[["A5", null, "A5"], "A5", null],
		[["A5", null, "B12"], "B12", "A5"],
	])("gates %j leave %s, after %s", (gates, gate, previousGate) => {
		expect(merged(...gates.map((next) => live({ gate: next })))).toMatchObject({ gate, previousGate });
	});

	test("a retiming drops the old estimates and keeps its own", () => {
		const late = live({ estDep: at("10:40"), estArr: at("18:40"), boardingAt: at("10:10") });
		const retimed = { schedDep: at("12:00"), schedArr: at("20:00") };
		expect(merged(late, live(retimed))).toMatchObject({ ...retimed, estDep: null, estArr: null, boardingAt: null });
		expect(merged(late, live({ ...retimed, estDep: at("12:20") })).estDep).toBe(at("12:20"));
	});

	test("an arrival is not left before a retimed departure", () => {
		const flight = merged(timetable(), ["live", record("LH400 FRA-JFK", "19:00", null, { phase: "scheduled" })]);
		expect(flight).toMatchObject({ schedDep: at("19:00"), schedArr: null });
		expect(merged(timetable(), ["timetable", record("LH400 FRA-JFK", "19:00")]).schedArr).toBeNull();
		const back = mergeRecord(flight, "live", record("LH400 FRA-JFK", "10:00"), directory);
		expect(back.schedArr).toBe(at("18:00"));
	});

	test("an older message changes nothing", () => {
		const flight = merged(live({ gate: "21B", reportedAt: at("08:00") }));
		expect(mergeRecord(flight, ...live({ gate: "19A", reportedAt: at("07:59") }), directory)).toBe(flight);
	});

	test("a cancellation ends with a later status, unless the source needs a reinstatement for that", () => {
		const cancelled = live({ phase: "cancelled" });
		expect(merged(cancelled, live()).phase).toBe("scheduled");
		expect(merged(cancelled, live({ phase: undefined })).phase).toBe("cancelled");
		expect(merged(cancelled, live({ phase: "unknown" })).phase).toBe("cancelled");
		expect(merged(cancelled, live({ phase: "boarding", reinstated: false })).phase).toBe("cancelled");
		expect(merged(cancelled, live({ phase: undefined, reinstated: true })).phase).toBe("scheduled");
	});

	test("an actual time gives the phase, and can be revised", () => {
		const actual = (more) => ["live", lh400(more)];
		expect(merged(actual({ actDep: at("10:05") })).phase).toBe("departed");
		const landed = merged(actual({ actArr: at("16:18") }), actual({ actArr: at("16:14") }));
		expect(landed).toMatchObject({ phase: "landed", actArr: at("16:14") });
	});

	test("the date is the origin's and follows a retiming, not a delay", () => {
		const late = ["a", record("CX807 HKG-ORD", "15:30", null, { estDep: at("19 16:36") })];
		expect(merged(late).date).toBe("2027-07-17");
		expect(merged(late, ["a", record("CX807 HKG-ORD", "16:10")]).date).toBe("2027-07-18");
		expect(merged(["a", record("AC855 LHR-YVR", null, "18 03:00")]).date).toBe("2027-07-17");
	});

	test("only a status makes a flight live, and only passengers put it on a board", () => {
		expect(merged(timetable({ gate: "A5" }))).toMatchObject({ live: false, phase: "scheduled", listed: true });
		expect(merged(timetable({ estArr: at("18:00") })).live).toBe(true);
		expect(merged(timetable({ service: "other" })).listed).toBe(false);
		expect(merged(timetable({ service: "charter" }), live({ service: "scheduled" })).isCharter).toBe(true);
	});

	test("a retracted flight is withdrawn until the source states it again", () => {
		const retracted = [timetable(), live({ retracted: true })];
		expect(merged(...retracted)).toMatchObject({ withdrawn: true, listed: false });
		expect(merged(...retracted, live())).toMatchObject({ withdrawn: false, listed: true });
	});

	test("a new destination takes nothing over from the old one", () => {
		const flight = merged(live({ belt: "4" }), ["live", record("LH400 FRA-EWR", "10:00")]);
		expect(flight).toMatchObject({ arrAirportId: "EWR", schedArr: null, belt: null });
	});
});

describe("several sources", () => {
	test("a timetable, repeated or changed, does not undo live status", () => {
		const news = { schedDep: at("11:00"), gate: "B12", phase: "cancelled" };
		for (const again of [timetable({ gate: "A5" }), timetable({ gate: "A6", schedDep: at("10:15") })])
			expect(merged(timetable({ gate: "A5" }), live(news), again)).toMatchObject(news);
	});

	test("two that disagree do not take turns", () => {
		const other = ["other", lh400({ phase: "scheduled", gate: "B12" })];
		const flight = merged(live({ gate: "A5" }), other, live({ gate: "A5", estDep: at("10:30") }));
		expect(flight).toMatchObject({ gate: "B12", estDep: at("10:30") });
	});

	test("a source that never had a delay does not withdraw another's", () => {
		const other = (estDep) => ["other", lh400({ phase: "scheduled", estDep })];
		const late = live({ estDep: at("10:40") });
		expect(merged(late, other(null)).estDep).toBe(at("10:40"));
		expect(merged(late, other(at("10:40")), other(null)).estDep).toBeNull();
	});

	test("a reinstatement ends another source's cancellation, but not its next one", () => {
		const cancelled = ["other", lh400({ phase: "cancelled" })];
		const flying = [cancelled, live({ reinstated: true }), cancelled];
		expect(merged(cancelled, live()).phase).toBe("cancelled");
		expect(merged(...flying).phase).toBe("scheduled");
		expect(merged(...flying, ["other", lh400({ phase: "boarding" })], cancelled).phase).toBe("cancelled");
	});

	test("a source that names a later stop does not change the leg", () => {
		const leg = ["a", record("AC894 YYZ-YUL", "20:00", "21:20", { laterStops: ["MXP"] })];
		const through = ["b", record("AC894 YYZ-MXP", "20:00", "18 07:00", { phase: "boarding" })];
		for (const flight of [merged(leg, through), merged(through, leg)])
			expect(flight).toMatchObject({ arrAirportId: "YUL", schedArr: at("21:20"), phase: "boarding" });
	});

	test("a flight is withdrawn only when no source lists it", () => {
		const one = dropSource(merged(timetable(), live()), "timetable");
		expect(one.withdrawn).toBe(false);
		expect(dropSource(one, "live")).toMatchObject({ withdrawn: true, listed: false, number: "400" });
	});
});

describe("properties", () => {
	const settings = { seed: 4, numRuns: 1000 };
	const times = (...clocks) => fc.constantFrom(...clocks.map(at));
	const optional = (fields) => fc.record(fields, { requiredKeys: [] });
	const clearable = (value) => fc.option(value, { nil: null });
	const departure = {
		estDep: clearable(times("10:00", "11:40")),
		gate: clearable(fc.constantFrom("A5", "B12")),
		terminal: clearable(fc.constantFrom("1", "2")),
	};
	const arrival = { estArr: clearable(times("18:00", "19:40")), belt: clearable(fc.constantFrom("3", "4")) };
	const phase = fc.constantFrom(...PHASES.filter((name) => name !== "unknown"));
	const anything = optional({
		...departure,
		...arrival,
		phase,
		schedDep: times("10:00", "11:00", "23:00"),
		schedArr: times("18:00", "23:30"),
		arrAirportId: fc.constantFrom("JFK", "EWR"),
		reportedAt: times("07:00", "08:00"),
		reinstated: fc.boolean(),
		retracted: fc.boolean(),
		service: fc.constantFrom("scheduled", "charter", "other"),
		codeshares: fc.subarray(["UA8840", "AC9001"]),
	});
	const history = fc.array(fc.tuple(fc.constantFrom("a", "b", "c"), anything.map(lh400)), { minLength: 1 });

	test("saying the last thing again changes nothing", () => {
		fc.assert(
			fc.property(history, (said) => {
				const flight = merged(...said);
				for (const [source, last] of new Map(said)) expect(mergeRecord(flight, source, last, directory)).toBe(flight);
			}),
			settings,
		);
	});

	test("reports come back from storage as they were", () => {
		fc.assert(
			fc.property(history, (said) => {
				const flight = merged(...said);
				const back = unpackReports(packReports(flight), flight);
				expect(back.map((report, place) => sameFields(report, flight.reports[place]))).toEqual(
					flight.reports.map(() => true),
				);
			}),
			settings,
		);
	});

	test("a timetable and the boards at both ends give one result in any order", () => {
		const plan = optional({ gate: fc.constant("Z1"), terminal: fc.constant("3"), belt: fc.constant("9") });
		const boards = fc.tuple(
			plan.map(timetable),
			fc
				.tuple(fc.constantFrom("10:00", "11:00"), phase, optional(departure))
				.map(([time, phase, more]) => ["fra", record("LH400 FRA-JFK", time, null, { phase, ...more })]),
			fc
				.tuple(fc.constantFrom("18:00", "19:00"), phase, optional(arrival))
				.map(([time, phase, more]) => ["jfk", record("LH400 FRA-JFK", null, time, { phase, ...more })]),
		);
		const orders = boards.chain((said) => fc.tuple(fc.constant(said), fc.shuffledSubarray(said, { minLength: 3 })));
		fc.assert(
			fc.property(orders, ([one, other]) => {
				const [a, b] = [one, other].map((said) => ({ ...merged(...said), previousGate: null }));
				expect(looksAlike(a, b)).toBe(true);
			}),
			settings,
		);
	});
});
