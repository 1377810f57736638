/* Pieces that request schemas share. The app imports only types from `api/`, which keeps zod out of its bundle. */
import { z } from "zod";

import { isLocalDate, toInstant } from "../time/units";
import { type Range, RANGES } from "../trips/ranges";

const FIRST_YEAR = "1990";
const LAST_YEAR = "2100";
const plausible = (text: string) => text > FIRST_YEAR && text < LAST_YEAR;
const YEARS = `The year must be from ${FIRST_YEAR} to before ${LAST_YEAR}`;

export const id = z.uuid();
export const idParams = z.object({ id });
export const instant = z.iso
	.datetime({ offset: true, abort: true })
	.refine(plausible, YEARS)
	.overwrite((text) => toInstant(Date.parse(text)));
export const localDate = z.string().refine(isLocalDate, "Expected a date as YYYY-MM-DD").refine(plausible, YEARS);
export const localTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Expected a time as HH:MM");
export const airportCode = z
	.string()
	.trim()
	.regex(/^[A-Za-z\d]{3,4}$/, "Expected an airport's IATA or ICAO code");
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** Text that a person typed. PostgreSQL can store neither a NUL character nor half a surrogate pair. */
export const text = (max: number) =>
	z
		.string()
		.trim()
		.max(max)
		.refine((value) => !/[\0\p{Cs}]/u.test(value), "Contains a character that is not text");

export const ranged = ({ min, max, whole }: Range) => (whole ? z.int() : z.number()).min(min).max(max);

export const checkinOffsets = {
	onlineCheckinOpenH: ranged(RANGES.onlineCheckinOpenH).nullable(),
	onlineCheckinCloseH: ranged(RANGES.onlineCheckinCloseH).nullable(),
	airportCheckinOpenMin: ranged(RANGES.airportCheckinOpenMin).nullable(),
	airportCheckinCloseMin: ranged(RANGES.airportCheckinCloseMin).nullable(),
};
