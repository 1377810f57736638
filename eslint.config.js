const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const typescript = require("typescript-eslint");

/** The app's folders. Each imports only from those after it. */
const LAYERS = ["app", "features", "components", "hooks", "store", "services", "i18n", "constants"];
const TESTS = ["**/*.test.*", "tests/**", "**/testing/**", "bench/**"];

const zones = [
	...LAYERS.map((layer, index) => ({ target: layer, from: [...LAYERS.slice(0, index), "server", "tests"] })),
	{ target: "server", from: LAYERS },
	{ target: "core", from: [...LAYERS, "server"] },
];

module.exports = defineConfig(
	{ ignores: ["dist", ".expo", ".data", "ios", "android", "test-results", "expo-env.d.ts"] },
	expo,
	{
		files: ["**/*.{ts,tsx}"],
		settings: { "import/resolver": { typescript: true } },
		rules: {
			...Object.assign({}, ...typescript.configs.strict.map(({ rules }) => rules)),
			"@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
			"@typescript-eslint/no-invalid-void-type": "off",
			// The compiler checks these, and they are slow.
			"import/namespace": "off",
			"import/no-named-as-default": "off",
			"import/no-named-as-default-member": "off",
		},
	},
	{ files: ["**/*.{ts,tsx}"], ignores: TESTS, rules: { "import/no-restricted-paths": ["error", { zones }] } },
	{
		files: LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`),
		ignores: TESTS,
		rules: {
			"@typescript-eslint/no-restricted-imports": [
				"error",
				{
					patterns: [
						{
							regex: "^(zod|@flight-planner/core/api/(?!socket).*)$",
							allowTypeImports: true,
							message: "Schemas would bring zod into the app's bundle.",
						},
						{ regex: "^rxjs$", message: "Its index brings all of rxjs into the bundle. Use services/rx." },
						{ regex: "^@expo/vector-icons$", message: "The barrel brings every icon set into the bundle." },
					],
				},
			],
		},
	},
	{ files: TESTS, rules: { "@typescript-eslint/no-require-imports": "off" } },
);
