import type { PushData } from "@flight-planner/core/alerts/types";

/** `askable`: not granted, and the system would show its question. `denied`: only the system's settings can change it. */
export type Permission = "granted" | "askable" | "denied";

export type PushToken = { token: string; platform: "ios" | "android" };

/** Each `on` returns the way to stop listening. */
export type PushChannel = {
	/** This device's push token, or null where there is no push. Rejects when the system cannot give one now. */
	register: () => Promise<PushToken | null>;
	/** A push arrived while the app was running. */
	onMessage: (handler: (data: PushData) => void) => () => void;
	/** The user tapped a push or a reminder, also one that started the app. */
	onOpen: (handler: (tripId: string) => void) => () => void;
};

export type LocalReminder = {
	/** Names its time too, so that a moved reminder is another one. */
	id: string;
	tripId: string;
	title: string;
	body: string;
	/** By this device's clock. */
	ringsAtMs: number;
};

export type ChannelNames = { alerts: string; reminders: string };

export type Notifier = {
	/** Reminders ring with the app closed. */
	durable: boolean;
	permission: () => Promise<Permission>;
	ask: () => Promise<Permission>;
	/** Creates or renames the groups that Android's settings list. */
	nameChannels: (names: ChannelNames) => Promise<void>;
	/**
	 * Makes these the only reminders. One whose time has passed is left alone if it is still waiting, since the system
	 * may ring late, and is never added. Resolves to the ids that now wait.
	 */
	replaceReminders: (reminders: LocalReminder[]) => Promise<string[]>;
	/** Removes what has been shown already. */
	dismissAll: () => Promise<void>;
	/** Reminders that the page must show itself. */
	onRing: (handler: (reminder: LocalReminder) => void) => () => void;
	/** Null where the app cannot lead there. */
	openSettings: (() => Promise<void>) | null;
	/** Leads to the switch without which this system may ring late. Null where there is none. */
	allowExactAlarms: (() => Promise<void>) | null;
};
