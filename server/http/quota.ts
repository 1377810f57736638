import { toInstant, toMs } from "@flight-planner/core/time/units";
import { lt, sql } from "drizzle-orm";

import { digest } from "../auth/secrets";
import type { Context } from "../context";
import { tooOften } from "./refusal";
import { quotas } from "./tables";

export type Quota = { name: string; max: number; windowMs: number };

/**
 * Counts one use by `who`, and refuses past the quota. The count is in the database, so it holds across processes.
 * Call it outside any transaction.
 */
export async function spend({ db, clock }: Context, { name, max, windowMs }: Quota, who: string): Promise<void> {
	const now = clock.now();
	const resetsAt = toInstant(toMs(now) + windowMs);
	// A window that ends later than a new one would was opened before the clock was set back.
	const over = sql`${quotas.resetsAt} <= ${now} or ${quotas.resetsAt} > ${resetsAt}::timestamptz + interval '1 minute'`;
	const [quota] = await db
		.insert(quotas)
		.values({ key: digest(`${name} ${who}`), used: 1, resetsAt })
		.onConflictDoUpdate({
			target: quotas.key,
			set: {
				used: sql`case when ${over} then 1 else ${quotas.used} + 1 end`,
				resetsAt: sql`case when ${over} then excluded.resets_at else ${quotas.resetsAt} end`,
			},
		})
		.returning();
	if (quota && quota.used > max) throw tooOften(toMs(quota.resetsAt) - toMs(now));
}

export const pruneQuotas = ({ db, clock }: Context) => db.delete(quotas).where(lt(quotas.resetsAt, clock.now()));
