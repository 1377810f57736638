import { SECOND } from "@flight-planner/core/time/units";

import type { Context } from "../../context";
import { markSource } from "../../flights/sources";
import { Refusal } from "../../http/refusal";
import { withSpooled } from "../files";
import { importFile } from "../import";
import { type Claim, CLAIM_SECONDS, claimIfDue, enrol, type Outcome, release, renew } from "./claims";
import { download } from "./download";
import type { Source } from "./feeds-file";

const FIRST_RETRY_SECONDS = 60;
const MAX_BACKOFF_SECONDS = 300;
const MAX_RETRY_AFTER_SECONDS = 86_400;
const MAX_CHECK_PAUSE_MS = 2 * SECOND;

/** The wait after `failures` failed fetches in a row. */
export function backoffSeconds(intervalSeconds: number, failures: number, retryAfterSeconds = 0): number {
	const doubled = Math.min(intervalSeconds, FIRST_RETRY_SECONDS) * 2 ** (failures - 1);
	return Math.max(Math.min(doubled, MAX_BACKOFF_SECONDS), Math.min(retryAfterSeconds, MAX_RETRY_AFTER_SECONDS));
}

async function fetchAndStore(ctx: Context, source: Source, claim: Claim, stopping: AbortSignal): Promise<Outcome> {
	// By hand, as AbortSignal.any on Node 20 lets a time-out be collected before it fires.
	const limit = new AbortController();
	const stop = () => limit.abort();
	const timer = setTimeout(() => limit.abort(new DOMException("", "TimeoutError")), source.timeoutSeconds * SECOND);
	stopping.addEventListener("abort", stop);
	try {
		stopping.throwIfAborted();
		const fresh = await download(source, claim, limit.signal);
		if (!fresh) {
			await markSource(ctx, claim.source, null);
			return {};
		}
		const options = { ...source.options, polled: true, signal: stopping };
		const { skipped, skippedCount } = await withSpooled(fresh.bytes, (path) => importFile(ctx, path, options));
		if (skippedCount > 0) ctx.log.info({ source: claim.source, skippedCount, first: skipped[0] }, "Rows were skipped");
		return { etag: fresh.etag, lastModified: fresh.lastModified };
	} finally {
		clearTimeout(timer);
		stopping.removeEventListener("abort", stop);
	}
}

async function pollIfDue(ctx: Context, source: Source, stopping: AbortSignal): Promise<void> {
	const { db, log, chores } = ctx;
	const claim = stopping.aborted ? undefined : await claimIfDue(db, source.options.source);
	if (!claim) return;
	const started = performance.now();
	const renewing = setInterval(() => chores.run("feed claim", () => renew(db, claim)), (CLAIM_SECONDS / 3) * SECOND);
	try {
		const validators = await fetchAndStore(ctx, source, claim, stopping);
		const spent = (performance.now() - started) / SECOND;
		await release(db, claim, Math.max(0, source.intervalSeconds - spent), { ...validators, failures: 0 });
	} catch (error) {
		if (stopping.aborted) return await release(db, claim, 0);
		const refusal = error instanceof Refusal ? error : undefined;
		const problem = refusal?.message ?? "The flights could not be stored. See the server's log.";
		if (!refusal) log.error({ err: error, source: claim.source }, "A feed's flights could not be stored");
		else if (claim.failures === 0) log.warn({ source: claim.source, problem }, "A feed is unavailable");
		const failures = claim.failures + 1;
		await markSource(ctx, claim.source, problem);
		await release(db, claim, backoffSeconds(source.intervalSeconds, failures, refusal?.retryAfterSeconds), {
			failures,
		});
	} finally {
		clearInterval(renewing);
	}
}

/** Each source has a loop of its own, so one that hangs holds up no other. */
export async function startPolling(ctx: Context, sources: Source[], stopping: AbortSignal): Promise<void> {
	for (const source of sources) {
		await enrol(ctx.db, source);
		const poll = () => pollIfDue(ctx, source, stopping);
		const pauseMs = Math.min(MAX_CHECK_PAUSE_MS, (source.intervalSeconds * SECOND) / 5);
		void ctx.chores.run("feed", poll).then(() => ctx.chores.every("feed", pauseMs, poll));
	}
}
