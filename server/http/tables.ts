import { index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { users } from "../account/tables";
import { instant } from "../db/columns";

export const quotas = pgTable("quotas", {
	key: text().primaryKey(),
	used: integer().notNull(),
	resetsAt: instant().notNull(),
});

export const answeredEdits = pgTable(
	"answered_edits",
	{
		userId: uuid()
			.notNull()
			.references(() => users.id, { onDelete: "cascade" }),
		key: text().notNull(),
		status: integer().notNull(),
		body: text(),
		at: instant().notNull(),
	},
	(table) => [primaryKey({ columns: [table.userId, table.key] }), index().on(table.at)],
);
