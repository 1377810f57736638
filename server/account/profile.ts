import type { Settings, User } from "@flight-planner/core/account/types";
import { eq } from "drizzle-orm";

import type { Db } from "../db/database";
import { notFound } from "../http/refusal";
import { type UserRow, users } from "./tables";

export function profileOf({ id, email, createdAt, ...settings }: UserRow): { user: User; settings: Settings } {
	return { user: { id, email, createdAt, displayName: settings.displayName, locale: settings.locale }, settings };
}

export async function loadUser(db: Db, userId: string): Promise<UserRow> {
	const [row] = await db.select().from(users).where(eq(users.id, userId));
	if (!row) throw notFound("Account");
	return row;
}
