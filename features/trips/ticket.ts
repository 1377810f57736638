import type { ManualFlight } from "@flight-planner/core/api/trips";
import { displayNumber, parseFlightNumber } from "@flight-planner/core/flights/numbers";
import type { TimedFlight } from "@flight-planner/core/flights/types";
import type { Directory } from "@flight-planner/core/reference/types";
import { isLocalDate } from "@flight-planner/core/time/units";
import { instantsAt, localTimeOf } from "@flight-planner/core/time/zones";
import { manualFlightOf } from "@flight-planner/core/trips/manual";
import type { Trip } from "@flight-planner/core/trips/types";

import type { PhraseId } from "@/i18n/phrases";

/** What the traveller has typed, which every way of adding a flight shares. */
export type Ticket = Record<
	"number" | "date" | "from" | "to" | "departure" | "arrival" | "tourOperator" | "terminal" | "gate",
	string
> &
	Pick<ManualFlight, "occurrence"> & { isCharter: boolean };
export type TicketErrors = Partial<Record<keyof Ticket, PhraseId>>;

export const BLANK_TICKET: Ticket = {
	number: "",
	date: "",
	from: "",
	to: "",
	departure: "",
	arrival: "",
	tourOperator: "",
	terminal: "",
	gate: "",
	isCharter: true,
};

/** A browser's date field passes through years such as 0020 while one is typed. */
export const isFlightDate = (date: string): boolean => isLocalDate(date) && date > "1990" && date < "2100";

/** What is wrong with those of these fields that must be filled in. */
export function checkFields(ticket: Ticket, names: ("number" | "date" | "from" | "to" | "departure")[]): TicketErrors {
	const number = parseFlightNumber(ticket.number);
	const all: TicketErrors = {
		number: typeof number === "string" ? `refusal.${number}` : undefined,
		date: isFlightDate(ticket.date) ? undefined : "add.needDate",
		from: ticket.from ? undefined : "add.needAirport",
		to: !ticket.to ? "add.needAirport" : ticket.to === ticket.from ? "refusal.same_airport" : undefined,
		departure: ticket.departure ? undefined : "refusal.departure_time_needed",
	};
	return Object.fromEntries(names.filter((name) => all[name]).map((name) => [name, all[name]]));
}

export type ReadTicket = { errors: TicketErrors; valid?: { manual: ManualFlight; flight: TimedFlight } };

export function readTicket(ticket: Ticket, directory: Directory, flightId: string): ReadTicket {
	const { number, arrival, ...rest } = ticket;
	const errors = checkFields(ticket, [
		"date",
		"from",
		"to",
		"departure",
		...(number.trim() ? ["number" as const] : []),
	]);
	if (Object.keys(errors).length > 0) return { errors };

	const manual = { ...rest, flightNumber: number.trim() || undefined, arrival: arrival || undefined };
	const flight = manualFlightOf(manual, directory, flightId);
	if (typeof flight !== "string") return { errors, valid: { manual, flight } };
	const arrivalAtFault = typeof manualFlightOf({ ...manual, arrival: undefined }, directory, flightId) !== "string";
	const unknownEnd = directory.airport(ticket.from) ? "to" : "from";
	const field = arrivalAtFault ? "arrival" : flight.startsWith("time_") ? "departure" : unknownEnd;
	return { errors: { [field]: `refusal.${flight}` } };
}

export function ticketOf({ flight, depAirport, arrAirport }: Trip): Ticket {
	const departure = localTimeOf(flight.schedDep, depAirport.timeZone);
	const [first, second] = instantsAt(flight.date, departure, depAirport.timeZone);
	return {
		number: displayNumber(flight),
		date: flight.date,
		from: depAirport.id,
		to: arrAirport.id,
		departure,
		occurrence: second ? (flight.schedDep === first ? "first" : "second") : undefined,
		arrival: flight.schedArr ? localTimeOf(flight.schedArr, arrAirport.timeZone) : "",
		tourOperator: flight.tourOperator ?? "",
		terminal: flight.terminal ?? "",
		gate: flight.gate ?? "",
		isCharter: flight.isCharter,
	};
}
