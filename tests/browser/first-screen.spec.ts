import { scriptKb } from "../system/sizes";
import { expect, signIn, test } from "./fixtures";

const manual = { flightNumber: "E4 7431", date: "2027-07-17", from: "KTW", to: "AYT", departure: "05:40" };

test("the first screen needs at most 500 kB of gzipped JavaScript, signed in or not", async ({
	page,
	context,
	server,
}) => {
	expect(await scriptKb(context, server.url, "Make your flight")).toBeLessThanOrEqual(500);
	await server.setClock("2027-07-16T10:00:00Z");
	await (await signIn(page, server)).post("/trips", { manual });
	await expect(page.getByText("E4 7431")).toBeVisible();
	expect(await scriptKb(context, server.url, "E4 7431")).toBeLessThanOrEqual(500);
});

test("cached trips paint while the server has yet to answer", async ({ page, server }) => {
	await server.setClock("2027-07-16T10:00:00Z");
	await (await signIn(page, server)).post("/trips", { manual });
	await expect(page.getByText("E4 7431")).toBeVisible();
	await page.route("**/api/**", () => undefined);
	await page.routeWebSocket("**/api/socket", () => undefined);
	await page.reload();
	await expect(page.getByText("E4 7431")).toBeVisible({ timeout: 10_000 });
});
