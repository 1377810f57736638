import { applyDelta, changedIds, type Delta, reuseUnchanged } from "@flight-planner/core/board/changes";
import type { Span } from "@flight-planner/core/board/span";
import type { BoardEvent, BoardPage, Direction } from "@flight-planner/core/board/types";
import { boardTime, expectedTime, inWindow } from "@flight-planner/core/board/window";
import type { Flight } from "@flight-planner/core/flights/types";
import { type LocalDate, MINUTE, toInstant } from "@flight-planner/core/time/units";
import { auditTime, combineLatest, distinctUntilChanged, filter, map, Subject } from "@/services/rx";
import { create } from "zustand";

import { api, type ApiError, asApiError } from "@/services/api";
import { backoffMs } from "@/services/backoff";
import { nowMs } from "@/services/clock";
import { connected$, foreground$ } from "@/services/presence";
import { framesOf, sendFrame, socketReady$ } from "@/services/socket";

import { type BoardData, cacheBoard, cachedBoard } from "./board-cache";
import { clearHighlights, highlight } from "./board-highlights";

export type BoardAddress = { airport: string; direction: Direction; date: LocalDate | null };
type Fetch = Pick<BoardAddress, "airport" | "direction"> & Span & { charter?: true };

export type BoardFeed = {
	/** Which board the rest belongs to. */
	name: string | null;
	data: BoardData | null;
	/** The window that `data` was fetched for. Null while it comes from the cache, or its last fetch failed. */
	fetched: Span | null;
	/** What the user waits for, as opposed to a fetch that they did not ask for. */
	busy: "window" | "refresh" | null;
	error: ApiError | null;
};

const EMPTY: BoardFeed = { name: null, data: null, fetched: null, busy: null, error: null };
export const useBoardFeed = create<BoardFeed>()(() => EMPTY);

const PAGE_SIZE = 5000;
const CACHE_EVERY_MS = MINUTE;

export const nameOf = ({ airport, direction, date }: BoardAddress): string =>
	`${airport}.${direction}.${date ?? "now"}`;

/** Every page of a window. A flight retimed between two pages is on both, and the later one counts. */
export async function fetchBoard({ airport, ...params }: Fetch, signal?: AbortSignal): Promise<BoardData> {
	const flights = new Map<string, Flight>();
	for (let cursor: string | undefined; ;) {
		const page = await api.get<BoardPage>(
			`/airports/${airport}/board`,
			{ ...params, limit: PAGE_SIZE, cursor },
			{ signal },
		);
		for (const flight of page.flights) flights.set(flight.id, flight);
		if (!page.next) {
			return {
				flights: [...flights.values()],
				feed: page.feed,
				updatedAt: page.updatedAt,
				receivedAt: toInstant(nowMs()),
			};
		}
		cursor = page.next;
	}
}

/** Flights still to come, soonest first, and then those that have gone. */
function mostWantedFirst(flights: Flight[], direction: Direction): Flight[] {
	const now = toInstant(nowMs());
	return flights
		.map((flight) => {
			const time = expectedTime(flight, direction, boardTime(flight, direction) ?? now);
			return { flight, rank: `${time < now ? 1 : 0}${time}` };
		})
		.sort((a, b) => (a.rank < b.rank ? -1 : 1))
		.map(({ flight }) => flight);
}

/** Changes go unheard from here on, so the board is not current until it has been fetched again. */
export const markUnwatched = (): void => useBoardFeed.setState({ fetched: null, busy: null });

const refreshes$ = new Subject<void>();
export const refreshBoard = (): void => refreshes$.next();

/** Keeps `useBoardFeed` on one window of one board: from the cache, then the server, then its deltas. Returns the way to stop. */
export function followBoard(address: BoardAddress, span: Span): () => void {
	const { airport, direction } = address;
	const name = nameOf(address);
	const { getState: state, setState: update } = useBoardFeed;
	const abort = new AbortController();
	const changed$ = new Subject<void>();
	/** Deltas that came during the fetch under way. Its answer may be older than they are. */
	let missed: Delta[] | null = null;
	let again = false;
	let failures = 0;
	let retry: ReturnType<typeof setTimeout> | undefined;
	let unsaved = false;
	let savedOnce = false;

	const save = () => {
		const { data } = state();
		if (unsaved && data) void cacheBoard(name, { ...data, flights: mostWantedFirst(data.flights, direction) });
		unsaved = false;
	};

	const show = (data: BoardData, fetched: Span | null) => {
		const before = state();
		if (before.data && before.fetched) {
			highlight(changedIds(before.data.flights, data.flights, direction, before.fetched === fetched));
		}
		update({ data, fetched });
		unsaved = true;
		changed$.next();
	};

	async function load(): Promise<void> {
		clearTimeout(retry);
		if (!foreground$.value) return;
		again = missed !== null;
		if (again) return;
		const deltas: Delta[] = (missed = []);
		try {
			const data = await fetchBoard({ airport, direction, ...span }, abort.signal);
			if (abort.signal.aborted) return;
			const flights = deltas.reduce((known, delta) => applyDelta(known, delta, direction, span), data.flights);
			show({ ...data, flights: reuseUnchanged(state().data?.flights ?? [], flights) }, span);
			update({ busy: null, error: null });
			failures = 0;
			if (!savedOnce) save();
			savedOnce = true;
		} catch (thrown) {
			if (abort.signal.aborted) return;
			const error = asApiError(thrown);
			update({ busy: null, fetched: null, error });
			if (!error.final && connected$.value) retry = setTimeout(load, backoffMs(++failures));
		}
		missed = null;
		if (again) void load();
	}

	const onDelta = (delta: Delta) => {
		missed?.push(delta);
		const { data, fetched } = state();
		const flights = data && applyDelta(data.flights, delta, direction, span);
		if (!data || !flights || flights === data.flights) return;
		const now = toInstant(nowMs());
		show({ ...data, flights, ...(fetched && { receivedAt: now }) }, fetched);
	};

	const within = (data: BoardData): BoardData => ({
		...data,
		flights: data.flights.filter((flight) => inWindow(flight, direction, span.from, span.to)),
	});
	const kept = state().name === name ? state().data : null;
	if (kept) update({ data: within(kept), busy: "window", error: null });
	else {
		update({ ...EMPTY, name, busy: "window" });
		void cachedBoard(name).then(
			(data) => data && !abort.signal.aborted && !state().data && update({ data: within(data) }),
		);
	}

	const ours = (event: Pick<BoardEvent, "airport" | "direction">) =>
		event.airport === airport && event.direction === direction;
	const subscriptions = [
		framesOf("board.delta").subscribe((delta) => ours(delta) && onDelta(delta)),
		// The server also says this when a watch begins, which is how a dropped connection is caught up.
		framesOf("board.stale").subscribe((event) => ours(event) && load()),
		socketReady$.pipe(filter(Boolean)).subscribe(() => sendFrame({ type: "board.watch", airport, direction })),
		combineLatest([foreground$, connected$])
			.pipe(
				map(([foreground, connected]) => foreground && connected),
				distinctUntilChanged(),
			)
			.subscribe((active) => {
				if (active) return load();
				markUnwatched();
				return save();
			}),
		refreshes$.subscribe(() => {
			update({ busy: "refresh" });
			void load();
		}),
		changed$.pipe(auditTime(CACHE_EVERY_MS)).subscribe(save),
	];

	return () => {
		abort.abort();
		clearTimeout(retry);
		clearHighlights();
		subscriptions.forEach((subscription) => subscription.unsubscribe());
		sendFrame({ type: "board.watch", airport: null, direction });
		save();
	};
}
