import { afterAll, beforeAll, expect, test } from "vitest";

import { flights as stored } from "../flights/tables";
import { startTestServer } from "../testing/server";
import { track } from "../testing/tracking";

let server;
beforeAll(async () => (server = await startTestServer({ now: "2027-07-16T00:00:00Z", env: { SAMPLE_FLIGHTS: "on" } })));
afterAll(() => server.close());

test("a tracked sample alerts as the clock moves, always says Sample, and is pruned once nobody needs it", async () => {
	const { flights } = (await server.stranger.get("/flights/search?from=FRA&to=JFK&date=2027-07-17")).body;
	const user = await track(server, flights[0]);
	for (let minutes = -240; minutes < 1200; minutes += 30) {
		await server.setClock(new Date(Date.parse(flights[0].schedDep) + minutes * 60_000).toISOString());
	}
	const titles = (await user.pushes()).map(({ title }) => title);
	expect(titles.at(-1)).toMatch(/: (landed|cancelled)$/);
	expect(titles.filter((title) => !title.startsWith("Sample · "))).toEqual([]);

	const { db, chores } = server.ctx;
	await server.setClock("2027-07-25T00:00:00Z");
	await chores.prune();
	expect(await db.$count(stored)).toBe(1);
	await user.delete(user.path);
	await chores.prune();
	expect(await db.$count(stored)).toBe(0);
});
