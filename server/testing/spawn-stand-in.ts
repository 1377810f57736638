import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

import { driverOf } from "./client";

/** Starts `stand-in.ts` from the project's root. `env` holds server settings. */
export async function spawnStandIn(env = {}) {
	const child = spawn(process.execPath, ["--import", "tsx", "server/testing/stand-in.ts"], {
		env: { ...process.env, STAND_IN_ENV: JSON.stringify(env) },
		stdio: ["pipe", "pipe", "inherit"],
	});
	const exited = once(child, "exit");
	const lines = createInterface(child.stdout);
	const [line] = await Promise.race([once(lines, "line"), exited]);
	if (typeof line !== "string") throw new Error("The stand-in server did not start");
	const { url } = JSON.parse(line);
	return {
		...driverOf(url),
		setFaults: (faults = {}) =>
			fetch(`${url}/stand-in`, {
				method: "POST",
				headers: { "content-type": "application/json" },
				body: JSON.stringify(faults),
			}),
		restart: () => child.kill("SIGHUP") && once(lines, "line"),
		async close() {
			child.stdin.end();
			await exited;
		},
	};
}
