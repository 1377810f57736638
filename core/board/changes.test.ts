import { expect, test } from "vitest";

import { flightAt } from "../testing/board-rows";
import { at } from "../testing/records";
import { applyDelta, changedIds, reuseUnchanged } from "./changes";

const span = { from: at("10:00"), to: at("14:00") };
const [a, b, c] = ["BA1", "BA2", "BA3"].map((number) => flightAt(`${number} LHR-JFK`, "11:00"));
const apply = (known, flights, removed = []) => applyDelta(known, { flights, removed }, "departures", span);

test("a delta replaces, adds and removes, and takes off a flight retimed out of the window", () => {
	expect(apply([a, b], [{ ...a, gate: "B12" }, c], ["BA2"])).toEqual([{ ...a, gate: "B12" }, c]);
	expect(apply([a, b], [{ ...a, schedDep: at("18:00") }])).toEqual([b]);
});

test("a delta about other days leaves the very same list", () => {
	const known = [a];
	expect(apply(known, [flightAt("BA9 LHR-JFK", "20 11:00")], ["unknown"])).toBe(known);
});

test("only what a row shows counts as a change", () => {
	const after = [{ ...a, lastPolledAt: at("10:30"), belt: "4" }, { ...b, gate: "A1" }, c];
	expect(changedIds([a, b], after, "departures", true)).toEqual(["BA2", "BA3"]);
	expect(changedIds([a, b], after, "arrivals", false)).toEqual(["BA1"]);
});

test("a fetch keeps the flights that it did not change", () => {
	const fetched = structuredClone([a, { ...b, codeshares: ["AA1"] }, c]);
	const flights = reuseUnchanged([a, b], fetched);
	expect(flights).toEqual(fetched);
	expect(flights[0]).toBe(a);
});
