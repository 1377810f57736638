/* The flights that a source listed before and does not list now. */
import { setImmediate } from "node:timers/promises";

import { dropSource } from "@flight-planner/core/flights/merge";
import { isListedBy, markOfSource } from "@flight-planner/core/flights/report-text";
import type { Span } from "@flight-planner/core/flights/withdrawal";
import { sql } from "drizzle-orm";

import type { Context } from "../context";
import { queryRows } from "../db/database";
import { among } from "../tracking/bulk";
import { fedFlights } from "./candidates";
import type { BoardSpan } from "./coverage";
import { flights } from "./tables";
import { inTurn, write } from "./writes";

const BOARDS_A_QUERY = 20;
const FLIGHTS_A_STEP = 500;

export type Search = {
	source: string;
	/** Where the source had flights before this import. */
	boards: BoardSpan[];
	span: Span;
	seen: ReadonlyMap<string, unknown>;
	/** Numbers of rows that could not be read. */
	spared: Set<string>;
	limit: number;
};

export async function findMissing({ db }: Context, search: Search): Promise<string[]> {
	const { source, span, seen, spared, limit } = search;
	const boards = search.boards.filter(({ earliest, latest }) => earliest <= span.latest && latest >= span.earliest);
	const during = sql`between greatest(board.earliest, ${span.earliest}) and least(board.latest, ${span.latest})`;
	const missing = new Set<string>();
	for (let at = 0; at < boards.length && missing.size < limit; at += BOARDS_A_QUERY) {
		const rows = await queryRows<{ id: string; number: string; reports: string }>(
			db,
			sql`select id, carrier_code || number as number, reports
				from json_to_recordset(${JSON.stringify(boards.slice(at, at + BOARDS_A_QUERY))}::json)
					as board("airportId" text, direction text, earliest timestamptz, latest timestamptz),
				lateral (
					select * from ${flights}
					where direction = 'departures' and dep_airport_id = "airportId" and sched_dep ${during}
					union all select * from ${flights}
					where direction = 'arrivals' and arr_airport_id = "airportId" and sched_arr ${during}
					offset 0
				) flight
				where strpos(reports, ${markOfSource(source)}) > 0 and phase not in ('departed', 'landed', 'diverted')
				limit ${Number.isFinite(limit) ? 2 * (limit + seen.size) : null}`,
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
		await inTurn(ctx, async (tx) => {
			const stored = await fedFlights(tx, among(flights.id, ids.slice(at, at + FLIGHTS_A_STEP)));
			const changed = stored.map((was) => ({ was, flight: dropSource(was, source) }));
			withdrawn += changed.filter(({ was, flight }) => flight.withdrawn && !was.withdrawn).length;
			if (!dryRun) await write(ctx, tx, { changed });
		});
		await setImmediate();
	}
	return withdrawn;
}
