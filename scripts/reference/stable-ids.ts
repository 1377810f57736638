import type { AirportEntry } from "@flight-planner/core/reference/airport-row";
import { distanceKm } from "@flight-planner/core/reference/distance";
import type { Airport } from "@flight-planner/core/reference/types";

/** An airport may move to a new site this far away and stay the same airport. */
const MOVED_KM = 150;

/**
 * Stored flights name airports by id, so every id of the last build goes on meaning the same place. An airport whose
 * code changed keeps its id, and one that the sources dropped stays, as having no scheduled flights.
 */
export function keepIds(previous: readonly Airport[], next: readonly AirportEntry[]): AirportEntry[] {
	const entries = next.map((entry) => ({ ...entry }));
	const previousIds = new Set(previous.map(({ id }) => id));
	const byCode = new Map(
		entries.flatMap((entry) => [entry.id, entry.icao, ...entry.otherCodes].map((code) => [code, entry] as const)),
	);
	byCode.delete(null);

	for (const old of previous) {
		const holder = byCode.get(old.id);
		if (holder && distanceKm(old, holder) > MOVED_KM) {
			throw new Error(`${old.id} was ${old.name} and is now ${holder.name}. Give the newcomer another id in FIXES.`);
		}
		const heir = holder ?? byCode.get(old.iata) ?? byCode.get(old.icao);
		if (!heir || distanceKm(old, heir) > MOVED_KM) {
			const free = (code: string | null) => (byCode.has(code) ? null : code);
			const codes = { iata: free(old.iata), icao: free(old.icao), otherCodes: [] };
			entries.push({ ...old, ...codes, scheduled: false, rank: 0, keywords: [] });
		} else if (!previousIds.has(heir.id)) {
			heir.id = old.id;
			heir.otherCodes = heir.otherCodes.filter((code) => code !== old.id);
		} else if (!holder) {
			heir.otherCodes = [...heir.otherCodes, old.id];
		}
	}
	return entries;
}
