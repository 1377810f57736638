import type { Readable } from "node:stream";

import { z } from "zod";

import type { Subject } from "../http/subject";
import { withSpooled } from "./files";
import { importFile } from "./import";
import { formatName, sourceName } from "./settings";

export const feedRoutes: Subject = (api, ctx) => {
	api.removeAllContentTypeParsers();
	api.addContentTypeParser("*", (_request, body, done) => done(null, body));
	const querystring = z.object({ source: sourceName, format: formatName, replace: z.stringbool().optional() });
	api.post(
		"/operator/import",
		{ config: { access: "operator" }, schema: { summary: "Import flights", querystring } },
		({ body, query }) => withSpooled(body as Readable, (path) => importFile(ctx, path, query)),
	);
};
