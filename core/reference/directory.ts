import { codesOf, unpackAirport } from "./airport-row";
import type { ReferenceData } from "./data";
import { distanceKm } from "./distance";
import { fold } from "./fold";
import { airportSearch } from "./search";
import type { Airline, Airport, Directory } from "./types";

const MAX_QUERY_LENGTH = 80;
const SHORT_NAMES: Record<string, string> = { GB: "UK", US: "USA", AE: "UAE" };

function once<Value>(make: () => Value): () => Value {
	let made: Value | undefined;
	return () => (made ??= make());
}

function unpackAirline(row: string, checkin: ReferenceData["checkin"]): Airline {
	const [iata, icao, country, name = "", shared] = row.split("|");
	const code = (shared ? icao : iata || icao) ?? "";
	return {
		code,
		iata: iata || null,
		icao: icao || null,
		name,
		countryCode: country || null,
		checkin: checkin[code] ?? null,
	};
}

/** Nothing is unpacked or indexed until a look-up needs it. */
export function createDirectory(data: ReferenceData): Directory {
	const rows = data.airports;
	const unpacked: Airport[] = [];
	const airportAt = (row: number) => (unpacked[row] ??= unpackAirport(rows[row] ?? "", data.regions));
	const airports = once(() => rows.map((_, row) => airportAt(row)));

	// Filled only as far as look-ups have had to go, which for a busy airport is not far.
	const rowByCode = new Map<string, number>();
	let indexed = 0;
	function airport(anyCase: string): Airport | undefined {
		const code = anyCase.toUpperCase();
		for (; !rowByCode.has(code) && indexed < rows.length; indexed++) {
			for (const own of codesOf(rows[indexed] ?? "")) rowByCode.set(own, indexed);
		}
		const row = rowByCode.get(code);
		return row === undefined ? undefined : airportAt(row);
	}

	function busiestAirports(limit: number, countryCode?: string): Airport[] {
		const found: Airport[] = [];
		for (let row = 0; row < rows.length && found.length < limit && airportAt(row).scheduled; row++) {
			if (!countryCode || airportAt(row).countryCode === countryCode) found.push(airportAt(row));
		}
		return found;
	}

	const airlines = once(() => data.airlines.map((row) => unpackAirline(row, data.checkin)));
	// Reversed, so that the first airline with a code keeps it.
	const airlineByCode = once(
		() =>
			new Map(
				airlines()
					.flatMap((airline) => [airline.code, airline.icao].map((code) => [code, airline] as const))
					.reverse(),
			),
	);

	const countries = new Map(data.countries.map((country) => [country.code, country]));
	const foldedNames: Record<string, string> = {};
	const countryWords = (code: string) =>
		(foldedNames[code] ??= fold([...Object.values(countries.get(code)?.names ?? {}), SHORT_NAMES[code]].join(" ")));
	const search = airportSearch({ rows, airportAt, countryWords });

	/** A country's whole name finds its busiest airports. */
	function searchAirports(query: string, limit = 20): Airport[] {
		const phrase = fold(query.slice(0, MAX_QUERY_LENGTH));
		const found = search(phrase, limit);
		const isNamed = (name: string) => name.length === phrase.length && fold(name) === phrase;
		const country = data.countries.find(({ names }) => isNamed(names.en) || isNamed(names.de) || isNamed(names.es));
		return country ? [...new Set([...busiestAirports(limit, country.code), ...found])].slice(0, limit) : found;
	}

	return {
		version: data.version,
		airports,
		airlines,
		airport,
		airline: (code) => airlineByCode().get(code.toUpperCase()),
		country: (code) => countries.get(code.toUpperCase()),
		countryName: (code, language) => countries.get(code.toUpperCase())?.names[language] ?? code,
		languageName: (code, language) => data.languages[code]?.[language] ?? code,
		expressTrains: (airportId) => data.expressTrains.filter((train) => train.airportId === airportId),
		searchAirports,
		busiestAirports,
		nearestAirports: (position, limit = 5) =>
			busiestAirports(Infinity)
				.map((near) => ({ near, km: distanceKm(position, near) }))
				.sort((a, b) => a.km - b.km)
				.slice(0, limit)
				.map(({ near }) => near),
	};
}
