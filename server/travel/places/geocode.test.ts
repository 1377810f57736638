import { directory } from "@flight-planner/core/reference/bundled";
import { MAX_ADDRESS_LENGTH, MAX_HOME_DISTANCE_KM, MAX_HOME_RADIUS_KM } from "@flight-planner/core/travel/limits";
import fc from "fast-check";
import { expect, test } from "vitest";

import { gazetteerOf, lineOf, loadGazetteer } from "./gazetteer";
import { geocode } from "./geocode";

const gazetteer = await loadGazetteer();
const find = (airport, address) => geocode(gazetteer, address, directory.airport(airport));

test.each([
	["CDG", "12 Rue Oberkampf, 75011 Paris", "Paris 11 Popincourt", "district"],
	["CDG", "12 rue Oberkampf 75011 Paris", "Paris 11 Popincourt", "district"],
	["CDG", "5 rue de Lyon, Paris", "Paris", "city"],
	["CDG", "Paris", "Paris", "city"],
	["CDG", "paris 11e", "Paris 11 Popincourt", "district"],
	["CDG", "75011", "Paris 11 Popincourt", "district"],
	["CDG", "3 avenue de Versailles 92100 Boulogne-Billancourt", "Boulogne-Billancourt", "city"],
	["CDG", "St-Denis", "Saint-Denis", "town"],
	["DFW", "Paris", "Paris", "town"],
	["DFW", "1200 Elm St, Carrollton, TX 75011", "Carrollton", "city"],
	["MUC", "Leopoldstraße 5, 80802 München", "Munich", "city"],
	["MUC", "Dachauer Str. 12, Muenchen", "Munich", "city"],
	["BER", "Oranienstr. 10, Kreuzberg, Berlin", "Kreuzberg", "district"],
	["BER", "Frankfurter Allee 3, 10247 Berlin", "Berlin", "city"],
	["BER", "Berlin-Spandau", "Spandau", "district"],
	["BER", "Potsdam", "Potsdam", "city"],
	["FRA", "Zeil 1, Frankfurt", "Frankfurt am Main", "city"],
	["FRA", "Bad Homburg", "Bad Homburg vor der Höhe", "town"],
	["WAW", "ul. Krakowska 12, 02-284 Warszawa", "Warsaw", "city"],
	["WAW", "Mokotów, Warszawa", "Mokotów", "district"],
	["KTW", "ul. Warszawska 5, 40-009 Katowice", "Katowice", "city"],
	["KTW", "Lodz", "Łódź", "city"],
	["LHR", "10 Downing Street, London SW1A 2AA", "City of Westminster", "district"],
	["LHR", "221B Baker Street, London NW1 6XE", "Camden Town", "district"],
	["LHR", "12 Oxford St, London", "London", "city"],
	["LHR", "5 London Road, Brighton BN1 4JA", "Brighton", "city"],
	["LHR", "Flat 2, Rose Cottage, 14 Church Lane, Reading RG1 1AA, UK", "Reading", "city"],
	["LHR", "N1 9GU", "Islington", "district"],
	["LHR", "St Albans", "St Albans", "town"],
	["LHR", "East London", "London", "city"],
	["LHR", "Boston", "Boston", "town"],
	["LHR", "Manchestr", "Manchester", "city"],
	["LHR", "London", "London", "city"],
	["LHR", "Richmond", "Richmond", "town"],
	["LGW", "Crawley", "Crawley", "city"],
	["NCL", "Newcastle", "Newcastle upon Tyne", "city"],
	["JFK", "350 5th Ave, New York, NY 10118", "New York City", "city"],
	["JFK", "200 Park Avenue New York NY", "New York City", "city"],
	["JFK", "123 Bedford Ave, Brooklyn, NY 11211", "Brooklyn", "city"],
	["JFK", "Williamsburg, Brooklyn, New York", "Williamsburg", "district"],
	["JFK", "Albany, New York", "Albany", "town"],
	["JFK", "Hoboken NJ", "Hoboken", "town"],
	["DCA", "1600 Pennsylvania Avenue NW, Washington, DC 20500", "Washington", "city"],
	["SEA", "400 Broad St, Seattle, Washington", "Seattle", "city"],
	["ORD", "233 S Wacker Dr, Chicago, IL 60606", "Chicago", "city"],
	["ORD", "Springfield", "Springfield", "city"],
	["ORD", "1 Main St St Louis MO", "St. Louis", "city"],
	["LAX", "1 Santa Monica Blvd, Beverly Hills, CA", "Beverly Hills", "town"],
	["YYZ", "100 King St W, Toronto, ON M5X 1A9", "Toronto", "city"],
	["YYZ", "London", "London", "city"],
	["MAD", "Calle de Alcalá 45, 28014 Madrid", "Madrid", "city"],
	["MAD", "Toledo 45, Madrid", "Madrid", "city"],
	["MAD", "Getafe, Madrid", "Getafe", "city"],
	["MAD", "Alcalá de Henares", "Alcalá de Henares", "city"],
	["BCN", "Carrer de Mallorca 401, Barcelona, España", "Barcelona", "city"],
	["BCN", "L'Hospitalet", "L'Hospitalet de Llobregat", "city"],
	["FCO", "Via Milano 3, 00184 Roma RM", "Rome", "city"],
	["MXP", "Via Roma 12 Milano", "Milan", "city"],
	["MXP", "Corso Buenos Aires 5, Milano, Italia", "Milan", "city"],
	["AMS", "Damrak 1, 1012 LG Amsterdam", "Amsterdam", "city"],
	["AMS", "Den Haag", "The Hague", "city"],
	["BUD", "Váci utca 5, 1052 Budapest", "Budapest V. kerület", "district"],
	["PRG", "Václavské náměstí 1, Praha 1", "Prague", "city"],
	["CPH", "Nørrebrogade 3, 2200 København N", "Copenhagen", "city"],
	["LIS", "Rua do Porto 3, 1100-148 Lisboa", "Lisbon", "city"],
	["GRU", "Av. Paulista, 1578 - Bela Vista, São Paulo - SP", "Bela Vista", "district"],
	["GIG", "Avenida Presidente Vargas 100, Rio de Janeiro", "Rio de Janeiro", "city"],
	["SVO", "Москва, ул. Тверская, 7", "Moscow", "city"],
	["ATH", "Ερμού 10, Αθήνα", "Athens", "city"],
	["HND", "東京都渋谷区神南1-2-3", "Shibuya", "district"],
	["ICN", "서울특별시 중구 세종대로 110", "Seoul", "city"],
	["SYD", "1 Campbell Parade, Bondi Beach NSW 2026", "Bondi Beach", "district"],
	["SIN", "1 Orchard Road, Singapore 238824", "Singapore", "city"],
	["ZRH", "Bahnhofstrasse 1, 8001 Zürich", "Zürich", "city"],
	["OSL", "Karl Johans gate 1, 0154 Oslo", "Oslo", "city"],
])("near %s, %s is %s", (airport, address, name, precision) => {
	const [place] = find(airport, address);
	expect([place.label.split(",")[0], place.precision]).toEqual([name, precision]);
	expect(place.distanceKm).toBeLessThan(450);
	expect(place.radiusKm > 0).toBe(precision === "city");
});

test.each([
	["LHR", "Oxford Street"],
	["CDG", "10 Avenue de Saint-Ouen"],
	["JFK", "1 Broadway"],
	["LHR", "my house"],
	["LHR", "?!"],
	["LHR", "constructor __proto__"],
])("near %s, %s names no town", (airport, address) => {
	expect(find(airport, address)).toEqual([]);
});

test("a named state or country outweighs nearness", () => {
	expect(find("CDG", "Paris, Texas")[0].label).toBe("Paris, Texas, US");
	expect(find("DFW", "Paris, France")[0].label).toBe("Paris, Île-de-France, FR");
	expect(find("LHR", "10 George Street, Sydney NSW 2000")[0].distanceKm).toBeGreaterThan(MAX_HOME_DISTANCE_KM);
});

test("a name that several towns share offers them all, each with its own zone", () => {
	const places = find("ORD", "Springfield").map(({ label, timeZone }) => [label, timeZone]);
	expect(places[0]).toEqual(["Springfield, Illinois", "America/Chicago"]);
	expect(places).toContainEqual(["Springfield, Ohio", "America/New_York"]);
});

test("any text gives at most five places that the travel call accepts", () => {
	const words = fc.array(fc.constantFrom("San", "St", "de", "Paris", ",", "12", "75011", "Road", "東", "é"));
	const address = fc.oneof(
		fc.string({ unit: "binary", maxLength: MAX_ADDRESS_LENGTH }),
		words.map((list) => list.join(" ")),
	);
	fc.assert(
		fc.property(address, (text) => {
			const places = find("CDG", text);
			expect(places.length).toBeLessThanOrEqual(5);
			for (const { radiusKm, lat } of places) expect(radiusKm <= MAX_HOME_RADIUS_KM && Math.abs(lat) <= 90).toBe(true);
		}),
		{ seed: 1, numRuns: 200 },
	);
});

test("the search through sorted lines finds what a scan finds", () => {
	const key = fc.string({ unit: fc.constantFrom("a", "b", " ", "é", "東"), minLength: 1, maxLength: 3 });
	const entry = {
		naming: "name",
		district: false,
		countryCode: "XX",
		region: "",
		regionCode: "",
		lat: 1,
		lon: 2,
		population: 0,
	};
	fc.assert(
		fc.property(fc.array(key), key, (keys, wanted) => {
			const lines = keys.map((name) => Buffer.from(`${lineOf(name, { ...entry, name })}\n`)).sort(Buffer.compare);
			const found = gazetteerOf(Buffer.concat(lines))(wanted);
			expect(found).toEqual(keys.filter((name) => name === wanted).map((name) => ({ ...entry, name })));
		}),
		{ seed: 1, numRuns: 500 },
	);
});
