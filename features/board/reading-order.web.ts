const SETTLE_MS = 150;
let timer: ReturnType<typeof setTimeout> | undefined;

/**
 * FlashList reuses its cells wherever they are in the page, and places them with `top`. The Tab key and screen readers
 * follow the page, so once the list is still, its cells are put into the order that is seen.
 */
export function restoreReadingOrder(scroller: unknown): void {
	clearTimeout(timer);
	timer = setTimeout(() => {
		const cell = (scroller as HTMLElement | undefined)
			?.querySelector("[data-testid=flight]")
			?.closest("[style*='top:']");
		const holder = cell?.parentElement;
		if (!holder) return;
		const cells = Array.from(holder.children) as HTMLElement[];
		const sorted = [...cells].sort((a, b) => parseFloat(a.style.top) - parseFloat(b.style.top));
		if (sorted.every((one, index) => one === cells[index])) return;
		// Moving an element takes its focus away, so the others move around that one.
		const at = Math.max(
			0,
			sorted.findIndex((one) => one.contains(document.activeElement)),
		);
		sorted[at]?.before(...sorted.slice(0, at));
		sorted[at]?.after(...sorted.slice(at + 1));
	}, SETTLE_MS);
}
