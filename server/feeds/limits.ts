import { SECOND } from "@flight-planner/core/time/units";

import { Refusal } from "../http/refusal";

export const MB = 1024 * 1024;

/** Stated in docs/formats.md. */
export const LIMITS = {
	fileBytes: 256 * MB,
	/** A JSON or XML document, or a CSV file with a mapping, is held in memory whole. */
	documentBytes: 32 * MB,
	unpackedWorkbookBytes: 150 * MB,
	flights: 2_000_000,
	seriesDays: 731,
	rowBytes: 64 * 1024,
	textLength: 100,
	listLength: 50,
	nesting: 64,
	mappingLength: 4000,
	/** CPU time and memory for a workbook or a mapping. */
	isolatedMs: 3 * SECOND,
	isolatedMsPerMb: 10 * SECOND,
	isolatedHeapMb: 700,
};

export const tooLarge = (message: string): Refusal => new Refusal(413, "too_large", message);

export const overBytes = (what: string, limit: number): Refusal =>
	tooLarge(`${what} is larger than the limit of ${limit / MB} MB.`);
