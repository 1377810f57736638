import dayjs from "dayjs";
import "dayjs/locale/de.js";
import "dayjs/locale/es.js";
import utc from "dayjs/plugin/utc.js";

import type { Language } from "../words/languages";
import { type Instant, type LocalDate, MINUTE, toMs } from "./units";
import { dayShift, offsetMinutes, wallClockMs, zoneFormatter } from "./zones";

dayjs.extend(utc);

/** How one person reads times. */
export type TimeStyle = { language: Language; use24h: boolean };

const DAY_PATTERNS: Record<Language, string> = { en: "ddd D MMM", de: "ddd D. MMM", es: "ddd D MMM" };

/** "05:40" or "5:40 AM". */
export const formatClock = (instant: Instant, zone: string, { use24h }: TimeStyle): string =>
	dayjs.utc(wallClockMs(toMs(instant), zone)).format(use24h ? "HH:mm" : "h:mm A");

/** "Sat 17 Jul". */
export const formatDate = (date: LocalDate, { language }: TimeStyle): string =>
	dayjs.utc(date).locale(language).format(DAY_PATTERNS[language]);

/** "+1", "-1" or nothing, for a time on another local day than `date`. */
export function formatDayShift(date: LocalDate, instant: Instant, zone: string): string {
	const days = dayShift(date, instant, zone);
	return days === 0 ? "" : `${days > 0 ? "+" : ""}${days}`;
}

/** "05:40 BST", or "00:12 EDT +1" when it falls on another local day than `date`. */
export function formatZoned(instant: Instant, zone: string, style: TimeStyle, date?: LocalDate): string {
	const shift = date ? formatDayShift(date, instant, zone) : "";
	return `${formatClock(instant, zone, style)} ${zoneLabel(instant, zone)}${shift && ` ${shift}`}`;
}

/** "3h 12m", "2d 4h" or "45m". Rounds down, so that a deadline never looks further off than it is. */
export function formatDuration(ms: number): string {
	const minutes = Math.max(0, Math.floor(ms / MINUTE));
	const hours = Math.floor(minutes / 60);
	if (hours >= 48) return `${Math.floor(hours / 24)}d ${hours % 24}h`;
	return hours > 0 ? `${hours}h ${minutes % 60}m` : `${minutes}m`;
}

const labels = new Map<string, string>();

/** The zone's usual abbreviation at a moment, such as "CEST", or else its offset, such as "UTC+5:30". */
export function zoneLabel(instant: Instant, zone: string): string {
	const ms = toMs(instant);
	const offset = offsetMinutes(ms, zone);
	const key = `${zone} ${offset}`;
	let label = labels.get(key);
	if (!label) {
		label = abbreviation(ms, zone) ?? offsetLabel(offset);
		labels.set(key, label);
	}
	return label;
}

function abbreviation(ms: number, zone: string): string | undefined {
	const locale =
		zone.startsWith("Europe/") || zone.startsWith("Atlantic/")
			? "en-GB"
			: zone.startsWith("Australia/")
				? "en-AU"
				: "en-US";
	return zoneFormatter(locale, zone, { timeZoneName: "short" })
		.format(ms)
		.match(/\b[A-Z]{3,4}$/)?.[0];
}

function offsetLabel(offset: number): string {
	const minutes = Math.abs(offset) % 60;
	const hours = Math.floor(Math.abs(offset) / 60);
	return `UTC${offset < 0 ? "-" : "+"}${hours}${minutes ? `:${String(minutes).padStart(2, "0")}` : ""}`;
}
