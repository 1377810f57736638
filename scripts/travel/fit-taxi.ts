/* Fits the taxi model to observed rides, writes it for the server, and prints how it does on rides it has not seen. */
import { writeFileSync } from "node:fs";

import { packagePath } from "../../server/paths";
import { fitTaxiModel } from "../../server/travel/calibration/fit";
import { readRides } from "../../server/travel/calibration/rides";
import {
	byArrival,
	byStart,
	crossValidate,
	distanceAndHour,
	type Estimator,
	holdOut,
	score,
	steadySpeed,
	type Trial,
} from "../../server/travel/calibration/validate";

const [file] = process.argv.slice(2);
if (!file) {
	console.error("Usage: npx tsx scripts/travel/fit-taxi.ts RIDES.csv");
	process.exit(2);
}

const rides = readRides(file);
const model = fitTaxiModel(rides);
writeFileSync(packagePath("server/travel/data/taxi-model.json"), `${JSON.stringify(model, null, "\t")}\n`);

function summary(trials: Trial[]): string {
	const { covered, slack } = score(trials);
	return `${(covered * 100).toFixed(1)}%, ${slack.toFixed(1)} min`;
}

// The airports of one city share its zone.
const zones = [...new Set(rides.map(({ airport }) => airport.timeZone))];
const scores = (estimator: Estimator) => ({
	"cross-validated": summary(crossValidate(rides, estimator)),
	...Object.fromEntries(
		zones.map((zone) => [
			`without ${zone}`,
			summary(holdOut(rides, estimator, (ride) => ride.airport.timeZone === zone)),
		]),
	),
});

console.log(`Rides covered and mean slack, on ${rides.length} rides`);
console.table({
	"ours, by start": scores(byStart),
	"ours, by arrival": scores(byArrival),
	"distance and hour": scores(distanceAndHour),
	"steady speed": scores(steadySpeed),
});

const trials = crossValidate(rides, byStart);
const airports = [...new Set(rides.map(({ airport }) => airport.id))];
console.table(
	Object.fromEntries(airports.map((id) => [id, summary(trials.filter(({ ride }) => ride.airport.id === id))])),
);
