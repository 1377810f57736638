import { once } from "node:events";

import { SERVER_TIME_HEADER } from "@flight-planner/core/api/socket";
import { afterAll, beforeAll, expect, test } from "vitest";

import { formGroup } from "../../server/testing/crew";
import { listFlight, track } from "../../server/testing/tracking";
import { soon, startPair } from "./pair";

const BOARD = "/airports/LGW/board?from=2027-07-17T00:00:00Z&to=2027-07-17T12:00:00Z";

let pair;
beforeAll(async () => {
	pair = await startPair();
	await pair.servers[0].setClock("2027-07-16T12:00:00Z");
});
afterAll(() => pair.close());

const gateOn = async (place, { id }) =>
	(await pair.servers[place].stranger.get(BOARD)).body.flights.find((flight) => flight.id === id)?.gate;
const messagesOn = ({ frames }) => frames.filter(({ type }) => type === "message").map(({ id, text }) => [id, text]);
/** Makes all the calls at once, on alternate processes, and counts those refused for their rate. */
async function refusedOf(count, call) {
	const answers = await Promise.all(Array.from({ length: count }, (_, turn) => call(turn % 2)));
	return answers.filter(({ status }) => status === 429).length;
}

test("people on different processes see one chat in one order, and a message sent to both is stored once", async () => {
	const { group, people } = await formGroup(pair.servers[0]);
	const sockets = await Promise.all(people.map((person, place) => pair.on(place, person).socket()));
	const say = (socket, text) => socket.send({ type: "message", channelId: group.id, text, clientId: text });
	for (let turn = 0; turn < 40; turn++) say(sockets[turn % 2], `Message ${turn}`);
	await soon(() => sockets.map((socket) => messagesOn(socket).length)).toEqual([40, 40]);
	const stored = async () =>
		(await pair.on(1, people[0]).get(`/groups/${group.id}/messages`)).body.messages.map(({ id, text }) => [id, text]);
	expect(sockets.map(messagesOn)).toEqual([await stored(), await stored()]);

	const elsewhere = await pair.on(1, people[0]).socket();
	[sockets[0], elsewhere].forEach((socket) => say(socket, "Twice"));
	await soon(() => messagesOn(sockets[0]).length + messagesOn(elsewhere).length).toBe(43);
	expect((await stored()).slice(40)).toEqual([[41, "Twice"]]);
});

test("a change imported by one process reaches the other's cached board, its watchers and its travellers", async () => {
	const flight = await listFlight(pair.servers[0], { gate: "A5" });
	const traveller = await pair.on(1, await track(pair.servers[0], flight)).socket();
	const watcher = await pair.servers[1].stranger.socket();
	watcher.send({ type: "board.watch", airport: "LGW", direction: "departures" });
	await watcher.next("board.stale");
	expect(await gateOn(1, flight)).toBe("A5");

	await flight.report({ gate: "B12" });
	await soon(() => watcher.frames.at(-1)).toMatchObject({ type: "board.delta", flights: [{ gate: "B12" }] });
	expect(await gateOn(1, flight)).toBe("B12");
	expect(JSON.stringify(await traveller.next("alert"))).toMatch(/A5.*B12|B12.*A5/);
});

test("sign-in, invite and chat quotas are shared", async () => {
	const email = "often@example.com";
	expect(await refusedOf(10, (place) => pair.servers[place].stranger.post("/auth/request", { email }))).toBe(4);

	const { group, people } = await formGroup(pair.servers[0], { members: 0 });
	const [ana] = people;
	expect(await refusedOf(70, (place) => pair.on(place, ana).post("/groups/preview", { code: "AAAAAAAA" }))).toBe(10);

	const sockets = await Promise.all([0, 1].map((place) => pair.on(place, ana).socket()));
	for (let turn = 0; turn < 70; turn++) sockets[turn % 2].send({ type: "message", channelId: group.id, text: "Hi" });
	const refusals = () => sockets.flatMap(({ frames }) => frames).filter(({ code }) => code === "rate_limited");
	await soon(() => [messagesOn(sockets[0]).length, refusals().length]).toEqual([60, 10]);
});

test("signing out on one process closes the socket on the other", async () => {
	const ana = await pair.servers[0].signIn();
	const closed = once((await pair.on(1, ana).socket()).ws, "close");
	await ana.post("/auth/sign-out", {});
	expect((await closed)[0]).toBe(1000);
	expect((await pair.on(1, ana).get("/trips")).status).toBe(401);
});

test("after a database restart sockets are told to reconnect, and boards and the demo clock are current", async () => {
	const flight = await listFlight(pair.servers[0], { gate: "A5" });
	expect(await gateOn(1, flight)).toBe("A5");
	const closed = once((await pair.servers[1].stranger.socket()).ws, "close");

	pair.postgres.restart();
	// Most likely before the other process listens again.
	await soon(() => pair.servers[0].setClock("2027-07-16T18:00:00Z")).toBeTruthy();
	await soon(() => flight.report({ gate: "C3" })).toBeTruthy();
	expect((await closed)[0]).toBe(1012);
	expect(await gateOn(1, flight)).toBe("C3");
	for (const { stranger } of pair.servers) {
		const timeOn = async () => Number((await stranger.get("/health")).headers.get(SERVER_TIME_HEADER));
		await soon(timeOn).toBeGreaterThan(Date.parse("2027-07-16T17:59:00Z"));
	}
});
