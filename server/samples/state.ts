/* What the operator has done to a demo server. It is stored, so it holds in every process and after a restart. */
import { type Instant, SECOND, toInstant, toMs } from "@flight-planner/core/time/units";
import { eq } from "drizzle-orm";

import { type Context, perServer } from "../context";
import type { Db } from "../db/database";
import { COVERAGE_CHANGED } from "../flights/sources";
import type { ScriptStep } from "./progress";
import { demoState, sampleSteps } from "./tables";

/** Sent on the bus in place of a source's name when the operator takes the feed down or brings it up. */
export const OUTAGE_CHANGED = "+outage";

/** Whether this `sources` news can change which samples show, or how. One source's health cannot. */
export const movesSamples = (items: string[]): boolean =>
	items.includes(OUTAGE_CHANGED) || items.includes(COVERAGE_CHANGED);

export type Scripts = Map<string, ScriptStep[]>;

/** By flight id. */
export async function readScripts(db: Db): Promise<Scripts> {
	const scripts: Scripts = new Map();
	const steps = await db.select().from(sampleSteps).where(eq(sampleSteps.held, false)).orderBy(sampleSteps.id);
	for (const step of steps) scripts.set(step.flightId, [...(scripts.get(step.flightId) ?? []), step]);
	return scripts;
}

export async function saveState(db: Db, values: Partial<typeof demoState.$inferInsert>): Promise<void> {
	await db.insert(demoState).values(values).onConflictDoUpdate({ target: demoState.only, set: values });
}

/** Since when the operator has had the feed down, or null. */
export async function readOutage({ config }: Context, db: Db): Promise<Instant | null> {
	if (config.MODE !== "demo") return null;
	const [state] = await db.select().from(demoState);
	return state?.feedDownSince ?? null;
}

const remembered = perServer((ctx) => {
	const memory: { outage?: Promise<Instant | null> } = {};
	const forget = () => (memory.outage = undefined);
	ctx.bus.subscribe("sources", (items) => items.includes(OUTAGE_CHANGED) && forget());
	ctx.bus.onGap(forget);
	return memory;
});

/** `readOutage` from memory. Not for use inside a transaction. */
export function outageSince(ctx: Context): Promise<Instant | null> {
	const memory = remembered(ctx);
	return (memory.outage ??= readOutage(ctx, ctx.db).catch((error: unknown) => {
		memory.outage = undefined;
		throw error;
	}));
}

export const keepClock = (db: Db, now: Instant): Promise<void> =>
	saveState(db, { clockOffsetMs: toMs(now) - Date.now() });

/** False if it was never set. */
async function readClock({ db, clock }: Context): Promise<boolean> {
	const [state] = await db.select().from(demoState);
	if (state?.clockOffsetMs) clock.set(toInstant(Date.now() + state.clockOffsetMs));
	return Boolean(state?.clockOffsetMs);
}

/** Puts the clock where it was last set: now, unless whoever started the server has set it, and after missed news. */
export async function restoreClock(ctx: Context): Promise<void> {
	const isMoved = () => Math.abs(ctx.clock.ms() - Date.now()) > SECOND;
	ctx.bus.onGap(() => readClock(ctx));
	if (!isMoved() && (await readClock(ctx)) && isMoved()) {
		ctx.log.warn(`The demo clock is set to ${ctx.clock.now()}. "demo clock now" puts it back.`);
	}
}
