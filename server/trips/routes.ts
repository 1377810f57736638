import { randomUUID } from "node:crypto";

import { idParams } from "@flight-planner/core/api/fields";
import { leavePlanInput, manualFlight, newTrip, tripLink, tripPatch } from "@flight-planner/core/api/trips";

import { loadUser, profileOf } from "../account/profile";
import { storedFlight } from "../flights/feed";
import { leaveGroupOfTrip } from "../groups/membership";
import { notFound, Refusal } from "../http/refusal";
import type { Subject } from "../http/subject";
import { pollFlight } from "../tracking/worker";
import { ownTrip, patchTrip } from "./edits";
import { saveLeavePlan } from "./leave-plan";
import { ensureTrip, lockOwner, markSeen, removeTrip } from "./lifecycle";
import { loadTrip, loadTrips } from "./load";
import { editManual, linkManual, readManual, storeManual } from "./manual";
import { trips } from "./tables";

export const tripRoutes: Subject = (api, ctx) => {
	const { db } = ctx;

	const feedFlight = async (flightId: string | undefined) => {
		const row = flightId && (await storedFlight(ctx, flightId));
		if (!row) throw notFound("Flight");
		return row;
	};

	api.get(
		"/trips",
		{ schema: { summary: "The user's trips, with the settings that they follow" } },
		async (request) => {
			const user = await loadUser(db, request.session.userId);
			return { trips: await loadTrips(db, user), settings: profileOf(user).settings };
		},
	);

	api.post(
		"/trips",
		{ schema: { summary: "Track a flight, or give the user's trip on it", body: newTrip } },
		async ({ session: { userId }, body: { id, manual, schedDep, hasCheckedBag, ...body } }) => {
			const flight = manual ? readManual(manual, randomUUID()) : await feedFlight(body.flightId);
			const { tripId, flightId } = await db.transaction(async (tx) => {
				await lockOwner(tx, userId);
				// The same request sent again.
				const [made] = id ? await tx.select().from(trips).where(ownTrip(userId, id)) : [];
				if (made) return { tripId: made.id, flightId: made.flightId };

				if ("status" in flight) await storeManual(tx, flight, userId);
				const request = { id, ownerId: userId, flightId: flight.id, ownSchedDep: schedDep, hasCheckedBag };
				return { tripId: await ensureTrip(ctx, tx, request), flightId: flight.id };
			});
			await pollFlight(ctx, flightId);
			return loadTrip(ctx, db, userId, tripId);
		},
	);

	api.get("/trips/:id", { schema: { summary: "One trip", params: idParams } }, ({ session, params }) =>
		loadTrip(ctx, db, session.userId, params.id),
	);

	api.patch(
		"/trips/:id",
		{ schema: { summary: "Change a trip's offsets, bag or check-in", params: idParams, body: tripPatch } },
		({ session, params, body }) => db.transaction((tx) => patchTrip(ctx, tx, session.userId, params.id, body)),
	);

	api.put(
		"/trips/:id/flight",
		{ schema: { summary: "Change a manual flight and tell its group", params: idParams, body: manualFlight } },
		async ({ session: { userId }, params, body }) => {
			await pollFlight(ctx, await db.transaction((tx) => editManual(ctx, tx, userId, params.id, body)));
			return loadTrip(ctx, db, userId, params.id);
		},
	);

	api.post(
		"/trips/:id/link",
		{ schema: { summary: "Move a manual flight's trips to the feed's flight", params: idParams, body: tripLink } },
		async ({ session: { userId }, params, body }) => {
			const { id: flightId, sample } = await feedFlight(body.flightId);
			if (sample) throw new Refusal(400, "sample_flight", "A real flight cannot be linked to a sample");
			const tripId = await db.transaction(async (tx) => {
				const linked = await loadTrip(ctx, tx, userId, await linkManual(ctx, tx, userId, params.id, flightId));
				await markSeen(tx, linked.id, linked.flight, linked.delayConfirmed);
				return linked.id;
			});
			await pollFlight(ctx, flightId);
			return loadTrip(ctx, db, userId, tripId);
		},
	);

	api.put(
		"/trips/:id/leave-plan",
		{ schema: { summary: "Plan when to leave home", params: idParams, body: leavePlanInput } },
		({ session, params, body }) => saveLeavePlan(ctx, session.userId, params.id, body),
	);

	api.delete(
		"/trips/:id",
		{ schema: { summary: "Delete a trip with its plan and alerts", params: idParams } },
		async ({ session, params }, reply) => {
			await db.transaction(async (tx) => {
				if ((await tx.$count(trips, ownTrip(session.userId, params.id))) === 0) throw notFound("Trip");
				await leaveGroupOfTrip(ctx, tx, params.id);
				await removeTrip(ctx, tx, params.id);
			});
			return reply.code(204).send();
		},
	);
};
