import { z } from "zod";

import { MAX_ADDRESS_LENGTH, MAX_HOME_RADIUS_KM } from "../travel/limits";
import { airportCode, instant, latitude, longitude, text } from "./fields";

/** A place's `radiusKm`, as `POST /places` gave it. */
export const homeRadiusKm = z.number().min(0).max(MAX_HOME_RADIUS_KM);

export const travelQuery = z.strictObject({
	airport: airportCode,
	lat: latitude,
	lon: longitude,
	radiusKm: homeRadiusKm.optional(),
	arriveBy: instant,
});
export type TravelQuery = z.input<typeof travelQuery>;

export const placeQuery = z.strictObject({
	address: text(MAX_ADDRESS_LENGTH).min(1),
	/** Places near it come first. */
	airport: airportCode,
});
export type PlaceQuery = z.input<typeof placeQuery>;
