/* Toronto Pearson's public boards, as the store keeps them. */
import { readFileSync } from "node:fs";

import { realData } from "@flight-planner/core/testing/real-data";
import { afterAll, beforeAll, expect, test } from "vitest";

import { importFile } from "../feeds/import";
import { startTestServer } from "../testing/server";

import { flights } from "./tables";

let server;
beforeAll(async () => (server = await startTestServer({ now: "2024-08-11T04:00:00.000Z" })));
afterAll(() => server.close());

const capture = (name) => realData(`boards/yyz/${name}.json`);
const rowsOf = (name) => JSON.parse(readFileSync(capture(name), "utf8")).list;

const mapping = readFileSync("docs/examples/toronto.jsonata", "utf8");
const load = (name) => importFile(server.ctx, capture(name), { source: name.slice(0, 3), format: "json", mapping });

const search = async (q, date) => (await server.stranger.get(`/flights/search?q=${q}&date=${date}`)).body.flights;
const toronto = (time, date = "2024-08-11") => new Date(`${date}T${time}-04:00`).toISOString();

test("five arrival captures follow each flight, and make one flight for each key", async () => {
	const names = ["0010", "1606", "1632", "1653", "1715"].map((time) => `arr-2024-08-11-at-20240811T${time}`);
	const [estimates, landings, ids] = [[], [], new Set()];
	for (const name of names) {
		expect(await load(name)).toMatchObject({ flights: rowsOf(name).length, skippedCount: 0 });
		expect(await load(name)).toMatchObject({ added: 0, changed: 0 });
		const [flapping] = await search("AA5886", "2024-08-11");
		estimates.push(flapping.estArr);
		ids.add(flapping.id);
		landings.push((await search("WG437", "2024-08-11"))[0].actArr);
	}
	expect(estimates).toEqual(["17:24", "17:44", "17:37", "17:31", "17:32"].map((time) => toronto(time)));
	expect(ids.size).toBe(1);
	expect([...new Set(landings)]).toEqual([null, toronto("16:18"), toronto("16:14")]);
	expect(await server.ctx.db.$count(flights)).toBe(new Set(names.flatMap(rowsOf).map(({ key }) => key)).size);
});

test("departures keep their id through a retiming, and a row that vanishes is not cancelled", async () => {
	await load("dep-2024-08-10-at-20240810T2309");
	await load("dep-2024-08-11-at-20240811T0019");
	const [{ id, schedDep }] = await search("WS4831", "2024-08-11");
	await load("dep-2024-08-11-at-20240811T1603");
	await load("dep-2024-08-11-at-20240811T1642");
	expect(schedDep).toBe(toronto("17:25"));
	expect(await search("WS4831", "2024-08-11")).toMatchObject([{ id, schedDep: toronto("15:10") }]);
	expect(await search("AC808", "2024-08-10")).toMatchObject([{ actDep: toronto("00:53") }]);
	expect(await search("AC808", "2024-08-11")).toHaveLength(1);
	expect(await search("JZA7774", "2024-08-11")).toMatchObject([{ carrierCode: "AC", number: "7774" }]);
	for (const vanished of ["WS4856", "AC7133"])
		expect(await search(vanished, "2024-08-11")).toMatchObject([{ status: "scheduled" }]);
});

test("a diversion in two rows names the airport", async () => {
	await load("arr-2024-08-17-at-20240818T0708");
	const legs = await search("AA5076", "2024-08-17");
	expect(legs.find(({ depAirportId }) => depAirportId === "CLT")).toMatchObject({
		status: "diverted",
		divertedTo: "CLE",
	});
	expect(legs.find(({ depAirportId }) => depAirportId === "CLE")).toMatchObject({
		status: "landed",
		earlierStops: ["CLT"],
	});
});

test("a flight listed as both cancelled and on time is shown once, as operating", async () => {
	const { skipped } = await load("dep-2026-01-25-at-20260125T0019");
	expect(await search("AC1262", "2026-01-25")).toMatchObject([{ status: "scheduled" }]);
	expect(skipped).toMatchObject([{ reason: expect.stringContaining("AC 1262") }]);
	expect((await search("AC858", "2026-01-24"))[0].codeshares).toHaveLength(7);
});
