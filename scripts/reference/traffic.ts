import { correctionLines } from "./sources";

const RANK_PER_MILLION = 100;

/** Ranks of the busiest airports. Those on one line step down a little, which keeps their order. */
export const TRAFFIC = new Map(
	correctionLines("traffic.txt").flatMap((line) => {
		const [millions, ...codes] = line.split(" ");
		const top = Number(millions) * RANK_PER_MILLION;
		return codes.map((code, at) => [code, Math.round(top * (1 - (0.1 * at) / codes.length))] as const);
	}),
);

const RANK_BY_SIZE: Record<string, number> = { large_airport: 55, medium_airport: 25, small_airport: 4 };
const JET_RUNWAY_FEET = 9000;

/** A scheduled airport's rank: about its yearly passengers in ten thousands, guessed from its size where unlisted. */
export function rankFor(id: string, type: string, runwayFeet: number): number {
	const runway = Math.min(1.15, Math.max(0.3, (runwayFeet || 0) / JET_RUNWAY_FEET));
	return TRAFFIC.get(id) ?? Math.ceil((RANK_BY_SIZE[type] ?? 1) * runway ** 2);
}
