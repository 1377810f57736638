import { boolean, doublePrecision, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../db/columns";

/** Columns for `CheckinOffsets`. */
export const offsetColumns = () => ({
	onlineCheckinOpenH: doublePrecision(),
	onlineCheckinCloseH: doublePrecision(),
	airportCheckinOpenMin: integer(),
	airportCheckinCloseMin: integer(),
});

/** A user with their settings. */
export const users = pgTable("users", {
	id: uuid().primaryKey().defaultRandom(),
	email: text().notNull().unique(),
	createdAt: instant().notNull(),
	displayName: text().notNull(),
	locale: text().notNull(),
	notifyDelay: boolean().notNull(),
	notifyGate: boolean().notNull(),
	notifyCancel: boolean().notNull(),
	notifyTimers: boolean().notNull(),
	use24h: boolean("use_24h").notNull(),
	reviewPromptShownAt: instant(),
	...offsetColumns(),
});

export type UserRow = typeof users.$inferSelect;
