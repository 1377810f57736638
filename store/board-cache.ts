import type { FeedState } from "@flight-planner/core/board/types";
import type { Flight } from "@flight-planner/core/flights/types";
import type { Instant } from "@flight-planner/core/time/units";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { accountCleared$ } from "./account";
import { writeFailed$ } from "./persisted";

export type BoardData = {
	flights: Flight[];
	feed: FeedState;
	/** When a source last confirmed the board. */
	updatedAt: Instant | null;
	/** When this device last heard from the server about it. */
	receivedAt: Instant;
};

/** Flights as rows of values under one list of field names, which takes less than half the room. */
type Packed = Omit<BoardData, "flights"> & { fields: (keyof Flight)[]; rows: unknown[][] };

const PREFIX = "planner.boards.1.";
const INDEX = `${PREFIX}index`;
/** Android reads about 2 MB an item and holds 6 MB in all, and trips need their share. */
export const MAX_CACHED_BOARDS = 4;
export const MAX_CACHED_CHARS = 450_000;

const readJson = async <Value>(key: string): Promise<Value | null> =>
	JSON.parse((await AsyncStorage.getItem(key)) ?? "null");

/** Writes go one at a time, since each reads the index and writes it back. */
let writing: Promise<void> = Promise.resolve();
const inTurn = (write: () => Promise<void>) => (writing = writing.then(write).catch(() => writeFailed$.next()));

/** `flights` come most wanted first: what does not fit is left out. */
export function cacheBoard(name: string, { flights, ...facts }: BoardData): Promise<void> {
	const fields = Object.keys(flights[0] ?? {}) as (keyof Flight)[];
	const rows: unknown[][] = [];
	let room = MAX_CACHED_CHARS - JSON.stringify({ ...facts, fields, rows }).length;
	for (const flight of flights) {
		const row = fields.map((field) => flight[field]);
		room -= JSON.stringify(row).length + 1;
		if (room < 0) break;
		rows.push(row);
	}
	return inTurn(async () => {
		const key = PREFIX + name;
		const keys = [key, ...((await readJson<string[]>(INDEX)) ?? []).filter((other) => other !== key)];
		for (const old of keys.splice(MAX_CACHED_BOARDS)) await AsyncStorage.removeItem(old);
		await AsyncStorage.setItem(INDEX, JSON.stringify(keys));
		await AsyncStorage.setItem(key, JSON.stringify({ ...facts, fields, rows } satisfies Packed));
	});
}

export async function cachedBoard(name: string): Promise<BoardData | null> {
	await writing;
	const packed = await readJson<Packed>(PREFIX + name).catch(() => null);
	if (!packed) return null;
	const { fields, rows, ...facts } = packed;
	const flights = rows.map((row) => Object.fromEntries(fields.map((field, index) => [field, row[index]])) as Flight);
	return { ...facts, flights };
}

// Which airports someone looked at says where they travel.
accountCleared$.subscribe(() =>
	inTurn(async () => AsyncStorage.multiRemove([INDEX, ...((await readJson<string[]>(INDEX)) ?? [])])),
);
