import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";

/** Opens an address in a fresh page and gives the gzipped kB of all the JavaScript it loads until `text` shows. */
export async function scriptKb(context, address, text) {
	const page = await context.newPage();
	const scripts = new Set();
	page.on("request", (request) => request.resourceType() === "script" && scripts.add(request.url()));
	await page.goto(address);
	await page.getByText(text).first().waitFor();
	await page.close();
	const bodies = await Promise.all([...scripts].map(async (url) => (await fetch(url)).arrayBuffer()));
	return bodies.reduce((sum, body) => sum + gzipSync(body).length, 0) / 1000;
}

export function phoneBundleMb(platform) {
	const folder = join("dist/phones/_expo/static/js", platform);
	return readdirSync(folder).reduce((sum, name) => sum + statSync(join(folder, name)).size, 0) / 1e6;
}
