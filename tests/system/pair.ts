import { sql } from "drizzle-orm";
import { expect } from "vitest";

import { queryRows } from "../../server/db/database";
import { openPostgres } from "../../server/db/postgres";
import { createLog } from "../../server/http/log";
import { clientOf } from "../../server/testing/client";
import { startPostgres } from "../../server/testing/postgres";
import { BUILT_COMMAND, spawnServer } from "../../server/testing/process";
import { startPushGateway } from "../../server/testing/push-gateway";

/** Waits for a value. The limit only ends a test that would hang. */
export const soon = (read) => expect.poll(read, { timeout: 120_000, interval: 50 });

/** The alert that a notification to the gateway shows, or undefined for a silent one. */
export const alertIdOf = ({ data: { body } }) => (typeof body === "string" ? JSON.parse(body) : body).alertId;

/**
 * Two server processes that start together on an empty PostgreSQL of their own, and a push gateway. Each process ever
 * started calls the gateway at a `pushPath` of its own.
 */
export async function startPair(env = {}) {
	const postgres = await startPostgres();
	const gateway = await startPushGateway();
	const started = [];
	let count = 0;
	const spawn = async (more = {}) => {
		const prefix = `/${count++}`;
		const settings = { DATABASE_URL: postgres.url, PUSH_GATEWAY_URL: gateway.url + prefix, ...env, ...more };
		const server = { ...(await spawnServer(settings, BUILT_COMMAND)), pushPath: `${prefix}/api/push` };
		started.push(server);
		return server;
	};
	const stopAll = async () => {
		await Promise.all(started.map((server) => server.stop("SIGKILL")));
		gateway.close();
		postgres.stop();
	};
	const starts = [spawn(), spawn()];
	if ((await Promise.allSettled(starts)).some(({ status }) => status === "rejected")) await stopAll();
	const servers = await Promise.all(starts);
	const database = await openPostgres(postgres.url, createLog("silent"));
	const rows = (query) => queryRows(database.db, sql.raw(query));

	return {
		postgres,
		gateway,
		servers,
		spawn,
		db: database.db,
		rows,
		queuedPushes: async () => (await rows("select id from pgboss.job")).length,
		/** The user's client for whichever process is now at that place. */
		on: (place, { token }) => clientOf(servers[place].url, token),
		/** Ends the process at a place and starts another there. Resolves to the exit code of the first. */
		async replace(place, signal, more = {}) {
			const code = await servers[place].stop(signal);
			servers[place] = await spawn(more);
			return code;
		},
		close: () => database.close().finally(stopAll),
	};
}
