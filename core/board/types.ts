import type { Flight } from "../flights/types";
import type { Instant } from "../time/units";

export const DIRECTIONS = ["departures", "arrivals"] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** What stands behind a board: live status, a timetable only, samples, a source that is down, or nothing. */
export type FeedState = "live" | "schedule" | "sample" | "unavailable" | "none";

export type BoardPage = { flights: Flight[]; feed: FeedState; updatedAt: Instant | null; next: string | null };

/** Asks for one board's changes, in place of the last one asked for. A null airport stops them. */
export type BoardWatch = { type: "board.watch"; airport: string | null; direction: Direction };

export type BoardEvent = { airport: string; direction: Direction } & (
	| { type: "board.delta"; flights: Flight[]; removed: string[] }
	/** The watch has begun, the feed's state changed, or too much changed for a delta: fetch the board again. */
	| { type: "board.stale" }
);
