import { hasLeft, isCalledOff } from "../flights/status";
import type { Instant } from "../time/units";
import { arriveBy, needsDesk } from "./leaving";
import { milestonesOf, tripEnd } from "./milestones";
import type { Trip } from "./types";

export type TimerKind =
	| "onlineOpen"
	| "onlineClose"
	| "leave"
	| "airport"
	| "deskOpen"
	| "deskClose"
	| "boarding"
	| "gateClose"
	| "departure"
	| "arrival";

export type NextStep = { kind: TimerKind; at: Instant; estimated: boolean };

/** The timer that matters most now: the soonest that still concerns this traveller. Null when none is left. */
export function nextStep(trip: Trip, now: Instant): NextStep | null {
	const { flight, timers, leavePlan } = trip;
	if (isCalledOff(flight) || flight.phase === "landed" || flight.phase === "diverted" || now >= tripEnd(trip))
		return null;

	const times = milestonesOf(trip);
	const waiting = !hasLeft(flight);
	const landside = waiting && flight.phase !== "boarding";
	const online = landside && !trip.checkedIn;
	const desk = landside && needsDesk(trip);
	const underway = leavePlan !== null && now >= leavePlan.leaveBy;
	const onlineStillOpen = online && timers.onlineClose !== null && now < timers.onlineClose;

	const candidates: [TimerKind, Instant | null | undefined | false, estimated?: boolean][] = [
		["leave", landside && leavePlan?.leaveBy],
		["airport", landside && underway && arriveBy(trip)],
		["onlineOpen", online && timers.onlineOpen],
		["onlineClose", online && timers.onlineClose],
		// That the desks open is no deadline, so it hides none that the traveller can act on.
		["deskOpen", desk && !underway && !onlineStillOpen && !leavePlan && timers.airportOpen],
		["deskClose", desk && timers.airportClose],
		["boarding", landside && times.boarding, !flight.boardingAt],
		["gateClose", waiting && times.gateCloses, !flight.gateClosesAt],
		["departure", waiting && times.departure, times.departure !== flight.schedDep],
		["arrival", (!waiting || !flight.live) && times.arrival, times.arrival !== flight.schedArr],
	];
	let next: NextStep | null = null;
	for (const [kind, at, estimated = false] of candidates) {
		if (at && at > now && (!next || at < next.at)) next = { kind, at, estimated };
	}
	return next;
}
