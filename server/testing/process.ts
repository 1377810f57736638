import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createInterface } from "node:readline";

import { driverOf, OPERATOR_TOKEN } from "./client";

export const BUILT_COMMAND = [process.execPath, "dist/server/main.mjs"];

/** `flight-planner serve` as a process of its own. `env` must name DATABASE_URL or DATA_DIR. */
export async function spawnServer(
	env,
	command = [process.execPath, "--import", "tsx", "server/cli/main.ts"],
	cwd = undefined,
) {
	const child = spawn(command[0], [...command.slice(1), "serve"], {
		cwd,
		env: { ...process.env, MODE: "demo", PORT: "0", OPERATOR_TOKEN, SAMPLE_FLIGHTS: "off", ...env },
		stdio: ["ignore", "pipe", "inherit"],
	});
	const exited = once(child, "exit");
	const output = [];
	const url = await new Promise((resolve, reject) => {
		createInterface(child.stdout).on("line", (line) => {
			output.push(line);
			const [, address] = /ready at (\S+)/.exec(line) ?? [];
			if (address) resolve(address);
		});
		void exited.then(() => reject(new Error(`The server did not start:\n${output.join("\n")}`)));
	});
	return {
		...driverOf(url),
		output,
		/** Linux only. */
		peakMemoryMb: () => Math.round(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${child.pid}/status`, "utf8"))[1] / 1024),
		/** Resolves to the exit code. */
		async stop(signal = "SIGTERM") {
			child.kill(signal);
			return (await exited)[0];
		},
	};
}
