import { ALERT_CHANNEL_ID } from "@flight-planner/core/alerts/types";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import type { LocalReminder, Notifier, Permission } from "./notification-types";

const REMINDER_CHANNEL_ID = "reminders";
/** From Android 14 on, an app starts without the right to ring on the minute. */
const ANDROID_14 = 34;

// Android reports "denied" before it has ever asked, so `canAskAgain` decides.
const permissionOf = ({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): Permission =>
	granted ? "granted" : canAskAgain ? "askable" : "denied";

const schedule = ({ id, tripId, title, body, ringsAtMs }: LocalReminder) =>
	Notifications.scheduleNotificationAsync({
		identifier: id,
		content: { title, body, sound: true, interruptionLevel: "timeSensitive", data: { kind: "reminder", tripId } },
		trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: ringsAtMs, channelId: REMINDER_CHANNEL_ID },
	});

const waitingIds = async () =>
	(await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);

export const notifier: Notifier = {
	durable: true,
	permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
	ask: async () => permissionOf(await Notifications.requestPermissionsAsync()),

	async nameChannels({ alerts, reminders }) {
		if (Platform.OS !== "android") return;
		const importance = Notifications.AndroidImportance.HIGH;
		await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, { name: alerts, importance });
		await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, { name: reminders, importance });
	},

	// It never cancels all first: the system may stop a background task halfway, which must not leave the phone silent.
	async replaceReminders(reminders) {
		const wanted = new Set(reminders.map(({ id }) => id));
		for (const id of await waitingIds()) if (!wanted.has(id)) await Notifications.cancelScheduledNotificationAsync(id);
		for (const reminder of reminders) {
			// iOS refuses a time that passes while it is being scheduled. What is missing shows in the result.
			if (reminder.ringsAtMs > Date.now()) await schedule(reminder).catch(() => undefined);
		}
		return waitingIds();
	},

	dismissAll: () => Notifications.dismissAllNotificationsAsync(),
	onRing: () => () => undefined,
	openSettings: () => Linking.openSettings(),
	allowExactAlarms:
		Platform.OS === "android" && Platform.Version >= ANDROID_14
			? () => Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM")
			: null,
};
