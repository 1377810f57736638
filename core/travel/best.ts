import type { ModeEstimate } from "./types";

/** Of the modes that run at that hour, the one that lets the traveller leave latest. */
export const bestMode = (modes: ModeEstimate[]): ModeEstimate | undefined =>
	modes.filter(({ available }) => available).sort((a, b) => a.travelMin - b.travelMin)[0];
