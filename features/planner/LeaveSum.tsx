import { formatZoned } from "@flight-planner/core/time/display";
import type { Instant } from "@flight-planner/core/time/units";
import { effectiveDep } from "@flight-planner/core/trips/leaving";
import type { LeavePlan, Trip } from "@flight-planner/core/trips/types";
import { StyleSheet } from "react-native";

import { Row } from "@/components/Flex";
import { ListGroup } from "@/components/List";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/scales";
import { useWords } from "@/hooks/useWords";

/** From the departure back to the front door, one subtraction a line. */
export function LeaveSum({ trip, plan }: { trip: Trip; plan: LeavePlan }) {
	const { say, timeStyle } = useWords();
	const clock = (instant: Instant) => formatZoned(instant, trip.depAirport.timeZone, timeStyle, trip.flight.date);
	const less = (minutes: number) => `− ${say("planner.minutes", { minutes })}`;
	const departure = effectiveDep(trip);
	const lines = [
		[say(departure === trip.flight.schedDep ? "planner.sum.departure" : "planner.sum.delayed"), clock(departure)],
		[say("planner.sum.airport"), less(trip.arriveBeforeMin)],
		[say("planner.sum.freeTime"), less(trip.freeTimeMin)],
		[say(plan.typicalMin === null ? "planner.sum.own" : "planner.sum.travel"), less(plan.travelMin)],
		[say("planner.sum.buffer"), less(plan.bufferMin)],
		[say("planner.sum.leave"), clock(plan.leaveAt)],
	];
	return (
		<ListGroup label={say("planner.sum")}>
			{lines.map(([label, value], index) => (
				<Row key={label} wrap spread accessible style={styles.line}>
					<Txt kind={index === lines.length - 1 ? "strong" : "body"} style={styles.label}>
						{label}
					</Txt>
					<Txt mono color={index === lines.length - 1 ? "accent" : "text"}>
						{value}
					</Txt>
				</Row>
			))}
		</ListGroup>
	);
}

const styles = StyleSheet.create({
	line: { paddingHorizontal: space.lg, paddingVertical: space.sm, rowGap: 0 },
	label: { flexShrink: 1 },
});
