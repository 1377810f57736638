import type { ManualFlight } from "../api/trips";
import { type NumberProblem, parseFlightNumber } from "../flights/numbers";
import type { TimedFlight } from "../flights/types";
import type { Directory } from "../reference/types";
import { addDays, type Instant, type LocalTime, minutesBetween } from "../time/units";
import { instantsAt, localDateOf, nextInstantAt } from "../time/zones";

export type ManualProblem = NumberProblem | "unknown_airport" | "same_airport" | "time_skipped" | "time_repeated";

/** Null where the clocks skip the time on the night of the flight, which would put the arrival a day late. */
function arrivalAfter(schedDep: Instant, time: LocalTime, zone: string): Instant | null {
	const arrival = nextInstantAt(schedDep, time, zone);
	const skipped = instantsAt(addDays(localDateOf(arrival, zone), -1), time, zone).length === 0;
	return skipped && minutesBetween(schedDep, arrival) > 23 * 60 ? null : arrival;
}

/** The flight that a traveller typed in from their ticket, or what is wrong with it. */
export function manualFlightOf(
	input: ManualFlight,
	directory: Pick<Directory, "airport" | "airline">,
	id: string,
): TimedFlight | ManualProblem {
	const from = directory.airport(input.from);
	const to = directory.airport(input.to);
	if (!from || !to) return "unknown_airport";
	if (from.id === to.id) return "same_airport";

	const typed = input.flightNumber?.trim();
	const number = typed ? parseFlightNumber(typed, directory) : { carrierCode: "", number: "" };
	if (typeof number === "string") return number;

	const departures = instantsAt(input.date, input.departure, from.timeZone);
	if (departures.length > 1 && !input.occurrence) return "time_repeated";
	const schedDep = departures.at(input.occurrence === "second" ? -1 : 0);
	if (!schedDep) return "time_skipped";
	const schedArr = input.arrival ? arrivalAfter(schedDep, input.arrival, to.timeZone) : null;
	if (input.arrival && !schedArr) return "time_skipped";

	return {
		id,
		...number,
		date: input.date,
		depAirportId: from.id,
		arrAirportId: to.id,
		schedDep,
		schedArr,
		estDep: null,
		estArr: null,
		actDep: null,
		actArr: null,
		boardingAt: null,
		gateClosesAt: null,
		terminal: input.terminal?.trim() || null,
		gate: input.gate?.trim() || null,
		previousGate: null,
		desks: null,
		arrTerminal: null,
		arrGate: null,
		belt: null,
		phase: "unknown",
		status: "unknown",
		divertedTo: null,
		withdrawn: false,
		isCharter: input.isCharter ?? true,
		tourOperator: input.tourOperator?.trim() || null,
		codeshares: [],
		earlierStops: [],
		laterStops: [],
		source: "manual",
		sample: false,
		live: false,
		lastPolledAt: null,
	};
}
