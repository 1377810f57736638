import { MAX_LATE_HOURS } from "@flight-planner/core/board/window";
import { statusOf } from "@flight-planner/core/flights/status";
import type { Flight } from "@flight-planner/core/flights/types";
import { addMinutes, type Instant, toInstant, toMs } from "@flight-planner/core/time/units";
import { and, eq, getTableColumns, gte, inArray, lt, type SQL, sql } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";

import { type Db, NAMING, queryRows } from "../db/database";
import { flights } from "../flights/tables";
import { type BoardRequest, numberPattern } from "./request";

const { listed, editorId, aliases, reports, mergedInto, ...shown } = getTableColumns(flights);
const columns = Object.entries(shown);
const instantFields = columns.filter(([, column]) => column.getSQLType().startsWith("timestamp")).map(([name]) => name);
const namedColumns = columns.map(([name, column]) => sql`${column} as ${sql.identifier(name)}`);
const SELECT_LIST = sql.raw(new PgDialect(NAMING).sqlToQuery(sql.join(namedColumns, sql`, `)).sql);

const latestDep = sql`coalesce(${flights.actDep}, ${flights.estDep})`;
const SIDES = {
	departures: { airport: flights.depAirportId, scheduled: flights.schedDep, expected: latestDep },
	arrivals: {
		airport: flights.arrAirportId,
		scheduled: flights.schedArr,
		expected: sql`coalesce(${flights.actArr}, ${flights.estArr},
			${flights.schedArr} + date_trunc('minute', ${latestDep} - ${flights.schedDep}))`,
	},
};

/** In a UTC session PostgreSQL writes "2027-07-17T03:40:00.5+00:00". Rewriting that is far cheaper than parsing it. */
const instantOf = (text: string): Instant =>
	text.endsWith("+00:00") ? `${text.slice(0, 19)}.${text.slice(20, -6).padEnd(3, "0")}Z` : toInstant(toMs(text));

/** The rows travel as one JSON value: decoding them field by field costs several times the query itself. */
async function selectListed(db: Db, where: SQL | undefined, tail: SQL = sql``): Promise<Flight[]> {
	const [result] = await queryRows<{ rows: Record<string, unknown>[] | null }>(
		db,
		sql`select array_to_json(array(
			select found from (select ${SELECT_LIST} from ${flights} where ${flights.listed} and ${where} ${tail}) found
		)) as rows`,
	);
	return (result?.rows ?? []).map((row) => {
		for (const field of instantFields) if (row[field]) row[field] = instantOf(row[field] as string);
		// What `flightOf` does, without its two copies of the row: the columns that it drops were not selected.
		row.status = statusOf(row as Flight);
		return row as Flight;
	});
}

/** The real flights of a board, in order. The condition is `inWindow` in SQL, and a test holds the two together. */
export function listedOnBoard(db: Db, request: BoardRequest): Promise<Flight[]> {
	const { airportId, direction, from, to, airlines, charter, after, limit } = request;
	const { airport, scheduled, expected } = SIDES[direction];
	return selectListed(
		db,
		and(
			eq(airport, airportId),
			gte(scheduled, addMinutes(from, -MAX_LATE_HOURS * 60)),
			lt(scheduled, to),
			sql`(${scheduled} >= ${from} or (${expected} >= ${from} and ${flights.phase} <> 'cancelled'))`,
			charter === undefined ? undefined : eq(flights.isCharter, charter),
			airlines &&
				sql`(${inArray(flights.carrierCode, airlines)}
					or exists (select from unnest(${flights.codeshares}) sold where sold ~ ${numberPattern(airlines)}))`,
			after && sql`(${scheduled}, ${flights.id}) > (${after[0]}, ${after[1]})`,
		),
		sql`order by ${scheduled}, ${flights.id} limit ${limit ?? null}`,
	);
}

export const listedWithIds = (db: Db, ids: string[]): Promise<Flight[]> => selectListed(db, inArray(flights.id, ids));
