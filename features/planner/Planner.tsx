import { isCalledOff } from "@flight-planner/core/flights/status";
import { formatClock } from "@flight-planner/core/time/display";
import { completeTrip } from "@flight-planner/core/trips/complete";
import { arriveBy, effectiveDep, leaveTimes } from "@flight-planner/core/trips/leaving";
import { RANGES } from "@flight-planner/core/trips/ranges";
import type { Trip } from "@flight-planner/core/trips/types";
import { router } from "expo-router";
import { useState } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Loading } from "@/components/EmptyState";
import { MapView } from "@/components/MapView";
import { NumberField } from "@/components/NumberField";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { Txt } from "@/components/Txt";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useWords } from "@/hooks/useWords";
import { explain } from "@/i18n/phrases";
import { applyEdit, type Edit } from "@/store/edits";
import { rememberHome, useHomes } from "@/store/homes";
import { submit } from "@/store/sync";
import { useTripView } from "@/store/trips";

import { Allowances } from "./Allowances";
import { chosenMode, editsOf, type Form, formOf, hasBadNumber, tripFieldsOf } from "./form";
import { HomeSection } from "./HomeSection";
import { LeaveSum } from "./LeaveSum";
import { LeaveSummary } from "./LeaveSummary";
import { ModeCards } from "./ModeCards";
import { useEstimates } from "./useEstimates";

/** The trip as it would be after these edits, by the same code that shows it once they are saved. */
function usePreview(trip: Trip, edits: Edit[]): Trip | undefined {
	const settings = useTripView((view) => view.settings);
	const [edited] = edits.reduce(applyEdit, { trips: [trip], settings }).trips;
	return edited && edits.length > 0 ? completeTrip(edited, settings) : undefined;
}

export function Planner({ trip }: { trip: Trip }) {
	const { say, timeStyle } = useWords();
	const airport = trip.depAirport;
	const stored = formOf(
		trip,
		useHomes((state) => state.homes),
	);
	// Only what the user touched is held here, so that news of the trip still shows in the other fields.
	const [changes, setChanges] = useState<Partial<Form>>({});
	const [address, setAddress] = useState("");
	const form = { ...stored, ...changes };
	const change = (more: Partial<Form>) => setChanges((before) => ({ ...before, ...more }));
	const release = useLeaveGuard(address.trim() !== "" || JSON.stringify(form) !== JSON.stringify(stored));

	const facts = { ...trip, ...tripFieldsOf(trip, form) };
	const { reply, loading, error, retry } = useEstimates(airport.id, form.home, arriveBy(facts));
	const mode = chosenMode(form, reply);
	const edits = editsOf(trip, form, reply);
	const preview = usePreview(trip, edits);
	const plan = preview?.leavePlan;
	const clock = (instant: string) => formatClock(instant, airport.timeZone, timeStyle);
	const saved = trip.leavePlan;

	const save = () => {
		edits.forEach(submit);
		if (form.home) rememberHome({ ...form.home, timeZone: plan?.homeTimeZone ?? null });
		release();
		router.dismissTo(`/trip/${trip.id}`);
	};

	// An estimate for the previous hour must not be saved while the right one is on its way.
	const waiting = loading && plan?.typicalMin !== null;
	const saveLabel = plan ? say("planner.saveAt", { time: clock(plan.leaveBy) }) : say("common.save");
	const missing = hasBadNumber(form) ? "planner.fixNumbers" : loading ? "planner.estimating" : "planner.needMinutes";

	return (
		<Screen
			title={say("planner.title")}
			footer={form.home && <Button label={saveLabel} disabled={!plan} busy={waiting} onPress={save} />}
		>
			<OfflineBanner />
			{isCalledOff(trip.flight) && <Banner tone="bad" text={say("planner.calledOff")} />}
			{form.home && (
				<Card tone="accent">
					{preview ? <LeaveSummary trip={preview} /> : <Txt kind="strong">{say(missing)}</Txt>}
					<Txt>
						{say("planner.forFlight", { time: clock(effectiveDep(trip)), from: airport.id, to: trip.arrAirport.city })}
					</Txt>
					{plan && plan.leaveBy !== saved?.leaveBy && (
						<Txt kind="note" color="hint">
							{saved ? say("planner.savedAs", { time: clock(saved.leaveBy) }) : say("planner.notSaved")}
						</Txt>
					)}
				</Card>
			)}
			<HomeSection
				airport={airport}
				home={form.home}
				address={address}
				onType={setAddress}
				onPick={(home) => change({ home, mode: null, ownMin: "" })}
			/>
			{form.home && (
				<>
					<Section title={say("planner.how")}>
						{reply && (
							<ModeCards
								modes={reply.modes}
								chosen={mode}
								onChoose={(chosen) => change({ mode: chosen })}
								leaveClock={(travelMin) =>
									clock(leaveTimes(facts, { travelMin, bufferMin: plan?.bufferMin ?? 0 }).leaveBy)
								}
							/>
						)}
						{!reply && loading && <Loading />}
						{!loading && (error || !reply) && (
							<Banner
								tone="late"
								text={error?.final ? explain(say, error) : say("planner.noEstimates")}
								action={error && !error.final ? { label: say("common.retry"), onPress: retry } : undefined}
							/>
						)}
						<MapView
							airport={airport}
							home={form.home}
							route={reply?.modes.find((estimate) => estimate.mode === mode)?.route}
						/>
						<NumberField
							label={say("planner.own")}
							hint={say("planner.ownHint")}
							range={RANGES.travelMin}
							value={form.ownMin}
							onChangeText={(ownMin) => change({ ownMin })}
						/>
					</Section>
					<Allowances form={form} onChange={change} />
					{preview && plan && <LeaveSum trip={preview} plan={plan} />}
				</>
			)}
		</Screen>
	);
}
