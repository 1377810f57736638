import { hash } from "node:crypto";
import { promisify } from "node:util";
import { gzip } from "node:zlib";

import type { BoardPage } from "@flight-planner/core/board/types";
import { SECOND } from "@flight-planner/core/time/units";
import { LRUCache } from "lru-cache";

const MAX_BYTES = 64 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 512;
/** News of a change cannot arrive while the bus is reconnecting. This bounds how long that can go unnoticed. */
const MAX_AGE_MS = 30 * SECOND;
const compress = promisify(gzip);

export type ReadyBoard = { gzipped: Buffer; etag: string };

async function makeReady(page: BoardPage): Promise<ReadyBoard> {
	const packed = await compress(JSON.stringify(page), { level: 3 });
	// zlib's result is a view of a larger block, which would all stay in memory.
	const gzipped = Buffer.allocUnsafeSlow(packed.length).fill(packed);
	return { gzipped, etag: `W/"${hash("sha1", gzipped, "base64url")}"` };
}

/**
 * Boards as they go on the wire. An entry's key holds the count of changes at the time its query began, so a change
 * hides every board from before it, those still being built included. Hidden entries age out.
 */
export class BoardCache {
	private readonly ready: LRUCache<string, ReadyBoard>;
	private readonly building = new Map<string, Promise<ReadyBoard>>();
	private readonly changesAt = new Map<string, number>();
	private changesEverywhere = 0;

	constructor(maxBytes = MAX_BYTES) {
		this.ready = new LRUCache({
			maxSize: maxBytes,
			ttl: MAX_AGE_MS,
			sizeCalculation: ({ gzipped }, key) => gzipped.length + key.length + ENTRY_OVERHEAD_BYTES,
		});
	}

	/** Callers who ask for one board at the same time share one build. */
	get(airportId: string, name: string, build: () => Promise<BoardPage>): ReadyBoard | Promise<ReadyBoard> {
		const key = `${airportId} ${this.changesEverywhere} ${this.changesAt.get(airportId) ?? 0} ${name}`;
		return this.ready.get(key) ?? this.building.get(key) ?? this.start(key, build);
	}

	forget(airportId: string): void {
		this.changesAt.set(airportId, (this.changesAt.get(airportId) ?? 0) + 1);
	}

	forgetAll(): void {
		this.changesEverywhere++;
		this.ready.clear();
	}

	private start(key: string, build: () => Promise<BoardPage>): Promise<ReadyBoard> {
		const started = build()
			.then(makeReady)
			.then((board) => (this.ready.set(key, board), board))
			.finally(() => this.building.delete(key));
		this.building.set(key, started);
		return started;
	}
}
