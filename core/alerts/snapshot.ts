import { DELAY_THRESHOLD_MIN } from "../flights/status";
import type { Flight, FlightEvent, Phase } from "../flights/types";
import { type Instant, minutesBetween } from "../time/units";

export type Standing = Phase | "withdrawn";

/** What the last poll saw. A value that the feed has since left blank is the last one it gave. */
export type Snapshot = Pick<Flight, "schedDep" | "estDep" | "gate" | "terminal"> & {
	state: Standing;
	delayConfirmed: boolean;
};

export type Change = Pick<FlightEvent, "type" | "oldValue" | "newValue">;

export const stateOf = ({ phase, withdrawn }: Pick<Flight, "phase" | "withdrawn">): Standing =>
	withdrawn && phase !== "cancelled" ? "withdrawn" : phase;

export const isOff = (state: Standing): state is "cancelled" | "withdrawn" =>
	state === "cancelled" || state === "withdrawn";

/** A delay is confirmed from 15 minutes on, and stays so until it is withdrawn or the flight is retimed. */
export function isDelayConfirmed({ schedDep, estDep }: Flight, seen: Snapshot | null): boolean {
	const late = schedDep && estDep ? minutesBetween(schedDep, estDep) : 0;
	return late >= DELAY_THRESHOLD_MIN || (late > 0 && seen?.schedDep === schedDep && seen.delayConfirmed);
}

export function snapshotOf(flight: Flight, seen: Snapshot | null): Snapshot {
	const state = stateOf(flight);
	return {
		schedDep: flight.schedDep,
		estDep: flight.estDep,
		gate: flight.gate ?? seen?.gate ?? null,
		terminal: flight.terminal ?? seen?.terminal ?? null,
		state: state === "unknown" && seen ? seen.state : state,
		delayConfirmed: isDelayConfirmed(flight, seen),
	};
}

/** The events between two polls, the weightiest first. */
export function changesBetween(before: Snapshot, after: Snapshot): Change[] {
	const changes: Change[] = [];
	const note = (type: Change["type"], oldValue: string | null, newValue: string | null) => {
		if (newValue !== null && newValue !== oldValue) changes.push({ type, oldValue, newValue });
	};
	// An estimate belongs to the schedule it was made for, so after a retiming the new time is what it departs from.
	const expected: Instant | null = (before.schedDep === after.schedDep && before.estDep) || after.schedDep;

	if (isOff(after.state)) note("cancel", before.state, after.state);
	note("schedule_change", before.schedDep, after.schedDep);
	note("delay", expected, after.estDep ?? after.schedDep);
	note("gate_change", before.gate, after.gate);
	note("terminal_change", before.terminal, after.terminal);
	if (!isOff(after.state)) note("status", before.state, after.state);
	return changes;
}
