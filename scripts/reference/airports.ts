import type { AirportEntry } from "@flight-planner/core/reference/airport-row";
import { distanceKm } from "@flight-planner/core/reference/distance";
import { fold } from "@flight-planner/core/reference/fold";
import type { Position } from "@flight-planner/core/reference/types";
import { type Airport as Listed, findAirports } from "airport-data-js";

import { CLOSED, FIXES, NO_FLIGHTS, REASSIGNED, SUCCESSORS } from "./corrections/airports";
import { CITIES, PLACES } from "./places";
import { aircodesAirports, openTravel, openTravelZones, ourAirports } from "./sources";
import { rankFor, TRAFFIC } from "./traffic";

/** Two sources that put a code further apart than this mean different airports. */
const SAME_AIRPORT_KM = 120;
/** Further apart than this, one of them has an old site or only the town. */
const SAME_SITE_KM = 8;

const MILITARY =
	/\b(air ?base|air force|afb|a[ab]|raf|naval|army|marine|military|air station|mcas|nas|base a[eé]r\w+)\b/i;

const AIRFIELD =
	/^(?!.*\b(metropolitan area|all airports|rail\w*)\b).*\b(air ?(port|field|strip|park|base)|a[eé]ro\w+|field|heliport)\b/i;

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

const positionOf = (lat: number | string, lon: number | string): Position => ({ lat: Number(lat), lon: Number(lon) });

/** What each source has under the listed airport's code. Codes get reused, so rows about another place are left out. */
function sourcesOf(id: string, listedRow: Listed) {
	const [travelRow, ourRow] = [REASSIGNED.includes(id) ? undefined : openTravel[id], ourByCode.get(id)];
	const rows = {
		travel: travelRow && { ...travelRow, at: positionOf(travelRow.latitude, travelRow.longitude) },
		our: ourRow && { ...ourRow, at: positionOf(ourRow.latitude_deg, ourRow.longitude_deg) },
		listed: { ...listedRow, at: positionOf(listedRow.latitude, listedRow.longitude) },
	};
	// The site that most sources agree on. In a tie, the newest source's.
	const sites = Object.values(rows).flatMap((row) => row?.at ?? []);
	const votes = (site: Position) => sites.filter((other) => distanceKm(site, other) < SAME_SITE_KM).length;
	const position = sites.toSorted((a, b) => votes(b) - votes(a))[0] ?? rows.listed.at;

	const here = <Row extends { at: Position }>(row?: Row) =>
		row && distanceKm(row.at, position) < SAME_AIRPORT_KM ? row : undefined;
	const [travel, our] = [here(rows.travel), here(rows.our)];
	const listed = listedRow.airport === travel?.name ? rows.listed : here(rows.listed);
	return { position, travel, our, listed, coded: listed && aircodesByIata.get(id) };
}

function merge(listedRow: Listed): AirportEntry {
	const id = listedRow.iata || listedRow.icao;
	const { position, travel, our, listed, coded } = sourcesOf(id, listedRow);

	const name = clean(travel?.name ?? our?.name ?? listedRow.airport);
	const towns = [coded?.city, travel?.city, our?.municipality].flatMap(placesIn);
	const city = CITIES.get(id) ?? towns[0] ?? name.replace(/( International| Regional)? Air(port|field|strip)$/, "");
	const countryCode = listed?.country_code ?? travel?.country ?? our?.iso_country ?? "";
	// airport-data-js calls the airports that it knows nothing about medium and scheduled.
	const vouchedFor = travel !== undefined || listed?.type !== "medium_airport";
	const flown = (vouchedFor && listed?.scheduled_service === "TRUE") || our?.scheduled_service === "yes";
	const scheduled = listedRow.iata !== "" && (TRAFFIC.has(id) || (flown && !NO_FLIGHTS.includes(id)));
	const keywords = [...(scheduled ? towns : []), ...(PLACES.get(id) ?? [])].map(fold);

	return {
		id,
		iata: listedRow.iata || null,
		icao: [listed?.icao, our?.gps_code, coded?.icao].find((code) => /^[A-Z]{4}$/.test(code ?? "")) ?? null,
		name,
		city,
		countryCode,
		...position,
		// Timetables in all of mainland China are in Beijing time, also where people keep another.
		timeZone: countryCode === "CN" ? "Asia/Shanghai" : (travel && openTravelZones[id]) || listedRow.time,
		scheduled,
		rank: scheduled ? rankFor(id, our?.type ?? listed?.type ?? "", Number(listed?.runway_length)) : 0,
		otherCodes: Object.keys(SUCCESSORS).filter((code) => SUCCESSORS[code] === id),
		keywords: [...new Set(keywords)].filter((word) => word !== "" && word !== fold(city)),
		...FIXES[id],
	};
}

function isWanted(listed: Listed): boolean {
	if (SUCCESSORS[listed.iata] || CLOSED.includes(listed.iata)) return false;
	if (!listed.iata) {
		const our = ourByCode.get(listed.icao);
		return /^[A-Z]{4}$/.test(listed.icao) && our?.iata_code === "" && !MILITARY.test(`${our.name} ${listed.airport}`);
	}
	const { iata, type, scheduled_service: scheduled } = listed;
	// A code that no second source has is most often a closed strip's.
	const confirmed = iata in openTravel || ourByCode.has(iata) || aircodesByIata.has(iata);
	// airport-data-js also lists railway stations, and the codes of whole cities.
	if (!(iata in openTravel) && !AIRFIELD.test(listed.airport) && !TRAFFIC.has(iata)) return false;
	const usable = type.endsWith("_airport") || scheduled === "TRUE";
	return /^[A-Z]{3}$/.test(iata) && (TRAFFIC.has(iata) || (confirmed && usable));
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
