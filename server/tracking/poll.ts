import { randomUUID } from "node:crypto";

import { nextPollAt } from "@flight-planner/core/alerts/polling";
import { changesBetween, snapshotOf } from "@flight-planner/core/alerts/snapshot";
import type { Flight } from "@flight-planner/core/flights/types";
import { toMs } from "@flight-planner/core/time/units";

import { digest } from "../auth/secrets";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { refreshFlights } from "../flights/feed";
import { flights } from "../flights/tables";
import { linkOffers } from "../trips/link-offers";
import { among, insertMany, updateMany } from "./bulk";
import { flightEvents, type WatchRow, watches } from "./tables";
import { type ChangedFlight, tellTravellers } from "./tell";

/** Being confirmed again is no change. */
const timeless = (flight: Flight | null | undefined) => flight && { ...flight, lastPolledAt: null };

/**
 * Polls the flights of watches that `tx` has locked, and writes their events, alerts and pushes in it. The number
 * of statements is the same for one flight and for many. Resolves to the number of pushes queued.
 */
export async function pollWatches(ctx: Context, tx: Db, held: WatchRow[]): Promise<number> {
	if (held.length === 0) return 0;
	const now = ctx.clock.now();
	const watchOf = new Map(held.map((watch) => [watch.flightId, watch]));
	// Read only now that the locks are held, so that no change falls between the reading and the next due time.
	const rows = await tx
		.select()
		.from(flights)
		.where(among(flights.id, [...watchOf.keys()]));
	const polled = await refreshFlights(ctx, tx, rows);
	const offers = await linkOffers(tx, rows);

	const same = [];
	const altered = [];
	const changed: ChangedFlight[] = [];
	for (const { flight, available: reached } of polled) {
		const watch = watchOf.get(flight.id);
		if (!watch) continue;
		const next = nextPollAt(flight, toMs(now));
		const manualOrigin = flight.source === "manual" && next ? flight.depAirportId : null;
		const visit = {
			flightId: flight.id,
			polledAt: now,
			nextPollAt: next,
			confirmedAt: flight.lastPolledAt,
			manualOrigin,
		};
		// Nothing would ever clear the warning on a flight that is polled no more.
		const available = reached || next === null;
		const shown = digest(JSON.stringify([timeless(flight), available, timeless(offers.get(flight.id))]));
		if (shown === watch.shown) {
			same.push(visit);
			continue;
		}

		const seen = snapshotOf(flight, watch.seen);
		const stamp = { flightId: flight.id, at: now };
		const events = changesBetween(watch.seen, seen).map((change) => ({ id: randomUUID(), ...stamp, ...change }));
		altered.push({ ...visit, seen, shown, available });
		changed.push({ flight, seen, events });
	}

	await updateMany(tx, watches, "flightId", same);
	await updateMany(tx, watches, "flightId", altered);
	// History reads newest first, so the weightiest of a poll is written last.
	await insertMany(tx, flightEvents, changed.flatMap(({ events }) => events).reverse());
	return tellTravellers(ctx, tx, changed, now);
}
