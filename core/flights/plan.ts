/* Works out what an import does to the stored flights, without touching them. */
import type { Listing } from "./listings";
import { type Matching, matchCost, numbersOf, twinGap } from "./match";
import { absorb, blankFlight, mergeRecord } from "./merge";
import { compactNumber, displayNumber } from "./numbers";
import type { FlightRecord, SkippedRow } from "./record";
import { type FedFlight, operatingNumbers, reportBy, voiceOf } from "./report";
import { type Entry, Shelf } from "./shelf";
import { dayOfDate, isTimed } from "./timing";

/** Keeps matching linear, and is far above what any shuttle flies. */
export const MAX_DAILY_FLIGHTS = 96;

export type Planning = Matching & { newId: () => string; skip: (row: SkippedRow) => void };
type Pair = { listing: Listing; entry: Entry; cost: number };

export class Plan {
	private readonly shelf: Shelf;

	constructor(
		stored: FedFlight[],
		private readonly planning: Planning,
	) {
		this.shelf = new Shelf(planning.places);
		for (const flight of stored) this.shelf.add(flight, flight);
	}

	/** The flights that the listings are about, and those that proved to be one of them. */
	run(listings: Listing[]): Entry[] {
		// The likeliest pairs go first, so that a number's second flight of a day cannot pass as a retiming of its first.
		const pairs = this.shelf.entries.length > 0 ? listings.flatMap((listing) => this.pairsOf(listing)) : [];
		const placed = new Set<Listing>();
		for (const pair of pairs.sort((a, b) => a.cost - b.cost)) {
			if (placed.has(pair.listing) || this.isTaken(pair.entry, pair.listing.record)) continue;
			placed.add(pair.listing);
			this.apply(pair.listing, pair.entry);
		}
		for (const listing of listings) if (!placed.has(listing)) this.place(listing);
		for (const entry of this.shelf.entries) if (entry.flight !== entry.was) this.foldTwins(entry);
		return this.shelf.entries.filter(({ claims, mergedInto }) => claims.length > 0 || mergedInto);
	}

	/** A key may lead a row without a departure time to a report that has one. */
	private voiceOn({ flight }: Entry, record: FlightRecord): string {
		const own = record.schedDep ? undefined : reportBy(flight, this.planning.source, record);
		return voiceOf(own ?? record);
	}

	private isTaken(entry: Entry, record: FlightRecord): boolean {
		return entry.claims.length > 0 && entry.claims.includes(this.voiceOn(entry, record));
	}

	/** The flights that a listing may be about, leaving out those that another row of its number has taken. */
	private pairsOf(listing: Listing): Pair[] {
		const { record, day } = listing;

		const pairs: Pair[] = [];
		for (const entry of this.shelf.around(numbersOf(record), record.depAirportId, day, record.sourceKey)) {
			const cost = this.isTaken(entry, record) ? Infinity : matchCost(record, entry.flight, this.planning);
			if (cost < Infinity) pairs.push({ listing, entry, cost });
		}
		return pairs;
	}

	private apply({ record, messages }: Listing, entry: Entry): void {
		const { source, places } = this.planning;
		const before = entry.flight;
		for (const message of messages) entry.flight = mergeRecord(entry.flight, source, message, places);
		entry.claims.push(this.voiceOn(entry, record));
		if (entry.flight !== before) this.shelf.file(entry);
	}

	/** Adds a listing to a flight that this import made under another number, or makes one. */
	private place(listing: Listing): void {
		const { row, record, messages, day } = listing;
		const { source, places, newId, skip } = this.planning;
		const number = compactNumber(record);
		if (!isTimed(record)) {
			return skip({ row, reason: `${displayNumber(record)} has no scheduled time and is not stored yet` });
		}
		if (this.shelf.on(number, record.depAirportId, day).length >= MAX_DAILY_FLIGHTS) {
			const reason = `${displayNumber(record)} leaves ${record.depAirportId} more than ${MAX_DAILY_FLIGHTS} times that day`;
			return skip({ row, reason });
		}
		const [best] = this.pairsOf(listing).sort((a, b) => a.cost - b.cost);
		if (best) return this.apply(listing, best.entry);
		let flight = blankFlight(newId(), record);
		for (const message of messages) flight = mergeRecord(flight, source, message, places);
		this.shelf.add(flight, null).claims.push(voiceOf(record));
	}

	private foldTwins(start: Entry): void {
		const { places } = this.planning;
		for (let entry = start; !entry.mergedInto;) {
			const { flight } = entry;
			// With one report and one number, a twin would have been matched in the first place.
			if (!entry.was && flight.reports.length === 1 && flight.codeshares.length + flight.aliases.length === 0) return;
			const numbers = [...operatingNumbers(flight), ...flight.codeshares];
			const [nearest] = this.shelf
				.around(numbers, flight.depAirportId, dayOfDate(flight.date))
				.map((twin) => ({ twin, gap: twinGap(flight, twin.flight, places) }))
				.filter(({ gap }) => gap < Infinity)
				.sort((a, b) => a.gap - b.gap);
			if (!nearest) return;
			const { twin } = nearest;
			const keepsTwin = twin.was && (!entry.was || twin.flight.id < flight.id);
			const [kept, gone] = keepsTwin ? [twin, entry] : [entry, twin];
			kept.flight = absorb(kept.flight, gone.flight, places);
			kept.claims.push(...gone.claims);
			gone.mergedInto = kept;
			this.shelf.file(kept);
			entry = kept;
		}
	}
}
