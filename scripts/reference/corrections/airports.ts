/* Where the sources are out of date or wrong. Model-compiled and unverified. */
import type { Airport } from "@flight-planner/core/reference/types";

/** A code that was replaced, or whose airport closed in favour of another, and the code that it now finds. */
export const SUCCESSORS: Record<string, string> = {
	ADA: "COV",
	DAX: "DZH",
	DJT: "PBI",
	EAP: "BSL",
	FRU: "BSZ",
	ISN: "XWA",
	KIV: "RMO",
	LGP: "DRP",
	MLH: "BSL",
	PNH: "KTI",
	RAJ: "HSR",
	REP: "SAI",
	SXF: "BER",
	THF: "BER",
	TSE: "NQZ",
	TXL: "BER",
	ZGC: "LHW",
};

export const CLOSED = ["DSA", "PLH"];

export const FIXES: Record<string, Partial<Airport>> = {
	BSZ: { city: "Bishkek" },
	ISL: { scheduled: false },
};

/**
 * As of 1 January 2025; states only, without their overseas territories. From
 * http://turkishindustry.com/author-news/two-countries-officially-joined-the-schengen-area and
 * https://bulgariatravel.org/shengen/.
 */
export const SCHENGEN = "AT BE BG CH CZ DE DK EE ES FI FR GR HR HU IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK".split(
	" ",
);
