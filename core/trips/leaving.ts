import type { TimedFlight } from "../flights/types";
import { addMinutes, type Instant } from "../time/units";
import type { LeaveChoice, LeaveTimes, Trip } from "./types";

type Departure = Pick<TimedFlight, "schedDep" | "estDep">;
export type LeaveFacts = Pick<
	Trip,
	"arriveBeforeMin" | "freeTimeMin" | "hasCheckedBag" | "checkedIn" | "delayConfirmed"
> & {
	flight: Departure;
};

/** The departure to plan for: the estimate once a delay is confirmed, but never before the scheduled time. */
export function effectiveDep({ flight, delayConfirmed }: Pick<LeaveFacts, "flight" | "delayConfirmed">): Instant {
	return delayConfirmed && flight.estDep && flight.estDep > flight.schedDep ? flight.estDep : flight.schedDep;
}

export const needsDesk = (trip: Pick<Trip, "hasCheckedBag" | "checkedIn">): boolean =>
	trip.hasCheckedBag || !trip.checkedIn;

/** When to be at the airport, which is `leaveBy` without the journey. */
export const arriveBy = (trip: LeaveFacts): Instant => leaveTimes(trip, { travelMin: 0, bufferMin: 0 }).leaveBy;

export function leaveTimes(trip: LeaveFacts, plan: Pick<LeaveChoice, "travelMin" | "bufferMin">): LeaveTimes {
	const lead = trip.arriveBeforeMin + plan.travelMin + plan.bufferMin;
	const leaveAt = addMinutes(effectiveDep(trip), -lead - trip.freeTimeMin);
	const deskLeaveBy = addMinutes(trip.flight.schedDep, -lead);
	const deskFirst = needsDesk(trip) && deskLeaveBy < leaveAt;
	return { leaveAt, deskLeaveBy, deskFirst, leaveBy: deskFirst ? deskLeaveBy : leaveAt };
}
