import { blankFlight, mergeRecord } from "../flights/merge";
import { parseFlightNumber } from "../flights/numbers";
import { directory } from "../reference/bundled";

/** "10:00" or "18 00:30": a UTC time on 17 July 2027, or on another day of that month. */
export function at(time) {
	const [day, clock] = time.includes(" ") ? time.split(" ") : ["17", time];
	return `2027-07-${day}T${clock}:00.000Z`;
}

/** `record("LH400 FRA-JFK", "10:00", "18:00", { gate: "A5" })`. Either time may be null. */
export function record(flight, departure, arrival = null, more = {}) {
	const [number, depAirportId, arrAirportId] = flight.split(/[ -]/);
	return {
		...parseFlightNumber(number),
		depAirportId,
		arrAirportId,
		...(departure && { schedDep: at(departure) }),
		...(arrival && { schedArr: at(arrival) }),
		...more,
	};
}

/** The flight that `[source, record]` pairs make, in the order given. */
export const merged = (...said) =>
	said.reduce((flight, [source, next]) => mergeRecord(flight, source, next, directory), blankFlight("id", said[0][1]));
