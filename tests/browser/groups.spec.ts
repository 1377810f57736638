import { expect, expectAccessible, passWelcome, signIn, test } from "./fixtures";

const table = (gate) => `flight,date,from,to,departure,arrival,gate\nLH 400,2027-07-02,FRA,JFK,10:55,13:35,${gate}`;

/** Ana has a trip and makes its group. */
async function organise(page, server, name = "Ana") {
	await server.setClock("2027-07-01T10:00:00Z");
	await server.importTable(table("A5"));
	const ana = await signIn(page, server);
	const flightId = (await ana.get("/flights/search?q=LH400&date=2027-07-02")).body.flights[0].id;
	await page.goto(`/trip/${(await ana.post("/trips", { flightId })).body.id}`);
	await page.getByRole("button", { name: /Travel together/ }).click();
	await page.getByLabel("Your name").fill(name);
	await page.getByRole("button", { name: "Create group" }).click();
	return page.getByTestId("invite-code").innerText();
}

/** Someone in a browser of their own opens the link, signed out. */
async function followInvite(browser, server, code) {
	const page = await (await browser.newContext()).newPage();
	await page.goto(`${server.url}/join?code=${code}`);
	await page.getByRole("button", { name: "Sign in to join" }).click();
	await passWelcome(page, server);
	return page;
}

async function join(browser, server, code, name) {
	const page = await followInvite(browser, server, code);
	await expect(page.getByText("Frankfurt → New York")).toBeVisible();
	await page.getByLabel("Your name").fill(name);
	await page.getByRole("button", { name: "Join", exact: true }).click();
	await expect(page.getByText(`${name} (you)`)).toBeVisible();
	return page;
}

const openChat = (page) => page.getByRole("radio", { name: "Chat" }).click();
async function write(page, text) {
	await page.getByLabel("Message").fill(text);
	await page.getByRole("button", { name: "Send", exact: true }).click();
}

test("check 6: a gate change reaches all three members with the old and new gate", async ({
	page,
	browser,
	server,
}) => {
	const code = await organise(page, server);
	const pages = [page, await join(browser, server, code, "Ben"), await join(browser, server, code, "Cleo")];
	await expect(page.getByText("Members: 3 of 20")).toBeVisible();
	await server.importTable(table("B12"));
	for (const member of pages) {
		await member.goto(`${server.url}/alerts`);
		await expect(member.getByText(/A5.*B12/)).toHaveCount(1);
	}
});

test("check 7: a joiner sees the trip and chats, and markup stays text", async ({ page, browser, server }) => {
	const ben = await join(browser, server, await organise(page, server), "<i>Ben</i>");
	await expectAccessible(page);
	await Promise.all([page, ben].map(openChat));
	await write(ben, '<img src=x onerror="alert(1)"> at the desk');
	await expect(page.getByText('<img src=x onerror="alert(1)"> at the desk')).toBeVisible();
	await expect(page.getByText("<i>Ben</i>")).toBeVisible();
	await expectAccessible(page);
	await ben.goto(server.url);
	await expect(ben.getByText("LH 400")).toBeVisible();
});

test("check 8: an invite older than seven days has expired", async ({ page, browser, server }) => {
	const code = await organise(page, server);
	await server.setClock("2027-07-08T10:30:00Z");
	const late = await followInvite(browser, server, code);
	await expect(late.getByText("Invite expired")).toBeVisible();
	await expect(late.getByRole("button", { name: "Join", exact: true })).toBeHidden();
});

test("chat loses and repeats nothing across a lost network and a server restart", async ({
	page,
	context,
	browser,
	server,
}) => {
	const ben = await join(browser, server, await organise(page, server), "Ben");
	await Promise.all([page, ben].map(openChat));
	await context.setOffline(true);
	await write(page, "line 2");
	await expect(page.getByText("Pending")).toBeVisible();
	await write(ben, "line 1");
	await expect(ben.getByText("Pending")).toBeHidden();
	await context.setOffline(false);
	await expect(ben.getByText("line 2")).toBeVisible();

	const restarted = server.restart();
	await write(ben, "line 3");
	await restarted;
	for (const member of [page, ben]) {
		await expect
			.poll(async () => (await member.getByText(/^line \d$/).allInnerTexts()).sort())
			.toEqual(["line 1", "line 2", "line 3"]);
		await expect(member.getByText("Pending")).toBeHidden();
	}
});

test("a removed member loses the group at once and keeps the trip", async ({ page, browser, server }) => {
	const code = await organise(page, server);
	const ben = await join(browser, server, code, "Ben");
	await page.getByRole("button", { name: "Remove Ben" }).click();
	await page.getByRole("dialog").getByRole("button", { name: "Remove Ben" }).click();
	await expect(ben.getByRole("button", { name: "Create group" })).toBeVisible();
	await expect(page.getByTestId("invite-code")).not.toHaveText(code);
});
