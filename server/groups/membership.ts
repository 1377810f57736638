import { and, eq } from "drizzle-orm";

import type { Context } from "../context";
import type { Db } from "../db/database";
import { flights } from "../flights/tables";
import { announceMembers } from "./news";
import { findRoster, type Roster, type Seat } from "./roster";
import { groupMembers, groups } from "./tables";

/**
 * Takes a member out. The longest-serving one follows an organiser, and the organiser takes over a manual flight
 * whose editor goes. The last to leave ends the group.
 */
export async function vacateSeat(ctx: Context, tx: Db, roster: Roster, seat: Seat): Promise<void> {
	await announceMembers(ctx, tx, roster.id);
	const staying = roster.seats.filter(({ userId }) => userId !== seat.userId);
	const organiser = staying.find(({ role }) => role === "organiser") ?? staying[0];
	if (!organiser) return void (await tx.delete(groups).where(eq(groups.id, roster.id)));

	await tx.delete(groupMembers).where(eq(groupMembers.tripId, seat.tripId));
	await tx.update(groupMembers).set({ role: "organiser" }).where(eq(groupMembers.tripId, organiser.tripId));
	await tx
		.update(flights)
		.set({ editorId: organiser.userId })
		.where(and(eq(flights.id, seat.flightId), eq(flights.editorId, seat.userId)));
}

export async function groupIdOfTrip(db: Db, tripId: string): Promise<string | undefined> {
	const [member] = await db.select().from(groupMembers).where(eq(groupMembers.tripId, tripId));
	return member?.groupId;
}

/** Call before a trip is deleted. */
export async function leaveGroupOfTrip(ctx: Context, tx: Db, tripId: string): Promise<void> {
	const groupId = await groupIdOfTrip(tx, tripId);
	const roster = groupId ? await findRoster(tx, eq(groups.id, groupId)) : undefined;
	const seat = roster?.seats.find((candidate) => candidate.tripId === tripId);
	if (roster && seat) await vacateSeat(ctx, tx, roster, seat);
}
