import type { Direction } from "@flight-planner/core/board/types";
import type { FlightRecord } from "@flight-planner/core/flights/record";
import { givesStatus } from "@flight-planner/core/flights/report";
import type { Instant } from "@flight-planner/core/time/units";
import { sql } from "drizzle-orm";

import type { Context } from "../context";
import { queryRows } from "../db/database";
import { COVERAGE_CHANGED } from "./sources";
import { coverage } from "./tables";

export type BoardSpan = Omit<typeof coverage.$inferSelect, "source">;

/** Collects the boards that a file has flights on. */
export class BoardSpans {
	private readonly boards = { departures: new Map<string, BoardSpan>(), arrivals: new Map<string, BoardSpan>() };

	note(record: FlightRecord): void {
		const live = givesStatus(record);
		if (record.schedDep) this.widen("departures", record.depAirportId, record.schedDep, live);
		if (record.schedArr) this.widen("arrivals", record.arrAirportId, record.schedArr, live);
	}

	list(): BoardSpan[] {
		return [...this.boards.departures.values(), ...this.boards.arrivals.values()];
	}

	/** Those that add something to what a source covers already. */
	beyond(covered: BoardSpan[]): BoardSpan[] {
		const within = new Set(
			covered.map(({ airportId, direction, live, earliest, latest }) => {
				const span = this.boards[direction].get(airportId);
				return span && (live || !span.live) && span.earliest >= earliest && span.latest <= latest ? span : undefined;
			}),
		);
		return this.list().filter((span) => !within.has(span));
	}

	private widen(direction: Direction, airportId: string, time: Instant, live: boolean): void {
		const span = this.boards[direction].get(airportId);
		if (!span) this.boards[direction].set(airportId, { airportId, direction, live, earliest: time, latest: time });
		else {
			if (time < span.earliest) span.earliest = time;
			if (time > span.latest) span.latest = time;
			span.live ||= live;
		}
	}
}

export async function widenCoverage({ db, bus }: Context, source: string, spans: BoardSpan[]): Promise<void> {
	if (spans.length === 0) return;
	// In one order, so that two imports of a source cannot deadlock.
	const changed = await queryRows(
		db,
		sql`insert into ${coverage} as was (source, airport_id, direction, live, earliest, latest)
			select ${source}, given.* from json_to_recordset(${JSON.stringify(spans)}::json)
				as given("airportId" text, direction text, live boolean, earliest timestamptz, latest timestamptz)
			order by 2, 3
			on conflict (source, airport_id, direction) do update set
				live = was.live or excluded.live,
				earliest = least(was.earliest, excluded.earliest),
				latest = greatest(was.latest, excluded.latest)
			where excluded.live > was.live or excluded.earliest < was.earliest or excluded.latest > was.latest
			returning 1`,
	);
	if (changed.length > 0) await bus.publish(db, "sources", [COVERAGE_CHANGED]);
}
