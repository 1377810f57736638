import { promisify } from "node:util";
import { gunzip } from "node:zlib";

import { boardParams, boardQuery } from "@flight-planner/core/api/board";
import type { FastifyReply, FastifyRequest } from "fastify";

import { boardState, readBoard } from "../flights/feed";
import type { Subject } from "../http/subject";
import { movesSamples } from "../samples/state";
import { BoardCache, type ReadyBoard } from "./cache";
import { changesOf, startLiveBoards } from "./live";
import { boardRequest } from "./request";

const unpack = promisify(gunzip);
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

function answer(
	{ headers }: FastifyRequest,
	reply: FastifyReply,
	{ gzipped, etag }: ReadyBoard,
): Buffer | Promise<Buffer> | FastifyReply {
	reply.header("etag", etag).header("cache-control", "no-cache").header("vary", "accept-encoding");
	// Compared without the "W/", as a proxy may drop it.
	if (headers["if-none-match"]?.includes(etag.slice(2))) return reply.code(304).send();
	reply.header("content-type", "application/json; charset=utf-8");
	if (!ACCEPTS_GZIP.test(headers["accept-encoding"] ?? "")) return unpack(gzipped);
	reply.header("content-encoding", "gzip");
	return gzipped;
}

export const boardRoutes: Subject = (api, ctx) => {
	const cache = new BoardCache();
	// Subscribed before the sockets are, so that whoever is told of a change cannot fetch the board from before it.
	ctx.bus.subscribe("boards", (items) => changesOf(items).forEach((_ids, airportId) => cache.forget(airportId)));
	ctx.bus.subscribe("sources", (items) => movesSamples(items) && cache.forgetAll());
	ctx.bus.onGap(() => cache.forgetAll());
	startLiveBoards(ctx);

	api.get(
		"/airports/:id/board",
		{
			compress: false,
			config: { access: "public" },
			schema: { summary: "List an airport's departures or arrivals", params: boardParams, querystring: boardQuery },
		},
		async (request, reply) => {
			const wanted = boardRequest(request.params.id, request.query, ctx.clock.ms());
			const state = await boardState(ctx, wanted.airportId, wanted.direction);
			// The state is part of the name, because the clock alone can change it.
			const name = JSON.stringify([wanted, state]);
			return answer(request, reply, await cache.get(wanted.airportId, name, () => readBoard(ctx, wanted, state)));
		},
	);
};
