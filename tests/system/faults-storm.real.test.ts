import { randomUUID } from "node:crypto";
import { setTimeout as wait } from "node:timers/promises";

import { groupBy } from "@flight-planner/core/flights/group-by";
import { nycDay } from "@flight-planner/core/testing/nyc-day";
import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";

import { CHARTER, formGroup } from "../../server/testing/crew";
import { expectedOutcomes, iso, readOutcomes, stepsOf, trackAll } from "../../server/testing/replay";
import { alertIdOf, soon, startPair } from "./pair";

const KILLS = 20;
const STEP_MS = 20 * 60_000;
const FIRST_KILL_STEP = 8;
const RESTART_STEP = 41;
const WRITERS = 20;

/** Writes through both processes until stopped, never twice, and keeps what was acknowledged. */
function keepWriting(pair, { group, people }) {
	const acknowledged = { trips: [], edits: [], messages: [] };
	const write = async (turn) => {
		const [first, second] = [turn, turn + 1].map((place) => pair.on(place % 2, people[turn % people.length]));
		const manual = { ...CHARTER, flightNumber: `E4 ${turn + 1}`, date: "2013-12-20" };
		const trip = await first.post("/trips", { manual });
		if (trip.status !== 200) return;
		const { id } = trip.body;
		acknowledged.trips.push(id);
		if ((await second.patch(`/trips/${id}`, { freeTimeMin: 25 })).status === 200) acknowledged.edits.push(id);
	};
	const sockets = new Set();
	const chat = async (turn) => {
		const { ws, send } = await pair.on(turn % 2, people[turn % people.length]).socket();
		const clientId = randomUUID();
		sockets.add(ws.on("error", () => undefined));
		ws.on("message", (data) => {
			const frame = JSON.parse(String(data));
			if (frame.clientId !== clientId) return;
			if (frame.type === "message") acknowledged.messages.push(clientId);
			ws.close();
		});
		send({ type: "message", channelId: group.id, text: `Message ${turn}`, clientId });
	};

	let stopped = false;
	const loops = [write, chat].map(async (act) => {
		for (let turn = 0; !stopped; turn++) await Promise.all([act(turn).catch(() => undefined), wait(100)]);
	});
	return async () => {
		stopped = true;
		await Promise.all(loops);
		sockets.forEach((ws) => ws.removeAllListeners("message").terminate());
		return acknowledged;
	};
}

/** The ways to break a step. Each resolves to whether it hit the work that it aims at. */
function faultsOf(pair) {
	const { servers, gateway } = pair;
	/** Requests to the gateway whose sender may not have recorded the answer. */
	const unrecorded = new Set();
	const lastRequestOf = ({ pushPath }) => gateway.requests.findLast(({ path }) => path === pushPath);
	const kill = async (place) => {
		const victim = servers[place];
		await pair.replace(place, "SIGKILL");
		unrecorded.add(lastRequestOf(victim));
	};
	/** Resolves once the import is writing flights or alerts, or has ended. */
	const reaches = async (importing, table) => {
		let ended = false;
		void importing.then(() => (ended = true));
		const writing = `select from pg_locks where mode = 'RowExclusiveLock' and relation = '${table}'::regclass`;
		while (!ended && (await pair.rows(writing)).length === 0);
		return !ended;
	};

	return {
		unrecorded,
		async duringImport(send, place, table) {
			const importing = send(place);
			if (!(await reaches(importing, table))) return false;
			await kill(place);
			return !(await importing);
		},
		/** The gateway takes the pushes, and their sender dies before it hears so. */
		async duringDelivery(send, place) {
			let killed;
			gateway.refuse = () =>
				void (killed ??= kill(servers.findIndex(({ pushPath }) => pushPath === gateway.requests.at(-1).path)));
			await send(place);
			for (let turn = 0; turn < 40 && !killed; turn++) await wait(25);
			gateway.refuse = () => null;
			await killed;
			return Boolean(killed);
		},
		async databaseRestart(send, place) {
			const importing = send(place);
			if (!(await reaches(importing, "flights"))) return false;
			const earlier = gateway.requests.length;
			servers.forEach((server) => unrecorded.add(lastRequestOf(server)));
			pair.postgres.restart();
			await importing;
			for (const { stranger } of servers) await soon(async () => (await stranger.get("/health")).status).toBe(200);
			gateway.requests.slice(earlier).forEach((request) => unrecorded.add(request));
			return true;
		},
	};
}

async function replay(pair, day, steps) {
	const faults = faultsOf(pair);
	const plan = fc.sample(fc.record({ place: fc.nat(1), table: fc.constantFrom("flights", "alerts") }), {
		seed: 6,
		numRuns: steps.length,
	});
	const hits = { imports: 0, deliveries: 0, restarts: 0 };
	for (const [index, ms] of steps.entries()) {
		const { place, table } = plan[index];
		const succeeds = (call) => call.then(Boolean, () => false);
		const send = (to) => succeeds(pair.servers[to].importTable(day.tableAt(ms)));
		await soon(() => succeeds(pair.servers[place].setClock(iso(ms)))).toBe(true);

		let stored = false;
		const sendOnce = async (to) => (stored = await send(to));
		// A kill is due every other step. One that finds nothing to hit is made up for on the next.
		const kills = hits.imports + hits.deliveries;
		const killDue = kills < KILLS && index >= FIRST_KILL_STEP + 2 * kills;
		if (index >= RESTART_STEP && !hits.restarts) hits.restarts += Number(await faults.databaseRestart(sendOnce, place));
		else if (killDue && kills % 2) hits.deliveries += Number(await faults.duringDelivery(sendOnce, place));
		else if (killDue) hits.imports += Number(await faults.duringImport(sendOnce, place, table));
		// A feed sends again only what was not acknowledged.
		if (!stored) await soon(() => send(1 - place)).toBe(true);
	}
	return { hits, unrecorded: faults.unrecorded };
}

test("20 kills and a database restart in the storm day lose no write and no alert, and store none twice", async () => {
	const day = nycDay();
	const steps = stepsOf(day, STEP_MS);
	const pair = await startPair();
	onTestFinished(() => pair.close());
	const { servers, gateway } = pair;
	await servers[0].setClock(iso(day.startMs));
	await servers[0].importTable(day.tableAt(day.startMs));
	const { users, tripIds } = await trackAll(servers[1], pair.db, day.flights);
	const crew = await formGroup(servers[0], {
		members: WRITERS - 1,
		trip: { manual: { ...CHARTER, date: "2013-12-19" } },
	});

	const stopWriting = keepWriting(pair, crew);
	onTestFinished(async () => void (await stopWriting()));
	const { hits, unrecorded } = await replay(pair, day, steps);
	const acknowledged = await stopWriting();
	expect(hits).toEqual({ imports: KILLS / 2, deliveries: KILLS / 2, restarts: 1 });

	const { alerts, found } = await readOutcomes(day.flights, { tripIds, users: users.map((user) => pair.on(0, user)) });
	expect(found).toEqual(expectedOutcomes(day.flights, steps));
	expect(
		await pair.rows("select event_id from alerts where event_id is not null group by 1 having count(*) > 1"),
	).toEqual([]);
	expect(await pair.rows("select id from alerts")).toHaveLength(alerts.length);

	const saved = await pair.rows("select id, free_time_min from trips");
	const freeTimeOf = new Map(saved.map((trip) => [trip.id, trip.free_time_min]));
	const said = groupBy(await pair.rows("select client_id from messages"), (message) => message.client_id);
	expect(acknowledged.trips.filter((id) => !freeTimeOf.has(id))).toEqual([]);
	expect(acknowledged.edits.filter((id) => freeTimeOf.get(id) !== 25)).toEqual([]);
	expect(acknowledged.messages.filter((clientId) => said.get(clientId)?.length !== 1)).toEqual([]);
	for (const writes of Object.values(acknowledged)) expect(writes.length).toBeGreaterThan(KILLS);

	await soon(pair.queuedPushes).toBe(0);
	const sent = gateway.requests.flatMap((request) => request.notifications.map((push) => ({ request, push })));
	const sendsOf = groupBy(
		sent.filter(({ push }) => alertIdOf(push)),
		({ push }) => alertIdOf(push),
	);
	expect([...sendsOf.keys()].sort()).toEqual(alerts.map(({ id }) => id).sort());
	const repeated = [...sendsOf].filter(([, sends]) => sends.length > 1);
	expect(repeated.length).toBeGreaterThan(0);
	for (const [alertId, sends] of repeated) {
		expect(sends.map(({ push }) => push)).toEqual(sends.map(() => ({ ...sends[0].push, collapse_id: alertId })));
		expect(sends.slice(0, -1).filter(({ request }) => !unrecorded.has(request))).toEqual([]);
	}
	expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([0, 0]);

	const writes = Object.entries(acknowledged).map(([name, list]) => `${list.length} ${name}`);
	console.log(
		`${steps.length} steps, ${alerts.length} alerts, ${repeated.length} pushed again; acknowledged ${writes.join(", ")}`,
	);
});
