import { useLocalSearchParams } from "expo-router";

import { NotFound } from "@/components/NotFound";
import { useTrip } from "@/store/trips";

import { Planner } from "./Planner";

export function PlannerScreen() {
	const trip = useTrip(useLocalSearchParams<{ id: string }>().id);
	return trip ? <Planner trip={trip} /> : <NotFound />;
}
