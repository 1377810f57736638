import { DEFAULT_SETTINGS, type SignedIn } from "@flight-planner/core/account/types";
import { codeCheck, codeRequest } from "@flight-planner/core/api/account";
import { DAY, HOUR } from "@flight-planner/core/time/units";
import { languageOf } from "@flight-planner/core/words/languages";
import { eq } from "drizzle-orm";

import { profileOf } from "../account/profile";
import { users } from "../account/tables";
import { bearerOf } from "../http/access";
import { type Quota, spend } from "../http/quota";
import { notFound, Refusal } from "../http/refusal";
import type { Subject } from "../http/subject";
import { issueCode, pruneCodes, redeemCode } from "./codes";
import { mailCode } from "./mail";
import { digest } from "./secrets";
import { endSessions, pruneSessions, startSession } from "./sessions";
import { sessions } from "./tables";

const CODES_PER_EMAIL: Quota = { name: "codes per e-mail", max: 6, windowMs: HOUR };
const DAILY_CODES_PER_EMAIL: Quota = { name: "daily codes per e-mail", max: 20, windowMs: DAY };
/** Wide enough for a crowd behind one airport's Wi-Fi. */
const CODES_PER_ADDRESS: Quota = { name: "codes per address", max: 1200, windowMs: HOUR };

export const authRoutes: Subject = (api, ctx) => {
	const { db, clock, chores } = ctx;
	const config = { access: "public" } as const;

	api.post(
		"/auth/request",
		{ config, schema: { summary: "Mail a sign-in code", body: codeRequest } },
		async ({ body, ip }) => {
			await spend(ctx, CODES_PER_ADDRESS, ip);
			await spend(ctx, CODES_PER_EMAIL, body.email);
			await spend(ctx, DAILY_CODES_PER_EMAIL, body.email);
			await mailCode(ctx, body.email, await issueCode(ctx, body.email), languageOf(body.locale));
			return { mailed: Boolean(ctx.config.SMTP_URL) };
		},
	);

	api.post(
		"/auth/verify",
		{ config, schema: { summary: "Trade a code for a token", body: codeCheck } },
		async ({ body }): Promise<SignedIn> => {
			const { email, code, ...deviceSettings } = body;
			if (!(await redeemCode(ctx, email, code)))
				throw new Refusal(400, "wrong_code", "That code is wrong or has expired");
			const [row] = await db
				.insert(users)
				.values({ ...DEFAULT_SETTINGS, ...deviceSettings, email, createdAt: clock.now() })
				.onConflictDoUpdate({ target: users.email, set: { email } })
				.returning();
			if (!row) throw notFound("Account");
			return { token: await startSession(ctx, row.id), ...profileOf(row) };
		},
	);

	// Open to an expired token too, whose push token must still be revoked.
	api.post(
		"/auth/sign-out",
		{ config, schema: { summary: "End the bearer's sign-in and drop its push token" } },
		async (request, reply) => {
			await endSessions(ctx, db, eq(sessions.tokenHash, digest(bearerOf(request))));
			return reply.code(204).send();
		},
	);

	chores.onPrune(() => pruneCodes(ctx));
	chores.onPrune(() => pruneSessions(ctx));
};
