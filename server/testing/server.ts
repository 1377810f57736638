import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { Clock } from "../clock";
import { readConfig } from "../config";
import { startServer } from "../server";
import { driverOf, OPERATOR_TOKEN } from "./client";
import { createPostgresDatabase, openInMemory } from "./databases";

/**
 * The real server on a free port and an empty database: in memory, or on PostgreSQL when TEST_DATABASE_URL is set.
 * Sample flights are off unless `env` turns them on. `restart` keeps the database, the clock and the port.
 */
export async function startTestServer({ env = {}, now = undefined, ...options } = {}) {
	const dataDir = await mkdtemp(join(tmpdir(), "flight-planner-"));
	const postgres = process.env.TEST_DATABASE_URL ? await createPostgresDatabase() : null;
	const memory = postgres ? null : await openInMemory();
	const clock = new Clock();
	if (now) clock.set(now);

	const start = (port) => {
		const settings = { PORT: port, DATA_DIR: dataDir, OPERATOR_TOKEN, SAMPLE_FLIGHTS: "off", LOG_LEVEL: "error" };
		const database = memory && { ...memory, close: () => memory.driver.client.unlisten("flight_planner") };
		return startServer(readConfig({ ...settings, DATABASE_URL: postgres?.url, ...env }), {
			clock,
			database,
			...options,
		});
	};
	let server = await start("0");

	return {
		...driverOf(server.url),
		get ctx() {
			return server.ctx;
		},
		async restart() {
			await server.close();
			server = await start(new URL(server.url).port);
			// Uses up a kept-alive connection to the old server, which would fail the test's next call.
			await fetch(`${server.url}/api/health`).catch(() => undefined);
		},
		async close() {
			await server.close();
			await memory?.close();
			await postgres?.drop();
			await rm(dataDir, { recursive: true, force: true });
		},
	};
}
