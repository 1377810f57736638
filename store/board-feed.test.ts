import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";

import { api } from "@/services/api";
import { foreground$ } from "@/services/presence";
import { keepSocketOpen } from "@/services/socket";
import { FakeSocket } from "@/tests/app/fake-socket";

import { accountCleared$ } from "./account";
import { cacheBoard, cachedBoard, MAX_CACHED_BOARDS, MAX_CACHED_CHARS } from "./board-cache";
import { followBoard, useBoardFeed } from "./board-feed";

const BOARD = { airport: "LHR", direction: "departures" } as const;
const SPAN = { from: "2027-07-17T10:00:00.000Z", to: "2027-07-17T20:00:00.000Z" };
const flight = (id, gate = "A1") => ({ id, gate, schedDep: "2027-07-17T12:00:00.000Z", phase: "scheduled" });
const gates = () => Object.fromEntries(useBoardFeed.getState().data?.flights.map(({ id, gate }) => [id, gate]) ?? []);

describe("following a board", () => {
	let calls, stops, socket;
	const answer = async (index, flights, next = null) => {
		await waitFor(() => expect(calls[index]).toBeDefined());
		calls[index].resolve({ flights, next, feed: "live", updatedAt: null });
	};
	const delta = (flights, removed = [], board = BOARD) =>
		socket.deliver({ type: "board.delta", ...board, flights, removed });

	beforeEach(async () => {
		await cachedBoard("");
		await AsyncStorage.clear();
		useBoardFeed.setState(useBoardFeed.getInitialState());
		global.WebSocket = FakeSocket;
		global.standInUrl = "http://127.0.0.1";
		calls = [];
		jest
			.spyOn(api, "get")
			.mockImplementation((_url, params) => new Promise((resolve) => calls.push({ params, resolve })));
		stops = [keepSocketOpen(), followBoard({ ...BOARD, date: null }, SPAN)];
		socket = FakeSocket.newest;
		socket.accept();
	});
	afterEach(() => {
		stops.forEach((stop) => stop());
		foreground$.next(true);
	});

	test("every page is fetched, and deltas that overtake them are kept", async () => {
		await answer(0, [flight("a"), flight("b")], "page-2");
		delta([flight("a", "B12")], ["b"]);
		delta([flight("elsewhere")], [], { ...BOARD, airport: "LGW" });
		await answer(1, [flight("c")]);
		await waitFor(() => expect(gates()).toEqual({ a: "B12", c: "A1" }));
		expect(calls[1].params).toMatchObject({ cursor: "page-2", ...SPAN });
	});

	test("word of a stale board during a fetch brings one more fetch", async () => {
		for (let count = 0; count < 5; count++) socket.deliver({ type: "board.stale", ...BOARD });
		await answer(0, [flight("a")]);
		await answer(1, [flight("a", "C3")]);
		await waitFor(() => expect(gates()).toEqual({ a: "C3" }));
		expect(calls).toHaveLength(2);
	});

	test("deltas are not written one by one, and leaving saves them and ends the watch", async () => {
		await answer(0, [flight("a")]);
		await waitFor(async () => expect(await cachedBoard("LHR.departures.now")).not.toBeNull());
		jest.mocked(AsyncStorage.setItem).mockClear();
		for (let gate = 1; gate <= 50; gate++) delta([flight("a", `B${gate}`)]);
		await cachedBoard("");
		expect(AsyncStorage.setItem).not.toHaveBeenCalled();

		stops.pop()();
		expect((await cachedBoard("LHR.departures.now")).flights).toEqual([flight("a", "B50")]);
		expect(socket.sent.filter(({ type }) => type === "board.watch").map(({ airport }) => airport)).toEqual([
			"LHR",
			null,
		]);
	});

	test("in the background the board is not current, and it is fetched on return", async () => {
		await answer(0, [flight("a")]);
		await waitFor(() => expect(useBoardFeed.getState().fetched).toEqual(SPAN));
		foreground$.next(false);
		expect(useBoardFeed.getState().fetched).toBeNull();
		expect(calls).toHaveLength(1);
		foreground$.next(true);
		expect(calls).toHaveLength(2);
	});
});

test("the cache keeps the latest boards, each within its size, and is emptied on signing out", async () => {
	const flights = Array.from({ length: 30_000 }, (_, index) => flight(`flight-${index}`));
	const names = Array.from({ length: MAX_CACHED_BOARDS + 1 }, (_, index) => `board-${index}`);
	for (const name of names) void cacheBoard(name, { flights, feed: "live", updatedAt: null, receivedAt: SPAN.from });

	expect(await cachedBoard(names[0])).toBeNull();
	const kept = (await cachedBoard(names[1])).flights;
	expect(kept.length).toBeGreaterThan(1000);
	expect(kept).toEqual(flights.slice(0, kept.length));
	for (const [, text] of await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())) {
		expect(text.length).toBeLessThanOrEqual(MAX_CACHED_CHARS);
	}

	accountCleared$.next();
	expect(await cachedBoard(names.at(-1))).toBeNull();
});
