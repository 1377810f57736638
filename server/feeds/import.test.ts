import { execFile } from "node:child_process";
import { once } from "node:events";
import { request } from "node:http";
import { join, resolve } from "node:path";

import { afterAll, beforeAll, expect, test } from "vitest";

import { OPERATOR_TOKEN } from "../testing/client";
import { startFeed, writeFeedsFile } from "../testing/feeds";
import { startTestServer } from "../testing/server";
import { LIMITS } from "./limits";

let server;
beforeAll(async () => (server = await startTestServer({ now: "2027-04-01T00:00:00.000Z" })));
afterAll(() => server.close());

const table = (...numbers) =>
	["flight,date,from,to,departure", ...numbers.map((number) => `${number},2027-07-17,WAW,AYT,05:40`)].join("\n");
const post = (query, body, headers) => server.operator.post(`/operator/import?${query}`, body, headers);
const found = async (number) => (await server.stranger.get(`/flights/search?q=${number}&date=2027-07-17`)).body.flights;

/** The command as a user in the folder `from` runs it through npm. */
const cli = (args, env, from = "docs/examples") =>
	new Promise((done) =>
		execFile(
			process.execPath,
			["--import", "tsx", "server/cli/main.ts", ...args],
			{ env: { PATH: process.env.PATH, INIT_CWD: resolve(from), OPERATOR_TOKEN, ...env } },
			(error, stdout, stderr) => done({ code: error?.code ?? 0, stdout, stderr }),
		),
	);

test("only the operator imports and sees the sources", async () => {
	expect((await server.stranger.post("/operator/import", table("LO1"))).status).toBe(401);
	expect((await server.stranger.get("/operator/feeds")).status).toBe(401);
});

test("a dry run stores nothing, and importing twice changes nothing", async () => {
	expect((await post("source=a&dryRun=true", table("LO1"))).body).toMatchObject({ format: "csv", added: 1 });
	expect(await found("LO1")).toEqual([]);
	await post("source=a&charter=true", table("LO1"), { "content-type": "text/csv" });
	expect((await post("source=a&charter=true", table("LO1"))).body).toMatchObject({ flights: 1, unchanged: 1 });
	expect(await found("LO1")).toMatchObject([{ isCharter: true }]);
});

test("a file that breaks late stores nothing", async () => {
	const numbers = Array.from({ length: 3000 }, (_, at) => `FR${at + 1}`);
	expect(await post("source=b", `${table(...numbers)}\n"`)).toMatchObject({
		status: 422,
		body: { code: "broken_file" },
	});
	expect(await found("FR1")).toEqual([]);
});

test("replace withdraws what the file leaves out, but not a row with a slip", async () => {
	await post("source=c", table("W61", "W62", "W63"));
	const { body } = await post("source=c&replace=true", `${table("W61")}\nW62,2027-07-17,WAW,AYT,05:4O`);
	expect(body).toMatchObject({ withdrawn: 1, skipped: [{ row: 3 }] });
	expect(await found("W62")).toHaveLength(1);
});

test.each(["replace=true", "format=pdf", "source=a&dryrun=true"])("refuses the options %s", async (query) =>
	expect((await post(query, table("LO9"))).status).toBe(400),
);

test("refuses an oversized upload by its stated length", async () => {
	const headers = {
		authorization: `Bearer ${OPERATOR_TOKEN}`,
		"content-type": "text/csv",
		"content-length": LIMITS.fileBytes + 1,
	};
	const upload = request(`${server.url}/api/operator/import`, { method: "POST", headers });
	upload.write("flight");
	const [response] = await once(upload, "response");
	upload.destroy();
	expect(response.statusCode).toBe(413);
});

test("refuses an upload without a length once it passes the limit", async () => {
	const headers = { authorization: `Bearer ${OPERATOR_TOKEN}`, "content-type": "text/csv" };
	const upload = request(`${server.url}/api/operator/import`, { method: "POST", headers });
	upload.write(Buffer.alloc(LIMITS.fileBytes + 1));
	const [response] = await once(upload, "response");
	upload.destroy();
	expect(response.statusCode).toBe(413);
});

test("the commands import the example programme into a running server and show its health", async () => {
	const env = { PORT: new URL(server.url).port };
	expect(await cli(["import", "charter-programme.csv"], env)).toMatchObject({
		code: 0,
		stdout:
			'125 flights in "charter-programme" (csv): 125 added, 0 changed, 0 unchanged, 0 withdrawn, 0 rows skipped.\n',
	});
	expect(await found("E47901")).toMatchObject([{ arrAirportId: "TFS", tourOperator: "Example Holidays" }]);
	expect((await cli(["feeds"], env)).stdout).toMatch(/charter-programme: working[^]*125 in its last file[^]*KTW/);
	expect(await cli(["import", "toronto.jsonata"], env)).toMatchObject({
		code: 1,
		stderr: expect.stringContaining("no header row"),
	});
});

test("the commands work when no server is running", async () => {
	const unused = await startFeed();
	unused.close();
	const { folder, remove } = await writeFeedsFile([], { "late.csv": table("LO1", "1234") });
	const env = { PORT: new URL(unused.url).port, DATA_DIR: join(folder, "data") };
	expect((await cli(["import", "late.csv"], env, folder)).stdout).toMatch(/1 added.*\n {2}line 3: .* no airline code/);
	expect((await cli(["feeds"], env)).stdout).toContain("late: working");
	await remove();
});
