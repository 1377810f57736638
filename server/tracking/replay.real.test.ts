import { CLOCK_CHANGE_DAY, nycDay, STORM_DAY } from "@flight-planner/core/testing/nyc-day";
import { expect, onTestFinished, test } from "vitest";

import { flights } from "../flights/tables";
import { expectedOutcomes, iso, readOutcomes, stepsOf, trackAll } from "../testing/replay";
import { startTestServer } from "../testing/server";

const MINUTE = 60_000;
const STEP_MS = 10 * MINUTE;

test.each([
	[STORM_DAY, { total: 992, cancelled: 192, diverted: 35, afterMidnight: 21 }],
	[CLOCK_CHANGE_DAY, { total: 908, cancelled: 5, diverted: 1, afterMidnight: 4 }],
])("every flight of %s is tracked and alerted rightly", async (file, facts) => {
	const day = nycDay(file);
	const server = await startTestServer({ now: iso(day.startMs) });
	onTestFinished(() => server.close());
	expect(await server.importTable(day.tableAt(day.startMs))).toMatchObject({ flights: facts.total, skipped: [] });
	const tracked = await trackAll(server, server.ctx.db, day.flights);

	const steps = stepsOf(day, STEP_MS);
	for (const ms of steps) {
		await server.setClock(iso(ms));
		expect((await server.importTable(day.tableAt(ms))).skipped).toEqual([]);
	}

	const { alerts, found } = await readOutcomes(day.flights, tracked);
	expect(found).toEqual(expectedOutcomes(day.flights, steps));

	const sum = (name) => found.reduce((total, flight) => total + flight[name], 0);
	// New York is four hours behind UTC by the end of both days.
	const afterMidnight = found.filter(
		({ date, left }) => left && iso(Date.parse(left) - 240 * MINUTE).slice(0, 10) > date,
	);
	expect({
		total: await server.ctx.db.$count(flights),
		cancelled: sum("cancelled"),
		diverted: sum("diverted"),
		afterMidnight: afterMidnight.length,
	}).toEqual(facts);
	expect(sum("delay")).toBeGreaterThan(200);

	const texts = (items) => items.map(({ title, body }) => `${title} ${body}`).sort();
	expect(texts((await server.outbox()).pushes)).toEqual(texts(alerts));
	console.log(`${file}: ${steps.length} steps, ${alerts.length} alerts, ${sum("delay")} of them for delays`);
});
