import type { ReadResult, SkippedRow } from "@flight-planner/core/flights/record";

import type { Context } from "../context";
import { type ImportReport, ingest, type Ingestion } from "../flights/ingest";
import { type FormatName, FORMATS, recognise } from "./formats";
import { brokenFile, type Format, type ReadOptions } from "./reader";

export type ImportOptions = ReadOptions & Omit<Ingestion, "read"> & { format?: FormatName };
export type FileReport = ImportReport & { format: FormatName };

/** A feed that suddenly lists nothing has failed: it is no evidence that all is well. */
async function* checked(batches: AsyncIterable<ReadResult[]>, { polled, signal }: ReadOptions) {
	let anyFlight = false;
	let skipped: SkippedRow | undefined;
	for await (const batch of batches) {
		signal?.throwIfAborted();
		anyFlight ||= batch.some((result) => "record" in result);
		skipped ??= batch.find((result) => "reason" in result);
		yield batch;
	}
	if (polled && !anyFlight)
		throw brokenFile(`The reply holds no flights.${skipped ? ` Row ${skipped.row}: ${skipped.reason}` : ""}`);
}

export async function importFile(ctx: Context, path: string, options: ImportOptions): Promise<FileReport> {
	const format = options.format ?? (await recognise(path));
	const { read, timetable }: Format = FORMATS[format];
	const { source, replace = timetable, dryRun, onProgress } = options;
	const report = await ingest(ctx, {
		source,
		replace,
		dryRun,
		onProgress,
		read: () => checked(read(path, options), options),
	});
	return { format, ...report };
}
