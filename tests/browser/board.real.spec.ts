import { nycDay, stateAt } from "../../core/testing/nyc-day";
import { button, openBoard, radio, row, rows, rowsInView, search, sheet, topRow } from "./board-page";
import { expect, expectAccessible, passWelcome, test } from "./fixtures";

const MINUTE = 60_000;
const DATE = "2013-09-12";
/** 19:30 in New York, at the height of the storm. */
const EVENING = Date.parse(`${DATE}T23:30:00Z`);

const spaced = ({ flight }) => `${flight.slice(0, 2)} ${flight.slice(2)}`;

async function playTo(server, day, ms) {
	await server.setClock(new Date(ms).toISOString());
	await server.importTable(day.tableAt(ms));
}

test("the storm day's figures, filters and bars agree with the data", async ({ page, server }) => {
	const day = nycDay();
	const own = day.flights.filter(({ from }) => from === "LGA");
	await playTo(server, day, day.endMs + MINUTE);
	const cancelled = own.filter(({ ending }) => ending === "cancelled");
	const onTime = own.filter(({ ending, delayMin }) => ending === "landed" && delayMin < 15);
	const delays = own
		.filter(({ ending, delayMin }) => ending === "landed" && delayMin >= 15)
		.map(({ delayMin }) => delayMin)
		.sort((a, b) => a - b);
	const median = Math.round((delays[(delays.length - 1) >> 1] + delays[delays.length >> 1]) / 2);

	await openBoard(page, `airport=LGA&date=${DATE}`);
	await expect(radio(page, `All ${own.length}`)).toBeVisible();
	await expect(radio(page, "Charter 0")).toBeVisible();
	await expect(page.getByTestId("glance")).toContainText(
		`${Math.floor((onTime.length * 100) / own.length)}%on time${median} mintypical delay${cancelled.length}cancelled`,
	);

	const bars = page.getByRole("slider");
	await bars.click({ position: { x: ((await bars.boundingBox()).width * 18.5) / 24, y: 10 } });
	await expect.poll(() => topRow(page)).toMatch(/^18:0/);
	await expect(page.getByTestId("stuck-heading")).toContainText("18:00 EDT");

	const deltas = cancelled.filter(({ flight }) => flight.startsWith("DL"));
	await button(page, "Filters").click();
	await page.getByRole("checkbox", { name: `Cancelled · ${cancelled.length}` }).click();
	await page.getByRole("checkbox", { name: new RegExp(`^Delta.* · ${deltas.length}$`) }).click();
	await button(page, `Show flights (${deltas.length})`).click();
	await expect(rows(page).first()).toHaveAccessibleName(/ DL \d+, Cancelled$/);
});

test("on the storm's evening a late flight stays listed, changes live and can be tracked", async ({
	page,
	server,
	context,
}) => {
	const day = nycDay();
	await playTo(server, day, EVENING);
	// Due before the window begins, and still on the ground.
	const stuck = day.flights.find(
		({ from, schedMs, leftAt }) => from === "JFK" && schedMs < EVENING - 150 * MINUTE && leftAt > EVENING + 20 * MINUTE,
	);
	await page.goto("/board");
	await button(page, "Choose an airport").click();
	await page.getByLabel("City, airport or code").fill("New York");
	await button(sheet(page), /^JFK,/).click();
	await expect(page.getByRole("heading", { name: /^Now 19:3\d EDT \d+ running late/ })).toBeInViewport();
	expect((await rowsInView(page)).length).toBeGreaterThanOrEqual(8);
	await expectAccessible(page);

	await search(page).fill(stuck.flight);
	const its = row(page, spaced(stuck));
	await expect(its).toHaveAccessibleName(
		new RegExp(`^${stuck.departure} to .*Delayed ${stateAt(stuck, EVENING).delayMin} min`),
	);
	await its.click();
	await expect(sheet(page)).toContainText(`Scheduled ${stuck.departure} EDT`);
	await button(page, "Track this flight").click();
	await passWelcome(page, server);
	await expect(its).toHaveAccessibleName(/tracked/);

	await playTo(server, day, stuck.leftAt + MINUTE);
	await expect(its).toHaveAccessibleName(new RegExp(`Departed, ${stuck.delayMin} min late`));

	await context.setOffline(true);
	await expect(page.getByText(/^Offline — last updated/)).toBeVisible();
	await expect(its).toBeVisible();
});
