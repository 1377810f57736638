import { index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { users } from "../account/tables";
import { instant } from "../db/columns";
import { trips } from "../trips/tables";

export const groups = pgTable("groups", {
	id: uuid().primaryKey().defaultRandom(),
	inviteCode: text().notNull().unique(),
	inviteExpiresAt: instant().notNull(),
	createdAt: instant().notNull(),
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
	},
	(table) => [primaryKey({ columns: [table.groupId, table.userId] }), index().on(table.userId)],
);
