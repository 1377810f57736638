import { type BoardRow, punctuality } from "@flight-planner/core/board/rows";
import { displayNumber } from "@flight-planner/core/flights/numbers";
import type { Directory } from "@flight-planner/core/reference/types";
import {
	formatClock,
	formatDate,
	formatDayShift,
	formatZoned,
	type TimeStyle,
} from "@flight-planner/core/time/display";
import type { Instant } from "@flight-planner/core/time/units";
import { localDateOf } from "@flight-planner/core/time/zones";

import { describeStatus, type StatusWords } from "@/i18n/flight-status";
import type { Say } from "@/i18n/phrases";
import type { Wording } from "@/store/wording";

/** What every row of one board is worded with. */
export type BoardVoice = Wording & { directory: Directory; zone: string; feedUp: boolean };

export const cityOf = (directory: Directory, id: string): string => directory.airport(id)?.city ?? id;
export const codeOf = (directory: Directory, id: string): string => directory.airport(id)?.iata ?? id;
export const airlineOf = (directory: Directory, code: string): string => directory.airline(code)?.name ?? code;

/** "Sat 17 Jul, 05:40 BST". */
export const dayAndTime = (instant: Instant, zone: string, style: TimeStyle): string =>
	`${formatDate(localDateOf(instant, zone), style)}, ${formatZoned(instant, zone, style)}`;

/** "T5" for terminal 5. One with a name keeps it. */
export const shortTerminal = (terminal: string): string => (/^\d/.test(terminal) ? `T${terminal}` : terminal);

export function statusWords(row: BoardRow, { say, feedUp }: BoardVoice): StatusWords {
	const claim = punctuality(row, feedUp);
	if (claim === "onTime") return { text: say("status.onTime"), tone: "good" };
	if (claim === "expected") return { text: say("board.expected"), tone: "hint" };
	// To someone who waits for it, "Departed" would read as if it had left this airport.
	const inTheAir: Say = (id, slots) => say(id === "status.departed" ? "board.inTheAir" : id, slots);
	return describeStatus(row.direction === "arrivals" ? inTheAir : say, row.flight, row.direction);
}

export type RowWords = ReturnType<typeof wordRow>;

export function wordRow(row: BoardRow, voice: BoardVoice) {
	const { say, timeStyle, directory, zone } = voice;
	const { flight, direction, scheduled, revised } = row;
	const departing = direction === "departures";
	const words = {
		time: formatClock(scheduled, zone, timeStyle),
		revised: revised && formatClock(revised, zone, timeStyle),
		revisedShift: revised ? formatDayShift(localDateOf(scheduled, zone), revised, zone) : "",
		city: cityOf(directory, row.place),
		code: codeOf(directory, row.place),
		via: row.via.length > 0 ? say("board.via", { stops: row.via.map((id) => cityOf(directory, id)).join(", ") }) : "",
		number: displayNumber(flight),
		airline: airlineOf(directory, flight.carrierCode),
		codeshares: row.codeshares.map(displayNumber),
		charter: flight.isCharter ? say("flight.charter") : "",
		tourOperator: flight.tourOperator,
		terminal: row.terminal,
		gate: departing ? flight.gate : null,
		oldGate: departing && flight.gate && flight.previousGate !== flight.gate ? flight.previousGate : null,
		belt: !departing && flight.belt ? say("board.beltIs", { belt: flight.belt }) : null,
		status: statusWords(row, voice),
	};

	const sentence = [
		say(`board.say.${direction}`, { time: words.time, city: words.city }),
		words.via,
		`${words.airline} ${words.number}`,
		words.codeshares.length > 0 && say("board.say.also", { numbers: words.codeshares.join(", ") }),
		words.charter && [words.charter, words.tourOperator].filter(Boolean).join(" "),
		words.status.text,
		words.revised && say("board.say.revised", { time: `${words.revised} ${words.revisedShift}`.trim() }),
		words.terminal && say("board.terminalIs", { terminal: words.terminal }),
		words.gate && say("board.gateIs", { gate: words.gate }),
		words.oldGate && say("board.gateWas", { gate: words.oldGate }),
		words.belt,
		flight.sample && say("flight.sample"),
	]
		.filter(Boolean)
		.join(", ");
	return { ...words, sentence };
}
