/* Walks every documented call and every socket frame as people who have no business with them. */
import { randomUUID } from "node:crypto";

import { afterAll, beforeAll, expect, test } from "vitest";

import { CHARTER, dumpTables, formGroup } from "../testing/crew";
import { startTestServer } from "../testing/server";

const SECRETS = /Secret Tours|secret message|Secret Street|Secret Name|50\.31415/;
let server, group, owner, callers, calls, ids, bodies;

beforeAll(async () => {
	server = await startTestServer({ now: "2027-07-16T10:00:00Z" });
	const formed = await formGroup(server);
	[owner] = formed.people;
	const removed = formed.people[1];
	await owner.delete(`/groups/${formed.group.id}/members/${removed.user.id}`);
	group = (await owner.get(`/groups/${formed.group.id}`)).body;

	const plan = {
		homeLat: 50.31415,
		homeLon: 19,
		homeLabel: "Secret Street",
		mode: "taxi",
		bufferMin: 10,
		travelMin: 40,
	};
	await owner.put(`/trips/${owner.tripId}/flight`, { ...CHARTER, tourOperator: "Secret Tours" });
	await owner.put(`/trips/${owner.tripId}/leave-plan`, plan);
	await owner.patch("/settings", { displayName: "Secret Name" });
	const socket = await owner.socket();
	socket.send({ type: "message", channelId: group.id, text: "secret message" });
	await socket.next("message");

	callers = { stranger: server.stranger, "another user": await server.signIn(), "a removed member": removed };
	ids = { trips: owner.tripId, groups: group.id, flights: group.tripFlightId, airports: "KTW" };
	// Well-formed, so that each call gets past validation to its access check.
	bodies = {
		"post /trips": { flightId: group.tripFlightId },
		"patch /trips/{id}": { checkedIn: true },
		"put /trips/{id}/flight": CHARTER,
		"post /trips/{id}/link": { flightId: randomUUID() },
		"put /trips/{id}/leave-plan": { ...plan, homeLat: 50, homeLabel: null },
		"post /groups": { tripId: owner.tripId },
		"post /groups/join": { code: formed.group.inviteCode },
		"post /groups/preview": { code: formed.group.inviteCode },
		"post /alerts/read": { upTo: "2030-01-01T00:00:00Z" },
		"post /reminders/confirm": { reminders: [{ tripId: owner.tripId, at: "2027-07-17T01:00:00Z" }] },
	};
	const { paths } = (await server.stranger.get("/openapi.json")).body;
	calls = Object.entries(paths).flatMap(([path, methods]) =>
		Object.entries(methods).map(([method, { security }]) => ({
			method,
			path: path.replace(/^\/api/, ""),
			access: Object.keys(security?.[0] ?? { public: [] })[0],
		})),
	);
});
afterAll(() => server.close());

function make(caller, { method, path }) {
	const address = path.replace("{id}", ids[path.split("/")[1]]).replace("{userId}", owner.user.id);
	return caller[method](address, method === "get" ? undefined : (bodies[`${method} ${path}`] ?? {}));
}

/** The stored rows that name the owner, their trip, their flight or their group. */
async function ownersRows() {
	const theirs = new RegExp([owner.user.id, ...Object.values(ids).filter((id) => id.length > 4)].join("|"));
	const { watches, ...tables } = await dumpTables(server.ctx.db);
	return Object.values(tables).flatMap((rows) => rows.split("\n").filter((row) => theirs.test(row)));
}

test("only browsing and signing in are public", () => {
	expect(
		calls
			.filter(({ access }) => access === "public")
			.map(({ method, path }) => `${method} ${path}`)
			.sort(),
	).toEqual([
		"get /airports",
		"get /airports/{id}",
		"get /airports/{id}/board",
		"get /flights/search",
		"get /flights/{id}",
		"get /health",
		"get /map",
		"get /reference",
		"post /auth/request",
		"post /auth/sign-out",
		"post /auth/verify",
	]);
	expect(calls.filter(({ path }) => path.startsWith("/operator")).every(({ access }) => access === "operator")).toBe(
		true,
	);
});

test.each(["stranger", "another user", "a removed member"])(
	"%s reads and changes nothing of the owner's",
	async (name) => {
		const caller = callers[name];
		const before = await ownersRows();
		expect(before.join()).toMatch(SECRETS);

		const socket = await caller.socket();
		socket.send({ type: "board.watch", airport: "KTW", direction: "departures" });
		socket.send({ type: "message", channelId: group.id, text: "let me in" });
		expect((await socket.next("refused")).code).toBe(caller.token ? "not_found" : "unauthorized");

		const endsSignIn = ({ path }) => path === "/account" || path === "/auth/sign-out";
		for (const call of calls.filter((candidate) => !caller.token || !endsSignIn(candidate))) {
			const { status, body } = await make(caller, call);
			const label = `${call.method} ${call.path}`;
			expect(JSON.stringify(body), label).not.toMatch(SECRETS);
			expect(status, label).toBeLessThan(500);
			if (call.access === "operator" || (call.access === "user" && !caller.token)) expect(status, label).toBe(401);
			else if (/^\/(trips|groups|flights)\/\{id\}|^\/groups/.test(call.path) || label === "post /trips")
				expect(status, label).toBe(404);
		}
		const search = await caller.get("/flights/search?q=E47431&date=2027-07-17");
		const board = await caller.get("/airports/KTW/board?from=2027-07-17T00:00:00Z&to=2027-07-18T00:00:00Z");
		expect([search.body.flights, board.body.flights]).toEqual([[], []]);
		expect(await ownersRows()).toEqual(before);

		const ownSocket = await owner.socket();
		ownSocket.send({ type: "message", channelId: group.id, text: "secret message" });
		await ownSocket.next("message");
		socket.send({ type: "ping" });
		await socket.next("pong");
		expect(JSON.stringify(socket.frames)).not.toMatch(SECRETS);
	},
);
