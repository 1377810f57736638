/* What follows from all of a flight's reports together, whatever order they came in. */
import { compactNumber, type FlightNumber, parseFlightNumber } from "./numbers";
import type { FedFlight, Report } from "./report";
import type { Phase } from "./types";

/** Where sources differ the later one here holds: a board at one end lags behind the board at the other. */
const PHASE_ORDER: Phase[] = [
	"unknown",
	"scheduled",
	"checkin_open",
	"boarding",
	"cancelled",
	"departed",
	"landed",
	"diverted",
];

/** Airlines keep their high numbers for flights that others operate. */
export const byLowestNumber = (a: FlightNumber, b: FlightNumber): number =>
	parseInt(a.number) - parseInt(b.number) || (compactNumber(a) < compactNumber(b) ? -1 : 1);

/** The reports that still count. A flight that all have dropped keeps its last values. */
export function standing(reports: Report[]): Report[] {
	return reports.some((report) => report.dropped) && !reports.every((report) => report.dropped)
		? reports.filter((report) => !report.dropped)
		: reports;
}

/** Live status lies over a timetable, and the operator's row over a codeshare's. */
export const rankOf = (report: Report, flight: FedFlight): number =>
	(report.live || report.reportedAt ? 2 : 0) + (flight.codeshares.includes(compactNumber(report)) ? 0 : 1);

export function operatorOf(said: Pick<Report, "carrierCode" | "number" | "operatedAs">): FlightNumber {
	const named = said.operatedAs && parseFlightNumber(said.operatedAs);
	return typeof named === "object" ? named : said;
}

/** Sets the flight's number, its aliases and its codeshares. */
export function deriveNumbers(flight: FedFlight): void {
	const reports = standing(flight.reports);
	const [only] = reports;
	if (only && reports.length === 1 && !only.operatedAs && !only.codeshares?.length && !only.aliases?.length) {
		flight.carrierCode = only.carrierCode;
		flight.number = only.number;
		flight.codeshares = flight.aliases = [];
		return;
	}
	const sold = new Set(
		reports.flatMap((report) => [...(report.codeshares ?? []), ...(report.operatedAs ? [compactNumber(report)] : [])]),
	);
	const aliased = new Set(reports.flatMap((report) => report.aliases ?? []));
	const named = new Set(reports.map((report) => report.operatedAs));
	const doubt = (candidate: FlightNumber): number => {
		const number = compactNumber(candidate);
		return (sold.has(number) && !named.has(number) ? 2 : 0) + (aliased.has(number) ? 1 : 0);
	};
	const operators = reports.map(operatorOf).sort((a, b) => doubt(a) - doubt(b) || byLowestNumber(a, b));
	const [operator = flight] = operators;
	const own = compactNumber(operator);
	flight.carrierCode = operator.carrierCode;
	flight.number = operator.number;
	flight.codeshares = [...sold].filter((number) => number !== own).sort();
	flight.aliases = [...new Set([...aliased, ...operators.map(compactNumber)])]
		.filter((number) => number !== own && !sold.has(number))
		.sort();
}

function phaseOf(flight: FedFlight, reports: Report[]): Phase {
	const phased = reports.filter((report) => report.phase && !report.overruled);
	if (phased.length < 2) return phased[0]?.phase ?? "scheduled";
	// An airline can stop selling a flight that still operates.
	const operating = phased.filter((report) => !flight.codeshares.includes(compactNumber(report)));
	const places = (operating.length > 0 ? operating : phased).map(({ phase = "unknown" }) => PHASE_ORDER.indexOf(phase));
	return PHASE_ORDER[Math.max(...places)] ?? "scheduled";
}

/** Sets the phase, and whether the flight is live, a charter, withdrawn and listed. */
export function deriveState(flight: FedFlight): void {
	const reports = standing(flight.reports);
	flight.phase = phaseOf(flight, reports);
	flight.live = reports.some((report) => report.live);
	flight.isCharter = reports.some((report) => report.service === "charter");
	flight.withdrawn =
		reports.every((report) => report.dropped || report.retracted) ||
		reports.some((report) => report.retracted && !flight.codeshares.includes(compactNumber(report)));
	const hidden = reports.some(
		(report) =>
			report.service === "other" &&
			!reports.some(
				(other) => other.service && other.service !== "other" && rankOf(other, flight) >= rankOf(report, flight),
			),
	);
	flight.listed = !flight.withdrawn && !hidden;
}
