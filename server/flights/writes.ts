/* Stores what an import has worked out, and tells the boards and the tracking worker. */
import { looksAlike } from "@flight-planner/core/flights/merge";
import { compactNumber } from "@flight-planner/core/flights/numbers";
import type { FedFlight } from "@flight-planner/core/flights/report";

import { sql } from "drizzle-orm";

import type { Context } from "../context";
import type { Db } from "../db/database";
import { updateMany } from "../tracking/bulk";
import { markDue } from "../tracking/watches";
import { moveTrips } from "../trips/moves";
import { flights, numberLinks } from "./tables";
import { COPY_TARGET, copyText, rowOf } from "./transfer";
import type { Turn } from "./turn";

/** More changes than this are announced by airport alone. */
const MAX_NAMED_FLIGHTS = 1000;

export type Change = { was: FedFlight; flight: FedFlight };
export type Writes = {
	added?: FedFlight[];
	/** `copyText(added)`, where that was made ahead. */
	addedText?: Buffer<ArrayBuffer>[];
	changed?: Change[];
	merged?: { was: FedFlight; into: string }[];
};

async function linkNumbers(db: Db, stored: FedFlight[]): Promise<void> {
	const links = new Map<string, string[]>();
	for (const flight of stored) {
		if (flight.codeshares.length + flight.aliases.length === 0) continue;
		for (const other of [...flight.codeshares, ...flight.aliases])
			links.set(`${other} ${compactNumber(flight)}`, [other, flight.carrierCode, flight.number]);
	}
	if (links.size === 0) return;
	await db.execute(sql`
		insert into ${numberLinks} (other_number, carrier_code, number)
		select value->>0, value->>1, value->>2 from json_array_elements(${JSON.stringify([...links.values()])}::json)
		on conflict do nothing`);
}

function boardNews(shown: FedFlight[]): Set<string> {
	const news = new Set<string>();
	for (const { id, depAirportId, arrAirportId } of shown) {
		if (shown.length > MAX_NAMED_FLIGHTS) news.add(depAirportId).add(arrAirportId);
		else news.add(`${depAirportId}:${id}`).add(`${arrAirportId}:${id}`);
	}
	return news;
}

export async function write(ctx: Context, { tx, copy }: Turn, writes: Writes, onSent?: () => void): Promise<void> {
	const { added = [], addedText, changed = [], merged = [] } = writes;
	const updated = changed.map(({ flight }) => flight);
	// Pieces that commit on their own must not be left without their links by a crash.
	const inPieces = addedText && addedText.length > 1;
	await linkNumbers(inPieces ? ctx.db : tx, [...added, ...updated]);
	if (added.length > 0) await copy(COPY_TARGET, addedText ?? copyText(added), onSent);
	await updateMany(tx, flights, "id", updated.map(rowOf));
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
