/* Builds the named targets, or the server and the web app, where their sources have changed. */
import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

type Target = { title: string; sources: string[]; build: (folder: string) => Promise<void> };

const SHARED = ["core", "package.json", "scripts/build"];
const APP = [
	...SHARED,
	...["app", "features", "components", "hooks", "store", "services", "i18n", "constants", "assets", "public"],
	...["index.ts", "app.config.ts", "babel.config.js", "package-lock.json"],
];

const targets: Record<string, Target> = {
	server: {
		title: "the server",
		sources: [...SHARED, "server"],
		build: async (folder) => (await import("./server")).buildServer(folder),
	},
	web: {
		title: "the web app (about a minute the first time)",
		sources: APP,
		build: async (folder) => (await import("./web")).buildWeb(folder),
	},
	phones: {
		title: "the iOS and Android bundles",
		sources: APP,
		build: async (folder) => (await import("./expo")).exportPhoneBundles(folder),
	},
};

function filesIn(path: string): string[] {
	if (!existsSync(path) || /\.test\.|node_modules|testing/.test(path)) return [];
	return statSync(path).isDirectory()
		? readdirSync(path)
				.sort()
				.flatMap((name) => filesIn(join(path, name)))
		: [path];
}

function fingerprint(sources: string[]): string {
	const hash = createHash("sha256");
	for (const file of sources.flatMap(filesIn)) hash.update(file).update(readFileSync(file));
	return hash.digest("hex");
}

async function buildIfStale(name: string): Promise<void> {
	const target = targets[name];
	if (!target) throw new Error(`No target ${name}. There are: ${Object.keys(targets).join(", ")}.`);
	const folder = join("dist", name);
	const stamp = `${folder}.built`;
	const wanted = fingerprint(target.sources);
	if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, "utf8") === wanted) return;

	console.error(`Building ${target.title}...`);
	mkdirSync("dist", { recursive: true });
	rmSync(stamp, { force: true });
	await target.build(folder);
	writeFileSync(stamp, wanted);
}

async function main(names: string[]): Promise<void> {
	for (const name of names.length > 0 ? names : ["server", "web"]) await buildIfStale(name);
}

void main(process.argv.slice(2));
