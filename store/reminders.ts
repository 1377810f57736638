import { type Instant, MINUTE, toInstant, toMs } from "@flight-planner/core/time/units";
import { remindersOf } from "@flight-planner/core/trips/reminders";

import { describeReminder } from "@/i18n/reminders";
import { api, token$ } from "@/services/api";
import { clockSkew$, nowMs } from "@/services/clock";
import { notifier } from "@/services/notifier";

import { useLedger } from "./ledger";
import { checkPermission } from "./notification-permission";
import { oneAtATime } from "./one-at-a-time";
import { useTripView } from "./trips";
import { useWording } from "./wording";

/** A reminder that is this overdue and has not rung yet may still do so. */
const OVERDUE_MS = 30 * MINUTE;

/** What the system holds, to skip a rebuild that would change nothing. */
let built: string | null = null;
/** The leave reminders that will really ring. */
let held: { tripId: string; at: Instant }[] = [];
let confirmed: string | null = null;

/** Makes the next rebuild go to the system, whose permissions may have changed. */
export function distrustReminders(): void {
	built = null;
}

/** Brings the device's reminders in line with the trips. Never rejects: a failed rebuild is repeated by the next. */
export const rebuildReminders = oneAtATime(async () => {
	try {
		const permission = await checkPermission();
		const { trips, settings } = useTripView.getState();
		const { say, timeStyle } = useWording.getState();
		const reminders = remindersOf(trips, settings, toInstant(nowMs() - OVERDUE_MS)).map((reminder) => ({
			...reminder,
			id: `${reminder.trip.id}/${reminder.kind}/${toMs(reminder.at)}`,
		}));
		const wanted = reminders.map((reminder) => ({
			...describeReminder(say, timeStyle, reminder),
			id: reminder.id,
			tripId: reminder.trip.id,
			ringsAtMs: toMs(reminder.at) - clockSkew$.value,
		}));
		const names = { alerts: say("reminder.alertsChannel"), reminders: say("reminder.channel") };
		const plan = JSON.stringify([permission, names, wanted]);
		if (plan === built) return;

		built = null;
		await notifier.nameChannels(names);
		const waiting = new Set(await notifier.replaceReminders(wanted));
		const rung = ({ trip, at }: (typeof reminders)[number]) =>
			held.some((old) => old.tripId === trip.id && old.at === at);
		held = reminders
			.filter((reminder) => permission === "granted" && reminder.kind === "leave")
			.filter((reminder) => waiting.has(reminder.id) || (toMs(reminder.at) <= nowMs() && rung(reminder)))
			.map(({ trip, at }) => ({ tripId: trip.id, at }));
		if (wanted.every(({ id, ringsAtMs }) => waiting.has(id) || ringsAtMs <= Date.now())) built = plan;
	} catch {
		held = [];
	}
});

/** Tells the server which leave reminders this phone holds, so that it need not send "Leave now" itself. */
export const confirmReminders = oneAtATime(async () => {
	const token = token$.value;
	// After any news the server waits to hear again, even where a reminder has come back to its old time.
	const report = JSON.stringify([token, held, useTripView.getState().trips.map(({ events }) => events[0]?.id)]);
	// A page may be closed at any moment, and the server cannot match reminders to edits that it has not seen.
	if (!token || !notifier.durable || report === confirmed || useLedger.getState().queue.length > 0) return;
	confirmed = await api.post("/reminders/confirm", { reminders: held }).then(
		() => report,
		() => null,
	);
});
