import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from "vitest";

import { startTestServer } from "../testing/server";
import { addCompanions, HOME, listFlight, track } from "../testing/tracking";

let server;
beforeAll(async () => (server = await startTestServer({ now: "2027-07-16T12:00:00Z" })));
beforeEach(() => server.setClock("2027-07-16T12:00:00Z"));
afterAll(() => server.close());

/** A time on the day of the flight in London, which is on summer time. */
const bst = (time) => new Date(`2027-07-17T${time}:00+01:00`).toISOString();
const NO_DESK = { plan: true, hasCheckedBag: false, checkedIn: true };
const headlines = (pushes) => pushes.map(({ title }) => title.split(": ")[1]);

describe("a delay", () => {
	test("of 40 minutes pushes, is stored and moves the leave time; 45 is silent, 50 moves it again, 55 is a delay", async () => {
		const flight = await listFlight(server);
		const user = await track(server, flight, NO_DESK);
		expect((await user.trip()).leavePlan.leaveAt).toBe(bst("03:10"));

		await flight.report({ estimated_departure: "06:20" });
		const trip = await user.trip();
		expect(trip.leavePlan.leaveAt).toBe(bst("03:50"));
		expect(trip.events).toMatchObject([{ type: "delay", oldValue: bst("05:40"), newValue: bst("06:20") }]);
		expect(await user.alerts()).toMatchObject([{ kind: "delay", eventId: trip.events[0].id, tripId: trip.id }]);

		await flight.report({ estimated_departure: "06:25" });
		expect(await user.pushes()).toHaveLength(1);
		await flight.report({ estimated_departure: "06:30" });
		await flight.report({ estimated_departure: "06:35" });

		const pushes = await user.pushes();
		expect(pushes[0].title).toBe(`E4 ${flight.number} to Antalya: delayed`);
		expect(pushes.map(({ body }) => body)).toEqual([
			"Now departs at 06:20 BST (was 05:40 BST), 40 min late. Leave home at 03:50 BST instead of 03:10 BST.",
			"Leave home at 04:00 BST instead of 03:50 BST.",
			"Now departs at 06:35 BST (was 06:20 BST), 55 min late. Leave home at 04:05 BST instead of 04:00 BST.",
		]);
		expect((await user.trip()).events).toHaveLength(4);
	});

	test("does not hold the desk, and says Leave now when it is withdrawn too late", async () => {
		const flight = await listFlight(server);
		const user = await track(server, flight, { plan: true });
		await flight.report({ estimated_departure: "06:20" });
		expect((await user.trip()).leavePlan).toMatchObject({ leaveAt: bst("03:50"), leaveBy: bst("03:10") });
		expect((await user.pushes()).map(({ body }) => body)).toEqual([
			expect.stringContaining("Check-in still closes at 04:40 BST. Leave by 03:10 BST to make it."),
		]);

		await server.setClock(bst("03:20"));
		await flight.report({ estimated_departure: "05:40" });
		expect((await user.trip()).leavePlan.leaveAt).toBe(bst("03:10"));
		expect(headlines(await user.pushes())).toEqual(["delayed", "Leave now"]);
	});

	test("stays confirmed as it shrinks below 15 minutes, until it is withdrawn", async () => {
		const flight = await listFlight(server);
		const user = await track(server, flight, NO_DESK);
		const leaveTimes = [];
		for (const estimate of ["05:50", "06:00", "05:48", "05:40", "05:50"]) {
			await flight.report({ estimated_departure: estimate });
			leaveTimes.push((await user.trip()).leavePlan.leaveAt);
		}
		expect(leaveTimes).toEqual(["03:10", "03:30", "03:18", "03:10", "03:10"].map(bst));
	});

	test("is no news to someone who added the flight after it, nor is their own edit a move", async () => {
		const flight = await listFlight(server);
		await flight.report({ estimated_departure: "06:20" });
		const user = await track(server, flight, NO_DESK);
		await user.put(`${user.path}/leave-plan`, { ...HOME, bufferMin: 60 });
		await user.patch(user.path, { freeTimeMin: 30 });
		await flight.report({ estimated_departure: "06:25" });
		expect(await user.alerts()).toEqual([]);
	});
});

test("a gate change reaches all three of a group, each in their language", async () => {
	const flight = await listFlight(server, { gate: "A5" });
	const organiser = await track(server, flight);
	const [german, spanish] = await addCompanions(server, organiser, (await organiser.trip()).id, 2);
	await german.patch("/settings", { locale: "de" });
	await spanish.patch("/settings", { locale: "es" });
	await flight.report({ gate: "" });
	await flight.report({ gate: "A5" });
	await flight.report({ gate: "B12" });

	const bodies = await Promise.all([organiser, german, spanish].map((user) => user.pushes()));
	expect(bodies.map((pushes) => pushes.map(({ body }) => body))).toEqual([
		["Gate changed from A5 to B12."],
		["Gate geändert von A5 auf B12."],
		["La puerta cambia de A5 a B12."],
	]);
});

test("one push covers all that a poll found, and the open app hears of it", async () => {
	const flight = await listFlight(server, { codeshares: "LH9355" });
	const user = await track(server, flight);
	await user.patch("/settings", { use24h: false });
	const socket = await user.socket();
	await flight.report({ departure: "13:40", arrival: "19:55", gate: "7", terminal: "S" });

	expect((await user.pushes()).map(({ body }) => body)).toEqual([
		"Rescheduled to Sat 17 Jul, 1:40 PM BST (was 5:40 AM BST). Check-in times move with it. Your gate is 7. Your terminal is S.",
	]);
	expect((await socket.next("alert")).alert).toEqual((await user.alerts())[0]);
	await socket.next("trips");
	const trip = await user.trip();
	expect(trip.events.map(({ type }) => type)).toEqual(["schedule_change", "gate_change", "terminal_change"]);
	expect(trip.timers.airportClose).toBe(bst("12:40"));
	socket.ws.close();
});

test("a toggle mutes the push and keeps the alert, which can be marked read", async () => {
	const flight = await listFlight(server);
	const user = await track(server, flight);
	await user.patch("/settings", { notifyGate: false });
	await flight.report({ terminal: "N" });
	await server.setClock("2027-07-16T13:00:00Z");
	await flight.report({ status: "cancelled" });
	await flight.report({ status: "cancelled", gate: "9" });

	expect(headlines(await user.pushes())).toEqual(["cancelled"]);
	await user.post("/alerts/read", { upTo: (await user.alerts())[1].sentAt });
	expect(await user.alerts()).toMatchObject([
		{ kind: "cancel", read: false },
		{ kind: "gate", read: true },
	]);
});

test("gaps in the feed are not events", async () => {
	const flight = await listFlight(server);
	const user = await track(server, flight);
	for (const status of ["departed", "", "departed", "", "landed"]) await flight.report({ status });
	expect((await user.trip()).events.map(({ newValue }) => newValue)).toEqual(["landed", "departed"]);
	expect(headlines(await user.pushes())).toEqual(["departed", "landed"]);
});

test("a flight that the feed loses before a restart keeps its values, is polled on, and repeats no alert", async () => {
	const flight = await listFlight(server, { gate: "A5" });
	const user = await track(server, flight);
	await flight.report({ estimated_departure: "06:20" });
	await server.setClock(bst("05:00"));
	await listFlight(server);
	await server.restart();
	// The first call may go down a connection that the old server closed.
	await vi.waitFor(() => server.stranger.get("/health"));

	await server.setClock(bst("05:05"));
	expect((await user.trip()).flight).toMatchObject({ gate: "A5", estDep: bst("06:20") });
	await flight.report({ gate: "B12" });
	expect((await user.alerts()).map(({ kind }) => kind)).toEqual(["gate", "delay"]);
	expect(headlines(await user.pushes())).toEqual(["gate change"]);
});

describe("a reminder that moved earlier", () => {
	const afterMoving = async (confirmedAt) => {
		const flight = await listFlight(server);
		await flight.report({ estimated_departure: "06:20" });
		const user = await track(server, flight, NO_DESK);
		await flight.report({ estimated_departure: "05:40" });
		const reminders = confirmedAt ? [{ tripId: (await user.trip()).id, at: bst(confirmedAt) }] : [];
		expect((await user.post("/reminders/confirm", { reminders })).status).toBe(204);
		await server.setClock(bst("03:09"));
		expect(headlines(await user.pushes())).toEqual(["back on time"]);
		await server.setClock(bst("03:10"));
		await server.setClock(bst("03:20"));
		return (await user.alerts()).filter(({ kind }) => kind === "leave");
	};

	test.each([null, "03:50"])("is given once by the server when the phone confirms %s", async (confirmedAt) => {
		expect(await afterMoving(confirmedAt)).toMatchObject([
			{ eventId: null, body: "Leave now to make your flight at 05:40 BST." },
		]);
	});

	test("is left to the phone that confirms the new time", async () => {
		expect(await afterMoving("03:10")).toEqual([]);
	});
});
