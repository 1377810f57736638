/* A phone's storage as release 0.1.0 wrote it. Never write the fixture again: a store's migrations must carry it forward. */
import "@/tests/app/released-phone";

import { waitFor } from "@testing-library/react-native";

import { token$ } from "@/services/api";
import { connected$ } from "@/services/presence";
import { keepSocketOpen } from "@/services/socket";
import { FakeSocket } from "@/tests/app/fake-socket";
import { withStandIn } from "@/tests/app/harness";
import { keychain } from "@/tests/fixtures/0.1.0/phone.json";

import { useAccount, useTokens } from "./account";
import { useAirports } from "./airports";
import { useAlerts } from "./alerts";
import { reopenLastBoard, useBoardView } from "./board";
import { cachedBoard } from "./board-cache";
import { nameOf } from "./board-feed";
import { useStoredChat } from "./chat";
import { keepChatFlowing } from "./chat-delivery";
import { loadDirectory } from "./directory";
import { useGroups } from "./groups";
import { useHomes } from "./homes";
import { useLedger } from "./ledger";
import { useAlarmAdvice } from "./notification-permission";
import { usePreferences } from "./preferences";
import { loadStores } from "./start";
import { sync } from "./sync";
import { useTripView } from "./trips";

const QUEUED_TRIP = { flight: { number: "7432" }, timers: { airportClose: "2027-08-14T06:25:00.000Z" } };

beforeAll(async () => {
	connected$.next(false);
	await loadStores();
});

test("the sign-in and the device's choices are kept", () => {
	expect(useAccount.getState().user.email).toBe("ana@example.com");
	expect(token$.value).toBe(keychain["planner.tokens"].state.token);
	expect(usePreferences.getState()).toMatchObject({ appearance: "dark", language: "es" });
	expect(useAlarmAdvice.getState().followed).toBe(true);
	expect(useHomes.getState().homes).toMatchObject([{ label: "Battersea", lat: 51.46, lon: -0.17 }]);
	expect(useAirports.getState()).toMatchObject({ recent: ["LGW"], starred: ["KTW"], terminals: [{ names: ["S"] }] });
});

test("trips, queued edits and alerts show without a network", () => {
	const tripOn = (number) => useTripView.getState().trips.find(({ flight }) => flight.number === number);
	expect(tripOn("2606")).toMatchObject({
		flight: { status: "delayed", gate: "B12" },
		timers: { airportClose: "2027-07-17T03:40:00.000Z" },
		leavePlan: { homeLabel: "Battersea", leaveAt: "2027-07-17T02:50:00.000Z" },
	});
	expect(tripOn("7431").flight).toMatchObject({ isCharter: true, tourOperator: "Itaka" });
	expect(tripOn("7432")).toMatchObject(QUEUED_TRIP);
	expect(useAlerts.getState()).toMatchObject({
		alerts: [{ body: "Gate changed from A5 to B12.", read: true }, { kind: "delay" }],
		readUpTo: expect.any(String),
	});
});

test("the last board and the downloaded airports open", async () => {
	await reopenLastBoard();
	const board = await cachedBoard(nameOf(useBoardView.getState().view));
	expect(board).toMatchObject({ feed: "live", flights: [{ number: "2606", depAirportId: "LGW", gate: "B12" }] });
	const directory = await loadDirectory();
	expect([directory.version, directory.airport("KTW").timeZone]).toEqual(["2099-01-01T00:00:00Z", "Europe/Warsaw"]);
});

test("a group shows its chat, and the unsent message goes out", async () => {
	const [{ id: channelId, members }] = Object.values(useGroups.getState().groups);
	expect(members).toMatchObject([{ displayName: "Ana" }, { displayName: "Ben" }]);
	expect(useStoredChat.getState().recent[channelId]).toMatchObject([{ text: "Taxi at 02:30?" }, { id: 2 }]);

	Object.assign(global, { WebSocket: FakeSocket, standInUrl: "http://127.0.0.1" });
	connected$.next(true);
	const stops = [keepSocketOpen(), keepChatFlowing()];
	FakeSocket.newest.accept();
	const message = { type: "message", channelId, text: "Written with no signal", clientId: expect.any(String) };
	await waitFor(() => expect(FakeSocket.newest.sent).toContainEqual(message)).finally(() =>
		stops.forEach((stop) => stop()),
	);
});

describe("back online", () => {
	const server = withStandIn();

	test("the server takes the queued edits", async () => {
		await server.setClock("2027-07-16T12:05:00Z");
		const ana = await server.signIn();
		useTokens.setState({ token: ana.token });
		expect(await sync()).toBe(true);
		expect((await ana.get("/trips")).body.trips).toMatchObject([QUEUED_TRIP]);
		expect(useLedger.getState().queue).toEqual([]);
	});
});
