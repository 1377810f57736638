import { HOUR, toMs } from "../time/units";
import type { BoardRow } from "./rows";
import type { Span } from "./span";

export type HourLoad = { ms: number; flights: number; delayed: number; cancelled: number };

export type Glance = {
	/** Of the flights that have a reported status, those neither late, cancelled nor diverted. Null with none. */
	onTimePercent: number | null;
	/** The median among the late flights. */
	typicalDelayMin: number | null;
	cancelled: number;
	hours: HourLoad[];
};

/** Sums up a window. A late flight from before it counts towards its first hour. */
export function glanceOf(rows: BoardRow[], span: Span): Glance {
	const fromMs = toMs(span.from);
	const hours = Array.from({ length: Math.ceil((toMs(span.to) - fromMs) / HOUR) }, (_, index) => ({
		ms: fromMs + index * HOUR,
		flights: 0,
		delayed: 0,
		cancelled: 0,
	}));
	const delays: number[] = [];
	let reported = 0;
	let onTime = 0;

	for (const { flight, statuses, delayMin, scheduledMs } of rows) {
		const hour = hours[Math.max(0, Math.floor((scheduledMs - fromMs) / HOUR))];
		if (!hour) continue;
		hour.flights++;
		if (flight.live && !statuses.includes("unknown")) reported++;
		if (statuses.includes("cancelled")) hour.cancelled++;
		else if (statuses.includes("delayed")) {
			hour.delayed++;
			delays.push(delayMin);
		} else if (flight.live && flight.phase !== "unknown" && flight.phase !== "diverted") onTime++;
	}

	delays.sort((a, b) => a - b);
	const middle = delays.slice(Math.ceil(delays.length / 2) - 1, Math.floor(delays.length / 2) + 1);
	return {
		// Rounded down, so that 100% means every flight.
		onTimePercent: reported > 0 ? Math.floor((onTime * 100) / reported) : null,
		typicalDelayMin: delays.length > 0 ? Math.round(middle.reduce((sum, delay) => sum + delay) / middle.length) : null,
		cancelled: hours.reduce((sum, hour) => sum + hour.cancelled, 0),
		hours,
	};
}
