import { setMaxListeners } from "node:events";

import { z } from "zod";

import { listSources } from "../flights/sources";
import { Refusal } from "../http/refusal";
import type { Subject } from "../http/subject";
import { withSpooled } from "./files";
import { importFile, type ImportOptions } from "./import";
import { LIMITS, overBytes } from "./limits";
import { readFeedsFile } from "./poll/feeds-file";
import { startPolling } from "./poll/poller";
import { progressOf } from "./progress";
import { dateOrder, formatName, sourceName } from "./settings";

const flag = z.stringbool().optional();
const importQuery = z
	.strictObject({
		source: sourceName.optional(),
		format: formatName,
		mapping: z.string().max(LIMITS.mappingLength).optional(),
		dateOrder,
		charter: flag,
		replace: flag,
		dryRun: flag,
		progress: flag,
	})
	.refine(({ source, replace }) => source || !replace, "replace needs the name of the source to replace");

export const feedRoutes: Subject = async (api, ctx) => {
	const stopping = new AbortController();
	setMaxListeners(0, stopping.signal);
	api.addHook("preClose", async () =>
		stopping.abort(new Refusal(503, "stopping", "The server is stopping. Try again.")),
	);
	if (ctx.config.FEEDS_FILE) {
		const sources = await readFeedsFile(ctx.config.FEEDS_FILE, process.env);
		api.addHook("onReady", () => startPolling(ctx, sources, stopping.signal));
	}

	// The body is the file, whatever type its sender gives it, and is streamed.
	api.removeAllContentTypeParsers();
	api.addContentTypeParser("*", (_request, _payload, done) => done(null));

	api.post(
		"/operator/import",
		{
			compress: false,
			config: { access: "operator" },
			schema: { summary: "Import the flights of the file in the body", querystring: importQuery },
		},
		async ({ query, headers, raw }, reply) => {
			if (Number(headers["content-length"]) > LIMITS.fileBytes) throw overBytes("The file", LIMITS.fileBytes);
			// Files without a source share one name, so none of them may withdraw another's flights.
			const options = { source: "import", ...(!query.source && { replace: false }), ...query, signal: stopping.signal };
			const run = (onProgress?: ImportOptions["onProgress"]) =>
				withSpooled(raw.iterator({ destroyOnReturn: false }), (path) =>
					importFile(ctx, path, { ...options, onProgress }),
				);
			return query.progress ? reply.type("application/x-ndjson").send(progressOf(ctx, run)) : run();
		},
	);

	api.get(
		"/operator/feeds",
		{ config: { access: "operator" }, schema: { summary: "Each source's health and coverage" } },
		async () => ({ sources: await listSources(ctx) }),
	);
};
