import { type Href, router } from "expo-router";

import { useTokens } from "@/store/account";

export const useSignedIn = (): boolean => useTokens(({ token }) => token !== null);

/** Opens Welcome over the current screen. After signing in the user goes on to `next`, or else comes back. */
export function askToSignIn(next?: Href & string): void {
	router.push({ pathname: "/welcome", params: { next: next ?? "back" } });
}
