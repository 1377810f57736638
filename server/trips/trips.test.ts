import { randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { flights } from "../flights/tables";
import { insertMany } from "../tracking/bulk";
import { flightEvents } from "../tracking/tables";
import { startTestServer } from "../testing/server";
import { HOME, listFlight, track } from "../testing/tracking";
import { MAX_TRIPS } from "./lifecycle";
import { MAX_EVENTS_SHOWN } from "./load";
import { moveTrips } from "./moves";
import { trips } from "./tables";

let server;
beforeAll(async () => (server = await startTestServer({ now: "2027-07-10T12:00:00Z" })));
afterAll(() => server.close());

const refusal = ({ status, body }) => [status, body.code];

test("a trip has the flight, its timers and the id that the app gave it, and is made once", async () => {
	const flight = await listFlight(server, { departure: "10:00", arrival: "16:15" });
	const user = await server.signIn();
	const id = randomUUID();
	const replies = await Promise.all([1, 2, 3].map(() => user.post("/trips", { id, flightId: flight.id })));
	expect(replies.map(({ body }) => body.id)).toEqual([id, id, id]);
	expect((await user.post("/trips", { id: randomUUID(), flightId: flight.id })).body.id).toBe(id);

	await user.patch(`/trips/${id}`, { onlineCheckinOpenH: 24, onlineCheckinCloseH: 1 });
	expect((await user.get("/trips")).body).toMatchObject({
		settings: { use24h: true },
		trips: [
			{
				id,
				groupId: null,
				deletedAt: null,
				isInternational: true,
				flight: { id: flight.id, status: "scheduled" },
				timers: { onlineOpen: "2027-07-16T09:00:00.000Z", onlineClose: "2027-07-17T08:00:00.000Z" },
			},
		],
	});
});

test("a window that would close before it opens is refused, and null resets an offset", async () => {
	const user = await track(server, await listFlight(server));
	expect(refusal(await user.patch(user.path, { airportCheckinOpenMin: 45, freeTimeMin: 5 }))).toEqual([
		400,
		"desk_window_order",
	]);
	expect(await user.trip()).toMatchObject({ freeTimeMin: 0, offsetOrigins: { airportCheckinCloseMin: "trip" } });
	const { body } = await user.patch(user.path, { airportCheckinCloseMin: null });
	expect(body.offsetOrigins.airportCheckinCloseMin).not.toBe("trip");
});

test("another user's trip is not found, and its id cannot be taken", async () => {
	const flight = await listFlight(server);
	const owner = await track(server, flight, { plan: true });
	const before = await owner.trip();
	const other = await server.signIn();
	const manual = { date: "2027-07-17", from: "KTW", to: "AYT", departure: "05:40" };
	const replies = [
		await other.get(owner.path),
		await other.patch(owner.path, { checkedIn: true }),
		await other.put(`${owner.path}/leave-plan`, HOME),
		await other.put(`${owner.path}/flight`, manual),
		await other.post(`${owner.path}/link`, { flightId: flight.id }),
		await other.delete(owner.path),
		await other.post("/trips", { flightId: randomUUID() }),
	];
	expect(replies.map(({ status }) => status)).toEqual(replies.map(() => 404));
	expect(refusal(await other.post("/trips", { id: before.id, manual }))).toEqual([409, "id_taken"]);
	expect(await owner.trip()).toEqual(before);
	expect((await other.get("/trips")).body.trips).toEqual([]);
});

test("a flight known only by its arrival needs the traveller's departure time, until the feed gives one", async () => {
	const flight = await listFlight(server);
	const { db } = server.ctx;
	await db.update(flights).set({ schedDep: null }).where(eq(flights.id, flight.id));
	const user = await server.signIn();
	expect(refusal(await user.post("/trips", { flightId: flight.id }))).toEqual([400, "departure_time_needed"]);
	const { body } = await user.post("/trips", { flightId: flight.id, schedDep: "2027-07-17T05:00:00Z" });
	expect(body.flight.schedDep).toBe("2027-07-17T05:00:00.000Z");

	await db.update(flights).set({ schedDep: flight.schedDep }).where(eq(flights.id, flight.id));
	await server.setClock("2027-07-10T13:00:00Z");
	expect((await user.get("/alerts")).body.alerts).toMatchObject([
		{ body: expect.stringContaining("05:40 BST (was 06:00 BST)") },
	]);
});

describe("a leave plan without its own minutes", () => {
	const { travelMin, ...home } = HOME;

	test("takes the estimate for the time to be at the airport", async () => {
		const user = await track(server, await listFlight(server));
		const asked = { airport: "LGW", lat: home.homeLat, lon: home.homeLon, arriveBy: "2027-07-17T03:10:00Z" };
		const taxi = (await user.post("/travel", asked)).body.modes.find(({ mode }) => mode === "taxi");
		const { body } = await user.put(`${user.path}/leave-plan`, home);
		expect(body).toMatchObject({
			travelMin: taxi.travelMin,
			typicalMin: taxi.typicalMin,
			homeTimeZone: "Europe/London",
		});
		expect(Date.parse(body.leaveAt)).toBe(Date.parse(asked.arriveBy) - (taxi.travelMin + 15) * 60_000);
		expect((await user.trip()).leavePlan).toEqual(body);
	});

	test("is refused for a mode that does not run at that hour", async () => {
		const user = await track(server, await listFlight(server, { departure: "04:40" }));
		expect(refusal(await user.put(`${user.path}/leave-plan`, { ...home, mode: "transit" }))).toEqual([
			400,
			"mode_unavailable",
		]);
	});
});

test("when two flights prove to be one, trips and history move, and someone on both keeps one trip with its plan", async () => {
	const [twin, real] = [await listFlight(server), await listFlight(server, { gate: "9" })];
	const [moved, onBoth] = [await track(server, twin), await track(server, twin, { plan: true })];
	await onBoth.post("/trips", { flightId: real.id });
	await twin.report({ gate: "1" });
	await server.ctx.db.transaction((tx) => moveTrips(server.ctx, tx, twin.id, real.id));
	await server.setClock("2027-07-10T13:00:00Z");

	expect(await moved.trip()).toMatchObject({ flightId: real.id, events: [{ newValue: "1" }] });
	expect((await moved.alerts())[0].body).toBe("Gate changed from 1 to 9.");
	expect((await onBoth.get("/trips")).body.trips).toMatchObject([{ flightId: real.id, leavePlan: { travelMin: 45 } }]);
});

test("history and the number of trips are bounded", async () => {
	const { db, clock } = server.ctx;
	const flight = await listFlight(server);
	const user = await track(server, flight);
	const event = { flightId: flight.id, type: "gate_change", at: clock.now() };
	const events = Array.from({ length: 80 }, (_, gate) => ({ ...event, id: randomUUID(), newValue: `${gate}` }));
	await insertMany(db, flightEvents, events);
	const shown = (await user.trip()).events;
	expect([shown.length, shown[0].newValue]).toEqual([MAX_EVENTS_SHOWN, "79"]);

	const [row] = await db.select().from(flights).where(eq(flights.id, flight.id));
	const copies = Array.from({ length: MAX_TRIPS - 1 }, () => ({
		...row,
		id: randomUUID(),
		listed: false,
		reports: null,
	}));
	await db.insert(flights).values(copies);
	const trip = { ownerId: user.user.id, hasCheckedBag: true, createdAt: clock.now() };
	await db.insert(trips).values(copies.map(({ id }) => ({ ...trip, id, flightId: id })));
	const another = await listFlight(server);
	expect(refusal(await user.post("/trips", { flightId: another.id }))).toEqual([409, "too_many_trips"]);
	expect((await user.get("/trips")).body.trips).toHaveLength(MAX_TRIPS);
});
