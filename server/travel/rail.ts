/* Public transport and express trains. Only the urban ride is fitted, to a timetable; the rest are allowances. */
import { distanceKm } from "@flight-planner/core/reference/distance";
import type { Airport, ExpressTrain, Position } from "@flight-planner/core/reference/types";
import { type LocalTime, MINUTE } from "@flight-planner/core/time/units";

import { type Journey, type Step, step, total } from "./journey";
import { localHour } from "./local-hour";
import { latestDrive } from "./taxi";

const URBAN_BASE_MIN = 15.3;
const URBAN_MIN_PER_KM = 1.51;
/** Past this distance the rest is taken to be by regional train, which runs less often. */
const URBAN_KM = 40;
const REGIONAL_MIN_PER_KM = 0.8;
const DIRECT_KM = 8;
const RIDE_MARGIN = 1.2;
const EXPRESS_MARGIN = 1.15;
const WALKABLE_KM = 1.5;
/** Streets a quarter longer than the straight line, at 4.5 km/h with a bag. */
const WALK_MIN_PER_KM = (1.25 * 60) / 4.5;
const TO_THE_PLATFORM = step("change", 5, 7);
const TO_THE_TERMINAL = step("terminal", 7, 10);

/** Where no timetable is known, a service is trusted only between these times. */
const DAY_STARTS = "05:30";
const DAY_ENDS = "23:30";

const hourOf = (time: LocalTime): number => Number(time.slice(0, 2)) + Number(time.slice(3)) / 60;
const hoursOn = (from: number, to: number): number => (to - from + 24) % 24;

export function byTransit(airport: Airport, home: Position, arriveMs: number): Journey {
	const km = distanceKm(home, airport);
	const ride =
		URBAN_BASE_MIN + URBAN_MIN_PER_KM * Math.min(km, URBAN_KM) + REGIONAL_MIN_PER_KM * Math.max(0, km - URBAN_KM);
	const toTheStop = step("walk", 8, 12);
	const aboard = [
		km > URBAN_KM ? step("wait", 15, 30) : step("wait", 7, 15),
		step("ride", ride, ride * RIDE_MARGIN),
		...(km > DIRECT_KM ? [step("change", 7, 12)] : []),
	];
	const aboardMin = total(aboard, "cautious");
	const { hour } = localHour(arriveMs - (aboardMin + TO_THE_TERMINAL.cautious) * MINUTE, airport);
	const byDay = hour >= hourOf(DAY_STARTS) && hour + aboardMin / 60 <= hourOf(DAY_ENDS);
	return {
		mode: "transit",
		steps: [toTheStop, ...aboard, TO_THE_TERMINAL],
		reason: byDay ? null : "unknown_at_night",
		train: null,
	};
}

/** Why no train leaves at this hour. Outside the day's service, the nearer end of it gives the reason. */
function closure({ firstTrain, lastTrain }: ExpressTrain, hour: number): Journey["reason"] {
	const first = hourOf(firstTrain ?? DAY_STARTS);
	const last = hourOf(lastTrain ?? DAY_ENDS);
	if (hoursOn(first, hour) <= hoursOn(first, last)) return null;
	const nearerEnd = hoursOn(hour, first) < hoursOn(last, hour) ? firstTrain : lastTrain;
	return nearerEnd ? "not_running" : "unknown_at_night";
}

function toTheStation(airport: Airport, km: number, arriveMs: number): Step {
	if (km <= WALKABLE_KM) return step("walk", km * WALK_MIN_PER_KM, km * WALK_MIN_PER_KM * RIDE_MARGIN);
	const { typical, cautious } = latestDrive({ airport, km, approach: null, arriveMs });
	return step("drive", typical, cautious);
}

export function byExpress(airport: Airport, home: Position, arriveMs: number, train: ExpressTrain): Journey {
	const atTheStation = [TO_THE_PLATFORM, step("wait", train.headwayMin / 2, train.headwayMin)];
	const onwards = [step("train", train.minutes, train.minutes * EXPRESS_MARGIN), TO_THE_TERMINAL];
	const boardMs = arriveMs - total(onwards, "cautious") * MINUTE;
	const stationMs = boardMs - total(atTheStation, "cautious") * MINUTE;
	return {
		mode: "express_train",
		steps: [toTheStation(airport, distanceKm(home, train), stationMs), ...atTheStation, ...onwards],
		reason: closure(train, localHour(boardMs, airport).hour),
		train,
	};
}
