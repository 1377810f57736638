import { readFile } from "node:fs/promises";

import { expect, expectAccessible, signIn, test } from "./fixtures";

const manual = {
	flightNumber: "ZZ 7431",
	date: "2027-07-17",
	from: "KTW",
	to: "AYT",
	departure: "17:40",
	arrival: "21:25",
};

async function withTrip(page, server) {
	await server.setClock("2027-07-01T10:00:00Z");
	const client = await signIn(page, server);
	return { client, tripId: (await client.post("/trips", { manual })).body.id };
}

test("toggles, default times, time format and language reach the account and the screens", async ({ page, server }) => {
	const { client, tripId } = await withTrip(page, server);
	await page.getByRole("button", { name: "Settings" }).click();
	await page.getByRole("switch", { name: /Gate changes/ }).click();
	await page.getByRole("button", { name: /Default check-in times/ }).click();
	await page.getByLabel("Desks close (minutes before)").fill("75");
	await page.getByRole("button", { name: "Save" }).click();
	await page.getByRole("radio", { name: "12-hour" }).click();
	await expectAccessible(page);
	await page.getByRole("radio", { name: "Dark" }).click();
	await page.getByRole("radio", { name: "Deutsch" }).click();
	await expect(page.getByText("Zeitformat")).toBeVisible();
	await expectAccessible(page);
	await expect
		.poll(async () => (await client.get("/settings")).body)
		.toMatchObject({ notifyGate: false, airportCheckinCloseMin: 75, use24h: false, locale: "de" });

	await page.goto(`/trip/${tripId}`);
	await expect(page.getByText("Zum Kalender hinzufügen")).toBeVisible();
	await expect(page.getByText(/4:25 PM/).first()).toBeVisible();
});

test("a trip becomes a calendar file", async ({ page, server }) => {
	await page.goto(`/trip/${(await withTrip(page, server)).tripId}`);
	const download = page.waitForEvent("download");
	await page.getByRole("button", { name: "Add to calendar" }).click();
	const file = await readFile(await (await download).path(), "utf8");
	expect(file).toContain("DTSTART:20270717T154000Z\r\nDTEND:20270717T182500Z");
	expect(file).toContain("SUMMARY:ZZ 7431 Katowice → Antalya");
});

for (const [row, confirm] of [
	["Sign out", "Sign out"],
	["Delete account", "Delete everything"],
]) {
	test(`${row} returns to Welcome and leaves nothing of the user in the browser`, async ({ page, server }) => {
		const { client } = await withTrip(page, server);
		await expect(page.getByText("ZZ 7431")).toBeVisible();
		await page.getByRole("button", { name: "Settings" }).click();
		await page.getByRole("button", { name: row }).click();
		await page.getByRole("dialog").getByRole("button", { name: confirm }).click();
		await expect(page.getByText("Make your flight")).toBeVisible();
		await expect.poll(async () => (await client.get("/trips")).status).toBe(401);
		await expect
			.poll(() => page.evaluate(() => JSON.stringify(localStorage)))
			.not.toMatch(new RegExp(`Katowice|example.com|${client.token}`));
	});
}
