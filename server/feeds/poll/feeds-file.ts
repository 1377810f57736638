import { readFile } from "node:fs/promises";
import { dirname, resolve } from "node:path";

import { z } from "zod";

import { SetupError } from "../../config";
import { FORMATS } from "../formats";
import type { ImportOptions } from "../import";
import type { Format } from "../reader";
import { dateOrder, formatName, sourceName } from "../settings";

const LIVE_INTERVAL_SECONDS = 60;
const TIMETABLE_INTERVAL_SECONDS = 3600;

const entry = z
	.strictObject({
		name: sourceName,
		url: z.string().optional(),
		file: z.string().optional(),
		format: formatName,
		mapping: z.string().optional(),
		headers: z.record(z.string(), z.string()).default({}),
		body: z.string().optional(),
		intervalSeconds: z.number().min(1).max(604_800).optional(),
		timeoutSeconds: z.number().min(0.1).max(600).default(30),
		timetable: z.boolean().optional(),
		charter: z.boolean().optional(),
		dateOrder,
	})
	.refine(({ url, file }) => !url !== !file, "give either url or file");

const feedsFile = z.strictObject({
	sources: z
		.array(entry)
		.refine((all) => new Set(all.map(({ name }) => name)).size === all.length, "two sources have the same name"),
});

export type Address = { url: string; headers: Record<string, string>; body?: string };
export type Source = {
	from: Address | { file: string };
	intervalSeconds: number;
	timeoutSeconds: number;
	options: ImportOptions;
};

const readText = (path: string): Promise<string> =>
	readFile(path).then(
		(bytes) => new TextDecoder().decode(bytes),
		(error: NodeJS.ErrnoException) =>
			Promise.reject(new SetupError(`FEEDS_FILE: cannot read ${path} (${error.code}).`)),
	);

/** No message here quotes an address or a header, as either may hold a key. */
async function addressOf(given: z.output<typeof entry>, folder: string, env: NodeJS.ProcessEnv): Promise<Address> {
	const fail = (problem: string): never => {
		throw new SetupError(`FEEDS_FILE: ${given.name}: ${problem}.`);
	};
	const fill = (text: string) =>
		text.replace(/\$\{(\w+)\}/g, (_, name: string) => env[name] || fail(`the environment variable ${name} is not set`));
	const url = fill(given.url ?? "");
	if (!/^https?:\/\//.test(url) || !URL.canParse(url))
		fail("url must be an address that starts with http:// or https://");
	if (new URL(url).username) fail("put the user name and password in an Authorization header, not in url");
	const headers = Object.entries(given.headers).map(([name, template]) => {
		const value = fill(template).trim();
		if (!/^[\w-]+$/.test(name) || !/^[ -~]*$/.test(value))
			fail(`the header ${name} holds a character that HTTP forbids`);
		return [name.toLowerCase(), value] as const;
	});
	const body = given.body && fill(await readText(resolve(folder, given.body)));
	return { url, headers: Object.fromEntries(headers), body };
}

function parseJson(text: string): unknown {
	try {
		return JSON.parse(text);
	} catch (error) {
		throw new SetupError(`FEEDS_FILE is not valid JSON${/ at position \d+/.exec(String(error))?.[0] ?? ""}.`);
	}
}

/** Paths in the file count from its own folder. */
export async function readFeedsFile(path: string, env: NodeJS.ProcessEnv): Promise<Source[]> {
	const { data, error } = feedsFile.safeParse(parseJson(await readText(path)));
	if (error)
		throw new SetupError(
			error.issues.map((issue) => `FEEDS_FILE: ${issue.path.join(".")}: ${issue.message}`).join("\n"),
		);
	const folder = dirname(path);
	return Promise.all(
		data.sources.map(async (given) => {
			const { name, file, format, charter, timeoutSeconds } = given;
			const timetable = given.timetable ?? (format && (FORMATS[format] as Format).timetable);
			const mapping = given.mapping && (await readText(resolve(folder, given.mapping)));
			return {
				from: file ? { file: resolve(folder, file) } : await addressOf(given, folder, env),
				intervalSeconds: given.intervalSeconds ?? (timetable ? TIMETABLE_INTERVAL_SECONDS : LIVE_INTERVAL_SECONDS),
				timeoutSeconds,
				options: { source: name, format, mapping, charter, dateOrder: given.dateOrder, replace: timetable },
			};
		}),
	);
}
