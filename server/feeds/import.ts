import type { Context } from "../context";
import { type ImportReport, ingest } from "../flights/ingest";
import { type FormatName, FORMATS, recognise } from "./formats";
import type { Format, ReadOptions } from "./reader";

export type ImportOptions = ReadOptions & {
	source: string;
	format?: FormatName;
	replace?: boolean;
	dryRun?: boolean;
	onProgress?: (records: number) => void;
};

export type FileReport = ImportReport & { format: FormatName };

export async function importFile(ctx: Context, path: string, options: ImportOptions): Promise<FileReport> {
	const format = options.format ?? (await recognise(path));
	const { read, timetable }: Format = FORMATS[format];
	const { source, replace = timetable, dryRun, onProgress } = options;
	return { format, ...(await ingest(ctx, { source, replace, dryRun, onProgress, read: () => read(path, options) })) };
}
