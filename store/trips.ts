import type { Settings } from "@flight-planner/core/account/types";
import { completeTrip } from "@flight-planner/core/trips/complete";
import type { Trip, TripFacts } from "@flight-planner/core/trips/types";
import { create } from "zustand";

import { applyEdit } from "./edits";
import { type Ledger, useLedger } from "./ledger";

/** Lets an unchanged trip keep its identity, so that its card is not drawn again. */
const completed = new WeakMap<TripFacts, { settings: Settings; trip: Trip }>();

function viewOf(ledger: Ledger): { trips: Trip[]; settings: Settings } {
	const { trips, settings } = ledger.queue.reduce(applyEdit, ledger);
	const complete = (facts: TripFacts): Trip => {
		const known = completed.get(facts);
		if (known?.settings === settings) return known.trip;
		const trip = completeTrip(facts, settings);
		completed.set(facts, { settings, trip });
		return trip;
	};
	return { trips: trips.map(complete), settings };
}

/** The trips and settings as the user sees them: the server's, with the queued edits laid over. */
export const useTripView = create(() => viewOf(useLedger.getState()));
useLedger.subscribe((ledger) => useTripView.setState(viewOf(ledger)));

export function useTrip(id: string | undefined): Trip | undefined {
	const currentId = useLedger(({ renamed }) => (id && renamed[id]) || id);
	return useTripView(({ trips }) => trips.find((trip) => trip.id === currentId));
}
