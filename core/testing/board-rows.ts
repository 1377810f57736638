import { rowMaker } from "../board/rows";
import { blankFlight } from "../flights/merge";
import { directory } from "../reference/bundled";
import { at, record } from "./records";

export const ZONE = "Europe/London";

/** `flightAt("BA1 LHR-JFK", "10:00", { gate: "A5" })`: a flight with a reported status, whose id is its number. */
export function flightAt(name, departure, more = {}) {
	const said = record(name, departure);
	return { ...blankFlight(name.split(" ")[0], said), ...said, phase: "scheduled", live: true, ...more };
}

export const rowsOf = (flights, now = "00:00", direction = "departures") =>
	rowMaker({ direction, zone: ZONE, directory })(flights, at(now));

export const idsOf = (rows) => rows.map(({ flight }) => flight.id);
