import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import type { Logger } from "pino";

import { SetupError } from "../config";
import { packagePath } from "../paths";
import { type Database, type Listener, NAMING } from "./database";

const MIGRATION_LOCK = 7_431_001;
const RELISTEN_MS = 500;
/** A process that freezes or loses its network in a transaction would hold its locks, and so all alerts, for hours. */
const MAX_SILENCE_MS = 30_000;

async function migrateAlone(pool: pg.Pool): Promise<void> {
	const client = await pool.connect().catch((error: Error) => {
		throw new SetupError(`Could not reach the database at DATABASE_URL: ${error.message}`);
	});
	try {
		await client.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);
		await migrate(drizzle({ client }), { migrationsFolder: packagePath("server/db/migrations") });
	} finally {
		// Ending the connection frees the lock.
		client.release(true);
	}
}

/**
 * Takes back a connection that breaks while it is lent. Drizzle never returns one whose `begin` failed, so a database
 * restart could use up the pool for good.
 */
function reclaimBroken(pool: pg.Pool): void {
	const lent = new WeakSet<pg.PoolClient>();
	pool.on("acquire", (client) => lent.add(client));
	pool.on("release", (_error, client) => lent.delete(client));
	pool.on("connect", (client) =>
		// The borrower learns of it from its query. Unheard, this event would end the process.
		client.on("error", (error) => {
			if (!lent.has(client)) return;
			client.release(error);
			client.release = () => undefined;
		}),
	);
}

/** Listens on a connection of its own, which it opens again whenever it breaks. Returns the way to stop. */
async function keepListening(settings: pg.ClientConfig, channel: string, listener: Listener, log: Logger) {
	let client: pg.Client;
	let retry: NodeJS.Timeout | undefined;
	let stopped = false;

	const connect = async () => {
		client = new pg.Client(settings);
		client.on("notification", ({ payload = "" }) => listener.onMessage(payload));
		client.on("error", (error) => log.warn({ err: error }, "Lost the database's notifications"));
		client.once("end", () => {
			if (!stopped) retry = setTimeout(() => connect().then(listener.onGap, () => client.end()), RELISTEN_MS);
		});
		await client.connect();
		await client.query(`listen ${client.escapeIdentifier(channel)}`);
	};
	await connect();

	return async () => {
		stopped = true;
		clearTimeout(retry);
		await client.end();
	};
}

export async function openPostgres(connectionString: string, log: Logger): Promise<Database> {
	const settings = {
		connectionString,
		options: "-c timezone=UTC -c jit=off",
		idle_in_transaction_session_timeout: MAX_SILENCE_MS,
		connectionTimeoutMillis: 10_000,
		keepAlive: true,
	};
	const pool = new pg.Pool({ ...settings, max: 16 });
	pool.on("error", (error) => log.warn({ err: error }, "Lost an idle database connection"));
	reclaimBroken(pool);
	await migrateAlone(pool).catch(async (error: unknown) => {
		await pool.end();
		throw error;
	});

	const stops: (() => Promise<void>)[] = [];
	return {
		db: drizzle({ client: pool, ...NAMING }),
		driver: { kind: "postgres", client: pool },
		listen: async (channel, listener) => void stops.push(await keepListening(settings, channel, listener, log)),
		close: async () => {
			await Promise.all(stops.map((stop) => stop()));
			await pool.end();
		},
	};
}
