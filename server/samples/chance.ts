/* Repeatable chance: the same seed gives the same answer in every process and after every restart. */

/** FNV-1a. */
export function seedOf(text: string): number {
	let hash = 0x811c9dc5;
	for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
	return hash >>> 0;
}

/** From 0 to below 1. Each `draw` of one seed is independent of the others. */
export function chance(seed: number, draw: number): number {
	let bits = seed ^ Math.imul(draw + 1, 0x9e3779b9);
	bits = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
	bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
	return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
}

export type Dice = {
	/** True in this share of cases. */
	happens: (share: number) => boolean;
	/** A whole number, with both ends included. */
	between: (low: number, high: number) => number;
	pick: <Item>(items: readonly Item[]) => Item | undefined;
};

/** A series of draws from one seed. */
export function diceOf(text: string): Dice {
	const seed = seedOf(text);
	let draws = 0;
	const between = (low: number, high: number) => low + Math.floor(chance(seed, draws++) * (high - low + 1));
	return {
		happens: (share) => chance(seed, draws++) < share,
		between,
		pick: (items) => items[between(0, items.length - 1)],
	};
}
