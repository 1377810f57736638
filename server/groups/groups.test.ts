import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

import { CHARTER, dumpTables, formGroup } from "../testing/crew";
import { startTestServer } from "../testing/server";

let server;
beforeAll(async () => (server = await startTestServer()));
beforeEach(() => server.setClock("2027-07-01T10:00:00Z"));
afterAll(() => server.close());

const tripOf = async (person) => (await person.get(`/trips/${person.tripId}`)).body;
const rolesIn = async (group, person) =>
	(await person.get(`/groups/${group.id}`)).body.members.map(({ userId, role }) => [userId, role]);

test("joining with a code, however typed, or with its link gives the trip, once", async () => {
	const { group } = await formGroup(server, { members: 0 });
	expect(group.inviteCode).toMatch(/^[A-Z2-9]{8}$/);
	const ben = await server.signIn();
	for (const code of [
		` ${group.inviteCode.toLowerCase().replace(/^..../, "$&-")} `,
		`https://example.com/join?code=${group.inviteCode}`,
	]) {
		expect((await ben.post("/groups/join", { code })).body.members).toHaveLength(2);
	}
	expect((await ben.get("/trips")).body.trips).toMatchObject([
		{ groupId: group.id, flightId: group.tripFlightId, flightEditable: false },
	]);
});

test("joining reuses the member's own trip, and a gate change reaches everyone under their own toggles", async () => {
	const table = (gate) => `flight,date,from,to,departure,gate\nLH 400,2027-07-02,FRA,JFK,10:55,${gate}`;
	await server.importTable(table("A5"));
	const flightId = (await server.stranger.get("/flights/search?q=LH400&date=2027-07-02")).body.flights[0].id;
	const { group, people } = await formGroup(server, { trip: { flightId } });
	const cleo = await server.signIn();
	const own = (await cleo.post("/trips", { flightId })).body;
	expect((await cleo.post("/groups/join", { code: group.inviteCode })).body.tripId).toBe(own.id);

	const everyone = [...people, cleo];
	for (const [index, person] of everyone.entries())
		await person.post("/push-tokens", { token: `gate-${index}`, platform: "ios" });
	await cleo.patch("/settings", { notifyGate: false });
	await server.importTable(table("B12"));

	for (const person of everyone)
		expect((await person.get("/alerts")).body.alerts).toMatchObject([{ body: expect.stringMatching(/A5.*B12/) }]);
	await expect
		.poll(async () => (await server.outbox()).pushes.map(({ token }) => token).sort())
		.toEqual(["gate-0", "gate-1"]);
});

test("a preview shows only the flight and the head count, and members see no address or home", async () => {
	const { group, people } = await formGroup(server);
	await people[0].put(`/trips/${people[0].tripId}/leave-plan`, {
		homeLat: 50.2649,
		homeLon: 19.0238,
		mode: "taxi",
		bufferMin: 10,
		travelMin: 40,
	});
	const preview = (await (await server.signIn()).post("/groups/preview", { code: group.inviteCode })).body;
	expect(Object.keys(preview)).toEqual(["flight", "depAirport", "arrAirport", "memberCount"]);
	expect(preview).toMatchObject({ flight: { number: "7431" }, memberCount: 2 });

	const seen = JSON.stringify([(await people[1].get(`/groups/${group.id}`)).body, await tripOf(people[1])]);
	expect(seen).not.toMatch(/example\.com|50\.2649/);
});

test("an invite expires after seven days, and the organiser alone renews it", async () => {
	const { group, people } = await formGroup(server);
	const late = await server.signIn();
	await server.setClock("2027-07-08T10:01:00Z");
	expect((await late.post("/groups/join", { code: group.inviteCode })).body).toEqual({
		code: "invite_expired",
		message: "Invite expired",
	});

	expect((await people[1].post(`/groups/${group.id}/invite`)).status).toBe(403);
	const { inviteCode } = (await people[0].post(`/groups/${group.id}/invite`)).body;
	expect((await late.post("/groups/join", { code: group.inviteCode })).body.code).toBe("invite_not_found");
	expect((await late.post("/groups/join", { code: inviteCode })).status).toBe(200);
});

test("a group holds twenty, also when joins race, and those turned away get no trip", async () => {
	const { group, people } = await formGroup(server, { members: 0 });
	const crowd = await Promise.all(Array.from({ length: 24 }, () => server.signIn()));
	const answers = await Promise.all(crowd.map((person) => person.post("/groups/join", { code: group.inviteCode })));
	expect(answers.filter(({ body }) => body.code === "group_full")).toHaveLength(5);
	expect(await rolesIn(group, people[0])).toHaveLength(20);
	expect((await crowd[answers.findIndex(({ status }) => status === 409)].get("/trips")).body.trips).toEqual([]);
});

test("a removed member keeps a copy of the manual flight, and the invite changes", async () => {
	const {
		group,
		people: [ana, ben, cleo],
	} = await formGroup(server, { members: 2 });
	expect((await cleo.delete(`/groups/${group.id}/members/${ben.user.id}`)).status).toBe(403);
	expect((await ana.delete(`/groups/${group.id}/members/${ben.user.id}`)).status).toBe(204);
	expect((await ben.post("/groups/join", { code: group.inviteCode })).status).toBe(404);

	await ana.put(`/trips/${ana.tripId}/flight`, { ...CHARTER, departure: "07:40" });
	expect(await tripOf(ben)).toMatchObject({
		groupId: null,
		flightEditable: true,
		flight: { schedDep: "2027-07-17T03:40:00.000Z" },
	});
	expect((await tripOf(cleo)).flight.schedDep).toBe("2027-07-17T05:40:00.000Z");
	expect((await cleo.get("/alerts")).body.alerts).toHaveLength(1);
});

test.each([
	["leaves", (ana, group) => ana.delete(`/groups/${group.id}/members/${ana.user.id}`)],
	["deletes the trip", (ana) => ana.delete(`/trips/${ana.tripId}`)],
	["deletes the account", (ana) => ana.delete("/account")],
])("when the organiser %s, the longest-serving member takes the group and its flight", async (_how, go) => {
	const {
		group,
		people: [ana, ben, cleo],
	} = await formGroup(server, { members: 2 });
	expect((await go(ana, group)).status).toBe(204);
	expect(await rolesIn(group, cleo)).toEqual([
		[ben.user.id, "organiser"],
		[cleo.user.id, "member"],
	]);
	expect([(await tripOf(ben)).flightEditable, (await tripOf(cleo)).flightEditable]).toEqual([true, false]);
});

test("only the organiser deletes a group, and everyone keeps a trip of their own", async () => {
	const { group, people } = await formGroup(server);
	expect((await people[1].delete(`/groups/${group.id}`)).status).toBe(403);
	expect((await people[0].delete(`/groups/${group.id}`)).status).toBe(204);
	const kept = await Promise.all(people.map(tripOf));
	expect(kept).toMatchObject([
		{ groupId: null, flightEditable: true },
		{ groupId: null, flightEditable: true },
	]);
	expect(kept[0].flightId).not.toBe(kept[1].flightId);
});

test("deleting an account leaves nothing of it in any table", async () => {
	const {
		group,
		people: [ana],
	} = await formGroup(server, { members: 0, trip: { manual: { ...CHARTER, tourOperator: "Sunny Secret" } } });
	await ana.put(
		`/trips/${ana.tripId}/leave-plan`,
		{ homeLat: 50.31415, homeLon: 19, mode: "taxi", bufferMin: 10, travelMin: 40 },
		{ "idempotency-key": "k" },
	);
	await ana.post("/push-tokens", { token: "ana-phone", platform: "android" });
	const socket = await ana.socket();
	socket.send({ type: "message", channelId: group.chatChannelId, text: "see you at the desk" });
	await socket.next("message");
	await server.stranger.post("/auth/request", { email: ana.user.email });

	const traces = [
		ana.user.id,
		ana.user.email,
		ana.tripId,
		group.id,
		"50.31415",
		"ana-phone",
		"Sunny Secret",
		"see you at the desk",
	];
	const found = async () => {
		const everything = JSON.stringify(await dumpTables(server.ctx.db));
		return traces.filter((trace) => everything.includes(trace));
	};
	expect(await found()).toEqual(traces);
	expect((await ana.delete("/account", undefined, { "idempotency-key": "bye" })).status).toBe(204);
	expect(await found()).toEqual([]);
	expect((await ana.get("/trips")).status).toBe(401);
});
