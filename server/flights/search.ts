import { type FlightNumber, type NumberProblem, parseFlightNumber } from "@flight-planner/core/flights/numbers";
import type { Flight } from "@flight-planner/core/flights/types";
import { directory } from "@flight-planner/core/reference/bundled";
import type { LocalDate } from "@flight-planner/core/time/units";
import { and, eq, type SQL } from "drizzle-orm";

import type { Db } from "../db/database";
import { Refusal } from "../http/refusal";
import { goesBy } from "./by-number";
import { flightOf } from "./rows";
import { flights } from "./tables";

export type RouteDay = { from: string; to: string; date: LocalDate };

const NUMBER_PROBLEMS: Record<NumberProblem, string> = {
	airline_missing: "The airline code is missing. Put it before the digits, as in LH 400.",
	bad_flight_number: "A flight number is an airline code and up to four digits, as in LH 400.",
};

export function requireNumber(text: string): FlightNumber {
	const parsed = parseFlightNumber(text, directory);
	if (typeof parsed === "string") throw new Refusal(400, parsed, NUMBER_PROBLEMS[parsed]);
	return parsed;
}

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
	listedOn(db, date, goesBy(wanted));

export const listedOnRoute = (db: Db, { from, to, date }: RouteDay): Promise<Flight[]> =>
	listedOn(db, date, and(eq(flights.depAirportId, from), eq(flights.arrAirportId, to)));
