import { DAY, toInstant, toMs } from "@flight-planner/core/time/units";
import { and, eq, gt, lt, type SQL } from "drizzle-orm";

import type { Context } from "../context";
import type { Db } from "../db/database";
import { digest, newSecret } from "./secrets";
import { sessions } from "./tables";

/** Longer than flights are booked ahead, so that someone who adds one and closes the app still gets its alerts. */
const IDLE_LIFETIME_MS = 400 * DAY;

export type Session = { id: string; userId: string };

export async function startSession({ db, clock }: Context, userId: string): Promise<string> {
	const token = newSecret();
	await db
		.insert(sessions)
		.values({ userId, tokenHash: digest(token), expiresAt: toInstant(clock.ms() + IDLE_LIFETIME_MS) });
	return token;
}

/** Using a sign-in extends it. */
export async function findSession({ db, clock }: Context, token: string): Promise<Session | null> {
	if (!token) return null;
	const [row] = await db
		.select()
		.from(sessions)
		.where(and(eq(sessions.tokenHash, digest(token)), gt(sessions.expiresAt, clock.now())));
	if (!row) return null;
	const renewed = clock.ms() + IDLE_LIFETIME_MS;
	if (renewed - toMs(row.expiresAt) > DAY) {
		await db
			.update(sessions)
			.set({ expiresAt: toInstant(renewed) })
			.where(eq(sessions.id, row.id));
	}
	return { id: row.id, userId: row.userId };
}

/** Their push tokens go with them, and their sockets close. */
export async function endSessions({ bus }: Context, db: Db, which: SQL): Promise<void> {
	const ended = await db.delete(sessions).where(which).returning({ id: sessions.id });
	await bus.publish(
		db,
		"signouts",
		ended.map(({ id }) => id),
	);
}

export const pruneSessions = (ctx: Context) => endSessions(ctx, ctx.db, lt(sessions.expiresAt, ctx.clock.now()));
