/* What the planner's fields hold, and the plan that follows from them. */
import type { TripPatch } from "@flight-planner/core/api/trips";
import { distanceKm } from "@flight-planner/core/reference/distance";
import { bestMode } from "@flight-planner/core/travel/best";
import type { TravelReply } from "@flight-planner/core/travel/types";
import { RANGES } from "@flight-planner/core/trips/ranges";
import type { LeaveChoice, TravelMode, Trip } from "@flight-planner/core/trips/types";

import { readNumber } from "@/components/NumberField";
import type { Edit } from "@/store/edits";
import { type Home, sameHome } from "@/store/homes";

const DEFAULT_BUFFER_MIN = 15;
/** A remembered home farther than this is offered, but not assumed: the flight may be the one back. */
const USUAL_HOME_KM = 200;

export type Form = {
	home: Home | null;
	/** Null follows the best. */
	mode: TravelMode | null;
	ownMin: string;
	freeTimeMin: string;
	bufferMin: string;
	hasCheckedBag: boolean;
	checkedIn: boolean;
	reminderSet: boolean;
};

const homeOf = (plan: LeaveChoice): Home => ({
	lat: plan.homeLat,
	lon: plan.homeLon,
	radiusKm: plan.homeRadiusKm,
	label: plan.homeLabel,
	timeZone: plan.homeTimeZone,
});

export function formOf(trip: Trip, remembered: Home[]): Form {
	const plan = trip.leavePlan;
	const usual = remembered.find((home) => distanceKm(home, trip.depAirport) <= USUAL_HOME_KM) ?? null;
	return {
		home: plan ? homeOf(plan) : usual,
		mode: plan?.mode ?? null,
		ownMin: plan?.typicalMin === null ? String(plan.travelMin) : "",
		freeTimeMin: String(trip.freeTimeMin),
		bufferMin: String(plan?.bufferMin ?? DEFAULT_BUFFER_MIN),
		hasCheckedBag: trip.hasCheckedBag,
		checkedIn: trip.checkedIn,
		reminderSet: plan?.reminderSet ?? true,
	};
}

/** Undefined where a field holds no valid number. An empty allowance is none. */
function numbersOf(form: Form) {
	const allowance = (name: "freeTimeMin" | "bufferMin") =>
		readNumber(form[name].trim() || "0", RANGES[name]) ?? undefined;
	return {
		ownMin: readNumber(form.ownMin, RANGES.travelMin),
		freeTimeMin: allowance("freeTimeMin"),
		bufferMin: allowance("bufferMin"),
	};
}

export const hasBadNumber = (form: Form): boolean => Object.values(numbersOf(form)).includes(undefined);

/** The trip's own fields as the form has them. */
export function tripFieldsOf(trip: Trip, form: Form) {
	const { hasCheckedBag, checkedIn } = form;
	return { hasCheckedBag, checkedIn, freeTimeMin: numbersOf(form).freeTimeMin ?? trip.freeTimeMin };
}

/** A mode that the airport does not offer gives way to the best. */
export function chosenMode(form: Form, reply: TravelReply | null): TravelMode {
	if (!reply) return form.mode ?? "taxi";
	return (reply.modes.find(({ mode }) => mode === form.mode) ?? bestMode(reply.modes))?.mode ?? "taxi";
}

/** The user's own minutes, else the estimate, else what was saved for this same journey. */
function minutesOf(
	trip: Trip,
	form: Form,
	reply: TravelReply | null,
): Pick<LeaveChoice, "travelMin" | "typicalMin"> | undefined {
	const { ownMin } = numbersOf(form);
	if (ownMin) return { travelMin: ownMin, typicalMin: null };
	const mode = chosenMode(form, reply);
	const saved = trip.leavePlan;
	const reusable =
		saved && saved.typicalMin !== null && saved.mode === mode && form.home && sameHome(homeOf(saved), form.home);
	return reply?.modes.find((estimate) => estimate.mode === mode) ?? (reusable ? saved : undefined);
}

/** What saving would submit. Nothing until there is a home and a travel time, or while a number is wrong. */
export function editsOf(trip: Trip, form: Form, reply: TravelReply | null): Edit[] {
	const { home, reminderSet } = form;
	const minutes = minutesOf(trip, form, reply);
	const { bufferMin = 0 } = numbersOf(form);
	if (!home || !minutes || hasBadNumber(form)) return [];

	const changed = Object.entries(tripFieldsOf(trip, form)).filter(
		([name, value]) => trip[name as keyof Trip] !== value,
	);
	const patch: TripPatch = Object.fromEntries(changed);
	const plan = {
		homeLat: home.lat,
		homeLon: home.lon,
		homeRadiusKm: home.radiusKm,
		homeLabel: home.label,
		mode: chosenMode(form, reply),
		travelMin: minutes.travelMin,
		typicalMin: minutes.typicalMin,
		bufferMin,
		reminderSet,
	};
	return [
		...(changed.length > 0 ? [{ kind: "patchTrip", tripId: trip.id, patch } as const] : []),
		{ kind: "planLeave", tripId: trip.id, plan, homeTimeZone: reply?.homeTimeZone ?? home.timeZone },
	];
}
