import { once } from "node:events";

import { addMinutes } from "@flight-planner/core/time/units";
import { SMTPServer } from "smtp-server";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { startTestServer } from "../testing/server";
import { sessions, signInCodes } from "./tables";

let server;
const mails = [];
let refuseMail = false;
const smtp = new SMTPServer({
	authOptional: true,
	disabledCommands: ["STARTTLS"],
	disableReverseLookup: true,
	async onData(stream, session, done) {
		const text = Buffer.concat(await stream.toArray()).toString();
		if (refuseMail) return done(new Error("Mailbox full"));
		mails.push({ to: session.envelope.rcptTo.map(({ address }) => address), text });
		done();
	},
});

beforeAll(async () => {
	await once(smtp.listen(0, "127.0.0.1"), "listening");
	server = await startTestServer({ env: { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` } });
});
afterAll(async () => {
	await server.close();
	smtp.close();
});

const request = (email, locale) => server.stranger.post("/auth/request", { email, locale });
const verify = (email, code) => server.stranger.post("/auth/verify", { email, code });
const codeFor = async (email) => (await request(email)) && server.codeFor(email);
const skip = (minutes) => server.setClock(addMinutes(server.ctx.clock.now(), minutes));

describe("a sign-in code", () => {
	test("arrives by SMTP in the asker's language and works once", async () => {
		await request(" Ana@Example.com ", "es-MX");
		const { to, text } = mails.at(-1);
		expect(to).toEqual(["ana@example.com"]);
		const [, code] = /acceso es (\d{6})/.exec(text);
		expect((await verify("ANA@example.com", `${code.slice(0, 3)} ${code.slice(3)}`)).body.user.email).toBe(
			"ana@example.com",
		);
		expect((await verify("ana@example.com", code)).body.code).toBe("wrong_code");
	});

	test("expires after ten minutes", async () => {
		const code = await codeFor("late@example.com");
		await skip(11);
		expect((await verify("late@example.com", code)).status).toBe(400);
	});

	test("is spent by five wrong tries, also in parallel", async () => {
		const code = await codeFor("guess@example.com");
		const wrong = code === "000000" ? "000001" : "000000";
		await Promise.all(Array.from({ length: 5 }, () => verify("guess@example.com", wrong)));
		expect((await verify("guess@example.com", code)).status).toBe(400);
	});

	test("is sent six times an hour to one address, while others on that network still get theirs", async () => {
		for (let sent = 0; sent < 6; sent++) expect((await request("eager@example.com")).status).toBe(200);
		const refused = await request("eager@example.com");
		expect([refused.status, refused.body.code]).toEqual([429, "rate_limited"]);
		expect(Number(refused.headers.get("retry-after"))).toBeGreaterThan(3500);
		expect((await request("neighbour@example.com")).status).toBe(200);
		await skip(61);
		expect((await request("eager@example.com")).status).toBe(200);
	});

	test.each(["nobody", "a@b", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"])(
		"is not sent to %j",
		async (email) => {
			expect((await request(email)).body).toEqual({
				code: "invalid_request",
				message: "email: Expected an e-mail address",
			});
		},
	);

	test("that the mail server refuses is reported as not sent", async () => {
		refuseMail = true;
		const { status, body } = await request("full@example.com");
		refuseMail = false;
		expect([status, body.code]).toEqual([503, "mail_failed"]);
	});
});

test("codes and tokens are stored only as hashes", async () => {
	const { token } = await server.signIn();
	const code = await codeFor("hashed@example.com");
	const stored = JSON.stringify([
		await server.ctx.db.select().from(sessions),
		await server.ctx.db.select().from(signInCodes),
	]);
	expect(stored).toContain("hashed@example.com");
	expect(stored).not.toContain(token);
	expect(stored).not.toContain(`"${code}"`);
});

test("signing out ends the token and closes its socket", async () => {
	const ana = await server.signIn();
	const closed = once((await ana.socket()).ws, "close");
	expect((await ana.post("/auth/sign-out")).status).toBe(204);
	await closed;
	expect((await ana.get("/settings")).status).toBe(401);
});

test("a token lasts while it is used, and expires after 400 idle days", async () => {
	const ana = await server.signIn();
	for (const [days, status] of [
		[399, 200],
		[399, 200],
		[401, 401],
	]) {
		await skip(days * 1440);
		expect((await ana.get("/settings")).status).toBe(status);
	}
});

test("an edit repeated under its Idempotency-Key is answered but not carried out again", async () => {
	const ana = await server.signIn();
	const headers = { "idempotency-key": "first" };
	await ana.patch("/settings", { displayName: "One" }, headers);
	await ana.patch("/settings", { displayName: "Two" });
	expect((await ana.patch("/settings", { displayName: "One" }, headers)).body.displayName).toBe("One");
	expect((await ana.get("/settings")).body.displayName).toBe("Two");
});
