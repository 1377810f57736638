/* The sample world as the feed shows it: as of now, with the operator's scripts, and only where no real source reaches. */
import { isDeepStrictEqual } from "node:util";

import { type Direction, DIRECTIONS } from "@flight-planner/core/board/types";
import { boardTime, inWindow } from "@flight-planner/core/board/window";
import { compactNumber, type FlightNumber } from "@flight-planner/core/flights/numbers";
import type { Flight } from "@flight-planner/core/flights/types";
import { directory } from "@flight-planner/core/reference/bundled";
import { HOUR, type LocalDate, MINUTE, toMs } from "@flight-planner/core/time/units";

import { type BoardRequest, numberPattern } from "../board/request";
import type { Context } from "../context";
import type { RouteDay } from "../flights/search";
import { coverageOf } from "../flights/sources";
import { idOf, isSampleId, legWithId } from "./ids";
import { type Leg, legsDue, legsLeavingOn } from "./legs";
import { GATE_KNOWN_MIN, MAX_DELAY_MIN, sampleFlight } from "./progress";
import { outageSince, readScripts } from "./state";
import { sampleWorld, type Service } from "./world";

const LONGEST_LEG_MIN = 20 * 60;
/** How long before and after now a flight may be due and still change. */
const CHANGING = {
	beforeMs: (MAX_DELAY_MIN + LONGEST_LEG_MIN) * MINUTE,
	afterMs: (GATE_KNOWN_MIN + LONGEST_LEG_MIN) * MINUTE,
};

const servicesAt = async (airportId: string): Promise<Service[]> =>
	(await sampleWorld()).byAirport.get(airportId) ?? [];

export async function showsSamples(ctx: Context, airportId: string): Promise<boolean> {
	if (!ctx.config.samples || !directory.airport(airportId)?.scheduled) return false;
	for (const direction of DIRECTIONS) if ((await coverageOf(ctx, airportId, direction)).feed !== "none") return false;
	return true;
}

/** A service that calls at a covered airport is hidden along its whole way. */
export async function visible(ctx: Context, services: Service[]): Promise<Service[]> {
	const hidden = new Set<string>();
	for (const id of new Set(services.flatMap(({ stops }) => stops.map((stop) => stop.id)))) {
		if (!(await showsSamples(ctx, id))) hidden.add(id);
	}
	return services.filter(({ stops }) => stops.every(({ id }) => !hidden.has(id)));
}

/** The minute that samples are shown at. It stands still while the feed is down. */
export async function sampleTimeMs(ctx: Context): Promise<number> {
	const since = await outageSince(ctx);
	const ms = since ? toMs(since) : ctx.clock.ms();
	return ms - (ms % MINUTE);
}

export async function flightsOf(ctx: Context, legs: Leg[], atMs?: number): Promise<Flight[]> {
	if (legs.length === 0) return [];
	const nowMs = atMs ?? (await sampleTimeMs(ctx));
	const scripts = await readScripts(ctx.db);
	return legs.map((leg) => sampleFlight(leg, nowMs, scripts.size > 0 ? scripts.get(idOf(leg)) : undefined));
}

/** In the board's order. */
export async function samplesOnBoard(ctx: Context, request: BoardRequest): Promise<Flight[]> {
	const { airportId, direction, from, to, airlines, charter, after, limit } = request;
	const sold = airlines && new RegExp(numberPattern(airlines));
	const wanted = (await servicesAt(airportId)).filter(
		(service) =>
			(charter === undefined || charter === (service.charter !== undefined)) &&
			(!sold || [compactNumber(service), ...service.codeshares].some((number) => sold.test(number))),
	);
	const earliestMs = toMs(from) - MAX_DELAY_MIN * MINUTE - HOUR;
	const legs = (await visible(ctx, wanted)).flatMap((service) =>
		legsDue(service, airportId, direction, earliestMs, toMs(to)),
	);
	const start = after?.join(" ") ?? "";
	return (await flightsOf(ctx, legs))
		.filter((flight) => inWindow(flight, direction, from, to))
		.map((flight) => ({ flight, place: `${boardTime(flight, direction)} ${flight.id}` }))
		.filter(({ place }) => place > start)
		.sort((a, b) => (a.place < b.place ? -1 : 1))
		.slice(0, limit)
		.map(({ flight }) => flight);
}

export async function samplesWithNumber(ctx: Context, wanted: FlightNumber, date: LocalDate): Promise<Flight[]> {
	const service = ctx.config.samples && (await sampleWorld()).byNumber.get(compactNumber(wanted));
	const shown = service ? await visible(ctx, [service]) : [];
	return flightsOf(
		ctx,
		shown.flatMap((found) => legsLeavingOn(found, date)),
	);
}

export async function samplesOnRoute(ctx: Context, { from, to, date }: RouteDay): Promise<Flight[]> {
	if (!(await showsSamples(ctx, from))) return [];
	const calling = (await servicesAt(from)).filter(({ stops }) => stops.some(({ id }) => id === to));
	const legs = (await visible(ctx, calling))
		.flatMap((service) => legsLeavingOn(service, date))
		.filter((leg) => leg.from.id === from && leg.to.id === to);
	return flightsOf(
		ctx,
		legs.sort((a, b) => a.depMs - b.depMs),
	);
}

/** `evenHidden` is for a sample that was tracked before a real source came to cover its airports. */
export async function sampleWithId(ctx: Context, id: string, { evenHidden = false } = {}): Promise<Flight | undefined> {
	const leg = ctx.config.samples && isSampleId(id) ? legWithId(await sampleWorld(), id) : undefined;
	if (!leg || !(evenHidden || (await visible(ctx, [leg.service])).length > 0)) return undefined;
	return (await flightsOf(ctx, [leg]))[0];
}

/** The flights of a board that differ between two times. Null when those are too far apart to be worth a list. */
export async function samplesChanged(
	ctx: Context,
	airportId: string,
	direction: Direction,
	beforeMs: number,
	nowMs: number,
): Promise<Flight[] | null> {
	if (Math.abs(nowMs - beforeMs) > HOUR) return null;
	const legs = (await visible(ctx, await servicesAt(airportId))).flatMap((service) =>
		legsDue(service, airportId, direction, nowMs - CHANGING.beforeMs, nowMs + CHANGING.afterMs),
	);
	const [before, now] = [await flightsOf(ctx, legs, beforeMs), await flightsOf(ctx, legs, nowMs)];
	return now.filter((flight, at) => !isDeepStrictEqual(flight, { ...before[at], lastPolledAt: flight.lastPolledAt }));
}
