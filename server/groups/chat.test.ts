import { afterAll, beforeAll, expect, test } from "vitest";

import { formGroup } from "../testing/crew";
import { startTestServer } from "../testing/server";

let server;
beforeAll(async () => (server = await startTestServer({ now: "2027-07-01T10:00:00Z" })));
afterAll(() => server.close());

async function chatting(members = 1) {
	const { group, people } = await formGroup(server, { members });
	const sockets = await Promise.all(people.map((person) => person.socket()));
	const say = (socket, text, clientId) =>
		socket.send({ type: "message", channelId: group.chatChannelId, text, clientId });
	const history = async (after = 0) =>
		(await people[0].get(`/groups/${group.id}/messages?after=${after}`)).body.messages;
	return { group, people, sockets, say, history };
}

test("messages sent at once reach every member in one order, as they were typed", async () => {
	const { sockets, say, history } = await chatting(2);
	for (let round = 0; round < 5; round++)
		sockets.forEach((socket, index) => say(socket, `<b>${index}</b> '${round}' 🛫`));
	const heard = [];
	for (const socket of sockets) {
		const frames = [];
		while (frames.length < 15) frames.push(await socket.next("message"));
		heard.push(frames);
	}
	const stored = await history();
	expect(stored.map(({ id }) => id)).toEqual(Array.from({ length: 15 }, (_, index) => index + 1));
	expect(stored.map(({ text }) => text)).toContain("<b>2</b> '4' 🛫");
	for (const frames of heard) expect(frames).toEqual(stored.map((message) => ({ type: "message", ...message })));
	expect(await history(13)).toEqual(stored.slice(13));
});

test("a message sent again after a restart is stored once, and answered", async () => {
	const { people, sockets, say, history } = await chatting();
	say(sockets[0], "Gate B12", "first");
	await sockets[0].next("message");
	await server.restart();
	const again = await people[0].socket();
	say(again, "Gate B12", "first");
	expect(await again.next("message")).toMatchObject({ id: 1, clientId: "first" });
	expect(await history()).toHaveLength(1);
});

test("a removed member's open socket neither hears nor speaks", async () => {
	const { group, people, sockets, say, history } = await chatting();
	await people[0].delete(`/groups/${group.id}/members/${people[1].user.id}`);
	await sockets[1].next("member");
	say(sockets[0], "just us now");
	await sockets[0].next("message");
	say(sockets[1], "hello?", "late");
	expect(await sockets[1].next("refused")).toMatchObject({ code: "not_found", clientId: "late" });
	expect(sockets[1].frames.filter(({ type }) => type === "message")).toEqual([]);
	expect(await history()).toHaveLength(1);
});

test("length and rate are limited, and bad frames are refused without closing the socket", async () => {
	const {
		sockets: [socket],
		say,
		history,
	} = await chatting(0);
	for (const text of ["x".repeat(2001), "  ", "nul\0", 7]) say(socket, text);
	socket.ws.send("not json");
	for (let count = 0; count < 5; count++) expect((await socket.next("refused")).code).toBe("invalid_request");
	for (let count = 0; count < 61; count++) say(socket, "x".repeat(2000), `m${count}`);
	expect(await socket.next("refused")).toMatchObject({ code: "rate_limited", clientId: "m60" });
	expect(await history()).toHaveLength(60);
});
