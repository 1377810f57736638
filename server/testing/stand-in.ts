/*
 * The real server in memory, as a process for the app's tests. It prints its address as one line of JSON, and ends
 * when its input closes. SIGHUP restarts it on the same database.
 * `POST /stand-in { fail, delayMs }` makes the app's calls fail or wait; `{}` heals it.
 * `fail` is a status code, "drop" (the connection breaks) or "drop-reply" (it breaks after the work is done).
 */
import { resolve } from "node:path";
import { setTimeout as wait } from "node:timers/promises";

import { startTestServer } from "./server";

let faults = {};
const affected = (request) => request.url.startsWith("/api/") && !request.url.startsWith("/api/operator/");

const server = await startTestServer({
	env: JSON.parse(process.env.STAND_IN_ENV ?? "{}"),
	webDir: process.env.WEB_DIR && resolve(process.env.WEB_DIR),
	extend(app) {
		app.post("/stand-in", (request) => (faults = request.body));
		app.addHook("onRequest", async (request, reply) => {
			if (!affected(request)) return;
			if (faults.delayMs) await wait(faults.delayMs);
			if (faults.fail === "drop") return reply.hijack().raw.destroy();
			if (typeof faults.fail === "number")
				return reply.code(faults.fail).send({ code: "stand_in", message: "Told to fail" });
		});
		app.addHook("onSend", async (request) => {
			if (affected(request) && faults.fail === "drop-reply") request.socket.destroy();
		});
	},
});
console.log(JSON.stringify({ url: server.url }));
process.on("SIGHUP", () => server.restart().then(() => console.log("restarted")));
process.stdin.on("end", () => server.close().finally(() => process.exit())).resume();
