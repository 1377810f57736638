import { compactNumber, type FlightNumber } from "@flight-planner/core/flights/numbers";
import type { FlightRecord } from "@flight-planner/core/flights/record";
import type { Phase } from "@flight-planner/core/flights/types";
import type { Instant } from "@flight-planner/core/time/units";

import { airportOf, flightNumberOf, labelOf, otherNumbers, serviceOfLetter, stopsOf } from "../codes";
import { skip } from "../reader";
import { all, attribute, instantOf, isNil, texts, valueOf } from "./elements";

/** The furthest first. A phase is reached by an actual time with one of these qualifiers, or by one of these codes. */
const PHASE_SIGNS: [Phase, string[]][] = [
	["landed", ["TDN", "ONB", "FBG", "LBG", "LAN", "LND", "ARR"]],
	["departed", ["OFB", "TKO", "DEP"]],
	["boarding", ["BST", "FCT", "BEN", "GCL"]],
	["checkin_open", ["CHK"]],
];

const part = (element: unknown, name: string): string => texts(all(element, name))[0] ?? "";
const numberText = (element: unknown): string =>
	`${part(element, "Airline")} ${part(element, "FlightNumber")}${part(element, "OperationalSuffix")}`;

export const numberOfLeg = (leg: unknown): FlightNumber => flightNumberOf(numberText(all(leg, "LegIdentifier")[0]));

function timesOf(data: unknown): Partial<FlightRecord> {
	const time = (qualifier: string, ...types: string[]): Instant | null | undefined => {
		const times = all(data, "OperationTime").filter(
			(element) => attribute(element, "OperationQualifier") === qualifier,
		);
		const text = valueOf(types.flatMap((type) => times.filter((element) => attribute(element, "TimeType") === type)));
		return typeof text === "string" ? instantOf(text) : text;
	};
	return {
		schedDep: time("OFB", "SCT") ?? undefined,
		schedArr: time("ONB", "SCT") ?? undefined,
		estDep: time("OFB", "EST"),
		estArr: time("ONB", "EST"),
		actDep: time("OFB", "ACT"),
		actArr: time("ONB", "ACT"),
		boardingAt: time("BST", "ACT", "EST", "SCT"),
		gateClosesAt: time("GCL", "ACT", "EST", "SCT"),
	};
}

/** Actual resources hold over planned ones. */
function resourcesOf(data: unknown): Partial<FlightRecord> {
	const sets = all(data, "AirportResources");
	const actualFirst = sets.toSorted(
		(a, b) => Number(attribute(b, "Usage") === "Actual") - Number(attribute(a, "Usage") === "Actual"),
	);
	const at = (end: string, ...path: string[]) =>
		actualFirst
			.flatMap((set) => all(set, "Resource"))
			.filter((resource) => attribute(resource, "DepartureOrArrival") === end)
			.flatMap((resource) => all(resource, ...path));
	const label = (elements: unknown[]) => {
		const text = valueOf(elements);
		return text && labelOf(text);
	};
	const terminal = (end: string) => label([...at(end, "PublicTerminal"), ...at(end, "AircraftTerminal")]);
	const checkin = at("Departure", "CheckInInfo");
	const ranges = checkin.map((info) =>
		[...new Set([part(info, "FirstPosition"), part(info, "LastPosition")])].filter(Boolean).join("-"),
	);
	const desks = [...new Set(ranges.filter(Boolean))].slice(0, 4).join(", ");
	return {
		gate: label(at("Departure", "PassengerGate")),
		terminal: terminal("Departure"),
		desks: label([desks, ...checkin, ...at("Departure", "CheckInInfo", "FirstPosition")]),
		arrGate: label(at("Arrival", "PassengerGate")),
		arrTerminal: terminal("Arrival"),
		belt: label(at("Arrival", "BaggageClaimUnit")),
	};
}

function statusOf(data: unknown, arrAirportId: string): Partial<FlightRecord> {
	const codes = texts(
		["OperationalStatus", "PublicStatus", "RemarkTextCode", "RemarkFreeText"].flatMap((name) => all(data, name)),
	);
	const happened = all(data, "OperationTime")
		.filter((time) => attribute(time, "TimeType") === "ACT" && valueOf([time]))
		.map((time) => attribute(time, "OperationQualifier"));
	const has = (code: string) => codes.includes(code);

	// Only SQ undoes a cancellation, so any other message says `reinstated: false`.
	const reinstated = codes.lastIndexOf("SQ") > Math.max(codes.lastIndexOf("DX"), codes.lastIndexOf("NOP"));
	if (!reinstated && (has("DX") || has("NOP"))) return { phase: "cancelled" };
	if (has("DV")) {
		const last = stopsOf(texts(all(data, "PlannedArrivalAptHistory"))).at(-1);
		return { phase: "diverted", reinstated, divertedTo: last === arrAirportId ? undefined : last };
	}
	if (has("GRT")) return { phase: "scheduled", reinstated, actDep: null };
	const [reached] = PHASE_SIGNS.find(([, signs]) => signs.some((sign) => has(sign) || happened.includes(sign))) ?? [];
	return { phase: reached ?? (reinstated ? "scheduled" : undefined), reinstated };
}

export function recordOfLeg(leg: unknown, reportedAt: Instant | undefined): FlightRecord {
	const [identifier] = all(leg, "LegIdentifier");
	const [data] = all(leg, "LegData");
	const required = (name: string) => part(identifier, name) || skip(`The leg's ${name} is missing.`);
	const own = numberOfLeg(leg);
	const [from, to] = [airportOf(required("DepartureAirport")).id, airportOf(required("ArrivalAirport")).id];
	if (from === to) skip(`The flight leaves from and arrives at ${from}.`);
	const shares = all(data, "CodeShareInfo");
	const [action] = texts(all(leg, "SpecialAction"));

	const record: FlightRecord = {
		...own,
		depAirportId: from,
		arrAirportId: to,
		sourceKey: labelOf(`${compactNumber(own)} ${from} ${to} ${required("OriginDate").slice(0, 10)}`),
		reportedAt,
		service: serviceOfLetter(part(data, "ServiceType")),
		codeshares:
			shares.length > 0 ? otherNumbers(shares.filter((share) => !isNil(share)).map(numberText), own) : undefined,
		retracted: action ? ["Delete", "DoNotDisplay", "LockDown"].includes(action) : undefined,
		...timesOf(data),
		...resourcesOf(data),
		...statusOf(data, to),
	};
	return Object.fromEntries(Object.entries(record).filter(([, value]) => value !== undefined)) as FlightRecord;
}
