import { readFile } from "node:fs/promises";

import type { Refused } from "@flight-planner/core/api/socket";

import { operatorTokenFile } from "../auth/operator-token";
import { type Config, readConfig, SetupError } from "../config";

export function localAddress({ HOST, PORT }: Pick<Config, "HOST" | "PORT">): string {
	const host = HOST === "0.0.0.0" || HOST === "::" ? "127.0.0.1" : HOST;
	return `http://${host.includes(":") ? `[${host}]` : host}:${PORT}`;
}

export class ServerNotRunning extends SetupError {}

/** Calls the running server as its operator. Commands never open its database, which has one owner. */
export async function callServer(
	path: string,
	init: RequestInit = {},
	config = readConfig(process.env),
): Promise<Response> {
	const address = localAddress(config);
	const token = config.OPERATOR_TOKEN ?? (await readFile(operatorTokenFile(config), "utf8").catch(() => "")).trim();
	const response = await fetch(`${address}/api${path}`, {
		...init,
		headers: { authorization: `Bearer ${token}`, ...init.headers },
	}).catch(() => {
		throw new ServerNotRunning(`No server answers at ${address}. Start it, or set HOST and PORT.`);
	});
	if (response.ok) return response;
	const refused = (await response.json().catch(() => null)) as Refused | null;
	throw new SetupError(refused?.message ?? `The server answered ${response.status}.`);
}
