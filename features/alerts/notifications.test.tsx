import "@/index";

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";

import { clockSkew$ } from "@/services/clock";
import { foreground$ } from "@/services/presence";
import { signOut } from "@/store/account";
import { permission$ } from "@/store/notification-permission";
import { submit } from "@/store/sync";
import { openApp, signInApp, withStandIn } from "@/tests/app/harness";
import { phone } from "@/tests/app/notifications";

jest.mock("expo-router/entry", () => ({}));
// The preset poses as Expo Go, which has no push.
jest.mock("expo/src/environment/ExpoGo", () => ({ isRunningInExpoGo: () => global.inExpoGo === true }));

const server = withStandIn();
let number = 100;
const importFlight = (estimate = "", status = "scheduled") =>
	server.importTable(
		`flight,date,from,to,departure,arrival,estimated_departure,status\nZZ ${number},2027-07-17,LGW,AYT,05:40,12:00,${estimate},${status}\n`,
		`flight-${number}`,
	);
const leaveReminder = () => phone.reminders().find(({ title }) => title.startsWith("Leave now"));
const leaveTime = () => new Date(leaveReminder().ringsAtMs + clockSkew$.value).toISOString();
const goOffScreen = async () => {
	phone.onScreen = false;
	await act(async () => foreground$.next(false));
};

beforeEach(async () => {
	phone.reset();
	global.inExpoGo = false;
	permission$.next(null);
	foreground$.next(true);
	number += 1;
	await server.setClock("2027-07-15T10:00:00Z");
});

async function plannedTrip(patch = {}) {
	phone.permission = "granted";
	phone.pushToken = `token-${number}`;
	await importFlight();
	const user = await signInApp(server);
	const { flights } = (await user.get(`/flights/search?q=ZZ${number}&date=2027-07-17`)).body;
	const { id } = (await user.post("/trips", { flightId: flights[0].id })).body;
	await user.patch(`/trips/${id}`, patch);
	await user.put(`/trips/${id}/leave-plan`, {
		homeLat: 51.5,
		homeLon: -0.12,
		mode: "taxi",
		bufferMin: 15,
		travelMin: 45,
	});
	return id;
}

function watchRequests() {
	const spy = jest.spyOn(axios, "request");
	spy.mockClear();
	return (url = undefined) => spy.mock.calls.map(([config]) => config).filter((config) => !url || config.url === url);
}

test("reminders follow the server's clock, are confirmed, and open their trip", async () => {
	const requests = watchRequests();
	const id = await plannedTrip();
	const app = openApp();
	await waitFor(() => expect(phone.reminders()).toHaveLength(4));
	expect(leaveTime()).toBe("2027-07-17T02:10:00.000Z");
	expect(leaveReminder().body).toMatch(/^Leave at 0?3:10.* BST to be at LGW by 0?4:10/);
	await waitFor(() =>
		expect(requests("/reminders/confirm").at(-1).data.reminders).toEqual([{ tripId: id, at: leaveTime() }]),
	);

	await phone.ringUntil(leaveReminder().ringsAtMs);
	expect(phone.shown).toHaveLength(3);
	await act(async () => phone.tap(phone.shown.at(-1)));
	await waitFor(() => expect(app.getPathname()).toBe(`/trip/${id}`));
});

test("a tap that starts the app opens the trip", async () => {
	const tripId = await plannedTrip();
	phone.tap({ identifier: "push", content: { data: { kind: "alert", tripId } } });
	const app = openApp();
	await screen.findByText("Your journey");
	expect(app.getPathname()).toBe(`/trip/${tripId}`);
});

test("quick edits on a slow phone leave the last one's reminders; deleting and signing out clear them", async () => {
	const tripId = await plannedTrip();
	openApp();
	await waitFor(() => expect(phone.reminders()).toHaveLength(4));
	phone.slowMs = 15;
	for (const freeTimeMin of [10, 20, 30])
		await act(async () => submit({ kind: "patchTrip", tripId, patch: { freeTimeMin } }));
	await waitFor(() => expect([leaveTime(), phone.reminders().length]).toEqual(["2027-07-17T01:40:00.000Z", 4]));
	await act(async () => submit({ kind: "deleteTrip", tripId }));
	await waitFor(() => expect(phone.reminders()).toEqual([]));

	await plannedTrip();
	await waitFor(() => expect(phone.reminders()).toHaveLength(4));
	await act(async () => signOut());
	await waitFor(() => expect(phone.reminders()).toEqual([]));
});

test("off screen the app makes no request, until a silent push has it move or clear its reminders", async () => {
	const requests = watchRequests();
	const tripId = await plannedTrip({ checkedIn: true, hasCheckedBag: false });
	openApp();
	await waitFor(() => expect(requests("/reminders/confirm").at(-1).data.reminders).toHaveLength(1));
	const pause = () => act(() => new Promise((resolve) => setTimeout(resolve, 1500)));
	await pause();
	await goOffScreen();
	const before = requests().length;
	await importFlight("06:20", "delayed");
	await pause();
	expect(requests()).toHaveLength(before);
	expect(leaveTime()).toBe("2027-07-17T02:10:00.000Z");

	await act(async () => expect(await phone.push({ data: { kind: "silent", tripId } })).toEqual([0]));
	expect(leaveTime()).toBe("2027-07-17T02:50:00.000Z");
	expect(requests("/reminders/confirm").at(-1).data.reminders).toEqual([{ tripId, at: leaveTime() }]);

	await importFlight("", "cancelled");
	await act(() => phone.push({ data: { kind: "silent", tripId } }));
	expect(phone.reminders()).toEqual([]);
});

test("the push token is registered once the system gives it, and a change then reaches it", async () => {
	const requests = watchRequests();
	await plannedTrip();
	phone.pushToken = null;
	openApp();
	await waitFor(() => expect(phone.reminders()).toHaveLength(4));
	expect(requests("/push-tokens")).toEqual([]);
	phone.pushToken = "late-token";
	await waitFor(() => expect(requests("/push-tokens")).toHaveLength(1));
	await act(() => axios.request.mock.results.at(-1).value);
	await act(() => importFlight("06:20", "delayed"));
	await waitFor(async () => expect((await server.outbox()).pushes.map(({ token }) => token)).toContain("late-token"));
});

test("in Expo Go reminders are set and no push token is sent", async () => {
	global.inExpoGo = true;
	const requests = watchRequests();
	await plannedTrip();
	openApp();
	await waitFor(() => expect(requests("/reminders/confirm").at(-1).data.reminders).toHaveLength(1));
	expect(requests("/push-tokens")).toEqual([]);
});

test("permission is asked with the first flight, and a refusal shows the banner", async () => {
	phone.answer = "denied";
	await importFlight();
	const user = await signInApp(server);
	const { flights } = (await user.get(`/flights/search?q=ZZ${number}&date=2027-07-17`)).body;
	openApp(`/add-flight?flightId=${flights[0].id}`);
	const track = await screen.findByRole("button", { name: "Track this flight" });
	expect(phone.asked).toBe(0);
	fireEvent.press(track);
	await waitFor(() => expect([phone.asked, permission$.value]).toEqual([1, "denied"]));
	await screen.findByText("Alerts are off", { includeHiddenElements: true });
});
