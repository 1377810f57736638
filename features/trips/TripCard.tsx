import type { Instant } from "@flight-planner/core/time/units";
import { tripEnd } from "@flight-planner/core/trips/milestones";
import { nextStep } from "@flight-planner/core/trips/next-step";
import { progressOf, stagesOf } from "@flight-planner/core/trips/stages";
import type { Trip } from "@flight-planner/core/trips/types";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Column, Row } from "@/components/Flex";
import { Icon } from "@/components/Icon";
import { Txt } from "@/components/Txt";
import { corner, space } from "@/constants/scales";
import { useNow } from "@/hooks/useNow";
import { usePalette } from "@/hooks/usePalette";
import { useWords } from "@/hooks/useWords";
import { describeStatus } from "@/i18n/flight-status";

import { FlightSummary } from "./FlightSummary";
import { describeRest, describeStep, formatMoment, stepTone } from "./wording";

function Progress({ trip, now }: { trip: Trip; now: Instant }) {
	const { say } = useWords();
	const palette = usePalette();
	const all = stagesOf(trip, now);
	const stages = all.filter(({ state }) => state !== "skipped");
	const index = stages.findIndex(({ state }) => state === "current");
	const stage = stages[index];
	return (
		<Column gap="xs" style={styles.progress}>
			<View style={[styles.track, { backgroundColor: palette.page }]}>
				<View style={[styles.fill, { backgroundColor: palette.accent, width: `${progressOf(all, now) * 100}%` }]} />
			</View>
			{stage && (
				<Txt kind="note" color="hint">
					{say("trips.stageOf", { index: index + 1, count: stages.length, stage: say(`stage.${stage.id}`) })}
				</Txt>
			)}
		</Column>
	);
}

/** A trip with its next timer, which opens it. `featured` is the tinted look of the next trip. */
export function TripCard({ trip, featured }: { trip: Trip; featured?: boolean }) {
	const { say, timeStyle } = useWords();
	const palette = usePalette();
	const now = useNow();
	const step = nextStep(trip, now);
	const tone = step ? stepTone(step, now) : "hint";
	const stripe = trip.statusUnavailable ? "late" : describeStatus(say, trip.flight).tone;
	const zone = (step?.kind === "arrival" ? trip.arrAirport : trip.depAirport).timeZone;
	const time = step ? formatMoment(step.at, zone, timeStyle) : "";
	return (
		<Card
			tone={featured ? "accent" : undefined}
			stripe={featured ? undefined : stripe}
			onPress={() => router.push(`/trip/${trip.id}`)}
		>
			<FlightSummary of={trip} large={featured} withGate={step !== null && step.kind !== "arrival"} />
			{featured && <Progress trip={trip} now={now} />}
			{now < tripEnd(trip) && (
				<Row style={[styles.timer, { borderColor: palette.border }]}>
					<Icon name={step ? "time-outline" : "information-circle-outline"} color={tone} />
					<Column grow>
						<Txt kind={featured ? "strong" : "label"} color={tone === "hint" ? "text" : tone}>
							{step ? describeStep(say, step, now) : describeRest(say, trip, now)}
						</Txt>
						{featured && step && (
							<Txt kind="note" color="hint">
								{step.kind === "airport" ? say("next.byIfHome", { time }) : time}
							</Txt>
						)}
					</Column>
					<Icon name="chevron-forward" />
				</Row>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	progress: { marginTop: space.xs },
	track: { height: space.sm, borderRadius: corner.round, overflow: "hidden" },
	fill: { height: "100%", minWidth: space.md, borderRadius: corner.round },
	timer: { borderTopWidth: 1, paddingTop: space.md, marginTop: space.xs },
});
