import { SECOND } from "@flight-planner/core/time/units";
import type { FastifyInstance } from "fastify";

/** How long a stopping server waits for its clients. The app sends again whatever was not answered. */
const GRACE_MS = 15 * SECOND;
const SWEEP_MS = 100;

/**
 * Lets `app.close()` end as soon as the requests under way have. By itself it would also wait for their kept-alive
 * connections to time out, and for ever for a client that has gone silent in mid-request.
 */
export function drainOnClose(app: FastifyInstance): void {
	let closing = false;
	app.addHook("onSend", (_request, reply, _payload, done) => {
		if (closing) reply.header("connection", "close");
		done();
	});
	app.addHook("preClose", async () => {
		closing = true;
		if (!app.server.listening) return;
		// For answers whose headers had gone out already.
		const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS);
		const limit = setTimeout(() => {
			app.server.closeAllConnections();
			app.websocketServer.clients.forEach((socket) => socket.terminate());
		}, GRACE_MS);
		app.server.once("close", () => [sweep, limit].forEach(clearTimeout));
	});
}
