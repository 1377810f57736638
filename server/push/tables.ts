import { pgTable, text, uuid } from "drizzle-orm/pg-core";

import { sessions } from "../auth/tables";

/** A sign-in has one token, and a token belongs to one sign-in. */
export const pushTokens = pgTable("push_tokens", {
	sessionId: uuid()
		.primaryKey()
		.references(() => sessions.id, { onDelete: "cascade" }),
	token: text().notNull(),
	/** Tokens can be too long for an index. */
	tokenDigest: text().notNull().unique(),
	platform: text({ enum: ["ios", "android", "web"] }).notNull(),
});
