import { DEFAULT_SETTINGS } from "@flight-planner/core/account/types";
import type { Instant } from "@flight-planner/core/time/units";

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

export const useLedger = persistedStore({ name: "ledger", initial: empty });

accountCleared$.subscribe(() => useLedger.setState(empty));
