/*
 * How a board's rows travel from the database: as one delimited text. Decoding rows field by field in the driver
 * costs several times the query itself, and building JSON in PostgreSQL twice as much as this.
 */
import { statusOf } from "@flight-planner/core/flights/status";
import type { Flight } from "@flight-planner/core/flights/types";
import { type Instant, toInstant } from "@flight-planner/core/time/units";
import { type Column, getTableColumns, type SQL, sql } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";

import { NAMING } from "../db/database";
import { flights } from "../flights/tables";

/** A control character, which neither a code nor JSON can hold. */
export const SEPARATOR = "\x1f";

type Codec = { write: SQL | Column; read: (text: string) => unknown };

/** A UTC session writes "2027-07-17 03:40:00.5+00". Rewriting that is far cheaper than parsing it. */
const instantOf = (text: string): Instant =>
	text.endsWith("+00")
		? `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, "0")}Z`
		: toInstant(new Date(text).getTime());

/** Null and an empty list travel as no text at all. */
function codecOf(column: Column): Codec {
	const type = column.getSQLType();
	if (type.startsWith("timestamp")) return { write: column, read: (text) => (text ? instantOf(text) : null) };
	if (type === "boolean") return { write: column, read: (text) => text === "t" };
	if (type === "text[]") {
		return { write: sql`array_to_json(nullif(${column}, '{}'))`, read: (text) => (text ? JSON.parse(text) : []) };
	}
	// What every flight has is an id, a date or a code. The rest is a source's own text, and so is escaped.
	if (column.notNull && column.dataType === "string") return { write: column, read: (text) => text };
	return { write: sql`to_json(${column})`, read: (text) => (text ? JSON.parse(text) : null) };
}

const { listed, editorId, aliases, reports, mergedInto, ...shown } = getTableColumns(flights);
const FIELDS = Object.entries(shown).map(([name, column]) => ({ name, ...codecOf(column) }));
/** Copies of it share one shape, which keeps filling and serialising them fast. */
const BLANK: Record<string, unknown> = JSON.parse(
	JSON.stringify(Object.fromEntries([...Object.keys(shown), "status"].map((name) => [name, null]))),
);

const written = sql.join(
	FIELDS.map(({ write }) => write),
	sql.raw(`, '${SEPARATOR}', `),
);

/** One flight as text. */
export const FLIGHT_TEXT = sql.raw(new PgDialect(NAMING).sqlToQuery(sql`concat(${written})`).sql);

/** Reads such texts, joined by the separator. */
export function flightsIn(text: string): Flight[] {
	const values = text ? text.split(SEPARATOR) : [];
	const found: Flight[] = [];
	for (let at = 0; at < values.length;) {
		const row = { ...BLANK };
		for (const { name, read } of FIELDS) row[name] = read(values[at++] ?? "");
		row.status = statusOf(row as Flight);
		found.push(row as Flight);
	}
	return found;
}
