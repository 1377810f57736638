import { sql } from "drizzle-orm";

import { queryRows } from "../db/database";

export const CHARTER = { flightNumber: "E4 7431", date: "2027-07-17", from: "KTW", to: "AYT", departure: "05:40" };

/** An organiser with a trip and its group, and members who joined in this order. */
export async function formGroup(server, { members = 1, trip = { manual: CHARTER } } = {}) {
	const organiser = await server.signIn();
	const tripId = (await organiser.post("/trips", trip)).body.id;
	const group = (await organiser.post("/groups", { tripId })).body;
	const people = [{ ...organiser, tripId }];
	while (people.length <= members) {
		const member = await server.signIn();
		people.push({ ...member, tripId: (await member.post("/groups/join", { code: group.inviteCode })).body.tripId });
	}
	return { group, people };
}

/** Every row of the product's tables as text, by table. */
export async function dumpTables(db) {
	const dump = {};
	for (const { name } of await queryRows(
		db,
		sql`select tablename as name from pg_tables where schemaname = 'public'`,
	)) {
		const rows = await queryRows(db, sql`select t::text as line from ${sql.identifier(name)} t order by 1`);
		dump[name] = rows.map(({ line }) => line).join("\n");
	}
	return dump;
}
