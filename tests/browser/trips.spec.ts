import { expect, expectAccessible, passWelcome, signIn, test } from "./fixtures";

test.use({ locale: "en-GB" });

const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });
const text = (page, words) => page.getByText(words, { exact: typeof words === "string" }).filter({ visible: true });
const importFlight = (server, { estimate = "", gate = "A5" } = {}) =>
	server.importTable(
		`flight,date,from,to,departure,arrival,terminal,gate,estimated_departure,status\nUA 938,2027-07-17,LHR,ORD,10:00,12:45,2,${gate},${estimate},${estimate ? "delayed" : "scheduled"}\n`,
	);

test.beforeEach(async ({ server }) => {
	await server.setClock("2027-07-16T12:00:00Z");
	await importFlight(server);
});

async function search(page, number = "ua938") {
	await page.getByLabel("Flight number").fill(number);
	await page.getByLabel("Departure date").fill("2027-07-17");
	await button(page, "Find flight").click();
}

/** Leaves at 07:00: 90 minutes at the airport, 75 on the way and 15 to spare. */
async function openPlannedTrip(page, server) {
	const user = await signIn(page, server);
	const { flights } = (await user.get("/flights/search?q=UA938&date=2027-07-17")).body;
	const { id } = (await user.post("/trips", { flightId: flights[0].id })).body;
	await user.patch(`/trips/${id}`, { arriveBeforeMin: 90 });
	await user.put(`/trips/${id}/leave-plan`, {
		homeLat: 51.5,
		homeLon: -0.12,
		mode: "taxi",
		bufferMin: 15,
		travelMin: 75,
	});
	await user.post("/push-tokens", { token: "phone", platform: "ios" });
	await button(page, /UA 938/).click();
	await expect(page.getByTestId("leave-at")).toHaveText("07:00");
	return { user, id, pushes: async () => (await server.outbox()).pushes.filter(({ title }) => title) };
}

test("check 1: a new account has no trips yet", async ({ page, server }) => {
	await signIn(page, server);
	await expect(text(page, "No trips yet")).toBeVisible();
	await expect(button(page, "Add flight")).toBeVisible();
});

test("check 2: adding tomorrow's flight shows its route, times and status", async ({ page, server }) => {
	await signIn(page, server);
	await button(page, "Add flight").click();
	await search(page);
	await button(page, /UA 938/).click();
	await button(page, "Track this flight").click();
	await expect(page).toHaveURL(/\/trip\//);
	for (const words of ["LHR", "ORD", "10:00 BST", "12:45 CDT", "Scheduled"])
		await expect(text(page, words).first()).toBeVisible();
});

test("check 3: online check-in runs from 10:00 the day before to 09:00, and can be edited and reset", async ({
	page,
	server,
}) => {
	await openPlannedTrip(page, server);
	const stage = page.getByTestId("stage-online");
	await expect(stage).toContainText(/Opens Fri 16 Jul 10:00 BST.*Closes Sat 17 Jul 09:00 BST.*from the airline/);
	await button(page, "Edit check-in times").click();
	await page.getByLabel("Online check-in closes").fill("1,5");
	await button(page, "Save").click();
	await expect(stage).toContainText(/08:30 BST.*set by you/s);
	await button(page, "Edit check-in times").click();
	await button(page, "Reset all").click();
	await button(page, "Save").click();
	await expect(stage).toContainText("09:00 BST");
});

test("check 4: a 40-minute delay alerts, is stored and moves the leave time", async ({ page, server }) => {
	const { user, id, pushes } = await openPlannedTrip(page, server);
	await importFlight(server, { estimate: "10:40" });
	await expect(page.getByRole("alert").filter({ hasText: "10:40" })).toBeVisible();
	await expect(page.getByTestId("leave-at")).toHaveText("07:40");
	await expect(page.getByTestId("stage-leave")).toContainText("07:00");
	await expect.poll(pushes).toHaveLength(1);
	expect((await user.get(`/trips/${id}`)).body.events.map(({ type }) => type)).toContain("delay");
	await page.goto("/alerts");
	await expect(text(page, "New")).toBeVisible();
	await expect.poll(async () => (await user.get("/alerts")).body.alerts[0].read).toBe(true);
	await button(page, /10:40/).click();
	await expect(page).toHaveURL(`/trip/${id}`);
});

test("check 5: five more minutes send no push", async ({ page, server }) => {
	const { user, pushes } = await openPlannedTrip(page, server);
	await importFlight(server, { estimate: "10:40" });
	await expect.poll(pushes).toHaveLength(1);
	await importFlight(server, { estimate: "10:45" });
	await expect(page.getByTestId("leave-at")).toHaveText("07:45");
	expect((await user.get("/alerts")).body.alerts).toHaveLength(1);
	expect(await pushes()).toHaveLength(1);
});

test("check 10: offline, the app opens on its cached trips, and a manual flight waits its turn", async ({
	page,
	server,
}) => {
	const { user } = await openPlannedTrip(page, server);
	await page.route("**/api/**", (route) => route.abort());
	await page.routeWebSocket(/socket/, (socket) => socket.close());
	await page.goto("/");
	await expect(text(page, /Offline — last updated \d\d:\d\d/)).toBeVisible();
	await expect(button(page, /UA 938/)).toContainText(/Leave home in \d+h \d+m/);

	await page.goto("/add-flight?mode=manual&from=KTW&to=AYT&date=2027-07-20");
	await page.getByLabel("Departure time").fill("05:40");
	await button(page, "Continue").click();
	await button(page, "Track this flight").click();
	await expect(text(page, "Changes waiting to be sent: 1")).toBeVisible();
	await page.unroute("**/api/**");
	await page.reload();
	await expect.poll(async () => (await user.get("/trips")).body.trips).toHaveLength(2);
});

for (const deleted of [true, false]) {
	test(
		deleted ? "check 11: a deleted trip is gone and its reminder silent" : "a kept trip's reminder rings",
		async ({ page, server }) => {
			await page.clock.install();
			await server.setClock("2027-07-17T05:55:00Z");
			await openPlannedTrip(page, server);
			if (deleted) {
				await button(page, "Delete trip").click();
				await button(page, "Delete").click();
				await expect(text(page, "No trips yet")).toBeVisible();
			}
			// With the server out of reach, a notice can only be the page's own reminder.
			await page.context().setOffline(true);
			await expect(text(page, /^Offline/)).toBeVisible();
			await page.clock.fastForward("06:00");
			await page.clock.runFor("10");
			await expect(text(page, /Leave now: UA 938 to Chicago/)).toHaveCount(deleted ? 0 : 1);
		},
	);
}

test("in a feed outage the trip keeps its last values, with their time", async ({ page, server }) => {
	await openPlannedTrip(page, server);
	await server.operator.post("/operator/demo/feed", { state: "down" });
	await server.setClock("2027-07-16T12:10:00Z");
	await page.goto("/");
	await expect(button(page, /UA 938/)).toContainText(
		/Status unavailable.*Gate A5.*Last known: Scheduled, as of Fri 16 Jul, 13:0\d BST/,
	);
});

test("an expired token leads to Welcome, and the trips stay readable", async ({ page, server }) => {
	const { user } = await openPlannedTrip(page, server);
	await user.post("/auth/sign-out", {});
	await page.goto("/");
	await button(page, "Skip").click();
	await expect(text(page, /Your sign-in has expired, so/)).toBeVisible();
	await expect(button(page, /UA 938/)).toBeVisible();
});

test("an unknown flight is entered by hand, through a clock change and a sign-in", async ({ page, server }) => {
	await page.goto("/add-flight?from=BER&to=AYT");
	await search(page, "ZZ 77");
	await button(page, "Enter by hand").click();
	await expect(page.getByLabel("Flight number")).toHaveValue("ZZ 77");
	await page.getByLabel("Departure date").fill("2028-03-26");
	await page.getByLabel("Departure time").fill("02:30");
	await button(page, "Continue").click();
	await expect(text(page, /The clocks skip that time/)).toBeVisible();
	await page.getByLabel("Departure date").fill("2027-10-31");
	await page.getByRole("radio", { name: "Second: 02:30 CET" }).click();
	await button(page, "Continue").click();
	await button(page, "Sign in to track").click();
	const user = await passWelcome(page, server);
	await expect(page).toHaveURL(/\/trip\//);
	await expect
		.poll(async () => (await user.get("/trips")).body.trips[0]?.flight.schedDep)
		.toBe("2027-10-31T01:30:00.000Z");
});

for (const colorScheme of ["light", "dark"]) {
	test(`the trip screens are accessible in the ${colorScheme} theme`, async ({ page, server }) => {
		await page.emulateMedia({ colorScheme });
		const { id } = await openPlannedTrip(page, server);
		await importFlight(server, { estimate: "10:40", gate: "B12" });
		await expect(page.getByTestId("fact-gate")).toContainText("B12was A5");
		await expectAccessible(page);
		const screens = {
			"/": /Leave home in/,
			"/alerts": "New",
			"/add-flight?mode=manual": "Continue",
			[`/trip/${id}/checkin`]: "Save",
		};
		for (const [path, words] of Object.entries(screens)) {
			await page.goto(path);
			await expect(text(page, words)).toBeVisible();
			await expectAccessible(page);
		}
	});
}

test("both legs of one number are listed, and a route finds its own", async ({ page, server }) => {
	await server.importTable(
		"flight,date,from,to,departure\nSK 1,2027-07-17,ARN,HEL,09:00\nSK 1,2027-07-17,HEL,ARN,12:00\n",
		"legs",
	);
	await page.goto("/add-flight?from=HEL&to=ARN");
	await search(page, "SK1");
	await expect(button(page, /SK 1/)).toHaveCount(2);
	await page.getByRole("radio", { name: "By route" }).click();
	await button(page, "Find flight").click();
	await expect(button(page, /SK 1/)).toContainText("12:00 EEST");
});

test("a manual flight that the feed lists can be linked to it", async ({ page, server }) => {
	const user = await signIn(page, server);
	await user.post("/trips", {
		manual: { flightNumber: "UA938", date: "2027-07-17", from: "LHR", to: "ORD", departure: "10:00" },
	});
	await button(page, /UA 938/).click();
	await button(page, "Link").click();
	await expect(page.getByTestId("fact-gate")).toContainText("A5");
	await expect(button(page, "Edit flight")).toBeHidden();
});

test.describe("with samples", () => {
	test.use({ serverEnv: { SAMPLE_FLIGHTS: "on" } });

	test("a sample says so, and leads to entering the real flight without its made-up times", async ({ page }) => {
		await page.goto("/add-flight");
		await search(page, "LH400");
		await expect(button(page, /LH 400/)).toContainText("Sample");
		await button(page, "Enter by hand").click();
		await expect(page.getByLabel("Flight number")).toHaveValue("LH400");
		await expect(page.getByLabel("Departure time")).toHaveValue("");
	});
});
