/* Many flights to and from the database as one piece of text, which is several times faster than row by row. */
import type { FedFlight } from "@flight-planner/core/flights/report";
import { packReports, unpackReports } from "@flight-planner/core/flights/report-text";
import { getTableColumns, type SQL, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";

import { type Db, queryRows } from "../db/database";
import { flights } from "./tables";

const { source, sample, editorId, mergedInto, reports, ...plain } = getTableColumns(flights);
const NAMES = Object.keys(plain) as (keyof typeof plain)[];

const SELECTED = sql.raw(
	NAMES.map((name) => {
		const column = `flights."${toSnakeCase(name)}"`;
		const isInstant = plain[name].getSQLType().startsWith("timestamp");
		return `${isInstant ? `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')` : column} as "${name}"`;
	}).join(", "),
);

/** The flights of the feed that meet a condition. Manual and sample flights have no reports, so they are never among them. */
export async function fedFlights(db: Db, which: SQL): Promise<FedFlight[]> {
	const [found] = await queryRows<{ json: string | null }>(
		db,
		sql`select json_agg(fed)::text as json
			from (select ${SELECTED}, reports from ${flights} where ${which} and reports is not null) fed`,
	);
	return (JSON.parse(found?.json ?? "[]") as (Omit<FedFlight, "reports"> & { reports: string })[]).map((row) =>
		Object.assign(row, { reports: unpackReports(row.reports, row) }),
	);
}

export const rowOf = (flight: FedFlight) => ({ ...flight, reports: packReports(flight) });

const ESCAPES: Record<string, string> = { "\\": "\\\\", "\t": "\\t", "\n": "\\n", "\r": "\\r" };

const text = (value: string | null): string | null =>
	value && value.replace(/[\\\t\n\r]/g, (character) => ESCAPES[character] ?? "");
const list = (values: string[]): string | null =>
	values.length > 0 ? text(`{${JSON.stringify(values).slice(1, -1)}}`) : "{}";
const flag = (value: boolean): string => (value ? "t" : "f");

export const COPY_TARGET = `flights (
	id, carrier_code, number, date, dep_airport_id, arr_airport_id, phase, source,
	sched_dep, sched_arr, est_dep, est_arr, act_dep, act_arr, boarding_at, gate_closes_at, last_polled_at,
	terminal, gate, previous_gate, desks, arr_terminal, arr_gate, belt, diverted_to, tour_operator, reports,
	codeshares, aliases, earlier_stops, later_stops, withdrawn, is_charter, live, listed
)`;

/** Written out, as a loop over the columns takes several times as long. A test checks that none is missing. */
// prettier-ignore
const lineOf = (f: FedFlight): string => [
	f.id, f.carrierCode, f.number, f.date, f.depAirportId, f.arrAirportId, f.phase, "provider",
	f.schedDep, f.schedArr, f.estDep, f.estArr, f.actDep, f.actArr, f.boardingAt, f.gateClosesAt, f.lastPolledAt,
	text(f.terminal), text(f.gate), text(f.previousGate), text(f.desks), text(f.arrTerminal), text(f.arrGate),
	text(f.belt), text(f.divertedTo), text(f.tourOperator), text(packReports(f)),
	list(f.codeshares), list(f.aliases), list(f.earlierStops), list(f.laterStops),
	flag(f.withdrawn), flag(f.isCharter), flag(f.live), flag(f.listed),
].join("\t");

/** New flights in the text format of COPY, in about `count` pieces. */
export function copyText(added: FedFlight[], count = 1): Buffer<ArrayBuffer>[] {
	const size = Math.ceil(added.length / count);
	const pieces = [];
	for (let at = 0; at < added.length; at += size)
		pieces.push(
			Buffer.from(
				`${added
					.slice(at, at + size)
					.map(lineOf)
					.join("\n")}\n`,
			),
		);
	return pieces;
}
