import { readdirSync, readFileSync } from "node:fs";

import { parse } from "csv-parse/sync";
import { expect, test } from "vitest";

import { realData } from "../testing/real-data";
import { offsetMinutes } from "../time/zones";
import { directory } from "./bundled";
import { distanceKm } from "./distance";
import { fold } from "./fold";

const read = (path) => readFileSync(realData(path), "utf8");
const table = (path) => parse(read(path), { columns: true });
const filesIn = (folder) => readdirSync(realData(folder), { recursive: true }).filter((name) => name.includes("."));

const scheduled = table("reference/airports.csv").filter((row) => row.scheduled === "1");
const airlines = table("reference/airlines.csv")
	.sort((a, b) => b.routes - a.routes)
	.slice(0, 300);

test("99% of scheduled airports are present, in place, with the same UTC offsets on every day of 2027", () => {
	const days = Array.from({ length: 366 }, (_, day) => Date.UTC(2027, 0, 1 + day));
	const present = scheduled.filter(({ iata }) => directory.airport(iata));
	const zoned = present.filter(({ iata, tz }) => {
		const { timeZone } = directory.airport(iata);
		return timeZone === tz || days.every((day) => offsetMinutes(day, timeZone) === offsetMinutes(day, tz));
	});
	const placed = present.filter(
		({ iata, lat, lon }) => distanceKm(directory.airport(iata), { lat: +lat, lon: +lon }) < 10,
	);
	const flagged = present.filter(({ iata }) => directory.airport(iata).scheduled);
	console.log(
		`Of ${scheduled.length}: ${present.length} present, ${zoned.length} with the same offsets, ` +
			`${placed.length} within 10 km, ${flagged.length} marked as scheduled`,
	);
	expect(zoned.length / scheduled.length).toBeGreaterThanOrEqual(0.99);
	expect(placed.length / scheduled.length).toBeGreaterThanOrEqual(0.99);
});

test("the 200 airports with the most routes are among our 600 busiest, but for the freight hub Liège", () => {
	const ours = new Set(directory.busiestAirports(600).map(({ id }) => id));
	const theirs = scheduled.toSorted((a, b) => b.routes - a.routes).slice(0, 200);
	expect(theirs.map(({ iata }) => iata).filter((iata) => !ours.has(iata))).toEqual(["LGG"]);
});

/** Airlines that stopped flying, and whose IATA code a current one has. */
const CODE_REUSED = ["MEP", "TCF", "TGG", "NVR", "LOF", "STK", "GLP"];
/** Pilots' misspelling of GOL's call sign, GLO. */
const NOT_AN_AIRLINE = "GOL";

test("the 300 busiest airlines are right in both codes", () => {
	const wrong = airlines.filter(({ iata, icao, preferred }) => {
		const holder = preferred === "1" && !CODE_REUSED.includes(icao);
		const found = directory.airline(holder ? iata : icao);
		return found?.icao !== icao || (iata !== "" && found.iata !== iata);
	});
	expect(wrong.map(({ icao }) => icao)).toEqual([NOT_AN_AIRLINE]);
});

test("they go by the names that travellers know", () => {
	const GENERIC = /\b(air|airlines?|airways|aviation)\b/g;
	const stem = (name) => (fold(name).replace(GENERIC, "").replaceAll(" ", "") || fold(name)).slice(0, 4);
	const named = airlines.filter(({ icao }) => icao !== NOT_AN_AIRLINE);
	const nameOf = ({ icao }) => directory.airline(icao).name;
	expect(
		named.map(nameOf).filter((name) => /\b(ltd|limited|inc|llc|gmbh|s\.a|jsc|company|d\/b\/a)\b|,/i.test(name)),
	).toEqual([]);

	// For these the yardstick has a legal name, a longer one, or a former holder of the code.
	const different = named.filter(
		(row) => ![row.name, ...row.other_names.split("|")].some((name) => name && stem(name) === stem(nameOf(row))),
	);
	expect(different.map(nameOf).toSorted()).toEqual([
		"Canair",
		"FlySafair",
		"GOL",
		"HK Express",
		"Interjet",
		"Naysa",
		"Rex (Regional Express)",
	]);
});

test("every airport in the real charter programme, timetables, messages and boards is known", () => {
	const matches = (folder, pattern) =>
		filesIn(folder).flatMap((name) =>
			[...read(`${folder}/${name}`).matchAll(pattern)].flatMap((match) => match.slice(1)),
		);
	const used = [
		table("charter/avinor-charters-w24.csv").flatMap((row) => [row["departure.station"], row["arrival.station"]]),
		filesIn("days").flatMap((name) => table(`days/${name}`).flatMap(({ origin, dest }) => [origin, dest])),
		matches("ssim", /^3.{35}([A-Z]{3}).{15}([A-Z]{3})/gm),
		matches("aidx", /(?:Departure|Arrival)Airport[^>]*>([A-Z]{3,4})</g),
		matches("boards", /"code": ?"([A-Z]{3})"/g),
	];
	for (const codes of used) expect(codes.length).toBeGreaterThan(10);
	expect([...new Set(used.flat())].filter((code) => !directory.airport(code))).toEqual([]);
});
