import { DAY, toInstant } from "@flight-planner/core/time/units";
import { and, eq, like, lt } from "drizzle-orm";
import type { FastifyInstance, FastifyRequest } from "fastify";

import { digest } from "../auth/secrets";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { answeredEdits } from "./tables";

const KEPT_MS = 7 * DAY;

/** An edit sent again under its `Idempotency-Key` gets its first answer and is not carried out twice. */
export function answerRepeatsOnce(api: FastifyInstance, { db, clock, chores }: Context): void {
	const firstTries = new WeakMap<FastifyRequest, { userId: string; key: string }>();

	api.addHook("onRoute", (route) => {
		if (route.config?.access || route.method === "GET" || route.method === "HEAD") return;

		route.preHandler = async (request, reply) => {
			const header = request.headers["idempotency-key"];
			if (!header) return;
			const edit = {
				userId: request.session.userId,
				key: digest(`${request.method} ${request.url} ${String(header)}`),
			};
			const [answer] = await db
				.select()
				.from(answeredEdits)
				.where(and(eq(answeredEdits.userId, edit.userId), eq(answeredEdits.key, edit.key)));
			if (answer)
				return reply
					.code(answer.status)
					.type("application/json")
					.send(answer.body ?? undefined);
			firstTries.set(request, edit);
		};

		route.onSend = [
			async (request, reply, payload) => {
				const edit = firstTries.get(request);
				firstTries.delete(request);
				if (edit && reply.statusCode < 300 && !request.routeOptions.config.endsAccount) {
					const body = typeof payload === "string" ? payload : null;
					await db
						.insert(answeredEdits)
						.values({ ...edit, status: reply.statusCode, body, at: clock.now() })
						.onConflictDoNothing();
				}
				return payload;
			},
			...[route.onSend ?? []].flat(),
		];
	});

	chores.onPrune(() => db.delete(answeredEdits).where(lt(answeredEdits.at, toInstant(clock.ms() - KEPT_MS))));
}

/** Empties the stored answers that name something deleted. Their edits still count as carried out. */
export async function forgetAnswersAbout(db: Db, userId: string, id: string): Promise<void> {
	await db
		.update(answeredEdits)
		.set({ body: null })
		.where(and(eq(answeredEdits.userId, userId), like(answeredEdits.body, `%${id}%`)));
}
