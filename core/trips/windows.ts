import type { CheckinOffsets, OffsetName } from "../reference/types";
import { addMinutes } from "../time/units";
import type { OffsetOrigin, TripFacts, Windows } from "./types";

const TYPICAL_ONLINE_OPEN_H = 24;
const TYPICAL_ONLINE_CLOSE_H = 2;
const TYPICAL_DESK_CLOSE_MIN = 60;
const ARRIVE_BEFORE_DESK_CLOSES_MIN = 30;

export const NO_OFFSETS: CheckinOffsets = {
	onlineCheckinOpenH: null,
	onlineCheckinCloseH: null,
	airportCheckinOpenMin: null,
	airportCheckinCloseMin: null,
};

type Route = Pick<TripFacts, "depAirport" | "arrAirport">;
export type WindowFacts = Route & Pick<TripFacts, "flight" | "airline"> & Partial<Pick<TripFacts, "overrides">>;

export const isInternational = ({ depAirport, arrAirport }: Route): boolean =>
	depAirport.countryCode !== arrAirport.countryCode;

type Chosen = { value: number; origin: OffsetOrigin; given: boolean };

/**
 * Offsets from different parties may give a window that closes before it opens. The deadline stands, and the opening
 * moves to an hour before it. A trip's own edit is refused instead, by `windowProblem`.
 */
function keepInOrder(open: Chosen, close: Chosen, hour: number): void {
	if (open.value > close.value || open.origin === "trip" || close.origin === "trip") return;
	open.value = close.value + hour;
	open.origin = "typical";
}

/**
 * A flight's check-in windows. Each offset is the first of: the trip's edit, the airline's, the user's default and
 * the typical value. They count back from the scheduled departure, never from a delayed one.
 */
export function checkinWindows(facts: WindowFacts, userDefaults: CheckinOffsets = NO_OFFSETS): Windows {
	const { flight, depAirport, overrides } = facts;
	const international = isInternational(facts);
	const rule = facts.airline?.checkin?.[international ? "international" : "domestic"];

	const choose = (name: OffsetName, typical: number): Chosen => {
		const candidates: [number | null | undefined, OffsetOrigin][] = [
			[overrides?.[name], "trip"],
			[rule?.[name], rule?.unverified.includes(name) ? "typical" : "airline"],
			[userDefaults[name], "settings"],
		];
		const [value, origin = "typical"] = candidates.find(([candidate]) => typeof candidate === "number") ?? [];
		return { value: value ?? typical, origin, given: value !== undefined };
	};

	const onlineOpen = choose("onlineCheckinOpenH", TYPICAL_ONLINE_OPEN_H);
	const onlineClose = choose("onlineCheckinCloseH", TYPICAL_ONLINE_CLOSE_H);
	const deskOpen = choose(
		"airportCheckinOpenMin",
		international ? depAirport.defaultIntlCheckinMin : depAirport.defaultDomesticCheckinMin,
	);
	const deskClose = choose("airportCheckinCloseMin", TYPICAL_DESK_CLOSE_MIN);
	keepInOrder(onlineOpen, onlineClose, 1);
	keepInOrder(deskOpen, deskClose, 60);
	const online = !flight.isCharter || onlineOpen.given || onlineClose.given;
	const before = (minutes: number) => addMinutes(flight.schedDep, -minutes);

	return {
		onlineCheckinOpenH: online ? onlineOpen.value : null,
		onlineCheckinCloseH: online ? onlineClose.value : null,
		airportCheckinOpenMin: deskOpen.value,
		airportCheckinCloseMin: deskClose.value,
		arriveBeforeMin: overrides?.arriveBeforeMin ?? deskClose.value + ARRIVE_BEFORE_DESK_CLOSES_MIN,
		offsetOrigins: {
			onlineCheckinOpenH: onlineOpen.origin,
			onlineCheckinCloseH: onlineClose.origin,
			airportCheckinOpenMin: deskOpen.origin,
			airportCheckinCloseMin: deskClose.origin,
		},
		timers: {
			onlineOpen: online ? before(onlineOpen.value * 60) : null,
			onlineClose: online ? before(onlineClose.value * 60) : null,
			airportOpen: before(deskOpen.value),
			airportClose: before(deskClose.value),
		},
	};
}

export type WindowProblem = "online_window_order" | "desk_window_order";

/** Why these offsets cannot be saved: a window would close before it opens. */
export function windowProblem(offsets: CheckinOffsets): WindowProblem | null {
	const backwards = (open: number | null, close: number | null) => open !== null && close !== null && open <= close;
	if (backwards(offsets.onlineCheckinOpenH, offsets.onlineCheckinCloseH)) return "online_window_order";
	return backwards(offsets.airportCheckinOpenMin, offsets.airportCheckinCloseMin) ? "desk_window_order" : null;
}
