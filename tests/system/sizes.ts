import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";

/** Opens an address in a fresh page and gives the gzipped kB of all the JavaScript that it loads. */
export async function scriptKb(context, address) {
	const page = await context.newPage();
	const bodies = [];
	page.on("response", (response) => response.request().resourceType() === "script" && bodies.push(response.body()));
	await page.goto(address, { waitUntil: "networkidle" });
	const kb = (await Promise.all(bodies)).reduce((sum, body) => sum + gzipSync(body).length, 0) / 1000;
	await page.close();
	return kb;
}

export function phoneBundleMb(platform) {
	const folder = join("dist/phones/_expo/static/js", platform);
	return readdirSync(folder).reduce((sum, name) => sum + statSync(join(folder, name)).size, 0) / 1e6;
}
