/* The sender for gorush, an open-source gateway to APNs and FCM, shaped as expo-notifications reads a push. */
import { ALERT_CHANNEL_ID } from "@flight-planner/core/alerts/types";
import { SECOND } from "@flight-planner/core/time/units";
import { z } from "zod";

import { type Failure, type Push, type PushSender, SEND_TIMEOUT_SECONDS } from "./sender";

const PLATFORM = { ios: 1, android: 2 };

/**
 * What APNs and FCM say of a token whose app is gone. `BadDeviceToken` is left out: APNs also says it of every good
 * token while the gateway is set to the wrong environment.
 */
const DEAD_TOKEN =
	/Unregistered|NotRegistered|ExpiredToken|not-registered|entity was not found|not a valid FCM registration token/i;

/** Refusals are listed only in the gateway's sync mode, and name the notification, as its token is masked. */
const reply = z.object({
	logs: z.array(z.object({ notif_id: z.string().optional(), type: z.string(), error: z.string() })).nullish(),
});

/** The same on a repeat, which then replaces the first. Silent pushes of one trip replace each other. */
const collapseId = ({ data }: Push) => (data.kind === "alert" ? data.alertId : data.tripId);

function forIos(push: Push, bundleId: string) {
	const { text, data } = push;
	const common = { platform: PLATFORM.ios, topic: bundleId, collapse_id: collapseId(push), data: { body: data } };
	if (!text) return { ...common, push_type: "background", priority: "normal", content_available: true };
	const shown = { title: text.title, message: text.body, sound: "default", "thread-id": data.tripId };
	return { ...common, ...shown, push_type: "alert", priority: "high" };
}

/** Data only, so that the app shows it. A `topic` here would broadcast it, and the `tag` is what it replaces. */
function forAndroid(push: Push) {
	const { text, data } = push;
	const shown = text && { title: text.title, message: text.body, channelId: ALERT_CHANNEL_ID, tag: collapseId(push) };
	// Android throttles an app whose high-priority messages show nothing.
	return {
		platform: PLATFORM.android,
		priority: text ? "high" : "normal",
		data: { ...shown, body: JSON.stringify(data) },
	};
}

export function gorushSender(gatewayUrl: string, bundleId: string): PushSender {
	const address = new URL(gatewayUrl);
	address.pathname = `${address.pathname.replace(/\/$/, "")}/api/push`;
	// fetch refuses an address with a password in it, which a proxy in front of the gateway may need.
	const login = address.username && decodeURIComponent(`${address.username}:${address.password}`);
	address.username = address.password = "";
	const headers = {
		"content-type": "application/json",
		...(login && { authorization: `Basic ${Buffer.from(login).toString("base64")}` }),
	};

	return async (pushes) => {
		const notifications = pushes
			.filter(({ platform }) => platform !== "web")
			.map((push) => ({
				notif_id: push.id,
				tokens: [push.token],
				...(push.platform === "ios" ? forIos(push, bundleId) : forAndroid(push)),
			}));
		if (notifications.length === 0) return [];

		const response = await fetch(address, {
			method: "POST",
			headers,
			body: JSON.stringify({ notifications }),
			redirect: "error",
			signal: AbortSignal.timeout(SEND_TIMEOUT_SECONDS * SECOND),
		});
		const body = await response.text();
		if (!response.ok) throw new Error(`The push gateway answered ${response.status}`);
		return (reply.parse(JSON.parse(body)).logs ?? []).flatMap(({ notif_id: id, type, error }): Failure[] =>
			id && type === "failed-push" ? [{ id, outcome: DEAD_TOKEN.test(error) ? "dead" : "retry", reason: error }] : [],
		);
	};
}
