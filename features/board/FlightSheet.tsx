import type { BoardRow } from "@flight-planner/core/board/rows";
import { hasLeft, isCalledOff } from "@flight-planner/core/flights/status";
import type { Flight } from "@flight-planner/core/flights/types";
import { formatZoned } from "@flight-planner/core/time/display";
import { checkinWindows } from "@flight-planner/core/trips/windows";
import { type Href, router } from "expo-router";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Column, Row } from "@/components/Flex";
import { ListGroup, ListRow } from "@/components/List";
import { Sheet } from "@/components/Sheet";
import { Tag } from "@/components/Tag";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/scales";
import { CheckinWindows } from "@/features/trips/CheckinWindows";
import { useTripView } from "@/store/trips";

import { FlightEnd } from "./FlightEnd";
import { useShape } from "./useShape";
import { type BoardVoice, cityOf, dayAndTime, wordRow } from "./wording";

type Props = {
	row: BoardRow;
	voice: BoardVoice;
	onTrack: (flight: Flight) => void;
	onClose: () => void;
	/** Closes every sheet, which would otherwise cover the next screen. */
	onLeave: () => void;
};

export function FlightSheet({ row, voice, onTrack, onClose, onLeave }: Props) {
	const { say, timeStyle, directory, zone } = voice;
	const { flight } = row;
	const { largeText } = useShape();
	const trip = useTripView(({ trips }) => trips.find(({ flightId }) => flightId === flight.id));
	const settings = useTripView((view) => view.settings);
	const words = wordRow(row, voice);
	const depAirport = directory.airport(flight.depAirportId);
	const arrAirport = directory.airport(flight.arrAirportId);
	const airline = directory.airline(flight.carrierCode) ?? null;
	const { schedDep } = flight;
	const windows =
		schedDep && depAirport && arrAirport && !hasLeft(flight) && !isCalledOff(flight)
			? (trip ?? checkinWindows({ flight: { ...flight, schedDep }, depAirport, arrAirport, airline }, settings))
			: null;
	const go = (href: Href) => {
		onLeave();
		router.push(href);
	};

	const clock = (at: string | null) => at && formatZoned(at, zone, timeStyle);
	const facts =
		row.direction === "departures"
			? [
					[say("board.terminal"), flight.terminal ?? "–"],
					[say("board.desks"), flight.desks ?? "–"],
					[say("board.gate"), flight.gate ?? "–", words.oldGate && say("board.gateWas", { gate: words.oldGate })],
					[say("status.boarding"), clock(flight.boardingAt)],
					[say("board.gateCloses"), clock(flight.gateClosesAt)],
				]
			: [
					[say("board.terminal"), flight.arrTerminal ?? "–"],
					[say("board.gate"), flight.arrGate ?? "–"],
					[say("board.belt"), flight.belt ?? "–"],
				];
	const notes = [
		flight.divertedTo && say("board.divertedTo", { city: cityOf(directory, flight.divertedTo) }),
		words.via && `${words.city} ${words.via}`,
		words.codeshares.length > 0 && say("board.alsoSold", { numbers: words.codeshares.join(", ") }),
		flight.sample ? say("board.about.sample") : !flight.live && say("board.about.schedule"),
		!voice.feedUp &&
			flight.live &&
			flight.lastPolledAt &&
			say("board.lastValues", { time: dayAndTime(flight.lastPolledAt, zone, timeStyle) }),
	].filter((note) => typeof note === "string" && note !== "");

	return (
		<Sheet
			title={`${words.number} · ${words.airline}`}
			onClose={onClose}
			footer={
				trip ? (
					<Button
						kind="secondary"
						icon="bookmark"
						label={say("board.openTrip")}
						onPress={() => go(`/trip/${trip.id}`)}
					/>
				) : (
					<Button icon="bookmark-outline" label={say("board.track")} onPress={() => onTrack(flight)} />
				)
			}
		>
			<Column gap="sm">
				<Row wrap>
					<Tag text={words.status.text} tone={words.status.tone} />
					{flight.isCharter && (
						<Tag tone="accent" text={[words.charter, flight.tourOperator].filter(Boolean).join(" · ")} />
					)}
				</Row>
				<Card stripe={words.status.tone} style={largeText ? styles.stackedEnds : styles.ends}>
					<FlightEnd flight={flight} end="dep" voice={voice} stacked={largeText} />
					<FlightEnd flight={flight} end="arr" voice={voice} stacked={largeText} />
				</Card>
				<Row wrap style={styles.facts}>
					{facts.map(
						([label, value, note]) =>
							value && (
								<Card key={label} style={styles.fact}>
									<Txt kind="eyebrow" color="hint">
										{label}
									</Txt>
									<Txt kind="heading" mono color={note ? "late" : "text"}>
										{value}
									</Txt>
									{note ? (
										<Txt kind="note" color="hint">
											{note}
										</Txt>
									) : null}
								</Card>
							),
					)}
				</Row>
				{notes.map((note) => (
					<Txt key={String(note)} kind="note" color="hint">
						{note}
					</Txt>
				))}
			</Column>
			{windows && depAirport && <CheckinWindows windows={windows} flight={flight} zone={depAirport.timeZone} />}
			<ListGroup>
				{[depAirport, arrAirport].map(
					(airport, index) =>
						airport && (
							<ListRow
								key={index}
								icon="location-outline"
								title={airport.name}
								onPress={() => go(`/airport/${airport.id}`)}
							/>
						),
				)}
				{airline && (
					<ListRow icon="airplane-outline" title={airline.name} onPress={() => go(`/airline/${airline.code}`)} />
				)}
			</ListGroup>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	ends: { flexDirection: "row", gap: space.md },
	stackedEnds: { gap: space.lg },
	facts: { alignItems: "stretch" },
	fact: { flexGrow: 1, flexShrink: 1, gap: 0, paddingHorizontal: space.md, paddingVertical: space.sm },
});
