import { compactNumber, type FlightNumber, parseFlightNumber } from "@flight-planner/core/flights/numbers";
import type { FlightRecord, SkippedRow } from "@flight-planner/core/flights/record";
import { directory } from "@flight-planner/core/reference/bundled";
import type { Airport } from "@flight-planner/core/reference/types";
import { HOUR } from "@flight-planner/core/time/units";

import { LIMITS } from "./limits";
import { attempt, quote, skip } from "./reader";

const MAX_FLIGHT_HOURS = 36;

export const airportOf = (code: string): Airport =>
	directory.airport(code) ?? skip(`Unknown airport ${quote(code)}. Use its IATA or ICAO code.`);

export function flightNumberOf(text: string): FlightNumber {
	const parsed = parseFlightNumber(text, directory);
	if (parsed === "airline_missing") skip(`The flight number ${quote(text)} has no airline code.`);
	return parsed === "bad_flight_number" ? skip(`${quote(text)} is not a flight number.`) : parsed;
}

/** Names a skipped row's flight where it can, so that a slip in a new timetable does not withdraw that flight. */
export function named(skipped: SkippedRow, number: () => FlightNumber): SkippedRow {
	const found = attempt(skipped.row, number);
	return "reason" in found ? skipped : { ...skipped, flight: compactNumber(found) };
}

/** A flight's other numbers. One that cannot be read is left out, as it is no reason to lose the flight. */
export function otherNumbers(texts: string[], own: FlightNumber): string[] {
	const numbers = texts.map((text) => parseFlightNumber(text, directory)).filter((one) => typeof one !== "string");
	const distinct = new Set(numbers.map(compactNumber));
	distinct.delete(compactNumber(own));
	return [...distinct].slice(0, LIMITS.listLength);
}

/** The stops that are known airports. */
export const stopsOf = (codes: string[]): string[] =>
	codes.slice(0, LIMITS.listLength).flatMap((code) => directory.airport(code)?.id ?? []);

/** What an SSIM service letter means. U, a bus or train sold as a flight, has travellers to check in too. */
export function serviceOfLetter(letter: string): FlightRecord["service"] {
	if (!/^[A-Z]$/.test(letter)) return undefined;
	return "CLO".includes(letter) ? "charter" : "JSQUGBR".includes(letter) ? "scheduled" : "other";
}

/** A gate, terminal or name. */
export function labelOf(text: string): string {
	if (text.length > LIMITS.textLength) skip(`${quote(text)} is longer than ${LIMITS.textLength} characters.`);
	return text.replace(/[\p{Cc}\p{Cs}]+/gu, " ").trim();
}

export function checkDuration(departureMs: number, arrivalMs: number): void {
	if (arrivalMs <= departureMs) skip("The arrival is not after the departure.");
	if (arrivalMs - departureMs > MAX_FLIGHT_HOURS * HOUR)
		skip(`The arrival is more than ${MAX_FLIGHT_HOURS} hours after the departure.`);
}
