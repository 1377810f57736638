import { create } from "zustand";

import { api } from "@/services/api";
import { loadMapCanvas } from "@/services/map-engine";
import type { MapCanvas } from "@/services/map-scene";

/** `Canvas` stays null where the server has no Mapbox token or this device cannot draw a map. */
export const useMap = create<{ asked: boolean; Canvas: MapCanvas | null }>()(() => ({ asked: false, Canvas: null }));

/** Asks the server once. After a failure, the next map to open asks again. */
export async function prepareMap(): Promise<void> {
	if (useMap.getState().asked) return;
	useMap.setState({ asked: true });
	try {
		const { token } = await api.get<{ token: string | null }>("/map");
		if (token) useMap.setState({ Canvas: await loadMapCanvas(token) });
	} catch {
		useMap.setState({ asked: false });
	}
}
