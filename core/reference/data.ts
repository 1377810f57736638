import type { Airline, Country, ExpressTrain, Names } from "./types";

/** One version of the reference data, as it is bundled and as the server sends it. */
export type ReferenceData = {
	/** How the rows are laid out. An app ignores data in another format than its own. */
	format: number;
	/** The instant at which its content last changed. */
	version: string;
	/** "GB|Europe/London": the pairs that airport rows point into. */
	regions: string[];
	/** Rows of airport-row.ts, busiest first. */
	airports: string[];
	/** "iata|icao|country|name", and "|shared" where the IATA code is first another airline's. */
	airlines: string[];
	/** By airline code. */
	checkin: Record<string, NonNullable<Airline["checkin"]>>;
	countries: Country[];
	/** By ISO 639-1 code. */
	languages: Record<string, Names>;
	expressTrains: ExpressTrain[];
};

export const DATA_FORMAT = 1;
