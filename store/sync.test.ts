import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";

import { token$ } from "@/services/api";
import { newId } from "@/services/ids";
import { connected$ } from "@/services/presence";
import { signInApp, withStandIn } from "@/tests/app/harness";

import { clientOf } from "../server/testing/client";
import { signOut, useAccount, useTokens } from "./account";
import { useLedger } from "./ledger";
import { useNotices } from "./notices";
import { keepStoresCurrent } from "./start";
import { submit, sync } from "./sync";
import { useTripView } from "./trips";

const server = withStandIn();
const manual = { flightNumber: "E4 7431", date: "2031-07-17", from: "KTW", to: "AYT", departure: "05:40" };
const shown = () => useTripView.getState().trips;
const queued = () => useLedger.getState().queue.length;

async function signInWithTrip() {
	const client = await signInApp(server);
	const trip = (await client.post("/trips", { manual })).body;
	await sync();
	return { client, trip, tripId: trip.id };
}

afterEach(() => {
	connected$.next(true);
	useNotices.setState({ notices: [] });
});

test("offline edits show at once, survive a restart and replay in order", async () => {
	const { client, trip } = await signInWithTrip();
	connected$.next(false);
	const tripId = newId();
	submit({ kind: "addTrip", tripId, request: { manual }, draft: { ...trip, id: tripId } });
	submit({ kind: "patchTrip", tripId, patch: { airportCheckinCloseMin: 50 } });
	submit({ kind: "patchTrip", tripId, patch: { airportCheckinCloseMin: 70 } });
	submit({ kind: "deleteTrip", tripId: trip.id });
	const expected = [{ id: tripId, timers: { airportClose: "2031-07-17T02:30:00.000Z" } }];
	expect(shown()).toMatchObject(expected);

	const stored = await AsyncStorage.getItem("planner.ledger");
	useLedger.setState({ queue: [], trips: [] });
	await AsyncStorage.setItem("planner.ledger", stored);
	await useLedger.persist.rehydrate();
	expect(shown()).toMatchObject(expected);

	expect(await sync()).toBe(true);
	expect((await client.get("/trips")).body.trips).toMatchObject(expected);
	expect([shown().length, queued()]).toEqual([1, 0]);
});

test("a confirmed leave plan stays on its trip", async () => {
	const { tripId } = await signInWithTrip();
	const plan = { homeLat: 50.26, homeLon: 19.02, mode: "taxi", bufferMin: 15, travelMin: 45 };
	submit({ kind: "planLeave", tripId, plan, homeTimeZone: null });
	const [{ leavePlan }] = shown();
	await sync();
	expect(shown()).toMatchObject([{ id: tripId, leavePlan: { leaveAt: leavePlan.leaveAt } }]);
	expect(useLedger.getState().renamed).toEqual({});
});

test("a refused edit is undone with its message, and the next still goes through", async () => {
	const { tripId } = await signInWithTrip();
	submit({ kind: "patchTrip", tripId, patch: { airportCheckinOpenMin: 30, airportCheckinCloseMin: 60 } });
	submit({ kind: "patchTrip", tripId, patch: { checkedIn: true } });
	await sync();
	expect(shown()).toMatchObject([{ checkedIn: true, overrides: { airportCheckinOpenMin: null } }]);
	expect(useNotices.getState().notices).toMatchObject([
		{ text: "Your change was undone. The desks must open before they close" },
	]);
});

test.each([503, 429, "drop", "drop-reply"])(
	"an edit that meets %s stays queued and is carried out once",
	async (fail) => {
		const { client, trip } = await signInWithTrip();
		await server.setFaults({ fail });
		const tripId = newId();
		submit({ kind: "addTrip", tripId, request: { manual }, draft: { ...trip, id: tripId } });
		expect([await sync(), queued(), shown().length]).toEqual([false, 1, 2]);
		await server.setFaults();
		await waitFor(() => expect(queued()).toBe(0));
		expect((await client.get("/trips")).body.trips).toHaveLength(2);
	},
);

test("a slow answer does not undo an edit made meanwhile", async () => {
	const { tripId } = await signInWithTrip();
	await server.setFaults({ delayMs: 150 });
	const slow = sync();
	await new Promise((resolve) => setTimeout(resolve, 30));
	submit({ kind: "patchTrip", tripId, patch: { freeTimeMin: 45 } });
	const seen = new Set();
	const stop = useTripView.subscribe(({ trips }) => seen.add(trips[0].freeTimeMin));
	await Promise.all([slow, sync()]);
	stop();
	expect([...seen]).toEqual([45]);
});

test("an expired token keeps trips and queue, which replay when the same user returns", async () => {
	const { client, tripId } = await signInWithTrip();
	const stop = keepStoresCurrent();
	await client.post("/auth/sign-out");
	submit({ kind: "patchTrip", tripId, patch: { checkedIn: true } });
	await waitFor(() => expect(token$.value).toBeNull());
	expect([shown()[0].checkedIn, queued()]).toEqual([true, 1]);

	const again = await signInApp(server, client.user.email);
	await waitFor(() => expect(queued()).toBe(0));
	stop();
	expect((await again.get(`/trips/${tripId}`)).body.checkedIn).toBe(true);
});

test("another account starts empty, whatever was queued or under way", async () => {
	const { tripId } = await signInWithTrip();
	await server.setFaults({ delayMs: 100 });
	submit({ kind: "patchTrip", tripId, patch: { checkedIn: true } });
	submit({ kind: "settings", patch: { displayName: "First" } });
	const other = await signInApp(server);
	await sync();
	expect([shown(), queued(), useAccount.getState().user.id]).toEqual([[], 0, other.user.id]);
	expect((await other.get("/settings")).body.displayName).toBe("");
});

test("signing out is retried until the server has ended the sign-in", async () => {
	const { client } = await signInWithTrip();
	await server.setFaults({ fail: "drop" });
	signOut();
	await sync();
	expect([shown(), useTokens.getState().retired]).toEqual([[], [client.token]]);
	await server.setFaults();
	await waitFor(() => expect(useTokens.getState().retired).toEqual([]));
	expect((await clientOf(server.url, client.token).get("/trips")).status).toBe(401);
});
