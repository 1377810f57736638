import { alertsRead, remindersConfirmed } from "@flight-planner/core/api/alerts";
import { SECOND } from "@flight-planner/core/time/units";

import type { Subject } from "../http/subject";
import { confirmReminders, forwardAlerts, listAlerts, markRead } from "./alerts";
import { followFeedNews } from "./feed-news";
import { pruneTracking } from "./prune";
import { workerOf } from "./worker";

export const trackingRoutes: Subject = async (api, ctx) => {
	const { db, bus, chores } = ctx;
	const worker = workerOf(ctx);

	const markAffected = await followFeedNews(ctx);
	chores.every("poll flights", SECOND, () => markAffected().then(worker.sweep));
	bus.subscribe("polls", () => chores.run("poll flights", worker.sweep));
	bus.subscribe("alerts", (items) => chores.run("forward alerts", () => forwardAlerts(ctx, items)));
	chores.onPrune(() => pruneTracking(ctx));
	api.addHook("onClose", async () => void (worker.stopped = true));

	api.get("/alerts", { schema: { summary: "The user's latest alerts, newest first" } }, async ({ session }) => ({
		alerts: await listAlerts(db, session.userId),
	}));

	api.post(
		"/alerts/read",
		{ schema: { summary: "Mark alerts as read", body: alertsRead } },
		async ({ session, body }, reply) => {
			await markRead(db, session.userId, body.upTo);
			return reply.code(204).send();
		},
	);

	api.post(
		"/reminders/confirm",
		{ schema: { summary: "Report the leave reminders that the phone holds", body: remindersConfirmed } },
		async ({ session, body }, reply) => {
			await confirmReminders(db, session.userId, body.reminders);
			return reply.code(204).send();
		},
	);
};
