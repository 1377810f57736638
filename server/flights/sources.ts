/* Whether each source works, and which boards it stands behind. */
import type { Direction, FeedState } from "@flight-planner/core/board/types";
import { groupBy } from "@flight-planner/core/flights/group-by";
import { sourcesBehind } from "@flight-planner/core/flights/report-text";
import type { Instant } from "@flight-planner/core/time/units";
import { sql } from "drizzle-orm";

import { type Context, perServer } from "../context";
import type { Db } from "../db/database";
import { coverage, type FlightRow, sources } from "./tables";

type Health = typeof sources.$inferSelect;
export type Coverage = { feed: Exclude<FeedState, "sample">; updatedAt: Instant | null };
export type Freshness = { available: boolean; confirmedAt: Instant | null };
export type SourceSummary = Health & {
	live: boolean;
	/** The first and last scheduled time that it has given. */
	earliest: Instant | null;
	latest: Instant | null;
	/** The airports whose boards it fills. */
	departures: string[];
	arrivals: string[];
};

/** Sent on the bus in place of a source's name, which `encodeURIComponent` never turns into this. */
export const COVERAGE_CHANGED = "+coverage";

const newest = (times: (Instant | null | undefined)[]): Instant | null =>
	times.reduce<Instant | null>((latest, time) => (time && (!latest || time > latest) ? time : latest), null);

const readHealth = async (db: Db) => new Map((await db.select().from(sources)).map((row) => [row.name, row]));
const readBoards = async (db: Db) =>
	groupBy(await db.select().from(coverage), ({ airportId, direction }) => `${airportId} ${direction}`);

function remembered<Value>(read: () => Promise<Value>) {
	let kept: Promise<Value> | null = null;
	const forget = () => void (kept = null);
	const get = () =>
		(kept ??= read().catch((error: unknown) => {
			forget();
			throw error;
		}));
	return { get, forget };
}

export const sourceCache = perServer(({ db, bus }) => {
	const health = remembered(() => readHealth(db));
	const boards = remembered(() => readBoards(db));
	bus.subscribe("sources", (items) => (items.includes(COVERAGE_CHANGED) ? boards : health).forget());
	bus.onGap(() => [health, boards].forEach(({ forget }) => forget()));
	return { health, boards };
});

async function save(ctx: Context, name: string, values: Partial<Health>): Promise<void> {
	const stillFailing = values.problem && {
		failingSince: sql`coalesce(${sources.failingSince}, ${values.failingSince})`,
	};
	await ctx.db
		.insert(sources)
		.values({ name, ...values })
		.onConflictDoUpdate({ target: sources.name, set: { ...values, ...stillFailing } });
	await ctx.bus.publish(ctx.db, "sources", [encodeURIComponent(name)]);
}

const working = (now: Instant) => ({ problem: null, failingSince: null, confirmedAt: now });

/** Records that a polled source answered, or why it did not. Its flights keep their values either way. */
export async function markSource(ctx: Context, name: string, problem: string | null): Promise<void> {
	const now = ctx.clock.now();
	await save(ctx, name, problem === null ? working(now) : { problem, failingSince: now });
	await ctx.bus.settle();
}

export const markImported = (ctx: Context, name: string, importedAt: Instant, flights: number): Promise<void> =>
	save(ctx, name, { ...working(importedAt), importedAt, flights });

export async function listSources({ db }: Context): Promise<SourceSummary[]> {
	const covered = groupBy(await db.select().from(coverage).orderBy(coverage.airportId), ({ source }) => source);
	return (await db.select().from(sources).orderBy(sources.name)).map((health) => {
		const boards = covered.get(health.name) ?? [];
		const airports = (wanted: Direction) =>
			boards.filter(({ direction }) => direction === wanted).map(({ airportId }) => airportId);
		return {
			...health,
			live: boards.some(({ live }) => live),
			earliest: boards.map(({ earliest }) => earliest).sort()[0] ?? null,
			latest: newest(boards.map(({ latest }) => latest)),
			departures: airports("departures"),
			arrivals: airports("arrivals"),
		};
	});
}

/** What stands behind a board. Where live sources do, a timetable does not make up for their failure. */
export async function coverageOf(ctx: Context, airportId: string, direction: Direction): Promise<Coverage> {
	const cache = sourceCache(ctx);
	const covering = (await cache.boards.get()).get(`${airportId} ${direction}`);
	if (!covering) return { feed: "none", updatedAt: null };
	const health = await cache.health.get();
	const live = covering.some((board) => board.live);
	const behind = covering.filter((board) => board.live === live).map(({ source }) => health.get(source));
	const updatedAt = newest(behind.map((source) => source?.confirmedAt));
	if (behind.every((source) => source?.problem)) return { feed: "unavailable", updatedAt };
	return { feed: live ? "live" : "schedule", updatedAt };
}

/** Whether each flight's sources work, and when one last vouched for it. Uses only the `db` given. */
export async function freshnessOf(_ctx: Context, db: Db, rows: FlightRow[]): Promise<Map<string, Freshness>> {
	const health = rows.some(({ reports }) => reports) ? await readHealth(db) : new Map<string, Health>();
	return new Map(
		rows.map((row) => {
			const { id, reports, lastPolledAt } = row;
			const behind = (reports ? sourcesBehind(reports, { aliases: [], ...row }) : []).map((name) => health.get(name));
			// "Not modified" vouches only for the flights that the source's last reply held.
			const vouching = behind.filter(
				(source) => source?.importedAt && lastPolledAt && source.importedAt <= lastPolledAt,
			);
			const available = behind.length === 0 || behind.some((source) => !source?.problem);
			return [id, { available, confirmedAt: newest([lastPolledAt, ...vouching.map((source) => source?.confirmedAt)]) }];
		}),
	);
}
