import { expect, test } from "vitest";

import { flightAt, rowsOf } from "../testing/board-rows";
import { at } from "../testing/records";
import { glanceOf } from "./glance";

const span = { from: at("10:00"), to: at("13:00") };

test("share on time, median delay and cancellations, by hour", () => {
	const rows = rowsOf([
		flightAt("BA1 LHR-JFK", "08:00", { estDep: at("11:00") }),
		flightAt("BA2 LHR-JFK", "10:00", { estDep: at("10:14") }),
		flightAt("BA3 LHR-JFK", "10:30", { estDep: at("10:50") }),
		flightAt("BA4 LHR-JFK", "12:00", { estDep: at("12:40") }),
		flightAt("BA5 LHR-JFK", "12:10", { phase: "cancelled" }),
		flightAt("BA6 LHR-JFK", "12:20"),
		flightAt("BA7 LHR-JFK", "12:30", { live: false }),
	]);
	expect(glanceOf(rows, span)).toMatchObject({
		onTimePercent: 33,
		typicalDelayMin: 40,
		cancelled: 1,
		hours: [
			{ flights: 3, delayed: 2, cancelled: 0 },
			{ flights: 0, delayed: 0, cancelled: 0 },
			{ flights: 4, delayed: 1, cancelled: 1 },
		],
	});
	expect(glanceOf(rows.slice(1), span).typicalDelayMin).toBe(30);
});

test("a timetable has no share on time", () => {
	const rows = rowsOf([flightAt("BA1 LHR-JFK", "10:00", { live: false })]);
	expect(glanceOf(rows, span)).toMatchObject({ onTimePercent: null, typicalDelayMin: null });
});
