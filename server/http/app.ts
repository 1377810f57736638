import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import websocket from "@fastify/websocket";
import { SERVER_TIME_HEADER } from "@flight-planner/core/api/socket";
import { MINUTE } from "@flight-planner/core/time/units";
import { sql } from "drizzle-orm";
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from "fastify";
import { jsonSchemaTransform, validatorCompiler } from "fastify-type-provider-zod";

import { version } from "../../package.json";
import type { Context } from "../context";
import { guardAccess } from "./access";
import { answerRepeatsOnce } from "./idempotency";
import { pruneQuotas } from "./quota";
import { sendError, tooOften } from "./refusal";
import type { Api, Subject } from "./subject";
import { serveWebApp } from "./web-app";

const MAX_BODY_BYTES = 64 * 1024;
const MAX_FRAME_BYTES = 16 * 1024;

function contentPolicy(withMap: boolean) {
	const map = (...sources: string[]) => (withMap ? sources : []);
	return {
		"connect-src": ["'self'", ...map("https://api.mapbox.com", "https://*.tiles.mapbox.com")],
		"script-src": ["'self'", ...map("'wasm-unsafe-eval'")],
		"worker-src": ["'self'", ...map("blob:")],
		"img-src": ["'self'", "data:", "blob:"],
		"font-src": ["'self'"],
		"style-src": ["'self'", "'unsafe-inline'", ...map("https://api.mapbox.com")],
		// Would break a demo that a phone opens over plain HTTP.
		"upgrade-insecure-requests": null,
	};
}

const basics: Subject = (api, { db, config }) => {
	api.get(
		"/health",
		{ config: { access: "public" }, schema: { summary: "200 once the server is ready" } },
		async () => {
			await db.execute(sql`select 1`);
			return { mode: config.MODE, version };
		},
	);
	api.get("/openapi.json", { config: { access: "public" }, schema: { hide: true } }, () => api.swagger());
};

export type AppOptions = { subjects: Subject[]; webDir: string; extend?: (app: FastifyInstance) => void };

export async function buildApp(ctx: Context, { subjects, webDir, extend }: AppOptions): Promise<FastifyInstance> {
	const { config, clock } = ctx;
	const app = Fastify({
		loggerInstance: ctx.log as FastifyBaseLogger,
		bodyLimit: MAX_BODY_BYTES,
		trustProxy: config.TRUST_PROXY,
		frameworkErrors: sendError,
	});
	app.setValidatorCompiler(validatorCompiler);
	app.setErrorHandler(sendError);
	extend?.(app);

	await app.register(helmet, { contentSecurityPolicy: { directives: contentPolicy(Boolean(config.MAPBOX_TOKEN)) } });
	await app.register(websocket, { options: { maxPayload: MAX_FRAME_BYTES } });
	const bearer = { type: "http", scheme: "bearer" } as const;
	await app.register(swagger, {
		openapi: {
			info: { title: "Flight Tracking Planner", version },
			components: { securitySchemes: { user: bearer, operator: bearer } },
		},
		transform: jsonSchemaTransform,
	});

	await app.register(
		async (api: Api) => {
			api.addHook("onRequest", (_request, reply, done) => {
				reply.header("cache-control", "no-store").header(SERVER_TIME_HEADER, clock.ms());
				done();
			});
			await api.register(rateLimit, {
				max: config.RATE_LIMIT,
				timeWindow: MINUTE,
				errorResponseBuilder: (_request, { ttl }) => tooOften(ttl),
			});
			await api.register(compress, { encodings: ["gzip"], globalDecompression: false });
			await guardAccess(api, ctx);
			answerRepeatsOnce(api, ctx);
			for (const subject of [basics, ...subjects]) await api.register(async (scope: Api) => subject(scope, ctx));
		},
		{ prefix: "/api" },
	);
	ctx.chores.onPrune(() => pruneQuotas(ctx));
	await serveWebApp(app, webDir);
	return app;
}
