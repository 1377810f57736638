/* How long a drive takes, given a fitted model. docs/travel-times.md explains the method. */
import type { Airport, Position } from "@flight-planner/core/reference/types";

import type { LocalHour } from "./local-hour";

export type TaxiModel = {
	/** A city drive typically takes `scale * km ** power` minutes, times its hour's factor. */
	scale: number;
	power: number;
	/** A factor for each full hour of the day. */
	weekday: number[];
	weekend: number[];
	/** A factor for each approach to an airport on which enough rides were seen. */
	approaches: Record<string, number>;
	/** The size of the margin on those approaches, and on all others. */
	measuredSpread: number;
	unmeasuredSpread: number;
};

export type Drive = LocalHour & { km: number; approach: string | null };
export type Minutes = { typical: number; cautious: number };

/** The rides behind the model end at about this distance. The rest of a longer drive is taken to be on a motorway. */
const CITY_KM = 25;
/** Roads a fifth longer than the straight line, at 105 km/h. */
const MOTORWAY_MIN_PER_KM = (1.2 * 60) / 105;
const MOTORWAY_MARGIN = 0.25;
/** Delays grow with a ride's length, but partly cancel out. */
const MARGIN_POWER = 0.75;
const COMPASS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];

export const cityKm = (km: number): number => Math.min(Math.max(km, 1), CITY_KM);
export const motorwayMin = (km: number): number => Math.max(0, km - CITY_KM) * MOTORWAY_MIN_PER_KM;
export const marginUnit = (cityMin: number): number => cityMin ** MARGIN_POWER;

/** An airport and the side that a ride comes from, such as "JFK NW". */
export function approachOf(airport: Pick<Airport, "id" | "lat" | "lon">, from: Position): string {
	const east = (from.lon - airport.lon) * Math.cos((airport.lat * Math.PI) / 180);
	const eighths = Math.round((Math.atan2(east, from.lat - airport.lat) / Math.PI) * 4);
	return `${airport.id} ${COMPASS.at(eighths)}`;
}

export function hourFactor(model: Pick<TaxiModel, "weekday" | "weekend">, { hour, weekend }: LocalHour): number {
	const factors = weekend ? model.weekend : model.weekday;
	const whole = Math.floor(hour);
	return (factors[whole] ?? 1) * (1 - (hour - whole)) + (factors[(whole + 1) % 24] ?? 1) * (hour - whole);
}

export function driveMinutes(model: TaxiModel, drive: Drive): Minutes {
	const measured = drive.approach === null ? undefined : model.approaches[drive.approach];
	const city = model.scale * cityKm(drive.km) ** model.power * hourFactor(model, drive) * (measured ?? 1);
	const motorway = motorwayMin(drive.km);
	const spread = measured ? model.measuredSpread : model.unmeasuredSpread;
	const typical = city + motorway;
	return { typical, cautious: typical + spread * marginUnit(city) + motorway * MOTORWAY_MARGIN };
}
