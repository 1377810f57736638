import type { Origin } from "@flight-planner/core/travel/types";

import { accountCleared$ } from "./account";
import { persistedStore } from "./persisted";

/** `label` is null for a position that the device gave. */
export type Home = Origin & { label: string | null; timeZone: string | null };

const MAX_HOMES = 5;

/** Where the user has set off from, latest first. There are several, since a flight back starts from a hotel. */
export const useHomes = persistedStore<{ homes: Home[] }>({ name: "homes", initial: { homes: [] } });

accountCleared$.subscribe(() => useHomes.setState({ homes: [] }));

export const sameHome = (a: Origin, b: Origin): boolean => a.lat === b.lat && a.lon === b.lon;

export function rememberHome(home: Home): void {
	useHomes.setState(({ homes }) => ({
		homes: [home, ...homes.filter((other) => !sameHome(other, home))].slice(0, MAX_HOMES),
	}));
}
