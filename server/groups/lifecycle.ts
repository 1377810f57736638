import { randomUUID } from "node:crypto";

import { MAX_MEMBERS } from "@flight-planner/core/groups/types";
import { and, eq } from "drizzle-orm";

import type { Context } from "../context";
import type { Db } from "../db/database";
import { flights } from "../flights/tables";
import { notFound, Refusal } from "../http/refusal";
import { ensureTrip } from "../trips/lifecycle";
import { detachTrip } from "../trips/moves";
import { trips } from "../trips/tables";
import { newInvite, openInvite } from "./invites";
import { groupIdOfTrip, vacateSeat } from "./membership";
import { announceMembers } from "./news";
import type { Roster, Seat } from "./roster";
import { groupMembers, groups } from "./tables";

/** Gives the id of the trip's group, new or not. */
export async function createGroup(ctx: Context, tx: Db, userId: string, tripId: string): Promise<string> {
	const [trip] = await tx
		.select()
		.from(trips)
		.where(and(eq(trips.id, tripId), eq(trips.ownerId, userId)))
		.for("update");
	if (!trip) throw notFound("Trip");
	const existing = await groupIdOfTrip(tx, tripId);
	if (existing) return existing;

	const groupId = randomUUID();
	const now = ctx.clock.now();
	await tx.insert(groups).values({ id: groupId, createdAt: now, ...newInvite(ctx) });
	await tx.insert(groupMembers).values({ groupId, userId, tripId, role: "organiser", joinedAt: now });
	await announceMembers(ctx, tx, groupId);
	return groupId;
}

export async function joinGroup(ctx: Context, tx: Db, userId: string, code: string): Promise<string> {
	const { roster, host } = await openInvite(ctx, tx, code);
	if (roster.seats.some((seat) => seat.userId === userId)) return roster.id;
	if (roster.seats.length >= MAX_MEMBERS)
		throw new Refusal(409, "group_full", `This group already has ${MAX_MEMBERS} members`);

	const [hostTrip] = await tx.select().from(trips).where(eq(trips.id, host.tripId));
	const tripId = await ensureTrip(ctx, tx, {
		ownerId: userId,
		flightId: host.flightId,
		ownSchedDep: hostTrip?.ownSchedDep ?? undefined,
	});
	const seated = await tx
		.insert(groupMembers)
		.values({ groupId: roster.id, userId, tripId, role: "member", joinedAt: ctx.clock.now() })
		.onConflictDoNothing()
		.returning();
	if (seated.length === 0)
		throw new Refusal(409, "in_another_group", "You are in another group for this flight. Leave it first.");
	await announceMembers(ctx, tx, roster.id);
	return roster.id;
}

/** Those who go keep their trips. A manual flight is the group's, so they get a copy of their own. */
async function keepOwnCopies(ctx: Context, tx: Db, leavers: Seat[]): Promise<void> {
	for (const { flightId, userId, tripId } of leavers) {
		const [flight] = await tx.select().from(flights).where(eq(flights.id, flightId));
		if (flight?.source === "manual" && flight.editorId !== userId) await detachTrip(ctx, tx, tripId);
	}
}

export async function removeMember(ctx: Context, tx: Db, roster: Roster, seat: Seat): Promise<void> {
	await vacateSeat(ctx, tx, roster, seat);
	await keepOwnCopies(ctx, tx, [seat]);
}

export async function deleteGroup(ctx: Context, tx: Db, roster: Roster): Promise<void> {
	await announceMembers(ctx, tx, roster.id);
	await tx.delete(groups).where(eq(groups.id, roster.id));
	await keepOwnCopies(ctx, tx, roster.seats);
}
