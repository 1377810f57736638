import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import { afterAll, beforeAll, expect, test, vi } from "vitest";

import { startFeed, writeFeedsFile } from "../../testing/feeds";
import { startTestServer } from "../../testing/server";
import { claimIfDue, enrol, release } from "./claims";
import { retryAfterSeconds } from "./download";
import { readFeedsFile } from "./feeds-file";
import { backoffSeconds } from "./poller";

const SECRET = "s3cret-key";
const table = (flight, gate) =>
	`flight,date,from,to,departure,gate,status\n${flight},2027-07-17,KTW,AYT,05:40,${gate},scheduled\n`;
const serving = (gate) => (response, request) =>
	request.headers["if-none-match"] === gate
		? response.writeHead(304).end()
		: response.setHeader("etag", gate).end(table("LO1", gate));

let server, board, other, elsewhere, file;
let log = "";
beforeAll(async () => {
	vi.stubEnv("FEED_KEY", SECRET);
	board = await startFeed(serving("A1"));
	elsewhere = await startFeed((response) => response.end(table("LO3", "C1")));
	other = await startFeed((response, { url }) => {
		if (url === "/moved") response.writeHead(302, { location: elsewhere.url }).end();
		if (url === "/busy") response.writeHead(429, { "retry-after": "3600" }).end();
		if (url === "/asked") response.end(table("LO4", "D1"));
	});
	const shared = { headers: { "X-Key": "${FEED_KEY}" }, intervalSeconds: 1 };
	file = await writeFeedsFile(
		[
			{ ...shared, name: "hanging", url: `${other.url}/hanging`, timeoutSeconds: 600 },
			{ ...shared, name: "slow", url: `${other.url}/slow`, timeoutSeconds: 0.2 },
			{ ...shared, name: "moved", url: `${other.url}/moved` },
			{ ...shared, name: "busy", url: `${other.url}/busy` },
			{ name: "asked", url: `${other.url}/asked`, body: "request.xml" },
			{ ...shared, name: "board", url: `${board.url}/?key=\${FEED_KEY}` },
			{ name: "folder", file: "flights.csv", intervalSeconds: 1 },
		],
		{ "flights.csv": table("LO2", "B1"), "request.xml": "<ask/>" },
	);
	const env = { FEEDS_FILE: file.path, LOG_LEVEL: "debug" };
	server = await startTestServer({ env, now: "2027-07-16T12:00:00.000Z", logTo: { write: (line) => (log += line) } });
});
afterAll(async () => {
	await server.close();
	[board, other, elsewhere].forEach((feed) => feed.close());
	await file.remove();
});

const soon = (read) => expect.poll(read, { timeout: 60_000, interval: 100 });
const sources = async () => (await server.operator.get("/operator/feeds")).body.sources;
const problemOf = async (source) => (await sources()).find(({ name }) => name === source)?.problem;
const gateOf = async (number) =>
	(await server.stranger.get(`/flights/search?q=${number}&date=2027-07-17`)).body.flights[0]?.gate;
const askedFor = (path) => other.requests.filter(({ url }) => url === path);

test("follows a feed with conditional requests, while another one hangs", async () => {
	await soon(() => gateOf("LO1")).toBe("A1");
	await soon(() => board.requests.at(-1).headers).toMatchObject({ "if-none-match": "A1", "x-key": SECRET });
	board.answer = serving("A22");
	await soon(() => gateOf("LO1")).toBe("A22");
	expect(askedFor("/hanging")).toHaveLength(1);
});

test.each([
	["an error", (response) => response.writeHead(500).end(), /answered 500/],
	["nothing", (response) => response.end(), /no header row/],
	["no flights", (response) => response.end("[]"), /holds no flights/],
	["a row cut short", (response) => response.end(table("LO1", "A22").slice(0, -12)), /cut short/],
	["half a reply", (response) => response.write(table("LO1", "A2"), () => response.destroy()), /cut short/],
])("%s keeps the last values and marks the source until it recovers", async (_, answer, problem) => {
	board.answer = answer;
	await soon(() => problemOf("board")).toMatch(problem);
	board.answer = serving("A22");
	expect(await gateOf("LO1")).toBe("A22");
	await soon(() => problemOf("board")).toBeNull();
});

test("reads a file again when it changes", async () => {
	await soon(() => gateOf("LO2")).toBe("B1");
	await writeFile(join(file.folder, "flights.csv"), table("LO2", "B22"));
	await soon(() => gateOf("LO2")).toBe("B22");
});

test("posts a request body, and gives up on a slow feed", async () => {
	await soon(() => gateOf("LO4")).toBe("D1");
	expect(askedFor("/asked")[0].method).toBe("POST");
	await soon(() => problemOf("slow")).toMatch(/did not answer in time/);
});

test("a key reaches neither another origin, nor the log, nor the health report", async () => {
	await soon(() => gateOf("LO3")).toBe("C1");
	expect(askedFor("/moved")[0].headers["x-key"]).toBe(SECRET);
	expect(log).toContain("A feed is unavailable");
	expect(JSON.stringify([elsewhere.requests, log, await sources()])).not.toContain(SECRET);
});

test("a restart breaks off a hanging fetch without blame, and still honours Retry-After", async () => {
	await server.restart();
	await soon(() => askedFor("/hanging").length).toBe(2);
	expect(await problemOf("hanging")).toBeUndefined();
	expect(askedFor("/busy")).toHaveLength(1);
});

test("of several processes one gets the turn, and changed settings are fetched at once", async () => {
	const { db } = server.ctx;
	const source = { from: { file: "a" }, options: { source: "shared" } };
	await enrol(db, source);
	const claims = (await Promise.all([1, 2, 3].map(() => claimIfDue(db, "shared")))).filter(Boolean);
	expect(claims).toHaveLength(1);
	await release(db, claims[0], 600, { etag: "old" });
	await enrol(db, source);
	expect(await claimIfDue(db, "shared")).toBeUndefined();
	await enrol(db, { ...source, from: { file: "b" } });
	expect(await claimIfDue(db, "shared")).toMatchObject({ etag: null });
});

test("waits longer after each failure, and as long as the feed asks", () => {
	expect([1, 2, 3, 4, 2000].map((failures) => backoffSeconds(3600, failures))).toEqual([60, 120, 240, 300, 300]);
	expect(backoffSeconds(60, 1, 900)).toBe(900);
	expect(retryAfterSeconds("Sat, 17 Jul 2027 00:02:00 GMT", Date.parse("2027-07-17"))).toBe(120);
	expect(retryAfterSeconds("later", 0)).toBeUndefined();
});

test.each([
	[{ name: "a" }, /either url or file/],
	[{ name: "a", file: "a", interval: 5 }, /interval/],
	[{ name: "a", file: "a", mapping: "lost.jsonata" }, /cannot read .*lost.jsonata/],
	[{ name: "a", url: "ftp://127.0.0.1/" }, /starts with http/],
	[{ name: "a", url: "http://127.0.0.1/?k=${UNSET}" }, /UNSET is not set/],
])("refuses the source %j", async (source, message) => {
	const { path, remove } = await writeFeedsFile([source]);
	await expect(readFeedsFile(path, {})).rejects.toThrow(message);
	await remove();
});
