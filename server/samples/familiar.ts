/* Model-made lists that make the sample world look familiar. They are no timetable to travel by. */
import type { LocalTime } from "@flight-planner/core/time/units";

/** Flights that people try first. They fly daily and keep to time unless scripted, so a demo goes as planned. */
export const WELL_KNOWN: [flight: string, stops: string, leaves: LocalTime, codeshares?: string][] = [
	["LH 400", "FRA JFK", "10:55", "UA8841"],
	["LH 401", "JFK FRA", "15:55", "UA8840"],
	["UA 938", "ORD LHR", "21:10", "LH9355"],
	["BA 117", "LHR JFK", "08:20", "AA6930"],
	["BA 112", "JFK LHR", "18:30", "AA6931"],
	["AA 100", "JFK LHR", "18:15", "BA1511"],
	["AF 6", "CDG JFK", "13:30", "DL8601"],
	["KL 641", "AMS JFK", "13:20", "DL9348"],
	["EK 1", "DXB LHR", "07:45"],
	["EK 2", "LHR DXB", "13:40"],
	["TK 1", "IST JFK", "14:10"],
	["IB 211", "MAD JFK", "12:25"],
	["NH 110", "HND JFK", "11:00"],
	["QF 1", "SYD SIN LHR", "16:40"],
	["SQ 26", "SIN FRA JFK", "23:55"],
];

export const HOLIDAY_AIRPORTS = `
	AYT DLM BJV HER RHO CFU KGS ZTH CHQ PMI IBZ AGP ALC TFS LPA ACE FUE FAO FNC HRG SSH RMF NBE DJE MIR AGA BOJ VAR LCA PFO
	SPU DBV TIV OLB SID BVC ZNZ MBA MLE GOI HKT KBV CXR PQC DPS CUN PUJ POP MBJ VRA PVR SJD AUA NAS`
	.trim()
	.split(/\s+/);

/** Plainly made up, so that nobody takes a sample for their own holiday. */
export const TOUR_OPERATORS = [
	"Sample Sun Tours",
	"Example Holidays",
	"Demo Beach Travel",
	"Pretend Palms",
	"Make-Believe Voyages",
];
