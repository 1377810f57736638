import { index, integer, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";

import { users } from "../account/tables";
import { instant } from "../db/columns";
import { trips } from "../trips/tables";

export const groups = pgTable("groups", {
	id: uuid().primaryKey().defaultRandom(),
	inviteCode: text().notNull().unique(),
	inviteExpiresAt: instant().notNull(),
	createdAt: instant().notNull(),
	lastMessageId: integer().notNull().default(0),
});

/** A group's flight is the one that its members' trips share, so it follows them through links and merges. */
export const groupMembers = pgTable(
	"group_members",
	{
		groupId: uuid()
			.notNull()
			.references(() => groups.id, { onDelete: "cascade" }),
		userId: uuid()
			.notNull()
			.references(() => users.id),
		tripId: uuid()
			.notNull()
			.unique()
			.references(() => trips.id),
		role: text({ enum: ["organiser", "member"] }).notNull(),
		joinedAt: instant().notNull(),
		/** The order of joining, which clocks cannot be trusted with. */
		seniority: integer().generatedAlwaysAsIdentity(),
	},
	(table) => [primaryKey({ columns: [table.groupId, table.userId] }), index().on(table.userId)],
);

export const messages = pgTable(
	"messages",
	{
		channelId: uuid()
			.notNull()
			.references(() => groups.id, { onDelete: "cascade" }),
		/** Counts up within its channel, in the order of commit, so that "after this id" misses nothing. */
		id: integer().notNull(),
		userId: uuid()
			.notNull()
			.references(() => users.id, { onDelete: "cascade" }),
		clientId: text(),
		text: text().notNull(),
		at: instant().notNull(),
	},
	(table) => [
		primaryKey({ columns: [table.channelId, table.id] }),
		unique().on(table.userId, table.channelId, table.clientId),
	],
);
