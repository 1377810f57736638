import { randomInt, scrypt } from "node:crypto";
import { promisify } from "node:util";

import { CODE_LENGTH } from "@flight-planner/core/account/types";
import { addMinutes } from "@flight-planner/core/time/units";
import { and, eq, gt, lt, sql } from "drizzle-orm";

import type { Context } from "../context";
import { newSecret } from "./secrets";
import { signInCodes } from "./tables";

export const CODE_LIFETIME_MIN = 10;
const MAX_TRIES = 5;

/** A slow hash, since a code has only a million values. */
const hashCode = async (code: string, salt: string): Promise<string> =>
	(await promisify<string, string, number, Buffer>(scrypt)(code, salt, 32)).toString("base64url");

/** Replaces any earlier code for the address. */
export async function issueCode({ db, clock }: Context, email: string): Promise<string> {
	const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
	const salt = newSecret();
	const row = {
		salt,
		codeHash: await hashCode(code, salt),
		tries: 0,
		expiresAt: addMinutes(clock.now(), CODE_LIFETIME_MIN),
	};
	await db
		.insert(signInCodes)
		.values({ email, ...row })
		.onConflictDoUpdate({ target: signInCodes.email, set: row });
	return code;
}

/** True once for the right code. The try is counted before the comparison, so that parallel guesses count too. */
export async function redeemCode({ db, clock }: Context, email: string, code: string): Promise<boolean> {
	const forAddress = eq(signInCodes.email, email);
	const [row] = await db
		.update(signInCodes)
		.set({ tries: sql`${signInCodes.tries} + 1` })
		.where(and(forAddress, lt(signInCodes.tries, MAX_TRIES), gt(signInCodes.expiresAt, clock.now())))
		.returning();
	if (!row) return false;
	const used = await db
		.delete(signInCodes)
		.where(and(forAddress, eq(signInCodes.codeHash, await hashCode(code, row.salt))))
		.returning();
	return used.length > 0;
}

export const pruneCodes = ({ db, clock }: Context) =>
	db.delete(signInCodes).where(lt(signInCodes.expiresAt, clock.now()));
