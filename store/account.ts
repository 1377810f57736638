import type { SignedIn, User } from "@flight-planner/core/account/types";
import { Subject } from "@/services/rx";

import { api, token$ } from "@/services/api";
import { vault } from "@/services/vault";

import { persistedStore } from "./persisted";
import { usePreferences } from "./preferences";

/** A user without a token is one whose sign-in expired: their trips stay readable. */
export const useAccount = persistedStore<{ user: User | null }>({ name: "account", initial: { user: null } });

/** `retired` holds tokens whose sign-out, and with it their push token's removal, has yet to reach the server. */
export const useTokens = persistedStore<{ token: string | null; retired: string[] }>({
	name: "tokens",
	initial: { token: null, retired: [] },
	storage: vault,
});
useTokens.subscribe(({ token }) => token !== token$.value && token$.next(token));

/** The user signed out or another signed in. Every store with personal data empties itself on this. */
export const accountCleared$ = new Subject<void>();

export async function revokeRetiredTokens(): Promise<void> {
	for (const token of useTokens.getState().retired) {
		await api.post("/auth/sign-out", {}, { headers: { Authorization: `Bearer ${token}` } });
		useTokens.setState(({ retired }) => ({ retired: retired.filter((other) => other !== token) }));
	}
}

export function retireToken(): void {
	useTokens.setState(({ token, retired }) => ({ token: null, retired: token ? [...retired, token] : retired }));
}

export function signOut(): void {
	retireToken();
	useAccount.setState({ user: null });
	accountCleared$.next();
}

export function adoptSignIn({ token, user }: SignedIn): void {
	const previous = useAccount.getState().user;
	if (previous && previous.id !== user.id) signOut();
	retireToken();
	useAccount.setState({ user });
	useTokens.setState({ token });
}

/** The token has expired or was refused. Trips, queued edits and reminders stay. */
export function expireSignIn(): void {
	usePreferences.setState({ skippedWelcome: false });
	useTokens.setState({ token: null });
}
