export type Range = { min: number; max: number; whole: boolean };

/** What each number that a traveller types may be. Forms and request schemas both read this. */
export const RANGES = {
	onlineCheckinOpenH: { min: 0, max: 1440, whole: false },
	onlineCheckinCloseH: { min: 0, max: 48, whole: false },
	airportCheckinOpenMin: { min: 0, max: 2880, whole: true },
	airportCheckinCloseMin: { min: 0, max: 480, whole: true },
	arriveBeforeMin: { min: 0, max: 720, whole: true },
	freeTimeMin: { min: 0, max: 720, whole: true },
	bufferMin: { min: 0, max: 360, whole: true },
	travelMin: { min: 1, max: 1440, whole: true },
} satisfies Record<string, Range>;

export const inRange = (value: number, { min, max, whole }: Range): boolean =>
	value >= min && value <= max && (!whole || Number.isInteger(value));
