import { id as uuid } from "@flight-planner/core/api/fields";
import { compactNumber, parseFlightNumber } from "@flight-planner/core/flights/numbers";
import { PHASES } from "@flight-planner/core/flights/types";
import { directory } from "@flight-planner/core/reference/bundled";
import { addDays, DAY, HOUR, MINUTE, toMs } from "@flight-planner/core/time/units";
import { localTimeOf } from "@flight-planner/core/time/zones";
import fc from "fast-check";
import { expect, test } from "vitest";

import { WELL_KNOWN } from "./familiar";
import { idOf, legWithId } from "./ids";
import { legDate, legsDue, legsLeavingOn, legsOn } from "./legs";
import { sampleFlight } from "./progress";
import { buildWorld } from "./world";

const world = await buildWorld();
const services = [...new Set(world.byNumber.values())];
const DAY_START = toMs("2027-07-17T00:00:00Z");
const leaving = (id) =>
	world.byAirport.get(id).flatMap((service) => legsDue(service, id, "departures", DAY_START, DAY_START + DAY));

const oneOf = (list) => fc.nat(list.length - 1).map((at) => list[at]);
const anyLeg = fc
	.tuple(fc.oneof(oneOf(services), oneOf(services.filter(({ stops }) => stops.length > 2))), fc.nat(1500), fc.nat(1))
	.map(([service, days, index]) => legsOn(service, addDays("2026-01-01", days)).at(-index))
	.filter(Boolean);
const always = (check) => fc.assert(fc.property(anyLeg, check), { seed: 7, numRuns: 1000 });

test("every scheduled airport has flights, a hub several hundred a day", () => {
	expect(directory.airports().filter(({ id, scheduled }) => scheduled && !world.byAirport.has(id))).toEqual([]);
	expect(leaving("FRA").length).toSatisfy((count) => count > 300 && count < 900);
	expect(leaving("BRR").length).toBeLessThan(10);
	expect(leaving("KTW").some(({ service }) => service.charter)).toBe(true);
});

test("every number is well formed and of a real airline", () => {
	const unsound = [...world.byNumber.keys()].filter((number) => {
		const parsed = parseFlightNumber(number, directory);
		return compactNumber(parsed) !== number || !directory.airline(parsed.carrierCode);
	});
	expect(unsound).toEqual([]);
});

test.each(WELL_KNOWN)("%s flies %s at %s", (number, stops, leaves) => {
	const legs = legsOn(world.byNumber.get(number.replace(" ", "")), "2027-03-28");
	expect([legs[0].from.id, ...legs.map(({ to }) => to.id)].join(" ")).toBe(stops);
	expect(localTimeOf(sampleFlight(legs[0], 0).schedDep, legs[0].from.airport.timeZone)).toBe(leaves);
});

test("a flight is the same on both boards, by each number and by id", () => {
	always((leg) => {
		const { service, from, to, depMs, arrMs } = leg;
		const id = uuid.parse(idOf(leg));
		expect(legsDue(service, from.id, "departures", depMs, depMs + 1).map(idOf)).toEqual([id]);
		expect(legsDue(service, to.id, "arrivals", arrMs, arrMs + 1).map(idOf)).toEqual([id]);
		for (const number of [compactNumber(service), ...service.codeshares]) {
			expect(legsLeavingOn(world.byNumber.get(number), legDate(leg)).map(idOf)).toContain(id);
		}
		expect(idOf(legWithId(world, id))).toBe(id);
	});
});

test("a flight only moves forward, from scheduled to landed or cancelled", () => {
	always((leg) => {
		const times = [-240, -150, -60, -30, -5, 10, 60, 200, 1500].map((minutes) => leg.depMs + minutes * MINUTE);
		const states = times.map((ms) => sampleFlight(leg, ms));
		const steps = states.map(({ phase }) => PHASES.indexOf(phase));
		expect(steps).toEqual(steps.toSorted());
		expect(states[0].status).toBe("scheduled");
		const { phase, actDep, actArr } = states.at(-1);
		expect(phase === "cancelled" || (phase === "landed" && actArr > actDep)).toBe(true);
	});
});

test("a hub's day holds delays, gate changes, cancellations and codeshares", () => {
	const day = leaving("FRA").map((leg) => sampleFlight(leg, leg.depMs - HOUR / 2));
	const share = (holds) => day.filter(holds).length / day.length;
	for (const holds of [
		(f) => f.estDep,
		(f) => f.previousGate,
		(f) => f.phase === "cancelled",
		(f) => f.codeshares.length,
	]) {
		expect(share(holds)).toSatisfy((part) => part > 0 && part < 0.5);
	}
});
