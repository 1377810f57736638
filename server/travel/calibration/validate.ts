/* Scores an estimator on rides that it was not fitted to. */
import { MINUTE, toInstant } from "@flight-planner/core/time/units";
import { localDateOf } from "@flight-planner/core/time/zones";

import { driveMinutes, hourFactor } from "../drive";
import { latestDrive } from "../taxi";
import { fitTaxiModel } from "./fit";
import type { Ride } from "./rides";
import { mean, quantile } from "./statistics";

const FOLDS = 10;

/** Learns from some rides, and then gives the minutes to allow for any other. */
export type Estimator = (training: Ride[]) => (ride: Ride) => number;
export type Trial = { ride: Ride; allowed: number };

/** `slack` is the mean of the minutes to spare, where a late ride has none. */
export function score(trials: Trial[]): { rides: number; covered: number; slack: number } {
	const spare = trials.map(({ ride, allowed }) => allowed - ride.minutes);
	return {
		rides: trials.length,
		covered: mean(spare.map((minutes) => Number(minutes >= 0))),
		slack: mean(spare.map((minutes) => Math.max(0, minutes))),
	};
}

export function holdOut(rides: Ride[], estimator: Estimator, held: (ride: Ride, index: number) => boolean): Trial[] {
	const allow = estimator(rides.filter((ride, index) => !held(ride, index)));
	return rides.filter(held).map((ride) => ({ ride, allowed: allow(ride) }));
}

/** All rides of one date fall in one fold, so that a day's weather cannot pass from training to test. */
export function crossValidate(rides: Ride[], estimator: Estimator): Trial[] {
	const dateOf = (ride: Ride) => localDateOf(toInstant(ride.startMs), ride.airport.timeZone);
	const dates = [...new Set(rides.map(dateOf))].sort();
	const folds = rides.map((ride) => dates.indexOf(dateOf(ride)) % FOLDS);
	return Array.from({ length: FOLDS }, (_, fold) => holdOut(rides, estimator, (_, at) => folds[at] === fold)).flat();
}

/** Our model, told when the ride started. */
export const byStart: Estimator = (training) => {
	const model = fitTaxiModel(training);
	return (ride) => Math.ceil(driveMinutes(model, ride).cautious);
};

/** Our model as the planner asks it: told only when the ride had to end. */
export const byArrival: Estimator = (training) => {
	const model = fitTaxiModel(training);
	return (ride) => latestDrive({ ...ride, arriveMs: ride.startMs + ride.minutes * MINUTE }, model).cautious;
};

/** A baseline's typical time, multiplied so that it covers 95% of the training rides. */
const padded = (training: Ride[], typical: (ride: Ride) => number) => {
	const ratios = training.map((ride) => ride.minutes / typical(ride));
	const factor = quantile(ratios, 0.95);
	return (ride: Ride) => typical(ride) * factor;
};

/** 1.3 times the straight line at 40 km/h. */
export const steadySpeed: Estimator = (training) => padded(training, ({ km }) => ((km * 1.3) / 40) * 60);

/** A power of the distance times an hour-of-week factor. */
export const distanceAndHour: Estimator = (training) => {
	const model = fitTaxiModel(training);
	return padded(training, (ride) => model.scale * ride.km ** model.power * hourFactor(model, ride));
};
