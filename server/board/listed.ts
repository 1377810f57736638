import { MAX_LATE_HOURS } from "@flight-planner/core/board/window";
import type { Flight } from "@flight-planner/core/flights/types";
import { addMinutes } from "@flight-planner/core/time/units";
import { and, eq, gte, inArray, lt, type SQL, sql } from "drizzle-orm";

import { type Db, queryRows } from "../db/database";
import { flights } from "../flights/tables";
import { type BoardRequest, numberPattern } from "./request";
import { FLIGHT_TEXT, flightsIn, SEPARATOR } from "./wire";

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

async function selectListed(db: Db, where: SQL | undefined, tail: SQL = sql``): Promise<Flight[]> {
	const [result] = await queryRows<{ found: string }>(
		db,
		sql`select array_to_string(array(
			select ${FLIGHT_TEXT} from ${flights} where ${flights.listed} and ${where} ${tail}
		), ${SEPARATOR}) as found`,
	);
	return flightsIn(result?.found ?? "");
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
