import { combineLatest, distinctUntilChanged, filter, merge } from "@/services/rx";

import { token$, tokenRefused$ } from "@/services/api";
import { clockSkew$ } from "@/services/clock";
import { connected$, foreground$, watchPresence } from "@/services/presence";
import { framesOf, keepSocketOpen } from "@/services/socket";

import { expireSignIn, retireToken, useAccount } from "./account";
import { useLedger } from "./ledger";
import { showNotice } from "./notices";
import { storesLoaded, writeFailed$ } from "./persisted";
import { usePreferences } from "./preferences";
import { submit, syncIfActive } from "./sync";
import { useTripView } from "./trips";
import { applyWording, useWording } from "./wording";

/** Reads what the device has stored. Nothing is shown or routed before this. */
export async function loadStores(): Promise<void> {
	await storesLoaded();
	// iOS keeps the keychain when an app is removed.
	if (!useAccount.getState().user && token$.value) retireToken();
	clockSkew$.next(usePreferences.getState().clockSkewMs);
	await applyWording();
}

/** The server words alerts for the device that the user last opened or changed. */
function shareWording(): void {
	const { language, use24h } = useWording.getState().timeStyle;
	const { settings } = useTripView.getState();
	if (token$.value && useLedger.getState().syncedAt && (settings.locale !== language || settings.use24h !== use24h)) {
		submit({ kind: "settings", patch: { locale: language, use24h } });
	}
}

/** Keeps the stores current while the app is on screen. Returns the way to stop. */
export function keepStoresCurrent(): () => void {
	const opened$ = foreground$.pipe(distinctUntilChanged(), filter(Boolean));
	const stops = [
		watchPresence(),
		keepSocketOpen(),
		usePreferences.subscribe(applyWording),
		useWording.subscribe(shareWording),
		useLedger.subscribe(({ syncedAt }, before) => syncedAt && !before.syncedAt && shareWording()),
	];
	const subscriptions = [
		merge(combineLatest([foreground$, connected$, token$]), framesOf("ready"), framesOf("trips")).subscribe(
			syncIfActive,
		),
		opened$.subscribe(() => applyWording().then(shareWording)),
		tokenRefused$.subscribe(expireSignIn),
		clockSkew$.subscribe((clockSkewMs) => usePreferences.setState({ clockSkewMs })),
		writeFailed$.subscribe(() => showNotice({ tone: "bad", text: useWording.getState().say("common.storageFailed") })),
	];
	return () => {
		stops.forEach((stop) => stop());
		subscriptions.forEach((subscription) => subscription.unsubscribe());
	};
}
