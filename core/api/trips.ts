import { z } from "zod";

import { RANGES } from "../trips/ranges";
import { TRAVEL_MODES } from "../trips/types";
import {
	airportCode,
	checkinOffsets,
	id,
	instant,
	latitude,
	localDate,
	localTime,
	longitude,
	ranged,
	text,
} from "./fields";
import { homeRadiusKm } from "./travel";

/** A flight as its ticket gives it. Times are local at their airports. */
export const manualFlight = z.strictObject({
	flightNumber: text(16).optional(),
	date: localDate,
	from: airportCode,
	to: airportCode,
	departure: localTime,
	/** Which one is meant on the night when the clocks show `departure` twice. */
	occurrence: z.enum(["first", "second"]).optional(),
	arrival: localTime.optional(),
	isCharter: z.boolean().default(true),
	tourOperator: text(80).optional(),
	terminal: text(12).optional(),
	gate: text(12).optional(),
});
export type ManualFlight = z.input<typeof manualFlight>;

export const newTrip = z
	.strictObject({
		/** The app makes the id, so that edits queued offline can name the trip. */
		id: id.optional(),
		flightId: id.optional(),
		manual: manualFlight.optional(),
		/** Needed where the feed knows only the flight's arrival. */
		schedDep: instant.optional(),
		hasCheckedBag: z.boolean().default(true),
	})
	.refine((trip) => !trip.flightId !== !trip.manual, "Give either flightId or manual");
export type NewTrip = z.input<typeof newTrip>;

/** Null resets an offset. */
export const tripPatch = z
	.strictObject({
		...checkinOffsets,
		arriveBeforeMin: ranged(RANGES.arriveBeforeMin).nullable(),
		freeTimeMin: ranged(RANGES.freeTimeMin),
		hasCheckedBag: z.boolean(),
		checkedIn: z.boolean(),
	})
	.partial();
export type TripPatch = z.input<typeof tripPatch>;

export const tripLink = z.strictObject({ flightId: id });

export const leavePlanInput = z.strictObject({
	homeLat: latitude,
	homeLon: longitude,
	homeLabel: text(200).nullish(),
	homeRadiusKm: homeRadiusKm.optional(),
	mode: z.enum(TRAVEL_MODES),
	bufferMin: ranged(RANGES.bufferMin),
	/** Left out, the server estimates it. */
	travelMin: ranged(RANGES.travelMin).optional(),
	/** Sent with a `travelMin` that came from `POST /travel`; absent with the traveller's own minutes. */
	typicalMin: ranged(RANGES.travelMin).nullish(),
	reminderSet: z.boolean().default(true),
});
export type LeavePlanInput = z.input<typeof leavePlanInput>;
