import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { afterAll, beforeAll, expect, test } from "vitest";

import { Clock } from "../clock";
import { OPERATOR_TOKEN } from "../testing/client";
import { startTestServer } from "../testing/server";
import { restoreClock } from "./state";

let server, user, trip;
beforeAll(async () => {
	server = await startTestServer({ env: { SAMPLE_FLIGHTS: "on" }, now: "2027-07-16T06:00:00Z" });
	user = await server.signIn();
	trip = (await user.post("/trips", { flightId: (await search("q=LH400"))[0].id })).body;
});
afterAll(() => server.close());

const search = async (query, date = "2027-07-17") =>
	(await server.stranger.get(`/flights/search?${query}&date=${date}`)).body.flights;
const board = async (airport, query = "") => (await server.stranger.get(`/airports/${airport}/board?${query}`)).body;
const control = (name, body) => server.operator.post(`/operator/demo/${name}`, body);
const tracked = async () => (await user.get(`/trips/${trip.id}`)).body;
const alertCount = async () => (await user.get("/alerts")).body.alerts.length;
const ids = (flights) => flights.map(({ id }) => id);

test("LH 400 is one flight by number, by route and on both boards", async () => {
	const { id } = trip.flight;
	expect(trip.flight).toMatchObject({ sample: true, status: "scheduled", schedDep: "2027-07-17T08:55:00.000Z" });
	const window = "from=2027-07-17T00:00:00Z&to=2027-07-18T00:00:00Z&airline=UA";
	const departures = await board("FRA", window);
	expect(departures.feed).toBe("sample");
	expect(ids(departures.flights)).toContain(id);
	expect(ids((await board("JFK", `direction=arrivals&${window}`)).flights)).toContain(id);
	expect(ids(await search("from=FRA&to=JFK"))).toContain(id);
	expect(await search("q=LH9999")).toEqual([]);
});

test("a sample board pages", async () => {
	const first = await board("FRA", "limit=50");
	const rest = await board("FRA", `cursor=${first.next}`);
	expect(ids([...first.flights, ...rest.flights])).toEqual(ids((await board("FRA")).flights));
});

test("the command delays the tracked flight, which alerts at once and outlasts a restart", async () => {
	const env = { OPERATOR_TOKEN, PORT: new URL(server.url).port };
	const command = ["--import", "tsx", "server/cli/main.ts", "demo", "delay", "LH 400", "40"];
	const { stdout } = await promisify(execFile)(process.execPath, command, { env });
	expect(stdout).toBe("LH 400 FRA-JFK on 2027-07-17 is 40 min late.\n");
	expect(await alertCount()).toBe(1);
	await server.restart();
	// The first call may still go to a connection of the stopped server.
	await expect.poll(() => server.stranger.get("/health")).toMatchObject({ status: 200 });
	const delayed = { status: "delayed", estDep: "2027-07-17T09:35:00.000Z" };
	expect((await server.stranger.get(`/flights/${trip.flight.id}`)).body).toMatchObject(delayed);
	expect((await tracked()).flight).toMatchObject(delayed);
}, 90_000);

test("a change made while the feed is down shows once it is up", async () => {
	const { gate } = trip.flight;
	await control("feed", { state: "down" });
	expect((await control("gate", { flight: "LH400", gate: "z9" })).body).toMatchObject({ held: true, flight: { gate } });
	expect((await board("FRA")).feed).toBe("unavailable");
	expect((await tracked()).flight.gate).toBe(gate);
	await control("feed", { state: "up" });
	expect((await tracked()).flight).toMatchObject({ gate: "Z9", previousGate: gate });
	expect(await alertCount()).toBe(2);
});

test("a watched board hears of the clock and of scripts", async () => {
	const socket = await server.stranger.socket();
	socket.send({ type: "board.watch", airport: "FRA", direction: "departures" });
	await socket.next("board.stale");
	await server.setClock("2027-07-16T06:10:00Z");
	expect((await socket.next("board.delta")).flights.map(({ phase }) => phase)).toContain("boarding");
	await control("cancel", { flight: "LH 400", date: "2027-07-20" });
	await expect.poll(() => socket.frames.at(-1).flights).toMatchObject([{ date: "2027-07-20", status: "cancelled" }]);
	socket.ws.close();
});

test.each([
	[{ flight: "LH 9999", minutes: 5 }, "no_sample"],
	[{ flight: "400", minutes: 5 }, "airline_missing"],
	[{ flight: "LH 400", minutes: 5, date: "2027-07-15" }, "already_left"],
	[{ flight: "LH 400", minutes: 5000 }, "invalid_request"],
])("a delay of %j is refused", async (body, code) => {
	expect((await control("delay", body)).body.code).toBe(code);
});

test("a new process finds the clock where it was set", async () => {
	await server.setClock("2027-07-16T06:20:00Z");
	const clock = new Clock();
	await restoreClock({ ...server.ctx, clock });
	expect(clock.now()).toMatch(/^2027-07-16T06:20/);
});

test("a real source takes samples off its airports and off the far ends", async () => {
	const toNewYork = async () => (await board("FRA")).flights.some((flight) => flight.arrAirportId === "JFK");
	expect(await toNewYork()).toBe(true);
	await server.importTable("flight,date,from,to,departure\nB6 1,2027-07-16,JFK,FLL,08:00");
	expect(await toNewYork()).toBe(false);
	expect((await board("JFK")).flights).toMatchObject([{ sample: false }]);
	expect((await board("JFK", "direction=arrivals")).flights).toEqual([]);
	expect(await search("q=LH400")).toEqual([]);
	await server.setClock("2027-07-18T06:00:00Z");
	expect((await tracked()).flight).toMatchObject({ sample: true, status: "landed" });
});
