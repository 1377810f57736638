/* The flight feed: real flights from the store, and sample flights where no real source reaches. */
import type { BoardPage, Direction } from "@flight-planner/core/board/types";
import type { Flight } from "@flight-planner/core/flights/types";
import type { Instant, LocalDate } from "@flight-planner/core/time/units";
import { and, eq } from "drizzle-orm";

import { listedOnBoard } from "../board/listed";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { flightOf } from "./rows";
import { listedOnRoute, listedWithNumber, type RouteDay } from "./search";
import { type FlightRow, flights } from "./tables";

export type Polled = { flight: Flight; available: boolean };

export const getFlight = (ctx: Context, carrierCode: string, number: string, date: LocalDate): Promise<Flight[]> =>
	listedWithNumber(ctx.db, { carrierCode, number }, date);

export const findFlights = (ctx: Context, route: RouteDay): Promise<Flight[]> => listedOnRoute(ctx.db, route);

export async function getBoard(
	ctx: Context,
	airportId: string,
	from: Instant,
	to: Instant,
	direction: Direction = "departures",
): Promise<BoardPage> {
	return {
		flights: await listedOnBoard(ctx.db, { airportId, direction, from, to }),
		feed: "live",
		updatedAt: null,
		next: null,
	};
}

export async function refreshFlights(ctx: Context, db: Db, rows: FlightRow[]): Promise<Polled[]> {
	return rows.map((row) => ({ flight: flightOf(row), available: true }));
}

export async function storedFlight(ctx: Context, flightId: string): Promise<FlightRow | null> {
	const [row] = await ctx.db
		.select()
		.from(flights)
		.where(and(eq(flights.id, flightId), eq(flights.source, "provider")));
	return row ?? null;
}
