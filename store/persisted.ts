import AsyncStorage from "@react-native-async-storage/async-storage";
import { Subject } from "@/services/rx";
import { create } from "zustand";
import { createJSONStorage, persist, type StateStorage } from "zustand/middleware";

type Options<State> = {
	name: string;
	initial: State;
	/** Step `n` turns what version `n + 1` stored into the next version. A change of shape adds a step. */
	migrations?: ((stored: unknown) => unknown)[];
	storage?: StateStorage;
	/** What of the state is worth storing. */
	trim?: (state: State) => State;
};

const loads: Promise<void>[] = [];

export const writeFailed$ = new Subject<void>();

/** A store that outlives the app. Its state is plain data; actions are functions beside it. */
export function persistedStore<State extends object>({
	name,
	initial,
	migrations = [],
	storage = AsyncStorage,
	trim = (state) => state,
}: Options<State>) {
	let loaded: () => void;
	loads.push(new Promise((resolve) => (loaded = resolve)));
	return create<State>()(
		persist(() => initial, {
			name: `planner.${name}`,
			partialize: trim,
			version: migrations.length + 1,
			migrate: (stored, version) => migrations.slice(version - 1).reduce((state, step) => step(state), stored) as State,
			onRehydrateStorage: () => () => loaded(),
			storage: createJSONStorage(() => ({
				getItem: (key) => storage.getItem(key),
				removeItem: (key) => storage.removeItem(key),
				setItem: (key, value) => Promise.resolve(storage.setItem(key, value)).catch(() => writeFailed$.next()),
			})),
		}),
	);
}

/** Resolves once every store made so far has read its stored state. */
export const storesLoaded = (): Promise<unknown> => Promise.all(loads);
