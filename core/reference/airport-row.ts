/*
 * An airport as one short string: "id|codes|name|city|keywords|icao|region|lat|lon|rank". Rows cost a fraction of
 * objects in the app's bundle, and only the airports that someone looks at are ever unpacked.
 */
import type { Airport } from "./types";

const DOMESTIC_CHECKIN_MIN = 120;
const INTERNATIONAL_CHECKIN_MIN = 180;
/** Positions are kept to a thousandth of a degree, about 100 m. */
const POSITION_STEPS = 1000;

export type AirportEntry = Omit<Airport, "defaultDomesticCheckinMin" | "defaultIntlCheckinMin"> & {
	/** Former and parallel codes, which name this airport alone. */
	otherCodes: string[];
	/** What else people search it by: its metro area, other towns, names in other languages. */
	keywords: string[];
};

export const regionOf = (airport: Pick<Airport, "countryCode" | "timeZone">): string =>
	`${airport.countryCode}|${airport.timeZone}`;

// In a name, "~" stands for the city and "^" and "*" for the two endings that most names have.
const packName = (name: string, city: string): string =>
	name
		.replace(/ International Airport$/, "^")
		.replace(/ Airport$/, "*")
		.replace(city, "~");

const unpackName = (name: string, city: string): string =>
	name.replace("~", city).replace("^", " International Airport").replace("*", " Airport");

export function packAirport(entry: AirportEntry, regions: readonly string[]): string {
	// The first code is the current IATA code, and is left out where that is still the id.
	const codes = [entry.iata === entry.id ? "" : (entry.iata ?? "-"), ...entry.otherCodes];
	return [
		entry.id,
		codes.join(" "),
		packName(entry.name, entry.city),
		entry.city,
		entry.keywords.join(","),
		entry.icao ?? "",
		regions.indexOf(regionOf(entry)),
		Math.round(entry.lat * POSITION_STEPS),
		Math.round(entry.lon * POSITION_STEPS),
		entry.scheduled ? entry.rank : "",
	].join("|");
}

export function unpackAirport(row: string, regions: readonly string[]): Airport {
	const [id = "", codes = "", name = "", city = "", , icao, region, lat, lon, rank] = row.split("|");
	const [countryCode = "", timeZone = ""] = regions[Number(region)]?.split("|") ?? [];
	const [iata] = codes.split(" ");
	return {
		id,
		iata: iata === "-" ? null : iata || id,
		icao: icao || null,
		name: unpackName(name, city),
		city,
		countryCode,
		lat: Number(lat) / POSITION_STEPS,
		lon: Number(lon) / POSITION_STEPS,
		timeZone,
		defaultDomesticCheckinMin: DOMESTIC_CHECKIN_MIN,
		defaultIntlCheckinMin: INTERNATIONAL_CHECKIN_MIN,
		scheduled: rank !== "",
		rank: Number(rank),
	};
}

/** Every code that names the row's airport. */
export function codesOf(row: string): string[] {
	const [id = "", codes = "", , , , icao = ""] = row.split("|", 6);
	return [id, icao, ...codes.split(" ")].filter((code) => code.length > 1);
}
