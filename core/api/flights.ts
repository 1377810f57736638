import { z } from "zod";

import type { Flight } from "../flights/types";
import { airportCode, localDate } from "./fields";

/** A flight number in `q`, or a route in `from` and `to`. The date is the local date of departure. */
export const flightSearch = z.object({
	q: z.string().max(40).optional(),
	from: airportCode.optional(),
	to: airportCode.optional(),
	date: localDate,
});
export type FlightSearch = z.input<typeof flightSearch>;

export type FoundFlights = { flights: Flight[] };
