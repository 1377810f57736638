/*
 * A real day of departures from New York (nycflights13), played back as a feed would have given it. The data holds
 * only what finally happened, so a seeded script makes up how each estimate drifted there. Times are worked out here
 * without the product's own time code, so that tests can check one against the other.
 */
import { readFileSync } from "node:fs";

import { realData } from "./real-data";

export const STORM_DAY = "nyc-2013-09-12-storm.csv";
export const CLOCK_CHANGE_DAY = "nyc-2013-03-10-dst.csv";

const MINUTE = 60_000;
const HEADER = "flight,date,from,to,departure,arrival,estimated_departure,status";

function seededRandom(seed) {
	let state = seed;
	return () => (state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32;
}

const iso = (ms) => new Date(ms).toISOString();
const clockTime = (hmm) =>
	String(hmm % 2400)
		.padStart(4, "0")
		.replace(/^\d\d/, "$&:");

/** Revisions `{ at, delayMin }` in time order, each ahead of the time it names. The last is the real delay. */
function drift(schedMs, delayMin, random) {
	const count = Math.abs(delayMin) < 5 ? 1 : 1 + Math.floor(random() * 5);
	const first = schedMs + Math.min(0, delayMin) * MINUTE - (60 + random() * 120) * MINUTE;
	const last = schedMs + (delayMin - 30) * MINUTE;
	return Array.from({ length: count }, (_, index) => {
		const at = Math.round(first + ((last - first) * index) / Math.max(1, count - 1));
		// Guesses mostly fall short, and sometimes overshoot and come back.
		const guess = Math.round(delayMin * ((index + 1) / count) * (0.7 + random() * 0.7));
		const overdue = Math.ceil((at - schedMs) / MINUTE) + 10;
		return { at, delayMin: index === count - 1 ? delayMin : Math.max(guess, overdue) };
	});
}

function scriptOf(row, random) {
	const schedMs = Date.parse(row.time_hour) + row.minute * MINUTE;
	const known = (value) => (value === "" || value === "NA" ? null : Number(value));
	const delayMin = known(row.dep_delay);
	const cancelled = delayMin === null;
	const cancelledAt = cancelled ? Math.round(schedMs - (10 + random() * 170) * MINUTE) : null;
	const leftAt = cancelled ? null : schedMs + delayMin * MINUTE;
	// Some flights are put back before they are given up.
	const revisions = cancelled
		? drift(schedMs, random() < 0.4 ? 90 : 0, random).filter(({ at }) => at < cancelledAt)
		: drift(schedMs, delayMin, random);
	return {
		flight: `${row.carrier}${row.flight}`,
		date: `${row.year}-${row.month.padStart(2, "0")}-${row.day.padStart(2, "0")}`,
		from: row.origin,
		to: row.dest,
		departure: clockTime(row.sched_dep_time),
		arrival: clockTime(row.sched_arr_time),
		schedMs,
		delayMin,
		revisions,
		cancelledAt,
		leftAt,
		endedAt: cancelled ? null : leftAt + ((known(row.air_time) ?? 60) + 20) * MINUTE,
		/** The data has no status: a flight that left but has no arrival delay is taken as diverted. */
		ending: cancelled ? "cancelled" : known(row.arr_delay) === null ? "diverted" : "landed",
	};
}

/** What the feed says of a flight at a moment: its status, and its delay in minutes or null for no estimate. */
export function stateAt({ revisions, cancelledAt, leftAt, endedAt, ending }, ms) {
	const delayMin = revisions.findLast(({ at }) => at <= ms)?.delayMin ?? null;
	if (ms >= (cancelledAt ?? endedAt)) return { status: ending, delayMin };
	return { status: leftAt !== null && ms >= leftAt ? "departed" : "scheduled", delayMin };
}

/**
 * `tableAt(ms)` is the flight table as of a moment, of all `flights` or the ones given. Before `startMs` it is the
 * bare timetable, and by `endMs` every flight has ended.
 */
export function nycDay(file = STORM_DAY, seed = 1) {
	const [names, ...lines] = readFileSync(realData(`days/${file}`), "utf8")
		.trim()
		.split(/\r?\n/)
		.map((line) => line.split(","));
	const random = seededRandom(seed);
	const flights = lines.map((cells) =>
		scriptOf(Object.fromEntries(names.map((name, at) => [name, cells[at]])), random),
	);

	const rowAt = (script, ms) => {
		const { flight, date, from, to, departure, arrival, schedMs } = script;
		const { status, delayMin } = stateAt(script, ms);
		const estimate = delayMin === null ? "" : iso(schedMs + delayMin * MINUTE);
		return [flight, date, from, to, departure, arrival, estimate, status].join(",");
	};
	return {
		flights,
		startMs: Math.min(...flights.map(({ schedMs }) => schedMs)) - 240 * MINUTE,
		endMs: Math.max(...flights.map(({ cancelledAt, endedAt }) => cancelledAt ?? endedAt)),
		tableAt: (ms, some = flights) => [HEADER, ...some.map((script) => rowAt(script, ms))].join("\n"),
	};
}
