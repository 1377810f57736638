import { SECOND } from "@flight-planner/core/time/units";
import { combineLatest, distinctUntilChanged, EMPTY, map, Observable, switchMap, timer } from "@/services/rx";

import { explain } from "@/i18n/phrases";
import { newId } from "@/services/ids";
import { framesOf, sendFrame, socketReady$ } from "@/services/socket";

import { receiveMessage, type Unsent, useStoredChat } from "./chat";
import { useWording } from "./wording";

const RESEND_MS = 10 * SECOND;
const PASSING_REFUSALS = ["rate_limited", "unauthorized"];

export function sendMessage(channelId: string, text: string): void {
	useStoredChat.setState(({ unsent }) => ({ unsent: [...unsent, { clientId: newId(), channelId, text }] }));
}

const nextUnsent$ = new Observable<Unsent[]>((subscriber) => {
	subscriber.next(useStoredChat.getState().unsent);
	return useStoredChat.subscribe(({ unsent }) => subscriber.next(unsent));
}).pipe(
	map((unsent) => unsent.find(({ refusal }) => !refusal)),
	distinctUntilChanged(),
);

/**
 * Receives messages, and sends the unsent ones in order. Each is repeated until it comes back, and the server stores
 * it once by its `clientId`. Returns the way to stop.
 */
export function keepChatFlowing(): () => void {
	const subscriptions = [
		combineLatest([nextUnsent$, socketReady$])
			.pipe(switchMap(([next, ready]) => (next && ready ? timer(0, RESEND_MS).pipe(map(() => next)) : EMPTY)))
			.subscribe((next) => sendFrame({ type: "message", ...next })),
		// A fetch that fails here is made up for by the next message or reconnection.
		framesOf("message").subscribe(({ type, ...message }) => receiveMessage(message).catch(() => undefined)),
		framesOf("refused").subscribe((refused) => {
			if (PASSING_REFUSALS.includes(refused.code)) return;
			const refusal = explain(useWording.getState().say, refused);
			useStoredChat.setState(({ unsent }) => ({
				unsent: unsent.map((message) => (message.clientId === refused.clientId ? { ...message, refusal } : message)),
			}));
		}),
	];
	return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
}
