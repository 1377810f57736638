/* What the phone's map and the web's both draw. */
import type { Position } from "@flight-planner/core/reference/types";
import type { FeatureCollection, LineString, MultiPoint } from "geojson";
import type { ComponentType } from "react";

/** `stops` end at the airport. More than one are joined by a line, which is dashed since it follows no road. */
export type MapScene = { stops: Position[]; dark: boolean; ink: string; halo: string };
export type MapCanvas = ComponentType<MapScene>;

type LonLat = [lon: number, lat: number];

export const MAP_PADDING = 32;
/** Keeps the map from zooming right in on a single stop. */
const MARGIN_DEGREES = 0.02;

export const styleUrlOf = ({ dark }: Pick<MapScene, "dark">): string =>
	`mapbox://styles/mapbox/${dark ? "dark" : "light"}-v11`;

/** Longitudes run on past 180, so that a route across the date line takes the short way. */
function coordinatesOf({ stops }: MapScene): LonLat[] {
	const anchor = stops.at(-1)?.lon ?? 0;
	return stops.map(({ lat, lon }) => [lon + 360 * Math.round((anchor - lon) / 360), lat]);
}

export const pointsOf = (scene: MapScene): MultiPoint => ({ type: "MultiPoint", coordinates: coordinatesOf(scene) });

export function routeLineOf(scene: MapScene): FeatureCollection<LineString> {
	const geometry: LineString = { type: "LineString", coordinates: coordinatesOf(scene) };
	return {
		type: "FeatureCollection",
		features: scene.stops.length > 1 ? [{ type: "Feature", properties: {}, geometry }] : [],
	};
}

export function boundsOf(scene: MapScene): [southWest: LonLat, northEast: LonLat] {
	const lons = coordinatesOf(scene).map(([lon]) => lon);
	const lats = scene.stops.map(({ lat }) => lat);
	return [
		[Math.min(...lons) - MARGIN_DEGREES, Math.max(-90, Math.min(...lats) - MARGIN_DEGREES)],
		[Math.max(...lons) + MARGIN_DEGREES, Math.min(90, Math.max(...lats) + MARGIN_DEGREES)],
	];
}
