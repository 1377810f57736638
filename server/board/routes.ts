import { boardParams, boardQuery } from "@flight-planner/core/api/board";

import { getBoard } from "../flights/feed";
import type { Subject } from "../http/subject";
import { boardRequest } from "./request";

export const boardRoutes: Subject = (api, ctx) => {
	api.get(
		"/airports/:id/board",
		{
			config: { access: "public" },
			schema: { summary: "List an airport's departures or arrivals", params: boardParams, querystring: boardQuery },
		},
		({ params, query }) => {
			const { airportId, from, to, direction } = boardRequest(params.id, query, ctx.clock.ms());
			return getBoard(ctx, airportId, from, to, direction);
		},
	);
};
