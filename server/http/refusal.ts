import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";

/** A "no" with its reason. The app shows its own translation of a `code` it knows, and otherwise the message. */
export class Refusal extends Error {
	constructor(
		readonly statusCode: number,
		readonly code: string,
		message: string,
		readonly retryAfterSeconds?: number,
	) {
		super(message);
	}
}

export const notFound = (what: string): Refusal => new Refusal(404, "not_found", `${what} not found`);

export const tooOften = (retryAfterMs: number): Refusal =>
	new Refusal(429, "rate_limited", "Too many tries. Wait a little and try again.", Math.ceil(retryAfterMs / 1000));

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
	if (hasZodFastifySchemaValidationErrors(error)) {
		const problems = error.validation.slice(0, 5).map(({ instancePath, message }) => {
			const field = instancePath.slice(1).replaceAll("/", ".");
			return field ? `${field}: ${message}` : message;
		});
		return reply.code(400).send({ code: "invalid_request", message: problems.join("; ") });
	}
	if (error instanceof Refusal) {
		if (error.retryAfterSeconds) reply.header("retry-after", error.retryAfterSeconds);
		return reply.code(error.statusCode).send({ code: error.code, message: error.message });
	}
	if (error.statusCode && error.statusCode < 500) {
		const code = error.statusCode === 413 ? "too_large" : "invalid_request";
		return reply.code(error.statusCode).send({ code, message: error.message });
	}
	request.log.error({ err: error, route: request.routeOptions.url }, "A request failed");
	return reply.code(500).send({ code: "server_error", message: "The server could not do that. Try again." });
}
