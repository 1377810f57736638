import type { Position } from "../reference/types";
import type { TravelMode } from "../trips/types";

/** Where a journey starts. The door may be up to `radiusKm` from a position that stands for a whole town. */
export type Origin = Position & { radiusKm?: number };

/** `margin` allows for traffic and late trains, and `vague` for not knowing where in town the home is. */
export type LegKind = "walk" | "wait" | "drive" | "ride" | "change" | "train" | "terminal" | "margin" | "vague";
export type Leg = { kind: LegKind; minutes: number };

export type ModeEstimate = {
	mode: TravelMode;
	available: boolean;
	/** Why it is not available: its timetable has no train then, or it is night and no timetable is known. */
	reason: "not_running" | "unknown_at_night" | null;
	typicalMin: number;
	/** The cautious estimate, which `legs` add up to. */
	travelMin: number;
	legs: Leg[];
	/** Straight lines from the home, through any station, to the airport. */
	route: Position[];
	train: { line: string; station: string } | null;
};

/** `modes` has no express train for an airport without one. */
export type TravelReply = { modes: ModeEstimate[]; homeTimeZone: string };

/** What a typed address was resolved to. Only a `city` is wide enough to add time. */
export type Place = Position & {
	label: string;
	precision: "district" | "town" | "city";
	radiusKm: number;
	/** In a straight line to the airport. */
	distanceKm: number;
	timeZone: string;
};
