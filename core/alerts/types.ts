import type { Instant } from "../time/units";

/** Everything that one poll changed for one person, in their language and time format. */
export type Alert = {
	id: string;
	userId: string;
	tripId: string;
	/** The weightiest of the events it covers. Null for "Leave now". */
	eventId: string | null;
	kind: "cancel" | "delay" | "gate" | "schedule" | "leave" | "status";
	title: string;
	body: string;
	sentAt: Instant;
	read: boolean;
};

/** What a push carries for the app. A silent one only asks it to rebuild its reminders. */
export type PushData = { kind: "alert"; tripId: string; alertId: string } | { kind: "silent"; tripId: string };

export const ALERT_CHANNEL_ID = "flight-alerts";
