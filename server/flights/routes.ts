import { idParams } from "@flight-planner/core/api/fields";
import { type FlightSearch, flightSearch, type FoundFlights } from "@flight-planner/core/api/flights";
import type { Flight } from "@flight-planner/core/flights/types";

import type { Context } from "../context";
import { notFound, Refusal } from "../http/refusal";
import type { Subject } from "../http/subject";
import { requireAirport } from "../reference/lookup";
import { findFlights, getFlight, readFlight } from "./feed";
import { requireNumber } from "./search";
import { startFlightStore } from "./upkeep";

function search(ctx: Context, { q, from, to, date }: FlightSearch): Promise<Flight[]> {
	if (q && !from && !to) {
		const { carrierCode, number } = requireNumber(q);
		return getFlight(ctx, carrierCode, number, date);
	}
	if (from && to && !q) return findFlights(ctx, { from: requireAirport(from).id, to: requireAirport(to).id, date });
	throw new Refusal(400, "invalid_request", "Give either a flight number as q, or both from and to");
}

export const flightRoutes: Subject = (api, ctx) => {
	startFlightStore(ctx);

	api.get(
		"/flights/search",
		{
			config: { access: "public" },
			schema: { summary: "Find a day's flights by number or by route", querystring: flightSearch },
		},
		async ({ query }): Promise<FoundFlights> => ({ flights: await search(ctx, query) }),
	);

	api.get(
		"/flights/:id",
		{ config: { access: "public" }, schema: { summary: "Read one flight of the feed", params: idParams } },
		async ({ params }): Promise<Flight> => {
			const flight = await readFlight(ctx, params.id);
			if (!flight) throw notFound("Flight");
			return flight;
		},
	);
};
