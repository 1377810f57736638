import { sql } from "drizzle-orm";
import { afterAll, beforeAll, beforeEach, expect, test, vi } from "vitest";

import { startPushGateway } from "../testing/push-gateway";
import { startTestServer } from "../testing/server";
import { listFlight, track } from "../testing/tracking";
import { gorushSender } from "./gorush";
import { jobsOf, QUEUE } from "./queue";
import { pushTokens } from "./tables";

let gateway, server;
beforeAll(async () => {
	gateway = await startPushGateway();
	const env = { PUSH_GATEWAY_URL: gateway.url, IOS_BUNDLE_ID: "test.bundle" };
	server = await startTestServer({ now: "2027-07-16T12:00:00Z", env });
});
beforeEach(() => void Object.assign(gateway, { behaviour: "up", refuse: () => null, requests: [] }));
afterAll(async () => {
	await server.close();
	gateway.close();
});

const eventually = (check) => vi.waitFor(check, { timeout: 25_000, interval: 50 });
const sentTo = ({ pushToken }) => gateway.accepted.filter(({ tokens }) => tokens[0] === pushToken);
const queueEmpties = () => eventually(async () => expect(await jobsOf(server.ctx).findJobs(QUEUE)).toEqual([]));
const tried = () => eventually(() => expect(gateway.requests).not.toEqual([]));

async function failOnePush(behaviour) {
	const flight = await listFlight(server);
	const user = await track(server, flight);
	gateway.behaviour = behaviour;
	await flight.report({ gate: "1" });
	await tried();
	return { flight, user };
}

test("pushes take each platform's form, and a cancellation sends a silent one whatever the toggles", async () => {
	const flight = await listFlight(server);
	const [ios, android, muted] = [
		await track(server, flight),
		await track(server, flight, { platform: "android" }),
		await track(server, flight),
	];
	await muted.patch("/settings", { notifyCancel: false });
	await flight.report({ status: "cancelled" });
	await queueEmpties();

	const common = { notif_id: expect.any(String), at: expect.any(Number) };
	const [apple] = await ios.alerts();
	const iosCommon = { ...common, tokens: [ios.pushToken], platform: 1, topic: "test.bundle" };
	expect(sentTo(ios)).toEqual([
		{
			...iosCommon,
			push_type: "background",
			priority: "normal",
			content_available: true,
			collapse_id: apple.tripId,
			data: { body: { kind: "silent", tripId: apple.tripId } },
		},
		expect.objectContaining({
			...iosCommon,
			title: apple.title,
			message: apple.body,
			collapse_id: apple.id,
			data: { body: { kind: "alert", tripId: apple.tripId, alertId: apple.id } },
		}),
	]);

	const [{ id, tripId, title, body }] = await android.alerts();
	const { data, ...envelope } = sentTo(android)[1];
	expect(envelope).toEqual({ ...common, tokens: [android.pushToken], platform: 2, priority: "high" });
	expect(data).toMatchObject({ title, message: body, channelId: "flight-alerts", tag: id });
	expect(JSON.parse(data.body)).toEqual({ kind: "alert", tripId, alertId: id });
	expect(sentTo(muted).map(({ push_type }) => push_type)).toEqual(["background"]);
});

test("a dead token is dropped, and a passing refusal is tried again without repeating the others", async () => {
	const flight = await listFlight(server);
	const [dead, unlucky, fine] = [await track(server, flight), await track(server, flight), await track(server, flight)];
	const errors = { [dead.pushToken]: ["Unregistered"], [unlucky.pushToken]: ["TooManyRequests"] };
	gateway.refuse = ({ tokens }) => errors[tokens[0]]?.shift();
	await flight.report({ gate: "1" });
	await queueEmpties();

	expect([dead, unlucky, fine].map((user) => sentTo(user).length)).toEqual([0, 1, 1]);
	const tokens = (await server.ctx.db.select().from(pushTokens)).map(({ token }) => token);
	expect(tokens).toContain(unlucky.pushToken);
	expect(tokens).not.toContain(dead.pushToken);
});

test("pushes wait out an outage and a restart, except for a deleted trip or an ended sign-in", async () => {
	const flight = await listFlight(server);
	const [user, deleter, leaver] = [
		await track(server, flight),
		await track(server, flight),
		await track(server, flight),
	];
	gateway.behaviour = "down";
	await flight.report({ gate: "1" });
	await tried();
	await deleter.delete(deleter.path);
	expect((await leaver.post("/auth/sign-out")).status).toBeLessThan(300);
	await server.restart();
	gateway.behaviour = "up";
	await queueEmpties();
	expect([user, deleter, leaver].map((phone) => sentTo(phone).length)).toEqual([1, 0, 0]);
});

test("a hanging gateway holds up no import, and the pushes then follow in order", async () => {
	const { flight, user } = await failOnePush("hang");
	await flight.report({ gate: "2" });
	expect(await user.alerts()).toHaveLength(2);
	gateway.behaviour = "up";
	await queueEmpties();
	expect(sentTo(user).map(({ message }) => message)).toEqual(["Your gate is 1.", "Gate changed from 1 to 2."]);
}, 40_000);

test("a push that a killed process had taken is sent by another", async () => {
	const { user } = await failOnePush("down");
	await eventually(async () => {
		expect(await jobsOf(server.ctx).fetch(QUEUE, { ignoreStartAfter: true })).toHaveLength(1);
	});
	gateway.behaviour = "up";
	await queueEmpties();
	expect(sentTo(user)).toHaveLength(1);
}, 40_000);

test("a push that has waited six hours is dropped, and its alert stays", async () => {
	const { user } = await failOnePush("down");
	await eventually(async () => {
		await server.ctx.db.execute(sql`update pgboss.job set created_on = now() - interval '6 hours'`);
		expect(await jobsOf(server.ctx).findJobs(QUEUE)).toEqual([]);
	});
	expect(await user.alerts()).toHaveLength(1);
});

test("a token belongs to the sign-in that registered it last, and a sign-in has one", async () => {
	const [flight, other] = [await listFlight(server), await listFlight(server)];
	const [first, second] = [await track(server, flight), await track(server, other)];
	await second.post("/push-tokens", { token: first.pushToken, platform: "ios" });
	await flight.report({ gate: "1" });
	await other.report({ gate: "2" });
	await queueEmpties();
	expect(sentTo(first).map(({ message }) => message)).toEqual(["Your gate is 2."]);
	expect(sentTo(second)).toEqual([]);
});

test("the gateway's address may hold a path and a password", async () => {
	const send = gorushSender(`${gateway.url.replace("//", "//ops:s%40cret@")}/gorush/`, "test.bundle");
	await send([{ id: "1", token: "t", platform: "ios", text: null, data: { kind: "silent", tripId: "a" } }]);
	expect(gateway.requests).toMatchObject([
		{ path: "/gorush/api/push", headers: { authorization: `Basic ${btoa("ops:s@cret")}` } },
	]);
});
