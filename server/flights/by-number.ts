import { compactNumber, type FlightNumber } from "@flight-planner/core/flights/numbers";
import { type SQL, sql } from "drizzle-orm";

import { flights, numberLinks } from "./tables";

/** The condition for flights that go by this number: their own, a codeshare or an alias. Add one on `date`. */
export function goesBy(wanted: FlightNumber): SQL {
	const compact = compactNumber(wanted);
	return sql`((${flights.carrierCode}, ${flights.number}) in (
			select ${wanted.carrierCode}::text, ${wanted.number}::text
			union select link.carrier_code, link.number from ${numberLinks} link where link.other_number = ${compact}
		) and ${compact} = any(${flights.codeshares} || ${flights.aliases} || (${flights.carrierCode} || ${flights.number})))`;
}
