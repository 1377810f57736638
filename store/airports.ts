import type { AirportDetail } from "@flight-planner/core/api/reference";

import { api } from "@/services/api";

import { accountCleared$ } from "./account";
import { persistedStore } from "./persisted";

const MAX_RECENT = 6;
const MAX_REMEMBERED_TERMINALS = 100;

type Airports = {
	/** Airport ids, latest first. */
	recent: string[];
	starred: string[];
	/** What the server last said of the airports whose page was opened, latest first. */
	terminals: { airportId: string; names: string[] }[];
};

const initial: Airports = { recent: [], starred: [], terminals: [] };

export const useAirports = persistedStore<Airports>({ name: "airports", initial });
accountCleared$.subscribe(() => useAirports.setState(initial));

const without = (ids: string[], id: string) => ids.filter((other) => other !== id);

export function rememberAirport(id: string): void {
	useAirports.setState(({ recent }) => ({ recent: [id, ...without(recent, id)].slice(0, MAX_RECENT) }));
}

export function toggleStar(id: string): void {
	useAirports.setState(({ starred }) => ({ starred: starred.includes(id) ? without(starred, id) : [...starred, id] }));
}

export async function refreshTerminals(airportId: string): Promise<void> {
	const { terminals: names } = await api.get<AirportDetail>(`/airports/${airportId}`);
	useAirports.setState(({ terminals }) => ({
		terminals: [{ airportId, names }, ...terminals.filter((known) => known.airportId !== airportId)].slice(
			0,
			MAX_REMEMBERED_TERMINALS,
		),
	}));
}
