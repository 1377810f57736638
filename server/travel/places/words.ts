/* Turns an address or a place's name into plain words, so that both meet in one spelling. */
import { fold } from "@flight-planner/core/reference/fold";

const SPELLINGS = new Map([
	...["saint", "sainte", "ste", "sankt", "sint"].map((word) => [word, "st"] as const),
	["mt", "mount"],
	["ft", "fort"],
]);
/** Chinese and Japanese put no spaces between words, so each character counts as one. */
const WORD = /\p{Script=Han}|(?:(?!\p{Script=Han})[\p{L}\p{N}])+/gu;

export function wordsOf(text: string): string[] {
	const bare = text.normalize("NFKD").replace(/[\p{M}'’‘ʻʼ`]/gu, "");
	return (
		(bare.toLowerCase().match(WORD) ?? [])
			// Folding keeps only Latin letters, so a word in another script stays as it is.
			.map((word) => fold(word) || word)
			.map((word) => SPELLINGS.get(word) ?? word.replace(/^0?(\d\d?)(e|er|eme)?$/, "$1"))
	);
}

export const keyOf = (text: string): string => wordsOf(text).join(" ");
