import type { BoardQuery } from "@flight-planner/core/api/board";
import { id, instant } from "@flight-planner/core/api/fields";
import type { Direction } from "@flight-planner/core/board/types";
import { CHARTER_WINDOW_DAYS, MAX_WINDOW_HOURS } from "@flight-planner/core/board/window";
import { directory } from "@flight-planner/core/reference/bundled";
import { addMinutes, DAY, HOUR, type Instant, MINUTE, toInstant, toMs } from "@flight-planner/core/time/units";
import { z } from "zod";

import { Refusal } from "../http/refusal";
import { requireAirport } from "../reference/lookup";

const DEFAULT_SPAN_MIN = 12 * 60;
/** The default window moves in steps, so that everyone who asks within one step shares a cached board. */
const DEFAULT_STEP_MS = 15 * MINUTE;

/** A flight's place in a board's order: its scheduled time, then its id. */
export type Place = [time: Instant, id: string];

/** One page of one board. What is left out does not narrow it. */
export type BoardRequest = {
	airportId: string;
	direction: Direction;
	from: Instant;
	to: Instant;
	airlines?: string[];
	charter?: boolean;
	after?: Place;
	limit?: number;
};

const place = z.tuple([instant, id]);

export const cursorOf = (last: Place): string => Buffer.from(last.join(" ")).toString("base64url");

function placeOf(cursor: string): Place {
	const { data } = place.safeParse(Buffer.from(cursor, "base64url").toString().split(" "));
	if (!data) throw new Refusal(400, "bad_cursor", "The cursor must be the `next` of the page before");
	return data;
}

function windowOf(query: BoardQuery, nowMs: number): { from: Instant; to: Instant } {
	const from =
		query.from ??
		(query.to ? addMinutes(query.to, -DEFAULT_SPAN_MIN) : toInstant(nowMs - (nowMs % DEFAULT_STEP_MS) - HOUR));
	const to = query.to ?? addMinutes(from, DEFAULT_SPAN_MIN);
	if (to <= from) throw new Refusal(400, "bad_window", "The window must end after it starts");
	if (toMs(to) - toMs(from) > (query.charter === "true" ? CHARTER_WINDOW_DAYS * DAY : MAX_WINDOW_HOURS * HOUR)) {
		const limits = `${MAX_WINDOW_HOURS} hours, or ${CHARTER_WINDOW_DAYS} days with charter=true`;
		throw new Refusal(400, "window_too_long", `A window spans at most ${limits}`);
	}
	return { from, to };
}

/** Every way of asking for the same page gives an equal request. */
export function boardRequest(airportCode: string, query: BoardQuery, nowMs: number): BoardRequest {
	const airlines = query.airline?.map((code) => directory.airline(code)?.code ?? code.toUpperCase());
	return {
		airportId: requireAirport(airportCode).id,
		direction: query.direction,
		...windowOf(query, nowMs),
		airlines: airlines?.length ? [...new Set(airlines)].sort() : undefined,
		charter: query.charter ? query.charter === "true" : undefined,
		after: query.cursor ? placeOf(query.cursor) : undefined,
		limit: query.limit,
	};
}

/** Matches the compact numbers, such as "LH9355", of these airlines. PostgreSQL and JavaScript read it alike. */
export const numberPattern = (airlines: string[]): string => `^(${airlines.join("|")})[0-9]`;
