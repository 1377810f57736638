import { displayNumber } from "@flight-planner/core/flights/numbers";
import { formatDate, formatZoned } from "@flight-planner/core/time/display";
import { addMinutes, type Instant } from "@flight-planner/core/time/units";
import type { Trip } from "@flight-planner/core/trips/types";

import { describeStatus } from "@/i18n/flight-status";
import type { Say } from "@/i18n/phrases";
import type { CalendarEntry } from "@/services/calendar-file";
import type { Wording } from "@/store/wording";

const LENGTH_WITHOUT_ARRIVAL_MIN = 60;

/** "LH 400 Frankfurt → New York". */
export function flightTitle(say: Say, { flight, depAirport, arrAirport }: Trip): string {
	const title = `${displayNumber(flight) || say("flight.charter")} ${depAirport.city} → ${arrAirport.city}`;
	return flight.sample ? `${say("flight.sample")}: ${title}` : title;
}

/** The timetable's facts. They go to other people and shared calendars, so the home and the leave time stay out. */
function scheduleLines({ say, timeStyle }: Wording, { flight, depAirport, arrAirport, timers }: Trip): string[] {
	const at = (instant: Instant, zone = depAirport.timeZone) => formatZoned(instant, zone, timeStyle, flight.date);
	return [
		say("share.departs", {
			airport: depAirport.id,
			date: formatDate(flight.date, timeStyle),
			time: at(flight.schedDep),
		}),
		flight.schedArr && say("share.arrives", { airport: arrAirport.id, time: at(flight.schedArr, arrAirport.timeZone) }),
		flight.terminal && say("share.terminal", { terminal: flight.terminal }),
		say("share.deskCloses", { time: at(timers.airportClose) }),
	].filter((line) => typeof line === "string");
}

export function tripText(wording: Wording, trip: Trip): string {
	const { say } = wording;
	const { flight } = trip;
	const news = [
		flight.live && describeStatus(say, flight).text,
		flight.gate && say("share.gate", { gate: flight.gate }),
	];
	return [flightTitle(say, trip), ...scheduleLines(wording, trip), ...news].filter(Boolean).join("\n");
}

export const calendarEntry = (wording: Wording, trip: Trip): CalendarEntry => ({
	id: trip.id,
	title: flightTitle(wording.say, trip),
	start: trip.flight.schedDep,
	end: trip.flight.schedArr ?? addMinutes(trip.flight.schedDep, LENGTH_WITHOUT_ARRIVAL_MIN),
	timeZone: trip.depAirport.timeZone,
	location: trip.depAirport.name,
	notes: scheduleLines(wording, trip).join("\n"),
});
