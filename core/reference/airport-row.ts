/*
 * An airport as one short string: "id|codes|icao|name|city|keywords|region|lat|lon|rank". Rows cost a fraction of
 * objects in the app's bundle, search scans them as they are, and only the airports that are asked for get unpacked.
 */
import { fold } from "./fold";
import type { Airport } from "./types";

const DOMESTIC_CHECKIN_MIN = 120;
const INTERNATIONAL_CHECKIN_MIN = 180;
/** Positions are kept to a thousandth of a degree, about 100 m. */
const POSITION_STEPS = 1000;

export type AirportEntry = Omit<Airport, "defaultDomesticCheckinMin" | "defaultIntlCheckinMin"> & {
	/** Former and parallel codes, which name this airport alone. */
	otherCodes: string[];
	/** Places that it serves: its metropolitan area, other towns, names in other languages. */
	keywords: string[];
};

export const regionOf = (airport: Pick<Airport, "countryCode" | "timeZone">): string =>
	`${airport.countryCode}|${airport.timeZone}`;

// In a name, "~" stands for the city, and "^" and "*" for the two endings that most names have.
const packName = (name: string, city: string): string =>
	name
		.replace(/ International Airport$/, "^")
		.replace(/ Airport$/, "*")
		.replace(new RegExp(`(?<![^ ])${city.replace(/[^\p{L}\d ]/gu, (sign) => `[${sign}]`)}(?![^ ^*])`, "u"), "~");

const unpackName = (name: string, city: string): string =>
	name.replace("~", city).replace("^", " International Airport").replace("*", " Airport");

export function packAirport(entry: AirportEntry, regions: readonly string[]): string {
	// The first code is the current IATA code, and is left out where that is the id.
	const codes = [entry.iata === entry.id ? "" : (entry.iata ?? "-"), ...entry.otherCodes];
	const name = packName(entry.name, entry.city);
	// Search looks for folded words in the row itself, so a word with an accent is also there without, after a ";".
	const plainWords = `${name} ${entry.city}`.toLowerCase().split(/[^\p{L}\p{M}\d'`‘’ʻʼ]+/u);
	const folded = new Set(fold(`${name} ${entry.city}`).split(" "));
	const spellings = [...folded].filter((word) => !plainWords.includes(word));
	return [
		entry.id,
		codes.join(" "),
		entry.icao ?? "",
		name,
		entry.city,
		entry.keywords.map(fold).join(",") + (spellings.length > 0 ? `;${spellings.join(" ")}` : ""),
		regions.indexOf(regionOf(entry)),
		Math.round(entry.lat * POSITION_STEPS),
		Math.round(entry.lon * POSITION_STEPS),
		entry.scheduled ? entry.rank : "",
	].join("|");
}

export function unpackAirport(row: string, regions: readonly string[]): Airport {
	const [id = "", codes = "", icao, name = "", city = "", , region, lat, lon, rank] = row.split("|");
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
	const [id = "", codes = "", icao = ""] = row.split("|", 3);
	return [id, icao, ...codes.split(" ")].filter((code) => code.length > 1);
}

/** Folded already. */
export function keywordsOf(row: string): string[] {
	const [keywords] = row.split("|", 6)[5]?.split(";") ?? [];
	return keywords ? keywords.split(",") : [];
}

export const rankOf = (row: string): number => Number(row.slice(row.lastIndexOf("|") + 1));
