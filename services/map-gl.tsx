/* Mapbox in a browser. Only ever import this file lazily: the library is as large as the rest of the app. */
import mapboxgl from "mapbox-gl";
import { useEffect, useEffectEvent, useRef } from "react";

import { boundsOf, MAP_PADDING, type MapCanvas, type MapScene, pointsOf, routeLineOf, styleUrlOf } from "./map-scene";

/** Expo puts an imported style sheet in the first page, even from a lazy file, so this one comes with the tiles. */
const STYLE_SHEET = `https://api.mapbox.com/mapbox-gl-js/v${mapboxgl.version}/mapbox-gl.css`;
/** An option that the library has and its typings lack. */
const NO_METRICS = { performanceMetricsCollection: false };

function draw(map: mapboxgl.Map, scene: MapScene): void {
	for (const id of ["route", "stops"]) if (map.getLayer(id)) map.removeLayer(id).removeSource(id);
	map.addLayer({
		id: "route",
		type: "line",
		source: { type: "geojson", data: routeLineOf(scene) },
		paint: { "line-color": scene.ink, "line-width": 3, "line-dasharray": [2, 1] },
	});
	map.addLayer({
		id: "stops",
		type: "circle",
		source: { type: "geojson", data: pointsOf(scene) },
		paint: {
			"circle-color": scene.ink,
			"circle-radius": 6,
			"circle-stroke-color": scene.halo,
			"circle-stroke-width": 2,
		},
	});
	map.fitBounds(boundsOf(scene), { padding: MAP_PADDING, animate: false });
}

function GlMap(scene: MapScene) {
	const container = useRef<HTMLDivElement>(null);
	const ready = useRef<mapboxgl.Map>(null);
	const style = styleUrlOf(scene);
	const stops = JSON.stringify(scene.stops);
	const bounds = useEffectEvent(() => boundsOf(scene));
	const redraw = useEffectEvent(() => ready.current && draw(ready.current, scene));

	useEffect(() => {
		if (!container.current) return;
		const map = new mapboxgl.Map({
			container: container.current,
			style,
			bounds: bounds(),
			fitBoundsOptions: { padding: MAP_PADDING },
			interactive: false,
			...NO_METRICS,
		});
		map.on("style.load", () => {
			ready.current = map;
			redraw();
		});
		return () => {
			ready.current = null;
			map.remove();
		};
	}, [style]);
	useEffect(() => void redraw(), [stops]);

	return (
		<>
			<link rel="stylesheet" href={STYLE_SHEET} />
			<div ref={container} style={{ position: "absolute", inset: 0 }} />
		</>
	);
}

export function glCanvas(token: string): MapCanvas | null {
	mapboxgl.accessToken = token;
	return mapboxgl.supported() ? GlMap : null;
}
