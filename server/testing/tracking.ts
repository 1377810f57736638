import { randomUUID } from "node:crypto";

let flightCount = 0;

/**
 * A flight of its own for one test, from Gatwick at 05:40 BST on 17 July 2027 unless `fields` say otherwise. Its
 * airline has no check-in rules. `report` sends the feed's next word on it, as columns of the flight table.
 */
export async function listFlight(server, fields = {}) {
	const base = {
		flight: `E4${++flightCount}`,
		date: "2027-07-17",
		from: "LGW",
		to: "AYT",
		departure: "05:40",
		arrival: "11:55",
		...fields,
	};
	const report = (news = {}) => {
		const row = { ...base, ...news };
		return server.importTable(`${Object.keys(row)}\n${Object.values(row)}`);
	};
	await report();
	const { body } = await server.stranger.get(`/flights/search?q=${base.flight}&date=${base.date}`);
	return { ...body.flights[0], report };
}

/** Signs a new user in on a phone. `pushes` gives what the demo outbox holds for it. */
export async function signInOnPhone(server, platform = "ios") {
	const user = await server.signIn();
	const pushToken = randomUUID();
	await user.post("/push-tokens", { token: pushToken, platform });
	return {
		...user,
		pushToken,
		pushes: async () => (await server.outbox()).pushes.filter(({ token }) => token === pushToken),
		alerts: async () => (await user.get("/alerts")).body.alerts,
	};
}

export const HOME = { homeLat: 51.46, homeLon: -0.17, mode: "taxi", travelMin: 45, bufferMin: 15 };

/** A new user on a phone who tracks a flight, by default with a bag, 90 minutes at the airport and no leave plan. */
export async function track(server, flight, { plan = false, platform = "ios", ...patch } = {}) {
	const user = await signInOnPhone(server, platform);
	const path = `/trips/${(await user.post("/trips", { flightId: flight.id })).body.id}`;
	await user.patch(path, { airportCheckinCloseMin: 60, ...patch });
	if (plan) await user.put(`${path}/leave-plan`, HOME);
	return { ...user, path, trip: async () => (await user.get(path)).body };
}

/** Makes a group of a trip, and signs in new users who join it. */
export async function addCompanions(server, organiser, tripId, count) {
	const group = (await organiser.post("/groups", { tripId })).body;
	const members = [];
	while (members.length < count) {
		const member = await signInOnPhone(server);
		await member.post("/groups/join", { code: group.inviteCode });
		members.push({ ...member, trip: async () => (await member.get("/trips")).body.trips[0] });
	}
	return members;
}
