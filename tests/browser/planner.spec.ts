import { expect, expectAccessible, signIn, test } from "./fixtures";

const NIGHT_FLIGHT = "flight,date,from,to,departure,estimated_departure\nZZ 100,2027-07-17,LGW,AYT,05:40,";

/** Opens the planner for an afternoon charter from an airport, or else for the imported night flight. */
async function track(page, server, from = undefined) {
	await server.setClock("2027-07-16T18:00:00Z");
	const user = await signIn(page, server);
	const imported = async () => {
		await server.importTable(NIGHT_FLIGHT);
		return { flightId: (await user.get("/flights/search?q=ZZ100&date=2027-07-17")).body.flights[0].id };
	};
	const flight = from ? { manual: { date: "2027-07-17", from, to: "AYT", departure: "14:00" } } : await imported();
	const { body: trip } = await user.post("/trips", flight);
	await page.goto(`/trip/${trip.id}/planner`);
	return { user, trip, saved: async () => (await user.get(`/trips/${trip.id}`)).body.leavePlan };
}

async function findAddress(page, address) {
	await page.getByLabel("Home address").fill(address);
	await page.getByRole("button", { name: "Find address" }).click();
}

async function denyLocation(page) {
	const browser = await page.context().newCDPSession(page);
	const { targetInfo } = await browser.send("Target.getTargetInfo");
	await browser.send("Browser.setPermission", {
		permission: { name: "geolocation" },
		setting: "denied",
		browserContextId: targetInfo.browserContextId,
	});
}

test("check 9: with location denied, the planner asks for an address and still gives the leave time", async ({
	page,
	server,
}) => {
	const addresses = [];
	page.on("request", (request) => addresses.push(request.url()));
	await denyLocation(page);
	const { user, trip, saved } = await track(page, server, "CDG");
	await page.getByRole("button", { name: "Use my location" }).click();
	await expect(page.getByText("Location is off for this app. Type your address instead.")).toBeVisible();
	await expect(page.getByLabel("Home address")).toBeFocused();
	await expectAccessible(page);

	await findAddress(page, "12 Rue Oberkampf, 75011 Paris");
	await expect(page.getByText("Paris 11 Popincourt")).toBeVisible();
	await expect(page.getByRole("radio")).toHaveCount(3);
	await expect(page.getByRole("radio", { checked: true })).toContainText("Best");
	const shown = await page.getByTestId("leave-at").innerText();
	for (const colorScheme of ["light", "dark"] as const) {
		await page.emulateMedia({ colorScheme });
		await expectAccessible(page);
	}
	await page.getByRole("button", { name: /^Save: leave at/ }).click();
	await expect(page).toHaveURL(`/trip/${trip.id}`);
	await expect.poll(saved).not.toBeNull();
	const { leaveAt, travelMin } = await saved();
	expect(Date.parse("2027-07-17T12:00Z") - Date.parse(leaveAt)).toBe((90 + travelMin + 15) * 60_000);
	expect(shown).toContain(new Date(Date.parse(leaveAt) + 7_200_000).toISOString().slice(11, 16));
	expect(addresses.filter((url) => /Oberkampf|48\.8|map-gl|mapbox/i.test(url))).toEqual([]);

	await page.goto(`/trip/${trip.id}/planner`);
	await expect(page.getByTestId("leave-at")).toHaveText(shown);

	const { body: next } = await user.post("/trips", {
		manual: { date: "2027-08-01", from: "ORY", to: "AYT", departure: "09:00" },
	});
	await page.goto(`/trip/${next.id}/planner`);
	await expect(page.getByText("Paris 11 Popincourt")).toBeVisible();
	await expect(page.getByTestId("leave-at")).toBeVisible();
});

test("a delay moves the leave time but not the desk, and no train is recommended at night", async ({
	page,
	server,
}) => {
	const { saved } = await track(page, server);
	await findAddress(page, "5 London Road, Brighton");
	await expect(page.getByRole("radio", { name: /Public transport/ })).toContainText("Not running");
	await expect(page.getByRole("radio", { checked: true })).toContainText("Car or taxi");
	await page.getByLabel("Your own travel time").fill("45");
	await expect(page.getByTestId("leave-at")).toContainText("3:10");

	await server.importTable(`${NIGHT_FLIGHT}06:20`);
	await expect(page.getByTestId("leave-at")).toContainText("3:50");
	const warning = page.getByText(/Check-in still closes at 0?4:40.*Leave by 0?3:10/);
	await expect(warning).toBeVisible();
	await page.getByRole("switch", { name: "I have a bag to check" }).click();
	await page.getByRole("switch", { name: /I'm checked in/ }).click();
	await expect(warning).toBeHidden();

	await page.getByRole("button", { name: /^Save: leave at/ }).click();
	await expect.poll(saved).toMatchObject({ travelMin: 45, typicalMin: null, leaveBy: "2027-07-17T02:50:00.000Z" });
});

test("bad input says what to do, and unsaved input is not lost without a question", async ({ page, server }) => {
	await track(page, server, "LHR");
	await findAddress(page, "Oxford Street");
	await expect(page.getByText(/No town found/)).toBeVisible();
	await findAddress(page, "Sydney NSW");
	await expect(page.getByText(/Sydney.* is too far from the airport/)).toBeVisible();
	await findAddress(page, "Richmond");
	await page.getByRole("button", { name: /Richmond.*11 km/ }).click();
	await page.getByLabel("Buffer (minutes)").fill("999");
	await expect(page.getByText("Enter a whole number from 0 to 360")).toBeVisible();
	await expect(page.getByRole("button", { name: "Save", exact: true })).toBeDisabled();
	await page.getByRole("button", { name: "Back" }).last().click();
	await expect(page.getByText("Discard your changes?")).toBeVisible();
});

test.describe("with a Mapbox token", () => {
	// The token has the shape that the library parses, and belongs to no account.
	test.use({ serverEnv: { MAPBOX_TOKEN: "pk.e30.test" }, serviceWorkers: "block" });

	test("the library loads late and draws the route", async ({ page, server }) => {
		// Its addresses are rewritten to a blank map on our own origin, so nothing is sent to Mapbox.
		await page.route("**/map-gl-*.js", async (route) => {
			const code = await (await route.fetch()).text();
			const body = code.replace(/https:\/\/(api|events)\.mapbox\.(com|cn)/g, `${server.url}/blank-map`);
			await route.fulfill({ contentType: "text/javascript", body });
		});
		await page.route("**/blank-map/**", (route) => route.fulfill({ json: { version: 8, sources: {}, layers: [] } }));
		await page.route("**/mapbox-gl.css", (route) => route.fulfill({ contentType: "text/css", body: "" }));

		await track(page, server, "LHR");
		await findAddress(page, "Islington, London");
		const canvas = page.getByRole("figure", { name: /Map of the way to .*Heathrow/ }).locator("canvas");
		await expect(canvas).toBeVisible();
		const accentPixels = async () =>
			page.evaluate(
				async (png) => {
					const image = await createImageBitmap(new Blob([Uint8Array.from(png)]));
					const context = new OffscreenCanvas(image.width, image.height).getContext("2d");
					context.drawImage(image, 0, 0);
					const pixels = new Uint32Array(context.getImageData(0, 0, image.width, image.height).data.buffer);
					return pixels.filter((abgr) => abgr === 0xffb8660b).length;
				},
				[...(await canvas.screenshot())],
			);
		await expect.poll(accentPixels).toBeGreaterThan(300);
	});
});
