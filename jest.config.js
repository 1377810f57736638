const project = (platform) => {
	const preset = require(`jest-expo/${platform}/jest-preset`);
	return {
		preset: `jest-expo/${platform}`,
		displayName: platform,
		roots: ["app", "features", "components", "hooks", "store", "services", "i18n", "constants", "tests/app"],
		testMatch: ["**/*.test.ts?(x)"],
		// The app talks to the stand-in server over real HTTP.
		moduleNameMapper: {
			"^@/(.*)$": "<rootDir>/$1",
			"^axios$": "<rootDir>/node_modules/axios/dist/node/axios.cjs",
			"^ws$": "<rootDir>/node_modules/ws/index.js",
		},
		transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
			pattern.replace("(?!(", "(?!(@shopify|nanoid|"),
		),
		setupFilesAfterEnv: ["<rootDir>/tests/app/setup.ts"],
	};
};

module.exports = { projects: ["ios", "android"].map(project), testTimeout: 300_000 };
