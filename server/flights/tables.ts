import { PHASES } from "@flight-planner/core/flights/types";
import { boolean, date, index, pgTable, text, uuid } from "drizzle-orm/pg-core";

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
	},
	(table) => [
		index().on(table.depAirportId, table.schedDep),
		index().on(table.arrAirportId, table.schedArr),
		index().on(table.carrierCode, table.number, table.date),
	],
);

export type FlightRow = typeof flights.$inferSelect;
