import { build } from "tsup";

/** Bundles the server with `core`. The package's `dependencies` stay outside the bundle. */
export async function buildServer(outDir: string): Promise<void> {
	await build({
		entry: { main: "server/cli/main.ts" },
		tsconfig: "server/tsconfig.json",
		outDir,
		format: "esm",
		target: "node20",
		noExternal: [/^@flight-planner\//],
		clean: true,
		config: false,
		silent: true,
	});
}
