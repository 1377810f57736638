import { SECOND } from "@flight-planner/core/time/units";
import { Subject } from "./rx";

import type { LocalReminder, Notifier, Permission } from "./notification-types";
import { tapped$ } from "./push.web";

/** One long timeout would overflow after 24 days, and stand still while the computer sleeps. */
const CHECK_MS = 5 * SECOND;

const rung$ = new Subject<LocalReminder>();
const shown = new Set<Notification>();
let waiting: LocalReminder[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

function permission(): Permission {
	if (typeof Notification === "undefined") return "denied";
	return Notification.permission === "default" ? "askable" : Notification.permission;
}

function show({ id, tripId, title, body }: LocalReminder): void {
	try {
		const notification = new Notification(title, { body, tag: id, requireInteraction: true });
		shown.add(notification);
		notification.onclose = () => shown.delete(notification);
		notification.onclick = () => {
			window.focus();
			notification.close();
			tapped$.next(tripId);
		};
	} catch {
		// Browsers on phones refuse the constructor. The page's own notice still shows.
	}
}

function ringDue(): void {
	clearTimeout(timer);
	const due = waiting.filter(({ ringsAtMs }) => ringsAtMs <= Date.now());
	waiting = waiting.filter((reminder) => !due.includes(reminder));
	if (waiting.length > 0) timer = setTimeout(ringDue, CHECK_MS);
	for (const reminder of due) {
		rung$.next(reminder);
		if (permission() === "granted") show(reminder);
	}
}

/** A browser cannot schedule a notification, so the page keeps the time for as long as it is open. */
export const notifier: Notifier = {
	durable: false,
	permission: async () => permission(),
	async ask() {
		if (permission() === "askable") await Notification.requestPermission();
		return permission();
	},
	nameChannels: async () => undefined,
	async replaceReminders(reminders) {
		const known = new Set(waiting.map(({ id }) => id));
		waiting = reminders.filter(({ id, ringsAtMs }) => ringsAtMs > Date.now() || known.has(id));
		ringDue();
		return waiting.map(({ id }) => id);
	},
	dismissAll: async () => shown.forEach((notification) => notification.close()),
	onRing(handler) {
		const subscription = rung$.subscribe(handler);
		return () => subscription.unsubscribe();
	},
	openSettings: null,
	allowExactAlarms: null,
};
