import type { ReadResult } from "@flight-planner/core/flights/record";

import { inBatches } from "../batches";
import { named } from "../codes";
import { readDocument } from "../files";
import { attempt, brokenFile, type Format } from "../reader";
import { offsetOf, parseXml } from "../xml";
import { all, attribute, instantOf, texts } from "./elements";
import { numberOfLeg, recordOfLeg } from "./leg";

const ROOTS = ["IATA_AIDX_FlightLegNotifRQ", "IATA_AIDX_FlightLegRS"];

export function* readMessages(text: string): Generator<ReadResult> {
	const document = parseXml(text);
	const holders = [document, ...all(document, "Envelope", "Body")];
	const messages = holders.flatMap((holder) => ROOTS.flatMap((root) => all(holder, root)));
	if (messages.length === 0) throw brokenFile(`The XML holds neither ${ROOTS.join(" nor ")}.`);

	let [row, lineEnd] = [1, text.indexOf("\n")];
	for (const message of messages) {
		const errors = all(message, "Errors", "Error");
		if (errors.length > 0) throw brokenFile(`The message reports an error. ${texts(errors).join(" ").slice(0, 200)}`);
		const stamp = attribute(message, "TimeStamp");
		for (const leg of all(message, "FlightLeg")) {
			for (; lineEnd >= 0 && lineEnd < offsetOf(leg); row++) lineEnd = text.indexOf("\n", lineEnd + 1);
			const result = attempt(row, () => ({ row, record: recordOfLeg(leg, stamp ? instantOf(stamp) : undefined) }));
			yield "reason" in result ? named(result, () => numberOfLeg(leg)) : result;
		}
	}
}

export const aidx: Format = {
	recognises: (start) => /^\s*</.test(start) && start.includes("IATA_AIDX_"),
	async *read(path) {
		// The parser counts its offsets with line ends as one character.
		const text = new TextDecoder().decode(await readDocument(path)).replace(/\r\n?/g, "\n");
		yield* inBatches([readMessages(text)]);
	},
};
