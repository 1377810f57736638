import type { Settings } from "../account/types";
import type { FlightEvent } from "../flights/types";
import type { Instant } from "../time/units";
import type { Trip } from "../trips/types";
import type { Alert } from "./types";

export const STAGES = ["checkin_open", "boarding", "departed", "landed"] as const;

/** One thing that an alert says. */
export type News =
	| { about: "cancelled" | "withdrawn" | "diverted" | "reinstated" | "leaveNow" | "desk" | (typeof STAGES)[number] }
	| { about: "retimed" | "estimate" | "leave"; from: Instant; to: Instant }
	| { about: "details" | "arrival" | "gate" | "terminal"; from: string | null; to: string };

export type Toggles = Pick<Settings, "notifyDelay" | "notifyGate" | "notifyCancel" | "notifyTimers">;

type Handling = { kind: Alert["kind"]; toggle: keyof Toggles | null; event: FlightEvent["type"] | null };

/** The weightiest first, which is the order that an alert says them in. */
const HANDLING: Record<News["about"], Handling> = {
	cancelled: { kind: "cancel", toggle: "notifyCancel", event: "cancel" },
	withdrawn: { kind: "cancel", toggle: "notifyCancel", event: "cancel" },
	diverted: { kind: "cancel", toggle: "notifyCancel", event: "status" },
	leaveNow: { kind: "leave", toggle: "notifyDelay", event: null },
	reinstated: { kind: "status", toggle: "notifyCancel", event: "status" },
	retimed: { kind: "schedule", toggle: "notifyDelay", event: "schedule_change" },
	details: { kind: "schedule", toggle: "notifyDelay", event: null },
	arrival: { kind: "schedule", toggle: "notifyDelay", event: null },
	estimate: { kind: "delay", toggle: "notifyDelay", event: "delay" },
	gate: { kind: "gate", toggle: "notifyGate", event: "gate_change" },
	terminal: { kind: "gate", toggle: "notifyGate", event: "terminal_change" },
	leave: { kind: "leave", toggle: "notifyDelay", event: "delay" },
	checkin_open: { kind: "status", toggle: "notifyTimers", event: "status" },
	boarding: { kind: "status", toggle: "notifyTimers", event: "status" },
	departed: { kind: "status", toggle: "notifyTimers", event: "status" },
	landed: { kind: "status", toggle: "notifyTimers", event: "status" },
	desk: { kind: "leave", toggle: null, event: null },
};
const WEIGHTS = Object.keys(HANDLING);

export const weightiestFirst = (news: News[]): News[] =>
	[...news].sort((a, b) => WEIGHTS.indexOf(a.about) - WEIGHTS.indexOf(b.about));

export const kindOf = ({ about }: News): Alert["kind"] => HANDLING[about].kind;

/** The event behind the weightiest piece of news that has one. */
export const eventBehind = (news: News[], events: FlightEvent[]): FlightEvent | undefined =>
	news.flatMap(({ about }) => events.filter(({ type }) => type === HANDLING[about].event))[0];

/** An alert is pushed unless all that it says is muted. "Leave now" also stands in for a reminder that was asked for. */
export const isPushed = (news: News[], toggles: Toggles, { leavePlan }: Pick<Trip, "leavePlan">): boolean =>
	news.some(({ about }) => {
		const { toggle } = HANDLING[about];
		return (toggle && toggles[toggle]) || (about === "leaveNow" && leavePlan?.reminderSet);
	});
