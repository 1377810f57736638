import { DAY, MINUTE, SECOND } from "@flight-planner/core/time/units";

import { type DateOrder, quote, skip } from "../reader";
import type { Day } from "../series";
import { parseDate, SPREADSHEET_EPOCH } from "./dates";

/** A time cell as written. */
export type WrittenTime = {
	/** Since midnight. */
	ms: number;
	day?: Day;
	/** Minutes ahead of UTC. Without it the time is the airport's own. */
	offset?: number;
	/** The 1 of "09:25+1". */
	daysLater?: number;
};

const CLOCK = /(\d\d?)(?:[:.h](\d\d)(?::(\d\d)(?:[.,](\d+))?)?|(\d\d))?/.source;
const HALF = /(?: ?([ap])\.? ?m\.?)?(?: ?(?:h|hrs|uhr|lt|l))?/.source;
const ZONE = /(?: ?(z|utc|gmt)| ?([+-]\d\d):?(\d\d)?| ?\(?([+-]\d)\)?)?/.source;
const TIME = new RegExp(`^(?:(.{6,30}?)(?:t|,? | at ))??${CLOCK}${HALF}${ZONE}$`);
const SPREADSHEET_NUMBER = /^(?:0|([3-6]\d{4}))[.,](\d+)$/;

/** A time cell that lost its format shows the part of the day that has passed: 0.2361 is 05:40. */
function parseFraction(cell: string): WrittenTime | undefined {
	const [, serial, digits] = SPREADSHEET_NUMBER.exec(cell) ?? [];
	if (!digits) return undefined;
	if (!serial && digits.length < 3 && Number(digits.padEnd(2, "0")) < 60)
		skip(`${quote(cell)} may be a time or a part of a day. Write it as HH:MM.`);
	const ms = Math.round((Number(`0.${digits}`) * DAY) / MINUTE) * MINUTE;
	return serial ? { ms, day: Number(serial) + SPREADSHEET_EPOCH } : { ms };
}

export function parseTime(cell: string, order?: DateOrder): WrittenTime {
	const unreadable = () => skip(`${quote(cell)} is not a time. Write HH:MM or YYYY-MM-DD HH:MM.`);
	const fraction = parseFraction(cell);
	if (fraction) return fraction;
	// A spreadsheet drops the zeros of 0030. Up to 24 the number could as well be an hour.
	const text = /^(0|2[5-9]|[3-5]\d)$/.test(cell) ? cell.padStart(4, "0") : cell.toLowerCase().replace(/\s+/g, " ");
	const [, date, hours, apart, seconds = 0, part = "0", joined, half, utc, offsetHours, offsetMinutes = 0, days] =
		TIME.exec(text) ?? unreadable();
	const minutes = apart ?? joined ?? (half ? 0 : unreadable());
	if (half && Number(hours) > 12) unreadable();
	const hour = half ? (Number(hours) % 12) + (half === "p" ? 12 : 0) : Number(hours);
	const ms = (hour * 60 + Number(minutes)) * MINUTE + Math.floor(Number(`${seconds}.${part.slice(0, 3)}`) * SECOND);
	if (Number(minutes) > 59 || Number(seconds) > 59 || ms > DAY) unreadable();

	const time: WrittenTime = { ms };
	if (date) time.day = parseDate(date, order) ?? unreadable();
	if (days) time.daysLater = date ? unreadable() : Number(days);
	if (utc) time.offset = 0;
	if (offsetHours) {
		// "09:25+01" could be the next day or a zone.
		if (Math.abs(Number(offsetHours)) > 14 || Number(offsetMinutes) > 59 || (!date && !offsetMinutes)) unreadable();
		time.offset = Number(offsetHours) * 60 + Number(offsetMinutes) * (offsetHours.startsWith("-") ? -1 : 1);
	}
	return time;
}
