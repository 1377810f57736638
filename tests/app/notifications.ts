/*
 * Stand-ins for expo-notifications and expo-task-manager, written from their sources. `phone` plays the system and the
 * person holding it. They keep the rules that can lose a reminder: iOS's limit of 64 and its refusal of a past time,
 * Android's need for a channel, and nothing showing without permission.
 */
import { Platform } from "react-native";

const IOS_LIMIT = 64;
const received = new Set();
const responses = new Set();
const tasks = new Map();
const registeredTasks = new Set();
let handler = null;
let lastResponse = null;

const listen = (listeners) => (listener) => {
	listeners.add(listener);
	return { remove: () => listeners.delete(listener) };
};
const notificationOf = (request) => ({ date: Date.now(), request });
const nativeCall = () => new Promise((resolve) => (phone.slowMs ? setTimeout(resolve, phone.slowMs) : resolve()));

const fresh = () => ({
	/** "undetermined", "granted" or "denied", and what the person answers when asked. */
	permission: "undetermined",
	answer: "granted",
	asked: 0,
	/** Null makes the system fail to give one. */
	pushToken: "device-token",
	slowMs: 0,
	onScreen: true,
	scheduled: new Map(),
	shown: [],
});

async function present(request, channelId) {
	const notification = notificationOf(request);
	if (phone.onScreen) received.forEach((listener) => listener(notification));
	const wanted = !phone.onScreen || (await handler?.handleNotification(notification))?.shouldShowBanner;
	const channelExists = Platform.OS !== "android" || phone.channels.has(channelId);
	if (wanted && channelExists && request.content.title && phone.permission === "granted") phone.shown.push(request);
}

export const phone = {
	...fresh(),
	channels: new Map(),
	reset() {
		Object.assign(phone, fresh());
		lastResponse = null;
	},
	/** What waits, soonest first. */
	reminders: () =>
		[...phone.scheduled.values()]
			.sort((a, b) => a.trigger.date - b.trigger.date)
			.map(({ content, trigger }) => ({ ...content, ringsAtMs: trigger.date })),
	/** Rings what is due by this time on the device's clock. */
	async ringUntil(ms) {
		for (const request of [...phone.scheduled.values()].filter(({ trigger }) => trigger.date <= ms)) {
			phone.scheduled.delete(request.identifier);
			await present(request, request.trigger.channelId);
		}
	},
	/** Delivers a push. A silent one starts the background tasks, whose results it resolves to. */
	async push({ title = null, body = null, data }) {
		await present({ identifier: `push-${Math.random()}`, content: { title, body, data } }, "flight-alerts");
		if (title && Platform.OS === "ios") return [];
		const payload = { data: { notification: null, data: { dataString: JSON.stringify(data) } }, error: null };
		return Promise.all([...registeredTasks].map((name) => tasks.get(name)(payload)));
	},
	tap(request) {
		lastResponse = {
			actionIdentifier: "expo.modules.notifications.actions.DEFAULT",
			notification: notificationOf(request),
		};
		const response = lastResponse;
		responses.forEach((listener) => listener(response));
	},
};

const permissions = () => ({
	granted: phone.permission === "granted",
	status: phone.permission === "undetermined" && Platform.OS === "android" ? "denied" : phone.permission,
	canAskAgain: phone.permission !== "denied",
	expires: "never",
});

export const notifications = {
	AndroidImportance: { HIGH: 6 },
	SchedulableTriggerInputTypes: { DATE: "date" },
	BackgroundNotificationTaskResult: { NewData: 0, NoData: 1, Failed: 2 },

	getPermissionsAsync: async () => permissions(),
	async requestPermissionsAsync() {
		// Android asks only for an app that has a channel.
		if (phone.permission === "undetermined" && (Platform.OS !== "android" || phone.channels.size > 0)) {
			phone.asked += 1;
			phone.permission = phone.answer;
		}
		return permissions();
	},
	async getDevicePushTokenAsync() {
		if (!phone.pushToken) throw new Error("Fetching the token failed");
		return { type: Platform.OS, data: phone.pushToken };
	},
	setNotificationChannelAsync: async (id, channel) => void phone.channels.set(id, channel),

	async scheduleNotificationAsync(request) {
		await nativeCall();
		if (Platform.OS === "ios" && request.trigger.date <= Date.now())
			throw new Error("time interval must be greater than 0");
		const full = Platform.OS === "ios" && phone.scheduled.size >= IOS_LIMIT && !phone.scheduled.has(request.identifier);
		if (!full) phone.scheduled.set(request.identifier, request);
		return request.identifier;
	},
	async cancelScheduledNotificationAsync(id) {
		await nativeCall();
		phone.scheduled.delete(id);
	},
	async getAllScheduledNotificationsAsync() {
		await nativeCall();
		return [...phone.scheduled.values()];
	},
	dismissAllNotificationsAsync: async () => void (phone.shown = []),

	setNotificationHandler: (next) => void (handler = next),
	addNotificationReceivedListener: listen(received),
	addNotificationResponseReceivedListener: listen(responses),
	getLastNotificationResponse: () => lastResponse,
	clearLastNotificationResponse: () => void (lastResponse = null),
	async registerTaskAsync(name) {
		if (!tasks.has(name)) throw new Error(`Task ${name} is not defined`);
		registeredTasks.add(name);
		return null;
	},
};

export const taskManager = { defineTask: (name, task) => void tasks.set(name, task) };
