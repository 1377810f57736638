import { codesOf, unpackAirport } from "./airport-row";
import type { ReferenceData } from "./data";
import { distanceKm } from "./distance";
import type { Airline, Airport, Directory } from "./types";

function once<T>(make: () => T): () => T {
	let made: T | undefined;
	return () => (made ??= make());
}

export function createDirectory(data: ReferenceData): Directory {
	const airports = once(() => data.airports.map((row) => unpackAirport(row, data.regions)));
	const byCode = once(
		() => new Map(data.airports.flatMap((row, at) => codesOf(row).map((code) => [code, airports()[at] as Airport]))),
	);
	const airlines = once(() =>
		data.airlines.map((row): Airline => {
			const [code = "", iata, icao, country, name = ""] = row.split("|");
			return {
				code,
				iata: iata || (code.length === 2 ? code : null),
				icao: icao || null,
				name,
				countryCode: country || null,
				checkin: data.checkin[code] ?? null,
			};
		}),
	);
	const airlineByCode = once(
		() => new Map(airlines().flatMap((airline) => [airline.code, airline.icao].map((code) => [code, airline]))),
	);
	return {
		version: data.version,
		airports,
		airlines,
		airport: (code) => byCode().get(code.toUpperCase()),
		airline: (code) => airlineByCode().get(code.toUpperCase()),
		country: (code) => data.countries.find((country) => country.code === code.toUpperCase()),
		countryName: (code) => data.countries.find((country) => country.code === code)?.name ?? code,
		busiestAirports: (limit) => airports().slice(0, limit),
		expressTrains: (airportId) => data.expressTrains.filter((train) => train.airportId === airportId),
		searchAirports: (query, limit = 20) => {
			const exact = byCode().get(query.trim().toUpperCase());
			const named = airports().filter(
				(airport) => airport !== exact && `${airport.name} ${airport.city}`.toLowerCase().includes(query.toLowerCase()),
			);
			return [...(exact ? [exact] : []), ...named].slice(0, limit);
		},
		nearestAirports: (position, limit = 5) =>
			airports()
				.filter((airport) => airport.scheduled)
				.sort((a, b) => distanceKm(position, a) - distanceKm(position, b))
				.slice(0, limit),
	};
}
