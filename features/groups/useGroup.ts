import type { Group } from "@flight-planner/core/groups/types";
import { useEffect } from "react";
import { defer, EMPTY, filter, merge, retry, switchMap, tap, timer } from "@/services/rx";

import { asApiError } from "@/services/api";
import { backoffMs } from "@/services/backoff";
import { framesOf, socketReady$ } from "@/services/socket";
import { catchUp, forgetChannel } from "@/store/chat";
import { refreshGroup, useGroups } from "@/store/groups";

/** A group as last seen, kept current together with its chat for as long as the socket is up. */
export function useGroup(id: string): Group | undefined {
	useEffect(() => {
		const changes$ = framesOf("member").pipe(
			filter(({ groupId }) => groupId === id),
			tap(() => forgetChannel(id)),
		);
		const fetch$ = defer(() => Promise.all([refreshGroup(id), catchUp(id)])).pipe(
			retry({ delay: (error, attempt) => (asApiError(error).final ? EMPTY : timer(backoffMs(attempt))) }),
		);
		const updates = merge(socketReady$, changes$)
			.pipe(switchMap((cause) => (cause ? fetch$ : EMPTY)))
			.subscribe();
		return () => updates.unsubscribe();
	}, [id]);
	return useGroups(({ groups }) => groups[id]);
}
