import { brokenFile, type DateOrder, quote, skip } from "../reader";
import type { Day } from "../series";
import type { Column, Layout } from "./columns";
import { parseDate } from "./dates";
import { parseTime, type WrittenTime } from "./times";

/** One row of a file as text, with its line. */
export type Row = { line: number; cells: string[] };

const MAX_CELL_LENGTH = 1000;
const MAX_REMEMBERED = 50_000;
const PLACEHOLDER = /^(-+|–|—|\?|n\/a|#n\/a|null|tba|tbd|tbc)$/i;

/** Dates and times repeat all through a timetable, so each spelling is read once. */
export function remembering<Value>(read: (text: string) => Value): (text: string) => Value {
	const known = new Map<string, Value>();
	return (text) => {
		let value = known.get(text);
		if (value === undefined) {
			if (known.size >= MAX_REMEMBERED) known.clear();
			// A copy, as a slice would keep the whole piece of the file that it came from.
			known.set(structuredClone(text), (value = read(text)));
		}
		return value;
	};
}

/** Reads the current row's cells by column. An empty cell is undefined. */
export class Cells {
	row: Row = { line: 0, cells: [] };
	private readonly places: Map<string, number>;
	private readonly readTime = remembering((text) => parseTime(text, this.order));
	private readonly readDate = remembering((text) => parseDate(text, this.order) ?? this.dateWithTime(text));

	constructor(
		readonly layout: Layout,
		private readonly order: DateOrder | undefined,
	) {
		this.places = new Map(Object.entries(layout.index));
	}

	text(column: Column): string | undefined {
		const at = this.places.get(column);
		const text = at === undefined ? undefined : this.row.cells[at]?.trim();
		if (!text) return undefined;
		if (text.length > MAX_CELL_LENGTH) skip(`${column} is longer than ${MAX_CELL_LENGTH} characters.`);
		if (text.includes("\uFFFD"))
			throw brokenFile(`Line ${this.row.line} is not UTF-8: ${quote(text)}. Save the file as "CSV UTF-8".`);
		// TBA, TBC and TBD would be airport codes there.
		return text.length <= 4 && column !== "from" && column !== "to" && PLACEHOLDER.test(text) ? undefined : text;
	}

	date(column: Column): Day | undefined {
		const text = this.text(column);
		return text === undefined ? undefined : this.readDate(text);
	}

	time(column: Column): WrittenTime | undefined {
		const text = this.text(column);
		const time = text === undefined ? undefined : this.readTime(text);
		return time && time.offset === undefined && this.layout.utc.has(column) ? { ...time, offset: 0 } : time;
	}

	/** Exports often write a date with a time. With a UTC offset it could be another day's, unless it is midnight. */
	private dateWithTime(text: string): Day {
		const [, date] = /^(.+?)[T ]+(?:00:00[:.0]*Z|\d\d?:\d\d[:.\d]*(?:\s[AP]M)?)$/i.exec(text) ?? [];
		return parseDate(date ?? "", this.order) ?? skip(`${quote(text)} is not a date. Write YYYY-MM-DD.`);
	}
}
