import { randomUUID } from "node:crypto";

import AxeBuilder from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";

import { spawnStandIn } from "../../server/testing/spawn-stand-in";
import { clientOf } from "../../server/testing/client";

export { expect };

/**
 * Each test has a server of its own, with the settings in `serverEnv`. It fails on an uncaught error in the page and
 * on any request to another host.
 */
export const test = base.extend({
	serverEnv: [{}, { option: true }],
	server: async ({ serverEnv }, provide) => {
		const server = await spawnStandIn(serverEnv);
		await provide(server);
		await server.close();
	},
	baseURL: ({ server }, provide) => provide(server.url),
	page: async ({ page, server }, provide) => {
		const problems = [];
		page.on("pageerror", (error) => problems.push(error.message));
		page.on("request", (request) => {
			if (/^http/.test(request.url()) && !request.url().startsWith(server.url)) problems.push(request.url());
		});
		await provide(page);
		expect(problems).toEqual([]);
	},
});

/** Fills in the Welcome screen, which must be open. Returns an API client for that user. */
export async function passWelcome(page, server, email = `${randomUUID()}@example.com`) {
	await page.getByLabel("E-mail address").fill(email);
	await page.getByRole("button", { name: "Send code" }).click();
	const field = page.getByLabel("Code", { exact: true });
	await field.waitFor();
	const verified = page.waitForResponse("**/auth/verify");
	await field.fill(await server.codeFor(email));
	const { token, user } = await (await verified).json();
	await field.waitFor({ state: "hidden" });
	return { ...clientOf(server.url, token), user };
}

export async function signIn(page, server, email = undefined) {
	await page.goto(`${server.url}/welcome`);
	return passWelcome(page, server, email);
}

export async function expectAccessible(page) {
	await page.waitForFunction(() =>
		document
			.getAnimations()
			.every((animation) => animation.playState !== "running" || animation.effect.getTiming().iterations > 1),
	);
	const { violations } = await new AxeBuilder({ page }).analyze();
	const grave = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
	expect(grave.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join("\n")}`)).toEqual([]);
}
