import { inWindow } from "@flight-planner/core/board/window";
import { addMinutes } from "@flight-planner/core/time/units";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { flights } from "../flights/tables";
import { startTestServer } from "../testing/server";

// London is on UTC in February.
const HEAD = "flight,date,from,to,departure,arrival,type,codeshares,gate,estimated_departure,status";
const DAY_TABLE = `${HEAD}
BA 1,2027-02-09,LHR,EDI,23:00,00:20,,,,2027-02-10 11:30,
BA 2,2027-02-10,LHR,EDI,10:00,11:20,,,,12:30,
BA 3,2027-02-10,LHR,EDI,10:05,11:25,,,,10:20,departed
BA 4,2027-02-10,LHR,EDI,10:10,11:30,,,,13:00,cancelled
BA 5,2027-02-10,LHR,EDI,12:00,13:20,,,,,cancelled
UA 938,2027-02-10,LHR,ORD,12:00,15:00,,LH9355,,,
E4 7431,2027-02-10,LHR,AYT,14:00,21:00,charter,,,,
E4 7433,2027-02-22,LHR,AYT,14:00,21:00,charter,,,,
QY 9,2027-02-10,LHR,LEJ,14:30,17:00,F,,,,
BA 6,2027-02-10,LHR,EDI,15:00,16:20,,,,,`;
const WINDOW = "from=2027-02-10T11:00:00Z&to=2027-02-10T15:00:00Z";

let server;
beforeAll(async () => {
	server = await startTestServer({ now: "2027-02-10T11:05:00Z" });
	await server.importTable(DAY_TABLE, "day");
});
afterAll(() => server.close());

const board = (query = "", airport = "LHR", headers = {}) =>
	server.stranger.get(`/airports/${airport}/board?${query}`, undefined, headers);
const numbers = ({ body }) => body.flights.map((flight) => flight.carrierCode + flight.number).sort();
const importGate = (gate, to = "JFK") =>
	server.importTable(`${HEAD}\nEI 7,2027-02-10,DUB,${to},13:00,16:00,,,${gate},,`, "dub");

describe("a board", () => {
	test("keeps a late flight until it has gone, and a cancelled one at its time", async () => {
		const reply = await board(WINDOW);
		expect(numbers(reply)).toEqual(["BA1", "BA2", "BA5", "E47431", "UA938"]);
		expect(reply.body).toMatchObject({ feed: "live", next: null });
		expect(reply.body.flights[1]).toMatchObject({
			schedDep: "2027-02-10T10:00:00.000Z",
			estDep: "2027-02-10T12:30:00.000Z",
			status: "delayed",
		});
	});

	test("gives the same flight as search does", async () => {
		const found = await server.stranger.get("/flights/search?q=UA938&date=2027-02-10");
		expect((await board(`${WINDOW}&airline=UA`)).body.flights).toEqual(found.body.flights);
	});

	test("carries a source's text unchanged", async () => {
		const odd = {
			tourOperator: 'Żółć "A", {b} \\ \x1f\n',
			desks: "",
			laterStops: ["SIN", "SYD"],
			actDep: "2027-02-22T14:00:00.050Z",
		};
		await server.ctx.db.update(flights).set(odd).where(eq(flights.number, "7433"));
		expect((await board("from=2027-02-22T10:00:00Z")).body.flights).toMatchObject([odd]);
	});

	test.each([
		["airline=LH", ["UA938"]],
		["airline=dlh,E4", ["E47431", "UA938"]],
		["airline=UA&airline=E4", ["E47431", "UA938"]],
		["charter=true", ["E47431"]],
		["charter=false&airline=E4", []],
	])("is narrowed by %s", async (filter, expected) => {
		expect(numbers(await board(`${WINDOW}&${filter}`, "egll"))).toEqual(expected);
	});

	test("covers two weeks of charters, and by default the hours around now", async () => {
		expect(numbers(await board("charter=true&from=2027-02-10T00:00:00Z&to=2027-02-25T00:00:00Z"))).toEqual([
			"E47431",
			"E47433",
		]);
		expect(numbers(await board("from=&to=&airline="))).toEqual([
			"BA1",
			"BA2",
			"BA3",
			"BA4",
			"BA5",
			"BA6",
			"E47431",
			"UA938",
		]);
	});

	test("says when nothing stands behind it", async () => {
		expect((await board("", "SYD")).body).toEqual({ flights: [], feed: "none", updatedAt: null, next: null });
	});

	test("pages without gaps or repeats, also between flights of one minute", async () => {
		const paged = [];
		for (let cursor = ""; cursor !== null;) {
			const { body } = await board(`${WINDOW}&limit=1&cursor=${cursor}`);
			paged.push(...body.flights);
			cursor = body.next;
		}
		expect(paged).toEqual((await board(WINDOW)).body.flights);
	});

	test("lists exactly what inWindow does", async () => {
		const rows = (await server.ctx.db.select().from(flights)).filter((row) => row.listed);
		const sides = fc.constantFrom(["LHR", "departures", "depAirportId"], ["EDI", "arrivals", "arrAirportId"]);
		const agrees = async ([airport, direction, field], start, length) => {
			const from = addMinutes("2027-02-10T10:00:00.000Z", start * 10);
			const to = addMinutes(from, length * 10);
			const { body } = await board(`direction=${direction}&from=${from}&to=${to}`, airport);
			const expected = rows.filter((row) => row[field] === airport && inWindow(row, direction, from, to));
			expect(body.flights.map(({ id }) => id).sort()).toEqual(expected.map(({ id }) => id).sort());
		};
		await fc.assert(
			fc.asyncProperty(sides, fc.integer({ min: -6, max: 40 }), fc.integer({ min: 1, max: 12 }), agrees),
			{ seed: 1, numRuns: 80 },
		);
	});

	test.each([
		["ZZZZ", "", 404, "unknown_airport"],
		["LHR", "from=2027-02-10T11:00:00Z&to=2027-02-10T11:00:00Z", 400, "bad_window"],
		["LHR", "from=2027-02-10T00:00:00Z&to=2027-02-12T00:01:00Z", 400, "window_too_long"],
		["LHR", "charter=true&from=2027-02-10T00:00:00Z&to=2027-02-26T00:00:00Z", 400, "window_too_long"],
		["LHR", "from=tomorrow", 400, "invalid_request"],
		["LHR", "limit=5001", 400, "invalid_request"],
		["LHR", "airline=Lufthansa", 400, "invalid_request"],
		["LHR", `airline=${"BA,".repeat(51)}`, 400, "invalid_request"],
		["LHR", "cursor=abc", 400, "bad_cursor"],
	])("refuses %s %s", async (airport, query, status, code) => {
		expect(await board(query, airport)).toMatchObject({ status, body: { code } });
	});

	test("answers 304 until it changes, and is never stale after an import", async () => {
		await importGate("A5");
		const first = await board(WINDOW, "DUB");
		expect(first.headers.get("cache-control")).toBe("no-cache");
		expect(first.headers.get("content-encoding")).toBe("gzip");
		expect((await board(WINDOW, "DUB", { "accept-encoding": "identity" })).body).toEqual(first.body);
		const again = () => board(WINDOW, "DUB", { "if-none-match": first.headers.get("etag") });
		expect((await again()).status).toBe(304);
		await importGate("B12");
		expect((await again()).body.flights).toMatchObject([{ gate: "B12", previousGate: "A5" }]);
	});
});

describe("a watched board", () => {
	async function watch(airport, direction) {
		const socket = await server.stranger.socket();
		socket.send({ type: "board.watch", airport, direction });
		await socket.next("board.stale");
		return socket;
	}

	test("gets a changed flight as a delta, and loses one that goes elsewhere", async () => {
		await importGate("C1");
		const [leaving, landing] = [await watch("eidw", "departures"), await watch("JFK", "arrivals")];
		await importGate("C2", "BOS");
		const delta = await leaving.next("board.delta");
		expect(delta).toMatchObject({ airport: "DUB", flights: [{ gate: "C2", arrAirportId: "BOS" }], removed: [] });
		expect(await landing.next("board.delta")).toMatchObject({ flights: [], removed: [delta.flights[0].id] });
		[leaving, landing].forEach(({ ws }) => ws.close());
	});

	test("goes stale when the feed goes down, and keeps its flights", async () => {
		const socket = await watch("LHR", "departures");
		const before = (await board(WINDOW)).body;
		await server.operator.post("/operator/demo/feed", { state: "down" });
		await socket.next("board.stale");
		expect((await board(WINDOW)).body).toEqual({ ...before, feed: "unavailable" });
		await server.operator.post("/operator/demo/feed", { state: "up" });
		expect((await board(WINDOW)).body).toEqual(before);
		socket.send({ type: "board.watch", airport: "ZZZZ", direction: "departures" });
		expect(await socket.next("refused")).toMatchObject({ code: "unknown_airport" });
		socket.ws.close();
	});
});

test.runIf(process.env.TEST_DATABASE_URL)("a second server on the database drops its copy after a change", async () => {
	const other = await startTestServer({
		now: "2027-02-10T11:05:00Z",
		env: { DATABASE_URL: server.ctx.config.DATABASE_URL },
	});
	const gate = async () => (await other.stranger.get(`/airports/DUB/board?${WINDOW}`)).body.flights[0].gate;
	await importGate("D1");
	expect(await gate()).toBe("D1");
	await importGate("D2");
	await other.ctx.bus.settle();
	expect(await gate()).toBe("D2");
	await other.close();
});
