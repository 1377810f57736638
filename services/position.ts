import type { Position } from "@flight-planner/core/reference/types";
import { SECOND } from "@flight-planner/core/time/units";
import * as Location from "expo-location";
import { firstValueFrom, from, timeout } from "./rx";

export type PositionProblem = "denied" | "unavailable";

/** Asks for permission if need be, and reads the device's position once. */
export async function currentPosition(): Promise<Position | PositionProblem> {
	try {
		if (!(await Location.requestForegroundPermissionsAsync()).granted) return "denied";
		const fix = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
		const { coords } = await firstValueFrom(from(fix).pipe(timeout(20 * SECOND)));
		return { lat: coords.latitude, lon: coords.longitude };
	} catch {
		return "unavailable";
	}
}
