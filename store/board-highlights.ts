import { SECOND } from "@flight-planner/core/time/units";
import { create } from "zustand";

type Timer = ReturnType<typeof setTimeout>;

/** The flights that have just changed, by id, each with the timer that ends its highlight. */
export const useJustChanged = create<Record<string, Timer>>()(() => ({}));

const HIGHLIGHT_MS = 4 * SECOND;
const running = new Set<Timer>();

export function highlight(ids: string[]): void {
	if (ids.length === 0) return;
	const timer: Timer = setTimeout(() => {
		running.delete(timer);
		const later = Object.entries(useJustChanged.getState()).filter(([, other]) => other !== timer);
		useJustChanged.setState(Object.fromEntries(later), true);
	}, HIGHLIGHT_MS);
	running.add(timer);
	useJustChanged.setState(Object.fromEntries(ids.map((id) => [id, timer])));
}

export function clearHighlights(): void {
	running.forEach((timer) => clearTimeout(timer));
	running.clear();
	useJustChanged.setState({}, true);
}
