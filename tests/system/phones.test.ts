import { expect, test } from "vitest";

import { expo } from "../../scripts/build/expo";
import { phoneBundleMb } from "./sizes";

// A guard against growth. The goal of 5.95 MB is not met: see docs/performance.md.
test.each(["ios", "android"])("the %s bundle builds, and stays under 6.25 MB", (platform) => {
	expect(phoneBundleMb(platform)).toBeGreaterThan(1);
	expect(phoneBundleMb(platform)).toBeLessThan(6.25);
});

test("the native configuration asks only for the permissions in use", () => {
	const { ios, android } = JSON.parse(expo(["config", "--type", "introspect", "--json"]))._internal.modResults;
	expect(
		Object.keys(ios.infoPlist)
			.filter((key) => key.endsWith("UsageDescription"))
			.sort(),
	).toEqual([
		"NSCalendarsFullAccessUsageDescription",
		"NSCalendarsUsageDescription",
		"NSLocationWhenInUseUsageDescription",
	]);
	// expo-task-manager, which runs the task for a silent push, always declares `fetch`. No task is registered for it.
	expect(ios.infoPlist.UIBackgroundModes).toEqual(["fetch", "remote-notification"]);

	const asked = android.manifest.manifest["uses-permission"].filter(({ $ }) => $["tools:node"] !== "remove");
	expect(asked.map(({ $ }) => $["android:name"].split(".").at(-1)).sort()).toEqual([
		"ACCESS_COARSE_LOCATION",
		"ACCESS_FINE_LOCATION",
		"INTERNET",
		"SCHEDULE_EXACT_ALARM",
		"VIBRATE",
	]);
});
