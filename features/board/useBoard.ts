import { isFeedUp } from "@flight-planner/core/board/changes";
import { type BoardRow, rowMaker } from "@flight-planner/core/board/rows";
import { type Edge, type Span, spanAround, spanOfDay, widen } from "@flight-planner/core/board/span";
import type { BoardView } from "@flight-planner/core/board/view";
import type { Airport, Directory } from "@flight-planner/core/reference/types";
import { type Instant, MINUTE } from "@flight-planner/core/time/units";
import { useIsFocused } from "expo-router";
import { useEffect, useMemo, useState } from "react";

import { useNow } from "@/hooks/useNow";
import { useOffline } from "@/hooks/useOffline";
import { rememberBoard } from "@/store/board";
import { type BoardFeed, followBoard, markUnwatched, nameOf, useBoardFeed } from "@/store/board-feed";

export type Board = Pick<BoardFeed, "data" | "busy" | "error"> & {
	name: string;
	rows: BoardRow[];
	span: Span;
	now: Instant;
	offline: boolean;
	/** The flights are the server's latest, as far as this device can tell. */
	current: boolean;
	/** And a source stands behind their statuses. */
	feedUp: boolean;
	/** The window has changed, and its flights are on their way. */
	pending: boolean;
	extend: (edge: Edge) => void;
};

const WAITING = { data: null, fetched: null, busy: "window", error: null } as const;

/** One airport's flights as rows, kept live while the screen is in view. */
export function useBoard({ direction, date }: BoardView, airport: Airport, directory: Directory): Board {
	const now = useNow(MINUTE / 2);
	const focused = useIsFocused();
	const offline = useOffline();
	const { id, timeZone: zone } = airport;
	const name = nameOf({ airport: id, direction, date });

	// A window that the user has widened stays put. The usual one moves on with each hour.
	const [widened, setWidened] = useState<{ name: string; span: Span } | null>(null);
	if (widened && (widened.name !== name || (!date && !focused))) setWidened(null);
	const { from, to } = widened?.name === name ? widened.span : date ? spanOfDay(date, zone) : spanAround(now, zone);
	const span = useMemo(() => ({ from, to }), [from, to]);

	useEffect(() => rememberBoard(id, direction), [id, direction]);
	useEffect(() => {
		return focused ? followBoard({ airport: id, direction, date }, span) : markUnwatched();
	}, [focused, id, direction, date, span]);

	const feed = useBoardFeed();
	const { data, fetched, busy, error } = feed.name === name ? feed : WAITING;
	const makeRows = useMemo(() => rowMaker({ direction, zone, directory }), [direction, zone, directory]);
	const flights = data?.flights;
	const rows = useMemo(() => makeRows(flights ?? [], now), [makeRows, flights, now]);
	const current = fetched !== null && !offline;

	return {
		name,
		data,
		busy,
		error,
		rows,
		span,
		now,
		offline,
		current,
		feedUp: current && data !== null && isFeedUp(data.feed),
		pending: current && (fetched.from !== from || fetched.to !== to),
		extend: (edge) => setWidened({ name, span: widen(span, edge) }),
	};
}
