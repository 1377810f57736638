import { afterAll, beforeAll, expect, test } from "vitest";

import { startTestServer } from "../testing/server";

let server;
beforeAll(async () => {
	server = await startTestServer({ now: "2027-08-12T00:00:00Z" });
	await server.importTable(`flight,date,from,to,departure,codeshares,status
U2 8123,2027-08-12,LGW,NCE,08:00,,
B6 123,2027-08-12,JFK,LAX,08:00,,
SU 1395,2027-08-12,KZN,SVO,08:00,,
CX 807D,2027-08-12,ORD,HKG,08:00,,
CX 807,2027-08-12,ORD,HKG,15:00,,
UA 938,2027-08-12,ORD,LHR,21:10,LH9355,
6E 5,2027-08-11,HYD,DEL,23:50,,landed
6E 5,2027-08-12,HYD,DEL,23:50,,
SK 700,2027-08-12,HEL,ARN,12:00,,
SK 700,2027-08-12,ARN,HEL,09:00,,`);
});
afterAll(() => server.close());

const search = (query) =>
	server.stranger.get(`/flights/search?${new URLSearchParams({ date: "2027-08-12", ...query })}`);
const found = async (query) =>
	(await search(query)).body.flights.map((flight) => `${flight.carrierCode} ${flight.number} ${flight.depAirportId}`);

test.each([
	["U28123", ["U2 8123 LGW"]],
	["b6 0123", ["B6 123 JFK"]],
	["EZY8123", ["U2 8123 LGW"]],
	["SU-1395", ["SU 1395 KZN"]],
	["CX 807D", ["CX 807D ORD"]],
	["LH9355", ["UA 938 ORD"]],
	["SK700", ["SK 700 ARN", "SK 700 HEL"]],
	["LH400", []],
])("%s finds %j", async (q, expected) => {
	expect(await found({ q })).toEqual(expected);
});

test("finds the local date asked for, not yesterday's flight", async () => {
	const { flights } = (await search({ q: "6E5" })).body;
	expect(flights).toMatchObject([{ date: "2027-08-12", schedDep: "2027-08-12T18:20:00.000Z" }]);
	expect((await server.stranger.get(`/flights/${flights[0].id}`)).body).toEqual(flights[0]);
});

test("finds a route by any codes of its airports", async () => {
	expect(await found({ from: "kord", to: "HKG" })).toEqual(["CX 807D ORD", "CX 807 ORD"]);
});

test.each([
	[{ q: "1234" }, 400, "airline_missing"],
	[{ q: "Lufthansa" }, 400, "bad_flight_number"],
	[{ from: "ORD" }, 400, "invalid_request"],
	[{ q: "LH400", date: "2027-02-30" }, 400, "invalid_request"],
	[{ from: "ORD", to: "ZZZZ" }, 404, "unknown_airport"],
])("refuses %j", async (query, status, code) => {
	expect(await search(query)).toMatchObject({ status, body: { code } });
});

test("never shows a manual flight", async () => {
	const user = await server.signIn();
	const manual = {
		flightNumber: "E4 7431",
		from: "KTW",
		to: "AYT",
		date: "2027-08-12",
		departure: "05:40",
		isCharter: true,
	};
	const { flight } = (await user.post("/trips", { manual })).body;
	expect(await found({ q: "E47431" })).toEqual([]);
	expect(await found({ from: "KTW", to: "AYT" })).toEqual([]);
	expect((await server.stranger.get("/airports/KTW/board")).body.flights).toEqual([]);
	expect((await server.stranger.get(`/flights/${flight.id}`)).status).toBe(404);
});
