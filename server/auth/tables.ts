import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { users } from "../account/tables";
import { instant } from "../db/columns";

export const signInCodes = pgTable("sign_in_codes", {
	email: text().primaryKey(),
	salt: text().notNull(),
	codeHash: text().notNull(),
	tries: integer().notNull(),
	expiresAt: instant().notNull(),
});

export const sessions = pgTable(
	"sessions",
	{
		id: uuid().primaryKey().defaultRandom(),
		userId: uuid()
			.notNull()
			.references(() => users.id, { onDelete: "cascade" }),
		tokenHash: text().notNull().unique(),
		expiresAt: instant().notNull(),
	},
	(table) => [index().on(table.userId)],
);
