import { TRAVEL_MODES } from "@flight-planner/core/trips/types";
import { boolean, doublePrecision, index, integer, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";

import { offsetColumns, users } from "../account/tables";
import { instant } from "../db/columns";
import { flights } from "../flights/tables";

export const trips = pgTable(
	"trips",
	{
		id: uuid().primaryKey(),
		ownerId: uuid()
			.notNull()
			.references(() => users.id, { onDelete: "cascade" }),
		flightId: uuid()
			.notNull()
			.references(() => flights.id),
		hasCheckedBag: boolean().notNull(),
		checkedIn: boolean().notNull().default(false),
		freeTimeMin: integer().notNull().default(0),
		...offsetColumns(),
		arriveBeforeMin: integer(),
		/** The traveller's own departure time, used while the feed knows only the arrival. */
		ownSchedDep: instant(),
		createdAt: instant().notNull(),
	},
	(table) => [unique().on(table.ownerId, table.flightId), index().on(table.flightId)],
);

export const leavePlans = pgTable("leave_plans", {
	id: uuid().primaryKey().defaultRandom(),
	tripId: uuid()
		.notNull()
		.unique()
		.references(() => trips.id, { onDelete: "cascade" }),
	homeLat: doublePrecision().notNull(),
	homeLon: doublePrecision().notNull(),
	homeLabel: text(),
	homeTimeZone: text(),
	homeRadiusKm: doublePrecision().notNull().default(0),
	mode: text({ enum: TRAVEL_MODES }).notNull(),
	travelMin: integer().notNull(),
	typicalMin: integer(),
	bufferMin: integer().notNull(),
	reminderSet: boolean().notNull(),
});
