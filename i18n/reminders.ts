import { displayNumber } from "@flight-planner/core/flights/numbers";
import { formatZoned, type TimeStyle } from "@flight-planner/core/time/display";
import type { Instant } from "@flight-planner/core/time/units";
import { localDateOf, offsetMinutes } from "@flight-planner/core/time/zones";
import type { Reminder } from "@flight-planner/core/trips/reminders";

import type { Say } from "./phrases";

/** A reminder names its own times, so that one which rings late, or was not moved in time, misleads nobody. */
export function describeReminder(say: Say, style: TimeStyle, { trip, kind, at, deadline }: Reminder) {
	const { flight, depAirport, arrAirport, leavePlan } = trip;
	const zone = depAirport.timeZone;
	const zoned = (instant: Instant, where = zone) => formatZoned(instant, where, style, localDateOf(at, where));
	const home = leavePlan?.homeTimeZone ?? zone;
	const elsewhere = offsetMinutes(Date.parse(at), home) !== offsetMinutes(Date.parse(at), zone);

	const name = say("reminder.flight", {
		flight: displayNumber(flight) || say("trip.unnumbered"),
		city: arrAirport.city,
	});
	const title = say(`reminder.${kind}`, { flight: name });
	return {
		title: flight.sample ? `${say("flight.sample")}: ${title}` : title,
		body: say(kind === "leave" && leavePlan?.deskFirst ? "reminder.leaveForDeskBody" : `reminder.${kind}Body`, {
			at: kind === "leave" && elsewhere ? `${zoned(at, home)} (${zoned(at)})` : zoned(at),
			deadline: zoned(deadline),
			deskCloses: zoned(trip.timers.airportClose),
			airport: depAirport.iata ?? depAirport.id,
		}),
	};
}
