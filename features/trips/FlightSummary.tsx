import type { Flight } from "@flight-planner/core/flights/types";
import type { Airport } from "@flight-planner/core/reference/types";
import { formatDate } from "@flight-planner/core/time/display";
import { StyleSheet } from "react-native";

import { Row } from "@/components/Flex";
import { Tag } from "@/components/Tag";
import { Txt } from "@/components/Txt";
import { useWords } from "@/hooks/useWords";
import { describeStatus } from "@/i18n/flight-status";

import { RouteTimes } from "./RouteTimes";
import { flightName, formatMoment } from "./wording";

type Props = {
	of: { flight: Flight; depAirport: Airport; arrAirport: Airport; statusUnavailable?: boolean };
	large?: boolean;
	/** Adds the gate to the tags. */
	withGate?: boolean;
};

/** The head of any card about a flight: its number, date, route, times and status. */
export function FlightSummary({ of, large, withGate }: Props) {
	const { say, timeStyle } = useWords();
	const { flight, depAirport, arrAirport, statusUnavailable } = of;
	const status = describeStatus(say, flight);
	const time = flight.lastPolledAt && formatMoment(flight.lastPolledAt, depAirport.timeZone, timeStyle);
	return (
		<>
			<Row wrap spread>
				<Txt kind="strong" mono>
					{flightName(say, flight)}
				</Txt>
				<Txt kind="label" color="hint">
					{formatDate(flight.date, timeStyle)}
				</Txt>
			</Row>
			<RouteTimes {...{ flight, depAirport, arrAirport, large }} />
			<Row wrap gap="xs" style={styles.tags}>
				{statusUnavailable ? (
					<Tag tone="late" icon="help-circle-outline" text={say("status.unavailable")} />
				) : (
					<Tag {...status} />
				)}
				{withGate && flight.gate ? <Tag text={say("trip.gateTag", { gate: flight.gate })} /> : null}
				{flight.isCharter && <Tag text={say("flight.charter")} />}
				{flight.sample && <Tag icon="flask-outline" text={say("flight.sample")} />}
			</Row>
			{statusUnavailable && (
				<Txt kind="note" color="hint">
					{say(time ? "trip.lastKnownAt" : "trip.lastKnown", { status: status.text, time: time ?? "" })}
				</Txt>
			)}
		</>
	);
}

const styles = StyleSheet.create({ tags: { alignItems: "stretch" } });
