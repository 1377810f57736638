/*
 * Workbooks, documents and mappings are read in a process of their own. A regular expression that never ends, or one
 * huge allocation, cannot be stopped in a thread without risk to the server.
 */
import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import { createInterface } from "node:readline";

import { SECOND } from "@flight-planner/core/time/units";

import { LIMITS, MB, overBytes } from "./limits";
import { brokenFile } from "./reader";

const OVERRUN_SIGNAL = "SIGALRM";

/** Text, so that it needs no file beside the server's bundle. The watchdog counts CPU time, which load does not stretch. */
const FRAME = `
const job = JSON.parse(require("fs").readFileSync(0, "utf8"));
const load = (name) => require(job.libraries[name]);
const send = (message) => new Promise((done) => process.stdout.write(JSON.stringify(message) + "\\n", done));
const sendAll = async (items, sheet) => {
	for (let at = 0; at < items.length; at += 1000) await send({ sheet, at, items: items.slice(at, at + 1000) });
};
const watch = \`setInterval(() => {
	const { user, system } = process.cpuUsage();
	if (user + system > \${job.cpuMs * 1000}) process.kill(process.pid, "${OVERRUN_SIGNAL}");
}, 100)\`;
new (require("worker_threads").Worker)(watch, { eval: true }).unref();
let stage = "The file is broken";
work()
	.then(() => send({ done: true }), (error) => send({ problem: stage + ": " + String(error.message).slice(0, 300) }))
	.then(() => process.exit());
`;

export type Job = {
	/** Defines `async function work()`, which reads `job`, may set `stage`, and passes its result to `sendAll`. */
	script: string;
	libraries: string[];
	input: object;
	bytes: number;
	signal?: AbortSignal;
};

/** Up to 1,000 items of a result, from position `at`. */
export type Piece<Item> = { sheet?: string; at: number; items: Item[] };

const { resolve } = createRequire(import.meta.url);

/** Runs a job to its end, and gives a way to go through its result, as often as needed. */
export async function runIsolated<Item>({ script, libraries, input, bytes, signal }: Job) {
	const cpuMs = LIMITS.isolatedMs + (LIMITS.isolatedMsPerMb * bytes) / MB;
	const child = spawn(process.execPath, [`--max-old-space-size=${LIMITS.isolatedHeapMb}`, "-e", script + FRAME], {
		env: { TZ: "UTC" },
		stdio: ["pipe", "pipe", "ignore"],
		signal,
		killSignal: "SIGKILL",
	});
	let failure: Error | undefined;
	child.on("error", (error) => (failure = error));
	const closed = new Promise((done) => child.on("close", done));
	const paths = Object.fromEntries(libraries.map((name) => [name, resolve(name)]));
	child.stdin.on("error", () => undefined).end(JSON.stringify({ ...input, cpuMs, libraries: paths }));

	const lines: string[] = [];
	let size = 0;
	child.stdout.on("data", (chunk: Buffer) => {
		if ((size += chunk.length) <= LIMITS.fileBytes) return;
		failure = overBytes("The result", LIMITS.fileBytes);
		child.stdout.destroy();
		child.kill("SIGKILL");
	});
	createInterface(child.stdout).on("line", (line) => lines.push(line));
	await closed;

	if (failure) throw failure;
	if (child.exitCode !== 0) {
		const limit =
			child.signalCode === OVERRUN_SIGNAL ? `${Math.round(cpuMs / SECOND)} seconds` : `${LIMITS.isolatedHeapMb} MB`;
		throw brokenFile(`Reading the file, with any mapping, took more than the limit of ${limit}.`, "too_costly");
	}
	const { problem } = JSON.parse(lines.pop() ?? "{}") as { problem?: string };
	if (problem) throw brokenFile(problem);
	return function* pieces(): Generator<Piece<Item>> {
		for (const line of lines) yield JSON.parse(line) as Piece<Item>;
	};
}
