import type { Settings } from "../account/types";
import { hasLeft, isCalledOff } from "../flights/status";
import { addMinutes, type Instant, toMs } from "../time/units";
import { arriveBy, needsDesk } from "./leaving";
import type { Trip } from "./types";

/** iOS keeps this many scheduled notifications for an app, and drops the rest. */
export const MAX_REMINDERS = 64;

const ONLINE_WARNING_MIN = 60;
const DESK_WARNING_MIN = 30;

export type ReminderKind = "onlineOpen" | "onlineClose" | "deskClose" | "leave";

export type Reminder = {
	trip: Trip;
	kind: ReminderKind;
	/** When it rings. */
	at: Instant;
	/** When it is too late for what it reminds of. */
	deadline: Instant;
};

function remindersFor(trip: Trip, notifyTimers: boolean): Reminder[] {
	const { flight, timers, leavePlan } = trip;
	if (isCalledOff(flight) || hasLeft(flight)) return [];
	const { onlineOpen, onlineClose, airportClose } = timers;
	const reminders: Reminder[] = [];
	const add = (kind: ReminderKind, at: Instant, deadline: Instant) => reminders.push({ trip, kind, at, deadline });

	if (leavePlan?.reminderSet) add("leave", leavePlan.leaveBy, arriveBy(trip));
	if (!notifyTimers) return reminders;
	if (onlineOpen && onlineClose && onlineOpen < onlineClose && !trip.checkedIn) {
		add("onlineOpen", onlineOpen, onlineClose);
		// In a very short window the first reminder, which names the deadline too, is the only one.
		const warning = addMinutes(onlineClose, -ONLINE_WARNING_MIN);
		if (warning > onlineOpen) add("onlineClose", warning, onlineClose);
	}
	if (needsDesk(trip)) add("deskClose", addMinutes(airportClose, -DESK_WARNING_MIN), airportClose);
	return reminders;
}

/** The reminders that ring after `after`, soonest first, as many as a phone holds. */
export function remindersOf(
	trips: Trip[],
	{ notifyTimers }: Pick<Settings, "notifyTimers">,
	after: Instant,
): Reminder[] {
	return trips
		.flatMap((trip) => remindersFor(trip, notifyTimers))
		.filter(({ at }) => at > after)
		.sort((a, b) => toMs(a.at) - toMs(b.at))
		.slice(0, MAX_REMINDERS);
}
