/*
 * Lays what sources say onto a flight. Only what differs from a source's own last report is news, so two sources that
 * disagree do not take turns at every poll, and saying the same again changes nothing.
 */
import type { Instant } from "../time/units";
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
import { dateOfDay, dayOf, isTimed, type Places } from "./timing";

const AT_ARRIVAL = new Set<string>(ARRIVAL_VALUES);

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

/** Moves `flight`, a copy of `was` that already holds `report`, by whatever is news in that report. */
function takeNews(flight: FedFlight, was: FedFlight, before: Report | undefined, report: Report): void {
	const others = standing(flight.reports).filter((other) => other !== report);
	const rank = others.length > 0 ? rankOf(report, flight) : 0;
	const promoted = before && others.length > 0 && rankOf(before, was) < rank;

	const takes = (name: ValueName | "arrAirportId"): boolean => {
		const value = report[name];
		if (value === undefined || (sameValue(value, before?.[name]) && !promoted)) return false;
		return !others.some((other) => {
			if (other[name] === undefined || (AT_ARRIVAL.has(name) && other.arrAirportId !== flight.arrAirportId))
				return false;
			// A source that never had a value says nothing new by leaving it blank.
			if (value === null && !before?.[name] && other[name] && other.live) return true;
			return rankOf(other, flight) > rank && (other[name] !== null || flight[name] === null);
		});
	};

	// One source may name a later stop as the destination. The flight is the leg to the first one.
	const namesLaterStop = others.length > 0 && was.laterStops.includes(report.arrAirportId);
	const namesEarlierStop = report.laterStops?.includes(was.arrAirportId);
	const rerouted =
		report.arrAirportId !== was.arrAirportId && !namesLaterStop && (namesEarlierStop || takes("arrAirportId"));
	if (rerouted) {
		flight.arrAirportId = report.arrAirportId;
		for (const name of ARRIVAL_VALUES) put(flight, name, report[name]);
	}
	const sameDestination = report.arrAirportId === flight.arrAirportId;
	for (const name of VALUES) {
		if (report[name] !== undefined && (sameDestination || !AT_ARRIVAL.has(name)) && takes(name))
			put(flight, name, report[name]);
	}

	// An estimate belongs to the schedule that it was made for.
	const madeFor = (end: "schedDep" | "schedArr", name: ValueName) =>
		[report, ...others].find((said) => said[end] === flight[end] && said[name])?.[name];
	if (was.schedDep && flight.schedDep !== was.schedDep)
		for (const name of DEPARTURE_ESTIMATES) put(flight, name, madeFor("schedDep", name));
	if (was.schedArr && flight.schedArr !== was.schedArr) put(flight, "estArr", madeFor("schedArr", "estArr"));

	// A departure can be moved past an arrival that nobody has moved yet, and back.
	const follows = (arrival?: Instant | null) => arrival && arrival > (flight.schedDep ?? "");
	if (!follows(flight.schedArr)) {
		const fitting = [report, ...others].find(
			(said) => said.arrAirportId === flight.arrAirportId && follows(said.schedArr),
		);
		if (flight.schedArr || fitting) flight.estArr = fitting?.estArr ?? null;
		flight.schedArr = fitting?.schedArr ?? null;
	}
}

function withReport(was: FedFlight, before: Report | undefined, report: Report, places: Places): FedFlight {
	const reports = before ? was.reports.map((other) => (other === before ? report : other)) : [...was.reports, report];
	const flight = { ...was, reports };
	deriveNumbers(flight);
	takeNews(flight, was, before, report);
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
