import { hasLeft, isCalledOff } from "../flights/status";
import { type Instant, minutesBetween } from "../time/units";
import { effectiveDep, leaveTimes, needsDesk } from "../trips/leaving";
import type { LeavePlan, Trip } from "../trips/types";
import { flightNews } from "./flight-news";
import { type News, weightiestFirst } from "./news";
import { isOff } from "./snapshot";
import type { Told } from "./told";

export const LEAVE_THRESHOLD_MIN = 10;

/** What is kept about a traveller between polls. */
export type Traveller = {
	told: Told;
	/** When the server says "Leave now" itself, as the phone may hold the reminder at a later time or not at all. */
	leaveNowAt: Instant | null;
};

export type Decision = {
	/** What the alert says, the weightiest first. Empty when there is none. */
	news: News[];
	/** The phone's reminders are out of date. */
	silentPush: boolean;
	traveller: Traveller;
};

/** The leave times that the traveller's present plan gives for an earlier state of the flight. */
const leaveTimesFor = (trip: Trip, plan: LeavePlan, schedDep: Instant, estDep: Instant) =>
	leaveTimes({ ...trip, flight: { schedDep, estDep }, delayConfirmed: true }, plan);

function leaveNews(trip: Trip, plan: LeavePlan, { told, leaveNowAt }: Traveller, timesTold: boolean, now: Instant) {
	const before = leaveTimesFor(trip, plan, told.schedDep, told.plannedDep);
	const known = leaveTimesFor(trip, plan, told.leaveDep, told.leaveDep).leaveAt;
	const overtaken = (["leaveAt", "leaveBy"] as const).some((time) => before[time] > now && plan[time] <= now);
	const unconfirmed = plan.reminderSet && (leaveNowAt !== null || isOff(told.state) || plan.leaveBy < before.leaveBy);
	const reminderMissed = plan.leaveBy <= now && plan.reminderSet && (leaveNowAt !== null || isOff(told.state));

	const moved = Math.abs(minutesBetween(known, plan.leaveAt));
	// Someone whose old and new leave times have both passed is on their way.
	const matters = overtaken || known > now || plan.leaveAt > now;
	const tell = moved >= LEAVE_THRESHOLD_MIN || (moved > 0 && (timesTold || overtaken));

	const news: News[] = [];
	if ((overtaken || reminderMissed) && now < effectiveDep(trip)) news.push({ about: "leaveNow" });
	if (tell && matters) news.push({ about: "leave", from: known, to: plan.leaveAt });
	return {
		news,
		leaveDep: tell ? effectiveDep(trip) : told.leaveDep,
		leaveNowAt: unconfirmed && plan.leaveBy > now ? plan.leaveBy : null,
		reminderMoved: plan.reminderSet && plan.leaveBy !== before.leaveBy,
	};
}

/** A delay tempts people to come late, but the desk closes on schedule. */
const mustMindDesk = (trip: Trip, now: Instant): boolean =>
	now < trip.timers.airportClose &&
	(trip.leavePlan ? trip.leavePlan.deskFirst : needsDesk(trip) && effectiveDep(trip) > trip.flight.schedDep);

/** What one poll means for one traveller. Deciding again on the result, with nothing changed, says nothing. */
export function decide(trip: Trip, traveller: Traveller, now: Instant): Decision {
	const { flight, leavePlan } = trip;
	const before = traveller.told;
	const { news, told } = flightNews(flight, before);

	if (isCalledOff(flight) || hasLeft(flight)) {
		// Reminders are cleared by a cancellation, and by a flight that leaves before they are due.
		const cleared =
			!isOff(before.state) && told.state !== before.state && (isCalledOff(flight) || now < flight.schedDep);
		return { news: weightiestFirst(news), silentPush: cleared, traveller: { told, leaveNowAt: null } };
	}

	const says = (...topics: News["about"][]) => news.some(({ about }) => topics.includes(about));
	const leave = leavePlan && leaveNews(trip, leavePlan, traveller, says("retimed", "estimate"), now);
	news.push(...(leave?.news ?? []));
	if (says("estimate", "leave", "leaveNow") && mustMindDesk(trip, now)) news.push({ about: "desk" });

	const plannedDep = effectiveDep(trip);
	return {
		news: weightiestFirst(news),
		silentPush: says("reinstated", "retimed", "details") || Boolean(leave?.reminderMoved),
		traveller: {
			told: { ...told, plannedDep, leaveDep: leave?.leaveDep ?? plannedDep },
			leaveNowAt: leave?.leaveNowAt ?? null,
		},
	};
}
