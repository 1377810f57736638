import { placeQuery, travelQuery } from "@flight-planner/core/api/travel";
import { MINUTE } from "@flight-planner/core/time/units";
import type { TravelReply } from "@flight-planner/core/travel/types";

import { type Quota, spend } from "../http/quota";
import type { Subject } from "../http/subject";
import { requireAirport } from "../reference/lookup";
import { estimateModes } from "./estimate";
import { loadGazetteer } from "./places/gazetteer";
import { geocode } from "./places/geocode";
import { zoneAt } from "./zone";

const SEARCHES: Quota = { name: "place searches", max: 120, windowMs: MINUTE };

export const travelRoutes: Subject = (api, ctx) => {
	api.post(
		"/travel",
		{ schema: { summary: "Travel times to an airport, by mode", body: travelQuery } },
		({ body: { airport, arriveBy, ...home } }): TravelReply => ({
			modes: estimateModes(requireAirport(airport), home, arriveBy),
			homeTimeZone: zoneAt(home),
		}),
	);

	api.post(
		"/places",
		{ schema: { summary: "The towns or districts that an address may mean, best first", body: placeQuery } },
		async ({ body, session }) => {
			await spend(ctx, SEARCHES, session.userId);
			const airport = requireAirport(body.airport);
			return { places: geocode(await loadGazetteer(), body.address, airport) };
		},
	);

	api.get(
		"/map",
		{ config: { access: "public" }, schema: { summary: "The public Mapbox token, or null when there is no map" } },
		() => ({ token: ctx.config.MAPBOX_TOKEN ?? null }),
	);
};
