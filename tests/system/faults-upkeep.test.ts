import { once } from "node:events";
import { Agent, request } from "node:http";
import { json } from "node:stream/consumers";

import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";

import { CHARTER, formGroup } from "../../server/testing/crew";
import { listFlight, track } from "../../server/testing/tracking";
import { soon, startPair } from "./pair";

let pair;
beforeAll(async () => {
	pair = await startPair();
	await pair.servers[0].setClock("2027-07-16T12:00:00Z");
});
afterAll(() => pair.close());

/** A request that the server has begun on and that waits for its body, on a connection that the client keeps open. */
async function beginPost(server, path, { token }) {
	const agent = new Agent({ keepAlive: true });
	onTestFinished(() => agent.destroy());
	const headers = { authorization: `Bearer ${token}`, "content-type": "application/json", expect: "100-continue" };
	const post = request(`${server.url}/api${path}`, { method: "POST", headers, agent });
	await once(post, "continue");
	return post;
}

test("SIGTERM finishes a request under way, closes its connection and the sockets, and exits with 0", async () => {
	const server = await pair.spawn();
	const ana = await server.signIn();
	const socketClosed = once((await ana.socket()).ws, "close");
	const post = await beginPost(server, "/trips", ana);

	const exited = server.stop();
	await socketClosed;
	const [response] = await once(post.end(JSON.stringify({ manual: CHARTER })), "response");
	const { id } = await json(response);
	// Kept alive, the connection would hold the server up until it timed out.
	expect([response.statusCode, response.headers.connection]).toEqual([200, "close"]);
	expect(await exited).toBe(0);
	expect((await pair.on(0, ana).get("/trips")).body.trips).toMatchObject([{ id }]);
});

test("SIGTERM does not wait for ever for a phone that has gone silent", async () => {
	const server = await pair.spawn();
	const ana = await server.signIn();
	const { ws } = await ana.socket();
	onTestFinished(() => ws.terminate());
	ws.pause();
	const cutOff = once(await beginPost(server, "/trips", ana), "error");
	let code;
	void server.stop().then((exitCode) => (code = exitCode));
	await soon(() => code).toBe(0);
	expect((await cutOff)[0].code).toBe("ECONNRESET");
});

test("a server that starts prunes what is old, and keeps what its users need", async () => {
	const [server] = pair.servers;
	const counts = async (...tables) =>
		Object.fromEntries(
			await Promise.all(tables.map(async (table) => [table, (await pair.rows(`select from ${table}`)).length])),
		);
	const flown = await listFlight(server, { gate: "A5" });
	const booked = await listFlight(server, { date: "2028-02-01" });
	const [untracked, dropped] = [await listFlight(server), await listFlight(server)];
	const past = await track(server, flown);
	const future = await track(server, booked, { plan: true });
	const fickle = await track(server, dropped);
	await fickle.delete(fickle.path, undefined, { "idempotency-key": "once" });
	const { group, people } = await formGroup(server, { trip: { manual: { ...CHARTER, date: "2028-02-02" } } });
	const chat = await people[0].socket();
	chat.send({ type: "message", channelId: group.id, text: "See you in February" });
	await chat.next("message");
	await server.stranger.post("/auth/request", { email: "never-came@example.com" });

	// The queue goes by the real clock, so its pushes are aged in the table.
	pair.gateway.behaviour = "down";
	await flown.report({ gate: "B12" });
	await booked.report({ departure: "07:40" });
	const old = ["alerts", "sign_in_codes", "quotas", "answered_edits", "pgboss.job"];
	expect(Object.values(await counts(...old))).not.toContain(0);
	await pair.rows("update pgboss.job set created_on = created_on - interval '7 hours'");
	expect((await past.trip()).events).not.toEqual([]);
	const before = await future.trip();
	expect(before.events).not.toEqual([]);

	await server.setClock("2027-12-01T00:00:00Z");
	await pair.replace(1, "SIGTERM");
	await soon(() => counts(...old)).toEqual(Object.fromEntries(old.map((table) => [table, 0])));
	await soon(async () => (await past.trip()).events).toEqual([]);
	await soon(() => pair.rows(`select id from flights where id in ('${untracked.id}', '${dropped.id}')`)).toEqual([]);

	expect((await past.trip()).flight).toMatchObject({ id: flown.id, gate: "B12" });
	const { events, leavePlan, timers } = before;
	expect(await future.trip()).toMatchObject({ events, leavePlan, timers });
	expect((await people[1].get(`/groups/${group.id}/messages`)).body.messages).toMatchObject([
		{ text: "See you in February" },
	]);
	pair.gateway.behaviour = "up";
	await booked.report({ departure: "07:40", status: "cancelled" });
	await soon(() => pair.gateway.accepted.filter(({ title }) => title).map(({ title }) => title)).toEqual([
		expect.stringContaining("cancelled"),
	]);
});
