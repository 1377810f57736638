import { afterAll, expect, test } from "vitest";

import { startTestServer } from "../testing/server";

const server = await startTestServer();
const user = await server.signIn();
afterAll(() => server.close());

const journey = { airport: "lfpg", lat: 48.86, lon: 2.38, arriveBy: "2027-07-14T12:00:00+02:00" };

test("a typed address leads to travel times, with more allowed for a bare city", async () => {
	const minutes = async (address) => {
		const [{ lat, lon, radiusKm }] = (await user.post("/places", { address, airport: "CDG" })).body.places;
		const { body } = await user.post("/travel", { ...journey, lat, lon, radiusKm });
		expect(body.homeTimeZone).toBe("Europe/Paris");
		expect(body.modes.map(({ mode, available }) => available && mode)).toEqual(["taxi", "transit", "express_train"]);
		expect(body.modes[0].route[0]).toEqual({ lat, lon });
		return body.modes[0].travelMin;
	};
	expect(await minutes("Paris")).toBeGreaterThan((await minutes("12 Rue Oberkampf, 75011 Paris")) + 10);
});

test.each([
	["/travel", { ...journey, lat: 40.7, lon: -74 }, 422, "home_too_far"],
	["/travel", { ...journey, airport: "QQQQ" }, 404, "unknown_airport"],
	["/travel", { ...journey, lat: 91 }, 400, "invalid_request"],
	["/travel", { ...journey, radiusKm: -1 }, 400, "invalid_request"],
	["/travel", { ...journey, arriveBy: "noon" }, 400, "invalid_request"],
	["/places", { address: " ", airport: "CDG" }, 400, "invalid_request"],
	["/places", { address: "x".repeat(201), airport: "CDG" }, 400, "invalid_request"],
])("%s refuses bad input %#", async (path, body, status, code) => {
	expect(await user.post(path, body)).toMatchObject({ status, body: { code } });
});

test("both calls need a sign-in", async () => {
	expect((await server.stranger.post("/travel", journey)).status).toBe(401);
	expect((await server.stranger.post("/places", { address: "Paris", airport: "CDG" })).status).toBe(401);
});

test("one user's searches are limited", async () => {
	const eager = await server.signIn();
	const statuses = [];
	for (let count = 0; count < 121; count++)
		statuses.push((await eager.post("/places", { address: "Paris", airport: "CDG" })).status);
	expect([statuses[119], statuses[120]]).toEqual([200, 429]);
});

test("there is no map token unless the operator sets one", async () => {
	expect((await server.stranger.get("/map")).body).toEqual({ token: null });
});
