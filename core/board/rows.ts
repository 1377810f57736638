import { compactNumber, type FlightNumber, parseFlightNumber } from "../flights/numbers";
import { arrivalDelayMin, DELAY_THRESHOLD_MIN, departureDelayMin, hasLeft, isCalledOff } from "../flights/status";
import type { Flight, Status } from "../flights/types";
import { fold } from "../reference/fold";
import type { Directory } from "../reference/types";
import { type Instant, MINUTE, toMs } from "../time/units";
import { startOfHour } from "./span";
import type { Direction } from "./types";
import { boardTime, expectedTime } from "./window";

/** A flight as one airport's board sees it, with all that filters need worked out once. */
export type BoardRow = {
	flight: Flight;
	direction: Direction;
	scheduled: Instant;
	scheduledMs: number;
	/** The estimate or actual time that a source gave, where it differs from the scheduled one. */
	revised: Instant | null;
	hourMs: number;
	/** When it is expected to go, or went. */
	dueMs: number;
	/** It stands above the "now" line. */
	gone: boolean;
	/** Its latest time has passed. */
	overdue: boolean;
	delayMin: number;
	/** Where the number ends, or for an arrival where it began, and the stops between, in flying order. */
	place: string;
	via: string[];
	terminal: string | null;
	codeshares: FlightNumber[];
	/** The operator first, then those that sell it. */
	carriers: string[];
	statuses: Status[];
	/** Every searchable word, each after a space. */
	words: string;
};

export type RowContext = { direction: Direction; zone: string; directory: Directory };

/** Some sources never report a flight gone, so one without news leaves the line this long after its latest time. */
const OVERDUE_MS = 30 * MINUTE;

const isDone = (flight: Flight, direction: Direction): boolean =>
	direction === "departures" ? hasLeft(flight) : flight.phase === "landed";

function statusesOf(flight: Flight, delayMin: number): Status[] {
	if (isCalledOff(flight)) return ["cancelled"];
	if (delayMin < DELAY_THRESHOLD_MIN || flight.phase === "diverted") return [flight.phase];
	return flight.phase === "scheduled" || flight.phase === "unknown" ? ["delayed"] : [flight.phase, "delayed"];
}

function remembered(make: (key: string) => string): (key: string) => string {
	const known = new Map<string, string>();
	return (key) => known.get(key) ?? (known.set(key, make(key)).get(key) as string);
}

/**
 * Returns the function that turns a board's flights into rows, in scheduled order. A flight that has not changed keeps
 * its row from the last call, which is what lets a list draw only the rows that did.
 */
export function rowMaker({ direction, zone, directory }: RowContext): (flights: Flight[], now: Instant) => BoardRow[] {
	const known = new WeakMap<Flight, BoardRow>();
	const spaced = (...texts: (string | null | undefined)[]) => ` ${fold(texts.join(" "))}`;
	const airportWords = remembered((id) => {
		const airport = directory.airport(id);
		return spaced(id, airport?.iata, airport?.city, airport?.name);
	});
	const airlineWords = remembered((code) => spaced(code, directory.airline(code)?.name));
	const numberWords = (number: FlightNumber) => ` ${compactNumber(number)} ${number.number}`.toLowerCase();

	function rowOf(flight: Flight, scheduled: Instant): BoardRow {
		const departing = direction === "departures";
		const stops = departing
			? [flight.arrAirportId, ...flight.laterStops]
			: [...flight.earlierStops, flight.depAirportId];
		const reported = departing ? (flight.actDep ?? flight.estDep) : (flight.actArr ?? flight.estArr);
		const delayMin = departing ? departureDelayMin(flight) : arrivalDelayMin(flight);
		const codeshares = flight.codeshares
			.map((text) => parseFlightNumber(text))
			.filter((one) => typeof one !== "string");
		const carriers = [...new Set([flight, ...codeshares].map(({ carrierCode }) => carrierCode))];
		const scheduledMs = toMs(scheduled);
		return {
			flight,
			direction,
			scheduled,
			scheduledMs,
			revised: reported && delayMin !== 0 && !isCalledOff(flight) ? reported : null,
			hourMs: startOfHour(scheduledMs, zone),
			dueMs: toMs(expectedTime(flight, direction, scheduled)),
			gone: false,
			overdue: false,
			delayMin,
			place: stops.at(departing ? -1 : 0) as string,
			via: departing ? stops.slice(0, -1) : stops.slice(1),
			terminal: departing ? flight.terminal : flight.arrTerminal,
			codeshares,
			carriers,
			statuses: statusesOf(flight, delayMin),
			words: [
				...[flight, ...codeshares].map(numberWords),
				...stops.map(airportWords),
				...carriers.map(airlineWords),
				flight.tourOperator ? spaced(flight.tourOperator) : "",
			].join(""),
		};
	}

	return (flights, now) => {
		const nowMs = toMs(now);
		const rows: BoardRow[] = [];
		for (const flight of flights) {
			const scheduled = boardTime(flight, direction);
			if (!scheduled) continue;
			let row = known.get(flight) ?? rowOf(flight, scheduled);
			const overdue = row.dueMs < nowMs;
			const awaited =
				flight.live && !isCalledOff(flight) && (flight.phase === "boarding" || row.dueMs + OVERDUE_MS >= nowMs);
			const gone = isDone(flight, direction) || (overdue && !awaited);
			if (gone !== row.gone || overdue !== row.overdue) row = { ...row, gone, overdue };
			known.set(flight, row);
			rows.push(row);
		}
		return rows.sort((a, b) => a.scheduledMs - b.scheduledMs || (a.flight.id < b.flight.id ? -1 : 1));
	};
}

const NOTICEABLE_MIN = 5;

/**
 * What may be said of a flight that has no other news. Only a source that is up can call a flight on time, and a few
 * minutes' slip, too little to count as a delay, makes it "expected".
 */
export function punctuality({ flight, delayMin, overdue }: BoardRow, feedUp: boolean): "onTime" | "expected" | null {
	if (!feedUp || !flight.live || overdue || flight.phase !== "scheduled" || flight.withdrawn) return null;
	if (Math.abs(delayMin) >= DELAY_THRESHOLD_MIN) return null;
	return delayMin >= NOTICEABLE_MIN ? "expected" : "onTime";
}
