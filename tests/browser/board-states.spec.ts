import { button, openBoard, radio, rows, search, stock } from "./board-page";
import { expect, test } from "./fixtures";

const LIVE = { flight: "BA 117", to: "JFK", departure: "16:00", status: "scheduled", gate: "A5" };
const standing = (page) => page.getByTestId("standing");
const title = (page, name) => page.getByRole("heading", { name });

test("loading, empty, unmatched, uncovered and timetable boards each say so", async ({ page, server }) => {
	await stock(server, [LIVE]);
	await server.importTable("flight,date,from,to,departure\nFR 1,2027-07-17,STN,DUB,16:00", "timetable");
	await server.setFaults({ delayMs: 1500 });
	await page.goto("/board?airport=LHR");
	await expect(page.getByRole("progressbar", { name: "Loading flights" })).toBeVisible();
	await server.setFaults();
	await expect(rows(page)).toContainText("On time");
	await expect(standing(page)).toHaveText("Live");

	await search(page).fill("zanzibar");
	await expect(title(page, "Nothing matches your filters")).toBeVisible();
	await button(page, "Clear filters").click();
	await expect(rows(page)).toHaveCount(1);

	await page.goto("/board?airport=LHR&date=2027-07-18");
	await expect(title(page, "No flights in this window")).toBeVisible();

	await page.goto("/board?airport=OSL");
	await expect(title(page, "No data for this airport")).toBeVisible();

	await openBoard(page, "airport=STN");
	await expect(standing(page)).toHaveText("Timetable only");
	await expect(rows(page)).toContainText("Scheduled");
	await expect(page.getByText(/on time/i)).toHaveCount(0);
});

test("while the feed is down the last values show with their time, and nothing is on time", async ({
	page,
	server,
}) => {
	await stock(server, [LIVE]);
	await openBoard(page);
	await server.operator.post("/operator/demo/feed", { state: "down" });
	await expect(page.getByRole("alert")).toContainText(
		/Status unavailableLast known values, from Sat 17 Jul, 14:2\d BST/,
	);
	await expect(rows(page)).toContainText("A5");
	await expect(page.getByText(/on time/i)).toHaveCount(0);
	await server.operator.post("/operator/demo/feed", { state: "up" });
	await expect(rows(page)).toContainText("On time");
});

test("without the server the saved board shows, and it recovers by itself", async ({ page, server }) => {
	await stock(server, [LIVE]);
	await openBoard(page);
	await expect(standing(page)).toHaveText("Live");
	let cut = true;
	await page.routeWebSocket("**/api/socket", (socket) => (cut ? socket.close() : socket.connectToServer()));
	await server.setFaults({ fail: "drop" });
	await page.goto("/board");
	await expect(page.getByText(/^Offline — last updated 06:2\d$/)).toBeVisible();
	await expect(rows(page)).toHaveAccessibleName(/BA 117, Scheduled, Gate A5/);

	await radio(page, "Arrivals").click();
	await expect(title(page, "Offline, and this board is not saved")).toBeVisible();
	await radio(page, "Departures").click();
	cut = false;
	await server.setFaults();
	await expect(rows(page)).toContainText("On time");
});

test("a bad link and a refusal are explained", async ({ page, server }) => {
	await stock(server, [LIVE]);
	await page.goto("/board?airport=QQQQ");
	await expect(title(page, "No airport has the code QQQQ")).toBeVisible();

	await openBoard(page, `airport=egll&date=2027-02-30&q=${"x".repeat(5000)}`);
	await expect(page.getByRole("alert")).toContainText("left out: date, q");
	await button(page, "Close").click();

	await page.route("**/api/airports/*/board*", (route) =>
		route.continue({ url: route.request().url().replace("to=2027", "to=2028") }),
	);
	await radio(page, "Arrivals").click();
	await expect(title(page, "The board could not be loaded")).toBeVisible();
	await expect(page.getByText(/48 hours/)).toBeVisible();
});
