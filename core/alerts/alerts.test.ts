import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { DEFAULT_SETTINGS } from "../account/types";
import { directory } from "../reference/bundled";
import { addMinutes, toMs } from "../time/units";
import { completeTrip } from "../trips/complete";
import { manualFlightOf } from "../trips/manual";
import { NO_OFFSETS } from "../trips/windows";
import { ALERT_PHRASES } from "../words/alerts";
import { LANGUAGES } from "../words/languages";
import { decide } from "./decide";
import { isPushed } from "./news";
import { nextPollAt } from "./polling";
import { changesBetween, snapshotOf } from "./snapshot";
import { toldOf } from "./told";
import { wordAlert } from "./wording";

const TICKET = {
	flightNumber: "E4 7431",
	date: "2027-07-17",
	from: "LGW",
	to: "AYT",
	departure: "05:40",
	arrival: "11:55",
};
const FLIGHT = { ...manualFlightOf(TICKET, directory, "f"), source: "provider", phase: "scheduled" };
const at = (minutes) => addMinutes(FLIGHT.schedDep, minutes);
const late = (minutes) => ({ estDep: at(minutes) });
const PLAN = { travelMin: 45, bufferMin: 15, reminderSet: true, homeTimeZone: "Europe/London" };

const tripOn = (flight, seen, leavePlan, hasCheckedBag) => {
	const [depAirport, arrAirport] = ["LGW", "AYT"].map(directory.airport);
	const person = { hasCheckedBag, checkedIn: true, freeTimeMin: 0, leavePlan };
	return completeTrip({ flight, delayConfirmed: seen.delayConfirmed, depAirport, arrAirport, ...person }, NO_OFFSETS);
};

/** Polls a flight through some states. Each is the flight's difference from its timetable, and may set `now`. */
function replay(states, { plan = null, bag = false } = {}) {
	let seen = snapshotOf(FLIGHT, null);
	let traveller = { told: toldOf(FLIGHT, false), leaveNowAt: null };
	return states.map(({ now = at(-600), ...state }) => {
		const flight = { ...FLIGHT, ...state };
		const before = seen;
		seen = snapshotOf(flight, before);
		const trip = tripOn(flight, seen, plan, bag);
		const decision = decide(trip, traveller, now);
		traveller = decision.traveller;
		return { ...decision, trip, now, events: changesBetween(before, seen) };
	});
}
const said = (...given) => replay(...given).map(({ news }) => news.map(({ about }) => about).join(" "));

describe("what is worth an alert", () => {
	const cancelled = { phase: "cancelled" };
	test.each([
		["estimates count from the last one told", [14, 15, 29, 30, 16, 15].map(late), ",estimate,,estimate,,estimate"],
		["leaving early", [20, -5, -15, -20].map(late), "estimate,estimate,estimate,"],
		["a cleared estimate", [late(40), {}], "estimate,estimate"],
		["a gate that goes blank", [{ gate: "A5" }, {}, { gate: "A5" }, { gate: "B12" }], "gate,,,gate"],
		["arrival drift", [{ estArr: at(400) }], ""],
		["a retiming by a minute", [{ schedDep: at(1) }], "retimed"],
		["a retiming that makes a delay official", [late(40), { schedDep: at(40) }], "estimate,retimed"],
		["changes while cancelled", [cancelled, { ...cancelled, gate: "1" }, { gate: "1" }], "cancelled,,reinstated gate"],
		["a withdrawn flight", [{ withdrawn: true }, { withdrawn: true, ...cancelled }], "withdrawn,cancelled"],
		["changes after take-off", [{ phase: "departed" }, { phase: "departed", gate: "1", ...late(50) }], "departed,"],
		["a gate change found at take-off", [{ gate: "D22" }, { gate: "D20", phase: "departed" }], "gate,gate departed"],
		["a diversion", [{ phase: "diverted" }, { phase: "diverted", divertedTo: "DLM" }], "diverted,diverted"],
	])("%s", (_case, states, expected) => expect(said(states).join()).toBe(expected));

	test("a small move that puts the leave time in the past says Leave now", () => {
		const now = at(-112);
		expect(said([late(40), { ...late(35), now }], { plan: PLAN })[1]).toBe("leaveNow leave");
	});

	test("someone already on their way is not told to leave", () => {
		const now = at(-30);
		expect(
			said(
				[
					{ ...late(40), now },
					{ ...late(50), now },
				],
				{ plan: PLAN, bag: true },
			),
		).toEqual(["estimate", ""]);
	});

	test("a reinstated flight's reminder is given by the server, as the phone has cleared it", () => {
		expect(said([cancelled, {}, { now: at(-150) }], { plan: PLAN })).toEqual(["cancelled", "reinstated", "leaveNow"]);
	});
});

test("a silent push follows each move of a reminder, however small, and no other change", () => {
	const silent = (options) => replay([10, 40, 41].map(late), options).map(({ silentPush }) => silentPush);
	expect(silent({ plan: PLAN })).toEqual([false, true, true]);
	expect(silent({ plan: PLAN, bag: true })).toEqual([false, false, false]);
});

test.each([
	[{ terminal: "S" }, "notifyGate"],
	[{ phase: "diverted" }, "notifyCancel"],
	[{ schedDep: at(30) }, "notifyDelay"],
	[{ phase: "boarding" }, "notifyTimers"],
])("%j is muted by %s", (state, toggle) => {
	const [{ news, trip }] = replay([state], { plan: PLAN, bag: true });
	expect(isPushed(news, DEFAULT_SETTINGS, trip)).toBe(true);
	expect(isPushed(news, { ...DEFAULT_SETTINGS, [toggle]: false }, trip)).toBe(false);
});

test("an alert marks a sample, the next day and the time at home in another zone", () => {
	const plan = { ...PLAN, homeTimeZone: "Europe/Paris" };
	const [{ news, trip, now }] = replay([{ ...late(1110), sample: true }], { plan });
	expect(wordAlert(news, trip, { language: "en", use24h: true }, now)).toEqual({
		title: "Sample · E4 7431 to Antalya: delayed",
		body: "Now departs at 00:10 BST +1 (was 05:40 BST), 18 h 30 min late. Leave home at 21:40 BST (22:40 CEST at home) instead of 03:10 BST.",
	});
});

test("every translation has the slots of its English phrase", () => {
	const slots = (language) => Object.values(ALERT_PHRASES[language]).map((phrase) => phrase.match(/\{\w+\}/g)?.sort());
	for (const language of LANGUAGES) expect(slots(language)).toEqual(slots("en"));
});

test("whatever a feed does, nothing is said twice, nobody is left a threshold behind, and every slot is filled", () => {
	const state = fc.record(
		{
			schedDep: fc.constantFrom(at(0), at(90), at(-1500)),
			estDep: fc.integer({ min: -60, max: 200 }).map(at),
			gate: fc.constantFrom("A5", "B12"),
			phase: fc.constantFrom("checkin_open", "boarding", "departed", "landed", "cancelled", "diverted", "unknown"),
			withdrawn: fc.boolean(),
			now: fc.integer({ min: -300, max: 30 }).map(at),
		},
		{ requiredKeys: [] },
	);
	const check = (states, bag, language) => {
		for (const { trip, traveller, news, now } of replay(states, { plan: PLAN, bag })) {
			expect(decide(trip, traveller, now)).toEqual({ news: [], silentPush: false, traveller });
			const { title, body } = wordAlert(news, trip, { language, use24h: bag }, now);
			expect(title + body).not.toMatch(/[{}]|undefined|\bnull\b|NaN/);
			const { phase, withdrawn, estDep, schedDep } = trip.flight;
			if (withdrawn || !["scheduled", "boarding"].includes(phase)) continue;
			expect(Math.abs(toMs(traveller.told.estimate) - toMs(estDep ?? schedDep))).toBeLessThan(15 * 60_000);
		}
	};
	fc.assert(fc.property(fc.array(state), fc.boolean(), fc.constantFrom(...LANGUAGES), check), {
		seed: 7,
		numRuns: 400,
	});
});

test("each change is one event, and a retiming does not also withdraw the delay", () => {
	const events = replay([late(5), late(5), {}, late(40), { schedDep: at(60) }]).map((poll) => poll.events);
	expect(events).toEqual([
		[{ type: "delay", oldValue: at(0), newValue: at(5) }],
		[],
		[{ type: "delay", oldValue: at(5), newValue: at(0) }],
		[{ type: "delay", oldValue: at(0), newValue: at(40) }],
		[{ type: "schedule_change", oldValue: at(0), newValue: at(60) }],
	]);
});

test.each([
	["two days ahead", {}, -2880, 30],
	["as the last day begins", {}, -1450, 10],
	["within a day", {}, -1440, 5],
	["within three hours", {}, -180, 2],
	["delayed", late(300), -170, 2],
	["brought forward", late(-60), -230, 2],
	["in the air", { phase: "departed" }, 100, 2],
	["landed", { phase: "landed" }, 260, null],
	["cancelled, before its time", { phase: "cancelled" }, -60, 2],
	["cancelled, at its time", { phase: "cancelled" }, 0, null],
	["silent for 12 hours after arrival", {}, 255 + 720, null],
	["so late that it has not left 12 hours after arrival", late(1100), 1000, 2],
])("the next poll of a flight %s", (_case, state, now, wait) => {
	expect(nextPollAt({ ...FLIGHT, ...state }, toMs(at(now)))).toBe(wait && at(now + wait));
});
