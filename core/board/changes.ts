import type { Flight } from "../flights/types";
import type { Span } from "./span";
import type { Direction, FeedState } from "./types";
import { inWindow } from "./window";

export type Delta = { flights: Flight[]; removed: string[] };

/** Statuses on such a board are current. */
export const isFeedUp = (feed: FeedState): boolean => feed === "live" || feed === "sample";

/** The board's flights after a delta. The socket reports every date, so those outside the window are left out. */
export function applyDelta(flights: Flight[], delta: Delta, direction: Direction, { from, to }: Span): Flight[] {
	const touched = new Set([...delta.removed, ...delta.flights.map(({ id }) => id)]);
	const kept = flights.filter(({ id }) => !touched.has(id));
	const listed = delta.flights.filter((flight) => inWindow(flight, direction, from, to));
	return kept.length === flights.length && listed.length === 0 ? flights : [...kept, ...listed];
}

const NEWS: Record<Direction, (keyof Flight)[]> = {
	departures: ["phase", "schedDep", "estDep", "actDep", "terminal", "gate", "withdrawn"],
	arrivals: ["phase", "schedArr", "estArr", "actArr", "arrTerminal", "arrGate", "belt", "withdrawn"],
};

/** Ids of the flights whose row would read differently. `added` says whether a flight new to the list counts. */
export function changedIds(before: Flight[], after: Flight[], direction: Direction, added: boolean): string[] {
	const known = new Map(before.map((flight) => [flight.id, flight]));
	return after
		.filter((flight) => {
			const old = known.get(flight.id);
			return old ? old !== flight && NEWS[direction].some((field) => old[field] !== flight[field]) : added;
		})
		.map(({ id }) => id);
}

/** A fetched board, in which each flight that has not changed is the object already known, so its row is not drawn again. */
export function reuseUnchanged(known: Flight[], fetched: Flight[]): Flight[] {
	const byId = new Map(known.map((flight) => [flight.id, flight]));
	const same = (a: unknown, b: unknown) => a === b || (Array.isArray(a) && String(a) === String(b));
	return fetched.map((flight) => {
		const old = byId.get(flight.id);
		return old && (Object.keys(flight) as (keyof Flight)[]).every((field) => same(flight[field], old[field]))
			? old
			: flight;
	});
}
