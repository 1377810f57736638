import type { Direction } from "@flight-planner/core/board/types";
import { arrivalDelayMin, DELAY_THRESHOLD_MIN, departureDelayMin } from "@flight-planner/core/flights/status";
import type { Flight, Phase } from "@flight-planner/core/flights/types";

import type { Tone } from "@/constants/palette";

import type { Say } from "./phrases";

const PHASE_TONES: Record<Phase, Tone> = {
	scheduled: "hint",
	checkin_open: "accent",
	boarding: "good",
	departed: "hint",
	landed: "hint",
	cancelled: "bad",
	diverted: "bad",
	unknown: "hint",
};

export type StatusWords = { text: string; tone: Tone };

/** A flight's phase and delay in words, such as "Boarding, 40 min late". The delay is that of the end one looks from. */
export function describeStatus(say: Say, flight: Flight, direction: Direction = "departures"): StatusWords {
	if (flight.withdrawn) return { text: say("status.withdrawn"), tone: "bad" };
	const { phase } = flight;
	const plain = { text: say(`status.${phase}`), tone: PHASE_TONES[phase] };
	if (plain.tone === "bad") return plain;

	const minutes = direction === "arrivals" || phase === "landed" ? arrivalDelayMin(flight) : departureDelayMin(flight);
	if (Math.abs(minutes) < DELAY_THRESHOLD_MIN) return plain;
	if (minutes < 0)
		return {
			text: say("status.early", { status: plain.text, minutes: -minutes }),
			tone: phase === "landed" ? "good" : "late",
		};
	const waiting = phase === "scheduled" || phase === "unknown";
	return { text: say(waiting ? "status.delayedBy" : "status.late", { status: plain.text, minutes }), tone: "late" };
}
