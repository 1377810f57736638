import { setImmediate } from "node:timers/promises";

import type { ReadResult } from "@flight-planner/core/flights/record";

import { LIMITS, tooLarge } from "./limits";

const BATCH_SIZE = 1000;

/** Cuts a reader's results into batches, and lets the server answer requests between them. */
export async function* inBatches(
	parts: AsyncIterable<Iterable<ReadResult>> | Iterable<Iterable<ReadResult>>,
): AsyncGenerator<ReadResult[]> {
	let batch: ReadResult[] = [];
	let count = 0;
	for await (const part of parts) {
		for (const result of part) {
			if (++count > LIMITS.flights)
				throw tooLarge(`The file holds more than ${LIMITS.flights.toLocaleString("en")} flights. Split it.`);
			if (batch.push(result) < BATCH_SIZE) continue;
			yield batch;
			batch = [];
			await setImmediate();
		}
	}
	if (batch.length > 0) yield batch;
}
