/* A database as release 0.1.0 wrote it. Never write the fixture again: a migration must carry it forward. */
import { readFile } from "node:fs/promises";

import { PGlite } from "@electric-sql/pglite";
import pg from "pg";
import { afterAll, beforeAll, expect, test } from "vitest";

import { createLog } from "../http/log";
import { packagePath } from "../paths";
import { clientOf } from "../testing/client";
import { createPostgresDatabase } from "../testing/databases";
import { startTestServer } from "../testing/server";
import { adoptEmbedded } from "./embedded";
import { openPostgres } from "./postgres";

const fixture = (name) => readFile(packagePath(`tests/fixtures/0.1.0/${name}`), "utf8");
/** The queue goes by the real clock, so its push is made as fresh as on the day of an upgrade. */
const FRESHEN = "update pgboss.job set created_on = now(), start_after = now(), keep_until = now() + interval '1 hour'";

let server, postgres, ana;

async function openReleased() {
	const script = `${await fixture("database.sql")} ${FRESHEN}; set search_path = public;`;
	if (!process.env.TEST_DATABASE_URL) {
		const client = await PGlite.create();
		await client.exec(script);
		return adoptEmbedded(client);
	}
	postgres = await createPostgresDatabase();
	const client = new pg.Client(postgres.url);
	await client.connect();
	await client.query(script).finally(() => client.end());
	return openPostgres(postgres.url, createLog("error"));
}

beforeAll(async () => {
	server = await startTestServer({ database: await openReleased(), now: "2027-07-16T12:05:00Z" });
	ana = clientOf(server.url, JSON.parse(await fixture("phone.json")).keychain["planner.tokens"].state.token);
});
afterAll(async () => {
	await server.close();
	await postgres?.drop();
});

const tripOn = async (user, number) =>
	(await user.get("/trips")).body.trips.find(({ flight }) => flight.number === number);
const pushed = async () => (await server.outbox()).pushes.map(({ token, body }) => [token, body]);

test("a phone's sign-in still opens its trips, with their history, timers and leave plan", async () => {
	expect((await ana.get("/settings")).body).toMatchObject({ displayName: "Ana", use24h: true });
	expect(await tripOn(ana, "2606")).toMatchObject({
		flight: { carrierCode: "BA", status: "delayed", estDep: "2027-07-17T05:20:00.000Z", terminal: "S", gate: "B12" },
		events: [{ type: "gate_change", oldValue: "A5", newValue: "B12" }, { type: "delay" }],
		offsetOrigins: { airportCheckinCloseMin: "trip" },
		timers: { airportClose: "2027-07-17T03:40:00.000Z" },
		leavePlan: { homeLabel: "Battersea", mode: "taxi", travelMin: 45, leaveAt: "2027-07-17T02:50:00.000Z" },
	});
	expect(await tripOn(ana, "7431")).toMatchObject({
		flight: { source: "manual", isCharter: true, tourOperator: "Itaka", schedDep: "2027-08-07T03:40:00.000Z" },
		flightEditable: true,
	});
});

test("a group keeps its members and its chat, which goes on", async () => {
	const ben = await server.signIn("ben@example.com");
	expect((await ben.get("/settings")).body).toMatchObject({ locale: "de", notifyGate: false });
	const { groupId } = await tripOn(ben, "7431");
	expect((await ben.get(`/groups/${groupId}`)).body.members).toMatchObject([
		{ displayName: "Ana", role: "organiser" },
		{ displayName: "Ben", role: "member" },
	]);
	const socket = await ben.socket();
	socket.send({ type: "message", channelId: groupId, text: "Noch da?" });
	await socket.next("message");
	expect((await ana.get(`/groups/${groupId}/messages`)).body.messages).toMatchObject([
		{ id: 1, text: "Taxi at 02:30?" },
		{ id: 2, text: "Ja, grüß dich! 'Bis dann' ✈️", userId: ben.user.id },
		{ id: 3, text: "Noch da?" },
	]);
});

test("the queued push goes out, old news is not told again, and new news is", async () => {
	await expect.poll(pushed, { timeout: 60_000 }).toEqual([["phone-of-ana", "Gate changed from A5 to B12."]]);
	const report = (gate) =>
		server.importTable(
			`flight,date,from,to,departure,arrival,estimated_departure,terminal,gate,status
BA2606,2027-07-17,LGW,AYT,05:40,11:55,06:20,S,${gate},scheduled`,
		);
	const kinds = async () => (await ana.get("/alerts")).body.alerts.map(({ kind }) => kind);

	expect(await report("B12")).toMatchObject({ added: 0, unchanged: 1 });
	expect(await kinds()).toEqual(["gate", "delay"]);
	await report("C3");
	expect(await kinds()).toEqual(["gate", "gate", "delay"]);
	expect((await pushed()).at(-1)).toEqual(["phone-of-ana", expect.stringContaining("from B12 to C3")]);
});
