/* What the board's browser tests share. */
import { busyDay, tableOf } from "../../core/testing/board-day";
import { expect } from "./fixtures";

export const DAY = "2027-07-17";
/** 14:20 in London. */
export const NOW = `${DAY}T13:20:00Z`;

export const rows = (scope) => scope.getByTestId("flight");
export const row = (scope, number) => scope.getByRole("button", { name: new RegExp(` ${number},`) }).and(rows(scope));
export const button = (scope, name) => scope.getByRole("button", { name, exact: typeof name === "string" });
export const radio = (scope, name) => scope.getByRole("radio", { name, exact: typeof name === "string" });
export const search = (page) => page.getByLabel("Search by flight, city or airline");
export const sheet = (page) => page.getByRole("dialog");

/** Sets the clock and imports flights from Heathrow on `DAY`, unless they say otherwise. */
export async function stock(server, flights) {
	await server.setClock(NOW);
	await report(server, flights);
}

export async function report(server, flights, source = undefined) {
	const { skipped } = await server.importTable(
		tableOf(flights.map((one) => ({ date: DAY, from: "LHR", ...one }))),
		source,
	);
	expect(skipped).toEqual([]);
}

/** Twenty departures an hour, all day. */
export const fullDay = () => busyDay("LHR", DAY, 480);

export async function openBoard(page, query = "airport=LHR") {
	await page.goto(`/board?${query}`);
	await rows(page).first().waitFor();
}

/** The rows wholly in view, top first. */
export const rowsInView = (page) =>
	page.getByTestId("flights").evaluate((list) => {
		const frame = list.getBoundingClientRect();
		return [...list.querySelectorAll("[data-testid=flight]")]
			.map((element) => ({ label: element.ariaLabel, box: element.getBoundingClientRect() }))
			.filter(({ box }) => box.top >= frame.top && box.bottom <= frame.bottom)
			.map(({ label, box }) => ({ label, top: Math.round(box.top) }))
			.sort((a, b) => a.top - b.top);
	});

export const topRow = async (page) => (await rowsInView(page))[0]?.label;

/** Scrolls a screen at a time, as the list measures its rows only when it comes to them. */
export async function scrollToFoot(page, label) {
	await expect(async () => {
		await page.getByTestId("flights").evaluate((list) => (list.scrollTop = list.scrollHeight));
		await expect(button(page, label)).toBeInViewport({ timeout: 500 });
	}).toPass({ timeout: 20_000 });
}
