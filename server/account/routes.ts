import { settingsPatch } from "@flight-planner/core/api/account";
import { windowProblem } from "@flight-planner/core/trips/windows";
import { eq } from "drizzle-orm";

import { announceNewName } from "../groups/news";
import { Refusal } from "../http/refusal";
import type { Subject } from "../http/subject";
import { deleteAccount } from "./deletion";
import { loadUser, profileOf } from "./profile";
import { users } from "./tables";

export const accountRoutes: Subject = (api, ctx) => {
	const { db, bus } = ctx;

	api.get("/settings", { schema: { summary: "The user's settings" } }, async ({ session }) => {
		return profileOf(await loadUser(db, session.userId)).settings;
	});

	api.patch("/settings", { schema: { summary: "Change settings", body: settingsPatch } }, ({ session, body }) =>
		db.transaction(async (tx) => {
			const settings = { ...profileOf(await loadUser(tx, session.userId)).settings, ...body };
			const problem = windowProblem(settings);
			if (problem) throw new Refusal(400, problem, "Check-in must open before it closes");
			if (Object.keys(body).length > 0) await tx.update(users).set(body).where(eq(users.id, session.userId));
			if (body.displayName !== undefined) await announceNewName(ctx, tx, session.userId);
			await bus.publish(tx, "trips", [session.userId]);
			return settings;
		}),
	);

	api.delete(
		"/account",
		{ config: { endsAccount: true }, schema: { summary: "Delete the account and all its data" } },
		async ({ session }, reply) => {
			await db.transaction((tx) => deleteAccount(ctx, tx, session.userId));
			return reply.code(204).send();
		},
	);
};
