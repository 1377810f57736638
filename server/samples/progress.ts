/* What becomes of a sample flight as the clock moves: a pure function of the leg, the time and its script. */
import { compactNumber } from "@flight-planner/core/flights/numbers";
import { statusOf } from "@flight-planner/core/flights/status";
import type { Flight, Phase } from "@flight-planner/core/flights/types";
import { type Instant, MINUTE, toInstant, toMs } from "@flight-planner/core/time/units";

import { diceOf } from "./chance";
import { idOf } from "./ids";
import { type Leg, legDate } from "./legs";
import type { Station } from "./network";

/** One thing that the operator made happen. */
export type ScriptStep = { at: Instant; change: Change };
export type Change = { type: "delay"; minutes: number } | { type: "gate"; gate: string } | { type: "cancel" };

/** No sample changes earlier than this before it leaves: it is when its gate is named. */
export const GATE_KNOWN_MIN = 48 * 60;
export const MAX_DELAY_MIN = 18 * 60;
const BOARDING_MIN = 35;

/** Minutes here and below count from the leg's scheduled departure. A null estimate was never announced. */
type Fate = { cancelled: boolean; estimate: number | null; off: number; changesGate: boolean };

/** A service's legs share one fate, so that none leaves before the one before it has landed. */
function fateOf({ service, day }: Leg, minute: number, script: ScriptStep[]): Fate {
	const dice = diceOf(compactNumber(service) + day);
	const wellKnown = typeof service.leaves === "string";
	const announced = minute >= -dice.between(BOARDING_MIN + 5, 170);
	const doomed = !wellKnown && dice.happens(0.015);
	const changesGate = !wellKnown && !doomed && dice.happens(0.1);
	const late = !wellKnown && !doomed && dice.happens(0.2);
	const off = late ? 5 * dice.between(3, dice.happens(0.25) ? 30 : 9) : wellKnown ? 0 : dice.between(-3, 9);

	const scripted = script.findLast(({ change }) => change.type !== "gate")?.change;
	if (scripted?.type === "delay")
		return { cancelled: false, estimate: scripted.minutes, off: scripted.minutes, changesGate };
	const cancelled = scripted?.type === "cancel" || (doomed && announced);
	return { cancelled, estimate: late && announced && !cancelled ? off : null, off, changesGate };
}

/** An airline keeps to one terminal and one row of desks. */
function placeAt({ id, size }: Station, carrierCode: string) {
	const dice = diceOf(id + carrierCode);
	const terminal = dice.between(1, size > 300 ? 3 : 2);
	const firstDesk = dice.between(1, Math.ceil(size / 4));
	return {
		terminal: size > 90 ? String(terminal) : null,
		pier: size > 40 ? "ABC".charAt(terminal - 1) : "",
		gates: Math.min(48, 2 + Math.floor(size / 5)),
		desks: `${firstDesk}-${firstDesk + Math.min(8, Math.ceil(size / 30))}`,
	};
}

/** Every gate that the flight has had so far, oldest first. */
function gatesOf(leg: Leg, id: string, minute: number, fate: Fate, script: ScriptStep[]): string[] {
	const { pier, gates } = placeAt(leg.from, leg.service.carrierCode);
	const dice = diceOf(id);
	const first = dice.between(0, gates - 1);
	const scripted = script.flatMap(({ change }) => (change.type === "gate" ? change.gate : []));
	// The script takes over from the moment of its first step.
	const until = Math.min(minute, script[0] ? (toMs(script[0].at) - leg.depMs) / MINUTE : minute);
	const moved = fate.changesGate && until >= -dice.between(45, 110);
	const own = minute < -GATE_KNOWN_MIN ? [] : moved ? [first, (first + dice.between(1, gates - 1)) % gates] : [first];
	return [...own.map((gate) => pier + (gate + 1)), ...scripted];
}

function phaseOf({ from, to }: Leg, minute: number, { cancelled, estimate, off }: Fate, on: number): Phase {
	if (cancelled) return "cancelled";
	if (minute >= on) return "landed";
	if (minute >= off) return "departed";
	if (minute >= (estimate ?? 0) - BOARDING_MIN) return "boarding";
	const opens =
		from.airport[from.countryCode === to.countryCode ? "defaultDomesticCheckinMin" : "defaultIntlCheckinMin"];
	return minute >= -opens ? "checkin_open" : "scheduled";
}

export function sampleFlight(leg: Leg, nowMs: number, script: ScriptStep[] = []): Flight {
	const { service, from, to, depMs, arrMs, index } = leg;
	const id = idOf(leg);
	const minute = Math.floor((nowMs - depMs) / MINUTE);
	const at = (minutes: number): Instant => toInstant(depMs + minutes * MINUTE);
	const dice = diceOf(`${id} arrival`);
	const block = (arrMs - depMs) / MINUTE;
	const fate = fateOf(leg, minute, script);
	const on = fate.off + block - dice.between(0, Math.min(25, Math.floor(block / 12)));
	const phase = phaseOf(leg, minute, fate, on);
	const left = phase === "departed" || phase === "landed";
	const { estimate } = fate;
	const gates = gatesOf(leg, id, minute, fate, script);
	const gate = gates.at(-1) ?? null;
	const origin = placeAt(from, service.carrierCode);
	const ids = service.stops.map((stop) => stop.id);

	const flight: Flight = {
		id,
		carrierCode: service.carrierCode,
		number: service.number,
		date: legDate(leg),
		depAirportId: from.id,
		arrAirportId: to.id,
		schedDep: at(0),
		schedArr: at(block),
		estDep: estimate === null ? null : at(estimate),
		estArr: left ? at(on) : estimate === null ? null : at(estimate + block),
		actDep: left ? at(fate.off) : null,
		actArr: phase === "landed" ? at(on) : null,
		boardingAt: null,
		gateClosesAt: null,
		terminal: origin.terminal,
		gate,
		previousGate: gates.findLast((earlier) => earlier !== gate) ?? null,
		desks: origin.desks,
		arrTerminal: placeAt(to, service.carrierCode).terminal,
		arrGate: null,
		belt: left && minute >= on - 30 ? String(dice.between(1, Math.ceil(to.size / 30))) : null,
		phase,
		status: phase,
		divertedTo: null,
		withdrawn: false,
		isCharter: service.charter !== undefined,
		tourOperator: service.charter?.tourOperator ?? null,
		codeshares: service.codeshares,
		earlierStops: ids.slice(0, index),
		laterStops: ids.slice(index + 2),
		source: "provider",
		sample: true,
		live: true,
		lastPolledAt: at(minute),
	};
	flight.status = statusOf(flight);
	return flight;
}
