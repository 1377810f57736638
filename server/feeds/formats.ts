import { csv } from "./csv";
import { startOf } from "./files";
import type { Format } from "./reader";

/** Every format. A file of unknown format is taken for the first one that recognises it. */
export const FORMATS = { csv } satisfies Record<string, Format>;

export type FormatName = keyof typeof FORMATS;
export const FORMAT_NAMES = Object.keys(FORMATS) as FormatName[];

export async function recognise(path: string): Promise<FormatName> {
	const start = new TextDecoder().decode(await startOf(path));
	return FORMAT_NAMES.find((name) => FORMATS[name].recognises(start)) ?? "csv";
}
