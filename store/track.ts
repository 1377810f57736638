import type { ManualFlight } from "@flight-planner/core/api/trips";
import { DELAY_THRESHOLD_MIN, departureDelayMin } from "@flight-planner/core/flights/status";
import type { Flight, TimedFlight } from "@flight-planner/core/flights/types";
import type { Directory } from "@flight-planner/core/reference/types";
import type { TripFacts } from "@flight-planner/core/trips/types";
import { NO_OFFSETS } from "@flight-planner/core/trips/windows";
import { Subject } from "@/services/rx";

import { newId } from "@/services/ids";

import { useAccount } from "./account";
import { submit } from "./sync";
import { useTripView } from "./trips";

export type TrackOptions = {
	hasCheckedBag?: boolean;
	/** The feed knows only the arrival, and `flight.schedDep` is what the traveller typed. */
	ownDeparture?: boolean;
	/** What the traveller typed for a flight that no feed has. */
	manual?: ManualFlight;
};

/** The traveller has just added a trip. */
export const tripAdded$ = new Subject<void>();

/** A flight with its airports and airline, as a trip holds them. */
export function describeFlight<Known extends Flight>(flight: Known, directory: Directory) {
	const depAirport = directory.airport(flight.depAirportId);
	const arrAirport = directory.airport(flight.arrAirportId);
	if (!depAirport || !arrAirport) throw new Error(`Unknown airport on ${flight.depAirportId}-${flight.arrAirportId}`);
	return { flight, depAirport, arrAirport, airline: directory.airline(flight.carrierCode) ?? null };
}

/** Queues a trip on this flight for the signed-in user and gives its id, or that of the trip they already have on it. */
export function trackFlight(flight: TimedFlight, directory: Directory, options: TrackOptions = {}): string {
	const existing = useTripView.getState().trips.find(({ flightId }) => flightId === flight.id);
	if (existing) return existing.id;

	const { hasCheckedBag = true, ownDeparture, manual } = options;
	const tripId = newId();
	const draft: TripFacts = {
		...describeFlight(flight, directory),
		id: tripId,
		ownerId: useAccount.getState().user?.id ?? "",
		flightId: flight.id,
		groupId: null,
		hasCheckedBag,
		checkedIn: false,
		freeTimeMin: 0,
		overrides: { ...NO_OFFSETS, arriveBeforeMin: null },
		delayConfirmed: departureDelayMin(flight) >= DELAY_THRESHOLD_MIN,
		leavePlan: null,
		events: [],
		statusUnavailable: false,
		flightEditable: manual !== undefined,
		linkOffer: null,
	};
	const which = manual ? { manual } : { flightId: flight.id, ...(ownDeparture && { schedDep: flight.schedDep }) };
	submit({ kind: "addTrip", tripId, request: { ...which, hasCheckedBag }, draft });
	tripAdded$.next();
	return tripId;
}
