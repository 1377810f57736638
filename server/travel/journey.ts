import type { ExpressTrain } from "@flight-planner/core/reference/types";
import type { LegKind, ModeEstimate } from "@flight-planner/core/travel/types";

import type { Minutes } from "./drive";

/** One part of a journey, in whole minutes. */
export type Step = Minutes & { kind: LegKind };

export type Journey = Pick<ModeEstimate, "mode" | "reason"> & { steps: Step[]; train: ExpressTrain | null };

export function step(kind: LegKind, typical: number, cautious = typical): Step {
	return { kind, typical: Math.round(typical), cautious: Math.ceil(cautious) };
}

export const total = (steps: Step[], which: keyof Minutes): number => steps.reduce((sum, part) => sum + part[which], 0);
