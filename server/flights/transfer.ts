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

export const COPY_TARGET = `flights (${NAMES.map((name) => `"${toSnakeCase(name)}"`).join(", ")}, source, reports)`;

const ESCAPES: Record<string, string> = { "\\": "\\\\", "\t": "\\t", "\n": "\\n", "\r": "\\r" };
const SPECIAL = /[\\\t\n\r]/;
const escaped = (text: string): string =>
	SPECIAL.test(text) ? text.replace(/[\\\t\n\r]/g, (character) => ESCAPES[character] ?? "") : text;

function cellOf(value: string | boolean | string[] | null): string {
	if (value === null) return "\\N";
	if (typeof value === "string") return escaped(value);
	if (typeof value === "boolean") return value ? "t" : "f";
	return value.length === 0 ? "{}" : escaped(`{${JSON.stringify(value).slice(1, -1)}}`);
}

/** New flights in the text format of COPY. */
export function copyText(added: FedFlight[]): Buffer<ArrayBuffer> {
	const lines = added.map((flight) => {
		const cells = NAMES.map((name) => cellOf(flight[name]));
		cells.push("provider", `${escaped(packReports(flight))}\n`);
		return cells.join("\t");
	});
	return Buffer.from(lines.join(""));
}
