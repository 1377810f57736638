import { hasLeft, isCalledOff } from "../flights/status";
import { type Instant, minutesBetween } from "../time/units";
import { arriveBy, needsDesk } from "./leaving";
import { milestonesOf, tripEnd } from "./milestones";
import type { Trip } from "./types";

export const STAGE_IDS = [
	"online",
	"leave",
	"airport",
	"desk",
	"bagDrop",
	"security",
	"boarding",
	"departure",
	"arrival",
] as const;
export type StageId = (typeof STAGE_IDS)[number];

export type Stage = {
	id: StageId;
	/** When it happens or its window opens. Null where that is not known. */
	at: Instant | null;
	/** When its window closes. */
	until: Instant | null;
	/** A time in it is our guess or a forecast. */
	estimated: boolean;
	/** `skipped` does not apply to this traveller, or to a flight that was called off. */
	state: "done" | "current" | "ahead" | "skipped";
};

type Plan = Partial<Pick<Stage, "at" | "until" | "estimated">> & { done: boolean; skipped?: boolean };

const PERSONAL: StageId[] = ["leave", "airport"];

function plansOf(trip: Trip, now: Instant): Record<StageId, Plan> {
	const { flight, timers } = trip;
	const times = milestonesOf(trip);
	const past = (instant: Instant | null) => instant !== null && now >= instant;
	const over = flight.phase === "landed" || past(tripEnd(trip));
	// Only its feed can say that a live flight has gone: it may be late without a new estimate.
	const gone = over || hasLeft(flight) || (!flight.live && past(times.departure));
	const atGate = (instant: Instant | null) => gone || flight.phase === "boarding" || past(instant);
	const leaveBy = trip.leavePlan?.leaveBy ?? null;
	const airport = arriveBy(trip);
	const desk = { at: timers.airportOpen, until: timers.airportClose, done: atGate(timers.airportClose) };
	return {
		online: {
			at: timers.onlineOpen,
			until: timers.onlineClose,
			done: trip.checkedIn || atGate(timers.onlineClose),
			skipped: timers.onlineClose === null && !trip.checkedIn,
		},
		leave: { at: leaveBy, done: atGate(leaveBy ?? airport) },
		airport: { at: airport, done: atGate(airport) },
		desk: { ...desk, skipped: !needsDesk(trip) },
		bagDrop: { ...desk, skipped: !trip.hasCheckedBag },
		security: { at: times.security, estimated: true, done: atGate(times.boarding) },
		boarding: {
			at: times.boarding,
			until: times.gateCloses,
			estimated: !flight.boardingAt || !flight.gateClosesAt,
			done: gone || past(flight.phase === "boarding" ? null : times.gateCloses),
		},
		departure: { at: times.departure, estimated: !flight.actDep && times.departure !== flight.schedDep, done: gone },
		arrival: {
			at: times.arrival,
			estimated: !flight.actArr && times.arrival !== flight.schedArr,
			done: over || (!flight.live && gone && past(times.arrival)),
		},
	};
}

/** A trip's stages in the order of the journey. `shared` gives what holds for everyone on the flight. */
export function stagesOf(trip: Trip, now: Instant, shared = false): Stage[] {
	const plans = plansOf(shared ? { ...trip, leavePlan: null, checkedIn: false, hasCheckedBag: true } : trip, now);
	const ids = STAGE_IDS.filter((id) => !shared || !PERSONAL.includes(id));
	const calledOff = isCalledOff(trip.flight);
	// Online check-in runs on beside the later stages, and gives way once the traveller is on the move.
	const moving = shared ? now >= trip.timers.airportOpen : plans.leave.done;
	const current = ids.find((id) => !plans[id].done && !plans[id].skipped && !(id === "online" && moving));
	return ids.map((id) => {
		const { at = null, until = null, estimated = false, done, skipped } = plans[id];
		const state = calledOff || skipped ? "skipped" : done ? "done" : id === current ? "current" : "ahead";
		return { id, at, until, estimated, state };
	});
}

/** How much of the journey lies behind, from 0 to 1: the stages before the current one, and the share of the flight. */
export function progressOf(stages: Stage[], now: Instant): number {
	const mine = stages.filter(({ state }) => state !== "skipped");
	const index = mine.findIndex(({ state }) => state === "current");
	if (index < 0) return mine.length > 0 ? 1 : 0;
	const [from, to] = mine.slice(-2).map(({ at }) => at);
	const flying = mine[index]?.id === "arrival" && from && to && from < to;
	const share = flying ? Math.min(1, Math.max(0, minutesBetween(from, now) / minutesBetween(from, to))) : 0;
	return (index + share) / mine.length;
}
