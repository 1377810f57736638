import type { PushData } from "@flight-planner/core/alerts/types";
import { isRunningInExpoGo } from "expo";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { PushChannel } from "./notification-types";
import { socketReady$ } from "./socket";

const dataOf = ({ request }: Notifications.Notification): Record<string, unknown> => request.content.data ?? {};

// This decides what shows while the app is on screen, where an open socket has announced an alert already.
Notifications.setNotificationHandler({
	async handleNotification(notification) {
		const { kind } = dataOf(notification);
		const show = kind === "reminder" || (kind === "alert" && !socketReady$.value);
		return { shouldShowBanner: show, shouldShowList: show, shouldPlaySound: show, shouldSetBadge: false };
	},
});

/** Push straight from Apple or Google, with the device's own token and no relay in between. */
export const pushChannel: PushChannel = {
	async register() {
		// Expo Go has no push on Android, and on iOS its token is not this app's.
		if (isRunningInExpoGo()) return null;
		const { data } = await Notifications.getDevicePushTokenAsync();
		return { token: String(data), platform: Platform.OS === "ios" ? "ios" : "android" };
	},

	onMessage(handler) {
		const subscription = Notifications.addNotificationReceivedListener((notification) => {
			const data = dataOf(notification);
			if (data.kind === "alert" || data.kind === "silent") handler(data as PushData);
		});
		return () => subscription.remove();
	},

	onOpen(handler) {
		const open = ({ notification }: Notifications.NotificationResponse) => {
			Notifications.clearLastNotificationResponse();
			const { tripId } = dataOf(notification);
			if (typeof tripId === "string") handler(tripId);
		};
		const subscription = Notifications.addNotificationResponseReceivedListener(open);
		const starter = Notifications.getLastNotificationResponse();
		if (starter) open(starter);
		return () => subscription.remove();
	},
};
