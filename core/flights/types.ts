import type { Instant, LocalDate } from "../time/units";

export const PHASES = [
	"scheduled",
	"checkin_open",
	"boarding",
	"departed",
	"landed",
	"cancelled",
	"diverted",
	"unknown",
] as const;
/** How far a flight has come. Its delay is kept apart, in its estimates. */
export type Phase = (typeof PHASES)[number];

export const STATUSES = [...PHASES, "delayed"] as const;
export type Status = (typeof STATUSES)[number];

/** One physical flight: one take-off and one landing, under all its numbers. */
export type Flight = {
	id: string;
	/** Both are empty on a manual charter whose ticket gives no number. */
	carrierCode: string;
	number: string;
	/** The local date of the scheduled departure. */
	date: LocalDate;
	depAirportId: string;
	arrAirportId: string;
	/** Null where only an arrival board lists the flight. */
	schedDep: Instant | null;
	schedArr: Instant | null;
	estDep: Instant | null;
	estArr: Instant | null;
	actDep: Instant | null;
	actArr: Instant | null;
	boardingAt: Instant | null;
	gateClosesAt: Instant | null;
	terminal: string | null;
	gate: string | null;
	previousGate: string | null;
	desks: string | null;
	arrTerminal: string | null;
	arrGate: string | null;
	belt: string | null;
	phase: Phase;
	/** Derived from the phase and the delay by `statusOf`. */
	status: Status;
	divertedTo: string | null;
	/** A newer timetable no longer lists it. */
	withdrawn: boolean;
	isCharter: boolean;
	tourOperator: string | null;
	/** Other numbers it is sold under, such as "LH9355". */
	codeshares: string[];
	/** Airports that the same number calls at before this leg's origin, and after its destination, in order. */
	earlierStops: string[];
	laterStops: string[];
	source: "provider" | "manual";
	sample: boolean;
	/** A source has reported its status. Without that it is a timetable entry, and nothing may call it on time. */
	live: boolean;
	/** When these values were last confirmed. */
	lastPolledAt: Instant | null;
};

/** A flight whose departure time is known, as every trip's is. */
export type TimedFlight = Flight & { schedDep: Instant };

export const EVENT_TYPES = ["delay", "cancel", "gate_change", "terminal_change", "status", "schedule_change"] as const;

/** Values are instants for `delay` and `schedule_change`, and phases (or "withdrawn") for `cancel` and `status`. */
export type FlightEvent = {
	id: string;
	flightId: string;
	type: (typeof EVENT_TYPES)[number];
	oldValue: string | null;
	newValue: string;
	at: Instant;
};
