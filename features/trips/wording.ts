import { displayNumber } from "@flight-planner/core/flights/numbers";
import { hasLeft, isCalledOff } from "@flight-planner/core/flights/status";
import type { Flight } from "@flight-planner/core/flights/types";
import type { OffsetName } from "@flight-planner/core/reference/types";
import { formatDate, formatDuration, formatZoned, type TimeStyle } from "@flight-planner/core/time/display";
import { type Instant, minutesBetween, MINUTE, toMs } from "@flight-planner/core/time/units";
import { localDateOf } from "@flight-planner/core/time/zones";
import { tripEnd } from "@flight-planner/core/trips/milestones";
import type { NextStep } from "@flight-planner/core/trips/next-step";
import type { Trip, Windows } from "@flight-planner/core/trips/types";

import type { Tone } from "@/constants/palette";
import type { Say } from "@/i18n/phrases";

const URGENT_MIN = 30;

export const flightName = (say: Say, flight: Flight): string => displayNumber(flight) || say("trip.unnumbered");

/** "Sat 17 Jul, 05:40 BST". */
export const formatMoment = (instant: Instant, zone: string, style: TimeStyle): string =>
	`${formatDate(localDateOf(instant, zone), style)}, ${formatZoned(instant, zone, style)}`;

export const timeLeft = (at: Instant, now: Instant): string =>
	toMs(at) - toMs(now) < MINUTE ? "<1m" : formatDuration(toMs(at) - toMs(now));

/** "Online check-in closes in 3h 12m". */
export const describeStep = (say: Say, { kind, at, estimated }: NextStep, now: Instant): string =>
	say(`next.${kind}`, { time: estimated ? say("next.about", { time: timeLeft(at, now) }) : timeLeft(at, now) });

/** A deadline turns amber when it is near. An opening or a landing never does. */
export function stepTone({ kind, at }: NextStep, now: Instant): Tone {
	const deadline = kind !== "onlineOpen" && kind !== "deskOpen" && kind !== "arrival";
	return kind === "airport" || (deadline && minutesBetween(now, at) <= URGENT_MIN) ? "late" : "accent";
}

/** What stands in place of a timer when the trip has none left. */
export function describeRest(say: Say, trip: Trip, now: Instant): string {
	const { flight } = trip;
	if (isCalledOff(flight)) return say(flight.isCharter ? "rest.calledOffCharter" : "rest.calledOff");
	if (flight.phase === "diverted")
		return flight.divertedTo ? say("rest.divertedTo", { airport: flight.divertedTo }) : say("rest.diverted");
	if (flight.phase === "landed") return say("rest.landed", { city: trip.arrAirport.city });
	if (now >= tripEnd(trip) || !flight.live) return say("rest.over");
	return say(hasLeft(flight) ? "rest.flying" : "rest.dueOut");
}

/** Where a window's offsets came from. Its two ends are named apart when they differ. */
export function describeOrigin(say: Say, windows: Windows, flight: Flight, which: "online" | "desk"): string {
	if (which === "online" && windows.timers.onlineClose === null) return say("origin.noOnline");
	const [opens, closes] = (
		which === "online"
			? (["onlineCheckinOpenH", "onlineCheckinCloseH"] as const)
			: (["airportCheckinOpenMin", "airportCheckinCloseMin"] as const)
	).map((name) => originOf(say, windows, flight, name)) as [string, string];
	return opens === closes ? say("origin.both", { origin: opens }) : say("origin.each", { opens, closes });
}

export function originOf(say: Say, { offsetOrigins }: Windows, flight: Flight, name: OffsetName): string {
	const origin = offsetOrigins[name];
	return say(origin === "typical" && flight.isCharter ? "origin.typicalCharter" : `origin.${origin}`);
}
