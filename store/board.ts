import type { Direction } from "@flight-planner/core/board/types";
import { type BoardFilter, type BoardView, NO_FILTER } from "@flight-planner/core/board/view";
import { create } from "zustand";

import { accountCleared$ } from "./account";
import { persistedStore, storesLoaded } from "./persisted";

/** Filters and the date are not kept: one left over from last week would hide this morning's flight. */
const useLastBoard = persistedStore<{ airport: string | null; direction: Direction }>({
	name: "board",
	initial: { airport: null, direction: "departures" },
});
accountCleared$.subscribe(() => useLastBoard.setState({ airport: null }));

/** The board that is open. Undefined until the last one has been looked up, and null if there was none. */
export const useBoardView = create<{ view: BoardView | null | undefined }>()(() => ({ view: undefined }));

export function showBoard(view: BoardView): void {
	useBoardView.setState({ view });
}

export function changeBoard(change: Partial<BoardView>): void {
	useBoardView.setState(({ view }) => ({ view: view && { ...view, ...change } }));
}

export function changeFilter(change: Partial<BoardFilter>): void {
	useBoardView.setState(({ view }) => ({ view: view && { ...view, filter: { ...view.filter, ...change } } }));
}

/** Another airport's board, without the filters that belonged to the last. */
export function showAirport(airport: string): void {
	const { direction = "departures", date = null } = useBoardView.getState().view ?? {};
	showBoard({ airport, direction, date, filter: NO_FILTER });
}

export function rememberBoard(airport: string, direction: Direction): void {
	useLastBoard.setState({ airport, direction });
}

export async function reopenLastBoard(): Promise<void> {
	await storesLoaded();
	const { airport, direction } = useLastBoard.getState();
	useBoardView.setState(({ view }) => ({
		view: view ?? (airport ? { airport, direction, date: null, filter: NO_FILTER } : null),
	}));
}
