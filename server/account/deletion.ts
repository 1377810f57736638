import { eq } from "drizzle-orm";

import { endSessions } from "../auth/sessions";
import { sessions, signInCodes } from "../auth/tables";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { leaveGroupOfTrip } from "../groups/membership";
import { lockOwner, removeTrip } from "../trips/lifecycle";
import { trips } from "../trips/tables";
import { users } from "./tables";

/** Groups and manual flights pass to those who stay. Every other table follows the user's row by cascade. */
export async function deleteAccount(ctx: Context, tx: Db, userId: string): Promise<void> {
	await lockOwner(tx, userId);
	for (const { id } of await tx.select().from(trips).where(eq(trips.ownerId, userId)).orderBy(trips.flightId)) {
		await leaveGroupOfTrip(ctx, tx, id);
		await removeTrip(ctx, tx, id);
	}
	await endSessions(ctx, tx, eq(sessions.userId, userId));
	const [user] = await tx.delete(users).where(eq(users.id, userId)).returning();
	if (user) await tx.delete(signInCodes).where(eq(signInCodes.email, user.email));
}
