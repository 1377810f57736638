import { execFileSync } from "node:child_process";
import { existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";

import { afterAll, expect, test } from "vitest";

import { OPERATOR_TOKEN } from "../../server/testing/client";
import { spawnServer } from "../../server/testing/process";

const scratch = mkdtempSync(join(tmpdir(), "flight-planner-install-"));
afterAll(() => rmSync(scratch, { recursive: true, force: true }));

// Without what `npm run` leaves in the environment, as in a user's own shell.
const env = Object.fromEntries(
	Object.entries(process.env).filter(([name]) => !/^(npm_|INIT_CWD|NODE_ENV|MODE|VITEST)/.test(name)),
);
const npm = (cwd, ...args) =>
	execFileSync("npm", [...args, "--loglevel=error"], { cwd, env, stdio: ["ignore", "ignore", "inherit"] });

const sources = {
	"its tarball": () => {
		npm(".", "pack", "--pack-destination", scratch);
		return join(
			scratch,
			readdirSync(scratch).find((name) => name.endsWith(".tgz")),
		);
	},
	"a git address": () => `git+${pathToFileURL(".").href}`,
};

test.each(Object.keys(sources))("installed from %s, the command serves the app and tracks a flight", async (source) => {
	const folder = mkdtempSync(join(scratch, "empty-"));
	npm(folder, "install", "--prefix", folder, sources[source]());
	expect(existsSync(join(folder, "node_modules/expo"))).toBe(false);

	const command = join(folder, "node_modules/.bin/flight-planner");
	const server = await spawnServer({ DATA_DIR: "data", SAMPLE_FLIGHTS: "on" }, [command], folder);
	const run = (...args) =>
		execFileSync(command, args, { cwd: folder, env: { ...env, OPERATOR_TOKEN, PORT: new URL(server.url).port } });
	try {
		const page = await (await fetch(`${server.url}/board`)).text();
		const worker = await (await fetch(`${server.url}/service-worker.js`)).text();
		const files = [...worker.matchAll(/url:"([^"]+\.(?:js|ttf))"/g)].map(([, path]) => path);
		expect([page.includes("<title>Flight Planner"), files.some((path) => path.endsWith(".ttf"))]).toEqual([true, true]);
		for (const path of files) expect((await fetch(`${server.url}/${path}`, { method: "HEAD" })).status, path).toBe(200);

		await server.setClock("2027-07-01T10:00:00Z");
		const ana = await server.signIn();
		expect(server.output.join("\n")).toContain(await server.codeFor(ana.user.email));
		const [flight] = (await ana.get("/flights/search?q=LH400&date=2027-07-03")).body.flights;
		expect((await ana.post("/trips", { flightId: flight.id })).body.flight.status).toBe("scheduled");
		run("demo", "delay", "LH 400", "40");
		expect((await ana.get("/alerts")).body.alerts).toMatchObject([{ kind: "delay" }]);
	} finally {
		expect(await server.stop()).toBe(0);
	}
});
