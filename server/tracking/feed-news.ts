import { inArray, isNotNull } from "drizzle-orm";

import type { Context } from "../context";
import { sources } from "../flights/tables";
import { watches } from "./tables";
import { markDue, markDueWhere } from "./watches";

async function failingSources({ db }: Context): Promise<string> {
	const rows = await db
		.select({ name: sources.name })
		.from(sources)
		.where(isNotNull(sources.problem))
		.orderBy(sources.name);
	return JSON.stringify(rows);
}

/**
 * Collects news that changes what a trip shows without changing its flight. The function returned makes the flights
 * concerned due: all when a source fails or recovers, and the manual ones from an airport whose board changed, as
 * the feed may now have them.
 */
export async function followFeedNews(ctx: Context): Promise<() => Promise<void>> {
	const airports = new Set<string>();
	let failing = await failingSources(ctx);
	let sourcesHeard = false;
	ctx.bus.subscribe("boards", (items) => items.forEach((item) => airports.add(item.replace(/:.*/, ""))));
	ctx.bus.subscribe("sources", () => (sourcesHeard = true));
	ctx.bus.onGap(() => (sourcesHeard = true));

	return async () => {
		const changed = [...airports];
		airports.clear();
		if (changed.length > 0) await markDueWhere(ctx, ctx.db, inArray(watches.manualOrigin, changed));
		if (!sourcesHeard) return;
		sourcesHeard = false;
		const failingNow = await failingSources(ctx);
		if (failingNow !== failing) await markDue(ctx, ctx.db, "all");
		failing = failingNow;
	};
}
