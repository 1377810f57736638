/* Statements over many rows with one parameter, which both databases run several times faster than one per value. */
import { type Column, getTableColumns, type SQL, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";

import type { Db } from "../db/database";

export const among = (column: Column, ids: readonly string[]): SQL =>
	sql`${column} = any(${`{${ids.join(",")}}`}::uuid[])`;

const list = (keys: string[], part: (key: string) => string) => sql.raw(keys.map(part).join(", "));
const columnName = (table: PgTable, key: string) => `"${toSnakeCase(getTableColumns(table)[key]?.name ?? key)}"`;

function recordsOf(table: PgTable, keys: string[], rows: object[]): SQL {
	const columns = getTableColumns(table);
	const types = list(keys, (key) => `"${key}" ${columns[key]?.getSQLType()}`);
	return sql`json_to_recordset(${JSON.stringify(rows)}::json) as given(${types})`;
}

/** All rows must have the same keys. They are written in the order given. */
export async function insertMany<Table extends PgTable>(db: Db, table: Table, rows: Table["$inferInsert"][]) {
	if (!rows[0]) return;
	const keys = Object.keys(rows[0]);
	await db.execute(
		sql`insert into ${table} (${list(keys, (key) => columnName(table, key))}) select * from ${recordsOf(table, keys, rows)}`,
	);
}

/** Updates the row that each one's `by` names, which must be a uuid. All rows must have the same keys. */
export async function updateMany<Table extends PgTable, Key extends keyof Table["$inferSelect"] & string>(
	db: Db,
	table: Table,
	by: Key,
	rows: (Partial<Table["$inferSelect"]> & Record<Key, string>)[],
) {
	if (!rows[0]) return;
	const keys = Object.keys(rows[0]);
	const changed = keys.filter((key) => key !== by);
	const column = getTableColumns(table)[by] as Column;
	// The list of ids lets the planner use the index, as it cannot tell how many records there are.
	await db.execute(sql`
		update ${table} set ${list(changed, (key) => `${columnName(table, key)} = given."${key}"`)}
		from ${recordsOf(table, keys, rows)}
		where ${column} = given.${sql.identifier(by)} and ${among(
			column,
			rows.map((row) => row[by]),
		)}`);
}
