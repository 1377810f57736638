import { CLOCK_CHANGE_DAY, nycDay, stateAt, STORM_DAY } from "@flight-planner/core/testing/nyc-day";
import { expect, onTestFinished, test } from "vitest";

import { flights } from "../flights/tables";
import { startTestServer } from "../testing/server";
import { signInOnPhone } from "../testing/tracking";

const MINUTE = 60_000;
const STEP_MS = 10 * MINUTE;
const FLIGHTS_A_USER = 20;
const iso = (ms) => new Date(ms).toISOString();

/** Worked out from the script alone: an alert whenever the estimate is 15 minutes from the last one alerted. */
function expectedDelayAlerts(script, steps) {
	let alerted = 0;
	let count = 0;
	for (const ms of steps) {
		const { status, delayMin } = stateAt(script, ms);
		if (status !== "scheduled") break;
		const nowEarly = delayMin <= -15 && alerted > -15;
		if (delayMin === null || (Math.abs(delayMin - alerted) < 15 && !nowEarly)) continue;
		alerted = delayMin;
		count++;
	}
	return count;
}

async function trackAll(server, scripts) {
	const stored = await server.ctx.db.select().from(flights);
	const idOf = new Map(
		stored.map((row) => [`${row.carrierCode}${row.number} ${row.depAirportId} ${row.schedDep}`, row.id]),
	);
	const users = [];
	const tripIds = new Map();
	for (const [index, script] of scripts.entries()) {
		if (index % FLIGHTS_A_USER === 0) users.push(await signInOnPhone(server));
		const flightId = idOf.get(`${script.flight} ${script.from} ${iso(script.schedMs)}`);
		tripIds.set(script, (await users.at(-1).post("/trips", { flightId })).body.id);
	}
	return { users, tripIds };
}

test.each([
	[STORM_DAY, { total: 992, cancelled: 192, diverted: 35, afterMidnight: 21 }],
	[CLOCK_CHANGE_DAY, { total: 908, cancelled: 5, diverted: 1, afterMidnight: 4 }],
])("every flight of %s is tracked and alerted rightly", async (file, facts) => {
	const day = nycDay(file);
	const server = await startTestServer({ now: iso(day.startMs) });
	onTestFinished(() => server.close());
	expect(await server.importTable(day.tableAt(day.startMs))).toMatchObject({ flights: facts.total, skipped: [] });
	const { users, tripIds } = await trackAll(server, day.flights);

	const steps = [];
	for (let ms = day.startMs + STEP_MS; ms < day.endMs + STEP_MS; ms += STEP_MS) steps.push(ms);
	for (const ms of steps) {
		await server.setClock(iso(ms));
		expect((await server.importTable(day.tableAt(ms))).skipped).toEqual([]);
	}

	const gather = async (read) => (await Promise.all(users.map(read))).flat();
	const trips = await gather(async (user) => (await user.get("/trips")).body.trips);
	const alerts = await gather((user) => user.alerts());
	const count = (tripId, kind, words) =>
		alerts.filter((alert) => alert.tripId === tripId && alert.kind === kind && alert.title.includes(words)).length;

	const found = day.flights.map((script) => {
		const { id, flight } = trips.find((trip) => trip.id === tripIds.get(script));
		const alerted = {
			delay: count(id, "delay", ""),
			cancelled: count(id, "cancel", "cancelled"),
			diverted: count(id, "cancel", "diverted"),
		};
		return {
			flight: script.flight,
			date: flight.date,
			status: flight.status,
			left: script.leftAt && (flight.actDep ?? flight.estDep ?? flight.schedDep),
			...alerted,
		};
	});
	const expected = day.flights.map((script) => ({
		flight: script.flight,
		date: script.date,
		status: script.ending,
		left: script.leftAt && iso(script.leftAt),
		delay: expectedDelayAlerts(script, steps),
		cancelled: Number(script.ending === "cancelled"),
		diverted: Number(script.ending === "diverted"),
	}));
	expect(found).toEqual(expected);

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
