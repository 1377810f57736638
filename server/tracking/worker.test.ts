import { eq, sql } from "drizzle-orm";
import { afterAll, beforeAll, beforeEach, expect, test, vi } from "vitest";

import { markSource } from "../flights/sources";
import { flights } from "../flights/tables";
import { startTestServer } from "../testing/server";
import { listFlight, track } from "../testing/tracking";
import { pollWatches } from "./poll";
import { flightEvents, watches } from "./tables";
import { lockWatches, markDue } from "./watches";
import { pollDueFlights } from "./worker";

let server;
beforeAll(async () => (server = await startTestServer({ now: "2027-07-10T12:00:00Z", env: { LOG_LEVEL: "silent" } })));
beforeEach(() => server.setClock("2027-07-10T12:00:00Z"));
afterAll(() => server.close());

const watchOf = async ({ id }) => (await server.ctx.db.select().from(watches).where(eq(watches.flightId, id)))[0];
const setFlight = (db, { id }, values) => db.update(flights).set(values).where(eq(flights.id, id));
async function minutesToNextPoll(flight) {
	const { polledAt, nextPollAt } = await watchOf(flight);
	return nextPollAt && (Date.parse(nextPollAt) - Date.parse(polledAt)) / 60_000;
}

test("polls faster as departure nears, stops in the end, and starts again when the clock is set back", async () => {
	const flight = await listFlight(server);
	await track(server, flight);
	const waits = [];
	for (const now of ["07-11T00:00", "07-16T12:00", "07-17T03:00", "07-17T08:00", "09-01T00:00", "07-16T12:00"]) {
		await server.setClock(`2027-${now}:00Z`);
		waits.push(await minutesToNextPoll(flight));
	}
	expect(waits).toEqual([30, 5, 2, 2, null, 5]);
});

test("finds a change at the next poll and not before", async () => {
	const flight = await listFlight(server);
	const user = await track(server, flight);
	await setFlight(server.ctx.db, flight, { gate: "4" });
	await server.setClock("2027-07-10T12:29:00Z");
	expect(await user.alerts()).toEqual([]);
	await server.setClock("2027-07-10T12:31:00Z");
	expect(await user.alerts()).toHaveLength(1);
});

test("stops on landing, and when the last trip is deleted", async () => {
	const flight = await listFlight(server);
	const [first, second] = [await track(server, flight), await track(server, flight)];
	await flight.report({ status: "landed" });
	await first.delete(first.path);
	expect(await minutesToNextPoll(flight)).toBeNull();
	await second.delete(second.path);
	expect(await watchOf(flight)).toBeUndefined();
	expect(await second.alerts()).toEqual([]);
});

test("a change made while a poll holds the flight is polled again at once", async () => {
	const { ctx } = server;
	const flight = await listFlight(server);
	const user = await track(server, flight);
	let change;
	await ctx.db.transaction(async (tx) => {
		await pollWatches(ctx, tx, await lockWatches(tx, [flight.id]));
		change = ctx.db.transaction(async (other) => {
			await setFlight(other, flight, { gate: "8" });
			await markDue(ctx, other, [flight.id]);
		});
		await tx.execute(sql`select pg_sleep(0.1)`);
	});
	await change;
	await vi.waitFor(async () => expect(await user.alerts()).toHaveLength(1), 10_000);
});

test("a flight that cannot be polled does not hold up the others", async () => {
	const { ctx } = server;
	const [broken, sound] = [await listFlight(server), await listFlight(server)];
	const users = [await track(server, broken), await track(server, sound)];
	await ctx.db.transaction(async (tx) => {
		await setFlight(tx, broken, { gate: "1", arrAirportId: "????" });
		await setFlight(tx, sound, { gate: "2" });
		await markDue(ctx, tx, [broken.id, sound.id]);
	});
	await pollDueFlights(ctx);
	expect(await Promise.all(users.map(async (user) => (await user.alerts()).length))).toEqual([0, 1]);

	await setFlight(ctx.db, broken, { arrAirportId: "AYT" });
	await server.setClock("2027-07-10T12:02:00Z");
	expect(await users[0].alerts()).toHaveLength(1);
});

test("pruning removes old alerts and history and keeps the trip", async () => {
	const { db, chores } = server.ctx;
	const flight = await listFlight(server);
	const user = await track(server, flight);
	await flight.report({ gate: "3" });
	await chores.prune();
	expect(await user.alerts()).toHaveLength(1);

	await server.setClock("2027-11-01T00:00:00Z");
	await chores.prune();
	expect(await user.alerts()).toEqual([]);
	expect(await db.$count(flightEvents)).toBe(0);
	expect((await user.trip()).flight.gate).toBe("3");
});

test("a source that fails or recovers shows on the trip at once, with the last values and no alert", async () => {
	const flight = await listFlight(server, { gate: "A5", status: "scheduled" });
	const user = await track(server, flight);
	const socket = await user.socket();
	for (const problem of ["Timed out", null]) {
		await markSource(server.ctx, "test", problem);
		await socket.next("trips");
		expect(await user.trip()).toMatchObject({
			statusUnavailable: problem !== null,
			flight: { gate: "A5", lastPolledAt: expect.any(String) },
		});
	}
	expect(await user.alerts()).toEqual([]);
	socket.ws.close();
});
