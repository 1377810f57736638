/* Tracks every flight of a replayed day, and sets what the users were told beside what its script calls for. */
import { stateAt } from "@flight-planner/core/testing/nyc-day";

import { flights } from "../flights/tables";
import { signInOnPhone } from "./tracking";

const FLIGHTS_A_USER = 20;

export const iso = (ms) => new Date(ms).toISOString();

/** The moments at which the feed reports, up to the first at which every flight has ended. */
export function stepsOf({ startMs, endMs }, stepMs) {
	return Array.from({ length: Math.ceil((endMs - startMs) / stepMs) }, (_, index) => startMs + (index + 1) * stepMs);
}

/** Worked out from the script alone: an alert whenever the estimate is 15 minutes from the last one alerted. */
function expectedDelayAlerts(script, steps) {
	let alerted = 0;
	let count = 0;
	for (const ms of steps) {
		const { status, delayMin } = stateAt(script, ms);
		if (status !== "scheduled") break;
		const nowEarly = delayMin <= -15 && alerted > -15;
		if (delayMin === null || (Math.abs(delayMin - alerted) < 15 && !nowEarly)) continue;
		alerted = delayMin;
		count++;
	}
	return count;
}

export const expectedOutcomes = (scripts, steps) =>
	scripts.map((script) => ({
		flight: script.flight,
		date: script.date,
		status: script.ending,
		left: script.leftAt && iso(script.leftAt),
		delay: expectedDelayAlerts(script, steps),
		cancelled: Number(script.ending === "cancelled"),
		diverted: Number(script.ending === "diverted"),
	}));

/** `tripIds` are in the order of `scripts`. */
export async function trackAll(server, db, scripts) {
	const stored = await db.select().from(flights);
	const idOf = new Map(
		stored.map((row) => [`${row.carrierCode}${row.number} ${row.depAirportId} ${row.schedDep}`, row.id]),
	);
	const users = [];
	const tripIds = [];
	for (const [index, script] of scripts.entries()) {
		if (index % FLIGHTS_A_USER === 0) users.push(await signInOnPhone(server));
		const flightId = idOf.get(`${script.flight} ${script.from} ${iso(script.schedMs)}`);
		tripIds.push((await users.at(-1).post("/trips", { flightId })).body.id);
	}
	return { users, tripIds };
}

/** The users' trips and alerts, and `found` in the shape of `expectedOutcomes`. */
export async function readOutcomes(scripts, { users, tripIds }) {
	const gather = async (name) =>
		(await Promise.all(users.map((user) => user.get(`/${name}`)))).flatMap(({ body }) => body[name]);
	const trips = await gather("trips");
	const alerts = await gather("alerts");
	const count = (tripId, kind, words) =>
		alerts.filter((alert) => alert.tripId === tripId && alert.kind === kind && alert.title.includes(words)).length;

	const found = scripts.map((script, index) => {
		const { id, flight } = trips.find((trip) => trip.id === tripIds[index]);
		return {
			flight: script.flight,
			date: flight.date,
			status: flight.status,
			left: script.leftAt && (flight.actDep ?? flight.estDep ?? flight.schedDep),
			delay: count(id, "delay", ""),
			cancelled: count(id, "cancel", "cancelled"),
			diverted: count(id, "cancel", "diverted"),
		};
	});
	return { trips, alerts, found };
}
