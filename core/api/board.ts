import { z } from "zod";

import { DIRECTIONS } from "../board/types";
import { airportCode, instant } from "./fields";

export const MAX_BOARD_LIMIT = 5000;
const DEFAULT_LIMIT = 1000;
const MAX_AIRLINES = 50;

const airlineCodes = z
	.union([z.string(), z.array(z.string())])
	.transform((given) => [given].flat().flatMap((codes) => codes.split(",").filter(Boolean)))
	.pipe(
		z
			.array(
				z
					.string()
					.trim()
					.regex(/^[A-Za-z\d]{2,3}$/, "Expected an airline's IATA or ICAO code"),
			)
			.max(MAX_AIRLINES, `Name at most ${MAX_AIRLINES} airlines`),
	);

/** A parameter that is left empty, as in `?from=&to=`, counts as not given. */
const unlessEmpty = <Schema extends z.ZodType>(schema: Schema) =>
	z.preprocess((value) => (value === "" ? undefined : value), schema.optional()).optional();

export const boardParams = z.object({ id: airportCode });

export const boardQuery = z.object({
	direction: z.enum(DIRECTIONS).default("departures"),
	from: unlessEmpty(instant),
	to: unlessEmpty(instant),
	airline: airlineCodes.optional(),
	charter: unlessEmpty(z.enum(["true", "false"])),
	limit: z.coerce.number().int().min(1).max(MAX_BOARD_LIMIT).default(DEFAULT_LIMIT),
	cursor: unlessEmpty(z.string().max(100)),
});
export type BoardQuery = z.output<typeof boardQuery>;

export const boardWatch = z.object({ airport: airportCode.nullable(), direction: z.enum(DIRECTIONS) });
