/** Wraps work so that its runs never overlap. Calls made during a run share the one run that follows it. */
export function oneAtATime<Result>(work: () => Promise<Result>): () => Promise<Result> {
	let last: Promise<unknown> = Promise.resolve();
	let waiting: Promise<Result> | null = null;
	const start = () => {
		waiting = null;
		return work();
	};
	return () => (last = waiting ??= last.then(start, start));
}
