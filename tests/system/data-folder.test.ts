import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { expect, onTestFinished, test } from "vitest";

import { clientOf } from "../../server/testing/client";
import { CHARTER } from "../../server/testing/crew";
import { BUILT_COMMAND, spawnServer } from "../../server/testing/process";

test("the embedded database refuses a second server, and reopens whole after kill -9", async () => {
	const DATA_DIR = mkdtempSync(join(tmpdir(), "flight-planner-"));
	onTestFinished(() => rmSync(DATA_DIR, { recursive: true, force: true }));
	const first = await spawnServer({ DATA_DIR }, BUILT_COMMAND);
	onTestFinished(() => first.stop("SIGKILL"));
	await first.setClock("2027-07-01T10:00:00Z");
	const ana = await first.signIn();
	const trip = (await ana.post("/trips", { manual: CHARTER })).body;

	const second = spawnSync(process.execPath, [BUILT_COMMAND[1], "serve"], {
		env: { ...process.env, MODE: "demo", DATA_DIR, PORT: "0" },
		encoding: "utf8",
		timeout: 60_000,
	});
	expect([second.status, second.stderr]).toEqual([1, expect.stringContaining("Another server is using")]);

	await first.stop("SIGKILL");
	const third = await spawnServer({ DATA_DIR }, BUILT_COMMAND);
	onTestFinished(() => third.stop());
	await third.setClock("2027-07-01T10:05:00Z");
	expect((await clientOf(third.url, ana.token).get("/trips")).body.trips).toMatchObject([
		{ id: trip.id, timers: trip.timers },
	]);
});
