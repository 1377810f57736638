/* Fetches the stored flights that an import's rows may be about. */
import { groupBy } from "@flight-planner/core/flights/group-by";
import type { Listing } from "@flight-planner/core/flights/listings";
import { type Matching, MAX_MOVE_DAYS, numbersOf } from "@flight-planner/core/flights/match";
import { compactNumber, parseFlightNumber } from "@flight-planner/core/flights/numbers";
import type { FlightRecord } from "@flight-planner/core/flights/record";
import { type FedFlight, type Report, sameValue } from "@flight-planner/core/flights/report";

import { dateOfDay } from "@flight-planner/core/flights/timing";
import { sql } from "drizzle-orm";

import type { Db } from "../db/database";
import { flights, numberLinks } from "./tables";
import { fedFlights } from "./transfer";

type Days = { first: number; last: number };

function daysByNumber(listings: Listing[], numbers: (record: FlightRecord) => string[]): Map<string, Days> {
	const wanted = new Map<string, Days>();
	for (const { record, day } of listings) {
		// A row with only a key may be about any day.
		const [first, last] = Number.isNaN(day) ? [-Infinity, Infinity] : [day, day];
		for (const number of numbers(record)) {
			const days = wanted.get(number);
			if (!days) wanted.set(number, { first, last });
			else [days.first, days.last] = [Math.min(days.first, first), Math.max(days.last, last)];
		}
	}
	return wanted;
}

const bound = (day: number): string => (Number.isFinite(day) ? dateOfDay(day) : String(day));

function numbered(db: Db, wanted: Map<string, Days>, margin: number): Promise<FedFlight[]> {
	const probes = Array.from(wanted, ([compact, { first, last }]) => {
		const parsed = parseFlightNumber(compact);
		return {
			compact,
			...(typeof parsed === "object" && parsed),
			first: bound(first - margin),
			last: bound(last + margin),
		};
	});
	// `offset 0` keeps each probe an index look-up, whatever the planner believes of a table that is growing fast.
	return fedFlights(
		db,
		sql`${flights.id} = any(array(
			with wanted as (
				select * from json_to_recordset(${JSON.stringify(probes)}::json)
					as wanted(compact text, "carrierCode" text, number text, first date, last date)
			), probe as (
				select "carrierCode" as carrier_code, number, first, last from wanted
				union all select link.carrier_code, link.number, first, last from wanted,
					lateral (select * from ${numberLinks} where other_number = compact offset 0) link
			)
			select found.id from probe, lateral (
				select id from ${flights} f
				where f.carrier_code = probe.carrier_code and f.number = probe.number and f.date between first and last
				offset 0
			) found))`,
	);
}

const slotOf = (said: FlightRecord | Report, origin: string): string =>
	`${compactNumber(said)} ${origin} ${said.schedDep ?? said.schedArr}`;

const repeats = (record: FlightRecord, report: Report): boolean =>
	(["sourceKey", "arrAirportId", "schedArr", "operatedAs", "aliases", "codeshares"] as const).every(
		(name) => record[name] === undefined || sameValue(record[name], report[name]),
	);

function around(db: Db, listings: Listing[]): Promise<FedFlight[]> {
	const wanted = daysByNumber(listings, (record) => numbersOf(record).concat(record.codeshares ?? []));
	return numbered(db, wanted, MAX_MOVE_DAYS);
}

export async function candidatesFor(
	db: Db,
	listings: Listing[],
	{ source }: Matching,
	expectNone: boolean,
): Promise<FedFlight[]> {
	if (expectNone) return around(db, listings);
	const onTheDay = await numbered(
		db,
		daysByNumber(listings, (record) => [compactNumber(record)]),
		0,
	);
	// Most rows repeat the number and time that their source last gave. Only the others need a wider look.
	const known = new Map<string, Report>();
	for (const { reports, depAirportId } of onTheDay)
		for (const report of reports) if (report.source === source) known.set(slotOf(report, depAirportId), report);
	const unsettled = listings.filter(({ record }) => {
		const report = known.size > 0 && known.get(slotOf(record, record.depAirportId));
		return !report || !repeats(record, report);
	});
	if (unsettled.length === 0) return onTheDay;
	const found = [...onTheDay, ...(await around(db, unsettled))];
	return Array.from(groupBy(found, ({ id }) => id).values(), ([flight]) => flight);
}
