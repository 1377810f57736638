/* The mappings in docs/examples, on Avinor's charters and Toronto Pearson's board. */
import { readdirSync, readFileSync } from "node:fs";
import { resolve } from "node:path";

import { directory } from "@flight-planner/core/reference/bundled";
import { realData } from "@flight-planner/core/testing/real-data";
import { afterAll, beforeAll, expect, test } from "vitest";

import { startFeed, writeFeedsFile } from "../testing/feeds";
import { startTestServer } from "../testing/server";

let server, feed, file;
beforeAll(async () => {
	feed = await startFeed((response) => response.writeHead(304).end());
	file = await writeFeedsFile([
		{ name: "toronto", url: feed.url, mapping: resolve("docs/examples/toronto.jsonata"), intervalSeconds: 1 },
	]);
	server = await startTestServer({ env: { FEEDS_FILE: file.path } });
});
afterAll(async () => {
	await server.close();
	feed.close();
	await file.remove();
});

const iso = (time) => new Date(time).toISOString();
const numberOf = ({ carrierCode, number }) => carrierCode + number;
const board = async (airport, from, to, more = "") =>
	(await server.stranger.get(`/airports/${airport}/board?from=${iso(from)}&to=${iso(to)}&limit=5000${more}`)).body
		.flights;

/** Serves a capture until the server asks whether it has changed, which it does once it has stored it. */
async function serve(name) {
	const text = readFileSync(realData(`boards/yyz/${name}`), "utf8");
	const { serverTime, list } = JSON.parse(text);
	await server.setClock(iso(serverTime));
	feed.answer = (response, { headers }) =>
		headers["if-none-match"] === name ? response.writeHead(304).end() : response.setHeader("etag", name).end(text);
	await expect.poll(() => feed.requests.at(-1)?.headers["if-none-match"], { timeout: 90_000 }).toBe(name);
	return list;
}

test("Toronto's eight captures give the right board, and AC402's traveller hears each gate change once", async () => {
	const names = readdirSync(realData("boards/yyz")).filter((name) => name.startsWith("dep-2024-08-11"));
	expect(names).toHaveLength(8);
	const traveller = await server.signIn();
	await traveller.post("/push-tokens", { token: "toronto-traveller", platform: "ios" });
	for (const name of names.sort()) {
		const rows = await serve(name);
		const flights = await board("YYZ", "2024-08-10T12:00-04:00", "2024-08-12T12:00-04:00");
		for (const row of rows) {
			const shown = flights.filter(
				(flight) =>
					flight.schedDep === iso(row.schTime) &&
					flight.arrAirportId === directory.airport(row.routes[0].code).id &&
					row.id2.endsWith(flight.number),
			);
			if ("PF".includes(row.svctype)) {
				expect(shown, row.key).toEqual([]);
				continue;
			}
			expect(shown, `${name} ${row.key}`).toMatchObject([
				{
					phase: { DEP: "departed", CAN: "cancelled" }[row.status] ?? "scheduled",
					isCharter: row.svctype === "C",
					...(/\d/.test(row.gate ?? "") && { gate: row.gate }),
					...(row.status !== "CAN" && { [row.status === "DEP" ? "actDep" : "estDep"]: iso(row.latestTm) }),
				},
			]);
			expect(shown[0].codeshares, row.key).toHaveLength(new Set(row.ids.map(({ id2 }) => id2)).size);
		}
		if (name === names[0])
			await traveller.post("/trips", { flightId: flights.find((one) => numberOf(one) === "AC402").id });
	}
	const gatePushes = async () => (await server.outbox()).pushes.flatMap(({ body }) => body?.match(/D2\d.*D2\d/) ?? []);
	await expect
		.poll(gatePushes, { timeout: 30_000 })
		.toEqual([expect.stringMatching(/^D20.*D22$/), expect.stringMatching(/^D22.*D20$/)]);
});

test("the capture of 2025-10-03 shows five charters and no positioning flights", async () => {
	const rows = await serve("dep-2025-10-03-at-20251003T0056.json");
	const window = ["2025-10-02T12:00-04:00", "2025-10-04T12:00-04:00"];
	const charters = await board("YYZ", ...window, "&charter=true");
	expect(charters.map(numberOf).sort()).toEqual(["DL8843", "DL8844", "DL8845", "DL8883", "SY8725"]);
	expect(await board("YYZ", ...window)).toHaveLength(rows.filter(({ svctype }) => svctype !== "P").length);
});

test("Avinor's 383 charters show under the Charter filter", async () => {
	await server.setClock("2024-11-12T00:00:00.000Z");
	const text = readFileSync(realData("charter/avinor-charters-w24.csv"), "utf8");
	const query = new URLSearchParams({
		source: "avinor",
		mapping: readFileSync("docs/examples/avinor.jsonata", "utf8"),
	});
	expect((await server.operator.post(`/operator/import?${query}`, text)).body).toMatchObject({
		flights: 383,
		skipped: [],
	});

	const rows = text
		.trim()
		.split("\n")
		.slice(1)
		.map((line) => line.split(","));
	const shown = new Map();
	const FORTNIGHT = 14 * 86_400_000;
	for (const airport of new Set(rows.map((row) => row[5]))) {
		for (let from = Date.parse("2024-11-12"); from < Date.parse("2025-03-15"); from += FORTNIGHT) {
			for (const flight of await board(airport, from, from + FORTNIGHT, "&charter=true")) shown.set(flight.id, flight);
		}
	}
	expect([...shown.values()].map((flight) => `${flight.depAirportId} ${flight.schedDep}`).sort()).toEqual(
		rows.map((row) => `${row[5]} ${iso(`${row[4].slice(0, 10)}T${row[6]}`)}`).sort(),
	);
	expect([...shown.values()].find((flight) => numberOf(flight) === "SK7111")).toMatchObject({ laterStops: ["AGP"] });
});
