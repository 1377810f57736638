import { sql } from "drizzle-orm";
import { afterAll, beforeAll, expect, test } from "vitest";

import { openPostgres } from "../../server/db/postgres";
import { createLog } from "../../server/http/log";
import { startPostgres } from "../../server/testing/postgres";

let postgres, database;
beforeAll(async () => {
	postgres = await startPostgres();
	database = await openPostgres(postgres.url, createLog("silent"));
});
afterAll(async () => {
	postgres.stop();
	await database.close();
});

test("transactions that begin on connections which a restart broke give them back to the pool", async () => {
	const { db, driver } = database;
	const fillPool = async () => {
		const all = Array.from({ length: driver.client.options.max }, () =>
			db.transaction((tx) => tx.execute(sql`select pg_sleep(0.05)`)),
		);
		return new Set((await Promise.allSettled(all)).map(({ status }) => status));
	};

	await fillPool();
	// The restart blocks this process, so the pool has not heard of it when the transactions begin.
	postgres.restart();
	expect(await fillPool()).toEqual(new Set(["rejected"]));
	expect(await fillPool()).toEqual(new Set(["fulfilled"]));
});

test("a transaction whose process has gone silent loses its locks", async () => {
	const lock = (tx) => tx.execute(sql`select pg_advisory_xact_lock(1)`);
	let taken;
	const silent = database.db.transaction(async (tx) => {
		await lock(tx);
		taken = await database.db.transaction(lock);
	});
	await expect(silent).rejects.toThrow();
	expect(taken.rows).toHaveLength(1);
}, 120_000);
