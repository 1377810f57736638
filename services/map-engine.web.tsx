import type { MapCanvas } from "./map-scene";

/** Null in a browser without WebGL. */
export const loadMapCanvas = async (token: string): Promise<MapCanvas | null> =>
	(await import("./map-gl")).glCanvas(token);
