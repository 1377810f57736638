import { fromEvent, merge, startWith } from "./rx";

/** In Chromium netinfo listens only to `navigator.connection`, which does not report every return to the network. */
export function watchNetwork(listener: (connected: boolean) => void): () => void {
	const changes = merge(fromEvent(window, "online"), fromEvent(window, "offline"))
		.pipe(startWith(null))
		.subscribe(() => listener(navigator.onLine));
	return () => changes.unsubscribe();
}
