import { compactNumber, type FlightNumber } from "@flight-planner/core/flights/numbers";
import type { Flight } from "@flight-planner/core/flights/types";
import type { LocalDate } from "@flight-planner/core/time/units";
import { and, arrayContains, eq, or, type SQL } from "drizzle-orm";

import type { Db } from "../db/database";
import { flightOf } from "./rows";
import { flights } from "./tables";

export type RouteDay = { from: string; to: string; date: LocalDate };

async function listedOn(db: Db, date: LocalDate, which: SQL | undefined): Promise<Flight[]> {
	const rows = await db
		.select()
		.from(flights)
		.where(and(eq(flights.listed, true), eq(flights.date, date), which))
		.orderBy(flights.schedDep, flights.schedArr, flights.id);
	return rows.map(flightOf);
}

/** Every real leg that is flown or sold under this number. */
export const listedWithNumber = (db: Db, wanted: FlightNumber, date: LocalDate): Promise<Flight[]> =>
	listedOn(
		db,
		date,
		or(
			and(eq(flights.carrierCode, wanted.carrierCode), eq(flights.number, wanted.number)),
			arrayContains(flights.codeshares, [compactNumber(wanted)]),
		),
	);

export const listedOnRoute = (db: Db, { from, to, date }: RouteDay): Promise<Flight[]> =>
	listedOn(db, date, and(eq(flights.depAirportId, from), eq(flights.arrAirportId, to)));
