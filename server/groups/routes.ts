import { idParams } from "@flight-planner/core/api/fields";
import { invite, memberParams, newGroup } from "@flight-planner/core/api/groups";
import type { GroupPreview } from "@flight-planner/core/groups/types";
import { HOUR } from "@flight-planner/core/time/units";

import { type Quota, spend } from "../http/quota";
import { notFound } from "../http/refusal";
import type { Subject } from "../http/subject";
import { loadTrip } from "../trips/load";
import { chatRoutes } from "./chat";
import { openInvite, renewInvite } from "./invites";
import { createGroup, deleteGroup, joinGroup, removeMember } from "./lifecycle";
import { announceMembers, relayGroupNews } from "./news";
import { enterGroup, loadGroup, requireOrganiser } from "./roster";

const INVITE_TRIES: Quota = { name: "invite tries", max: 60, windowMs: HOUR };

export const groupRoutes: Subject = async (api, ctx) => {
	const { db } = ctx;
	relayGroupNews(ctx);
	await chatRoutes(api, ctx);

	api.post(
		"/groups",
		{ schema: { summary: "Create a group from a trip", body: newGroup } },
		({ body, session: { userId } }) =>
			db.transaction(async (tx) => loadGroup(tx, await createGroup(ctx, tx, userId, body.tripId), userId)),
	);

	api.post(
		"/groups/preview",
		{ schema: { summary: "The flight and head count behind an invite", body: invite } },
		async ({ body, session }): Promise<GroupPreview> => {
			await spend(ctx, INVITE_TRIES, session.userId);
			const { roster, host } = await openInvite(ctx, db, body.code);
			const { flight, depAirport, arrAirport } = await loadTrip(ctx, db, host.userId, host.tripId);
			const { carrierCode, number, date, schedDep, sample } = flight;
			return {
				flight: { carrierCode, number, date, schedDep, sample },
				depAirport,
				arrAirport,
				memberCount: roster.seats.length,
			};
		},
	);

	api.post(
		"/groups/join",
		{ schema: { summary: "Join a group", body: invite } },
		async ({ body, session: { userId } }) => {
			await spend(ctx, INVITE_TRIES, userId);
			return db.transaction(async (tx) => loadGroup(tx, await joinGroup(ctx, tx, userId, body.code), userId));
		},
	);

	api.get("/groups/:id", { schema: { summary: "A group and its members", params: idParams } }, ({ params, session }) =>
		loadGroup(db, params.id, session.userId),
	);

	api.post(
		"/groups/:id/invite",
		{ schema: { summary: "Replace the invite code", params: idParams } },
		({ params, session }) =>
			db.transaction(async (tx) => {
				requireOrganiser((await enterGroup(tx, params.id, session.userId)).seat);
				await renewInvite(ctx, tx, params.id);
				await announceMembers(ctx, tx, params.id);
				return loadGroup(tx, params.id, session.userId);
			}),
	);

	api.delete(
		"/groups/:id/members/:userId",
		{ schema: { summary: "Leave a group, or as its organiser remove a member", params: memberParams } },
		async ({ params, session }, reply) => {
			await db.transaction(async (tx) => {
				const { roster, seat } = await enterGroup(tx, params.id, session.userId);
				const leaver = roster.seats.find(({ userId }) => userId === params.userId);
				if (!leaver) throw notFound("Member");
				if (leaver !== seat) {
					requireOrganiser(seat);
					await renewInvite(ctx, tx, roster.id);
				}
				await removeMember(ctx, tx, roster, leaver);
			});
			return reply.code(204).send();
		},
	);

	api.delete(
		"/groups/:id",
		{ schema: { summary: "Delete a group; its members keep their trips", params: idParams } },
		async ({ params, session }, reply) => {
			await db.transaction(async (tx) => {
				const { roster, seat } = await enterGroup(tx, params.id, session.userId);
				requireOrganiser(seat);
				await deleteGroup(ctx, tx, roster);
			});
			return reply.code(204).send();
		},
	);
};
