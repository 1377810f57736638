/* The flight feed: real flights from the store, and sample flights where no real source reaches. */
import type { BoardPage, Direction } from "@flight-planner/core/board/types";
import { boardTime } from "@flight-planner/core/board/window";
import type { Flight } from "@flight-planner/core/flights/types";
import { type Instant, type LocalDate, toInstant } from "@flight-planner/core/time/units";
import { and, eq } from "drizzle-orm";

import { listedOnBoard } from "../board/listed";
import { type BoardRequest, cursorOf } from "../board/request";
import type { Context } from "../context";
import type { Db } from "../db/database";
import {
	samplesOnBoard,
	samplesOnRoute,
	samplesWithNumber,
	sampleTimeMs,
	sampleWithId,
	showsSamples,
} from "../samples/feed";
import { outageSince, readOutage } from "../samples/state";
import { advanceSamples, storeSamples } from "../samples/stored";
import { flightOf } from "./rows";
import { listedOnRoute, listedWithNumber, type RouteDay } from "./search";
import { coverageOf, freshnessOf } from "./sources";
import { type FlightRow, flights } from "./tables";

export type Polled = { flight: Flight; available: boolean };
export type BoardState = Pick<BoardPage, "feed" | "updatedAt"> & { samples: boolean };

/** Every leg that leaves on that local date under this number, a codeshare or an alias. */
export async function getFlight(ctx: Context, carrierCode: string, number: string, date: LocalDate): Promise<Flight[]> {
	const real = await listedWithNumber(ctx.db, { carrierCode, number }, date);
	return real.length > 0 ? real : samplesWithNumber(ctx, { carrierCode, number }, date);
}

export async function findFlights(ctx: Context, route: RouteDay): Promise<Flight[]> {
	const real = await listedOnRoute(ctx.db, route);
	return real.length > 0 ? real : samplesOnRoute(ctx, route);
}

/** What stands behind a board. It is answered from memory. */
export async function boardState(ctx: Context, airportId: string, direction: Direction): Promise<BoardState> {
	const down = (await outageSince(ctx)) !== null;
	if (await showsSamples(ctx, airportId)) {
		return { feed: down ? "unavailable" : "sample", updatedAt: toInstant(await sampleTimeMs(ctx)), samples: true };
	}
	const { feed, updatedAt } = await coverageOf(ctx, airportId, direction);
	return { feed: down && feed !== "none" ? "unavailable" : feed, updatedAt, samples: false };
}

export async function readBoard(
	ctx: Context,
	request: BoardRequest,
	{ samples, feed, updatedAt }: BoardState,
): Promise<BoardPage> {
	// One flight past the limit shows whether another page follows.
	const wider = { ...request, limit: request.limit && request.limit + 1 };
	const found = await (samples ? samplesOnBoard(ctx, wider) : listedOnBoard(ctx.db, wider));
	const page = found.slice(0, request.limit);
	const last = found.length > page.length ? page.at(-1) : undefined;
	const next = last ? cursorOf([boardTime(last, request.direction) ?? request.from, last.id]) : null;
	return { flights: page, feed, updatedAt, next };
}

/** A whole window in one page. */
export async function getBoard(
	ctx: Context,
	airportId: string,
	from: Instant,
	to: Instant,
	direction: Direction = "departures",
): Promise<BoardPage> {
	return readBoard(ctx, { airportId, direction, from, to }, await boardState(ctx, airportId, direction));
}

/**
 * One poll of many flights, answered in their order. A flight that is not available keeps its last values. Only `db`
 * is used, so this may run in a transaction.
 */
export async function refreshFlights(ctx: Context, db: Db, rows: FlightRow[]): Promise<Polled[]> {
	const down = (await readOutage(ctx, db)) !== null;
	const advanced = down
		? []
		: await advanceSamples(
				ctx,
				db,
				rows.filter((row) => row.sample),
			);
	const samples = new Map(advanced.map((flight) => [flight.id, flight]));
	const freshness = await freshnessOf(
		ctx,
		db,
		rows.filter((row) => !row.sample && row.source === "provider"),
	);

	return rows.map((row) => {
		if (row.source === "manual") return { flight: flightOf(row), available: true };
		if (row.sample) return { flight: samples.get(row.id) ?? flightOf(row), available: samples.has(row.id) };
		const { available = true, confirmedAt = null } = freshness.get(row.id) ?? {};
		return {
			flight: flightOf({ ...row, lastPolledAt: confirmedAt ?? row.lastPolledAt }),
			available: available && !down,
		};
	});
}

async function feedRow(db: Db, flightId: string): Promise<FlightRow | undefined> {
	const [row] = await db
		.select()
		.from(flights)
		.where(and(eq(flights.id, flightId), eq(flights.source, "provider")));
	return row?.mergedInto ? feedRow(db, row.mergedInto) : row;
}

async function lookUp(ctx: Context, flightId: string): Promise<{ real?: FlightRow; sample?: Flight }> {
	const row = await feedRow(ctx.db, flightId);
	if (row && !row.sample) return { real: row };
	return { sample: await sampleWithId(ctx, flightId.toLowerCase(), { evenHidden: row !== undefined }) };
}

/** A flight of the feed, never a manual one. Reading stores nothing. */
export async function readFlight(ctx: Context, flightId: string): Promise<Flight | null> {
	const { real, sample } = await lookUp(ctx, flightId);
	return real ? flightOf(real) : (sample ?? null);
}

/** The row that a trip can point to, never a manual flight's. A sample is stored now. Call it outside any transaction. */
export async function storedFlight(ctx: Context, flightId: string): Promise<FlightRow | null> {
	const { real, sample } = await lookUp(ctx, flightId);
	return real ?? (await storeSamples(ctx.db, sample ? [sample] : []))[0] ?? null;
}
