import { render } from "@testing-library/react-native";
import mapboxgl from "mapbox-gl";

import { glCanvas } from "./map-gl";

jest.mock("mapbox-gl", () => ({ version: "2.15.0", supported: jest.fn(), Map: jest.fn() }));

function fakeMap() {
	const layers = new Map();
	const map = {
		layers,
		on: (_event, listener) => (map.loadStyle = listener),
		getLayer: (id) => layers.get(id),
		addLayer: (layer) => layers.set(layer.id, layer),
		removeLayer: (id) => layers.delete(id) && map,
		removeSource: jest.fn(),
		fitBounds: jest.fn(),
		remove: jest.fn(),
	};
	return map;
}

test("a browser without WebGL gets no map", () => {
	jest.mocked(mapboxgl.supported).mockReturnValue(false);
	expect(glCanvas("pk.test")).toBeNull();
});

test("a new route is drawn on the same map, which collects no metrics and is removed with its screen", () => {
	const map = fakeMap();
	jest.mocked(mapboxgl.supported).mockReturnValue(true);
	jest.mocked(mapboxgl.Map).mockImplementation(() => map);
	const Canvas = glCanvas("pk.test");
	const airport = { lat: 51.47, lon: -0.46 };
	const look = { dark: false, ink: "#000", halo: "#fff" };

	const view = render(<Canvas {...look} stops={[airport]} />, { createNodeMock: () => ({}) });
	map.loadStyle();
	expect(map.layers.get("route").source.data.features).toEqual([]);
	view.rerender(<Canvas {...look} stops={[{ lat: 51.5, lon: 0 }, airport]} />);
	expect(map.layers.get("route").source.data.features[0].geometry.coordinates).toHaveLength(2);
	expect(mapboxgl.Map.mock.calls).toMatchObject([[{ performanceMetricsCollection: false }]]);
	view.unmount();
	expect(map.remove).toHaveBeenCalledTimes(1);
});
