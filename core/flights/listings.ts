/* Turns a file's rows into one listing for each flight that it names. */
import { type Group, groupBy } from "./group-by";
import { compactNumber, displayNumber } from "./numbers";
import type { FlightRecord, SkippedRow } from "./record";
import { layOver, sameValue } from "./report";
import { dayOf, isTimed, type Places } from "./timing";

export type Row = { row: number; record: FlightRecord };

/** Its `record` says which flight it is. */
export type Listing = Row & {
	/** What to merge: successive messages, oldest first, or the one row. */
	messages: FlightRecord[];
	/** The day of departure, or NaN when it has only a key. */
	day: number;
};

const scheduledAt = ({ schedDep, schedArr, arrAirportId }: FlightRecord): string =>
	schedDep ?? `${schedArr} ${arrAirportId}`;

const numberAndOrigin = (record: FlightRecord): string => `${compactNumber(record)} ${record.depAirportId}`;
const keyOf = ({ record }: Row): string => `${numberAndOrigin(record)} ${record.sourceKey}`;

/** Successive messages belong together by their key, as their times may change. Other rows go by their time. */
function groupByFlight(rows: Row[]): Map<string, Group<Row>> {
	const keyed = rows.filter(({ record }) => record.sourceKey && (record.reportedAt || !isTimed(record)));
	const threads = [...groupBy(keyed, keyOf).values()].filter((group) => group.length > 1 || !isTimed(group[0].record));
	const byKey = new Set(threads.flat());
	return groupBy(rows, (row) =>
		byKey.has(row) ? keyOf(row) : `${numberAndOrigin(row.record)} ${scheduledAt(row.record)}`,
	);
}

const disagree = (a: FlightRecord, b: FlightRecord): boolean =>
	(Object.keys(a) as (keyof FlightRecord)[]).some(
		(name) => name !== "sourceKey" && a[name] !== undefined && b[name] !== undefined && !sameValue(a[name], b[name]),
	);

/**
 * One record from rows that repeat a flight. The last row holds, but an operating row holds over a cancelled one: a
 * traveller who is wrongly told to stay at home misses the flight.
 */
function combine(rows: Row[], skip: (row: SkippedRow) => void): Row {
	const key = rows[0]?.record.sourceKey;
	const successive = key && rows.every(({ record }) => record.reportedAt && record.sourceKey === key);
	const operating = successive
		? undefined
		: rows.findLast(({ record }) => record.phase && record.phase !== "cancelled");
	const kept = (rows.at(-1)?.record.phase === "cancelled" && operating ? operating : rows.at(-1)) as Row;
	const record = { ...kept.record };
	for (const other of rows) {
		if (successive || !disagree(other.record, kept.record)) layOver(record, other.record);
		else {
			const reason = `${displayNumber(record)} is listed at the same time in row ${kept.row} with other values, which were used`;
			skip({ row: other.row, reason });
		}
	}
	return { row: kept.row, record: layOver(record, kept.record) };
}

/** A key that one file gives to several flights names none of them. */
function dropSharedKeys(listings: Listing[]): Listing[] {
	const keyed = listings.filter(({ record }) => record.sourceKey && isTimed(record) && !record.reportedAt);

	for (const sharing of groupBy(keyed, keyOf).values())
		if (sharing.length > 1) for (const { record } of sharing) record.sourceKey = undefined;
	return listings;
}

export function listingsOf(rows: Row[], places: Places, skip: (row: SkippedRow) => void): Listing[] {
	const listing = (row: number, record: FlightRecord, messages: FlightRecord[]): Listing => ({
		row,
		record,
		messages,
		day: isTimed(record) ? dayOf(record, places) : NaN,
	});
	const listings = Array.from(groupByFlight(rows).values(), (group): Listing => {
		const [{ row, record }] = group;
		if (group.length === 1) return listing(row, record, [record]);
		const steps = [...groupBy(group, (each) => each.record.reportedAt ?? "")]
			.sort(([a], [b]) => (a < b ? -1 : 1))
			.map(([, repeats]) => combine(repeats, skip));
		const messages = steps.map((step) => step.record);
		const last = steps.at(-1) ?? { row, record };
		return listing(last.row, steps.length === 1 ? last.record : messages.reduce(layOver, { ...record }), messages);
	});
	return dropSharedKeys(listings);
}
