import { integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../db/columns";

/** When each source of FEEDS_FILE is next fetched. All server processes go by it, so only one fetches. */
export const feedPolls = pgTable("feed_polls", {
	source: text().primaryKey(),
	/** A digest of the source's settings. When they change, it is fetched anew at once. */
	settings: text().notNull(),
	/** By the database's clock. While a fetch is under way, this is when its claim runs out. */
	dueAt: instant().notNull(),
	claim: uuid(),
	failures: integer().notNull().default(0),
	etag: text(),
	lastModified: text(),
});
