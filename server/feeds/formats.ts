import { aidx } from "./aidx/read";
import { csv } from "./csv";
import { startOf } from "./files";
import { json, xml } from "./mapped";
import type { Format } from "./reader";
import { ssim } from "./ssim/read";
import { xlsx } from "./xlsx";

/** Every format. A file of unknown format is taken for the first one that recognises it. */
export const FORMATS = { xlsx, ssim, aidx, json, xml, csv } satisfies Record<string, Format>;

export type FormatName = keyof typeof FORMATS;
export const FORMAT_NAMES = Object.keys(FORMATS) as FormatName[];

export async function recognise(path: string): Promise<FormatName> {
	const start = new TextDecoder().decode(await startOf(path));
	return FORMAT_NAMES.find((name) => FORMATS[name].recognises(start)) ?? "csv";
}
