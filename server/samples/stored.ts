/* A sample gets a row among the flights only once somebody tracks it. The row is never listed. */
import type { Flight } from "@flight-planner/core/flights/types";
import { getTableColumns, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";

import type { Context } from "../context";
import type { Db } from "../db/database";
import { type FlightRow, flights } from "../flights/tables";
import { legWithId } from "./ids";
import { sampleFlight } from "./progress";
import { readScripts } from "./state";
import { sampleWorld } from "./world";

/** Keeps a statement under the limit of 32,767 parameters. */
const ROWS_PER_STATEMENT = 500;
const TAKE_NEW_VALUES = Object.fromEntries(
	Object.keys(getTableColumns(flights))
		.filter((name) => name !== "id")
		.map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]),
);

export async function storeSamples(db: Db, samples: Flight[]): Promise<FlightRow[]> {
	const rows = samples
		.map(({ status, ...flight }) => ({ ...flight, listed: false, editorId: null }))
		.sort((a, b) => (a.id < b.id ? -1 : 1));
	for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
		await db
			.insert(flights)
			.values(rows.slice(start, start + ROWS_PER_STATEMENT))
			.onConflictDoUpdate({ target: flights.id, set: TAKE_NEW_VALUES });
	}
	return rows;
}

/** Brings stored samples up to the clock. One that the world no longer has is left out. */
export async function advanceSamples(ctx: Context, db: Db, rows: FlightRow[]): Promise<Flight[]> {
	if (!ctx.config.samples || rows.length === 0) return [];
	const world = await sampleWorld();
	const scripts = await readScripts(db);
	const samples = rows.flatMap(({ id }) => {
		const leg = legWithId(world, id);
		return leg ? sampleFlight(leg, ctx.clock.ms(), scripts.get(id)) : [];
	});
	await storeSamples(db, samples);
	return samples;
}
