/*
 * Lays what sources say onto a flight. Only what differs from a source's own last report is news, so two sources that
 * disagree do not take turns at every poll, and saying the same again changes nothing.
 */

import { deriveNumbers, deriveState, rankOf, standing } from "./merge-derived";
import type { FlightRecord } from "./record";
import {
	ARRIVAL_VALUES,
	DEPARTURE_ESTIMATES,
	type FedFlight,
	type Report,
	reportBy,
	sameFields,
	sameValue,
	updateReport,
	type ValueName,
	VALUES,
} from "./report";
import { dateOfDay, dayOf, isTimed, type Places, type Times } from "./timing";

const AT_ARRIVAL = new Set<string>(ARRIVAL_VALUES);
const VALUE_NAMES = new Set<string>(VALUES);
const isValue = (name: string): name is ValueName => VALUE_NAMES.has(name);

/** A flight of which nothing has been said yet. */
export const blankFlight = (id: string, { depAirportId, arrAirportId }: FlightRecord): FedFlight => ({
	id,
	carrierCode: "",
	number: "",
	date: "",
	depAirportId,
	arrAirportId,
	schedDep: null,
	schedArr: null,
	estDep: null,
	estArr: null,
	actDep: null,
	actArr: null,
	boardingAt: null,
	gateClosesAt: null,
	terminal: null,
	gate: null,
	previousGate: null,
	desks: null,
	arrTerminal: null,
	arrGate: null,
	belt: null,
	phase: "scheduled",
	divertedTo: null,
	withdrawn: false,
	isCharter: false,
	tourOperator: null,
	codeshares: [],
	aliases: [],
	earlierStops: [],
	laterStops: [],
	live: false,
	lastPolledAt: null,
	listed: true,
	reports: [],
});

function put(flight: FedFlight, name: ValueName, value: Report[ValueName]): void {
	(flight as Record<ValueName, unknown>)[name] = value ?? (Array.isArray(flight[name]) ? [] : null);
}

/** One report on its way into a flight. `flight` is a copy of `was` that already holds it. */
type News = { flight: FedFlight; was: FedFlight; report: Report; before: Report | undefined; others: Report[] };

/** Whether the flight takes this field from the report. */
function takes({ flight, was, report, before, others }: News, name: ValueName | "arrAirportId"): boolean {
	const value = report[name];
	if (value === undefined) return false;
	if (others.length === 0) return !sameValue(value, before?.[name]);
	const rank = rankOf(report, flight);
	// A source that begins to give status says everything anew.
	if (before && sameValue(value, before[name]) && rankOf(before, was) >= rank) return false;
	return !others.some((other) => {
		if (other[name] === undefined || (AT_ARRIVAL.has(name) && other.arrAirportId !== flight.arrAirportId)) return false;
		// A source that never had a value says nothing new by leaving it blank.
		if (value === null && !before?.[name] && other[name] && other.live) return true;
		return rankOf(other, flight) > rank && (other[name] !== null || flight[name] === null);
	});
}

/** One source may name a later stop as the destination. The flight is the leg to the first one. */
function isRerouting(news: News): boolean {
	const { was, report, others } = news;
	if (report.arrAirportId === was.arrAirportId) return false;
	if (others.length > 0 && was.laterStops.includes(report.arrAirportId)) return false;
	return report.laterStops?.includes(was.arrAirportId) || takes(news, "arrAirportId");
}

function takeValues(news: News): void {
	const { flight, report } = news;
	if (isRerouting(news)) {
		flight.arrAirportId = report.arrAirportId;
		for (const name of ARRIVAL_VALUES) put(flight, name, report[name]);
	}
	const sameDestination = report.arrAirportId === flight.arrAirportId;
	for (const name in report) {
		if (isValue(name) && (sameDestination || !AT_ARRIVAL.has(name)) && takes(news, name))
			put(flight, name, report[name]);
	}
}

/** An estimate belongs to the schedule that it was made for. */
const estimateFor = ({ flight, report, others }: News, end: "schedDep" | "schedArr", name: ValueName) =>
	[report, ...others].find((said) => said[end] === flight[end] && said[name])?.[name];

const landsAfter = (said: Times, { schedDep }: FedFlight): boolean => (said.schedArr ?? "") > (schedDep ?? "");

function followRetiming(news: News): void {
	const { flight, was, report, others } = news;
	if (was.schedDep && flight.schedDep !== was.schedDep)
		for (const name of DEPARTURE_ESTIMATES) put(flight, name, estimateFor(news, "schedDep", name));
	if (was.schedArr && flight.schedArr !== was.schedArr) put(flight, "estArr", estimateFor(news, "schedArr", "estArr"));
	if (landsAfter(flight, flight)) return;
	// A departure can be moved past an arrival that nobody has moved yet, and back.
	const fitting = [report, ...others].find(
		(said) => said.arrAirportId === flight.arrAirportId && landsAfter(said, flight),
	);
	if (flight.schedArr || fitting) flight.estArr = fitting?.estArr ?? null;
	flight.schedArr = fitting?.schedArr ?? null;
}

function withReport(was: FedFlight, before: Report | undefined, report: Report, places: Places): FedFlight {
	const reports = before ? was.reports.map((other) => (other === before ? report : other)) : [...was.reports, report];
	const flight = { ...was, reports };
	deriveNumbers(flight);
	const news = { flight, was, report, before, others: standing(reports).filter((other) => other !== report) };
	takeValues(news);
	followRetiming(news);
	deriveState(flight);
	if (flight.phase !== "diverted" && was.phase === "diverted" && flight.phase !== "landed") flight.divertedTo = null;
	if (was.gate && flight.gate !== was.gate) flight.previousGate = was.gate;
	if (flight.previousGate === flight.gate) flight.previousGate = null;
	if (isTimed(flight)) flight.date = dateOfDay(dayOf(flight, places));
	return flight;
}

/** The flight once `source` has said `record` about it: the very same object when that is no news. */
export function mergeRecord(flight: FedFlight, source: string, record: FlightRecord, places: Places): FedFlight {
	const before = reportBy(flight, source, record);
	if (before?.reportedAt && record.reportedAt && record.reportedAt < before.reportedAt) return flight;
	const report = updateReport(before, source, record);
	if (before && sameFields(before, report)) return flight;
	if (!record.reinstated || (before?.phase === report.phase && before?.reportedAt === report.reportedAt))
		return withReport(flight, before, report, places);
	const reports = flight.reports.map((other) =>
		other !== before && other.phase === "cancelled" ? { ...other, overruled: true } : other,
	);
	return withReport({ ...flight, reports }, before, report, places);
}

/** The flight once it has proved to be the same as `twin`. */
export const absorb = (flight: FedFlight, twin: FedFlight, places: Places): FedFlight =>
	twin.reports.reduce((merged, report) => withReport(merged, undefined, report, places), flight);

/** The flight once `source`'s timetable no longer lists it. It is withdrawn unless another source still does. */
export function dropSource(was: FedFlight, source: string): FedFlight {
	const reports = was.reports.map((report) => (report.source === source ? { ...report, dropped: true } : report));
	const flight = { ...was, reports };
	deriveNumbers(flight);
	deriveState(flight);
	return flight;
}

/** Whether a traveller could tell the two apart. */
export const looksAlike = (a: FedFlight, b: FedFlight): boolean => sameFields(a, b, ["reports", "lastPolledAt"]);
