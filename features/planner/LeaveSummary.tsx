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

/** When to leave, in the airport's zone and the home's. The time to act on is the large one, which may be the desk's. */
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
	const deskFirst = going && plan.deskFirst;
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
			{deskFirst && (
				<>
					<Column>
						<Txt kind="eyebrow" color="hint">
							{say("planner.leaveByForDesk")}
						</Txt>
						<Txt kind="hero" mono>
							{formatClock(plan.deskLeaveBy, zone, timeStyle)}
						</Txt>
					</Column>
					<Banner
						tone={waitMs > 0 ? "late" : "bad"}
						text={say("planner.desk", { close: zoned(trip.timers.airportClose), leave: zoned(plan.deskLeaveBy) })}
						hint={[countdown, atHome(plan.deskLeaveBy)].filter(Boolean).join(" · ")}
					/>
				</>
			)}
			<Column>
				<Txt kind="eyebrow" color="hint">
					{say(deskFirst ? "planner.leaveAtWithoutDesk" : "planner.leaveAt")}
				</Txt>
				<Row wrap spread>
					<Row wrap style={styles.time}>
						<Txt kind={deskFirst ? "heading" : "hero"} mono struck={calledOff} testID="leave-at">
							{formatClock(plan.leaveAt, zone, timeStyle)}
						</Txt>
						<Txt kind="label" color="hint">{`${zoneLabel(plan.leaveAt, zone)}, ${dayIn(plan.leaveAt, zone)}`}</Txt>
					</Row>
					{going && countdown && !plan.deskFirst ? <Tag text={countdown} tone={waitMs > 0 ? "hint" : "bad"} /> : null}
				</Row>
				{homeTime ? <Txt kind="label">{homeTime}</Txt> : null}
			</Column>
		</Column>
	);
}

const styles = StyleSheet.create({
	time: { alignItems: "baseline", flexShrink: 1, rowGap: 0 },
});
