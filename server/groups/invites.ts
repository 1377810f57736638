import { randomInt } from "node:crypto";

import { INVITE_DAYS, INVITE_LENGTH } from "@flight-planner/core/groups/types";
import { DAY, toInstant } from "@flight-planner/core/time/units";
import { eq } from "drizzle-orm";

import type { Context } from "../context";
import type { Db } from "../db/database";
import { Refusal } from "../http/refusal";
import { findRoster, type Roster, type Seat } from "./roster";
import { groups } from "./tables";

/** Without the characters that are mistaken for each other. */
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

export const newInvite = ({ clock }: Context) => ({
	inviteCode: Array.from({ length: INVITE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join(""),
	inviteExpiresAt: toInstant(clock.ms() + INVITE_DAYS * DAY),
});

export async function renewInvite(ctx: Context, tx: Db, groupId: string): Promise<void> {
	await tx.update(groups).set(newInvite(ctx)).where(eq(groups.id, groupId));
}

/** The group that a code opens, and a member whose trip shows its flight. */
export async function openInvite({ clock }: Context, db: Db, code: string): Promise<{ roster: Roster; host: Seat }> {
	const roster = await findRoster(db, eq(groups.inviteCode, code));
	const host = roster?.seats[0];
	if (!roster || !host) throw new Refusal(404, "invite_not_found", "No group has this code. Ask for a new invite.");
	if (roster.inviteExpiresAt <= clock.now()) throw new Refusal(410, "invite_expired", "Invite expired");
	return { roster, host };
}
