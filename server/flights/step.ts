/* One transaction of an import: match some flight numbers' rows, and store the outcome. */
import { linkLegs } from "@flight-planner/core/flights/evidence";
import { type Listing, listingsOf, type Row } from "@flight-planner/core/flights/listings";
import type { Matching } from "@flight-planner/core/flights/match";
import { looksAlike } from "@flight-planner/core/flights/merge";
import { Plan } from "@flight-planner/core/flights/plan";
import type { SkippedRow } from "@flight-planner/core/flights/record";
import type { FedFlight } from "@flight-planner/core/flights/report";
import { DAY, type Instant, toInstant, toMs } from "@flight-planner/core/time/units";
import { v7 as orderedId } from "uuid";

import type { Context } from "../context";
import type { Db } from "../db/database";
import { among } from "../tracking/bulk";
import { watches } from "../tracking/tables";
import { candidatesFor } from "./candidates";
import { flights } from "./tables";
import { inTurn, write, type Writes } from "./writes";

export type Outcome = "added" | "changed" | "unchanged";

/** What the steps of one import share. */
export type Run = Matching & {
	now: Instant;
	dryRun: boolean;
	seen: Map<string, Outcome>;
	skip: (row: SkippedRow) => void;
};

type Draft = Required<Writes> & { outcomes: [string, Outcome][]; repeated: FedFlight[]; skipped: SkippedRow[] };

/** A timetable does not confirm another source's status. */
const vouchesFor = (flight: FedFlight, source: string): boolean =>
	!flight.live || flight.reports.some((report) => report.source === source && report.live);

function draft(stored: FedFlight[], listings: Listing[], run: Run): Draft {
	const made: Draft = { added: [], changed: [], merged: [], outcomes: [], repeated: [], skipped: [] };
	const plan = new Plan(stored, { ...run, newId: () => orderedId(), skip: (row) => made.skipped.push(row) });
	for (const entry of plan.run(listings)) {
		const { was, flight } = entry;
		let into = entry;
		while (into.mergedInto) into = into.mergedInto;
		if (into !== entry) {
			if (was) made.merged.push({ was, into: into.flight.id });
			continue;
		}
		made.outcomes.push([
			flight.id,
			!was ? "added" : flight === was || looksAlike(was, flight) ? "unchanged" : "changed",
		]);
		const vouches = vouchesFor(flight, run.source);
		if (flight === was) {
			if (vouches) made.repeated.push(flight);
			continue;
		}
		if (vouches) flight.lastPolledAt = run.now;
		if (was) made.changed.push({ was, flight });
		else made.added.push(flight);
	}
	return made;
}

/**
 * Notes the time on flights that were only repeated, where it matters: a traveller sees it on a tracked flight, and it
 * keeps a past flight from being pruned.
 */
async function confirm(tx: Db, repeated: FedFlight[], now: Instant): Promise<void> {
	if (repeated.length === 0) return;
	const yesterday = toInstant(toMs(now) - DAY);
	const ageing = repeated.filter(({ date, lastPolledAt }) => date < yesterday && (lastPolledAt ?? "") < yesterday);
	const idsOf = (list: FedFlight[]) => list.map(({ id }) => id);
	const tracked = await tx
		.select({ id: watches.flightId })
		.from(watches)
		.where(among(watches.flightId, idsOf(repeated)));
	const ids = [...idsOf(ageing), ...tracked.map(({ id }) => id)];
	if (ids.length > 0) await tx.update(flights).set({ lastPolledAt: now }).where(among(flights.id, ids));
}

export async function storeStep(ctx: Context, rows: Row[], run: Run): Promise<void> {
	const listings = listingsOf(rows, run.places, run.skip);
	linkLegs(listings.map(({ record }) => record));
	const made = await inTurn(ctx, async (tx) => {
		const made = draft(await candidatesFor(tx, listings, run), listings, run);
		if (!run.dryRun) {
			await write(ctx, tx, made);
			await confirm(tx, made.repeated, run.now);
		}
		return made;
	});
	made.skipped.forEach(run.skip);
	for (const { was } of made.merged) run.seen.delete(was.id);
	for (const [id, outcome] of made.outcomes)
		if ((run.seen.get(id) ?? "unchanged") === "unchanged") run.seen.set(id, outcome);
}
