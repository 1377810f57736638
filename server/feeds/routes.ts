import { z } from "zod";

import type { Subject } from "../http/subject";
import { withSpooled } from "./files";
import { importFile } from "./import";
import { dateOrder, formatName, sourceName } from "./settings";

const flag = z.stringbool().optional();
const importQuery = z.object({
	source: sourceName.default("import"),
	format: formatName,
	dateOrder,
	charter: flag,
	replace: flag,
	dryRun: flag,
});

export const feedRoutes: Subject = (api, ctx) => {
	// The body is the file, whatever type its sender gives it, and is streamed.
	api.removeAllContentTypeParsers();
	api.addContentTypeParser("*", (_request, _payload, done) => done(null));

	api.post(
		"/operator/import",
		{
			config: { access: "operator" },
			schema: { summary: "Import the flights of the file in the body", querystring: importQuery },
		},
		(request) => withSpooled(request.raw, (path) => importFile(ctx, path, request.query)),
	);
};
