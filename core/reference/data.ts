import type { Airline, Country, ExpressTrain } from "./types";

/** One version of the reference data, as it is bundled and as the server sends it. */
export type ReferenceData = {
	/** How the rows are laid out. An app ignores data in another format than its own. */
	format: number;
	/** The day it was built, then a digest of its content. Later versions sort later. */
	version: string;
	/** "GB|Europe/London": the pairs that airport rows point into. */
	regions: string[];
	/** Rows of airport-row.ts, busiest first. */
	airports: string[];
	/** "code|iata|icao|country|name", with `iata` empty where it is the code. */
	airlines: string[];
	/** By airline code. */
	checkin: Record<string, NonNullable<Airline["checkin"]>>;
	countries: Country[];
	expressTrains: ExpressTrain[];
};

export const DATA_FORMAT = 1;
