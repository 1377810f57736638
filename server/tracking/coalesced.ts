/**
 * Makes a task that never overlaps itself. Calls made during a run share the one run that follows it, so each
 * caller waits for a run that began after its call.
 */
export function coalesced(task: () => Promise<void>): () => Promise<void> {
	let last: Promise<unknown> = Promise.resolve();
	let waiting: Promise<void> | null = null;
	return () => {
		if (waiting) return waiting;
		const run = last.then(() => {
			waiting = null;
			return task();
		});
		last = run.catch(() => undefined);
		return (waiting = run);
	};
}
