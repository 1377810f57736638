import { directory } from "@flight-planner/core/reference/bundled";
import type { Airport } from "@flight-planner/core/reference/types";

import { Refusal } from "../http/refusal";

/** The airport with this id, IATA, ICAO or former code. */
export function requireAirport(code: string): Airport {
	const airport = directory.airport(code);
	if (!airport) throw new Refusal(404, "unknown_airport", `No airport has the code ${code.slice(0, 8)}`);
	return airport;
}
