import type { FlightRecord, ReadResult } from "@flight-planner/core/flights/record";
import { DAY, toInstant } from "@flight-planner/core/time/units";

import {
	airportOf,
	checkDuration,
	flightNumberOf,
	labelOf,
	named,
	otherNumbers,
	serviceOfLetter,
	stopsOf,
} from "../codes";
import { attempt, quote, skip } from "../reader";
import { type Day, daysOfSeries } from "../series";
import { dateAt, dateVariationAt, type Element, field, numberTextOf, timeAt, variationAt, weekdaysOf } from "./records";

/** A carrier's part of the file, with its type 2 record. */
export type Block = { utc: boolean; line: string };
export type Leg = { row: number; line: string };
export type Itinerary = { block: Block; legs: Leg[]; elements: Element[] };

const CODESHARES = "010";
const OPERATING_FLIGHT = "050";
/** How far a leg reaches when both it and its block are open-ended. */
const OPEN_END_DAYS = 365;

const originOf = ({ line }: Leg) => field(line, 37, 39);
const destinationOf = ({ line }: Leg) => field(line, 55, 57);
const wholeDays = (ms: number) => Math.round(ms / DAY) * DAY;

function datesOf(line: string, block: Block): Day[] {
	const rate = field(line, 36) || "1";
	if (!/^[1-9]$/.test(rate)) skip(`${quote(rate)} in column 36 is not a frequency rate.`);
	const first =
		dateAt(line, 15) ?? dateAt(block.line, 15) ?? skip("Neither the leg nor its carrier record has a first date.");
	const last =
		dateAt(line, 22) ?? dateAt(block.line, 22) ?? Math.max(first, dateAt(block.line, 15) ?? first) + OPEN_END_DAYS;
	return daysOfSeries(first, last, weekdaysOf(line), Number(rate));
}

/** The passengers' departure and arrival, in milliseconds after 00:00 UTC of the leg's date. */
function timesOf(line: string, { utc }: Block): [number, number] {
	// The date is that of the aircraft's departure, and the passengers' time may lie across midnight from it.
	const ofPassengers = (passengers: number, aircraft: number) => {
		const time = timeAt(line, field(line, passengers, passengers + 3) ? passengers : aircraft);
		return field(line, aircraft, aircraft + 3) ? time + wholeDays(timeAt(line, aircraft) - time) : time;
	};
	const leaves = ofPassengers(40, 44) - (utc ? 0 : variationAt(line, 48));
	const arrivalTime = ofPassengers(62, 58) - (utc ? 0 : variationAt(line, 66));
	const days = dateVariationAt(line, 194);
	const stated = arrivalTime + ((days ?? 0) - (dateVariationAt(line, 193) ?? 0)) * DAY;
	// Overnight legs occur with the date variation left blank or at zero.
	const lands =
		days === undefined || stated <= leaves
			? arrivalTime + (Math.floor((leaves - arrivalTime) / DAY) + 1) * DAY
			: stated;
	checkDuration(leaves, lands);
	return [leaves, lands];
}

/** The airports before and after a leg, as far as the legs join up. */
function stopsAround(legs: Leg[], index: number): Pick<FlightRecord, "earlierStops" | "laterStops"> {
	const joins = (at: number) => {
		const [leg, next] = [legs[at], legs[at + 1]];
		return leg !== undefined && next !== undefined && destinationOf(leg) === originOf(next);
	};
	let [first, last] = [index, index];
	while (joins(first - 1)) first--;
	while (joins(last)) last++;
	return {
		earlierStops: stopsOf(legs.slice(first, index).map(originOf)),
		laterStops: stopsOf(legs.slice(index + 1, last + 1).map(destinationOf)),
	};
}

function datedFlights({ block, legs, elements }: Itinerary, leg: Leg, index: number): ReadResult[] {
	const { row, line } = leg;
	const own = flightNumberOf(numberTextOf(line));
	const [from, to] = [airportOf(originOf(leg)), airportOf(destinationOf(leg))];
	if (from === to) skip(`The flight leaves from and arrives at ${from.id}.`);
	const numbersIn = (wanted: string) =>
		otherNumbers(
			elements
				.filter(({ id, from, to }) => id === wanted && from === originOf(leg) && to === destinationOf(leg))
				.flatMap(({ value }) => value.split("/")),
			own,
		);
	const shared: FlightRecord = {
		...own,
		depAirportId: from.id,
		arrAirportId: to.id,
		service: serviceOfLetter(field(line, 14)),
		terminal: labelOf(field(line, 53, 54)) || undefined,
		arrTerminal: labelOf(field(line, 71, 72)) || undefined,
		codeshares: numbersIn(CODESHARES),
		operatedAs: numbersIn(OPERATING_FLIGHT)[0],
		...(legs.length > 1 && stopsAround(legs, index)),
	};
	const [leaves, lands] = timesOf(line, block);
	const dates = datesOf(line, block);
	if (dates.length === 0) skip("None of the leg's weekdays falls between its dates.");
	return dates.map((day) => ({
		row,
		record: { ...shared, schedDep: toInstant(day * DAY + leaves), schedArr: toInstant(day * DAY + lands) },
	}));
}

export function* flightsOf(itinerary: Itinerary): Generator<ReadResult> {
	for (const [index, leg] of itinerary.legs.entries()) {
		const results = attempt(leg.row, () => datedFlights(itinerary, leg, index));
		if (Array.isArray(results)) yield* results;
		else yield named(results, () => flightNumberOf(numberTextOf(leg.line)));
	}
}
