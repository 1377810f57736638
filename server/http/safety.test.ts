import { sql } from "drizzle-orm";
import { afterAll, beforeAll, expect, test } from "vitest";

import { readConfig } from "../config";
import { CHARTER, dumpTables, formGroup } from "../testing/crew";
import { startTestServer } from "../testing/server";

let server;
let log = "";
beforeAll(async () => {
	server = await startTestServer({
		now: "2027-07-01T10:00:00Z",
		env: { LOG_LEVEL: "debug", RATE_LIMIT: "100" },
		logTo: { write: (line) => (log += line) },
	});
});
afterAll(() => server.close());

test("answers carry security headers, and no other origin may read them", async () => {
	const { headers } = await server.stranger.get("/health", undefined, { origin: "https://example.com" });
	expect(headers.get("content-security-policy")).toContain("connect-src 'self';");
	expect([headers.get("x-content-type-options"), headers.get("referrer-policy"), headers.get("cache-control")]).toEqual(
		["nosniff", "no-referrer", "no-store"],
	);
	expect(headers.get("access-control-allow-origin")).toBeNull();
});

test("oversized and malformed requests get a code and a message", async () => {
	const json = { "content-type": "application/json" };
	const answers = [
		await server.stranger.post("/auth/request", { email: "x".repeat(70_000) }),
		await server.stranger.post("/auth/request", "{", json),
		await server.stranger.get("/airports/%E0%A4%A"),
		await server.stranger.get("/nowhere"),
	];
	expect(answers.map(({ status, body }) => [status, body.code, typeof body.message])).toEqual([
		[413, "too_large", "string"],
		[400, "invalid_request", "string"],
		[400, "invalid_request", "string"],
		[404, "not_found", "string"],
	]);
});

test("behind a proxy each client has its own limit, and cannot pose as another", async () => {
	const from = (chain) => server.stranger.get("/health", undefined, { "x-forwarded-for": chain });
	for (let count = 0; count < 100; count++) expect((await from(`198.51.100.${count}, 192.0.2.1`)).status).toBe(200);
	const refused = await from("192.0.2.1");
	expect([refused.status, refused.body.code, refused.headers.has("x-server-time")]).toEqual([
		429,
		"rate_limited",
		true,
	]);
	expect((await from("192.0.2.2")).status).toBe(200);
});

test("no token, code, address or home reaches the log, even from a failing query", async () => {
	const {
		group,
		people: [ana],
	} = await formGroup(server, { members: 0, trip: { manual: CHARTER } });
	await fetch(`${server.url}/join?code=${group.inviteCode}`);
	await server.ctx.db.execute(sql`alter table leave_plans add constraint broken check (buffer_min < 0)`);
	const plan = {
		homeLat: 50.31415,
		homeLon: 19.27182,
		homeLabel: "Secret Street",
		mode: "taxi",
		bufferMin: 10,
		travelMin: 40,
	};
	expect((await ana.put(`/trips/${ana.tripId}/leave-plan`, plan)).body.code).toBe("server_error");

	expect(log).toContain("violates check constraint");
	for (const secret of [
		ana.token,
		ana.user.email,
		group.inviteCode,
		`"${await server.codeFor(ana.user.email)}"`,
		"50.31415",
		"Secret Street",
	]) {
		expect(log).not.toContain(secret);
	}
});

test("live mode needs a database and a mail server, and has no samples", () => {
	expect(() => readConfig({ MODE: "live" })).toThrow(/DATABASE_URL: must be set.*\nSMTP_URL: must be set/);
	expect(readConfig({ MODE: "live", DATABASE_URL: "postgres://db/x", SMTP_URL: "smtp://mail" })).toMatchObject({
		samples: false,
		HOST: "127.0.0.1",
	});
});

test.each(["true", "1", "proxy.example.com"])("TRUST_PROXY=%s is refused with what it should be", (TRUST_PROXY) => {
	expect(() => readConfig({ TRUST_PROXY })).toThrow("TRUST_PROXY: expected addresses or ranges");
});

test("a deleted trip leaves its home in no table, stored replies included", async () => {
	await server.ctx.db.execute(sql`alter table leave_plans drop constraint if exists broken`);
	const ana = await server.signIn();
	const { id } = (await ana.post("/trips", { manual: CHARTER })).body;
	const plan = { homeLat: 50.27182, homeLon: 19, mode: "taxi", bufferMin: 10, travelMin: 40 };
	await ana.put(`/trips/${id}/leave-plan`, plan, { "idempotency-key": "plan" });
	expect((await dumpTables(server.ctx.db)).answered_edits).toContain("50.27182");
	await ana.delete(`/trips/${id}`);
	expect(JSON.stringify(await dumpTables(server.ctx.db))).not.toContain("50.27182");
});
