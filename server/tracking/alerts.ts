import type { Alert } from "@flight-planner/core/alerts/types";
import type { Instant } from "@flight-planner/core/time/units";
import { and, desc, eq, getTableColumns, isNotNull, lte } from "drizzle-orm";

import { loadUser } from "../account/profile";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { userRoom } from "../sockets/hub";
import { loadTrips } from "../trips/load";
import { trips } from "../trips/tables";
import { among } from "./bulk";
import { alerts, travellers } from "./tables";
import { lockWatches } from "./watches";

export const MAX_ALERTS_LISTED = 200;

const { position, ...alertColumns } = getTableColumns(alerts);

export const listAlerts = (db: Db, userId: string): Promise<Alert[]> =>
	db
		.select(alertColumns)
		.from(alerts)
		.where(eq(alerts.userId, userId))
		.orderBy(desc(position))
		.limit(MAX_ALERTS_LISTED);

export const markRead = (db: Db, userId: string, upTo: Instant) =>
	db
		.update(alerts)
		.set({ read: true })
		.where(and(eq(alerts.userId, userId), eq(alerts.read, false), lte(alerts.sentAt, upTo)));

/** Sends new alerts, each named as `userId:alertId`, to those of their users who are connected to this process. */
export async function forwardAlerts({ db, hub }: Context, items: string[]): Promise<void> {
	const ids = items.flatMap((item) => {
		const [userId = "", alertId = ""] = item.split(":");
		return hub.isOccupied(userRoom(userId)) ? [alertId] : [];
	});
	if (ids.length === 0) return;
	for (const alert of await db.select(alertColumns).from(alerts).where(among(alerts.id, ids)).orderBy(position)) {
		hub.toRoom(userRoom(alert.userId), { type: "alert", alert });
	}
}

/** The server need not say "Leave now" where the phone has a reminder that comes in time. */
export async function confirmReminders(db: Db, userId: string, reminders: { tripId: string; at: Instant }[]) {
	const waiting = await db
		.select({ flightId: trips.flightId })
		.from(travellers)
		.innerJoin(trips, eq(trips.id, travellers.tripId))
		.where(and(eq(trips.ownerId, userId), isNotNull(travellers.leaveNowAt)));
	if (waiting.length === 0) return;

	await db.transaction(async (tx) => {
		const flightIds = waiting.map(({ flightId }) => flightId);
		await lockWatches(tx, flightIds);
		const covered = (await loadTrips(tx, await loadUser(tx, userId))).filter(
			({ id, flightId, leavePlan }) =>
				leavePlan &&
				flightIds.includes(flightId) &&
				reminders.some(({ tripId, at }) => tripId === id && at <= leavePlan.leaveBy),
		);
		const tripIds = covered.map(({ id }) => id);
		await tx.update(travellers).set({ leaveNowAt: null }).where(among(travellers.tripId, tripIds));
	});
}
