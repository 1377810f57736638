import { DAY, type Instant, toMs } from "../time/units";
import { wallClockMs } from "../time/zones";
import type { BoardRow } from "./rows";
import { covers, type Span } from "./span";

/** `late` counts the flights under the "now" line that were due before it. */
export type Heading = { key: string } & ({ kind: "hour" | "day"; ms: number } | { kind: "now"; late: number });
export type Line = BoardRow | Heading;

export const isRow = (line: Line): line is BoardRow => "flight" in line;

export type Arrangement = {
	zone: string;
	span: Span;
	now: Instant;
	/** Gone flights that were due before this time are folded away, so that the list opens at "now". Null shows them all. */
	foldedAt: Instant | null;
};

/** Below this many flights an hour, headings for the hours would outweigh the flights, and only days get one. */
const FLIGHTS_PER_HOUR_HEADING = 3;
/** A list this short is shown whole, so that a search finds a flight that has gone. */
const FEW_FLIGHTS = 8;

/** Puts headings and the "now" line among rows in scheduled order. A late flight stays below the line until it goes. */
export function arrangeLines(
	rows: BoardRow[],
	{ zone, span, now, foldedAt }: Arrangement,
): { lines: Line[]; headings: number[]; folded: number } {
	const hourly = rows.length >= new Set(rows.map(({ hourMs }) => hourMs)).size * FLIGHTS_PER_HOUR_HEADING;
	const dayOf = (ms: number) => Math.floor(wallClockMs(ms, zone) / DAY);
	const lines: Line[] = [];
	const headings: number[] = [];
	const head = (heading: Heading) => headings.push(lines.push(heading) - 1);

	/** Rows up to `headedMs` belong to the heading above them. */
	const list = (part: BoardRow[], name: string, headedMs: number | null) => {
		let last = headedMs;
		for (const row of part) {
			const ms = row.hourMs;
			if (last === null || (ms > last && (hourly || dayOf(ms) > dayOf(last)))) {
				head({ kind: hourly ? "hour" : "day", ms, key: `${name} ${hourly ? ms : dayOf(ms)}` });
			}
			last = Math.max(last ?? ms, ms);
			lines.push(row);
		}
	};

	if (rows.length === 0 || !covers(span, now)) {
		list(rows, "all", null);
		return { lines, headings, folded: 0 };
	}

	const nowMs = toMs(now);
	const gone = rows.filter((row) => row.gone);
	const coming = rows.filter((row) => !row.gone);
	const foldMs = foldedAt && coming.length > 0 && rows.length > FEW_FLIGHTS ? toMs(foldedAt) : -Infinity;
	const shown = gone.filter((row) => row.dueMs >= foldMs);
	list(shown, "gone", null);
	const late = coming.filter((row) => row.scheduledMs < nowMs && row.statuses.includes("delayed")).length;
	head({ kind: "now", key: "now", late });
	list(coming, "coming", nowMs);
	return { lines, headings, folded: gone.length - shown.length };
}

/** Where a list goes to show an hour: its first flight, or else the next that there is. -1 in an empty list. */
export function lineOfHour(lines: Line[], hourMs: number): number {
	let best = -1;
	let bestMs = Infinity;
	lines.forEach((line, index) => {
		if (isRow(line) && line.hourMs >= hourMs && line.hourMs < bestMs) [best, bestMs] = [index, line.hourMs];
	});
	return best < 0 ? lines.length - 1 : best;
}
