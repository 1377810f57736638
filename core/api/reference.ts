import { z } from "zod";

import type { Airport, ExpressTrain } from "../reference/types";
import { airportCode, text } from "./fields";

export const airportSearch = z.object({
	q: text(80).min(1),
	limit: z.coerce.number().int().min(1).max(50).default(20),
});

export const airportParams = z.object({ id: airportCode });

export const referenceQuery = z.object({
	/** The version that the caller has. */
	version: z.string().max(40).optional(),
	/** The only format that the caller can read. */
	format: z.coerce.number().int().optional(),
});

export type AirportDetail = Airport & { terminals: string[]; expressTrains: ExpressTrain[] };
