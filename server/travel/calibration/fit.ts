/* Fits the taxi model in logarithms, one group of factors at a time, until they settle. */
import { cityKm, driveMinutes, hourFactor, motorwayMin, type TaxiModel } from "../drive";
import type { Ride } from "./rides";
import { line, quantile, sum } from "./statistics";

const ROUNDS = 8;
/** An approach with fewer rides is treated like an airport with none. */
const MIN_APPROACH_RIDES = 15;
/** Every factor is drawn towards 1, as if this many ordinary rides had also been seen. */
const PRIOR_RIDES = 2;
/** A ride also counts, by a bell curve of this width, towards the hours beside its own. */
const HOUR_WIDTH = 0.8;
/** The share of the fitted rides that each margin covers. Other cities differ, so theirs is wider. */
const MEASURED_COVER = 0.962;
const UNMEASURED_COVER = 0.98;

type Evidence = { weight: number; log: number };

const rounded = (value: number): number => Number(value.toFixed(3));
const cityMin = (ride: Ride): number => Math.max(1, ride.minutes - motorwayMin(ride.km));
const byDistance = ({ scale, power }: TaxiModel, ride: Ride): number => scale * cityKm(ride.km) ** power;
const byApproach = (model: TaxiModel, ride: Ride): number => model.approaches[ride.approach] ?? 1;

function factorOf(evidence: Evidence[]): number {
	const weights = sum(evidence.map(({ weight }) => weight)) + PRIOR_RIDES;
	return rounded(Math.exp(sum(evidence.map(({ weight, log }) => weight * log)) / weights));
}

function fitDistance(rides: Ride[], model: TaxiModel): Pick<TaxiModel, "scale" | "power"> {
	const { intercept, slope } = line(
		rides.map((ride) => [Math.log(cityKm(ride.km)), Math.log(cityMin(ride) / hourFactor(model, ride))]),
	);
	return { scale: rounded(Math.exp(intercept)), power: rounded(slope) };
}

function fitHours(rides: Ride[], model: TaxiModel, weekend: boolean): number[] {
	const seen = rides
		.filter((ride) => ride.weekend === weekend)
		.map((ride) => ({
			at: ride.hour,
			log: Math.log(cityMin(ride) / byDistance(model, ride) / byApproach(model, ride)),
		}));
	return Array.from({ length: 24 }, (_, hour) =>
		factorOf(
			seen.map(({ at, log }) => {
				const apart = Math.min(Math.abs(at - hour), 24 - Math.abs(at - hour));
				return { weight: Math.exp(-((apart / HOUR_WIDTH) ** 2) / 2), log };
			}),
		),
	);
}

function fitApproaches(rides: Ride[], model: TaxiModel): TaxiModel["approaches"] {
	const names = [...new Set(rides.map(({ approach }) => approach))].sort();
	return Object.fromEntries(
		names.flatMap((name) => {
			const evidence = rides
				.filter(({ approach }) => approach === name)
				.map((ride) => ({
					weight: 1,
					log: Math.log(cityMin(ride) / byDistance(model, ride) / hourFactor(model, ride)),
				}));
			return evidence.length < MIN_APPROACH_RIDES ? [] : [[name, factorOf(evidence)]];
		}),
	);
}

/** The spread at which `share` of the rides end within the cautious estimate. */
function fitSpread(rides: Ride[], model: TaxiModel, share: number): number {
	const cautious = (ride: Ride, spread: number) =>
		driveMinutes({ ...model, measuredSpread: spread, unmeasuredSpread: spread }, ride).cautious;
	const needed = rides.map((ride) => (ride.minutes - cautious(ride, 0)) / (cautious(ride, 1) - cautious(ride, 0)));
	return rounded(quantile(needed, share));
}

export function fitTaxiModel(rides: Ride[]): TaxiModel {
	const flat = Array<number>(24).fill(1);
	const spreads = { measuredSpread: 0, unmeasuredSpread: 0 };
	const model: TaxiModel = { scale: 1, power: 1, weekday: flat, weekend: flat, approaches: {}, ...spreads };
	for (let round = 0; round < ROUNDS; round++) {
		// The distance curve is fitted without the approaches, since it must stand alone at every other airport.
		Object.assign(model, fitDistance(rides, model));
		model.approaches = fitApproaches(rides, model);
		model.weekday = fitHours(rides, model, false);
		model.weekend = fitHours(rides, model, true);
	}
	const measured = rides.filter(({ approach }) => approach in model.approaches);
	return {
		...model,
		measuredSpread: fitSpread(measured, model, MEASURED_COVER),
		unmeasuredSpread: fitSpread(rides, { ...model, approaches: {} }, UNMEASURED_COVER),
	};
}
