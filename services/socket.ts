import type { ClientFrame, ServerFrame } from "@flight-planner/core/api/socket";
import { SECOND } from "@flight-planner/core/time/units";
import {
	BehaviorSubject,
	combineLatest,
	distinctUntilChanged,
	EMPTY,
	filter,
	map,
	Observable,
	retry,
	Subject,
	switchMap,
	timeout,
	timer,
} from "./rx";

import { token$ } from "./api";
import { backoffMs } from "./backoff";
import { connected$, foreground$, reachable$ } from "./presence";
import { serverAddress } from "./server-address";

const PING_MS = 25 * SECOND;
/** A socket that answers no ping is dead, though the system may not say so for minutes. */
const SILENCE_MS = PING_MS + 10 * SECOND;

const frames$ = new Subject<ServerFrame>();
let ready: WebSocket | null = null;

/** True from the server's `ready` until the socket drops. Each turn to true is the cue to catch up. */
export const socketReady$ = new BehaviorSubject(false);

export function framesOf<Type extends ServerFrame["type"]>(type: Type): Observable<ServerFrame & { type: Type }> {
	return frames$.pipe(filter((frame): frame is ServerFrame & { type: Type } => frame.type === type));
}

/** Does nothing while the socket is down: send again when `socketReady$` turns true. */
export function sendFrame(frame: ClientFrame): void {
	ready?.send(JSON.stringify(frame));
}

function connection(token: string | null): Observable<ServerFrame> {
	return new Observable((subscriber) => {
		const socket = new WebSocket(`${serverAddress().replace(/^http/, "ws")}/api/socket`);
		const pings = setInterval(() => sendFrame({ type: "ping" }), PING_MS);
		socket.onopen = () => socket.send(JSON.stringify({ type: "hello", token } satisfies ClientFrame));
		socket.onclose = socket.onerror = () => subscriber.error(new Error("The socket closed"));
		socket.onmessage = ({ data }) => {
			if (subscriber.closed) return;
			const frame = JSON.parse(data) as ServerFrame;
			if (frame.type === "ready") {
				ready = socket;
				reachable$.next(true);
				socketReady$.next(true);
			}
			subscriber.next(frame);
		};
		return () => {
			clearInterval(pings);
			socket.close();
			if (ready !== socket) return;
			ready = null;
			socketReady$.next(false);
		};
	});
}

function waitToReconnect(_error: unknown, attempt: number) {
	if (attempt > 2) reachable$.next(false);
	return timer(backoffMs(attempt));
}

/** Holds one socket open while the app is on screen and has a network. Returns the way to stop. */
export function keepSocketOpen(): () => void {
	const subscription = combineLatest([foreground$, connected$, token$])
		.pipe(
			map(([foreground, connected, token]) => (foreground && connected ? token : undefined)),
			distinctUntilChanged(),
			switchMap((token) =>
				token === undefined
					? EMPTY
					: connection(token).pipe(timeout(SILENCE_MS), retry({ delay: waitToReconnect, resetOnSuccess: true })),
			),
		)
		.subscribe((frame) => frames$.next(frame));
	return () => subscription.unsubscribe();
}
