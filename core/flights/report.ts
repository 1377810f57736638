import { compactNumber } from "./numbers";
import type { FlightRecord } from "./record";
import type { Flight } from "./types";

/** All that one source has said about a flight under one number: its records, each laid over the one before. */
export type Report = Omit<FlightRecord, "depAirportId" | "reinstated"> & {
	source: string;
	/** It has given a status, an estimate or an actual time. */
	live?: boolean;
	/** Its cancellation was ended by another source. */
	overruled?: boolean;
	/** The source's newest timetable no longer lists the flight. */
	dropped?: boolean;
};

/** A flight of the feed, with the reports that it is made from. */
export type FedFlight = Omit<Flight, "status" | "source" | "sample"> & {
	aliases: string[];
	listed: boolean;
	reports: Report[];
};

export const DEPARTURE_ESTIMATES = ["estDep", "boardingAt", "gateClosesAt"] as const;
export const ARRIVAL_VALUES = ["schedArr", "estArr", "actArr", "arrTerminal", "arrGate", "belt", "laterStops"] as const;
/** The fields that pass from a report to its flight as they are. */
export const VALUES = [
	...(["schedDep", "actDep", "terminal", "gate", "desks", "earlierStops", "divertedTo", "tourOperator"] as const),
	...DEPARTURE_ESTIMATES,
	...ARRIVAL_VALUES,
];
export type ValueName = (typeof VALUES)[number];

export const sameValue = (a: unknown, b: unknown): boolean =>
	a === b || (Array.isArray(a) && Array.isArray(b) && a.length === b.length && a.every((item, at) => item === b[at]));

/** Whether two flat objects hold the same, with an undefined field counted as absent. */
export function sameFields<Shape extends object>(a: Shape, b: Shape, ignored: (keyof Shape)[] = []): boolean {
	for (const name in a) if (!sameValue(a[name], b[name]) && !ignored.includes(name)) return false;
	for (const name in b) if (!(name in a) && b[name] !== undefined && !ignored.includes(name)) return false;
	return true;
}

/** Copies the fields that `news` gives onto `target`. */
export function layOver<Shape extends object>(target: Shape, news: Partial<Shape>): Shape {
	for (const name in news) {
		const value = news[name];
		if (value !== undefined) target[name] = value as Shape[typeof name];
	}
	return target;
}

export const givesStatus = (record: Omit<FlightRecord, "depAirportId">): boolean =>
	Boolean(record.estDep ?? record.estArr ?? record.actDep ?? record.actArr) ||
	(record.phase ?? "unknown") !== "unknown";

/** One source may hold the boards of both ends, so its rows without a departure time make a report of their own. */
export const voiceOf = (said: FlightRecord | Report): string =>
	said.schedDep ? compactNumber(said) : `${compactNumber(said)} arriving`;

/** The report that a source's record continues. */
export function reportBy(flight: FedFlight, source: string, said: FlightRecord | Report): Report | undefined {
	let found: Report | undefined;
	for (const report of flight.reports) {
		if (report.source !== source || report.number !== said.number || report.carrierCode !== said.carrierCode) continue;
		if (said.sourceKey && report.sourceKey === said.sourceKey) return report;
		if (!report.schedDep === !said.schedDep) found ??= report;
	}
	return found;
}

/** The numbers of the operation itself, as opposed to those that it is sold under. */
export const operatingNumbers = (flight: FedFlight): string[] => [compactNumber(flight), ...flight.aliases];

function phaseAfter(before: Report | undefined, record: FlightRecord): Report["phase"] {
	const implied = record.actArr ? "landed" : record.actDep ? "departed" : undefined;
	const given = record.phase === "unknown" ? undefined : record.phase;
	if (before?.phase === "cancelled") {
		if (record.reinstated === false) return "cancelled";
		return given ?? implied ?? (record.reinstated ? "scheduled" : "cancelled");
	}
	if (given) return given;
	if (before?.phase === "diverted" || before?.phase === "landed") return before.phase;
	return implied ?? before?.phase ?? (record.reinstated ? "scheduled" : record.phase);
}

function forget(report: Report, names: readonly ValueName[]): void {
	for (const name of names) report[name] = undefined;
}

/** A source's report once it has also said `record`. */
export function updateReport(before: Report | undefined, source: string, record: FlightRecord): Report {
	const { depAirportId, reinstated, ...said } = record;
	const report: Report = before ? { ...before, dropped: undefined, retracted: undefined } : { source, ...said };
	if (before) {
		if (record.arrAirportId !== before.arrAirportId) forget(report, ARRIVAL_VALUES);
		if (before.schedDep && record.schedDep && record.schedDep !== before.schedDep) forget(report, DEPARTURE_ESTIMATES);
		if (before.schedArr && record.schedArr && record.schedArr !== before.schedArr) forget(report, ["estArr"]);
		layOver<Report>(report, said);
	}
	const phase = phaseAfter(before, record);
	if (phase) report.phase = phase;
	if (report.overruled && phase !== "cancelled") report.overruled = undefined;
	if (givesStatus(report)) report.live = true;
	return report;
}
