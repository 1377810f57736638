import { once } from "node:events";

import { SMTPServer } from "smtp-server";
import { afterAll, beforeAll, expect, test } from "vitest";

import { startFeed, writeFeedsFile } from "../../server/testing/feeds";
import { listFlight, track } from "../../server/testing/tracking";
import { alertIdOf, soon, startPair } from "./pair";

/** More than the connections that a process has to the database. */
const CROWD = 20;
const serving = (gate) => (response) =>
	response.end(`flight,date,from,to,departure,arrival,gate\nLO1,2027-07-17,WAW,AYT,05:40,09:30,${gate}`);

let pair, feed, file;
const smtp = new SMTPServer({
	authOptional: true,
	disabledCommands: ["STARTTLS"],
	disableReverseLookup: true,
	onData: (stream, _session, done) => stream.resume().on("end", () => (held ? held.push(done) : done())),
});
/** While this is a list, the mail server takes each mail and does not answer. */
let held = null;

beforeAll(async () => {
	await once(smtp.listen(0, "127.0.0.1"), "listening");
	smtp.on("error", () => undefined);
	feed = await startFeed(serving("A1"));
	file = await writeFeedsFile([{ name: "airport", url: feed.url, intervalSeconds: 1, timeoutSeconds: 3 }]);
	pair = await startPair({ FEEDS_FILE: file.path, SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` });
	await pair.servers[0].setClock("2027-07-16T12:00:00Z");
});
afterAll(async () => {
	await pair.close();
	feed.close();
	smtp.close();
	await file.remove();
});

const pushedOf = (alerts) => alerts.map(({ id }) => pair.gateway.accepted.some((push) => alertIdOf(push) === id));

/** Sets up a traveller, and returns a check that their edit is saved and their flight's change becomes an alert. */
async function bystander() {
	const flight = await listFlight(pair.servers[0], { gate: "A5" });
	const user = await track(pair.servers[0], flight);
	return async () => {
		expect((await pair.on(1, user).patch(user.path, { freeTimeMin: 20 })).status).toBe(200);
		await flight.report({ gate: "B12" });
		expect(await user.trip()).toMatchObject({ freeTimeMin: 20, flight: { gate: "B12" } });
		const alerts = await user.alerts();
		expect(alerts).toHaveLength(1);
		return alerts;
	};
}

test("a feed that hangs in mid-answer holds up nothing, keeps its last values, and its news comes afterwards", async () => {
	const search = async () => (await pair.servers[0].stranger.get("/flights/search?q=LO1&date=2027-07-17")).body.flights;
	await soon(search).toHaveLength(1);
	const user = await track(pair.servers[1], (await search())[0]);
	const carryOn = await bystander();

	feed.answer = (response) =>
		response.write("flight,date,from,to,departure,arrival,gate\nLO1,2027-07-17,WAW,AYT,05:40,09:30,B");
	await soon(user.trip).toMatchObject({ statusUnavailable: true, flight: { gate: "A1" } });
	const alerts = await carryOn();
	await soon(() => pushedOf(alerts)).toEqual([true]);
	expect(await user.alerts()).toEqual([]);

	feed.answer = serving("B22");
	await soon(user.trip).toMatchObject({ statusUnavailable: false, flight: { gate: "B22" } });
	await soon(async () => pushedOf(await user.alerts())).toEqual([true]);
});

test("a mail server that hangs holds up nothing, and those who wait are told and can try again", async () => {
	const carryOn = await bystander();
	const [server] = pair.servers;
	held = [];
	const asking = Array.from({ length: CROWD }, (_, turn) =>
		server.stranger.post("/auth/request", { email: `waiting${turn}@example.com` }),
	);
	await soon(() => held.length).toBe(CROWD);
	const alerts = await carryOn();
	await soon(() => pushedOf(alerts)).toEqual([true]);

	for (const answer of await Promise.all(asking))
		expect(answer).toMatchObject({ status: 503, body: { code: "mail_failed" } });
	held = null;
	expect((await server.signIn("waiting0@example.com")).user.email).toBe("waiting0@example.com");
});

test("a push gateway that hangs holds up nothing, and gets every push once it answers, also after a restart", async () => {
	const { gateway } = pair;
	const [first, second] = [await bystander(), await bystander()];
	await soon(pair.queuedPushes).toBe(0);
	gateway.behaviour = "hang";
	const asked = gateway.requests.length;
	const alerts = await first();
	await soon(() => gateway.requests.length).toBeGreaterThan(asked);
	alerts.push(...(await second()));
	expect(await Promise.all([0, 1].map((place) => pair.replace(place, "SIGTERM")))).toEqual([0, 0]);
	expect(pushedOf(alerts)).toEqual([false, false]);

	gateway.behaviour = "up";
	await soon(pair.queuedPushes).toBe(0);
	expect(pushedOf(alerts)).toEqual([true, true]);
});
