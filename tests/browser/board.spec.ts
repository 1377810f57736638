import {
	button,
	DAY,
	fullDay,
	openBoard,
	radio,
	report,
	row,
	rows,
	rowsInView,
	scrollToFoot,
	search,
	sheet,
	stock,
	topRow,
} from "./board-page";
import { expect, passWelcome, test } from "./fixtures";

const SHARED = {
	flight: "UA 938",
	to: "ORD",
	departure: "15:00",
	arrival: "17:45",
	codeshares: "LH9355",
	terminal: "2",
	gate: "A5",
	desks: "10-18",
	belt: "7",
	status: "scheduled",
};

test("an airport is picked without signing in, and its board reopens", async ({ page, server }) => {
	await stock(server, [SHARED]);
	await page.goto("/board");
	await button(page, "Choose an airport").click();
	await page.getByLabel("City, airport or code").fill("heatrow");
	await button(sheet(page), /^LHR,/).click();
	await expect(row(page, "UA 938")).toBeVisible();
	await expect(page).toHaveURL("/board?airport=LHR&direction=departures");

	await button(page, /Change airport/).click();
	await page.getByLabel("City, airport or code").fill("KORD");
	await button(sheet(page), /^ORD,/).click();
	await radio(page, "Arrivals").click();
	await expect(row(page, "UA 938")).toHaveAccessibleName(/^17:45 from London, .*Belt 7$/);
	await page.goto("/board");
	await expect(radio(page, "Arrivals")).toBeChecked();
	await expect(button(page, /^ORD, .*Change airport/)).toBeVisible();
});

test("the board opens at now in the airport's zone, and moves through time", async ({ page, server }) => {
	const overnight = { flight: "VS 3", date: "2027-07-16", to: "JFK", departure: "23:00", estimated_departure: "15:30" };
	const tomorrow = { flight: "VS 5", date: "2027-07-18", to: "MIA", departure: "05:00" };
	await stock(server, [...fullDay(), overnight, tomorrow, { ...tomorrow, flight: "VS 7", date: "2027-12-24" }]);
	await openBoard(page);
	await expect(page.getByRole("heading", { name: /^Now 14:2\d BST/ })).toBeInViewport();
	expect(await topRow(page)).toMatch(/^23:00 to New York, Virgin Atlantic VS 3, Delayed 990 min, now 15:30 \+1/);

	await page.getByTestId("flights").evaluate((list) => (list.scrollTop = 1800));
	await expect(page.getByTestId("stuck-heading")).toHaveText("15:00 BSTSat 17 Jul");

	await scrollToFoot(page, "Later flights");
	await expect(row(page, "VS 5")).toHaveCount(0);
	await button(page, "Later flights").click();
	await expect(row(page, "VS 5")).toBeInViewport();

	await page.getByTestId("flights").evaluate((list) => (list.scrollTop = 0));
	await button(page, /^Earlier flights \(\d+\)/).click();
	await expect.poll(() => topRow(page)).toMatch(/^13:/);
	await page.getByTestId("flights").evaluate((list) => (list.scrollTop = 0));
	await button(page, "Earlier flights").click();
	await expect.poll(() => topRow(page)).toMatch(/^11:/);

	await button(page, "Go to a date").click();
	await page.getByLabel("Another date").fill("2027-12-24");
	await button(page, "Show this day").click();
	await expect(row(page, "VS 7")).toBeVisible();
	await expect(page.getByRole("heading", { name: "Fri 24 Dec Times in GMT" })).toBeVisible();
});

test("a flight is one row, read as one sentence, and a wide screen has a table", async ({ page, server }) => {
	await stock(server, [SHARED]);
	await report(server, [{ ...SHARED, gate: "B12", status: "boarding", estimated_departure: "15:40" }]);
	await openBoard(page);
	await expect(rows(page)).toHaveAccessibleName(
		"15:00 to Chicago, United Airlines UA 938, also LH 9355, Boarding, 40 min late, now 15:40, Terminal 2, Gate B12, was A5",
	);
	for (const text of ["15:00", "15:40", "ORD", "LH 9355", "T2 A5 B12", "Boarding, 40 min late"]) {
		await expect(rows(page)).toContainText(text);
	}
	await page.setViewportSize({ width: 1280, height: 800 });
	await expect(page.getByText("Destination", { exact: true })).toBeVisible();
	expect((await rows(page).boundingBox()).width).toBeGreaterThan(1000);
});

test("a charter is found by what its ticket says, or entered by hand", async ({ page, server }) => {
	const charter = { from: "KTW", to: "AYT", departure: "18:40", type: "charter", tour_operator: "Itaka" };
	await stock(server, [
		{ ...charter, flight: "E4 7431" },
		{ ...charter, flight: "E4 7433", date: "2027-07-29" },
		{ ...charter, flight: "E4 7435", date: "2027-07-29", tour_operator: "Rainbow" },
		{ ...charter, flight: "E4 7437", date: "2027-07-29", to: "HER" },
		{ flight: "LO 3884", from: "KTW", to: "WAW", departure: "17:00" },
	]);
	await server.importTable(`flight,date,from,to,departure,type\nQY 100,${DAY},KTW,LEJ,21:00,F`, "cargo");
	await openBoard(page, "airport=KTW");
	await expect(radio(page, "All 2")).toBeChecked();
	await radio(page, "Charter 1").click();
	await expect(rows(page)).toHaveText([/Charter.*E4 7431 Itaka/]);

	await button(page, "Find a charter").click();
	await expect(rows(sheet(page))).toHaveCount(4);
	for (const name of ["Antalya AYT · 3", "Thu 29 Jul · 2", "Itaka · 1"])
		await page.getByRole("checkbox", { name }).click();
	await rows(sheet(page)).click();
	await expect(sheet(page).getByRole("heading", { name: /^E4 7433/ })).toBeVisible();
	await button(sheet(page), "Close").click();
	await expect(page.getByRole("checkbox", { name: "Itaka · 1" })).toBeChecked();

	await button(sheet(page), "Can't find your charter?").click();
	await expect(page).toHaveURL("/add-flight?mode=manual&from=KTW&to=AYT&date=2027-07-29&tourOperator=Itaka");
});

test("filters cover the whole window and live in a link that can be shared", async ({ page, server, context }) => {
	await context.grantPermissions(["clipboard-read", "clipboard-write"]);
	const late = {
		flight: "VS 9",
		to: "BOS",
		departure: "23:55",
		codeshares: "AC6001",
		terminal: "3",
		status: "cancelled",
	};
	await stock(server, [...fullDay(), late, { flight: "AC 855", to: "YVR", departure: "23:50", terminal: "2" }]);
	await openBoard(page);
	await search(page).pressSequentially("ac 6001");
	await expect(rows(page)).toHaveText([/VS 9/]);
	await button(page, "Clear").click();

	await button(page, "Filters").click();
	await page.getByRole("checkbox", { name: "Air Canada · 2" }).click();
	await page.getByRole("checkbox", { name: "Terminal 3 · 1" }).click();
	await page.getByRole("checkbox", { name: "Cancelled · 1" }).click();
	await button(page, "Show flights (1)").click();
	await expect(rows(page)).toHaveText([/VS 9/]);

	const link = `${server.url}/board?airport=LHR&direction=departures&airline=AC&terminal=3&status=cancelled`;
	await expect(page).toHaveURL(link);
	await button(page, "Share this board").click();
	await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(link);
	await page.goto(link);
	await expect(button(page, "Filters, 3 chosen")).toBeVisible();
	await expect(rows(page)).toHaveText([/VS 9/]);
});

test("after scrolling, the Tab key goes through the rows in the order seen", async ({ page, server }) => {
	await stock(server, fullDay());
	await openBoard(page);
	for (const top of [500, 1300, 900]) {
		await page.getByTestId("flights").evaluate((list, top) => (list.scrollTop = top), top);
		await page.waitForTimeout(500);
	}
	const [first, ...rest] = await rowsInView(page);
	await button(page, first.label).focus();
	for (const { label } of rest) {
		await page.keyboard.press("Tab");
		await expect(button(page, label)).toBeFocused();
	}
});

test("the glance sums up the window, and its bars jump the list", async ({ page, server }) => {
	await stock(server, fullDay());
	await openBoard(page, `airport=LHR&date=${DAY}`);
	// Every seventh of 480 flights is 40 minutes late.
	await expect(page.getByTestId("glance")).toContainText("85%on time40 mintypical delay0cancelled");
	const bars = page.getByRole("slider", { name: "Jump to an hour" });
	const { width } = await bars.boundingBox();
	await bars.click({ position: { x: (width * 21.5) / 24, y: 10 } });
	await expect.poll(() => topRow(page)).toMatch(/^21:00/);
	await bars.press("ArrowRight");
	await expect.poll(() => topRow(page)).toMatch(/^22:00/);
	await bars.click({ position: { x: (width * 3.5) / 24, y: 10 } });
	await expect.poll(() => topRow(page)).toMatch(/^03:00/);
	await expect(bars).toHaveAttribute("aria-valuetext", /03:00. Flights: 20, late: 3/);
});

test("a change highlights its row without moving the list, and none is missed", async ({ page, server }) => {
	const sockets = [];
	let cut = false;
	await page.routeWebSocket("**/api/socket", (socket) =>
		cut ? socket.close() : sockets.push(socket.connectToServer()),
	);
	const day = fullDay();
	await stock(server, day);
	await openBoard(page);
	await page.getByTestId("flights").evaluate((list) => (list.scrollTop = 3000));
	await expect.poll(() => topRow(page)).toMatch(/^1[67]:/);
	await page.waitForTimeout(500);
	const before = await rowsInView(page);
	const flight = day.find(({ flight }) => before[3].label.includes(flight));
	const places = (seen) => seen.map(({ label, top }) => `${/ \d{4},/.exec(label)} ${top}`);

	const above = [1, 2, 3].map((number) => ({ flight: `VS ${number}`, to: "MIA", departure: "14:50" }));
	await report(server, [{ ...flight, gate: "B12" }, ...above]);
	await expect(row(page, flight.flight)).toHaveAccessibleName(/Gate B12, was A\d+, just changed$/);
	await expect(button(page, /just changed/)).toHaveCount(1);
	await expect(button(page, /just changed/)).toHaveCount(0);
	expect(places(await rowsInView(page))).toEqual(places(before));

	cut = true;
	await sockets.at(-1).close();
	await report(server, [{ ...flight, gate: "C1" }]);
	await button(page, "Refresh").click();
	await expect(row(page, flight.flight)).toHaveAccessibleName(/Gate C1/);
	await report(server, [{ ...flight, gate: "C2" }]);
	cut = false;
	await expect(row(page, flight.flight)).toHaveAccessibleName(/Gate C2/);
});

test("a signed-out traveller tracks a flight from its sheet and comes back with it added", async ({ page, server }) => {
	await stock(server, [SHARED]);
	await openBoard(page);
	await rows(page).click();
	for (const text of [
		"15:00 BST",
		"09:00 CDT in Chicago",
		"17:45 CDT",
		"23:45 BST in London",
		"10-18",
		"Online check-in",
	]) {
		await expect(sheet(page)).toContainText(text);
	}
	await button(page, "Track this flight").click();
	const traveller = await passWelcome(page, server);
	await expect(rows(page)).toHaveAccessibleName(/, tracked$/);
	await expect
		.poll(async () => (await traveller.get("/trips")).body.trips.map(({ flight }) => flight.number))
		.toEqual(["938"]);

	await rows(page).click();
	await expect(button(page, "Open my trip")).toBeVisible();
	await button(page, "United Airlines").click();
	await expect(page).toHaveURL("/airline/UA");
});
