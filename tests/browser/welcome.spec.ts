import { expect, expectAccessible, passWelcome, test } from "./fixtures";

test("a newcomer meets Welcome, and a returning user does not", async ({ page, server }) => {
	await page.goto("/");
	await expect(page.getByText("Make your flight")).toBeVisible();
	await expectAccessible(page);
	await passWelcome(page, server);
	await page.reload();
	await expect(page.getByRole("tab", { name: "Trips" })).toBeVisible();
	await expect(page).toHaveURL("/");
});
