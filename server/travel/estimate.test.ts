import { directory } from "@flight-planner/core/reference/bundled";
import { addMinutes, toMs } from "@flight-planner/core/time/units";
import { instantsAt } from "@flight-planner/core/time/zones";
import { bestMode } from "@flight-planner/core/travel/best";
import fc from "fast-check";
import { expect, test } from "vitest";

import { driveMinutes } from "./drive";
import { estimateModes } from "./estimate";
import { localHour } from "./local-hour";
import { taxiModel } from "./taxi";

const PADDINGTON = { lat: 51.516, lon: -0.176 };
const BRISTOL = { lat: 51.455, lon: -2.597 };
const WEDNESDAY = "2027-07-14";

const at = (airport, time, date = WEDNESDAY) => instantsAt(date, time, airport.timeZone)[0];
function estimate(code, home, time, date = WEDNESDAY) {
	const airport = directory.airport(code);
	const modes = estimateModes(airport, home, at(airport, time, date));
	return { ...Object.fromEntries(modes.map((mode) => [mode.mode, mode])), modes };
}

test("the rush hour is slower than dawn, and a weekend morning is faster than a weekday's", () => {
	const taxi = (time, date = WEDNESDAY) => estimate("LHR", PADDINGTON, time, date).taxi.typicalMin;
	expect(taxi("18:30")).toBeGreaterThan(taxi("05:30") * 1.5);
	expect(taxi("10:00", "2027-07-18")).toBeLessThan(taxi("10:00") * 0.9);
});

test("the traffic is that at the start of the ride, in the airport's zone", () => {
	const sydney = directory.airport("SYD");
	const home = { lat: sydney.lat + 180 / 111.195, lon: sydney.lon };
	const { taxi } = estimate("SYD", home, "21:00");
	const start = localHour(toMs(addMinutes(at(sydney, "21:00"), -taxi.travelMin)), sydney);
	const typicalAt = (hour) =>
		Math.round(driveMinutes(taxiModel, { hour, weekend: false, km: 180, approach: null }).typical);
	expect(start.hour).toBeCloseTo(21 - taxi.travelMin / 60);
	expect(taxi.typicalMin).toBe(typicalAt(start.hour));
	expect(taxi.typicalMin).toBeGreaterThan(typicalAt(21) + 10);
});

test("Sunday is a workday in Tel Aviv", () => {
	const sunday = Date.parse("2027-07-18T09:00Z");
	expect(["TLV", "LHR"].map((code) => localHour(sunday, directory.airport(code)).weekend)).toEqual([false, true]);
});

test("150 km is driven at motorway speeds", () => {
	const { taxi, transit } = estimate("LHR", BRISTOL, "13:00");
	expect(taxi.typicalMin).toBeGreaterThan(100);
	expect(taxi.typicalMin).toBeLessThan(135);
	expect(taxi.travelMin).toBeLessThan(200);
	expect(transit.travelMin).toBeLessThan(300);
});

test("a home beside the station makes the express the best, by way of that station", () => {
	const { express_train: express, modes } = estimate("LHR", PADDINGTON, "18:00");
	expect(bestMode(modes)).toBe(express);
	expect(express.train).toEqual({ line: "Heathrow Express", station: "London Paddington" });
	expect(express.legs.map(({ kind }) => kind)).toEqual(["walk", "change", "wait", "train", "terminal", "margin"]);
	expect(express.route).toHaveLength(3);
});

test("after the last train only the taxi is recommended, though the express would be quicker", () => {
	const { modes, taxi, express_train: express } = estimate("PVG", directory.expressTrains("PVG")[0], "23:59");
	expect(modes.map(({ reason }) => reason)).toEqual([null, "unknown_at_night", "not_running"]);
	expect(express.travelMin).toBeLessThan(taxi.travelMin);
	expect(bestMode(modes)).toBe(taxi);
});

test.each([
	// The 05:10 from Paddington is at the terminal, cautiously, by 05:38.
	["LHR", "05:37", "not_running"],
	["LHR", "05:38", null],
	["HKG", "01:00", null],
	["HKG", "02:00", "not_running"],
	["STN", "04:30", "unknown_at_night"],
	["STN", "12:00", null],
	["MXP", "02:00", "unknown_at_night"],
	["MXP", "05:00", "not_running"],
])("the express to %s, arriving by %s: %s", (code, time, reason) => {
	expect(estimate(code, directory.expressTrains(code)[0], time).express_train.reason).toBe(reason);
});

test("of two lines the better is offered, and an airport with none offers none", () => {
	for (const train of directory.expressTrains("NRT")) expect(estimate("NRT", train, "13:00").modes).toHaveLength(3);
	expect(estimate("NRT", { lat: 35.711, lon: 139.774 }, "13:00").express_train.train.line).toBe("Keisei Skyliner");
	expect(estimate("KTW", { lat: 50.26, lon: 19.03 }, "13:00").modes.map(({ mode }) => mode)).toEqual([
		"taxi",
		"transit",
	]);
});

test("a home known only by its city adds to the cautious time alone", () => {
	const [exact, vague] = [0, 10].map((radiusKm) => estimate("LHR", { ...PADDINGTON, radiusKm }, "13:00").taxi);
	expect([vague.travelMin - exact.travelMin, vague.typicalMin - exact.typicalMin]).toEqual([15, 0]);
});

test("every journey within reach gives minutes that add up and can be saved", () => {
	const airport = fc.oneof(
		fc.constantFrom(...directory.airports()),
		fc.constantFrom("LHR", "JFK", "NRT", "TVU").map(directory.airport),
	);
	const offset = fc.double({ min: -6.3, max: 6.3, noNaN: true });
	const minute = fc.integer({ min: 0, max: 525_600 });
	fc.assert(
		fc.property(airport, offset, offset, minute, (to, north, east, minutes) => {
			const home = { lat: Math.min(90, to.lat + north), lon: to.lon + east, radiusKm: 25 };
			const modes = estimateModes(to, home, addMinutes("2027-01-01T00:00:00.000Z", minutes));
			expect(modes[0].available).toBe(true);
			for (const { legs, travelMin, typicalMin } of modes) {
				expect(legs.reduce((sum, leg) => sum + leg.minutes, 0)).toBe(travelMin);
				expect(Number.isInteger(typicalMin) && typicalMin >= 1 && typicalMin < travelMin && travelMin <= 1440).toBe(
					true,
				);
			}
		}),
		{ seed: 1, numRuns: 500 },
	);
});

test("whoever must arrive later never has to leave earlier", () => {
	const airport = directory.airport("LHR");
	const leaving = (minutes) => {
		const arrival = addMinutes("2027-03-25T00:00:00.000Z", minutes);
		return addMinutes(arrival, -estimateModes(airport, BRISTOL, arrival)[0].travelMin);
	};
	const times = Array.from({ length: 800 }, (_, step) => leaving(step * 9));
	expect(times).toEqual([...times].sort());
});
