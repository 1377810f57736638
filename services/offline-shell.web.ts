import { SECOND } from "@flight-planner/core/time/units";

/** Stores the app's code in the browser, once the first screen has had the network to itself. Needs HTTPS or localhost. */
export function prepareForOffline(): void {
	if (__DEV__ || !("serviceWorker" in navigator)) return;
	setTimeout(() => navigator.serviceWorker.register("/service-worker.js").catch(() => undefined), SECOND);
}
