import { DrizzleQueryError } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import { type DestinationStream, type Logger, pino } from "pino";

/** A failed query's own message lists its parameters, and a driver's error may quote the row, so neither is logged. */
function describeError(error: Error): object {
	const shown = error instanceof DrizzleQueryError && error.cause instanceof Error ? error.cause : error;
	return { type: shown.name, message: shown.message, code: (shown as NodeJS.ErrnoException).code, stack: shown.stack };
}

/** Requests are logged by their route's pattern, so no id, code, query or caller's address reaches a log. */
export const createLog = (level: string, destination?: DestinationStream): Logger =>
	pino(
		{
			level,
			serializers: {
				err: describeError,
				req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
				res: ({ statusCode }: { statusCode: number }) => ({ statusCode }),
			},
		},
		destination,
	);
