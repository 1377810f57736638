import type { Flight } from "@flight-planner/core/flights/types";
import { directory } from "@flight-planner/core/reference/bundled";
import { linkOfferFor } from "@flight-planner/core/trips/link-offer";
import { and, eq, or, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import type { Db } from "../db/database";
import { flightOf } from "../flights/rows";
import { type FlightRow, flights } from "../flights/tables";
import { among } from "../tracking/bulk";

const manual = alias(flights, "manual");

/** For the manual ones among these flights, the feed's flight that each appears to be. One query. */
export async function linkOffers(db: Db, rows: FlightRow[]): Promise<Map<string, Flight | null>> {
	const manuals = rows.filter(({ source }) => source === "manual");
	if (manuals.length === 0) return new Map();

	const sameNumber = and(eq(flights.carrierCode, manual.carrierCode), eq(flights.number, manual.number));
	// The bounds on the time add nothing to the date but the use of an index.
	const sameDayAndAlike = sql`(
		${flights.schedDep} between ${manual.schedDep} - interval '25 hours' and ${manual.schedDep} + interval '25 hours'
		and (${manual.arrAirportId} = any(${flights.laterStops} || ${flights.arrAirportId})
			or ${manual.carrierCode} || ${manual.number} = any(${flights.codeshares})))`;
	const found = await db
		.select({ manualId: manual.id, row: flights })
		.from(manual)
		.innerJoin(
			flights,
			and(
				eq(flights.depAirportId, manual.depAirportId),
				eq(flights.date, manual.date),
				or(sameNumber, sameDayAndAlike),
			),
		)
		.where(
			and(
				among(
					manual.id,
					manuals.map(({ id }) => id),
				),
				eq(flights.listed, true),
			),
		);

	const candidates = new Map(manuals.map(({ id }): [string, Flight[]] => [id, []]));
	for (const { manualId, row } of found) candidates.get(manualId)?.push(flightOf(row));
	return new Map(manuals.map((row) => [row.id, linkOfferFor(flightOf(row), candidates.get(row.id) ?? [], directory)]));
}
