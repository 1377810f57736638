import type { Settings } from "@flight-planner/core/account/types";
import { toInstant } from "@flight-planner/core/time/units";
import type { Trip } from "@flight-planner/core/trips/types";

import { explain } from "@/i18n/phrases";
import { api, asApiError, request, token$ } from "@/services/api";
import { backoffMs } from "@/services/backoff";
import { nowMs } from "@/services/clock";
import { newId } from "@/services/ids";
import { connected$, foreground$ } from "@/services/presence";

import { revokeRetiredTokens } from "./account";
import { applyEdit, type Edit, requestOf } from "./edits";
import { type Ledger, type QueuedEdit, useLedger } from "./ledger";
import { showNotice } from "./notices";
import { oneAtATime } from "./one-at-a-time";
import { useWording } from "./wording";

const concerns = (edit: Edit, tripId: string) => edit.kind !== "settings" && edit.tripId === tripId;

function accepted(ledger: Ledger, edit: QueuedEdit, reply: unknown): Partial<Ledger> {
	const queue = ledger.queue.filter(({ key }) => key !== edit.key);
	if (edit.kind === "settings" || edit.kind === "deleteTrip" || edit.kind === "planLeave")
		return { ...applyEdit(ledger, edit), queue };
	// A repeated edit has no answer once its trip was deleted on another device.
	if (!reply) return { queue };
	const trip = reply as Trip;
	return {
		trips: [...ledger.trips.filter(({ id }) => id !== trip.id), trip],
		queue: queue.map((later) => (concerns(later, edit.tripId) ? { ...later, tripId: trip.id } : later)),
		renamed: trip.id === edit.tripId ? ledger.renamed : { ...ledger.renamed, [edit.tripId]: trip.id },
	};
}

/** A trip that was refused takes its later edits with it. */
const refused = ({ queue }: Ledger, edit: QueuedEdit): Partial<Ledger> => ({
	queue: queue.filter((other) => other.key !== edit.key && !(edit.kind === "addTrip" && concerns(other, edit.tripId))),
});

async function send(edit: QueuedEdit): Promise<(ledger: Ledger) => Partial<Ledger>> {
	try {
		const { data } = await request({ ...requestOf(edit), headers: { "Idempotency-Key": edit.key } });
		return (ledger) => accepted(ledger, edit, data);
	} catch (thrown) {
		const error = asApiError(thrown);
		if (!error.final) throw error;
		if (edit.kind === "deleteTrip" && error.status === 404) return (ledger) => accepted(ledger, edit, null);
		const { say } = useWording.getState();
		showNotice({ tone: "bad", text: say("common.undone", { reason: explain(say, error) }) });
		return (ledger) => refused(ledger, edit);
	}
}

/** Keeps the old object where nothing in it changed. */
const reuse = <Value>(fresh: Value, old: Value | undefined): Value =>
	old && JSON.stringify(old) === JSON.stringify(fresh) ? old : fresh;

async function fetchSaved(): Promise<(ledger: Ledger) => Partial<Ledger>> {
	const { trips, settings } = await api.get<{ trips: Trip[]; settings: Settings }>("/trips");
	return (ledger) => {
		const old = new Map(ledger.trips.map((trip) => [trip.id, trip]));
		return {
			trips: trips.map((trip) => reuse(trip, old.get(trip.id))),
			settings: reuse(settings, ledger.settings),
			syncedAt: toInstant(nowMs()),
		};
	};
}

/** Sends the queue in order, then fetches. The fetch also follows a failed edit, which must not hold back a flight's news. */
async function exchange(): Promise<void> {
	const token = token$.value;
	const signedIn = () => token !== null && token === token$.value;
	const record = (change: (ledger: Ledger) => Partial<Ledger>) => signedIn() && useLedger.setState(change);
	try {
		await revokeRetiredTokens();
		for (let edit; signedIn() && (edit = useLedger.getState().queue[0]);) record(await send(edit));
	} finally {
		if (signedIn()) record(await fetchSaved());
	}
}

let failures = 0;
let retry: ReturnType<typeof setTimeout> | undefined;

/**
 * Sends the queued edits and fetches the trips. Runs never overlap, so an old answer cannot overwrite a newer edit.
 * Resolves to whether it worked, and tries again by itself while the app is on screen.
 */
export const sync = oneAtATime(async (): Promise<boolean> => {
	clearTimeout(retry);
	try {
		await exchange();
		failures = 0;
	} catch {
		retry = setTimeout(syncIfActive, backoffMs(++failures));
	}
	return failures === 0;
});

export function syncIfActive(): void {
	if (foreground$.value && connected$.value) void sync();
}

/** Applies an edit at once and queues it for the server. */
export function submit(edit: Edit): void {
	useLedger.setState(({ queue }) => ({ queue: [...queue, { ...edit, key: newId() }] }));
	syncIfActive();
}
