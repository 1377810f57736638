import { addTo, type Group } from "./group-by";
import { compactNumber } from "./numbers";
import { type FedFlight, operatingNumbers } from "./report";
import { dayOf, dayOfDate, isTimed, type Places } from "./timing";

/** A flight in the course of an import. `was` is null for a new one. */
export type Entry = {
	was: FedFlight | null;
	flight: FedFlight;
	/** The rows of this import that have taken it, each by its `voiceOf`. */
	claims: string[];
	mergedInto: Entry | null;
};

const NONE: Entry[] = [];

/** The flights that an import may touch, by number, origin and day. */
export class Shelf {
	readonly entries: Entry[] = [];
	private readonly days = new Map<string, Map<number, Group<Entry>>>();
	private readonly keys = new Map<string, Group<Entry>>();

	constructor(private readonly places: Places) {}

	add(flight: FedFlight, was: FedFlight | null): Entry {
		const entry = { was, flight, claims: [], mergedInto: null };
		this.entries.push(entry);
		this.file(entry);
		return entry;
	}

	/** Files an entry under what it now holds. It stays under what it held before. */
	file(entry: Entry): void {
		const { flight } = entry;
		const days = [dayOfDate(flight.date)];
		for (const report of flight.reports) {
			if (report.sourceKey)
				addTo(this.keys, `${compactNumber(report)} ${flight.depAirportId} ${report.sourceKey}`, entry);
			if (flight.reports.length > 1 && isTimed(report))
				days.push(dayOf({ ...report, depAirportId: flight.depAirportId }, this.places));
		}
		for (const number of [...operatingNumbers(flight), ...flight.codeshares]) {
			const name = `${number} ${flight.depAirportId}`;
			let byDay = this.days.get(name);
			if (!byDay) this.days.set(name, (byDay = new Map()));
			for (const day of days) if (!byDay.get(day)?.includes(entry)) addTo(byDay, day, entry);
		}
	}

	on(number: string, origin: string, day: number): Entry[] {
		return this.days.get(`${number} ${origin}`)?.get(day) ?? NONE;
	}

	/** The flights with one of these numbers on a day or next to it, and those that a source knows by `key`. */
	around(numbers: string[], origin: string, day: number, key?: string): Entry[] {
		const found = key ? numbers.flatMap((number) => this.keys.get(`${number} ${origin} ${key}`) ?? NONE) : [];
		for (const number of numbers) {
			const byDay = this.days.get(`${number} ${origin}`);
			for (let near = day - 1; byDay && near <= day + 1; near++) found.push(...(byDay.get(near) ?? NONE));
		}
		return found.filter((entry) => !entry.mergedInto);
	}
}
