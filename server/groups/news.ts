/* What the members of a group hear over their sockets. Each item on the bus is `groupId:messageId` or `groupId:userId`. */
import { and, eq } from "drizzle-orm";

import type { Context } from "../context";
import type { Db } from "../db/database";
import { userRoom } from "../sockets/hub";
import { groupMembers, messages } from "./tables";

async function memberIds(db: Db, groupId: string): Promise<string[]> {
	const rows = await db.select().from(groupMembers).where(eq(groupMembers.groupId, groupId));
	return rows.map(({ userId }) => userId);
}

/** Tells everyone who is a member at this point of the transaction that the group changed. */
export async function announceMembers({ bus }: Context, tx: Db, groupId: string): Promise<void> {
	const userIds = await memberIds(tx, groupId);
	await bus.publish(
		tx,
		"groups",
		userIds.map((userId) => `${groupId}:${userId}`),
	);
	await bus.publish(tx, "trips", userIds);
}

export async function announceNewName(ctx: Context, tx: Db, userId: string): Promise<void> {
	for (const { groupId } of await tx.select().from(groupMembers).where(eq(groupMembers.userId, userId))) {
		await announceMembers(ctx, tx, groupId);
	}
}

export const announceMessage = ({ bus }: Context, tx: Db, groupId: string, messageId: number): Promise<void> =>
	bus.publish(tx, "groups", [`${groupId}:${messageId}`]);

/** Members are looked up for each message, so someone who was removed hears nothing more. */
async function deliverMessage({ db, hub }: Context, channelId: string, id: number): Promise<void> {
	const rows = await db
		.select({ message: messages, to: groupMembers.userId })
		.from(messages)
		.innerJoin(groupMembers, eq(groupMembers.groupId, messages.channelId))
		.where(and(eq(messages.channelId, channelId), eq(messages.id, id)));
	for (const { message, to } of rows) hub.toRoom(userRoom(to), { type: "message", ...message });
}

export function relayGroupNews(ctx: Context): void {
	// One delivery at a time in each channel keeps its messages in order.
	const underWay = new Map<string, Promise<void>>();
	const deliverInTurn = (groupId: string, messageId: number) => {
		const delivery: Promise<void> = (underWay.get(groupId) ?? Promise.resolve())
			.then(() => ctx.chores.run("chat delivery", () => deliverMessage(ctx, groupId, messageId)))
			.finally(() => underWay.get(groupId) === delivery && underWay.delete(groupId));
		underWay.set(groupId, delivery);
	};

	ctx.bus.subscribe("groups", (items) => {
		for (const item of items) {
			const [groupId = "", subject = ""] = item.split(":");
			if (/^\d+$/.test(subject)) deliverInTurn(groupId, Number(subject));
			else ctx.hub.toRoom(userRoom(subject), { type: "member", groupId, channelId: groupId });
		}
	});
}
