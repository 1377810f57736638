import { createReadStream, createWriteStream } from "node:fs";
import { mkdtemp, readFile, rm, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";

import { LIMITS, overBytes } from "./limits";

async function* upToLimit(bytes: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
	let size = 0;
	for await (const chunk of bytes) {
		size += chunk.length;
		if (size > LIMITS.fileBytes) throw overBytes("The file", LIMITS.fileBytes);
		yield chunk;
	}
}

/** Keeps an upload or a download in a temporary file while `work` runs, so that it can be read more than once. */
export async function withSpooled<Result>(
	bytes: AsyncIterable<Uint8Array>,
	work: (path: string) => Promise<Result>,
): Promise<Result> {
	const folder = await mkdtemp(join(tmpdir(), "flight-planner-import-"));
	try {
		const path = join(folder, "file");
		await pipeline(upToLimit(bytes), createWriteStream(path));
		return await work(path);
	} finally {
		await rm(folder, { recursive: true, force: true });
	}
}

/** Enough of a file to tell its format and find its header. */
export const startOf = (path: string): Promise<Buffer> => buffer(createReadStream(path, { end: LIMITS.rowBytes }));

export async function readDocument(path: string): Promise<Buffer> {
	if ((await stat(path)).size > LIMITS.documentBytes) throw overBytes("The document", LIMITS.documentBytes);
	return readFile(path);
}
