import { defineConfig } from "vitest/config";

const slow = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
	test: {
		projects: [
			{
				test: {
					name: "core",
					include: ["{core,scripts}/**/*.test.ts"],
					exclude: ["**/*.real.test.ts", "**/node_modules/**"],
					...slow,
				},
			},
			{
				test: {
					name: "server",
					include: ["server/**/*.test.ts"],
					exclude: ["**/*.real.test.ts", "**/node_modules/**"],
					...slow,
				},
			},
			// These read the folder that REAL_DATA_DIR names.
			{ test: { name: "real", include: ["{core,server,scripts}/**/*.real.test.ts"], ...slow, testTimeout: 900_000 } },
			// These start processes and a PostgreSQL of their own.
			{
				test: {
					name: "system",
					include: ["tests/system/**/*.test.ts"],
					...slow,
					testTimeout: 900_000,
					fileParallelism: false,
				},
			},
		],
	},
});
