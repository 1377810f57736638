import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { useSignedIn } from "@/hooks/useSignedIn";
import { usePreferences } from "@/store/preferences";

/** Sends a newcomer to Welcome. Only the home screen has it, so that a shared board or invite opens at once. */
export function WelcomeGate({ children }: { children: ReactNode }) {
	const signedIn = useSignedIn();
	const skipped = usePreferences((state) => state.skippedWelcome);
	return signedIn || skipped ? children : <Redirect href="/welcome" />;
}
