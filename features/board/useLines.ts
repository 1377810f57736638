import { filterRows } from "@flight-planner/core/board/filter";
import { arrangeLines, isRow, lineOfHour } from "@flight-planner/core/board/lines";
import type { BoardRow } from "@flight-planner/core/board/rows";
import type { BoardFilter } from "@flight-planner/core/board/view";
import type { Directory } from "@flight-planner/core/reference/types";
import { type Instant, minutesBetween } from "@flight-planner/core/time/units";
import { type RefObject, useCallback, useEffect, useMemo, useRef, useState } from "react";

import type { ListHandle } from "./FlightList";
import type { Board } from "./useBoard";

type Jump = { hourMs: number } | { above: BoardRow | undefined };

/** After this long without a tick of the clock, the app has been away, and the list starts at "now" again. */
const AWAY_MIN = 5;

/** The board's rows, filtered and under their headings, and the ways of moving through them. */
export function useLines(
	board: Board,
	filter: BoardFilter,
	zone: string,
	directory: Directory,
	list: RefObject<ListHandle | null>,
) {
	const { name, rows, span, now } = board;
	const [fold, setFold] = useState<{ name: string; now: Instant; since: Instant; open: boolean }>({
		name,
		now,
		since: now,
		open: false,
	});
	if (fold.name !== name || Math.abs(minutesBetween(fold.now, now)) > AWAY_MIN)
		setFold({ name, now, since: now, open: false });
	else if (fold.now !== now) setFold({ ...fold, now });
	const foldedAt = fold.open ? null : fold.since;

	const matching = useMemo(() => filterRows(rows, filter, directory), [rows, filter, directory]);
	const { lines, headings, folded } = useMemo(
		() => arrangeLines(matching.rows, { zone, span, now, foldedAt }),
		[matching, zone, span, now, foldedAt],
	);

	// A jump waits for the lines that it needs, which may have to be unfolded or fetched first.
	const [jump, setJump] = useState<Jump | null>(null);
	const made = useRef<Jump | null>(null);
	const waiting = jump !== null && "above" in jump && board.pending;
	useEffect(() => {
		if (!jump || jump === made.current || waiting) return;
		made.current = jump;
		if ("hourMs" in jump) return list.current?.show(lineOfHour(lines, jump.hourMs), "top");
		const index = lines.findIndex((line) => isRow(line) && line.flight.id === jump.above?.flight.id);
		if (index > 1) list.current?.show(index, "foot");
	}, [jump, waiting, lines, list]);

	const jumpToHour = useCallback((hourMs: number) => {
		setFold((known) => (known.open ? known : { ...known, open: true }));
		setJump({ hourMs });
	}, []);

	const showEarlier = () => {
		setFold({ ...fold, open: true });
		if (folded === 0) board.extend("earlier");
		setJump({ above: lines.find(isRow) });
	};

	return { ...matching, lines, headings, folded, since: fold.since, jumpToHour, showEarlier };
}
