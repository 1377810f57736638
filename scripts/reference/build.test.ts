import { directory } from "@flight-planner/core/reference/bundled";
import { describe, expect, test } from "vitest";

import { buildAirlines, tradingName } from "./airlines";
import { buildAirports } from "./airports";
import { keepIds } from "./stable-ids";

const entry = (code, changes = {}) => ({ ...directory.airport(code), otherCodes: [], keywords: [], ...changes });

describe("ids across builds", () => {
	test("an airport whose code changes keeps its id, build after build", () => {
		const sources = [entry("LHR", { id: "QQQ", iata: "QQQ" })];
		const once = keepIds([entry("LHR")], sources);
		expect(once).toMatchObject([{ id: "LHR", iata: "QQQ" }]);
		expect(keepIds(once, sources)).toEqual(once);
	});

	test("one that the sources drop stays, without scheduled flights", () => {
		expect(keepIds([entry("LCY")], [entry("LHR")])).toMatchObject([{ id: "LHR" }, { id: "LCY", scheduled: false }]);
	});

	test("one that closes in favour of a listed airport becomes its former code", () => {
		const sources = [entry("LHR", { otherCodes: ["LCY"] })];
		expect(keepIds([entry("LHR"), entry("LCY")], sources)).toEqual(sources);
	});

	test("an id that would come to mean another place stops the build", () => {
		expect(() => keepIds([entry("LHR")], [entry("JFK", { id: "LHR" })])).toThrow(/LHR was London Heathrow/);
	});
});

test.each([
	["Sun Country Inc d/b/a Sun Country Airlines", "Sun Country Airlines"],
	["Aegean Airlines, S.A.", "Aegean Airlines"],
	['PJSC "Aeroflot"', "Aeroflot"],
	["Air Europa", "Air Europa"],
])("%s trades as %s", (legal, name) => expect(tradingName(legal)).toBe(name));

test("the bundled data is what the sources and corrections give today", async () => {
	const airports = keepIds(directory.airports(), await buildAirports());
	const summary = ({ id, icao, name, city, timeZone, rank }) => [id, icao, name, city, timeZone, rank].join();
	expect(airports.map(summary)).toEqual(directory.airports().map(summary));
	expect(buildAirlines().map((row) => row.split("|")[3])).toEqual(directory.airlines().map(({ name }) => name));
});
