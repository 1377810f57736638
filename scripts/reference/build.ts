/* Builds core/data/reference.json. Run it with `npx tsx scripts/reference/build.ts`; see docs/reference-data.md. */
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { isDeepStrictEqual } from "node:util";

import { packAirport, regionOf } from "@flight-planner/core/reference/airport-row";
import { DATA_FORMAT, type ReferenceData } from "@flight-planner/core/reference/data";
import { createDirectory } from "@flight-planner/core/reference/directory";

import { buildAirlines } from "./airlines";
import { buildAirports } from "./airports";
import checkin from "./corrections/checkin.json";
import trains from "./corrections/express-trains.json";
import { buildCountries, buildLanguages } from "./countries";
import { keepIds } from "./stable-ids";

const OUTPUT = new URL("../../core/data/reference.json", import.meta.url);

/** One record a line, so that a rebuild shows as a readable change. */
function print(data: ReferenceData): string {
	const lines = (value: unknown): string => {
		if (typeof value !== "object" || value === null) return JSON.stringify(value);
		if (Array.isArray(value)) return `[\n${value.map((item) => JSON.stringify(item)).join(",\n")}\n]`;
		return `{\n${Object.entries(value)
			.map(([key, item]) => `"${key}":${JSON.stringify(item)}`)
			.join(",\n")}\n}`;
	};
	return `{\n${Object.entries(data)
		.map(([key, value]) => `"${key}":${lines(value)}`)
		.join(",\n")}\n}\n`;
}

async function build(): Promise<void> {
	const previous: ReferenceData | null = existsSync(OUTPUT) ? JSON.parse(readFileSync(OUTPUT, "utf8")) : null;
	const airports = keepIds(previous ? createDirectory(previous).airports() : [], await buildAirports());
	const regions = [...new Set(airports.map(regionOf))];
	for (const { id, timeZone } of airports) {
		if (!timeZone) throw new Error(`${id} has no time zone`);
	}
	// Throws on a zone that does not exist.
	for (const timeZone of new Set(airports.map((airport) => airport.timeZone)))
		new Intl.DateTimeFormat("en", { timeZone });

	const data: ReferenceData = {
		format: DATA_FORMAT,
		version: previous?.version ?? "",
		regions,
		airports: airports.map((airport) => packAirport(airport, regions)),
		airlines: buildAirlines(),
		checkin: Object.fromEntries(
			checkin.map(({ airline, domestic, international }) => [airline, { domestic, international }]),
		) as ReferenceData["checkin"],
		countries: buildCountries(),
		languages: buildLanguages(),
		expressTrains: trains.map(({ sources: _sources, unverified: _unverified, note: _note, ...train }) => train),
	};
	if (!isDeepStrictEqual(data, previous)) data.version = `${new Date().toISOString().slice(0, 19)}Z`;
	writeFileSync(OUTPUT, print(data));
	console.log(`Version ${data.version}: ${data.airports.length} airports, ${data.airlines.length} airlines`);
}

void build();
