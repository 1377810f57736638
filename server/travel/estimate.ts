import { directory } from "@flight-planner/core/reference/bundled";
import { distanceKm } from "@flight-planner/core/reference/distance";
import type { Airport, Position } from "@flight-planner/core/reference/types";
import { type Instant, toMs } from "@flight-planner/core/time/units";
import { bestMode } from "@flight-planner/core/travel/best";
import { MAX_HOME_DISTANCE_KM } from "@flight-planner/core/travel/limits";
import type { Leg, ModeEstimate, Origin } from "@flight-planner/core/travel/types";

import { Refusal } from "../http/refusal";
import { type Journey, total } from "./journey";
import { byExpress, byTransit } from "./rail";
import { byTaxi } from "./taxi";

/** What each further kilometre across a city costs, by road or by rail. */
const CROSS_TOWN_MIN_PER_KM = 1.5;

const pointOf = ({ lat, lon }: Position): Position => ({ lat, lon });

function describe({ mode, reason, steps, train }: Journey, home: Origin, airport: Airport): ModeEstimate {
	const typicalMin = total(steps, "typical");
	const cautiousMin = total(steps, "cautious");
	const vagueMin = Math.ceil((home.radiusKm ?? 0) * CROSS_TOWN_MIN_PER_KM);
	const legs: Leg[] = [
		...steps.map(({ kind, typical }) => ({ kind, minutes: typical })),
		{ kind: "margin", minutes: cautiousMin - typicalMin },
		{ kind: "vague", minutes: vagueMin },
	];
	return {
		mode,
		available: reason === null,
		reason,
		typicalMin,
		travelMin: cautiousMin + vagueMin,
		legs: legs.filter(({ minutes }) => minutes > 0),
		route: [home, ...(train ? [train] : []), airport].map(pointOf),
		train: train && { line: train.line, station: train.station },
	};
}

/** Taxi, public transport and, where the airport has any, its best express train. */
export function estimateModes(airport: Airport, home: Origin, arriveBy: Instant): ModeEstimate[] {
	const km = distanceKm(home, airport);
	if (km > MAX_HOME_DISTANCE_KM) {
		const message = `That home is ${Math.round(km)} km from ${airport.name}, too far to plan by road or rail`;
		throw new Refusal(422, "home_too_far", message);
	}
	const arriveMs = toMs(arriveBy);
	const estimate = (journey: Journey) => describe(journey, home, airport);
	const trains = directory.expressTrains(airport.id).map((line) => estimate(byExpress(airport, home, arriveMs, line)));
	const express = bestMode(trains) ?? trains[0];
	return [
		estimate(byTaxi(airport, home, arriveMs)),
		estimate(byTransit(airport, home, arriveMs)),
		...(express ? [express] : []),
	];
}
