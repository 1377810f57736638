import type { ReadResult } from "@flight-planner/core/flights/record";

import { Refusal } from "../http/refusal";

export const DATE_ORDERS = ["dmy", "mdy"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export type ReadOptions = {
	/** Whether 03/04/2027 is in April or in March. Needed only where the file does not show it. */
	dateOrder?: DateOrder;
	/** Flights whose type is not given are charters. */
	charter?: boolean;
	/** A JSONata expression from the file's content to rows of the flight table. */
	mapping?: string;
	/** The file is a feed's reply, which may have been cut short or sent empty. */
	polled?: boolean;
	signal?: AbortSignal;
};

/** Turns a file into batches of flights and skipped rows. Throws a Refusal when the file as a whole is unusable. */
export type Reader = (path: string, options: ReadOptions) => AsyncIterable<ReadResult[]>;

export type Format = {
	read: Reader;
	/** Whether a file that starts with this text is in the format. */
	recognises: (start: string) => boolean;
	/** Each file is its source's whole timetable, so a flight that it leaves out is withdrawn. */
	timetable?: boolean;
};

export const brokenFile = (message: string, code = "broken_file"): Refusal => new Refusal(422, code, message);

/** Why one row cannot be used. Not an Error, because a stack trace for each bad row would slow a large file. */
export class RowProblem {
	constructor(readonly reason: string) {}
}

export function skip(reason: string): never {
	throw new RowProblem(reason);
}

/** The result of `work`, or the row as skipped. */
export function attempt<Value>(row: number, work: () => Value): Value | { row: number; reason: string } {
	try {
		return work();
	} catch (error) {
		if (error instanceof RowProblem) return { row, reason: error.reason };
		throw error;
	}
}

/** A value from the file, short enough for a message. */
export const quote = (value: string): string => JSON.stringify(value.length > 40 ? `${value.slice(0, 40)}...` : value);
