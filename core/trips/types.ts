import type { Flight, FlightEvent, TimedFlight } from "../flights/types";
import type { Airline, Airport, CheckinOffsets, OffsetName } from "../reference/types";
import type { Instant } from "../time/units";

export const TRAVEL_MODES = ["taxi", "transit", "express_train"] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

/** What the traveller chose in the planner. */
export type LeaveChoice = {
	id: string;
	tripId: string;
	homeLat: number;
	homeLon: number;
	homeLabel: string | null;
	homeTimeZone: string | null;
	/** How far the door may be from a home known only by its city. */
	homeRadiusKm?: number;
	mode: TravelMode;
	/** The cautious estimate, or the traveller's own minutes. */
	travelMin: number;
	/** Null when `travelMin` is the traveller's own. */
	typicalMin: number | null;
	bufferMin: number;
	reminderSet: boolean;
};

export type LeaveTimes = {
	leaveAt: Instant;
	deskLeaveBy: Instant;
	/** The traveller needs the desk, and it closes too soon for `leaveAt`. */
	deskFirst: boolean;
	/** The time to act on: `deskLeaveBy` when `deskFirst`, else `leaveAt`. */
	leaveBy: Instant;
};

export type LeavePlan = LeaveChoice & LeaveTimes;

/** The traveller's own edits. Null follows the airline, their defaults or the fallback. */
export type TripOverrides = CheckinOffsets & { arriveBeforeMin: number | null };

/** Everything stored about a trip. `completeTrip` derives the rest, on the server and on the phone alike. */
export type TripFacts = {
	id: string;
	ownerId: string;
	flightId: string;
	groupId: string | null;
	hasCheckedBag: boolean;
	checkedIn: boolean;
	freeTimeMin: number;
	overrides: TripOverrides;
	flight: TimedFlight;
	/** The estimate has been 15 minutes or more late, and the delay was not withdrawn since. */
	delayConfirmed: boolean;
	depAirport: Airport;
	arrAirport: Airport;
	airline: Airline | null;
	leavePlan: LeaveChoice | null;
	/** Newest first. */
	events: FlightEvent[];
	/** The feed is down, so `flight` holds the last known values, as of its `lastPolledAt`. */
	statusUnavailable: boolean;
	/** A manual flight that this traveller made, and so may edit. */
	flightEditable: boolean;
	/** The feed's flight that this manual one appears to be. */
	linkOffer: Flight | null;
};

/** `typical` is a fallback or an unverified airline value. */
export type OffsetOrigin = "trip" | "airline" | "settings" | "typical";

/** The online window is null on a charter for which nobody has given one. */
export type Timers = {
	onlineOpen: Instant | null;
	onlineClose: Instant | null;
	airportOpen: Instant;
	airportClose: Instant;
};

/** The offsets in force, and where each came from. */
export type Windows = {
	onlineCheckinOpenH: number | null;
	onlineCheckinCloseH: number | null;
	airportCheckinOpenMin: number;
	airportCheckinCloseMin: number;
	arriveBeforeMin: number;
	offsetOrigins: Record<OffsetName, OffsetOrigin>;
	timers: Timers;
};

export type Trip = Omit<TripFacts, "leavePlan"> & Windows & { isInternational: boolean; leavePlan: LeavePlan | null };
