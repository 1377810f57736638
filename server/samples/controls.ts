/* The demo controls. Each resolves once boards show its effect and its alerts are stored. */
import { compactNumber, displayNumber, type FlightNumber } from "@flight-planner/core/flights/numbers";
import { hasLeft } from "@flight-planner/core/flights/status";
import type { Flight } from "@flight-planner/core/flights/types";
import { addDays, type LocalDate } from "@flight-planner/core/time/units";
import { and, eq } from "drizzle-orm";

import type { Context } from "../context";
import { flights } from "../flights/tables";
import { Refusal } from "../http/refusal";
import { markDue } from "../tracking/watches";
import { pollDueFlights } from "../tracking/worker";
import { trips } from "../trips/tables";
import { flightsOf, sampleWithId, visible } from "./feed";
import { legWithId } from "./ids";
import { legDate, legsLeavingOn, legsOn } from "./legs";
import type { Change } from "./progress";
import { OUTAGE_CHANGED, readOutage, saveState } from "./state";
import { sampleSteps } from "./tables";
import { sampleWorld } from "./world";

export type Target = { number: FlightNumber; date?: LocalDate; from?: string };

/** From a long flight that began two days ago to next week's charter. */
const NEARBY_DAYS = [-2, -1, 0, 1, 2, 3, 4, 5, 6, 7, 8];

/** The soonest tracked flight of that number that has not left, or else its next departure. */
async function findTarget(ctx: Context, { number, date, from }: Target): Promise<Flight> {
	const missing = new Refusal(
		404,
		"no_sample",
		`${displayNumber(number)} is not a sample flight${from ? ` from ${from}` : ""}${date ? ` on ${date}` : ""}. To change a real flight, import it again.`,
	);
	const world = ctx.config.samples ? await sampleWorld() : null;
	const service = world?.byNumber.get(compactNumber(number));
	if (!world || !service) throw missing;

	const stored = await ctx.db
		.selectDistinct({ id: flights.id })
		.from(flights)
		.innerJoin(trips, eq(trips.flightId, flights.id))
		.where(
			and(eq(flights.sample, true), eq(flights.carrierCode, service.carrierCode), eq(flights.number, service.number)),
		);
	const tracked = stored.flatMap(({ id }) => legWithId(world, id) ?? []).sort((a, b) => a.depMs - b.depMs);
	const today = ctx.clock.now().slice(0, 10);
	const others = (await visible(ctx, [service])).flatMap(() =>
		date ? legsLeavingOn(service, date) : NEARBY_DAYS.flatMap((days) => legsOn(service, addDays(today, days))),
	);
	const legs = [...tracked, ...others].filter(
		(leg) => (!date || legDate(leg) === date) && (!from || leg.from.id === from),
	);
	if (legs.length === 0) throw missing;

	const nowMs = ctx.clock.ms();
	// A cancelled flight never leaves, and can be reinstated until it was due to.
	const ahead = (await flightsOf(ctx, legs, nowMs)).find((flight, at) =>
		flight.phase === "cancelled" ? (legs[at]?.depMs ?? 0) > nowMs : !hasLeft(flight),
	);
	if (!ahead) throw new Refusal(409, "already_left", `${displayNumber(number)} is past its departure on ${date}`);
	return ahead;
}

async function spreadNews(ctx: Context): Promise<void> {
	await ctx.bus.settle();
	await pollDueFlights(ctx);
}

/** `held` says that the feed is down, so the flight shows its last values until it is up. */
export async function scriptFlight(
	ctx: Context,
	target: Target,
	change: Change,
): Promise<{ flight: Flight; held: boolean }> {
	const flight = await findTarget(ctx, target);
	const held = await ctx.db.transaction(async (tx) => {
		const down = (await readOutage(ctx, tx)) !== null;
		await tx.insert(sampleSteps).values({ flightId: flight.id, at: ctx.clock.now(), change, held: down });
		await ctx.bus.publish(
			tx,
			"boards",
			[flight.depAirportId, flight.arrAirportId].map((id) => `${id}:${flight.id}`),
		);
		await markDue(ctx, tx, [flight.id]);
		return down;
	});
	await spreadNews(ctx);
	return { flight: (await sampleWithId(ctx, flight.id, { evenHidden: true })) ?? flight, held };
}

/** For real sources as well as samples. */
export async function switchFeed(ctx: Context, state: "down" | "up"): Promise<void> {
	await ctx.db.transaction(async (tx) => {
		const since = await readOutage(ctx, tx);
		await saveState(tx, { feedDownSince: state === "down" ? (since ?? ctx.clock.now()) : null });
		if (state === "up") await tx.update(sampleSteps).set({ held: false }).where(eq(sampleSteps.held, true));
		await ctx.bus.publish(tx, "sources", [OUTAGE_CHANGED]);
		await markDue(ctx, tx, "all");
	});
	await spreadNews(ctx);
}
