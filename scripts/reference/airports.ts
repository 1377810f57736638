import type { AirportEntry } from "@flight-planner/core/reference/airport-row";
import { distanceKm } from "@flight-planner/core/reference/distance";
import { fold } from "@flight-planner/core/reference/fold";
import type { Position } from "@flight-planner/core/reference/types";
import { type Airport as Listed, findAirports } from "airport-data-js";

import { CLOSED, FIXES, SUCCESSORS } from "./corrections/airports";
import { aircodesAirports, openTravel, openTravelZones, ourAirports } from "./sources";
import { PLACES, rankFor, TRAFFIC } from "./traffic";

/** Two sources that put a code further apart than this mean different airports. */
const SAME_AIRPORT_KM = 120;
/** Further apart than this, one of them has an old site or only the town. */
const SAME_SITE_KM = 8;

const MILITARY =
	/\b(air ?base|air force|afb|a[ab]|raf|naval|army|marine|military|air station|mcas|nas|base a[eé]r\w+)\b/i;

const ourByCode = new Map(ourAirports.flatMap((row) => [row.ident, row.iata_code].map((code) => [code, row])));
const aircodesByIata = new Map(aircodesAirports.map((row) => [row.iata, row]));

/** Without the characters that rows are packed with. */
const clean = (text: string): string =>
	text
		.replace(/[|~^*;"[\]\\]/g, " ")
		.replace(/\s+/g, " ")
		.trim();

/** "Cologne / Bonn" and "Köln (Cologne)" each name two places. */
const placesIn = (text = ""): string[] =>
	text
		.split(/[/(),]/)
		.map(clean)
		.filter(Boolean);

function merge(listed: Listed): AirportEntry {
	const id = listed.iata || listed.icao;
	const listedAt: Position = { lat: Number(listed.latitude), lon: Number(listed.longitude) };
	const sameAirport = (position: Position) => distanceKm(position, listedAt) < SAME_AIRPORT_KM;

	const travelRow = openTravel[listed.iata];
	const travelAt = travelRow && { lat: travelRow.latitude, lon: travelRow.longitude };
	const ourRow = ourByCode.get(id);
	const ourAt = ourRow && { lat: Number(ourRow.latitude_deg), lon: Number(ourRow.longitude_deg) };
	const travel = travelAt && sameAirport(travelAt) ? travelRow : undefined;
	const our = ourAt && sameAirport(ourAt) ? ourRow : undefined;
	const coded = travel || our || !travelRow ? aircodesByIata.get(listed.iata) : undefined;

	const sites = [travel && travelAt, our && ourAt, listedAt].filter((site) => site !== undefined);
	const votes = (site: Position) => sites.filter((other) => distanceKm(site, other) < SAME_SITE_KM).length;
	const position = sites.toSorted((a, b) => votes(b) - votes(a))[0] ?? listedAt;

	const name = clean(travel?.name ?? our?.name ?? listed.airport);
	const [city = name.replace(/( International| Regional| Municipal)? (Airport|Airfield|Airstrip)$/, ""), ...towns] = [
		coded?.city,
		travel?.city,
		our?.municipality,
	].flatMap(placesIn);
	const countryCode = listed.country_code;
	const scheduled =
		listed.iata !== "" && (listed.scheduled_service === "TRUE" || our?.scheduled_service === "yes" || TRAFFIC.has(id));
	const icao = [listed.icao, our?.gps_code, coded?.icao].find((code) => /^[A-Z]{4}$/.test(code ?? ""));

	const entry: AirportEntry = {
		id,
		iata: listed.iata || null,
		icao: icao ?? null,
		name,
		city,
		countryCode,
		...position,
		// Timetables in all of mainland China are in Beijing time, also where people keep another.
		timeZone: countryCode === "CN" ? "Asia/Shanghai" : (travel && openTravelZones[id]) || listed.time,
		scheduled,
		rank: 0,
		otherCodes: Object.keys(SUCCESSORS).filter((code) => SUCCESSORS[code] === id),
		keywords: [],
		...FIXES[id],
	};
	entry.rank = entry.scheduled ? rankFor(id, our?.type ?? listed.type, Number(listed.runway_length)) : 0;
	const keywords = [city, ...(entry.scheduled ? towns : []), ...(PLACES.get(id) ?? [])].map(fold);
	entry.keywords = [...new Set(keywords)].filter((word) => word !== "" && word !== fold(entry.city));
	return entry;
}

function isWanted(listed: Listed): boolean {
	if (SUCCESSORS[listed.iata] || CLOSED.includes(listed.iata)) return false;
	if (!listed.iata) {
		const our = ourByCode.get(listed.icao);
		return /^[A-Z]{4}$/.test(listed.icao) && our?.iata_code === "" && !MILITARY.test(`${our.name} ${listed.airport}`);
	}
	const landplanes = listed.type.endsWith("_airport");
	return (
		/^[A-Z]{3}$/.test(listed.iata) && (landplanes || listed.scheduled_service === "TRUE" || TRAFFIC.has(listed.iata))
	);
}

/** Busiest first. Every code names one airport: of two that claim it, the busier. */
export async function buildAirports(): Promise<AirportEntry[]> {
	const entries = (await findAirports({})).filter(isWanted).map(merge);
	entries.sort((a, b) => b.rank - a.rank || a.id.length - b.id.length || a.id.localeCompare(b.id, "en"));
	const taken = new Set<string | null>();
	return entries.flatMap((entry) => {
		if (taken.has(entry.id)) return [];
		const icao = taken.has(entry.icao) ? null : entry.icao;
		taken.add(entry.id).add(icao);
		return { ...entry, icao };
	});
}
