import type { Tone } from "@/constants/palette";

import type { Board } from "./useBoard";

/** How far the board can be trusted. Each has its own words. */
export type Standing = "loading" | "offline" | "failed" | "live" | "sample" | "schedule" | "unavailable" | "none";

export function standingOf({ data, current, offline, error }: Board): Standing {
	if (current && data) return data.feed;
	if (error && error.status > 0) return "failed";
	return offline ? "offline" : error ? "failed" : "loading";
}

export const STANDING_TONES: Record<Standing, Tone> = {
	loading: "hint",
	offline: "late",
	failed: "bad",
	live: "good",
	sample: "late",
	schedule: "hint",
	unavailable: "bad",
	none: "hint",
};
