import { randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";
import { afterAll, beforeAll, expect, test } from "vitest";

import { flights } from "../flights/tables";
import { startTestServer } from "../testing/server";
import { addCompanions, HOME, listFlight, signInOnPhone } from "../testing/tracking";

let server;
beforeAll(async () => (server = await startTestServer({ now: "2027-07-10T12:00:00Z" })));
afterAll(() => server.close());

const TICKET = { date: "2027-07-17", from: "KTW", to: "AYT", departure: "05:40" };
const refusal = ({ status, body }) => [status, body.code];
const isStored = async (id) => (await server.ctx.db.$count(flights, eq(flights.id, id))) > 0;

async function enter(ticket = {}) {
	const editor = await signInOnPhone(server);
	const trip = (await editor.post("/trips", { manual: { ...TICKET, ...ticket } })).body;
	return { editor, trip, path: `/trips/${trip.id}` };
}

test("a manual flight has timers, is private, and goes with its trip", async () => {
	const { editor, trip, path } = await enter({ flightNumber: "E4 9001" });
	expect(trip).toMatchObject({
		flightEditable: true,
		linkOffer: null,
		flight: { status: "unknown", source: "manual" },
	});
	expect(trip.timers.airportOpen < trip.flight.schedDep).toBe(true);

	const other = await server.signIn();
	expect((await other.post("/trips", { flightId: trip.flightId })).status).toBe(404);
	expect((await other.get(`/flights/${trip.flightId}`)).status).toBe(404);
	expect((await other.get("/flights/search?q=E49001&date=2027-07-17")).body.flights).toEqual([]);
	expect((await editor.delete(path)).status).toBe(204);
	expect(await isStored(trip.flightId)).toBe(false);
});

test("sent twice it is made once, and a bad ticket is refused by its code", async () => {
	const user = await server.signIn();
	const request = { id: randomUUID(), manual: TICKET };
	await Promise.all([user.post("/trips", request), user.post("/trips", request)]);
	const skipped = { ...TICKET, date: "2027-03-28", departure: "02:30" };
	expect(refusal(await user.post("/trips", { manual: skipped }))).toEqual([400, "time_skipped"]);
	expect((await user.get("/trips")).body.trips).toHaveLength(1);
});

test("only its editor changes it, and the rest of the group is told", async () => {
	const { editor, trip, path } = await enter();
	const [member] = await addCompanions(server, editor, trip.id, 1);
	const theirs = await member.trip();
	expect(theirs).toMatchObject({ flightEditable: false, groupId: expect.any(String) });
	expect(refusal(await member.put(`/trips/${theirs.id}/flight`, TICKET))).toEqual([403, "not_editable"]);

	const { body } = await editor.put(`${path}/flight`, { ...TICKET, from: "KRK", departure: "05:45" });
	expect(body.events).toMatchObject([{ type: "schedule_change" }]);
	expect(await editor.alerts()).toEqual([]);
	expect(await member.pushes()).toMatchObject([
		{
			title: "Flight to Antalya: new departure time",
			body: "Rescheduled to Sat 17 Jul, 05:45 CEST (was 05:40 CEST). Check-in times move with it. Now KRK → AYT (was KTW → AYT).",
		},
	]);
});

test("when the feed has it, the editor is offered a link, which moves the whole group", async () => {
	const { editor, trip, path } = await enter({ flightNumber: "E4 9002" });
	const [member] = await addCompanions(server, editor, trip.id, 1);
	await editor.put(`${path}/leave-plan`, HOME);
	await editor.put(`${path}/flight`, { ...TICKET, flightNumber: "E4 9002", gate: "private" });
	const socket = await editor.socket();
	const live = await listFlight(server, { ...TICKET, flight: "E49002", departure: "06:10", gate: "4" });
	await socket.next("trips");
	socket.ws.close();
	expect((await editor.get(path)).body.linkOffer.id).toBe(live.id);

	const theirs = await member.trip();
	expect(theirs.linkOffer).toBeNull();
	expect(refusal(await member.post(`/trips/${theirs.id}/link`, { flightId: live.id }))).toEqual([403, "not_editable"]);
	const { body } = await editor.post(`${path}/link`, { flightId: live.id });
	expect(body).toMatchObject({ id: trip.id, flightId: live.id, events: [], leavePlan: { travelMin: 45 } });
	expect(await member.trip()).toMatchObject({ id: theirs.id, flightId: live.id, groupId: body.groupId });
	expect((await member.alerts())[0].body).toContain("06:10 CEST (was 05:40 CEST)");
	expect(await isStored(trip.flightId)).toBe(false);

	await live.report({ status: "cancelled" });
	expect((await editor.alerts()).map(({ kind }) => kind)).toEqual(["cancel"]);
});

test("a charter without a number is offered the charter on its route at about its time", async () => {
	const route = { ...TICKET, to: "HRG", arrival: "11:00", type: "charter" };
	await listFlight(server, { ...route, departure: "09:00", arrival: "14:00" });
	const near = await listFlight(server, { ...route, departure: "06:00" });
	expect((await enter({ to: "HRG" })).trip.linkOffer.id).toBe(near.id);
});

test("the organiser who follows an editor takes the flight over", async () => {
	const { editor, trip, path } = await enter();
	const [member] = await addCompanions(server, editor, trip.id, 1);
	await editor.delete(path);
	expect(await member.trip()).toMatchObject({ flightId: trip.flightId, flightEditable: true });
});
