import type { Group } from "@flight-planner/core/groups/types";
import { asc, eq, type SQL } from "drizzle-orm";

import { users } from "../account/tables";
import type { Db } from "../db/database";
import { notFound, Refusal } from "../http/refusal";
import { trips } from "../trips/tables";
import { groupMembers, groups } from "./tables";

const seatsIn = (db: Db, groupId: string) =>
	db
		.select({
			userId: groupMembers.userId,
			displayName: users.displayName,
			role: groupMembers.role,
			joinedAt: groupMembers.joinedAt,
			tripId: groupMembers.tripId,
			flightId: trips.flightId,
		})
		.from(groupMembers)
		.innerJoin(users, eq(users.id, groupMembers.userId))
		.innerJoin(trips, eq(trips.id, groupMembers.tripId))
		.where(eq(groupMembers.groupId, groupId))
		.orderBy(asc(groupMembers.seniority));

export type Seat = Awaited<ReturnType<typeof seatsIn>>[number];
/** A group with its members, longest-serving first. */
export type Roster = typeof groups.$inferSelect & { seats: Seat[] };

/** In a transaction this locks the group, so that joins, departures and messages happen one after another. */
export async function findRoster(db: Db, which: SQL): Promise<Roster | undefined> {
	const [group] = await db.select().from(groups).where(which).for("no key update");
	return group && { ...group, seats: await seatsIn(db, group.id) };
}

/** To anyone but a member, a group does not exist. */
export async function enterGroup(db: Db, groupId: string, userId: string): Promise<{ roster: Roster; seat: Seat }> {
	const roster = await findRoster(db, eq(groups.id, groupId));
	const seat = roster?.seats.find((candidate) => candidate.userId === userId);
	if (!roster || !seat) throw notFound("Group");
	return { roster, seat };
}

export function requireOrganiser(seat: Seat): void {
	if (seat.role !== "organiser") throw new Refusal(403, "organiser_only", "Only the organiser can do that");
}

export async function loadGroup(db: Db, groupId: string, userId: string): Promise<Group> {
	const { roster, seat } = await enterGroup(db, groupId, userId);
	const { seats, lastMessageId, ...group } = roster;
	return {
		...group,
		tripFlightId: seat.flightId,
		tripId: seat.tripId,
		ownerId: (seats.find(({ role }) => role === "organiser") ?? seat).userId,
		chatChannelId: group.id,
		members: seats.map(({ tripId, flightId, ...member }) => member),
	};
}
