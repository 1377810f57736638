import { DIRECTIONS } from "@flight-planner/core/board/types";
import { PHASES } from "@flight-planner/core/flights/types";
import { isNotNull } from "drizzle-orm";
import { boolean, date, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../db/columns";

const textList = () => text().array().notNull().default([]);

/** What is known of each flight, from all its sources together. */
export const flights = pgTable(
	"flights",
	{
		id: uuid().primaryKey(),
		carrierCode: text().notNull(),
		number: text().notNull(),
		date: date({ mode: "string" }).notNull(),
		depAirportId: text().notNull(),
		arrAirportId: text().notNull(),
		schedDep: instant(),
		schedArr: instant(),
		estDep: instant(),
		estArr: instant(),
		actDep: instant(),
		actArr: instant(),
		boardingAt: instant(),
		gateClosesAt: instant(),
		terminal: text(),
		gate: text(),
		previousGate: text(),
		desks: text(),
		arrTerminal: text(),
		arrGate: text(),
		belt: text(),
		phase: text({ enum: PHASES }).notNull(),
		divertedTo: text(),
		withdrawn: boolean().notNull().default(false),
		isCharter: boolean().notNull().default(false),
		tourOperator: text(),
		codeshares: textList(),
		earlierStops: textList(),
		laterStops: textList(),
		source: text({ enum: ["provider", "manual"] }).notNull(),
		sample: boolean().notNull().default(false),
		live: boolean().notNull().default(false),
		lastPolledAt: instant(),
		/** Shown on boards and in search: a real passenger flight that is neither manual nor withdrawn. */
		listed: boolean().notNull(),
		/** The user who may edit a manual flight. */
		editorId: uuid(),
		/** Other numbers of the same operation, such as "QK7774" for AC 7774. */
		aliases: textList(),
		/** What each source last said, as `packReports` writes it. Null on a flight that no source feeds. */
		reports: text(),
		/** The flight that this one proved to be. The row stays, unlisted, so that its id still leads there. */
		mergedInto: uuid(),
	},
	(table) => [
		index().on(table.depAirportId, table.schedDep),
		index().on(table.arrAirportId, table.schedArr),
		index().on(table.carrierCode, table.number, table.date),
		index().on(table.mergedInto).where(isNotNull(table.mergedInto)),
	],
);

type StoreColumn = "aliases" | "reports" | "mergedInto";
type Columns = typeof flights.$inferSelect;

/** Samples and manual flights are made without the columns that only imports use. */
export type FlightRow = Omit<Columns, StoreColumn> & Partial<Pick<Columns, StoreColumn>>;

/** Leads from a codeshare or alias to the numbers that its flights are stored under. Undated, so a season adds few rows. */
export const numberLinks = pgTable(
	"number_links",
	{ otherNumber: text().notNull(), carrierCode: text().notNull(), number: text().notNull() },
	(table) => [primaryKey({ columns: [table.otherNumber, table.carrierCode, table.number] })],
);

export const sources = pgTable("sources", {
	name: text().primaryKey(),
	/** Why its last poll failed. Null while it works. */
	problem: text(),
	failingSince: instant(),
	/** When it last answered, also with "not modified". */
	confirmedAt: instant(),
	importedAt: instant(),
	/** How many flights its last import held. */
	flights: integer().notNull().default(0),
});

/** The boards that a source has put flights on, and the span of their scheduled times. */
export const coverage = pgTable(
	"coverage",
	{
		source: text().notNull(),
		airportId: text().notNull(),
		direction: text({ enum: DIRECTIONS }).notNull(),
		live: boolean().notNull(),
		earliest: instant().notNull(),
		latest: instant().notNull(),
	},
	(table) => [primaryKey({ columns: [table.source, table.airportId, table.direction] })],
);
