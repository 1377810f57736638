export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** An ISO 8601 instant in UTC with milliseconds, so that text order is time order. */
export type Instant = string;
/** A calendar date at some airport, as `YYYY-MM-DD`. */
export type LocalDate = string;
/** A wall-clock time, as `HH:MM`. */
export type LocalTime = string;

export const toMs = (instant: Instant): number => Date.parse(instant);
export const toInstant = (ms: number): Instant => new Date(ms).toISOString();

export const addMinutes = (instant: Instant, minutes: number): Instant =>
	toInstant(toMs(instant) + Math.round(minutes * MINUTE));

/** Positive when `to` is the later one. */
export const minutesBetween = (from: Instant, to: Instant): number => (toMs(to) - toMs(from)) / MINUTE;

export const addDays = (date: LocalDate, days: number): LocalDate =>
	toInstant(Date.parse(date) + days * DAY).slice(0, 10);

export const daysBetween = (from: LocalDate, to: LocalDate): number => (Date.parse(to) - Date.parse(from)) / DAY;

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (date: LocalDate): number => new Date(date).getUTCDay() || 7;

export function isLocalDate(text: string): boolean {
	const ms = /^\d{4}-\d\d-\d\d$/.test(text) ? Date.parse(text) : NaN;
	return !Number.isNaN(ms) && toInstant(ms).startsWith(text);
}
