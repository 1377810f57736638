import { bundledData } from "@flight-planner/core/reference/bundled";
import { afterAll, beforeAll, expect, test } from "vitest";

import { startTestServer } from "../testing/server";

let server;
beforeAll(async () => (server = await startTestServer({ now: "2027-07-16T12:00:00Z" })) && undefined);
afterAll(() => server.close());
const get = (path, headers) => server.stranger.get(path, undefined, headers);

test("anyone can search airports, best first", async () => {
	const { body } = await get("/airports?q=new%20york&limit=2");
	expect(body.airports).toMatchObject([{ id: "JFK", icao: "KJFK", timeZone: "America/New_York" }, { id: "EWR" }]);
	expect((await get("/airports?q=qqqqzzzz")).body).toEqual({ airports: [] });
});

test.each(["/airports", `/airports?q=${"a".repeat(81)}`, "/airports?q=a&limit=51", "/airports/london"])(
	"refuses bad request %#",
	async (path) => expect(await get(path)).toMatchObject({ status: 400, body: { code: "invalid_request" } }),
);

test("an airport answers to any of its codes", async () => {
	for (const code of ["BER", "eddb", "TXL"]) {
		expect((await get(`/airports/${code}`)).body).toMatchObject({ id: "BER", expressTrains: [{ minutes: 23 }] });
	}
	expect(await get("/airports/ZZZZ")).toMatchObject({ status: 404, body: { code: "unknown_airport" } });
});

test("terminals are those of its listed flights, and follow an import at once", async () => {
	const terminals = async () => (await get("/airports/LHR")).body.terminals;
	expect(await terminals()).toEqual([]);
	await server.importTable(`flight,date,from,to,departure,arrival,terminal
BA1,2027-07-17,LHR,JFK,09:00,12:00,5
BA2,2027-07-17,LHR,JFK,10:00,13:00,5
BA3,2027-07-17,LHR,JFK,11:00,14:00,10
BA4,2027-07-17,LHR,JFK,12:00,15:00,
BA5,2027-07-17,JFK,LHR,19:00,07:00,8`);
	expect(await terminals()).toEqual(["5", "10"]);
});

test("the reference data goes only to a caller with an older version in the same format", async () => {
	const { version, format } = bundledData;
	for (const query of [`version=${version}`, "version=2099-01-01T00:00:00Z", `version=2020&format=${format + 1}`]) {
		expect(await get(`/reference?${query}`)).toMatchObject({ status: 204, body: "" });
	}
	for (const [accepted, encoding] of [
		["gzip, br", "gzip"],
		["identity", null],
		["gzip;q=0", null],
	]) {
		const { headers, body } = await get(`/reference?version=2020&format=${format}`, { "accept-encoding": accepted });
		expect(headers.get("content-encoding")).toBe(encoding);
		expect(body).toEqual(bundledData);
	}
});
