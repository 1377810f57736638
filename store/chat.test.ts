import { api } from "@/services/api";
import { foreground$ } from "@/services/presence";
import { keepSocketOpen } from "@/services/socket";
import { FakeSocket } from "@/tests/app/fake-socket";

import { signOut, useAccount } from "./account";
import { useChannels, useStoredChat } from "./chat";
import { keepChatFlowing, sendMessage } from "./chat-delivery";
import { storesLoaded } from "./persisted";

const channelId = "channel";
const message = (id, text, more) => ({ type: "message", channelId, id, text, userId: "ben", clientId: null, ...more });
const sent = () => FakeSocket.newest.sent.filter(({ type }) => type === "message");
const texts = () => useChannels.getState()[channelId]?.map(({ text }) => text);
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
let stops;

beforeEach(async () => {
	await storesLoaded();
	jest.useFakeTimers();
	Object.assign(global, { WebSocket: FakeSocket, standInUrl: "http://127.0.0.1" });
	FakeSocket.opened = [];
	useAccount.setState({ user: { id: "ana" } });
	stops = [keepSocketOpen(), keepChatFlowing()];
	FakeSocket.newest.accept();
});
afterEach(() => {
	stops.forEach((stop) => stop());
	signOut();
	jest.useRealTimers();
});

test("a message stays pending across a dropped socket, and goes again under the same id, before the next", async () => {
	sendMessage(channelId, "one");
	sendMessage(channelId, "two");
	await wait(1);
	const [{ clientId }] = sent();
	FakeSocket.newest.drop();
	await wait(700);
	FakeSocket.newest.accept();
	await wait(1);
	expect(sent()).toEqual([{ type: "message", channelId, text: "one", clientId }]);

	const echo = message(1, "one", { userId: "ana", clientId });
	FakeSocket.newest.deliver(echo);
	FakeSocket.newest.deliver(echo);
	await wait(1);
	expect(texts()).toEqual(["one"]);
	expect(sent().map(({ text }) => text)).toEqual(["one", "two"]);
	expect(useStoredChat.getState().unsent).toMatchObject([{ text: "two" }]);
});

test("a gap is filled by fetching after the last id", async () => {
	const get = jest
		.spyOn(api, "get")
		.mockResolvedValue({ messages: [message(2, "missed"), message(3, "third")], more: false });
	FakeSocket.newest.deliver(message(1, "first"));
	FakeSocket.newest.deliver(message(3, "third"));
	await wait(1);
	expect(get).toHaveBeenCalledWith("/groups/channel/messages", { after: 1 });
	expect(texts()).toEqual(["first", "missed", "third"]);
});

test("a message refused for its rate goes again later, and one refused for good keeps its text", async () => {
	sendMessage(channelId, "hello");
	await wait(1);
	const [{ clientId }] = sent();
	FakeSocket.newest.deliver({ type: "refused", clientId, code: "rate_limited", message: "" });
	await wait(10_000);
	FakeSocket.newest.deliver({ type: "refused", clientId, code: "chat_full", message: "" });
	await wait(10_000);
	expect(sent()).toHaveLength(2);
	expect(useStoredChat.getState().unsent).toMatchObject([{ text: "hello", refusal: "This chat is full" }]);
});

test("the socket backs off between tries, gives up on silence, and stays shut in the background", async () => {
	const waits = [];
	for (let attempt = 0; attempt < 5; attempt++) {
		const dropped = FakeSocket.newest;
		const start = Date.now();
		dropped.drop();
		while (FakeSocket.newest === dropped) await wait(25);
		waits.push(Date.now() - start);
	}
	waits.forEach((ms, attempt) => expect(Math.abs(ms / (500 * 2 ** attempt) - 1)).toBeLessThan(0.31));

	const silent = FakeSocket.newest;
	silent.accept();
	await wait(36_000);
	expect(silent.closed).toBe(true);

	foreground$.next(false);
	const count = FakeSocket.opened.length;
	await wait(600_000);
	expect([FakeSocket.newest.closed, FakeSocket.opened.length]).toEqual([true, count]);
	foreground$.next(true);
});
