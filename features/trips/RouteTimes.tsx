import { isCalledOff, latestArr, latestDep } from "@flight-planner/core/flights/status";
import type { Flight } from "@flight-planner/core/flights/types";
import type { Airport } from "@flight-planner/core/reference/types";
import { formatClock, formatDayShift, zoneLabel } from "@flight-planner/core/time/display";
import { type Instant, minutesBetween } from "@flight-planner/core/time/units";
import { arrivalNotUpdated } from "@flight-planner/core/trips/milestones";
import { StyleSheet, View } from "react-native";

import { Column, Row } from "@/components/Flex";
import { Icon } from "@/components/Icon";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/scales";
import { usePalette } from "@/hooks/usePalette";
import { useTextScale } from "@/hooks/useTextScale";
import { useWords } from "@/hooks/useWords";

const STACK_FROM_SCALE = 1.4;

type Route = { flight: Flight; depAirport: Airport; arrAirport: Airport };
type EndProps = { airport: Airport; flight: Flight; scheduled: Instant | null; latest: Instant | null };

function End({ airport, flight, scheduled, latest, large, right }: EndProps & { large?: boolean; right?: boolean }) {
	const { say, timeStyle } = useWords();
	const off = isCalledOff(flight);
	const shown = off ? scheduled : latest;
	const moved = scheduled && shown && Math.abs(minutesBetween(scheduled, shown)) >= 1;
	const zone = airport.timeZone;
	const shift = shown && formatDayShift(flight.date, shown, zone);
	// A late flight without a new arrival time must not look as if it will land on time.
	const stale = !off && shown && shown === flight.schedArr && arrivalNotUpdated(flight);
	const align = right && styles.right;
	return (
		<Column style={styles.end}>
			<Txt kind={large ? "hero" : "title"} mono style={align}>
				{airport.iata ?? airport.id}
			</Txt>
			<Txt kind="note" color="hint" numberOfLines={1} style={align}>
				{airport.city}
			</Txt>
			<Txt kind="strong" mono struck={off} color={off || !shown ? "hint" : "text"} style={[align, styles.time]}>
				{shown ? formatClock(shown, zone, timeStyle) : "--:--"}
				{shown && <Txt kind="tag" color="hint">{` ${zoneLabel(shown, zone)}`}</Txt>}
				{shift ? <Txt kind="label" color="accent">{` ${shift}`}</Txt> : null}
			</Txt>
			{stale && (
				<Txt kind="note" color="hint" style={align}>
					{say("trip.notUpdated")}
				</Txt>
			)}
			{moved && (
				<Txt kind="note" color="hint" style={align}>
					{say("trip.scheduledFor", { time: formatClock(scheduled, zone, timeStyle) })}
				</Txt>
			)}
		</Column>
	);
}

/** Both ends of a flight, as a boarding pass sets them, each in its own zone. */
export function RouteTimes({ flight, depAirport, arrAirport, large }: Route & { large?: boolean }) {
	const palette = usePalette();
	const stacked = useTextScale() >= STACK_FROM_SCALE;
	const from = (
		<End {...{ flight, large }} airport={depAirport} scheduled={flight.schedDep} latest={latestDep(flight)} />
	);
	const to = (
		<End
			{...{ flight, large }}
			airport={arrAirport}
			scheduled={flight.schedArr}
			latest={latestArr(flight)}
			right={!stacked}
		/>
	);
	if (stacked)
		return (
			<Column gap="sm">
				{from}
				<Icon name="arrow-down" />
				{to}
			</Column>
		);
	const rule = <View style={[styles.rule, { backgroundColor: palette.fieldBorder }]} />;
	return (
		<Row style={styles.route}>
			<Column grow>{from}</Column>
			<Row style={[styles.path, large && styles.lower]}>
				{rule}
				<Icon name="airplane" color="accent" />
				{rule}
			</Row>
			<Column grow>{to}</Column>
		</Row>
	);
}

const styles = StyleSheet.create({
	route: { alignItems: "flex-start" },
	end: { minWidth: 0 },
	right: { textAlign: "right" },
	time: { marginTop: space.xs },
	path: { position: "absolute", left: "34%", right: "34%", top: space.xs },
	lower: { top: space.md },
	rule: { flex: 1, height: 1, opacity: 0.5 },
});
