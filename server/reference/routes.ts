import { promisify } from "node:util";
import { gzip } from "node:zlib";

import { type AirportDetail, airportParams, airportSearch, referenceQuery } from "@flight-planner/core/api/reference";
import { bundledData, directory } from "@flight-planner/core/reference/bundled";

import type { Subject } from "../http/subject";
import { requireAirport } from "./lookup";
import { terminalsAt } from "./terminals";

const config = { access: "public" } as const;

let plain: Buffer | undefined;
let compressed: Promise<Buffer> | undefined;

export const referenceRoutes: Subject = (api, ctx) => {
	api.get(
		"/airports",
		{
			config,
			schema: { summary: "Airports by code, name, city or metropolitan area, best first", querystring: airportSearch },
		},
		async ({ query }) => ({ airports: directory.searchAirports(query.q, query.limit) }),
	);

	api.get(
		"/airports/:id",
		{
			config,
			schema: {
				summary: "An airport by any of its codes, with its terminals and express trains",
				params: airportParams,
			},
		},
		async ({ params }): Promise<AirportDetail> => {
			const airport = requireAirport(params.id);
			const terminals = await terminalsAt(ctx)(airport.id);
			return { ...airport, terminals, expressTrains: directory.expressTrains(airport.id) };
		},
	);

	api.get(
		"/reference",
		{
			config,
			compress: false,
			schema: {
				summary:
					"The airports, airlines and countries, or 204 when the caller's version is as new or its format differs",
				querystring: referenceQuery,
			},
		},
		async (request, reply) => {
			const { version = "", format = bundledData.format } = request.query;
			if (version >= bundledData.version || format !== bundledData.format) return reply.code(204).send();
			plain ??= Buffer.from(JSON.stringify(bundledData));
			reply.type("application/json; charset=utf-8").header("vary", "accept-encoding");
			if (!/\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/.test(String(request.headers["accept-encoding"]))) return plain;
			compressed ??= promisify(gzip)(plain, { level: 9 });
			reply.header("content-encoding", "gzip");
			return compressed;
		},
	);
};
