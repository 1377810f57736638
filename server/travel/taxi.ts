import { distanceKm } from "@flight-planner/core/reference/distance";
import type { Airport, Position } from "@flight-planner/core/reference/types";
import { MINUTE } from "@flight-planner/core/time/units";

import fitted from "./data/taxi-model.json";
import { approachOf, driveMinutes, type Minutes, motorwayMin, type TaxiModel } from "./drive";
import { type Journey, step } from "./journey";
import { localHour } from "./local-hour";

export const taxiModel: TaxiModel = fitted;

type Ride = { airport: Airport; km: number; approach: string | null; arriveMs: number };

/** The traffic that counts is that at the start, which depends on the answer: this finds the latest start that does. */
export function latestDrive({ airport, km, approach, arriveMs }: Ride, model = taxiModel): Minutes {
	for (let allowed = Math.ceil(motorwayMin(km)); ; allowed++) {
		const start = localHour(arriveMs - allowed * MINUTE, airport);
		const { typical, cautious } = driveMinutes(model, { ...start, km, approach });
		if (cautious <= allowed) return { typical, cautious: allowed };
	}
}

export function byTaxi(airport: Airport, home: Position, arriveMs: number): Journey {
	const ride = { airport, km: distanceKm(home, airport), approach: approachOf(airport, home), arriveMs };
	const { typical, cautious } = latestDrive(ride);
	return { mode: "taxi", steps: [step("drive", typical, cautious)], reason: null, train: null };
}
