import { bigint, boolean, integer, jsonb, pgTable, uuid } from "drizzle-orm/pg-core";

import { instant } from "../db/columns";
import type { Change } from "./progress";

/** What the operator has made happen to sample flights, in order. */
export const sampleSteps = pgTable("sample_steps", {
	id: integer().primaryKey().generatedAlwaysAsIdentity(),
	flightId: uuid().notNull(),
	at: instant().notNull(),
	change: jsonb().$type<Change>().notNull(),
	/** Made while the feed was down, so nobody hears of it until the feed is up. */
	held: boolean().notNull(),
});

/** At most one row. */
export const demoState = pgTable("demo_state", {
	only: boolean().primaryKey().default(true),
	feedDownSince: instant(),
	clockOffsetMs: bigint({ mode: "number" }).notNull().default(0),
});
