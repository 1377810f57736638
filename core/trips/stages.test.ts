import fc from "fast-check";
import { expect, test } from "vitest";

import { PHASES } from "../flights/types";
import { bst, gatwickTrip, PLAN } from "../testing/trips";
import { addMinutes } from "../time/units";
import { splitTrips } from "./milestones";
import { nextStep } from "./next-step";
import { progressOf, STAGE_IDS, stagesOf } from "./stages";

const currentOf = (trip, now) => stagesOf(trip, now).find(({ state }) => state === "current")?.id;
const late = { flight: { estDep: bst("06:20") }, delayConfirmed: true, leavePlan: PLAN };

test.each([
	[bst("05:00", "2027-07-16"), "online", "onlineOpen", bst("05:40", "2027-07-16")],
	[bst("01:00"), "online", "leave", bst("03:10")],
	[bst("03:10"), "airport", "onlineClose", bst("03:40")],
	[bst("03:50"), "airport", "airport", bst("04:10")],
	[bst("04:10"), "desk", "deskClose", bst("04:40")],
	[bst("04:40"), "security", "boarding", bst("05:00")],
	[bst("05:00"), "boarding", "gateClose", bst("05:25")],
	[bst("05:30"), "departure", "departure", bst("05:40")],
])("at %s the stage is %s and the next timer %s", (now, stage, kind, at) => {
	const trip = gatwickTrip({ leavePlan: PLAN });
	expect(currentOf(trip, now)).toBe(stage);
	expect(nextStep(trip, now)).toMatchObject({ kind, at });
});

test("a delay moves boarding, but neither the desk nor the leave time of someone who needs it", () => {
	const stages = Object.fromEntries(stagesOf(gatwickTrip(late), bst("01:00")).map((stage) => [stage.id, stage]));
	expect([stages.leave.at, stages.desk.until, stages.boarding.at]).toEqual(
		["03:10", "04:40", "05:40"].map((time) => bst(time)),
	);
	expect(stages.departure).toMatchObject({ at: bst("06:20"), estimated: true });
	expect(stages.arrival).toMatchObject({ at: bst("10:40"), estimated: true });
	expect(nextStep(gatwickTrip({ ...late, checkedIn: true, hasCheckedBag: false }), bst("01:00")).at).toBe(bst("03:50"));
});

test("the clock takes a manual flight into the air, but only the feed a live one", () => {
	expect(currentOf(gatwickTrip({ flight: { live: false, phase: "unknown" } }), bst("07:00"))).toBe("arrival");
	expect(currentOf(gatwickTrip(), bst("07:00"))).toBe("departure");
	expect(splitTrips([gatwickTrip()], bst("13:00")).upcoming).toHaveLength(1);
	expect(splitTrips([gatwickTrip({ flight: { phase: "landed" } })], bst("13:00")).past).toHaveLength(1);
});

test("a charter is given no online window", () => {
	const trip = gatwickTrip({ flight: { isCharter: true } });
	expect(stagesOf(trip, bst("01:00"))[0]).toMatchObject({ at: null, until: null, state: "skipped" });
	expect(nextStep(trip, bst("01:00")).kind).toBe("deskOpen");
});

test("for any trip: one current stage at most, no timer in the past, and nothing personal when shared", () => {
	const personal = fc.record({
		checkedIn: fc.boolean(),
		hasCheckedBag: fc.boolean(),
		leavePlan: fc.constantFrom(null, PLAN),
	});
	const flights = fc.record({
		phase: fc.constantFrom(...PHASES),
		live: fc.boolean(),
		isCharter: fc.boolean(),
		estDep: fc.integer({ min: -60, max: 600 }).map((minutes) => addMinutes(bst("05:40"), minutes)),
	});
	const check = (own, flight, minutes, step) => {
		const now = addMinutes(bst("05:40"), minutes);
		const trip = gatwickTrip({ ...own, flight });
		const stages = stagesOf(trip, now);
		const next = nextStep(trip, now);
		expect(stages.map(({ id }) => id)).toEqual(STAGE_IDS);
		expect(stages.filter(({ state }) => state === "current").length).toBeLessThanOrEqual(
			flight.phase === "cancelled" ? 0 : 1,
		);
		expect(next === null || next.at > now).toBe(true);
		const later = addMinutes(now, step);
		expect(progressOf(stagesOf(trip, later), later)).toBeGreaterThanOrEqual(progressOf(stages, now));
		expect(stagesOf(trip, now, true)).toEqual(stagesOf(gatwickTrip({ flight }), now, true));
	};
	fc.assert(fc.property(personal, flights, fc.integer({ min: -400, max: 1200 }), fc.nat(120), check), {
		seed: 1,
		numRuns: 500,
	});
});
