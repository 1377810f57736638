import { act, fireEvent, render, screen } from "@testing-library/react-native";
import * as Location from "expo-location";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { AirportField } from "@/components/AirportField";
import { signOut } from "@/store/account";
import { useAirports } from "@/store/airports";
import { openApp, withStandIn } from "@/tests/app/harness";

jest.mock("expo-location", () => ({
	Accuracy: {},
	requestForegroundPermissionsAsync: jest.fn(),
	getCurrentPositionAsync: async () => ({ coords: { latitude: 48.86, longitude: 2.35 } }),
}));

const server = withStandIn();
const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

async function openPicker(onChange = jest.fn()) {
	const metrics = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 0, left: 0, right: 0, bottom: 0 } };
	render(
		<SafeAreaProvider initialMetrics={metrics}>
			<AirportField label="From" value={null} onChange={onChange} />
		</SafeAreaProvider>,
	);
	await press("From, Choose");
}

test("a picked airport is remembered until its user signs out", async () => {
	const onChange = jest.fn();
	await openPicker(onChange);
	fireEvent.changeText(screen.getByLabelText("City, airport or code"), "berlni");
	await press(/^BER, Berlin/);
	expect(onChange.mock.calls).toMatchObject([[{ id: "BER" }]]);
	expect(screen.queryByLabelText("City, airport or code")).toBeNull();
	expect(useAirports.getState().recent).toEqual(["BER"]);
	act(signOut);
	expect(useAirports.getState().recent).toEqual([]);
});

test("the position is asked for only on request, and a refusal says what to do", async () => {
	Location.requestForegroundPermissionsAsync
		.mockResolvedValueOnce({ granted: false })
		.mockResolvedValue({ granted: true });
	await openPicker();
	await screen.findByText("Busiest");
	expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
	await press("Airports near me");
	await screen.findByText("Location access is off. Search by name instead.");
	await press("Airports near me");
	await screen.findByRole("button", { name: /^ORY, Paris, .* 15 km$/ });
});

test("an airport's page keeps its terminals when the server is gone", async () => {
	await server.importTable("flight,date,from,to,departure,terminal\nBA1,2027-07-17,LHR,JFK,09:00,T5");
	const online = openApp("/airport/EGLL");
	await screen.findByText("T5");
	online.unmount();

	await server.setFaults({ fail: "drop" });
	openApp("/airport/LHR");
	await screen.findByText("Heathrow Express");
	expect(screen.getByText("T5")).toBeTruthy();
});
