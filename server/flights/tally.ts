import { v7 } from "uuid";

const COUNTER_DIGITS = 6;

/** Makes version 7 UUIDs that count up from a random start. They sort by age, and land side by side in the index. */
export function idMaker(): () => string {
	const start = v7().slice(0, -COUNTER_DIGITS);
	let count = 0;
	return () => start + (count++).toString(16).padStart(COUNTER_DIGITS, "0");
}

/** The flights that an import has named. Each counts once, however many rows and steps name it. */
export class Tally {
	private added = 0;
	/** New flights are known by the start that their ids share, which spares a set of half a million. */
	private readonly starts = new Set<string>();
	private readonly changed = new Set<string>();
	private readonly unchanged = new Set<string>();

	get counts() {
		const { added, changed, unchanged } = this;
		return { flights: added + changed.size + unchanged.size, added, changed: changed.size, unchanged: unchanged.size };
	}

	has(id: string): boolean {
		return this.unchanged.has(id) || this.changed.has(id) || this.isNew(id);
	}

	/** Flights with ids from one `idMaker`. */
	noteAdded(flights: { id: string }[]): void {
		if (flights[0]) this.starts.add(flights[0].id.slice(0, -COUNTER_DIGITS));
		this.added += flights.length;
	}

	noteStored(id: string, changed: boolean): void {
		if (this.isNew(id) || this.changed.has(id)) return;
		if (changed) this.unchanged.delete(id);
		(changed ? this.changed : this.unchanged).add(id);
	}

	/** The flight proved to be another one. */
	noteGone(id: string): void {
		if (this.isNew(id)) this.added--;
		this.changed.delete(id);
		this.unchanged.delete(id);
	}

	private isNew(id: string): boolean {
		return this.starts.size > 0 && this.starts.has(id.slice(0, -COUNTER_DIGITS));
	}
}
