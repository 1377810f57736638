import { expect, signIn, test } from "./fixtures";

test.use({ serviceWorkers: "allow" });

test("with no network at all, the web app reopens on its trips and opens screens not yet seen", async ({
	page,
	context,
	server,
}) => {
	await server.setClock("2027-07-16T10:00:00Z");
	const client = await signIn(page, server);
	await client.post("/trips", {
		manual: { flightNumber: "E4 7431", date: "2027-07-17", from: "KTW", to: "AYT", departure: "05:40" },
	});
	await expect(page.getByText("E4 7431")).toBeVisible();
	await page.waitForFunction(() => navigator.serviceWorker.controller);

	await server.close();
	await context.setOffline(true);
	await page.reload();
	await expect(page.getByText("E4 7431")).toBeVisible();
	await expect(page.getByText(/^Offline — last updated \d\d:\d\d$/)).toBeVisible();
	await page.goto("/airport/LIS");
	await expect(page.getByText("Europe/Lisbon")).toBeVisible();
});
