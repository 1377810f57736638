import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";

import { generateSW } from "workbox-build";

import { expo } from "./expo";

/** Lets the app open offline. The map's library is left out, since a map needs the network anyway. */
async function addServiceWorker(folder: string): Promise<void> {
	const { warnings } = await generateSW({
		globDirectory: folder,
		globPatterns: ["index.html", "**/*.{js,css,ttf,png}"],
		globIgnores: ["**/mapbox*"],
		dontCacheBustURLsMatching: /[\da-f]{32}/,
		swDest: join(folder, "service-worker.js"),
		navigateFallback: "index.html",
		navigateFallbackDenylist: [/^\/api\//],
		inlineWorkboxRuntime: true,
		clientsClaim: true,
		sourcemap: false,
	});
	if (warnings.length > 0) throw new Error(warnings.join("\n"));
}

function precompress(folder: string): void {
	for (const name of readdirSync(folder, { recursive: true, encoding: "utf8" })) {
		if (!/\.(js|css|ttf)$/.test(name)) continue;
		const file = join(folder, name);
		const content = readFileSync(file);
		writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
		writeFileSync(`${file}.br`, brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
	}
}

export async function buildWeb(folder: string): Promise<void> {
	expo(["export", "--platform", "web", "--output-dir", folder]);
	await addServiceWorker(folder);
	precompress(folder);
}
