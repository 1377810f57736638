import { reviewIsDue } from "@flight-planner/core/account/review";
import { toInstant } from "@flight-planner/core/time/units";
import * as StoreReview from "expo-store-review";
import { useEffect } from "react";

import { nowMs } from "@/services/clock";
import { foreground$ } from "@/services/presence";
import { useLedger } from "@/store/ledger";
import { submit } from "@/store/sync";
import { useTripView } from "@/store/trips";

async function askIfDue(): Promise<void> {
	if (!(await StoreReview.isAvailableAsync())) return;
	const { trips, settings } = useTripView.getState();
	if (!foreground$.value || !reviewIsDue(trips, settings.reviewPromptShownAt, nowMs())) return;
	submit({ kind: "settings", patch: { reviewPromptShownAt: toInstant(nowMs()) } });
	await StoreReview.requestReview();
}

/** Decides on fresh settings only, so that a second phone does not ask again. */
export function ReviewWatcher() {
	useEffect(
		() =>
			useLedger.subscribe(({ syncedAt }, before) => syncedAt !== before.syncedAt && askIfDue().catch(() => undefined)),
		[],
	);
	return null;
}
