import type { TravelQuery } from "@flight-planner/core/api/travel";
import type { Instant } from "@flight-planner/core/time/units";
import type { Origin, TravelReply } from "@flight-planner/core/travel/types";
import { useEffect, useState } from "react";

import { useLatest } from "@/hooks/useLatest";
import { api, type ApiError, asApiError } from "@/services/api";
import { connected$, foreground$ } from "@/services/presence";
import { sameHome } from "@/store/homes";

export type Estimates = {
	/** For this home. While a new one loads or has failed, it may be for another hour. */
	reply: TravelReply | null;
	loading: boolean;
	error: ApiError | null;
	retry: () => void;
};

export function useEstimates(airport: string, home: Origin | null, arriveBy: Instant): Estimates {
	const [last, setLast] = useState<{ query: TravelQuery; reply: TravelReply }>();
	const [outcome, setOutcome] = useState<{ asked: string; error: ApiError | null }>();
	const [attempt, setAttempt] = useState(0);
	const connected = useLatest(connected$);
	const foreground = useLatest(foreground$);
	const { lat, lon, radiusKm } = home ?? {};
	const asked = JSON.stringify([airport, lat, lon, radiusKm, arriveBy, attempt]);

	useEffect(() => {
		if (lat === undefined || lon === undefined || !foreground || !connected) return;
		const query: TravelQuery = { airport, lat, lon, radiusKm, arriveBy };
		const abort = new AbortController();
		api.post<TravelReply>("/travel", query, { signal: abort.signal }).then(
			(reply) => {
				if (abort.signal.aborted) return;
				setLast({ query, reply });
				setOutcome({ asked, error: null });
			},
			(thrown: unknown) => abort.signal.aborted || setOutcome({ asked, error: asApiError(thrown) }),
		);
		return () => abort.abort();
	}, [airport, lat, lon, radiusKm, arriveBy, asked, foreground, connected]);

	const settled = outcome?.asked === asked;
	return {
		reply: home && last?.query.airport === airport && sameHome(last.query, home) ? last.reply : null,
		loading: home !== null && connected && !settled,
		error: settled ? outcome.error : null,
		retry: () => setAttempt(attempt + 1),
	};
}
