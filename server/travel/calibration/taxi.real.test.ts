import { realData } from "@flight-planner/core/testing/real-data";
import { expect, test } from "vitest";

import { taxiModel } from "../taxi";
import { fitTaxiModel } from "./fit";
import { readRides } from "./rides";
import { byArrival, byStart, crossValidate, distanceAndHour, holdOut, score, steadySpeed } from "./validate";

const rides = readRides(realData("rides/rides-calibrate.csv"));

test("the shipped model is the fit to all the rides", () => {
	expect(taxiModel).toEqual(fitTaxiModel(rides));
});

test.each([
	["start", byStart],
	["arrival", byArrival],
])("cross-validated by %s, 95 in 100 rides fit, with at most 15 minutes of mean slack", (_, estimator) => {
	const result = score(crossValidate(rides, estimator));
	expect(result.rides).toBe(1887);
	expect(result.covered).toBeGreaterThanOrEqual(0.95);
	expect(result.slack).toBeLessThanOrEqual(15);
});

test.each([
	["America/New_York", 1581],
	["America/Chicago", 306],
])("fitted without %s, it still covers 95 in 100 of the rides there", (zone, count) => {
	for (const estimator of [byStart, byArrival]) {
		const result = score(holdOut(rides, estimator, ({ airport }) => airport.timeZone === zone));
		expect(result.rides).toBe(count);
		expect(result.covered).toBeGreaterThanOrEqual(0.95);
	}
});

test("it covers more rides with less slack than either baseline", () => {
	const ours = score(crossValidate(rides, byStart));
	for (const baseline of [distanceAndHour, steadySpeed]) {
		const theirs = score(crossValidate(rides, baseline));
		expect(ours.covered).toBeGreaterThan(theirs.covered);
		expect(ours.slack).toBeLessThan(theirs.slack);
	}
});
