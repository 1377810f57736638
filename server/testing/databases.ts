import { createHash, randomUUID } from "node:crypto";
import { mkdir, readdir, readFile, rename, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { PGlite } from "@electric-sql/pglite";
import pg from "pg";

import { adoptEmbedded } from "../db/embedded";
import { packagePath } from "../paths";

/** A migrated, empty database as a file. Loading it is several times faster than making one. */
async function emptyImage() {
	const migrations = packagePath("server/db/migrations");
	const hash = createHash("sha256").update(await readFile(join(migrations, "meta/_journal.json")));
	for (const name of await readdir(migrations))
		if (name.endsWith(".sql")) hash.update(await readFile(join(migrations, name)));
	const folder = packagePath("node_modules/.cache/test-databases");
	const file = join(folder, `${hash.digest("hex")}.tar`);
	const kept = await readFile(file).catch(() => null);
	if (kept) return new Blob([kept]);

	const client = await PGlite.create();
	const database = await adoptEmbedded(client);
	const image = await client.dumpDataDir("none");
	await database.close();
	const draft = `${file}.${randomUUID()}`;
	await mkdir(folder, { recursive: true });
	await writeFile(draft, Buffer.from(await image.arrayBuffer()));
	await rename(draft, file);
	return image;
}

export const openInMemory = async () => adoptEmbedded(await PGlite.create({ loadDataDir: await emptyImage() }));

/** A new database on the PostgreSQL that `adminUrl` names. */
export async function createPostgresDatabase(adminUrl = process.env.TEST_DATABASE_URL) {
	const name = `test_${randomUUID().replaceAll("-", "")}`;
	const admin = async (statement) => {
		const client = new pg.Client(adminUrl);
		await client.connect();
		await client.query(statement).finally(() => client.end());
	};
	await admin(`create database ${name}`);
	const url = new URL(adminUrl);
	url.pathname = name;
	return { url: url.href, drop: () => admin(`drop database ${name} with (force)`) };
}
