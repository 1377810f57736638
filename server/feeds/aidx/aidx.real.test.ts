import { readdirSync, readFileSync } from "node:fs";

import { displayNumber, parseFlightNumber } from "@flight-planner/core/flights/numbers";
import { directory } from "@flight-planner/core/reference/bundled";
import { realData } from "@flight-planner/core/testing/real-data";
import { expect, onTestFinished, test } from "vitest";

import { startTestServer } from "../../testing/server";
import { readMessages } from "./read";

const textOf = (name) => readFileSync(realData(`aidx/${name}.xml`), "utf8");
const recordsIn = (name) => [...readMessages(textOf(name))].map((result) => result.record ?? result);

/** The table of expected values that comes with the samples. */
const expected = readFileSync(realData("SOURCES.md"), "utf8")
	.split("\n")
	.filter((line) => /\| (ONB|OFB) /.test(line))
	.map((line) =>
		line
			.split("|")
			.slice(1, -1)
			.map((cell) => cell.trim()),
	);

test("every sample with a leg has expected values", () => {
	const names = readdirSync(realData("aidx"), { recursive: true })
		.filter((name) => name.endsWith(".xml"))
		.map((name) => name.slice(0, -4));
	expect(new Set(expected.map(([name]) => name))).toEqual(new Set(names.filter((name) => recordsIn(name).length > 0)));
	expect(recordsIn("bhx-no-flights-soap")).toEqual([]);
});

test.each(expected)("%s: %s", (name, flight, date, times, service, status, gate, belt) => {
	const [number, route] = flight.split(" ");
	const record = recordsIn(name).find(({ depAirportId, arrAirportId }) => `${depAirportId}-${arrAirportId}` === route);
	const end = times.startsWith("ONB") ? "Arr" : "Dep";
	const clock = (instant) => (instant?.startsWith(date) ? instant.slice(11, 16) : (instant ?? "-"));

	expect(displayNumber(record)).toBe(displayNumber(parseFlightNumber(number, directory)));
	expect(["sched", "est", "act"].map((kind) => clock(record[kind + end])).join(" / ")).toBe(times.slice(4));
	expect(record.service).toBe({ J: "scheduled", C: "charter" }[service] ?? "other");
	expect(record.phase === "cancelled").toBe(status === "DX" || status === "NOP");
	expect([record[end === "Arr" ? "arrGate" : "gate"] ?? "-", record.belt ?? "-"]).toEqual([gate, belt]);
});

test("codeshares, desks and phases", () => {
	expect(recordsIn("cwl-codeshares-soap")).toMatchObject([
		{ codeshares: ["DL1111", "EY2222", "KQ3333", "VS4444"], phase: "landed" },
	]);
	expect(recordsIn("wsi/Departure_with_OperationTime_CHC_Checkin_closed")).toMatchObject([
		{ codeshares: ["QF1666"], desks: "SD01" },
	]);
	expect(recordsIn("wsi/Departure_with_OperationTime_BST_Boarding_Start_XMIDS")).toMatchObject([
		{ codeshares: ["VA6199"], phase: "boarding" },
	]);
});

test("successive messages change the gate once, whatever arrives late", async () => {
	const server = await startTestServer({ now: "2025-09-10T08:00:00Z" });
	onTestFinished(() => server.close());
	const send = (gate) =>
		server.operator.post("/operator/import?source=wsi", textOf(`wsi/JQ355_Departure_Gate_${gate}`));
	await send("19A");
	const ana = await server.signIn();
	await ana.post("/trips", { flightId: (await ana.get("/flights/search?q=JQ355&date=2025-09-10")).body.flights[0].id });
	await send("21B");
	await send("19A");
	expect((await ana.get("/trips")).body.trips[0].flight.gate).toBe("21B");
	expect((await ana.get("/alerts")).body.alerts).toMatchObject([{ body: expect.stringMatching(/19A.*21B/) }]);
});
