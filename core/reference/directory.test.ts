import { describe, expect, test } from "vitest";

import { instantsAt } from "../time/zones";
import { codesOf, packAirport, unpackAirport } from "./airport-row";
import { bundledData, directory } from "./bundled";

describe("the bundled directory", () => {
	test("has more than 4,000 airports with scheduled flights, busiest first", () => {
		const ranks = directory.airports().map(({ rank }) => rank);
		expect(directory.busiestAirports(Infinity).length).toBeGreaterThan(4000);
		expect(ranks).toEqual(ranks.toSorted((a, b) => b - a));
		expect(directory.airports().filter(({ scheduled, rank }) => scheduled !== rank > 0)).toEqual([]);
	});

	test("gives no code to two airports or two airlines", () => {
		const airportCodes = bundledData.airports.flatMap((row) => [...new Set(codesOf(row))]);
		const airlineCodes = directory.airlines().map(({ code }) => code);
		for (const codes of [airportCodes, airlineCodes]) expect(new Set(codes).size).toBe(codes.length);
	});

	test("gives every airport a name, a city, a position and a known country", () => {
		const flawed = directory
			.airports()
			.filter(
				({ name, city, lat, lon, countryCode }) =>
					!name || !city || !(Math.abs(lat) <= 90 && Math.abs(lon) <= 180) || !directory.country(countryCode),
			);
		expect(flawed).toEqual([]);
	});

	test("BSZ is Bishkek, which FRU finds too", () => {
		const bishkek = directory.airport("bsz");
		expect(bishkek).toMatchObject({ id: "BSZ", city: "Bishkek", countryCode: "KG" });
		expect(instantsAt("2027-05-10", "09:00", bishkek.timeZone).map(Date.parse)).toEqual([Date.UTC(2027, 4, 10, 3)]);
		expect(directory.airport("FRU")).toBe(bishkek);
	});

	test("knows closed airports by their successors, and airfields by their ICAO codes", () => {
		expect(directory.airport("TXL").id).toBe("BER");
		expect(directory.airport("CYBW")).toMatchObject({ id: "CYBW", iata: null, scheduled: false });
		expect(directory.airport("ZZZZ")).toBeUndefined();
	});

	test.each([
		["ezy", "U2", "easyJet"],
		["E4", "E4", "Enter Air"],
		["VF", "VF", "AJet"],
		["CA", "CA", "Air China"],
		["CAO", "CAO", "Air China Cargo"],
		["JZA", "QK", "Jazz"],
		["NJE", "NJE", "NetJets Europe"],
	])("the airline %s is %s, %s", (asked, code, name) => expect(directory.airline(asked)).toMatchObject({ code, name }));

	test("every check-in rule and express train belongs to something listed", () => {
		for (const code of Object.keys(bundledData.checkin)) expect(directory.airline(code).checkin).not.toBeNull();
		for (const train of bundledData.expressTrains) expect(directory.airport(train.airportId).id).toBe(train.airportId);
		expect(directory.airline("TK").checkin.international).toMatchObject({ onlineCheckinCloseH: 1.5, unverified: [] });
		expect(directory.expressTrains("NRT")).toHaveLength(2);
	});

	test("names countries and languages in each language", () => {
		expect(directory.country("bg")).toMatchObject({ currencies: ["EUR"], callingCodes: [359], schengen: true });
		expect(directory.country("CH").currencies).toEqual(["CHF"]);
		expect(directory.country("IE").schengen).toBe(false);
		expect([directory.countryName("ES", "de"), directory.languageName("de", "es")]).toEqual(["Spanien", "alemán"]);
	});

	test("the nearest airports have scheduled flights, also across the date line", () => {
		const nearest = (lat, lon) => directory.nearestAirports({ lat, lon }, 2).map(({ id }) => id);
		expect(nearest(48.86, 2.35)).toEqual(["ORY", "CDG"]);
		expect(nearest(-16.7, 179.99)).toContain("TVU");
	});
});

test.each([
	["Kos Airport", "Kos"],
	["Kosovo Field", "Kos"],
	["St. John's (North) International Airport", "St. John's (North)"],
	["Łódź Władysław Reymont Airport", "Łódź"],
])("a row keeps %s as it was", (name, city) => {
	const airport = { ...directory.airport("LHR"), iata: "NEW", name, city };
	const regions = ["GB|Europe/London"];
	const row = packAirport({ ...airport, otherCodes: ["OLD"], keywords: [] }, regions);
	expect(unpackAirport(row, regions)).toEqual(airport);
	expect(codesOf(row).toSorted()).toEqual(["EGLL", "LHR", "NEW", "OLD"]);
});
