import type { Settings } from "@flight-planner/core/account/types";
import type { LeavePlanInput, ManualFlight, NewTrip, TripPatch } from "@flight-planner/core/api/trips";
import type { TripFacts } from "@flight-planner/core/trips/types";

/** A change that applies on the phone at once and reaches the server when it can. */
export type Edit =
	| { kind: "addTrip"; tripId: string; request: NewTrip; draft: TripFacts }
	| { kind: "patchTrip"; tripId: string; patch: TripPatch }
	| {
			kind: "editFlight";
			tripId: string;
			manual: ManualFlight;
			draft: Pick<TripFacts, "flight" | "depAirport" | "arrAirport" | "airline">;
	  }
	| { kind: "planLeave"; tripId: string; plan: LeavePlanInput & { travelMin: number }; homeTimeZone: string | null }
	| { kind: "deleteTrip"; tripId: string }
	| { kind: "settings"; patch: Partial<Settings> };

export type Saved = { trips: TripFacts[]; settings: Settings };

export function requestOf(edit: Edit): { method: string; url: string; data?: object } {
	if (edit.kind === "settings") return { method: "PATCH", url: "/settings", data: edit.patch };
	const url = `/trips/${edit.tripId}`;
	switch (edit.kind) {
		case "addTrip":
			return { method: "POST", url: "/trips", data: { ...edit.request, id: edit.tripId } };
		case "patchTrip":
			return { method: "PATCH", url, data: edit.patch };
		case "editFlight":
			return { method: "PUT", url: `${url}/flight`, data: edit.manual };
		case "planLeave":
			return { method: "PUT", url: `${url}/leave-plan`, data: edit.plan };
		case "deleteTrip":
			return { method: "DELETE", url };
	}
}

function editTrip(trip: TripFacts, edit: Edit): TripFacts {
	switch (edit.kind) {
		case "patchTrip": {
			const {
				hasCheckedBag = trip.hasCheckedBag,
				checkedIn = trip.checkedIn,
				freeTimeMin = trip.freeTimeMin,
				...offsets
			} = edit.patch;
			return { ...trip, hasCheckedBag, checkedIn, freeTimeMin, overrides: { ...trip.overrides, ...offsets } };
		}
		case "editFlight":
			return { ...trip, ...edit.draft };
		case "planLeave": {
			const { homeLabel = null, typicalMin = null, reminderSet = true, ...plan } = edit.plan;
			const ids = { id: trip.leavePlan?.id ?? trip.id, tripId: trip.id };
			return {
				...trip,
				leavePlan: { ...ids, ...plan, homeLabel, typicalMin, reminderSet, homeTimeZone: edit.homeTimeZone },
			};
		}
		default:
			return trip;
	}
}

export function applyEdit({ trips, settings }: Saved, edit: Edit): Saved {
	if (edit.kind === "settings") return { trips, settings: { ...settings, ...edit.patch } };
	if (edit.kind === "deleteTrip") return { settings, trips: trips.filter(({ id }) => id !== edit.tripId) };
	if (edit.kind === "addTrip" && !trips.some(({ id }) => id === edit.tripId))
		return { settings, trips: [...trips, edit.draft] };
	return { settings, trips: trips.map((trip) => (trip.id === edit.tripId ? editTrip(trip, edit) : trip)) };
}
