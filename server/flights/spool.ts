import { promisify } from "node:util";
import { deflateRaw, inflateRawSync } from "node:zlib";

import { linkCodeshares } from "@flight-planner/core/flights/evidence";
import { addTo, type Group, groupBy } from "@flight-planner/core/flights/group-by";
import type { Row } from "@flight-planner/core/flights/listings";
import { compactNumber } from "@flight-planner/core/flights/numbers";

const MAX_OPEN_ROWS = 20_000;
const PARTS = 64;
const compress = promisify(deflateRaw);

function partOf({ record: { carrierCode, number } }: Row): number {
	let hash = carrierCode.charCodeAt(0) * 31 + carrierCode.charCodeAt(1);
	for (let at = 0; at < number.length; at++) hash = (hash * 31 + number.charCodeAt(at)) | 0;
	return hash & (PARTS - 1);
}

/**
 * Holds a file's rows until the whole file has proved readable, then gives them back with all rows of a flight number
 * together. All but the newest are kept compressed, at some 20 bytes a row.
 */
export class Spool {
	private open: Row[] = [];
	private readonly parts = new Map<number, Group<Promise<Buffer>>>();

	add(row: Row): void {
		if (this.open.push(row) === MAX_OPEN_ROWS) this.putAway();
	}

	/** Steps of about `size` rows, which never divide a number. */
	async *steps(size: number): AsyncGenerator<Row[]> {
		let step: Row[] = [];
		for await (const part of this.takeParts()) {
			for (const rows of groupBy(part, ({ record }) => compactNumber(record)).values()) {
				for (const row of rows) step.push(row);
				if (step.length < size) continue;
				yield step;
				step = [];
			}
		}
		if (step.length > 0) yield step;
	}

	private async *takeParts(): AsyncGenerator<Row[]> {
		if (this.parts.size === 0) return yield this.takeOpen();
		this.putAway();
		for (const pieces of this.parts.values())
			yield (await Promise.all(pieces)).flatMap((piece) => JSON.parse(inflateRawSync(piece).toString()) as Row[]);
	}

	private takeOpen(): Row[] {
		const rows = this.open;
		this.open = [];
		linkCodeshares(rows.map(({ record }) => record));
		return rows;
	}

	private putAway(): void {
		for (const [part, rows] of groupBy(this.takeOpen(), partOf))
			addTo(this.parts, part, compress(JSON.stringify(rows), { level: 1 }));
	}
}
