import type { Language } from "@flight-planner/core/words/languages";

import { persistedStore } from "./persisted";

export type Appearance = "system" | "light" | "dark";

/** This device's choices, which hold without an account too. Null follows the device's own setting. */
export type Preferences = {
	appearance: Appearance;
	language: Language | null;
	use24h: boolean | null;
	/** The user chose to browse without signing in. */
	skippedWelcome: boolean;
	clockSkewMs: number;
};

export const usePreferences = persistedStore<Preferences>({
	name: "preferences",
	initial: { appearance: "system", language: null, use24h: null, skippedWelcome: false, clockSkewMs: 0 },
});
