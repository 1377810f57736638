import { idParams } from "@flight-planner/core/api/fields";
import { chatSend, messagesQuery } from "@flight-planner/core/api/groups";
import { MINUTE } from "@flight-planner/core/time/units";
import { and, asc, eq, gt } from "drizzle-orm";

import { type Quota, spend } from "../http/quota";
import { Refusal } from "../http/refusal";
import type { Subject } from "../http/subject";
import { announceMessage } from "./news";
import { enterGroup } from "./roster";
import { groups, messages } from "./tables";

const MESSAGES_PER_USER: Quota = { name: "messages", max: 60, windowMs: MINUTE };
const MAX_MESSAGES_PER_GROUP = 20_000;
const PAGE_SIZE = 500;

export const chatRoutes: Subject = (api, ctx) => {
	const { db, hub, clock } = ctx;

	hub.handle("message", chatSend, async (connection, { channelId, text, clientId }) => {
		if (!connection.session) throw new Refusal(401, "unauthorized", "Sign in to continue");
		const { userId } = connection.session;
		await spend(ctx, MESSAGES_PER_USER, userId);

		await db.transaction(async (tx) => {
			const { roster } = await enterGroup(tx, channelId, userId);
			const [earlier] = clientId
				? await tx
						.select()
						.from(messages)
						.where(and(eq(messages.userId, userId), eq(messages.channelId, channelId), eq(messages.clientId, clientId)))
				: [];
			if (earlier) return hub.send(connection, { type: "message", ...earlier });

			const id = roster.lastMessageId + 1;
			if (id > MAX_MESSAGES_PER_GROUP) throw new Refusal(409, "chat_full", "This chat is full");
			await tx.insert(messages).values({ channelId, id, userId, clientId, text, at: clock.now() });
			await tx.update(groups).set({ lastMessageId: id }).where(eq(groups.id, channelId));
			await announceMessage(ctx, tx, channelId, id);
		});
	});

	api.get(
		"/groups/:id/messages",
		{ schema: { summary: "The messages after an id, oldest first", params: idParams, querystring: messagesQuery } },
		async ({ params, query, session }) => {
			await enterGroup(db, params.id, session.userId);
			const page = await db
				.select()
				.from(messages)
				.where(and(eq(messages.channelId, params.id), gt(messages.id, query.after)))
				.orderBy(asc(messages.id))
				.limit(PAGE_SIZE);
			return { messages: page, more: page.length === PAGE_SIZE };
		},
	);
};
