import { AppState } from "react-native";
import { BehaviorSubject } from "./rx";

import { watchNetwork } from "./network";

/** The device has a network. */
export const connected$ = new BehaviorSubject(true);
/** The server answered the last call, or accepted the socket. */
export const reachable$ = new BehaviorSubject(true);
/** The app is on screen. While it is not, it makes no requests. */
export const foreground$ = new BehaviorSubject(AppState.currentState !== "background");

/** Keeps `connected$` and `foreground$` current. Returns the way to stop. */
export function watchPresence(): () => void {
	const stopNetwork = watchNetwork((connected) => connected$.next(connected));
	const appState = AppState.addEventListener("change", (state) => foreground$.next(state !== "background"));
	return () => {
		stopNetwork();
		appState.remove();
	};
}
