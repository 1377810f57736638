import { type Finder, startsWord } from "./row-scan";

/** Whether `text` has `word` at `at`, but for one letter that is wrong, missing, extra, or swapped with the next. */
function nearlyAt(text: string, at: number, word: string): boolean {
	let same = 0;
	while (same < word.length && text.charCodeAt(at + same) === word.charCodeAt(same)) same++;
	if (same >= word.length - 1) return true;
	const slip = at + same;
	const rest = word.slice(same + 1);
	return (
		text.startsWith(rest, slip + 1) ||
		text.startsWith(rest, slip) ||
		text.startsWith(word.slice(same), slip + 1) ||
		(text[slip] === word[same + 1] && text[slip + 1] === word[same] && text.startsWith(rest.slice(1), slip + 2))
	);
}

/** Whether `word` nearly follows some `separator` in `text`. */
export function nearlyAfter(separator: string, text: string, word: string): boolean {
	for (let at = text.indexOf(separator); at >= 0; at = text.indexOf(separator, at + 1)) {
		if (nearlyAt(text, at + separator.length, word)) return true;
	}
	return false;
}

/** Finds `piece`, where one of the words that could start `offsets` before it is nearly `word`. */
const pieceFinder =
	(word: string, piece: string, offsets: number[]): Finder =>
	(text, from) => {
		for (let hit = text.indexOf(piece, from); hit >= 0; hit = text.indexOf(piece, hit + 1)) {
			for (const offset of offsets) {
				if (hit >= offset && startsWord(text, hit - offset) && nearlyAt(text, hit - offset, word)) return hit;
			}
		}
		return -1;
	};

/**
 * Between them, these find every word that starts nearly as `word`. One slip leaves whole either the letters before
 * the middle one or those after it, and looking for those is many times faster than comparing each word.
 */
export function typoFinders(word: string): Finder[] {
	const middle = Math.floor((word.length - 1) / 2);
	return [
		pieceFinder(word, word.slice(0, middle), [0]),
		pieceFinder(word, word.slice(middle + 1), [middle, middle + 1, middle + 2]),
	];
}
