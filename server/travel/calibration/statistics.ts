export const sum = (values: number[]): number => values.reduce((a, b) => a + b, 0);
export const mean = (values: number[]): number => sum(values) / values.length;

/** The smallest value that `share` of all values do not exceed. */
export const quantile = (values: number[], share: number): number =>
	[...values].sort((a, b) => a - b)[Math.ceil(share * values.length) - 1] ?? 0;

/** The least-squares line through points. */
export function line(points: [x: number, y: number][]): { intercept: number; slope: number } {
	const meanX = mean(points.map(([x]) => x));
	const meanY = mean(points.map(([, y]) => y));
	const slope = sum(points.map(([x, y]) => (x - meanX) * (y - meanY))) / sum(points.map(([x]) => (x - meanX) ** 2));
	return { intercept: meanY - slope * meanX, slope };
}
