/* Turns to fetch. They go by the database's real clock: a feed's pace does not follow the demo clock. */
import { randomUUID } from "node:crypto";

import { and, eq, lte, ne, sql } from "drizzle-orm";

import { digest } from "../../auth/secrets";
import type { Db } from "../../db/database";
import { feedPolls } from "../tables";
import type { Source } from "./feeds-file";

/** A claim is renewed while its fetch runs, so this is how long a killed process holds a source up. */
export const CLAIM_SECONDS = 30;

export type Claim = typeof feedPolls.$inferSelect;
export type Outcome = Partial<Pick<Claim, "failures" | "etag" | "lastModified">>;

const inSeconds = (seconds: number) => sql`now() + make_interval(secs => ${seconds})`;
const held = ({ source, claim }: Claim) => and(eq(feedPolls.source, source), eq(feedPolls.claim, claim ?? ""));

export async function enrol(db: Db, source: Source): Promise<void> {
	const settings = digest(JSON.stringify(source));
	const fresh = { settings, dueAt: inSeconds(-1), claim: null, failures: 0, etag: null, lastModified: null };
	await db
		.insert(feedPolls)
		.values({ source: source.options.source, ...fresh })
		.onConflictDoUpdate({ target: feedPolls.source, set: fresh, setWhere: ne(feedPolls.settings, settings) });
}

export async function claimIfDue(db: Db, source: string): Promise<Claim | undefined> {
	const [claim] = await db
		.update(feedPolls)
		.set({ claim: randomUUID(), dueAt: inSeconds(CLAIM_SECONDS) })
		.where(and(eq(feedPolls.source, source), lte(feedPolls.dueAt, sql`now()`)))
		.returning();
	return claim;
}

export async function renew(db: Db, claim: Claim): Promise<void> {
	await db
		.update(feedPolls)
		.set({ dueAt: inSeconds(CLAIM_SECONDS) })
		.where(held(claim));
}

export async function release(db: Db, claim: Claim, waitSeconds: number, outcome: Outcome = {}): Promise<void> {
	await db
		.update(feedPolls)
		.set({ ...outcome, claim: null, dueAt: inSeconds(waitSeconds) })
		.where(held(claim));
}
