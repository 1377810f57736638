import { hasLeft, isCalledOff } from "@flight-planner/core/flights/status";
import { formatClock, formatDate, formatDuration, formatZoned, zoneLabel } from "@flight-planner/core/time/display";
import { type Instant, toMs } from "@flight-planner/core/time/units";
import { localDateOf, offsetMinutes } from "@flight-planner/core/time/zones";
import { effectiveDep } from "@flight-planner/core/trips/leaving";
import type { Trip } from "@flight-planner/core/trips/types";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/Banner";
import { Column, Row } from "@/components/Flex";
import { Tag } from "@/components/Tag";
import { Txt } from "@/components/Txt";
import { useNow } from "@/hooks/useNow";
import { useWords } from "@/hooks/useWords";

/** When to leave: in the airport's zone, in the home's where its clocks differ, and with the desk's own deadline. */
export function LeaveSummary({ trip }: { trip: Trip }) {
	const { say, timeStyle } = useWords();
	const now = useNow();
	const { leavePlan: plan, flight } = trip;
	if (!plan) return null;

	const zone = trip.depAirport.timeZone;
	const dayIn = (instant: Instant, where: string) => formatDate(localDateOf(instant, where), timeStyle);
	const atHome = (instant: Instant) => {
		const home = plan.homeTimeZone;
		if (!home || offsetMinutes(toMs(instant), home) === offsetMinutes(toMs(instant), zone)) return undefined;
		return say("planner.atHome", { time: `${formatZoned(instant, home, timeStyle)}, ${dayIn(instant, home)}` });
	};
	const zoned = (instant: Instant) => formatZoned(instant, zone, timeStyle, localDateOf(plan.leaveAt, zone));
	const calledOff = isCalledOff(flight);
	const going = !calledOff && !hasLeft(flight);
	const homeTime = atHome(plan.leaveAt);

	// The countdown stands beside the time that it counts to, so beside the desk's when that comes first.
	const waitMs = toMs(plan.leaveBy) - toMs(now);
	const countdown =
		waitMs > 0
			? say("planner.leaveIn", { duration: formatDuration(waitMs) })
			: now < trip.timers.airportClose || (!plan.deskFirst && now < effectiveDep(trip))
				? say("planner.leaveNow")
				: undefined;

	return (
		<Column gap="sm">
			<Column>
				<Txt kind="eyebrow" color="hint">
					{say("planner.leaveAt")}
				</Txt>
				<Row wrap spread>
					<Row wrap style={styles.time}>
						<Txt kind="hero" mono struck={calledOff} testID="leave-at">
							{formatClock(plan.leaveAt, zone, timeStyle)}
						</Txt>
						<Txt kind="label" color="hint">{`${zoneLabel(plan.leaveAt, zone)}, ${dayIn(plan.leaveAt, zone)}`}</Txt>
					</Row>
					{going && countdown && !plan.deskFirst ? <Tag text={countdown} tone={waitMs > 0 ? "hint" : "bad"} /> : null}
				</Row>
				{homeTime ? <Txt kind="label">{homeTime}</Txt> : null}
			</Column>
			{going && plan.deskFirst && (
				<Banner
					tone={waitMs > 0 ? "late" : "bad"}
					text={say("planner.desk", {
						close: zoned(trip.timers.airportClose),
						leave: zoned(plan.deskLeaveBy),
					})}
					hint={[countdown, atHome(plan.deskLeaveBy)].filter(Boolean).join(" · ")}
				/>
			)}
		</Column>
	);
}

const styles = StyleSheet.create({
	time: { alignItems: "baseline", flexShrink: 1, rowGap: 0 },
});
