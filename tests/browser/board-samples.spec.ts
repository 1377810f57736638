import { button, NOW, openBoard, radio, row, rows, rowsInView, search, sheet } from "./board-page";
import { expect, expectAccessible, passWelcome, test } from "./fixtures";

test.use({ serverEnv: { SAMPLE_FLIGHTS: "on" } });
test.beforeEach(({ server }) => server.setClock(NOW));

/** Targets under 44 points, and text that is cut off or leaves the screen. Rows of pills may scroll sideways. */
const layoutFaults = (scope, clipping) =>
	scope.evaluate((root, clipping) => {
		const faults = [];
		const name = (element) => (element.ariaLabel ?? element.textContent).slice(0, 60);
		for (const element of root.querySelectorAll(
			"button, input, [role=button], [role=radio], [role=checkbox], [role=slider]",
		)) {
			const { offsetWidth: width, offsetHeight: height } = element;
			if (width > 0 && (width < 44 || height < 44)) faults.push(`small: ${name(element)} ${width}x${height}`);
		}
		for (const element of clipping ? root.querySelectorAll("[dir=auto], [data-testid=flight] span") : []) {
			const { left, right, width } = element.getBoundingClientRect();
			if (width === 0 || element.closest("[role=tablist], [aria-hidden=true]") || element.matches("input")) continue;
			const frame = (element.closest("[data-testid=flight]") ?? document.body).getBoundingClientRect();
			if (element.scrollWidth > element.clientWidth + 1 || left < frame.left || right > frame.right + 1) {
				faults.push(`clipped: ${name(element)}`);
			}
		}
		return faults;
	}, clipping);

/** Runs a check on the board and on each of its sheets. */
async function throughSheets(page, check) {
	await check(page.locator("body"));
	for (const name of ["Filters", "Go to a date", "Find a charter", null]) {
		await (name ? button(page, name) : rows(page).first()).click();
		if (name === "Find a charter") await rows(sheet(page)).first().waitFor();
		await check(sheet(page));
		await button(sheet(page), "Close").click();
	}
}

for (const colorScheme of ["light", "dark"] as const) {
	test(`the board and its sheets are accessible in the ${colorScheme} theme`, async ({ page }) => {
		await page.emulateMedia({ colorScheme });
		await openBoard(page, "airport=LGW");
		expect((await rowsInView(page)).length).toBeGreaterThanOrEqual(8);
		await throughSheets(page, async (scope) => {
			await expectAccessible(page);
			expect(await layoutFaults(scope, false)).toEqual([]);
		});
		await page.setViewportSize({ width: 1280, height: 800 });
		await expect(page.getByText("Destination", { exact: true })).toBeVisible();
		await expectAccessible(page);
	});
}

for (const [width, fontSize] of [
	[320, "100%"],
	[390, "200%"],
	[320, "200%"],
]) {
	test(`nothing is clipped at ${width} px and ${fontSize} text`, async ({ page }) => {
		await page.setViewportSize({ width, height: 844 });
		await page.addInitScript(
			`addEventListener("DOMContentLoaded", () => (document.documentElement.style.fontSize = "${fontSize}"))`,
		);
		await openBoard(page, "airport=LGW");
		await throughSheets(page, async (scope) => expect(await layoutFaults(scope, true)).toEqual([]));
	});
}

test("samples say that they are samples, and can be searched, followed live and tracked", async ({ page, server }) => {
	const { flights } = (
		await server.stranger.get("/airports/LHR/board?from=2027-07-17T17:00:00Z&to=2027-07-17T22:00:00Z")
	).body;
	const flight = flights.find(({ phase, laterStops }) => phase !== "cancelled" && laterStops.length === 0);
	const number = `${flight.carrierCode} ${flight.number}`;
	await openBoard(page);
	await expect(page.getByTestId("standing")).toHaveText("Sample data");
	await expect(page.getByText("Made-up sample flights. Do not travel by them.")).toBeVisible();
	await expect(page.getByTestId("glance")).toContainText(/\d+%on time/);

	await search(page).fill(number);
	await expect(row(page, number)).toHaveAccessibleName(/, Sample$/);
	await server.operator.post("/operator/demo/gate", { flight: number, gate: "Z9", date: flight.date });
	await expect(row(page, number)).toHaveAccessibleName(/Gate Z9, .*just changed$/);

	await row(page, number).click();
	await button(page, "Track this flight").click();
	await passWelcome(page, server);
	await expect(row(page, number)).toHaveAccessibleName(/tracked/);

	await search(page).fill("");
	await radio(page, "Arrivals").click();
	await expect(rows(page).first()).toHaveAccessibleName(/^\d\d:\d\d from /);
});

test("a flight with a stop is listed under where it ends", async ({ page, server }) => {
	const { flights } = (
		await server.stranger.get("/airports/LHR/board?from=2027-07-17T23:00:00Z&to=2027-07-18T23:00:00Z&limit=5000")
	).body;
	const { carrierCode, number } = flights.find(({ laterStops }) => laterStops.length > 0);
	await openBoard(page, `airport=LHR&date=2027-07-18&q=${carrierCode}${number}`);
	await expect(row(page, `${carrierCode} ${number}`)).toContainText(/via \w/);
});
