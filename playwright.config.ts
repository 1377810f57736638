import { defineConfig } from "@playwright/test";

import { launchOptions } from "./scripts/chromium";

export default defineConfig({
	testDir: "tests/browser",
	outputDir: process.env.BROWSER_RESULTS_DIR ?? "test-results",
	timeout: 120_000,
	expect: { timeout: 20_000 },
	workers: 2,
	// A test that needs its second try is listed as flaky.
	retries: process.env.CI ? 2 : 0,
	reporter: "list",
	use: {
		launchOptions,
		viewport: { width: 390, height: 844 },
		locale: "en-GB",
		// Far from the airports under test, so that a time shown in the device's zone is noticed.
		timezoneId: "America/Los_Angeles",
		serviceWorkers: "block",
		actionTimeout: 20_000,
		screenshot: "only-on-failure",
	},
});
