import { directory } from "../reference/bundled";
import { completeTrip } from "../trips/complete";
import { manualFlightOf } from "../trips/manual";
import { NO_OFFSETS } from "../trips/windows";

/** A time on the morning of the trip below, in London. */
export const bst = (time, date = "2027-07-17") => new Date(`${date}T${time}:00+01:00`).toISOString();

export const PLAN = { mode: "taxi", travelMin: 45, bufferMin: 15, reminderSet: true, homeTimeZone: null };

/** Gatwick to Antalya at 05:40 with a bag, on typical check-in times: online 05:40 to 03:40, desks 02:40 to 04:40. */
export function gatwickTrip({ flight = {}, date = "2027-07-17", ...facts } = {}) {
	const ticket = { date, from: "LGW", to: "AYT", departure: "05:40", arrival: "12:00", isCharter: false };
	return completeTrip(
		{
			id: date,
			hasCheckedBag: true,
			checkedIn: false,
			freeTimeMin: 0,
			delayConfirmed: false,
			leavePlan: null,
			airline: null,
			overrides: { ...NO_OFFSETS, arriveBeforeMin: null },
			flight: { ...manualFlightOf(ticket, directory, "flight"), phase: "scheduled", live: true, ...flight },
			depAirport: directory.airport("LGW"),
			arrAirport: directory.airport("AYT"),
			...facts,
		},
		NO_OFFSETS,
	);
}
