import type { CheckinOffsets } from "../reference/types";
import { leaveTimes } from "./leaving";
import type { Trip, TripFacts } from "./types";
import { checkinWindows, isInternational } from "./windows";

/** Derives a trip's timers and leave times from what is stored. */
export function completeTrip(facts: TripFacts, userDefaults: CheckinOffsets): Trip {
	const trip = { ...facts, ...checkinWindows(facts, userDefaults), isInternational: isInternational(facts) };
	return { ...trip, leavePlan: facts.leavePlan && { ...facts.leavePlan, ...leaveTimes(trip, facts.leavePlan) } };
}
