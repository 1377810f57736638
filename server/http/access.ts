import type { FastifyInstance, FastifyRequest } from "fastify";

import { operatorToken } from "../auth/operator-token";
import { sameSecret } from "../auth/secrets";
import { findSession, type Session } from "../auth/sessions";
import type { Context } from "../context";
import { Refusal } from "./refusal";

declare module "fastify" {
	interface FastifyContextConfig {
		/** Left out, the route is for signed-in users. */
		access?: "public" | "operator";
		/** The caller's rows are gone by the time it answers. */
		endsAccount?: boolean;
	}
	interface FastifyRequest {
		/** Set on every route for signed-in users. */
		session: Session;
	}
}

export const bearerOf = ({ headers }: FastifyRequest): string =>
	/^Bearer (.+)$/i.exec(headers.authorization ?? "")?.[1] ?? "";

/** Closes every route to strangers unless it says otherwise. */
export async function guardAccess(api: FastifyInstance, ctx: Context): Promise<void> {
	const expected = await operatorToken(ctx.config);

	const requireOperator = async (request: FastifyRequest) => {
		if (!sameSecret(bearerOf(request), expected))
			throw new Refusal(401, "unauthorized", "This call needs the operator token");
	};
	const requireUser = async (request: FastifyRequest) => {
		const session = await findSession(ctx, bearerOf(request));
		if (!session) throw new Refusal(401, "unauthorized", "Sign in to continue");
		request.session = session;
	};

	api.decorateRequest("session");
	api.addHook("onRoute", (route) => {
		const access = route.config?.access;
		if (access === "public") return;
		route.onRequest = [...[route.onRequest ?? []].flat(), access === "operator" ? requireOperator : requireUser];
		route.schema = { ...route.schema, security: [{ [access ?? "user"]: [] }] };
	});
}
