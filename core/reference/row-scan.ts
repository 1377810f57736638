const BLOCK_ROWS = 256;

type Block = { text: string; starts: number[] };

/** Where in `text`, at or after `from`, the next hit is, or -1. */
export type Finder = (text: string, from: number) => number;

const isLetter = (code: number) => code >= 97 && code <= 122;

export const startsWord = (text: string, at: number): boolean => !isLetter(text.charCodeAt(at - 1));

/** Finds `word` at the start of a word, or with `whole` as a whole one. */
export const wordFinder =
	(word: string, whole = false): Finder =>
	(text, from) => {
		let at = text.indexOf(word, from);
		while (at >= 0 && (!startsWord(text, at) || (whole && isLetter(text.charCodeAt(at + word.length))))) {
			at = text.indexOf(word, at + 1);
		}
		return at;
	};

/**
 * Finds rows by their text without an index, which a slow phone would have to build before the first keystroke showed.
 * Rows are joined into long strings when a scan first gets that far, so the engine's native string search does the work.
 * A scan calls `visit` for each row with a hit, in order, for as long as `wanted` holds for the row.
 */
export function rowScanner(rows: readonly string[]) {
	const blocks: Block[] = [];

	function blockFrom(first: number): Block {
		// "İ" alone grows when it is made small, which would shift the rows' starts.
		const lines = rows.slice(first, first + BLOCK_ROWS);
		const text = lines.join("\n").replaceAll("İ", "i").toLowerCase();
		let next = 0;
		return { text, starts: lines.map((line) => (next += line.length + 1) - line.length - 1) };
	}

	return (find: Finder, wanted: (row: number) => boolean, visit: (row: number) => void): void => {
		for (let first = 0; first < rows.length && wanted(first); first += BLOCK_ROWS) {
			const { text, starts } = (blocks[first / BLOCK_ROWS] ??= blockFrom(first));
			let line = 0;
			for (let at = find(text, 0); at >= 0; at = find(text, starts[line + 1] ?? text.length)) {
				while ((starts[line + 1] ?? Infinity) <= at) line++;
				if (!wanted(first + line)) return;
				visit(first + line);
			}
		}
	};
}
