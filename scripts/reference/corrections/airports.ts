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

/** Codes that OpenTravelData still gives to their former airport. */
export const REASSIGNED = ["BSZ"];

/** Open, but without scheduled passenger flights. */
export const NO_FLIGHTS = "ALY ISL KBP IEV LWO ODS HRK DNK SIP ROV EHU TGK ENO".split(" ");

export const FIXES: Record<string, Partial<Airport>> = {
	CIF: { lat: 42.16, lon: 118.841 },
	CPO: { lat: -27.261, lon: -70.779 },
	KOW: { lat: 25.853, lon: 114.779 },
	KRY: { lat: 45.467, lon: 84.953 },
	NKC: { lat: 18.31, lon: -15.97, icao: "GQNO" },
	TAO: { lat: 36.362, lon: 120.088, name: "Qingdao Jiaodong International Airport" },
	YIH: { lat: 30.557, lon: 111.48 },
	HAY: {
		name: "Hacaritama Airport",
		city: "Aguachica",
		countryCode: "CO",
		timeZone: "America/Bogota",
		icao: "SKAG",
		lat: 8.247,
		lon: -73.581,
	},
	GUB: { timeZone: "America/Tijuana" },
	KTI: { icao: "VDTI" },
	LUN: { icao: "FLKK" },
	PDG: { icao: "WIEE" },
	STG: { timeZone: "America/Nome" },
	UMS: { timeZone: "Asia/Yakutsk" },
	USR: { timeZone: "Asia/Ust-Nera" },
};

/**
 * As of 1 January 2025; states only, without their overseas territories. From
 * http://turkishindustry.com/author-news/two-countries-officially-joined-the-schengen-area and
 * https://bulgariatravel.org/shengen/.
 */
export const SCHENGEN = "AT BE BG CH CZ DE DK EE ES FI FR GR HR HU IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK".split(
	" ",
);
