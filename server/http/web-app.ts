import { existsSync } from "node:fs";

import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";

/** Serves the web build, with its page for every address that is neither a file nor a call. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
	const built = existsSync(root);
	if (built) {
		await app.register(fastifyStatic, {
			root,
			preCompressed: true,
			cacheControl: false,
			setHeaders: (reply, path) => {
				const namedByContent = /[-.][\da-f]{32}[.@]/.test(path);
				reply.header("cache-control", namedByContent ? "public, max-age=31536000, immutable" : "no-cache");
			},
		});
	}
	app.setNotFoundHandler((request, reply) => {
		const page = built && request.method === "GET" && !/^\/(api|_expo|assets)(\/|$)/.test(request.url);
		return page
			? reply.sendFile("index.html")
			: reply.code(404).send({ code: "not_found", message: "No such address" });
	});
}
