import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { directory } from "../reference/bundled";
import { addMinutes, minutesBetween } from "../time/units";
import { localTimeOf } from "../time/zones";
import { completeTrip } from "./complete";
import { NO_OFFSETS } from "./windows";

const schedDep = "2027-07-17T04:40:00.000Z";
const local = (instant) => localTimeOf(instant, "Europe/London");

function tripWith({ to = "AYT", rule, overrides, defaults, flight, ...facts } = {}) {
	const checkinRule = { ...NO_OFFSETS, unverified: [], ...rule };
	return completeTrip(
		{
			flight: { schedDep, estDep: null, isCharter: false, ...flight },
			depAirport: directory.airport("LGW"),
			arrAirport: directory.airport(to),
			airline: rule ? { checkin: { domestic: checkinRule, international: checkinRule } } : null,
			overrides: { ...NO_OFFSETS, arriveBeforeMin: null, ...overrides },
			leavePlan: { travelMin: 45, bufferMin: 15 },
			freeTimeMin: 0,
			hasCheckedBag: true,
			checkedIn: false,
			delayConfirmed: false,
			...facts,
		},
		{ ...NO_OFFSETS, ...defaults },
	);
}

const late = (minutes, facts) =>
	tripWith({ flight: { estDep: addMinutes(schedDep, minutes) }, delayConfirmed: true, ...facts });

describe("check-in windows", () => {
	test("an airline's 24 h to 1 h before 10:00 is 10:00 the day before to 09:00", () => {
		const { timers } = tripWith({
			flight: { schedDep: "2027-01-14T10:00:00.000Z" },
			rule: { onlineCheckinOpenH: 24, onlineCheckinCloseH: 1 },
		});
		expect([timers.onlineOpen, timers.onlineClose]).toEqual(["2027-01-13T10:00:00.000Z", "2027-01-14T09:00:00.000Z"]);
	});

	test("the trip's edit comes first, then the airline, the user's default and the typical value", () => {
		const trip = tripWith({
			overrides: { onlineCheckinOpenH: 36 },
			rule: { onlineCheckinOpenH: 48, onlineCheckinCloseH: 1.5 },
			defaults: { onlineCheckinOpenH: 12, onlineCheckinCloseH: 3, airportCheckinOpenMin: 200 },
		});
		expect(trip).toMatchObject({
			onlineCheckinOpenH: 36,
			onlineCheckinCloseH: 1.5,
			airportCheckinOpenMin: 200,
			airportCheckinCloseMin: 60,
		});
		expect(Object.values(trip.offsetOrigins)).toEqual(["trip", "airline", "settings", "typical"]);
		expect(local(trip.timers.onlineClose)).toBe("04:10");
	});

	test("an unverified airline value is used, and called typical", () => {
		const trip = tripWith({ rule: { airportCheckinCloseMin: 40, unverified: ["airportCheckinCloseMin"] } });
		expect([trip.airportCheckinCloseMin, trip.arriveBeforeMin, trip.offsetOrigins.airportCheckinCloseMin]).toEqual([
			40,
			70,
			"typical",
		]);
	});

	test("desks open 120 minutes before a domestic flight and 180 before an international one", () => {
		expect([tripWith({ to: "EDI" }), tripWith()].map(({ timers }) => local(timers.airportOpen))).toEqual([
			"03:40",
			"02:40",
		]);
	});

	test("a charter gets no invented online window", () => {
		expect(tripWith({ flight: { isCharter: true } }).timers).toMatchObject({ onlineOpen: null, onlineClose: null });
		expect(tripWith({ flight: { isCharter: true }, rule: { onlineCheckinOpenH: 48 } }).timers.onlineOpen).toBe(
			"2027-07-15T04:40:00.000Z",
		);
	});

	test("a default deadline before the typical opening moves the opening, not the deadline", () => {
		const trip = tripWith({ to: "EDI", defaults: { airportCheckinCloseMin: 150, onlineCheckinCloseH: 30 } });
		expect(trip).toMatchObject({
			airportCheckinOpenMin: 210,
			airportCheckinCloseMin: 150,
			onlineCheckinOpenH: 31,
			onlineCheckinCloseH: 30,
		});
	});

	test("a delay moves no window", () => {
		expect(late(120).timers).toEqual(tripWith().timers);
	});
});

describe("leaving home for a 05:40 flight", () => {
	const times = ({ leavePlan }) => [leavePlan.leaveAt, leavePlan.leaveBy].map(local);

	test("the desk does not wait for a delay", () => {
		expect(times(tripWith())).toEqual(["03:10", "03:10"]);
		expect(times(late(40))).toEqual(["03:50", "03:10"]);
		expect(times(late(40, { hasCheckedBag: false }))).toEqual(["03:50", "03:10"]);
		expect(times(late(40, { hasCheckedBag: false, checkedIn: true }))).toEqual(["03:50", "03:50"]);
	});

	test("an estimate counts only once a delay is confirmed, and never before the scheduled time", () => {
		expect([late(10, { delayConfirmed: false }), late(10), late(-20)].map((trip) => times(trip)[0])).toEqual([
			"03:10",
			"03:20",
			"03:10",
		]);
	});

	test("whoever needs the desk reaches it 30 minutes before it closes, whatever the delay", () => {
		fc.assert(
			fc.property(fc.nat(600), fc.nat(120), fc.nat(200), fc.nat(120), (delay, freeTimeMin, travelMin, close) => {
				const { leavePlan, timers } = late(delay, {
					freeTimeMin,
					leavePlan: { travelMin, bufferMin: 0 },
					overrides: { airportCheckinCloseMin: close },
				});
				expect(minutesBetween(leavePlan.leaveAt, schedDep)).toBe(close + 30 + freeTimeMin + travelMin - delay);
				expect(minutesBetween(addMinutes(leavePlan.leaveBy, travelMin), timers.airportClose)).toBeGreaterThanOrEqual(
					30,
				);
			}),
			{ seed: 3 },
		);
	});
});
