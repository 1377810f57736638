import { PassThrough } from "node:stream";

import { SECOND } from "@flight-planner/core/time/units";

import type { Context } from "../context";
import { Refusal } from "../http/refusal";
import type { FileReport, ImportOptions } from "./import";

export type ProgressLine =
	{ read: number; stored: number } | { report: FileReport } | { code: string; message: string };

/** An import as lines of JSON: counts while it runs, which also keep the connection alive, then its report or refusal. */
export function progressOf(ctx: Context, run: (onProgress: ImportOptions["onProgress"]) => Promise<FileReport>) {
	const lines = new PassThrough();
	const send = (line: ProgressLine) => lines.destroyed || lines.write(`${JSON.stringify(line)}\n`);
	let counts = { read: 0, stored: 0 };
	const ticking = setInterval(() => send(counts), SECOND / 2);
	void ctx.chores.run("import", async () => {
		try {
			send({ report: await run((read, stored) => (counts = { read, stored })) });
		} catch (error) {
			const refusal = error instanceof Refusal ? error : undefined;
			send({
				code: refusal?.code ?? "server_error",
				message: refusal?.message ?? "The import failed. See the server's log.",
			});
			if (!refusal) throw error;
		} finally {
			clearInterval(ticking);
			lines.end();
		}
	});
	return lines;
}
