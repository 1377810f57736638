import { connected$, reachable$ } from "@/services/presence";

import { useLatest } from "./useLatest";

/** There is no network, or the server does not answer. */
export function useOffline(): boolean {
	const connected = useLatest(connected$);
	const reachable = useLatest(reachable$);
	return !connected || !reachable;
}
