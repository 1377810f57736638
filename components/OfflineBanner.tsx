import { formatClock, formatDate } from "@flight-planner/core/time/display";
import type { Instant } from "@flight-planner/core/time/units";
import { localDateOf } from "@flight-planner/core/time/zones";

import { useNow } from "@/hooks/useNow";
import { useOffline } from "@/hooks/useOffline";
import { useWords } from "@/hooks/useWords";
import { deviceZone } from "@/services/device-locale";
import { useLedger } from "@/store/ledger";

import { Banner } from "./Banner";

/** Shows only while offline. `updatedAt` is the age of what the screen shows; left out, that of the trips. */
export function OfflineBanner({ updatedAt }: { updatedAt?: Instant | null }) {
	const { say, timeStyle } = useWords();
	const now = useNow();
	const offline = useOffline();
	const syncedAt = useLedger((ledger) => ledger.syncedAt);
	const count = useLedger((ledger) => ledger.queue.length);
	if (!offline) return null;

	const describe = (since: Instant) => {
		const zone = deviceZone();
		const date = localDateOf(since, zone);
		const clock = formatClock(since, zone, timeStyle);
		return say("common.offlineSince", {
			time: date === localDateOf(now, zone) ? clock : `${formatDate(date, timeStyle)}, ${clock}`,
		});
	};
	const since = updatedAt === undefined ? syncedAt : updatedAt;
	return (
		<Banner
			tone="late"
			icon="cloud-offline-outline"
			text={since ? describe(since) : say("common.offline")}
			hint={count > 0 ? say("common.waitingEdits", { count }) : undefined}
		/>
	);
}
