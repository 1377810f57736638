import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";

/**
 * A stand-in for gorush in sync mode. `accepted` holds the notifications it took, each with the `at` it came.
 * Set `behaviour` to "down" or "hang", or `refuse` to a function that gives a notification's error.
 */
export async function startPushGateway() {
	const gateway = { accepted: [], requests: [], behaviour: "up", refuse: () => null };
	const server = createServer(async (request, response) => {
		const { notifications } = await json(request).catch(() => ({ notifications: [] }));
		gateway.requests.push({ path: request.url, headers: request.headers, notifications });
		if (gateway.behaviour === "hang") return;
		if (gateway.behaviour === "down") return response.writeHead(503).end();
		if (notifications.length === 0 || notifications.length > 100) return response.writeHead(400).end();

		const logs = [];
		for (const notification of notifications) {
			const error = gateway.refuse(notification);
			if (error) logs.push({ notif_id: notification.notif_id, type: "failed-push", token: "*****", error });
			else gateway.accepted.push({ ...notification, at: performance.now() });
		}
		response.end(JSON.stringify({ success: "ok", counts: notifications.length, logs }));
	}).listen(0, "127.0.0.1");
	await once(server, "listening");

	return Object.assign(gateway, {
		url: `http://127.0.0.1:${server.address().port}`,
		close() {
			server.closeAllConnections();
			server.close();
		},
	});
}
