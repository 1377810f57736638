import type { FlightNumber } from "@flight-planner/core/flights/numbers";
import type { FlightRecord, ReadResult } from "@flight-planner/core/flights/record";
import { dateOfDay } from "@flight-planner/core/flights/timing";
import type { Status } from "@flight-planner/core/flights/types";
import type { Airport } from "@flight-planner/core/reference/types";
import { DAY } from "@flight-planner/core/time/units";
import { wallClockMs } from "@flight-planner/core/time/zones";

import { airportOf, checkDuration, flightNumberOf, named } from "../codes";
import { attempt, skip } from "../reader";
import { type Day, daysOfSeries, weekdayOfDay } from "../series";
import { type Cells, remembering } from "./cells";
import { EVERY_DAY, parseWeekdays } from "./dates";
import { addDetails, isClear, statusOf } from "./details";
import { dayAt, instantOf, momentAfter, momentNear, momentOn } from "./moments";
import type { WrittenTime } from "./times";

type Route = { from: Airport; to: Airport };
/** A row's scheduled times. `day` is the date of its departure, or of its arrival where it has only that. */
type Plan = Route & { day: Day; departure?: WrittenTime; arrival?: WrittenTime };

const LIVE_TIMES = [
	["estimated_departure", "estDep", "from"],
	["actual_departure", "actDep", "from"],
	["boarding", "boardingAt", "from"],
	["gate_closes", "gateClosesAt", "from"],
	["estimated_arrival", "estArr", "to"],
	["actual_arrival", "actArr", "to"],
] as const;

const readNumber = remembering((text) => flightNumberOf(text.normalize("NFKC")));
const readAirport = remembering((text) => airportOf(text.normalize("NFKC")));
const readWeekdays = remembering(parseWeekdays);

function numberOf(cells: Cells): FlightNumber {
	const text = cells.text("flight") ?? skip("The flight number is missing.");
	const airline = cells.text("airline");
	if (airline && airline.length <= 3 && /^\d+[a-z]?$/i.test(text)) return readNumber(`${airline} ${text}`);
	// A spreadsheet takes 6E123 for a number and saves it as 6.00E+123.
	return readNumber(text.includes("+") ? text.replace(/^(\d)(?:[.,]0+)?E\+/i, "$1E ") : text);
}

function planOf(cells: Cells, { from, to }: Route): Plan | undefined {
	const departure = cells.time("departure");
	let arrival = cells.time("arrival");
	const arrivalDay = arrival?.day ?? cells.date("arrival_date");
	const date = cells.date("date");
	const first = departure ?? arrival;
	if (!first) return cells.text("key") ? undefined : skip("The departure time is missing.");
	const written = departure ? departure.day : arrivalDay;
	const day = written ?? (date ?? skip("The date is missing.")) + (first.daysLater ?? 0);
	if (departure && date !== undefined && written !== undefined && date !== written) {
		if (date !== dayAt(momentOn(written, departure, from), {}, from))
			skip(`The departure is not on the row's date, ${dateOfDay(date)}.`);
	}
	if (arrival && arrivalDay !== undefined) arrival = { ...arrival, daysLater: arrivalDay - day };
	return { from, to, day, departure, arrival };
}

/** A series keeps its local time across a clock change, also where its first flight is written as an instant. */
function inLocalTime(plan: Plan): Plan {
	const local = (time: WrittenTime | undefined, airport: Airport) => {
		if (time?.day === undefined || time.offset === undefined) return time;
		const wall = wallClockMs(momentOn(time.day, time, airport), airport.timeZone);
		return { ms: wall % DAY, day: Math.floor(wall / DAY) };
	};
	const departure = local(plan.departure, plan.from);
	const arrival = local(plan.arrival, plan.to);
	const day = (departure ?? arrival)?.day ?? plan.day;
	return {
		...plan,
		day,
		departure,
		arrival: arrival?.day === undefined ? arrival : { ...arrival, daysLater: arrival.day - day },
	};
}

function addTimes(record: FlightRecord, cells: Cells, route: Route, plan?: Plan, day = plan?.day ?? 0): void {
	const { departure, arrival } = plan ?? {};
	const leaves = departure && momentOn(day, departure, route.from);
	let lands: number | undefined;
	if (arrival && leaves === undefined) lands = momentOn(day, arrival, route.to);
	if (arrival && leaves !== undefined) {
		const { daysLater } = arrival;
		lands =
			daysLater === undefined ? momentAfter(leaves, arrival, route.to) : momentOn(day + daysLater, arrival, route.to);
		checkDuration(leaves, lands);
	}
	if (leaves !== undefined) record.schedDep = instantOf(leaves);
	if (lands !== undefined) record.schedArr = instantOf(lands);

	for (const [column, field, end] of LIVE_TIMES) {
		const text = cells.text(column);
		if (!text) continue;
		const time = isClear(text) ? undefined : cells.time(column);
		const scheduled = end === "from" ? leaves : (lands ?? leaves);
		record[field] = time ? instantOf(momentNear(scheduled, time, route[end], column)) : null;
	}
	const stamp = cells.time("reported_at");
	if (stamp) {
		if (stamp.day === undefined || stamp.offset === undefined) skip("reported_at needs its date and UTC offset.");
		record.reportedAt = instantOf(momentOn(stamp.day, stamp, route.from));
	}
}

function addStatus(record: FlightRecord, status: Status | undefined): void {
	if (!status || status === "unknown") return;
	if (status !== "delayed") record.phase = status;
	if (status !== "scheduled" || record.estDep) return;
	// On time again. A row from an arrival board says nothing of the departure.
	if (record.schedDep || !record.schedArr) record.estDep = null;
	record.estArr ??= null;
}

function resultsOf(cells: Cells, charter: boolean): ReadResult[] {
	const { line: row, cells: all } = cells.row;
	if (all.length > cells.layout.width && all.slice(cells.layout.width).some((cell) => cell.trim()))
		skip("The row has more cells than the header. Put quotes round a value that holds the separator.");
	const own = numberOf(cells);
	const from = readAirport(cells.text("from") ?? skip("The departure airport is missing."));
	const to = readAirport(cells.text("to") ?? skip("The arrival airport is missing."));
	if (from === to) skip(`The flight leaves from and arrives at ${from.id}.`);
	const shared: FlightRecord = {
		carrierCode: own.carrierCode,
		number: own.number,
		depAirportId: from.id,
		arrAirportId: to.id,
	};
	addDetails(shared, cells, own, charter);
	const status = statusOf(cells);
	const route = { from, to };
	const plan = planOf(cells, route);
	const until = cells.date("until");
	const days = cells.text("days");
	const weekdays = days ? readWeekdays(days) : undefined;

	if (!plan || until === undefined) {
		if (weekdays && weekdays.size > 1) skip("The series has no end. Give its last date in until.");
		if (plan && weekdays && !weekdays.has(weekdayOfDay(plan.day)))
			skip(`${dateOfDay(plan.day)} is not on the weekday that the row names.`);
		addTimes(shared, cells, route, plan);
		addStatus(shared, status);
		return [{ row, record: shared }];
	}

	const series = inLocalTime(plan);
	const dates = daysOfSeries(series.day, until, weekdays ?? EVERY_DAY);
	if (dates.length === 0) skip("None of the series' weekdays falls between its dates.");
	return dates.map((day) =>
		attempt(row, () => {
			const record = { ...shared };
			if (shared.sourceKey) record.sourceKey = `${shared.sourceKey} ${dateOfDay(day)}`;
			addTimes(record, cells, route, series, day);
			addStatus(record, status);
			return { row, record };
		}),
	);
}

/** The flights of the current row: one, or each date of a series. */
export function flightsOf(cells: Cells, charter: boolean): ReadResult[] {
	const results = attempt(cells.row.line, () => resultsOf(cells, charter));
	const all = Array.isArray(results) ? results : [results];
	return all.map((result) => ("reason" in result ? named(result, () => numberOf(cells)) : result));
}
