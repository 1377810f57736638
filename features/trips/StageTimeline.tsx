import { isCalledOff } from "@flight-planner/core/flights/status";
import type { Instant } from "@flight-planner/core/time/units";
import { type Stage, stagesOf } from "@flight-planner/core/trips/stages";
import type { Trip } from "@flight-planner/core/trips/types";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Column, Row } from "@/components/Flex";
import { Icon } from "@/components/Icon";
import { Tag } from "@/components/Tag";
import { Txt } from "@/components/Txt";
import { corner, space } from "@/constants/scales";
import { useNow } from "@/hooks/useNow";
import { usePalette } from "@/hooks/usePalette";
import { useWords } from "@/hooks/useWords";
import type { Say } from "@/i18n/phrases";

import { WindowTimes } from "./WindowTimes";
import { describeOrigin, timeLeft } from "./wording";

function noteOf(say: Say, { id, at, state }: Stage, trip: Trip, shared?: boolean): string | null {
	const notNeeded = state === "skipped" && !isCalledOff(trip.flight);
	if (id === "online" && trip.checkedIn && !shared) return say("stage.checkedIn");
	if (id === "desk" && notNeeded) return say("stage.deskNotNeeded");
	if (id === "online" || id === "desk") return describeOrigin(say, trip, trip.flight, id);
	if (id === "bagDrop" && notNeeded) return say("stage.noBag");
	if (id === "leave" && !at) return say("stage.noPlan");
	return id === "arrival" && !at ? say("stage.noArrival") : null;
}

function timesOf(say: Say, { id, at, until }: Stage): [string, Instant | null][] {
	if (id === "bagDrop") return [[say("stage.closes"), until]];
	if (id === "security") return [[say("stage.throughBy"), at]];
	return [
		[until ? say(id === "boarding" ? "stage.starts" : "stage.opens") : "", at],
		[say(id === "boarding" ? "stage.gateCloses" : "stage.closes"), until],
	];
}

function countdownOf(say: Say, { id, at, until, state }: Stage, now: Instant): string | null {
	if (state === "done" || state === "skipped" || !at) return null;
	if (id === "online" || id === "desk")
		return until && say(now < at ? "stage.opensIn" : "stage.closesIn", { time: timeLeft(now < at ? at : until, now) });
	return state === "current" && now < at ? say("stage.in", { time: timeLeft(at, now) }) : null;
}

function Marker({ state, last }: { state: Stage["state"]; last: boolean }) {
	const palette = usePalette();
	const reached = state === "done" || state === "current";
	return (
		<View style={styles.rail}>
			<View
				style={[
					styles.dot,
					{ borderColor: palette[reached ? "accent" : state === "ahead" ? "fieldBorder" : "border"] },
					state === "done" && { backgroundColor: palette.accent },
				]}
			>
				{state === "done" && <Icon name="checkmark" size="sm" color="onAccent" />}
				{state === "current" && <View style={[styles.core, { backgroundColor: palette.accent }]} />}
			</View>
			{!last && <View style={[styles.line, { backgroundColor: palette[state === "done" ? "accent" : "border"] }]} />}
		</View>
	);
}

/** Every stage of the journey, with the current one marked. `shared` leaves out what is personal. */
export function StageTimeline({ trip, shared }: { trip: Trip; shared?: boolean }) {
	const { say } = useWords();
	const now = useNow();
	const stages = stagesOf(trip, now, shared);
	return (
		<Card>
			<View role="list">
				{stages.map((stage) => {
					const { id, state } = stage;
					const muted = state === "done" || state === "skipped";
					const last = id === "arrival";
					const note = noteOf(say, stage, trip, shared);
					const countdown = countdownOf(say, stage, now);
					return (
						<Row key={id} role="listitem" testID={`stage-${id}`} gap="md" style={styles.stage}>
							<Marker state={state} last={last} />
							<Column grow gap="hair" style={!last && styles.spaced}>
								<Row wrap gap="xs">
									<Txt
										kind="strong"
										color={muted ? "hint" : state === "current" ? "accent" : "text"}
										style={styles.name}
									>
										{say(`stage.${id}`)}
									</Txt>
									{stage.estimated && state !== "skipped" && <Tag text={say("stage.estimate")} />}
									{state === "current" && <Tag tone="accent" text={say("stage.current")} />}
									{state === "done" && (
										<Txt kind="tag" color="hint">
											{say("stage.passed")}
										</Txt>
									)}
								</Row>
								{!(id === "bagDrop" && note) && (
									<WindowTimes
										zone={(last ? trip.arrAirport : trip.depAirport).timeZone}
										times={timesOf(say, stage)}
										muted={muted}
									/>
								)}
								{countdown && (
									<Txt kind="label" color="accent">
										{countdown}
									</Txt>
								)}
								{note && (
									<Txt kind="note" color="hint">
										{note}
									</Txt>
								)}
							</Column>
						</Row>
					);
				})}
			</View>
		</Card>
	);
}

const DOT = space.xl - space.hair;

const styles = StyleSheet.create({
	stage: { alignItems: "stretch" },
	spaced: { paddingBottom: space.lg },
	name: { flexGrow: 1, flexShrink: 1 },
	rail: { alignItems: "center" },
	dot: {
		width: DOT,
		height: DOT,
		borderRadius: corner.round,
		borderWidth: space.hair,
		alignItems: "center",
		justifyContent: "center",
	},
	core: { width: DOT - space.md, height: DOT - space.md, borderRadius: corner.round },
	line: { flex: 1, width: space.hair },
});
