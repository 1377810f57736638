/* Brings one source's records into the store. docs/matching.md gives the rules. */

import type { ReadResult, SkippedRow } from "@flight-planner/core/flights/record";
import { spanSpokenFor } from "@flight-planner/core/flights/withdrawal";
import { directory } from "@flight-planner/core/reference/bundled";
import { eq } from "drizzle-orm";

import type { Context } from "../context";
import { pollDueFlights } from "../tracking/worker";
import { BoardSpans, widenCoverage } from "./coverage";
import { findMissing, withdraw } from "./missing";
import { markImported } from "./sources";
import { Spool } from "./spool";
import { type Run, storeSteps } from "./step";
import { coverage } from "./tables";
import { Tally } from "./tally";
import { tidyAfterImport } from "./upkeep";

export const MAX_SKIPPED_LISTED = 1000;
/** An import that withdraws nothing stops counting here, so that a small file stays quick beside a large one. */
export const MAX_MISSING_COUNTED = 1000;

export type Ingestion = {
	source: string;
	/** Throws a Refusal on a broken file. Nothing is stored before it has ended. */
	read: () => AsyncIterable<ReadResult[]>;
	/** The file is the source's whole timetable, so flights that it no longer lists are withdrawn. */
	replace?: boolean;
	dryRun?: boolean;
	/** Called with the number of rows read, and again while they are stored. */
	onProgress?: (records: number, stored: number) => void;
};

export type ImportReport = {
	/** The flights that the file names: those added, changed and unchanged. */
	flights: number;
	added: number;
	changed: number;
	unchanged: number;
	withdrawn: number;
	/** Flights that the source listed before and does not list now. */
	missing: number;
	skipped: SkippedRow[];
	skippedCount: number;
};

class Skips {
	readonly listed: SkippedRow[] = [];
	readonly numbers = new Set<string>();
	count = 0;

	readonly add = ({ row, reason, flight }: SkippedRow): void => {
		if (flight) this.numbers.add(flight);
		if (++this.count <= MAX_SKIPPED_LISTED) this.listed.push({ row, reason });
	};
}

async function readAll({ read, onProgress }: Ingestion, skips: Skips) {
	const file = { spool: new Spool(), spans: new BoardSpans(), rows: 0, messages: 0 };
	for await (const batch of read()) {
		for (const result of batch) {
			if (!("record" in result)) {
				skips.add(result);
				continue;
			}
			file.spool.add(result);
			file.spans.note(result.record);
			file.rows++;
			if (result.record.reportedAt) file.messages++;
		}
		onProgress?.(file.rows, 0);
	}
	return file;
}

export async function ingest(ctx: Context, ingestion: Ingestion): Promise<ImportReport> {
	const { source, replace = false, dryRun = false, onProgress } = ingestion;
	const skips = new Skips();
	const file = await readAll(ingestion, skips);
	const now = ctx.clock.now();
	let stored = 0;
	const onStep = (rows: number) => onProgress?.(file.rows, (stored += rows));
	const run: Run = { source, replace, dryRun, now, places: directory, tally: new Tally(), skip: skips.add, onStep };
	const spans = file.spans.list();
	// Status messages are not a list, so nothing is missing from them.
	const isList = spans.length > 0 && (replace || file.messages < file.rows);
	const boards = await ctx.db.select().from(coverage).where(eq(coverage.source, source));
	if (!dryRun) await widenCoverage(ctx, source, file.spans.beyond(boards));

	await storeSteps(ctx, file.spool, run);

	let missing: string[] = [];
	if (isList && boards.length > 0) {
		const times = spans.flatMap(({ earliest, latest }) => [earliest, latest]).sort();
		const span = spanSpokenFor({ earliest: times[0] ?? now, latest: times.at(-1) ?? now }, now);
		const limit = replace || dryRun ? Infinity : MAX_MISSING_COUNTED;
		missing = await findMissing(ctx, { source, boards, span, seen: run.tally, spared: skips.numbers, limit });
	}
	const withdrawn = replace ? await withdraw(ctx, source, missing, dryRun) : 0;

	const { counts } = run.tally;
	if (!dryRun && file.rows > 0) {
		await markImported(ctx, source, now, counts.flights);
		await ctx.bus.settle();
		await pollDueFlights(ctx);
		await tidyAfterImport(ctx, counts.added + counts.changed);
	}
	const skipped = skips.listed.sort((a, b) => a.row - b.row);
	return { ...counts, withdrawn, missing: missing.length, skipped, skippedCount: skips.count };
}
