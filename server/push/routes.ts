import { pushRegistration } from "@flight-planner/core/api/alerts";
import { SECOND } from "@flight-planner/core/time/units";
import { and, eq, ne } from "drizzle-orm";

import { digest } from "../auth/secrets";
import type { Subject } from "../http/subject";
import { courierOf } from "./courier";
import { jobsOf, QUEUE, startQueue } from "./queue";
import { pushTokens } from "./tables";

export const pushRoutes: Subject = async (api, ctx) => {
	const { db, chores } = ctx;
	await startQueue(ctx);
	// A sweep sends its own pushes at once. These pick up retries, and what another process left behind.
	chores.every("deliver pushes", SECOND, courierOf(ctx).deliver);
	chores.every("supervise pushes", 3 * SECOND, () => jobsOf(ctx).supervise(QUEUE));
	api.addHook("onClose", async () => {
		await chores.run("deliver pushes", () => courierOf(ctx).stop());
		await jobsOf(ctx).stop();
	});

	api.post(
		"/push-tokens",
		{ schema: { summary: "Send this sign-in's pushes to a device", body: pushRegistration } },
		async ({ session, body }) => {
			const phone = { ...body, sessionId: session.id, tokenDigest: digest(body.token) };
			await db.transaction(async (tx) => {
				await tx
					.delete(pushTokens)
					.where(and(eq(pushTokens.sessionId, phone.sessionId), ne(pushTokens.tokenDigest, phone.tokenDigest)));
				await tx.insert(pushTokens).values(phone).onConflictDoUpdate({ target: pushTokens.tokenDigest, set: phone });
			});
			return {};
		},
	);
};
