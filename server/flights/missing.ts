/* The flights that a source listed before and does not list now. */
import { setImmediate } from "node:timers/promises";

import { dropSource } from "@flight-planner/core/flights/merge";
import { isListedBy, markOfSource } from "@flight-planner/core/flights/report-text";
import type { Span } from "@flight-planner/core/flights/withdrawal";
import { sql } from "drizzle-orm";

import type { Context } from "../context";
import { queryRows } from "../db/database";
import { among } from "../tracking/bulk";

import type { BoardSpan } from "./coverage";
import { flights } from "./tables";
import type { Tally } from "./tally";
import { fedFlights } from "./transfer";
import { inTurn } from "./turn";
import { write } from "./writes";

/** A search that may bring more rows than this asks for a few boards at a time. */
const ROWS_A_QUERY = 20_000;
const BOARDS_A_QUERY = 10;
const FLIGHTS_A_STEP = 500;

export type Search = {
	source: string;
	/** Where the source had flights before this import. */
	boards: BoardSpan[];
	span: Span;
	seen: Tally;
	/** Numbers of rows that could not be read. */
	spared: Set<string>;
	limit: number;
};

export async function findMissing({ db }: Context, search: Search): Promise<string[]> {
	const { source, span, seen, spared, limit } = search;
	const boards = search.boards.filter(({ earliest, latest }) => earliest <= span.latest && latest >= span.earliest);
	const during = sql`between greatest(board.earliest, ${span.earliest}) and least(board.latest, ${span.latest})`;
	const origins = boards.filter(({ direction }) => direction === "departures").map(({ airportId }) => airportId);
	const enough = limit + seen.counts.flights;
	const together = enough > ROWS_A_QUERY ? BOARDS_A_QUERY : boards.length;
	const missing = new Set<string>();
	for (let at = 0; at < boards.length && missing.size < limit; at += together) {
		const rows = await queryRows<{ id: string; number: string; reports: string }>(
			db,
			sql`select id, carrier_code || number as number, reports
				from json_to_recordset(${JSON.stringify(boards.slice(at, at + together))}::json)
					as board("airportId" text, direction text, earliest timestamptz, latest timestamptz),
				lateral (
					select * from ${flights}
					where direction = 'departures' and dep_airport_id = "airportId" and sched_dep ${during}
					union all select * from ${flights}
					where direction = 'arrivals' and arr_airport_id = "airportId" and sched_arr ${during}
						and (sched_dep is null or dep_airport_id <> all(string_to_array(${origins.join()}, ',')))
					offset 0
				) flight
				where strpos(reports, ${markOfSource(source)}) > 0 and phase not in ('departed', 'landed', 'diverted')
				limit ${Number.isFinite(enough) ? enough : null}`,
		);
		for (const { id, number, reports } of rows)
			if (!seen.has(id) && !spared.has(number) && isListedBy(reports, source)) missing.add(id);
		await setImmediate();
	}
	return [...missing].slice(0, limit);
}

/** Takes the source off these flights, and gives how many that leaves withdrawn. */
export async function withdraw(ctx: Context, source: string, ids: string[], dryRun: boolean): Promise<number> {
	let withdrawn = 0;
	for (let at = 0; at < ids.length; at += FLIGHTS_A_STEP) {
		await inTurn(ctx, async (turn) => {
			const stored = await fedFlights(turn.tx, among(flights.id, ids.slice(at, at + FLIGHTS_A_STEP)));
			const changed = stored.map((was) => ({ was, flight: dropSource(was, source) }));
			withdrawn += changed.filter(({ was, flight }) => flight.withdrawn && !was.withdrawn).length;
			if (!dryRun) await write(ctx, turn, { changed });
		});
		await setImmediate();
	}
	return withdrawn;
}
