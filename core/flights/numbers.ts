import type { Directory } from "../reference/types";

export type FlightNumber = { carrierCode: string; number: string };
export type NumberProblem = "airline_missing" | "bad_flight_number";

const SPELLING = /^([A-Z]{3}|[A-Z][A-Z\d]|\d[A-Z])0*(\d{1,4}[A-Z]?)$/;

/**
 * Reads a flight number however it is spelled: "b6 0123", "SU-1395", "CX 807D". With a directory, an ICAO prefix
 * becomes the airline's IATA code.
 */
export function parseFlightNumber(text: string, directory?: Pick<Directory, "airline">): FlightNumber | NumberProblem {
	const compact = text.toUpperCase().replace(/[\s\-\u2010-\u2015]+/g, "");
	const [, prefix, number] = SPELLING.exec(compact) ?? [];
	if (!prefix || !number) return /^\d+[A-Z]?$/.test(compact) ? "airline_missing" : "bad_flight_number";
	return { carrierCode: (prefix.length === 3 && directory?.airline(prefix)?.code) || prefix, number };
}

/** "LH400": the form that codeshares are listed and compared in. */
export const compactNumber = ({ carrierCode, number }: FlightNumber): string => carrierCode + number;

/** "LH 400": the form that people read. Empty for a charter without a number. */
export const displayNumber = ({ carrierCode, number }: FlightNumber): string => `${carrierCode} ${number}`.trim();
