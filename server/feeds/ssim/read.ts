import { createReadStream } from "node:fs";
import { createInterface } from "node:readline";

import type { ReadResult } from "@flight-planner/core/flights/record";

import { inBatches } from "../batches";
import { LIMITS } from "../limits";
import { brokenFile, type Format } from "../reader";
import { type Block, flightsOf, type Itinerary } from "./legs";
import { elementOf, field, itineraryOf } from "./records";

const RECORD_LENGTH = 200;
const MAX_ELEMENTS = 2000;

/** A leg belongs to the flight before it when it has the same key and a higher leg number. */
function continues({ legs }: Itinerary, line: string): boolean {
	const last = legs.at(-1)?.line ?? "";
	return (
		legs.length < LIMITS.listLength &&
		itineraryOf(last) === itineraryOf(line) &&
		field(last, 12, 13) < field(line, 12, 13)
	);
}

/** Each flight's legs as dated flights. A file that breaks off is refused, since the rest would count as withdrawn. */
export async function* readRecords(
	lines: AsyncIterable<string> | Iterable<string>,
): AsyncGenerator<Iterable<ReadResult>> {
	let block: Block | undefined;
	let open: Itinerary | undefined;
	let ended = false;
	let row = 0;
	for await (const text of lines) {
		row++;
		const line = text.replace(/^\uFEFF/, "").toUpperCase();
		const type = line[0];
		if (/^[0\s\p{Cc}]*$/u.test(line)) continue;
		if (line.trimEnd().length > RECORD_LENGTH)
			throw brokenFile(`Line ${row} is longer than an SSIM record's ${RECORD_LENGTH} characters.`);
		if (open && type !== "4" && !(type === "3" && continues(open, line))) {
			yield flightsOf(open);
			open = undefined;
		}
		if (type === "2") {
			if (!/^2[UL]/.test(line)) throw brokenFile(`Line ${row} gives no time mode. Column 2 must be U or L.`);
			block = { utc: line[1] === "U", line };
			ended = false;
		} else if (type === "3") {
			if (!block) throw brokenFile(`Line ${row} is a leg outside a carrier's block, so its time mode is unknown.`);
			(open ??= { block, legs: [], elements: [] }).legs.push({ row, line });
		} else if (type === "4") {
			if (open && open.elements.length < MAX_ELEMENTS) open.elements.push(elementOf(line));
		} else if (type === "5") {
			block = undefined;
			ended = field(line, 194) !== "C";
		} else if (type !== "1") {
			// It may have been a leg, whose flights would then be withdrawn.
			throw brokenFile(`Line ${row} is not an SSIM record. Each starts with its type, 1 to 5.`);
		}
	}
	if (!ended) throw brokenFile("The SSIM file breaks off: its closing type 5 record is missing.");
}

export const ssim: Format = {
	timetable: true,
	recognises: (start) => /^\s*(1AIRLINE STANDARD SCHEDULE|2[UL][A-Z\d]{2}[A-Z ] .{8}\d\d[A-Z]{3}\d\d)/i.test(start),
	read: (path) => inBatches(readRecords(createInterface({ input: createReadStream(path), crlfDelay: Infinity }))),
};
