import {
	combineLatest,
	defer,
	distinctUntilChanged,
	EMPTY,
	filter,
	map,
	merge,
	retry,
	switchMap,
	timer,
} from "@/services/rx";

import { api, token$ } from "@/services/api";
import { backoffMs } from "@/services/backoff";
import { clockSkew$ } from "@/services/clock";
import { notifier } from "@/services/notifier";
import { connected$, foreground$ } from "@/services/presence";
import { pushChannel } from "@/services/push";
import { framesOf } from "@/services/socket";

import { accountCleared$ } from "./account";
import { addAlert, refreshAlerts, useAlerts } from "./alerts";
import { showNotice } from "./notices";
import { askForPermission, permission$ } from "./notification-permission";
import { confirmReminders, distrustReminders, rebuildReminders } from "./reminders";
import { loadStores } from "./start";
import { sync, syncIfActive } from "./sync";
import { tripAdded$ } from "./track";
import { useTripView } from "./trips";
import { useWording } from "./wording";

const active = () => foreground$.value && connected$.value;

let registered: string | null = null;

async function registerPush(signIn: string): Promise<void> {
	const device = await pushChannel.register();
	const pair = `${signIn} ${device?.token}`;
	if (!device || pair === registered || signIn !== token$.value || !active()) return;
	await api.post("/push-tokens", device);
	registered = pair;
}

/** The system may replace a push token, so it is read again each time the app comes back. */
const registrations$ = combineLatest([token$, permission$, foreground$, connected$]).pipe(
	map(([signIn, permission]) => (permission === "granted" && active() ? signIn : null)),
	distinctUntilChanged(),
	switchMap((signIn) =>
		signIn
			? defer(() => registerPush(signIn)).pipe(retry({ delay: (_error, attempt) => timer(backoffMs(attempt)) }))
			: EMPTY,
	),
);

async function updateReminders(): Promise<void> {
	await rebuildReminders();
	if (active()) await confirmReminders();
}

function updateAlerts(): void {
	if (active()) void refreshAlerts();
}

/** A push woke the app. This is the only work that it does off screen. */
export async function answerPush(): Promise<boolean> {
	await loadStores();
	const synced = await sync();
	await rebuildReminders();
	await confirmReminders();
	return synced;
}

/** Keeps alerts, reminders and the push token current. Returns the way to stop. */
export function keepNotificationsCurrent(openTrip: (tripId: string) => void): () => void {
	const announce = (tone: "accent" | "bad", { title, body, tripId }: { title: string; body: string; tripId: string }) =>
		showNotice({ tone, text: `${title}\n${body}`, onPress: () => openTrip(tripId) });

	const stops = [
		useTripView.subscribe(updateReminders),
		useWording.subscribe(updateReminders),
		useAlerts.subscribe(({ readUpTo }, before) => readUpTo && readUpTo !== before.readUpTo && updateAlerts()),
		pushChannel.onOpen(openTrip),
		pushChannel.onMessage(() => {
			syncIfActive();
			updateAlerts();
		}),
		// This tone stays until it is dismissed, as a reminder must.
		notifier.onRing((reminder) => announce("bad", reminder)),
	];
	const subscriptions = [
		registrations$.subscribe(),
		foreground$.pipe(distinctUntilChanged(), filter(Boolean)).subscribe(distrustReminders),
		combineLatest([foreground$, clockSkew$, permission$]).subscribe(updateReminders),
		framesOf("alert").subscribe(({ alert }) => {
			addAlert(alert);
			announce(alert.kind === "cancel" || alert.kind === "leave" ? "bad" : "accent", alert);
		}),
		merge(combineLatest([foreground$, connected$, token$]), framesOf("ready"), framesOf("alert")).subscribe(
			updateAlerts,
		),
		// Having just added a flight, the user knows what the question is for.
		tripAdded$.subscribe(() => askForPermission().catch(() => undefined)),
		accountCleared$.subscribe(() => notifier.dismissAll().catch(() => undefined)),
	];
	return () => {
		stops.forEach((stop) => stop());
		subscriptions.forEach((subscription) => subscription.unsubscribe());
	};
}
