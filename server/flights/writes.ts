/* Stores what an import has worked out, and tells the boards and the tracking worker. */
import { looksAlike } from "@flight-planner/core/flights/merge";
import { compactNumber } from "@flight-planner/core/flights/numbers";
import type { FedFlight } from "@flight-planner/core/flights/report";
import { packReports } from "@flight-planner/core/flights/report-text";
import { sql } from "drizzle-orm";

import { type Context, perServer } from "../context";
import type { Db } from "../db/database";
import { insertMany, updateMany } from "../tracking/bulk";
import { markDue } from "../tracking/watches";
import { moveTrips } from "../trips/moves";
import { flights, numberLinks } from "./tables";

const STORE_LOCK = 7_431_002;
/** More changes than this are announced by airport alone. */
const MAX_NAMED_FLIGHTS = 1000;

export type Change = { was: FedFlight; flight: FedFlight };
export type Writes = { added?: FedFlight[]; changed?: Change[]; merged?: { was: FedFlight; into: string }[] };

const queue = perServer(() => ({ last: Promise.resolve() as Promise<unknown> }));

/**
 * A transaction in which nobody else changes the feed's flights, in this process or another. Waiting here and not in
 * the database leaves its connections to the boards.
 */
export function inTurn<Result>(ctx: Context, work: (tx: Db) => Promise<Result>): Promise<Result> {
	const turn = queue(ctx).last.then(() =>
		ctx.db.transaction(async (tx) => {
			await tx.execute(sql`select pg_advisory_xact_lock(${STORE_LOCK})`);
			return work(tx);
		}),
	);
	queue(ctx).last = turn.catch(() => undefined);
	return turn;
}

const rowOf = (flight: FedFlight) => ({ ...flight, source: "provider" as const, reports: packReports(flight) });

async function linkNumbers(tx: Db, stored: FedFlight[]): Promise<void> {
	const links = new Map<string, string[]>();
	for (const flight of stored) {
		if (flight.codeshares.length + flight.aliases.length === 0) continue;
		for (const other of [...flight.codeshares, ...flight.aliases])
			links.set(`${other} ${compactNumber(flight)}`, [other, flight.carrierCode, flight.number]);
	}
	if (links.size === 0) return;
	await tx.execute(sql`
		insert into ${numberLinks} (other_number, carrier_code, number)
		select value->>0, value->>1, value->>2 from json_array_elements(${JSON.stringify([...links.values()])}::json)
		on conflict do nothing`);
}

function boardNews(shown: FedFlight[]): Set<string> {
	const news = new Set<string>();
	for (const { id, depAirportId, arrAirportId } of shown) {
		const suffix = shown.length > MAX_NAMED_FLIGHTS ? "" : `:${id}`;
		news.add(depAirportId + suffix).add(arrAirportId + suffix);
	}
	return news;
}

export async function write(ctx: Context, tx: Db, { added = [], changed = [], merged = [] }: Writes): Promise<void> {
	const updated = changed.map(({ flight }) => flight);
	await insertMany(tx, flights, added.map(rowOf));
	await updateMany(tx, flights, "id", updated.map(rowOf));
	await linkNumbers(tx, [...added, ...updated]);
	for (const { was, into } of merged) {
		// Also moves on whatever pointed at this flight, so that `mergedInto` is always one hop.
		await tx
			.update(flights)
			.set({ listed: false, reports: null, mergedInto: into })
			.where(sql`${flights.id} = ${was.id} or ${flights.mergedInto} = ${was.id}`);
		await moveTrips(ctx, tx, was.id, into);
	}
	const visible = changed.filter(({ was, flight }) => !looksAlike(was, flight));
	await markDue(
		ctx,
		tx,
		visible.map(({ flight }) => flight.id),
	);
	const rerouted = visible.filter(({ was, flight }) => was.arrAirportId !== flight.arrAirportId);
	const shown = [...added, ...visible.map(({ flight }) => flight), ...[...rerouted, ...merged].map(({ was }) => was)];
	await ctx.bus.publish(tx, "boards", boardNews(shown));
}
