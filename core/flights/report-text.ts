/*
 * Reports as they are stored. Most of a report repeats its flight, so each is written as
 * `[source, bits of the fields that equal the flight's, the other fields]`: `[["summer",1063]]`.
 */
import { type FedFlight, type Report, sameValue } from "./report";

/** A field's place here is its bit in stored rows: add only at the end. */
const SHARED = [
	"carrierCode",
	"number",
	"arrAirportId",
	"schedDep",
	"schedArr",
	"terminal",
	"arrTerminal",
	"service",
	"codeshares",
	"aliases",
	"earlierStops",
	"laterStops",
	"tourOperator",
	"live",
	"phase",
	"gate",
	"desks",
	"belt",
	"estDep",
	"estArr",
	"actDep",
	"actArr",
	"boardingAt",
	"gateClosesAt",
	"divertedTo",
	"arrGate",
] as const satisfies (keyof Report)[];
type SharedName = (typeof SHARED)[number];
type Values = Pick<FedFlight, Exclude<SharedName, "service"> | "isCharter">;
type Packed = [source: string, bits: number, rest?: Record<string, unknown>];

const BITS = new Map<string, number>(SHARED.map((name, place) => [name, 1 << place]));

const valueOf = (flight: Values, name: SharedName): unknown =>
	name === "service" ? (flight.isCharter ? "charter" : "scheduled") : flight[name];

function pack(report: Report, flight: Values): Packed {
	const packed: Packed = [report.source, 0];
	for (const name in report) {
		const value = report[name as keyof Report];
		if (value === undefined || name === "source") continue;
		const bit = BITS.get(name);
		if (bit && sameValue(value, valueOf(flight, name as SharedName))) packed[1] |= bit;
		else (packed[2] ??= {})[name] = value;
	}
	return packed;
}

export const packReports = (flight: FedFlight): string =>
	JSON.stringify(flight.reports.map((report) => pack(report, flight)));

export function unpackReports(text: string, flight: Values): Report[] {
	return (JSON.parse(text) as Packed[]).map(([source, bits, rest]) => {
		const report: Record<string, unknown> = { source, ...rest };
		SHARED.forEach((name, place) => {
			if (bits & (1 << place)) report[name] = valueOf(flight, name);
		});
		return report as Report;
	});
}

/** Text that the packed reports of every flight from this source contain. */
export const markOfSource = (source: string): string => `[${JSON.stringify(source)},`;

/** The sources that still list a flight. Those that give its status speak for it alone. */
export function sourcesBehind(text: string, flight: Values): string[] {
	const reports = unpackReports(text, flight).filter((report) => !report.dropped);
	return reports.filter((report) => report.live || !flight.live).map((report) => report.source);
}

export const isListedBy = (text: string, source: string): boolean =>
	(JSON.parse(text) as Packed[]).some(([name, , rest]) => name === source && !rest?.dropped && !rest?.retracted);
