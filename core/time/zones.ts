/*
 * All zone arithmetic. dayjs's timezone plugin goes through the process's own zone and is off by an hour near that
 * zone's clock changes, so offsets are read from Intl and everything else is done in UTC.
 */
import {
	addDays,
	DAY,
	daysBetween,
	type Instant,
	type LocalDate,
	type LocalTime,
	MINUTE,
	toInstant,
	toMs,
} from "./units";

/** Hermes knows some zones only by their former names. */
const FORMER_NAMES: Record<string, string> = {
	"Africa/Asmara": "Africa/Asmera",
	"America/Argentina/Buenos_Aires": "America/Buenos_Aires",
	"America/Argentina/Catamarca": "America/Catamarca",
	"America/Argentina/Cordoba": "America/Cordoba",
	"America/Argentina/Jujuy": "America/Jujuy",
	"America/Argentina/Mendoza": "America/Mendoza",
	"America/Atikokan": "America/Coral_Harbour",
	"America/Ciudad_Juarez": "America/Denver",
	"America/Coyhaique": "America/Punta_Arenas",
	"America/Indiana/Indianapolis": "America/Indianapolis",
	"America/Kentucky/Louisville": "America/Louisville",
	"America/Nuuk": "America/Godthab",
	"Asia/Ho_Chi_Minh": "Asia/Saigon",
	"Asia/Kathmandu": "Asia/Katmandu",
	"Asia/Kolkata": "Asia/Calcutta",
	"Asia/Yangon": "Asia/Rangoon",
	"Atlantic/Faroe": "Atlantic/Faeroe",
	"Europe/Kyiv": "Europe/Kiev",
	"Pacific/Chuuk": "Pacific/Truk",
	"Pacific/Kanton": "Pacific/Enderbury",
	"Pacific/Pohnpei": "Pacific/Ponape",
};

export function zoneFormatter(locale: string, zone: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
	try {
		return new Intl.DateTimeFormat(locale, { ...options, timeZone: zone });
	} catch (error) {
		const former = FORMER_NAMES[zone];
		if (!former) throw error;
		return new Intl.DateTimeFormat(locale, { ...options, timeZone: former });
	}
}

const DIGITS: Intl.DateTimeFormatOptions = {
	year: "numeric",
	month: "numeric",
	day: "numeric",
	hour: "numeric",
	minute: "numeric",
	hour12: false,
};
const MAX_REMEMBERED_DAYS = 4000;
type KnownZone = { formatter: Intl.DateTimeFormat; atMidnight: Map<number, number> };
const zones = new Map<string, KnownZone>();

function measureOffset(formatter: Intl.DateTimeFormat, ms: number): number {
	const wholeMinute = Math.floor(ms / MINUTE) * MINUTE;
	const [month = 1, day, year = 0, hour = 0, minute] = formatter.format(wholeMinute).match(/\d+/g)?.map(Number) ?? [];
	return (Date.UTC(year, month - 1, day, hour % 24, minute) - wholeMinute) / MINUTE;
}

function offsetAtMidnight({ formatter, atMidnight }: KnownZone, day: number): number {
	let offset = atMidnight.get(day);
	if (offset === undefined) {
		if (atMidnight.size > MAX_REMEMBERED_DAYS) atMidnight.clear();
		offset = measureOffset(formatter, day * DAY);
		atMidnight.set(day, offset);
	}
	return offset;
}

/** Minutes that the zone's clocks are ahead of UTC at a moment. */
export function offsetMinutes(ms: number, zone: string): number {
	let known = zones.get(zone);
	if (!known) {
		known = { formatter: zoneFormatter("en-US", zone, DIGITS), atMidnight: new Map() };
		zones.set(zone, known);
	}
	// A UTC day that starts and ends on one offset holds no clock change.
	const day = Math.floor(ms / DAY);
	const offset = offsetAtMidnight(known, day);
	return offset === offsetAtMidnight(known, day + 1) ? offset : measureOffset(known.formatter, ms);
}

/** The moment whose UTC fields read what the zone's clocks show. */
export const wallClockMs = (ms: number, zone: string): number => ms + offsetMinutes(ms, zone) * MINUTE;

const wallClock = (instant: Instant, zone: string): string => toInstant(wallClockMs(toMs(instant), zone));
export const localDateOf = (instant: Instant, zone: string): LocalDate => wallClock(instant, zone).slice(0, 10);
export const localTimeOf = (instant: Instant, zone: string): LocalTime => wallClock(instant, zone).slice(11, 16);

/** Every moment at which the zone's clocks read `wallMs`: none when they skip it, two when they repeat it. */
export function momentsAt(wallMs: number, zone: string): number[] {
	const before = offsetMinutes(wallMs - DAY, zone);
	const after = offsetMinutes(wallMs + DAY, zone);
	return (before === after ? [before] : [before, after])
		.map((offset) => wallMs - offset * MINUTE)
		.filter((ms) => wallClockMs(ms, zone) === wallMs);
}

export const instantsAt = (date: LocalDate, time: LocalTime, zone: string): Instant[] =>
	momentsAt(Date.parse(`${date}T${time}:00Z`), zone).map(toInstant);

/** The first moment of a local day, also where the clocks skip midnight. */
export function startOfLocalDay(date: LocalDate, zone: string): Instant {
	const wall = Date.parse(date);
	return instantsAt(date, "00:00", zone)[0] ?? toInstant(wall - offsetMinutes(wall - DAY, zone) * MINUTE);
}

/** The first moment after `instant` at which the zone's clocks show `time`. */
export function nextInstantAt(instant: Instant, time: LocalTime, zone: string): Instant {
	for (let date = localDateOf(instant, zone); ; date = addDays(date, 1)) {
		const found = instantsAt(date, time, zone).find((candidate) => candidate > instant);
		if (found) return found;
	}
}

/** The +1 or -1 beside a time whose local day differs from `date`. */
export const dayShift = (date: LocalDate, instant: Instant, zone: string): number =>
	daysBetween(date, localDateOf(instant, zone));
