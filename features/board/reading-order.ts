/** A phone's screen reader follows the rows as they lie on the screen, so only the web has anything to do here. */
export function restoreReadingOrder(_scroller: unknown): void {}
