import type { Snapshot } from "@flight-planner/core/alerts/snapshot";
import type { Told } from "@flight-planner/core/alerts/told";
import type { Alert } from "@flight-planner/core/alerts/types";
import { EVENT_TYPES } from "@flight-planner/core/flights/types";
import { isNotNull } from "drizzle-orm";
import { bigint, boolean, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../db/columns";
import { flights } from "../flights/tables";
import { trips } from "../trips/tables";

const flightReference = () => uuid().references(() => flights.id, { onDelete: "cascade" });
const tripReference = () => uuid().references(() => trips.id, { onDelete: "cascade" });
/** The order in which rows were written, which their times do not give within one poll. */
const position = () => bigint({ mode: "number" }).generatedAlwaysAsIdentity();

/** One row for each tracked flight. Its lock also guards the flight's `travellers`. */
export const watches = pgTable(
	"watches",
	{
		flightId: flightReference().primaryKey(),
		seen: jsonb().$type<Snapshot>().notNull(),
		/** A digest of all that a trip shows of the flight. Null makes the next poll look at every traveller. */
		shown: text(),
		available: boolean().notNull(),
		/** When the feed last vouched for the flight's values. */
		confirmedAt: instant(),
		/** Where a manual flight leaves from: news of that airport may bring a flight to link it to. */
		manualOrigin: text(),
		polledAt: instant().notNull(),
		/** Null once polling has stopped. */
		nextPollAt: instant(),
	},
	(table) => [
		index().on(table.nextPollAt).where(isNotNull(table.nextPollAt)),
		index().on(table.manualOrigin).where(isNotNull(table.manualOrigin)),
	],
);

export type WatchRow = typeof watches.$inferSelect;

/** What each trip's owner has been told. */
export const travellers = pgTable(
	"travellers",
	{
		tripId: tripReference().primaryKey(),
		told: jsonb().$type<Told>().notNull(),
		/** When the server will say "Leave now" itself, unless the phone confirms its reminder first. */
		leaveNowAt: instant(),
	},
	(table) => [index().on(table.leaveNowAt).where(isNotNull(table.leaveNowAt))],
);

export const flightEvents = pgTable(
	"flight_events",
	{
		id: uuid().primaryKey(),
		position: position(),
		flightId: flightReference().notNull(),
		type: text({ enum: EVENT_TYPES }).notNull(),
		oldValue: text(),
		newValue: text().notNull(),
		at: instant().notNull(),
	},
	(table) => [index().on(table.flightId, table.position)],
);

export const alerts = pgTable(
	"alerts",
	{
		id: uuid().primaryKey(),
		position: position(),
		/** Deleting the user deletes their trips, and so their alerts. */
		userId: uuid().notNull(),
		tripId: tripReference().notNull(),
		eventId: uuid(),
		kind: text().$type<Alert["kind"]>().notNull(),
		title: text().notNull(),
		body: text().notNull(),
		sentAt: instant().notNull(),
		read: boolean().notNull().default(false),
	},
	(table) => [index().on(table.userId, table.position), index().on(table.tripId)],
);
