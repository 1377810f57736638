import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Location from "expo-location";

import { api, ApiError } from "@/services/api";
import { signOut } from "@/store/account";
import { useHomes } from "@/store/homes";
import { useLedger } from "@/store/ledger";
import { sync } from "@/store/sync";
import { openApp, signInApp, withStandIn } from "@/tests/app/harness";

jest.mock("expo-location", () => ({
	Accuracy: {},
	requestForegroundPermissionsAsync: jest.fn(),
	getCurrentPositionAsync: jest.fn(),
}));

const server = withStandIn();
const press = async (name) => {
	await waitFor(() => expect(screen.getByRole("button", { name })).toBeEnabled());
	fireEvent.press(screen.getByRole("button", { name }));
};

async function openPlanner({ from = "CDG", plan = undefined } = {}) {
	await server.setClock("2027-07-10T08:00:00Z");
	const user = await signInApp(server);
	const manual = { date: "2027-07-14", from, to: "AYT", departure: "14:00" };
	const { body: trip } = await user.post("/trips", { manual });
	if (plan) await user.put(`/trips/${trip.id}/leave-plan`, plan);
	await act(sync);
	openApp(`/trip/${trip.id}/planner`);
	const savedPlan = async () => (await user.get(`/trips/${trip.id}`)).body.leavePlan;
	return { savedPlan };
}

function deviceAt(latitude, longitude) {
	jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted: true });
	jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords: { latitude, longitude } });
}

test("check 9: with location denied, a typed address gives the leave time", async () => {
	jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted: false });
	const { savedPlan } = await openPlanner();
	await press("Use my location");
	await screen.findByText("Location is off for this app. Type your address instead.");
	expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();

	fireEvent.changeText(screen.getByLabelText("Home address"), "Paris");
	await press("Find address");
	await screen.findByText(/Only the city is known, so time is added/);
	await press(/^Save: leave at/);
	await waitFor(async () =>
		expect(await savedPlan()).toMatchObject({ homeLabel: "Paris, Île-de-France", homeRadiusKm: 9 }),
	);
	const plan = await savedPlan();
	expect(Date.parse("2027-07-14T12:00Z") - Date.parse(plan.leaveAt)).toBe((90 + plan.travelMin + 15) * 60_000);

	// The reply to a saved plan is no trip, and must not be taken for one.
	await act(sync);
	expect(useLedger.getState()).toMatchObject({ queue: [], trips: [{ leavePlan: plan }] });
	expect(useLedger.getState().renamed).toEqual({});
});

test("the device's position is rounded, remembered, and forgotten on sign-out", async () => {
	deviceAt(48.861234, 2.379876);
	const { savedPlan } = await openPlanner();
	await press("Use my location");
	await press(/^Save: leave at/);
	await waitFor(async () => expect(await savedPlan()).toMatchObject({ homeLat: 48.861, homeLon: 2.38 }));
	expect(useHomes.getState().homes).toMatchObject([{ lat: 48.861, timeZone: "Europe/Paris" }]);
	await act(async () => signOut());
	expect(useHomes.getState().homes).toEqual([]);
});

test("no fix, or one an ocean away, also asks for an address", async () => {
	deviceAt(40.7, -74);
	await openPlanner();
	await press("Use my location");
	await screen.findByText(/You are too far from this airport now/);
	jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error("Location services are off"));
	await press("Use my location");
	await screen.findByText(/Your location could not be found/);
});

test("a home in another zone shows both times", async () => {
	const southBend = { homeLat: 41.68, homeLon: -86.25, mode: "taxi", bufferMin: 10, travelMin: 140 };
	await openPlanner({ from: "ORD", plan: southBend });
	expect(await screen.findByTestId("leave-at")).toHaveTextContent(/^10:00/);
	screen.getByText(/^At home that is 11:00.* EDT, Wed 14 Jul$/);
});

test("with the server down, the saved minutes stand and a new buffer is queued", async () => {
	const plan = { homeLat: 48.86, homeLon: 2.38, mode: "transit", bufferMin: 10, travelMin: 50, typicalMin: 40 };
	const post = jest.spyOn(api, "post").mockRejectedValue(new ApiError(0, "unreachable", ""));
	const { savedPlan } = await openPlanner({ plan });
	await screen.findByText(/New estimates need the server/);
	post.mockRestore();
	await server.setFaults({ fail: "drop" });
	fireEvent.changeText(screen.getByLabelText("Buffer (minutes)"), "40");
	await press(/^Save: leave at 11:00/);

	await server.setFaults();
	await act(sync);
	expect(await savedPlan()).toMatchObject({ ...plan, bufferMin: 40, leaveAt: "2027-07-14T09:00:00.000Z" });
});
