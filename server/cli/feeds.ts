import { openAsBlob } from "node:fs";
import { readFile, stat } from "node:fs/promises";
import { parse, resolve } from "node:path";
import { createInterface } from "node:readline";
import { Readable } from "node:stream";

import { type Command, Option } from "commander";

import { type Config, readConfig, SetupError } from "../config";
import type { FileReport } from "../feeds/import";
import { LIMITS, overBytes } from "../feeds/limits";
import type { ProgressLine } from "../feeds/progress";
import { DATE_ORDERS } from "../feeds/reader";
import type { SourceSummary } from "../flights/sources";
import { count, describeImport, describeSource } from "./feed-reports";
import { callServer, ServerNotRunning } from "./operator";

type ImportFlags = {
	source?: string;
	format?: string;
	mapping?: string;
	dateOrder?: string;
	charter?: boolean;
	replace?: boolean;
	dryRun?: boolean;
};

/** npm runs a script in the package's folder, and keeps the user's own in INIT_CWD. */
async function existingFile(given: string): Promise<string> {
	const path = resolve(process.env.INIT_CWD ?? "", given);
	const found = await stat(path).catch(() => null);
	if (!found?.isFile()) throw new SetupError(`There is no file ${path}.`);
	if (found.size > LIMITS.fileBytes) throw new SetupError(overBytes(path, LIMITS.fileBytes).message);
	return path;
}

/** Uses the running server, or else starts one for as long as `work` takes. */
async function withServer(work: (config: Config) => Promise<void>): Promise<void> {
	const config = readConfig(process.env);
	try {
		await callServer("/health", {}, config);
	} catch (error) {
		if (!(error instanceof ServerNotRunning)) throw error;
		console.error(
			`No server is running, so this opens ${config.DATABASE_URL ? "PostgreSQL" : config.DATA_DIR} itself.`,
		);
		const { startServer } = await import("../server");
		const own = { ...config, HOST: "127.0.0.1", PORT: 0, FEEDS_FILE: undefined };
		const server = await startServer(own);
		return work({ ...own, PORT: Number(new URL(server.url).port) }).finally(server.close);
	}
	return work(config);
}

async function followProgress({ body }: Response): Promise<FileReport> {
	const { stderr } = process;
	let shown = "";
	try {
		for await (const text of createInterface(Readable.from(body ?? []))) {
			const line = JSON.parse(text) as ProgressLine;
			if ("report" in line) return line.report;
			if ("message" in line) throw new SetupError(line.message);
			const state =
				line.stored > 0 ? `Stored ${count(line.stored)} of ${count(line.read)}` : `Read ${count(line.read)}`;
			if (state !== shown && line.read > 0) stderr.write(stderr.isTTY ? `\r${state}\x1b[K` : `${state}\n`);
			shown = state;
		}
	} catch (error) {
		if (error instanceof SetupError) throw error;
	} finally {
		if (stderr.isTTY) stderr.write("\r\x1b[K");
	}
	throw new SetupError("The server stopped before the import ended. Import the file again.");
}

async function importCommand(file: string, flags: ImportFlags): Promise<void> {
	const path = await existingFile(file);
	const source =
		flags.source ??
		(parse(path)
			.name.match(/[\p{L}\p{N}]+/gu)
			?.join("-")
			.slice(0, 80) ||
			"import");
	const mapping = flags.mapping && new TextDecoder().decode(await readFile(await existingFile(flags.mapping)));
	if (mapping && mapping.length > LIMITS.mappingLength)
		throw new SetupError(`The mapping is longer than ${LIMITS.mappingLength} characters. Use it from FEEDS_FILE.`);
	const query = new URLSearchParams();
	for (const [name, value] of Object.entries({ ...flags, source, mapping, progress: true })) {
		if (value !== undefined) query.set(name, String(value));
	}
	await withServer(async (config) => {
		const upload = {
			method: "POST",
			headers: { "content-type": "application/octet-stream" },
			body: await openAsBlob(path),
		};
		const report = await followProgress(await callServer(`/operator/import?${query}`, upload, config));
		console.log(describeImport(report, source, flags.dryRun));
		if (report.flights === 0 && report.skippedCount > 0) process.exitCode = 1;
	});
}

const feedsCommand = () =>
	withServer(async (config) => {
		const { sources } = (await (await callServer("/operator/feeds", {}, config)).json()) as {
			sources: SourceSummary[];
		};
		console.log(sources.map(describeSource).join("\n\n") || "No sources yet. Import a file, or set FEEDS_FILE.");
	});

export function addFeedCommands(program: Command): void {
	program
		.command("import <file>")
		.description("put a file's flights on the board")
		.option("--source <name>", "the name under which later files update these flights (default: the file's name)")
		.option("--format <format>", "csv, xlsx, ssim, aidx, json or xml (default: recognised)")
		.option("--mapping <file>", "a JSONata mapping onto the flight table's columns")
		.addOption(new Option("--date-order <order>", "for dates such as 03/04/2027").choices(DATE_ORDERS))
		.option("--charter", "flights without a type are charters")
		.option("--replace", "withdraw the source's flights that this file leaves out (default for SSIM)")
		.option("--no-replace", "withdraw nothing")
		.option("--dry-run", "report what would change, and store nothing")
		.action(importCommand);
	program.command("feeds").description("show each source's health and coverage").action(feedsCommand);
}
