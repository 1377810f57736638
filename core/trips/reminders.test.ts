import fc from "fast-check";
import { expect, test } from "vitest";

import { bst, gatwickTrip, PLAN } from "../testing/trips";
import { addDays } from "../time/units";
import { remindersOf } from "./reminders";

const ON = { notifyTimers: true };
const EARLY = "2027-07-01T00:00:00.000Z";
const remindersWith = (facts, settings = ON) =>
	remindersOf([gatwickTrip({ leavePlan: PLAN, ...facts })], settings, EARLY);

test("each deadline and the leave time have a reminder", () => {
	expect(remindersWith({}).map(({ kind, at, deadline }) => [kind, at, deadline])).toEqual([
		["onlineOpen", bst("05:40", "2027-07-16"), bst("03:40")],
		["onlineClose", bst("02:40"), bst("03:40")],
		["leave", bst("03:10"), bst("04:10")],
		["deskClose", bst("04:10"), bst("04:40")],
	]);
});

test.each([
	["checked in", { checkedIn: true }, ON, ["leave", "deskClose"]],
	["checked in without a bag", { checkedIn: true, hasCheckedBag: false }, ON, ["leave"]],
	["timers off", {}, { notifyTimers: false }, ["leave"]],
	[
		"a charter with the leave reminder off",
		{ flight: { isCharter: true }, leavePlan: { ...PLAN, reminderSet: false } },
		ON,
		["deskClose"],
	],
	["cancelled", { flight: { phase: "cancelled" } }, ON, []],
	["withdrawn", { flight: { withdrawn: true } }, ON, []],
	["departed", { flight: { phase: "departed" } }, ON, []],
])("%s", (_name, facts, settings, kinds) => {
	expect(remindersWith(facts, settings).map(({ kind }) => kind)).toEqual(kinds);
});

test("in a delay, a traveller with a bag is reminded in time for the desk", () => {
	const late = { flight: { estDep: bst("06:20") }, delayConfirmed: true, checkedIn: true };
	expect(remindersWith(late)[0]).toMatchObject({ kind: "leave", at: bst("03:10") });
	expect(remindersWith({ ...late, hasCheckedBag: false })[0]).toMatchObject({ kind: "leave", at: bst("03:50") });
});

test("however many trips there are, the soonest 64 are kept", () => {
	const check = (days) => {
		const trips = days.map((day) => gatwickTrip({ date: addDays("2027-06-20", day), leavePlan: PLAN }));
		const all = trips.flatMap((trip) => remindersOf([trip], ON, EARLY).map(({ at }) => at)).sort();
		expect(remindersOf(trips, ON, EARLY).map(({ at }) => at)).toEqual(all.slice(0, 64));
		expect(all.every((at) => at > EARLY)).toBe(true);
	};
	fc.assert(fc.property(fc.array(fc.nat(200), { maxLength: 60, size: "max" }), check), { seed: 1, numRuns: 40 });
});
