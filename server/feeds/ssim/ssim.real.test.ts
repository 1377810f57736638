import { realData } from "@flight-planner/core/testing/real-data";
import { expect, test } from "vitest";

import { recognise } from "../formats";
import { ssim } from "./read";

async function flightsIn(name) {
	const path = realData(`ssim/${name}.ssim`);
	expect(await recognise(path)).toBe("ssim");
	const results = [];
	for await (const batch of ssim.read(path, {})) results.push(...batch);
	expect(results.filter(({ reason }) => reason)).toEqual([]);
	return results.map(({ row, record }) => ({ row, ...record }));
}
const line = (f) =>
	`${f.carrierCode}${f.number} ${f.depAirportId}-${f.arrAirportId} ${f.schedDep.slice(0, 16)}-${f.schedArr.slice(11, 16)}`;

test.each([
	["avionworx-sample", 514, [3063, 2, 5], "XX41 RUN-DZA 2005-06-09T17:30-19:40"],
	["avionworx-duplicates", 6, null, "XX41 RUN-DZA 2005-06-09T17:30-19:40"],
	["netline-evn-egypt", 11, [168, 0, 0], "ME501 EVN-HRG 2022-07-03T03:00-06:40"],
	["schiphol-utc-one-leg", 1, [8, 0, 0], "YY123 AMS-LJU 2018-04-01T04:35-06:20"],
	["schiphol-local-one-leg", 1, [8, 0, 0], "YY123 AMS-LJU 2018-04-01T02:35-04:20"],
	["schiphol-utc-mixed", 6, [20, 0, 2], "XX12 KEF-AMS 2018-04-03T05:10-08:00"],
	["rusty-dei050", 10, [24, 0, 2], "XX12 KEF-AMS 2018-04-03T05:10-08:00"],
])("%s", async (name, legRecords, byService, first) => {
	const flights = await flightsIn(name);
	expect([new Set(flights.map(({ row }) => row)).size, line(flights[0])]).toEqual([legRecords, first]);
	const counts = ["scheduled", "charter", "other"].map(
		(kind) => flights.filter(({ service }) => service === kind).length,
	);
	if (byService) expect(counts).toEqual(byService);
	else expect([flights.length, new Set(flights.map(line)).size]).toEqual([6, 4]);
});

test("charters, overnight legs and extra data", async () => {
	const reunion = await flightsIn("avionworx-sample");
	expect(reunion.filter(({ service }) => service === "charter").map(line)).toEqual([
		"XX777A RUN-DZA 2005-05-27T03:00-05:05",
		"XX777B DZA-RUN 2005-05-27T08:05-10:00",
	]);
	expect(reunion.map(line)).toContain("XX42 DZA-RUN 2005-06-09T20:30-22:30");
	expect((await flightsIn("netline-evn-egypt")).map(line)).toContain("ME504 SSH-EVN 2022-07-13T18:00-21:00");
	expect((await flightsIn("schiphol-utc-one-leg"))[0].codeshares).toEqual(["KL2561"]);
	expect((await flightsIn("rusty-dei050")).find(({ number }) => number === "13").operatedAs).toBe("KL2562");
});
