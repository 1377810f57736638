import { type Instant, SECOND, toInstant } from "@flight-planner/core/time/units";
import { useEffect, useState } from "react";
import { combineLatest, EMPTY, switchMap, timer } from "@/services/rx";

import { clockSkew$, nowMs } from "@/services/clock";
import { foreground$ } from "@/services/presence";

/** The server's time, ticking while the app is on screen. */
export function useNow(stepMs = 10 * SECOND): Instant {
	const [now, setNow] = useState(nowMs);
	useEffect(() => {
		const ticks = combineLatest([foreground$, clockSkew$])
			.pipe(switchMap(([foreground]) => (foreground ? timer(0, stepMs) : EMPTY)))
			.subscribe(() => setNow(nowMs()));
		return () => ticks.unsubscribe();
	}, [stepMs]);
	return toInstant(now);
}
