import { gunzipSync } from "node:zlib";

import { expect, test, vi } from "vitest";

import { BoardCache } from "./cache";

const page = (next) => ({ flights: [], feed: "live", updatedAt: null, next });
const read = async (board) => JSON.parse(String(gunzipSync((await board).gzipped))).next;

test.each(["forget", "forgetAll"])("a board built across %s is not served afterwards", async (method) => {
	const cache = new BoardCache();
	let finish;
	const slow = cache.get("LHR", "day", () => new Promise((resolve) => (finish = resolve)));
	cache[method]("LHR");
	expect(await read(cache.get("LHR", "day", async () => page("new")))).toBe("new");
	finish(page("old"));
	await slow;
	expect(await read(cache.get("LHR", "day", async () => page("third")))).toBe("new");
});

test("callers share one build, which another airport's change leaves alone", async () => {
	const cache = new BoardCache();
	const build = vi.fn(async () => page("a"));
	await Promise.all([cache.get("LHR", "day", build), cache.get("LHR", "day", build)]);
	cache.forget("FRA");
	await cache.get("LHR", "day", build);
	expect(build).toHaveBeenCalledTimes(1);
});

test("a failed build is not kept, and old boards make room for new ones", async () => {
	const cache = new BoardCache(2000);
	await expect(cache.get("LHR", "0", () => Promise.reject(new Error("down")))).rejects.toThrow("down");
	for (const name of "01234") await cache.get("LHR", name, async () => page("first"));
	expect(await read(cache.get("LHR", "4", async () => page("second")))).toBe("first");
	expect(await read(cache.get("LHR", "0", async () => page("second")))).toBe("second");
});
