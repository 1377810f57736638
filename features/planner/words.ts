import { distanceKm } from "@flight-planner/core/reference/distance";
import type { Airport } from "@flight-planner/core/reference/types";

import type { Say } from "@/i18n/phrases";
import type { Home } from "@/store/homes";

/** A home's name, over how far away and how exact it is. */
export function describeHome(say: Say, home: Home, airport: Airport): { title: string; hint: string } {
	const distance = say("planner.distance", { km: Math.round(distanceKm(home, airport)), airport: airport.id });
	const exactness = home.label === null ? "planner.exact" : home.radiusKm ? "planner.cityOnly" : "planner.centre";
	return { title: home.label ?? say("planner.devicePosition"), hint: `${distance} ${say(exactness)}` };
}
