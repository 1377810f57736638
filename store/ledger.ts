import { DEFAULT_SETTINGS } from "@flight-planner/core/account/types";
import { DAY, type Instant, toInstant } from "@flight-planner/core/time/units";

import { nowMs } from "@/services/clock";

import { accountCleared$ } from "./account";
import type { Edit, Saved } from "./edits";
import { persistedStore } from "./persisted";

export type QueuedEdit = Edit & { key: string };

/** What the server last confirmed, and the edits since. They are stored together, so that a crash cannot part them. */
export type Ledger = Saved & {
	queue: QueuedEdit[];
	syncedAt: Instant | null;
	/** Ids of trips made here for a flight that the account already had, and that trip's id. */
	renamed: Record<string, string>;
};

const empty: Ledger = { trips: [], settings: DEFAULT_SETTINGS, queue: [], syncedAt: null, renamed: {} };

const HISTORY_KEPT_MS = 2 * DAY;

/** Android cannot read back an item over 2 MB, so the history of past trips is left to the server. */
function withoutOldHistory(ledger: Ledger): Ledger {
	const since = toInstant(nowMs() - HISTORY_KEPT_MS);
	return {
		...ledger,
		trips: ledger.trips.map((trip) => (trip.flight.schedDep < since ? { ...trip, events: [] } : trip)),
	};
}

export const useLedger = persistedStore({ name: "ledger", initial: empty, trim: withoutOldHistory });

accountCleared$.subscribe(() => useLedger.setState(empty));
