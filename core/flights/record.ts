import type { Instant } from "../time/units";
import type { Phase } from "./types";

/**
 * What one source says about one flight. Every reader yields these, with codes already normalised.
 * An absent field is no news and keeps the stored value; null clears it.
 */
export type FlightRecord = {
	carrierCode: string;
	number: string;
	depAirportId: string;
	arrAirportId: string;
	/** At least one of the two scheduled times is given, unless `sourceKey` names a flight already stored. */
	schedDep?: Instant;
	schedArr?: Instant;
	/** The source's own lasting name for this flight, where it has one. */
	sourceKey?: string;
	/** The source's own time stamp. A record older than its last one for this flight changes nothing. */
	reportedAt?: Instant;
	/** `other` is cargo, positioning or private, and stays off the board. */
	service?: "scheduled" | "charter" | "other";
	/** The source says that this number is only sold on that flight, such as "UA938". */
	operatedAs?: string;
	/** Other numbers of the same operation, such as "JZA7774" for AC 7774. */
	aliases?: string[];
	codeshares?: string[];
	earlierStops?: string[];
	laterStops?: string[];
	phase?: Phase;
	/**
	 * True ends a cancellation, whichever source made it. False keeps this source's own, whatever `phase` says.
	 * When absent, any other phase ends this source's own.
	 */
	reinstated?: boolean;
	/** The source takes the flight back, as created in error or not to be shown. */
	retracted?: boolean;
	divertedTo?: string | null;
	estDep?: Instant | null;
	estArr?: Instant | null;
	actDep?: Instant | null;
	actArr?: Instant | null;
	boardingAt?: Instant | null;
	gateClosesAt?: Instant | null;
	terminal?: string | null;
	gate?: string | null;
	desks?: string | null;
	arrTerminal?: string | null;
	arrGate?: string | null;
	belt?: string | null;
	tourOperator?: string | null;
};

export type SkippedRow = {
	row: number;
	reason: string;
	/** Its number, such as "LH400", where that was readable. A timetable then withdraws no flight of that number. */
	flight?: string;
};

/** One step of a reader: a flight, or a row that it could not use. `row` is the line in the file. */
export type ReadResult = { row: number; record: FlightRecord } | SkippedRow;
