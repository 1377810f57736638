import { at, merged, record } from "@flight-planner/core/testing/records";
import { eq, getTableColumns, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";

import { Refusal } from "../http/refusal";
import { startServer } from "../server";
import { startTestServer } from "../testing/server";
import { trips } from "../trips/tables";
import { ingest, MAX_MISSING_COUNTED } from "./ingest";
import { coverageOf, freshnessOf, listSources, markSource } from "./sources";
import { coverage, flights, sources } from "./tables";
import { COPY_TARGET, fedFlights } from "./transfer";
import { moveStragglers } from "./upkeep";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
	for (const table of [trips, flights, coverage, sources]) await server.ctx.db.delete(table);
	await server.setClock(at("16 12:00"));
});

const rowsOf = (records) => records.map((next, row) => ("reason" in next ? next : { row, record: { ...next } }));
const take = (source, records, options = {}) =>
	ingest(server.ctx, {
		source,
		...options,
		async *read() {
			yield rowsOf(records);
		},
	});
const stored = () => server.ctx.db.select().from(flights).orderBy(flights.id);
const search = async (q, date = "2027-07-17") =>
	(await server.stranger.get(`/flights/search?q=${q}&date=${date}`)).body.flights;
async function track(flight, more = {}) {
	const traveller = await server.signIn();
	const { body } = await traveller.post("/trips", { flightId: flight.id, ...more });
	return {
		flight: async () => (await traveller.get(`/trips/${body.id}`)).body.flight,
		alerts: async () => (await traveller.get("/alerts")).body.alerts,
	};
}
const lh400 = (more = {}) => record("LH400 FRA-JFK", "10:00", "18:00", more);
const lh402 = (more = {}) => record("LH402 FRA-EWR", "11:00", "19:00", more);
/** Ten days of as many numbers as it takes. */
const many = (count) =>
	Array.from({ length: count }, (_, place) =>
		record(`XQ${1 + (place % (count / 10))} AYT-FRA`, `${17 + Math.floor(place / (count / 10))} 10:00`),
	);

describe("importing", () => {
	test("counts what was added and changed, and a second time changes nothing", async () => {
		const text = { tourOperator: 'Sun "&" Sea\t\\N\n\u{1F334}', codeshares: ["UA8840"] };
		expect(await take("a", [lh400(text), lh402()])).toMatchObject({ flights: 2, added: 2, changed: 0 });
		const before = await stored();
		expect(before[0]).toMatchObject(text);
		expect(await take("a", [lh400(text), lh402()])).toMatchObject({ flights: 2, added: 0, changed: 0, unchanged: 2 });
		expect(await stored()).toEqual(before);
		expect(await take("a", [lh400({ gate: "A5" })])).toMatchObject({ changed: 1, missing: 1, withdrawn: 0 });
	});

	test("every field survives the way in and out, new or updated", async () => {
		const times = ["estDep", "estArr", "actDep", "actArr", "boardingAt", "gateClosesAt"];
		const texts = ["terminal", "gate", "desks", "arrTerminal", "arrGate", "belt", "divertedTo", "tourOperator"];
		const full = (round) =>
			lh400({
				...Object.fromEntries(times.map((name, place) => [name, at(`1${place}:0${round}`)])),
				...Object.fromEntries(texts.map((name) => [name, `${name} ${round}`])),
				codeshares: ["AC9001", "UA8840"],
				aliases: ["CL400"],
				earlierStops: ["BER"],
				laterStops: ["MEX"],
				service: "charter",
				phase: "diverted",
				sourceKey: 'a\\"b',
			});
		for (const rounds of [[1], [1, 2]]) {
			await take("a", [full(rounds.at(-1))]);
			const [{ id, lastPolledAt, ...back }] = await fedFlights(server.ctx.db, sql`true`);
			expect(merged(...rounds.map((round) => ["a", full(round)]))).toEqual({ ...back, id: "id", lastPolledAt: null });
		}
		const written = COPY_TARGET.match(/\w+/g).slice(1).concat("sample", "editor_id", "merged_into");
		expect(written.sort()).toEqual(Object.keys(getTableColumns(flights)).map(toSnakeCase).sort());
	});

	test("a dry run reports the same and stores nothing", async () => {
		await take("a", [lh400(), lh402()]);
		const before = [await stored(), await listSources(server.ctx)];
		const next = [lh400({ gate: "A5" }), record("LH100 MUC-FRA", "07:00")];
		const tried = await take("a", next, { replace: true, dryRun: true });
		expect([await stored(), await listSources(server.ctx)]).toEqual(before);
		expect(tried).toMatchObject({ added: 1, changed: 1, withdrawn: 1 });
		expect(await take("a", next, { replace: true })).toEqual(tried);
	});

	test("a file that breaks at its very end leaves the flights as they were", async () => {
		await take("a", [lh400()]);
		const before = await stored();
		async function* read() {
			yield rowsOf([lh400({ gate: "A5" }), ...many(25_000)]);
			throw new Refusal(400, "broken_file", "The file is cut short");
		}
		await expect(ingest(server.ctx, { source: "a", replace: true, read })).rejects.toThrow("cut short");
		expect(await stored()).toEqual(before);
	});

	test("rows far apart in a large file are matched together", async () => {
		await take("a", [record("HX772 BKK-HKG", "14:35")]);
		const [{ id }] = await stored();
		const ends = [record("HX772 BKK-HKG", "03:05"), lh400({ codeshares: ["UA8840"] })];
		const later = [record("HX772 BKK-HKG", "14:35"), record("UA8840 FRA-JFK", "10:00"), lh400()];
		const report = await take("a", [...ends, ...many(21_000), ...later]);
		expect(report).toMatchObject({ flights: 21_003, added: 21_002, unchanged: 1 });
		expect(await search("HX772")).toMatchObject([{ schedDep: at("03:05") }, { id, schedDep: at("14:35") }]);
		expect(await search("UA8840")).toMatchObject([{ carrierCode: "LH" }]);
		expect((await take("a", [lh400()])).missing).toBe(MAX_MISSING_COUNTED);
	});

	test("imports at the same moment make no duplicates", async () => {
		await Promise.all(["a", "a", "b", "c"].map((source) => take(source, many(1200))));
		expect(await stored()).toHaveLength(1200);
	});

	test.runIf(process.env.TEST_DATABASE_URL)("nor do two servers on one PostgreSQL", async () => {
		const second = await startServer({ ...server.ctx.config, PORT: 0 });
		async function* read() {
			yield rowsOf(many(13_000));
		}
		const reports = await Promise.all(
			[server, second].map(({ ctx }, place) => ingest(ctx, { source: `s${place}`, read })),
		);
		await second.close();
		expect(reports[0].added + reports[1].added).toBe(13_000);
		expect(await server.ctx.db.$count(flights)).toBe(13_000);
	});

	test("manual and sample flights are never matched", async () => {
		await take("a", [lh400(), lh402()]);
		const [first, second] = await stored();
		const foreign = { reports: null, listed: false };
		await server.ctx.db
			.update(flights)
			.set({ ...foreign, source: "manual" })
			.where(eq(flights.id, first.id));
		await server.ctx.db
			.update(flights)
			.set({ ...foreign, sample: true })
			.where(eq(flights.id, second.id));
		expect(await take("b", [lh400(), lh402()])).toMatchObject({ added: 2 });
	});

	test("yesterday's late flight is not today's", async () => {
		await take("a", [record("6E500 HYD-DEL", "16 18:20", null, { phase: "landed" }), record("6E500 HYD-DEL", "18:20")]);
		expect(await search("6E500")).toMatchObject([{ schedDep: at("18:20"), status: "scheduled" }]);
	});
});

describe("travellers", () => {
	test("hear of a retiming past midnight on the same flight", async () => {
		await take("a", [record("BY100 LGW-PMI", "22:50")]);
		const [flight] = await search("BY100");
		const trip = await track(flight);
		await take("a", [record("BY100 LGW-PMI", "23:30")]);
		expect(await trip.flight()).toMatchObject({ id: flight.id, date: "2027-07-18", schedDep: at("23:30") });
		expect(await trip.alerts()).toHaveLength(1);
	});

	test("end up on one flight when two prove to be one, under every number and id", async () => {
		await take("lufthansa", [record("LH9355 ORD-LHR", "20:00")]);
		await take("united", [record("UA938 ORD-LHR", "20:00")]);
		const both = [...(await search("LH9355")), ...(await search("UA938"))];
		const tracked = [await track(both[0]), await track(both[1])];
		await take("ord", [record("UA938 ORD-LHR", "20:00", null, { codeshares: ["LH9355"], aliases: ["CO938"] })]);
		const one = { id: both[0].id, carrierCode: "UA", number: "938", codeshares: ["LH9355"] };
		for (const number of ["LH9355", "UA938", "CO938"]) expect(await search(number)).toMatchObject([one]);
		for (const trip of tracked) expect(await trip.flight()).toMatchObject(one);
		expect((await server.stranger.get(`/flights/${both[1].id}`)).body).toMatchObject(one);
		expect(await take("lufthansa", [record("LH9355 ORD-LHR", "20:00")])).toMatchObject({ unchanged: 1 });

		await server.ctx.db.update(trips).set({ flightId: both[1].id });
		await moveStragglers(server.ctx);
		for (const trip of tracked) expect(await trip.flight()).toMatchObject(one);
	});

	test("are told of a withdrawal, which the next timetable can take back", async () => {
		await take("a", [lh400(), lh402()], { replace: true });
		const [flight] = await search("LH402");
		const trip = await track(flight);
		expect(await take("a", [lh400()], { replace: true })).toMatchObject({ withdrawn: 1, missing: 1 });
		expect(await take("a", [lh400()], { replace: true })).toMatchObject({ withdrawn: 0, missing: 0 });
		expect([await search("LH402"), (await trip.alerts()).length]).toEqual([[], 1]);
		await take("a", [lh400(), lh402()], { replace: true });
		expect(await search("LH402")).toMatchObject([{ id: flight.id, withdrawn: false }]);
	});
});

describe("a new timetable withdraws nothing", () => {
	const winter = { schedDep: "2027-12-01T10:00:00.000Z", schedArr: "2027-12-01T18:00:00.000Z" };
	test.each([
		["when it is empty", []],
		["from another season", [lh400(winter)]],
		["whose row is unreadable", [lh400(), { row: 2, reason: "Unknown airport", flight: "LH402" }]],
	])("%s", async (_, next) => {
		await take("a", [lh400(), lh402()], { replace: true });
		expect(await take("a", next, { replace: true })).toMatchObject({ withdrawn: 0 });
		expect(await search("LH402")).toHaveLength(1);
	});

	test("that another source lists, or that has flown", async () => {
		await take("a", [lh400(), lh402(), record("LH400 FRA-JFK", "15 10:00")], { replace: true });
		await take("live", [lh402({ phase: "scheduled" })]);
		expect(await take("a", [lh400()], { replace: true })).toMatchObject({ withdrawn: 0, missing: 1 });
	});
});

describe("sources", () => {
	const feed = async (airport, direction) => (await coverageOf(server.ctx, airport, direction)).feed;

	test("a board is as good as the sources behind it", async () => {
		await take("timetable", [lh400()]);
		await take("fra", [record("LH400 FRA-JFK", "10:00", null, { phase: "scheduled" })]);
		const boards = () => Promise.all([feed("FRA", "departures"), feed("JFK", "arrivals"), feed("JFK", "departures")]);
		expect(await boards()).toEqual(["live", "schedule", "none"]);
		await markSource(server.ctx, "fra", "Timed out");
		expect(await boards()).toEqual(["unavailable", "schedule", "none"]);
		expect(await listSources(server.ctx)).toMatchObject([
			{ name: "fra", problem: "Timed out", live: true, flights: 1, departures: ["FRA"], arrivals: [] },
			{ name: "timetable", problem: null, live: false, earliest: at("10:00"), latest: at("18:00") },
		]);
		await markSource(server.ctx, "fra", null);
		expect(await feed("FRA", "departures")).toBe("live");
	});

	test("a source vouches only for the flights that it still lists", async () => {
		const board = [lh400({ phase: "scheduled" }), lh402({ phase: "scheduled" })];
		await take("fra", board);
		for (const flight of await stored()) await track(flight);
		await server.setClock(at("16 13:00"));
		await take("fra", board.slice(0, 1));
		await server.setClock(at("16 14:00"));
		await markSource(server.ctx, "fra", null);
		await take("timetable", [lh400(), lh402()]);
		const freshness = async () => [...(await freshnessOf(server.ctx, server.ctx.db, await stored())).values()];
		expect((await freshness()).map(({ confirmedAt }) => confirmedAt.slice(11, 13))).toEqual(["14", "12"]);
		await markSource(server.ctx, "fra", "Timed out");
		expect(await freshness()).toMatchObject([{ available: false }, { available: false }]);
	});
});

test("pruning keeps what is tracked, recent or lately reported", async () => {
	const again = record("LH100 MUC-FRA", "07:00");
	const coming = lh400({ schedDep: "2027-09-20T10:00:00.000Z", schedArr: undefined });
	await take("a", [lh400(), lh402(), again, coming]);
	await track((await search("LH402"))[0]);
	await server.setClock("2027-08-10T00:00:00.000Z");
	await take("a", [again]);
	await server.setClock("2027-08-20T00:00:00.000Z");
	await server.ctx.chores.prune();
	const kept = (await stored()).map(({ number, date }) => `${number} ${date}`);
	expect(kept.sort()).toEqual(["100 2027-07-17", "400 2027-09-20", "402 2027-07-17"]);
});
