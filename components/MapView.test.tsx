import { act, render, screen } from "@testing-library/react-native";
import { NativeModules } from "react-native";

import { api } from "@/services/api";
import { boundsOf } from "@/services/map-scene";
import { prepareMap, useMap } from "@/store/map";

import { MapView } from "./MapView";

const mockMapbox = { loaded: jest.fn(), setAccessToken: jest.fn(), setTelemetryEnabled: jest.fn() };
jest.mock("@rnmapbox/maps", () => {
	mockMapbox.loaded();
	const views = ["Camera", "CircleLayer", "LineLayer", "MapView", "ShapeSource"].map((name) => [name, `Mapbox${name}`]);
	return { __esModule: true, ...mockMapbox, ...Object.fromEntries(views) };
});

const airport = { name: "Heathrow", lat: 51.47, lon: -0.46 };
const home = { lat: 51.52, lon: -0.18 };

async function show({ token, native }) {
	useMap.setState({ asked: false, Canvas: null });
	NativeModules.RNMBXModule = native ? {} : undefined;
	jest.spyOn(api, "get").mockResolvedValue({ token });
	await act(prepareMap);
	render(<MapView airport={airport} home={home} />);
}

test.each([
	{ token: null, native: true },
	{ token: "pk.test", native: false },
])("with %j there is no map, and the library stays unloaded", async (setup) => {
	await show(setup);
	expect(screen.toJSON()).toBeNull();
	expect(mockMapbox.loaded).not.toHaveBeenCalled();
});

test("with a token and the native module it draws the route, with telemetry off", async () => {
	await show({ token: "pk.test", native: true });
	screen.getByLabelText("Map of the way to Heathrow");
	expect(mockMapbox.setAccessToken).toHaveBeenCalledWith("pk.test");
	expect(mockMapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
	const [route] = screen.UNSAFE_getAllByType("MapboxShapeSource");
	expect(route.props.shape.features[0].geometry.coordinates).toEqual([
		[-0.18, 51.52],
		[-0.46, 51.47],
	]);
});

test("a route across the date line takes the short way", () => {
	const [[west], [east]] = boundsOf({
		stops: [
			{ lat: -16.8, lon: 179.9 },
			{ lat: -16.7, lon: -179.9 },
		],
	});
	expect(east - west).toBeCloseTo(0.24);
});
