import { expect, test } from "vitest";

import { directory } from "../reference/bundled";
import { flightAt, rowsOf, ZONE } from "../testing/board-rows";
import { at } from "../testing/records";
import { punctuality, rowMaker } from "./rows";

test("a multi-leg flight is listed under where it ends, or where it began", () => {
	const flight = flightAt("BA15 LHR-SIN", "10:00", {
		schedArr: at("22:00"),
		earlierStops: ["EDI"],
		laterStops: ["SYD"],
	});
	expect(rowsOf([flight])[0]).toMatchObject({ place: "SYD", via: ["SIN"] });
	expect(rowsOf([flight], "00:00", "arrivals")[0]).toMatchObject({ place: "EDI", via: ["LHR"] });
});

test("a late flight keeps its scheduled place and has not gone until it leaves", () => {
	const late = flightAt("BA1 LHR-JFK", "10:00", { estDep: at("12:30") });
	const [first, second] = rowsOf([flightAt("BA2 LHR-JFK", "11:00", { phase: "departed" }), late], "12:00");
	expect(first).toMatchObject({
		flight: late,
		revised: at("12:30"),
		delayMin: 150,
		gone: false,
		statuses: ["delayed"],
	});
	expect(second.gone).toBe(true);
	expect(rowsOf([{ ...late, phase: "departed", actDep: at("11:55") }], "12:00")[0].gone).toBe(true);
});

test("a cancelled flight shows no estimate and is not counted as late", () => {
	const [row] = rowsOf([flightAt("BA1 LHR-JFK", "10:00", { estDep: at("12:30"), phase: "cancelled" })]);
	expect(row).toMatchObject({ revised: null, statuses: ["cancelled"] });
});

test("an unchanged flight keeps its row", () => {
	const make = rowMaker({ direction: "departures", zone: ZONE, directory });
	const [a, b] = [flightAt("BA1 LHR-JFK", "10:00"), flightAt("BA2 LHR-JFK", "11:00")];
	const before = make([a, b], at("08:00"));
	const after = make([{ ...b, gate: "B12" }, a], at("08:01"));
	expect(after[0]).toBe(before[0]);
	expect(after[1].flight.gate).toBe("B12");
});

test.each([
	["a reported flight", {}, "09:00", true, "onTime"],
	["a timetable entry", { live: false }, "09:00", true, null],
	["a flight whose feed is down", {}, "09:00", false, null],
	["a flight 10 minutes behind", { estDep: at("10:10") }, "09:00", true, "expected"],
	["a delayed flight", { estDep: at("10:15") }, "09:00", true, null],
	["a flight whose time has passed without news", {}, "10:10", true, null],
])("what is claimed of %s", (_name, more, now, feedUp, claim) => {
	expect(punctuality(rowsOf([flightAt("BA1 LHR-JFK", "10:00", more)], now)[0], feedUp)).toBe(claim);
});
