import { expect, expectAccessible, signIn, test } from "./fixtures";

const button = (scope, name) => scope.getByRole("button", { name });

async function openPicker(page) {
	await button(page, /Choose an airport|Change airport/).click();
	const picker = page.getByRole("dialog");
	const rows = button(picker, /^[A-Z]{3,4}, /);
	return { picker, rows, field: picker.getByLabel("City, airport or code") };
}

test("the picker finds an airport by code, former code, area, accent or typo, offline", async ({ page, context }) => {
	await page.goto("/board");
	const { picker, rows, field } = await openPicker(page);
	await expect(picker.getByText("Busiest")).toBeVisible();
	await context.setOffline(true);

	const firsts = {
		egkk: "LGW",
		TXL: "BER",
		FRU: "BSZ",
		LON: "LHR",
		"New York": "JFK",
		zurich: "ZRH",
		Frankfrut: "FRA",
	};
	for (const [query, code] of Object.entries(firsts)) {
		await field.fill(query);
		await expect(rows.first()).toContainText(code);
	}
	await field.fill("qqqqzzzz");
	await expect(picker.getByText("No airport found")).toBeVisible();
	await field.fill("tromso");
	await field.press("Enter");
	await expect(page).toHaveURL(/airport=TOS/);
});

test("starred and recent airports outlive a reload, and the nearest come on request", async ({ page, context }) => {
	await context.grantPermissions(["geolocation"]);
	await context.setGeolocation({ latitude: 48.86, longitude: 2.35 });
	await page.goto("/board");
	const { picker, rows, field } = await openPicker(page);
	await field.fill("london");
	await button(picker, "Star STN").click();
	await button(picker, /^LGW, /).click();
	await expect(page).toHaveURL(/airport=LGW/);

	await page.reload();
	await openPicker(page);
	await expect(rows).toHaveText([/STN/, /LGW/]);
	await button(picker, "Airports near me").click();
	await expect(rows.first()).toContainText(/ORY.*Orly.*15 km/);
});

test("an airport's page has its facts and the user's flights, and leads on, also offline", async ({
	page,
	context,
	server,
}) => {
	await server.setClock("2027-07-16T12:00:00Z");
	await server.importTable(`flight,date,from,to,departure,arrival,terminal
BA117,2027-07-17,LHR,JFK,09:00,12:00,5
LH400,2027-07-17,FRA,JFK,10:00,13:00,1`);
	const user = await signIn(page, server);
	for (const number of ["BA117", "LH400"]) {
		const { flights } = (await user.get(`/flights/search?q=${number}&date=2027-07-17`)).body;
		await user.post("/trips", { flightId: flights[0].id });
	}

	await page.goto("/airport/egll");
	for (const fact of ["London Heathrow Airport", "ICAO EGLL", /^13:0\d BST$/, "51.478, -0.461", "Heathrow Express"]) {
		await expect(page.getByText(fact, { exact: true })).toBeVisible();
	}
	await expect(page.getByText("5", { exact: true }).first()).toBeVisible();
	await expect(button(page, /BA 117/)).toBeVisible();
	await expect(button(page, /LH 400/)).toHaveCount(0);

	// The page's own files still load, as they do on a phone.
	await context.route("**/api/**", (route) => route.abort());
	await page.reload();
	await expect(page.getByText("5", { exact: true }).first()).toBeVisible();
	await button(page, /United Kingdom/).click();
	for (const fact of ["GBP", "+44", "English", "Not a Schengen state"]) {
		await expect(page.getByText(fact, { exact: true })).toBeVisible();
	}
	await button(page, /^MAN, /).click();
	await expect(page.getByText("Shown once you are online")).toBeVisible();
	await button(page, "Departures and arrivals").click();
	await expect(page).toHaveURL(/board\?.*airport=MAN/);
});

test("an airline's page says which check-in times are not certain", async ({ page }) => {
	await page.goto("/airline/EZY");
	await expect(page.getByRole("heading", { name: "easyJet" })).toBeVisible();
	await expect(page.getByText("30 days before")).toHaveCount(2);
	await expect(page.getByText(/typical/)).toHaveCount(0);
	await page.goto("/airline/BA");
	await expect(page.getByText(/typical, check with your airline/).first()).toBeVisible();
	await page.goto("/airline/NJE");
	await expect(page.getByText(/check-in times are not known/)).toBeVisible();
	await page.goto("/airline/nonsense");
	await expect(page.getByText("There is nothing here")).toBeVisible();
});

test("a newer version from the server replaces the bundled one, and is downloaded once", async ({ page, server }) => {
	const { body: data } = await server.stranger.get("/reference");
	const asked = () => page.waitForResponse("**/api/reference?*");
	let answer = asked();
	await page.goto("/airport/LHR");
	expect((await answer).status()).toBe(204);

	const version = "2099-01-01T00:00:00Z";
	const json = { ...data, version, airports: data.airports.map((row) => row.replace("Heathrow", "Renamed")) };
	await page.route(
		"**/api/reference?*",
		async (route) => route.fulfill({ response: await route.fetch(), status: 200, json }),
		{ times: 1 },
	);
	await page.reload();
	await expect(page.getByText("London Renamed Airport")).toBeVisible();

	answer = asked();
	await page.reload();
	expect((await answer).url()).toContain("version=2099");
	expect((await answer).status()).toBe(204);
	await expect(page.getByText("London Renamed Airport")).toBeVisible();
});

for (const colorScheme of ["light", "dark"]) {
	test(`the picker and the pages are accessible in ${colorScheme}`, async ({ page }) => {
		await page.emulateMedia({ colorScheme });
		for (const [path, heading] of [
			["airport/NRT", "Narita"],
			["airline/FR", "Ryanair"],
			["country/CH", "Switzerland"],
		]) {
			await page.goto(`/${path}`);
			await expect(page.getByRole("heading", { name: heading })).toBeVisible();
			await expectAccessible(page);
		}
		await page.goto("/board");
		await (await openPicker(page)).field.fill("lon");
		await expectAccessible(page);
	});
}
