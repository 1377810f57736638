import type { Airport, Directory, ExpressTrain, Position } from "@flight-planner/core/reference/types";
import { formatClock, formatZoned } from "@flight-planner/core/time/display";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { StyleSheet } from "react-native";

import { AirportStar } from "@/components/AirportRow";
import { Button } from "@/components/Button";
import { Row } from "@/components/Flex";
import { ListGroup, ListRow } from "@/components/List";
import { MapView } from "@/components/MapView";
import { Screen } from "@/components/Screen";
import { useDirectory } from "@/hooks/useDirectory";
import { useLatest } from "@/hooks/useLatest";
import { useNow } from "@/hooks/useNow";
import { useOffline } from "@/hooks/useOffline";
import { useWords } from "@/hooks/useWords";
import { foreground$ } from "@/services/presence";
import { refreshTerminals, useAirports } from "@/store/airports";

import { CountryRow } from "./CountryRow";
import { Headline } from "./Headline";
import { Unlisted } from "./Unlisted";
import { UpcomingTrips } from "./UpcomingTrips";

const formatPosition = ({ lat, lon }: Position): string => `${lat.toFixed(3)}, ${lon.toFixed(3)}`;

export function AirportScreen() {
	const { code } = useLocalSearchParams<{ code: string }>();
	const directory = useDirectory();
	const airport = directory?.airport(code);
	return directory && airport ? (
		<AirportPage airport={airport} directory={directory} />
	) : (
		<Unlisted loading={!directory} />
	);
}

function AirportPage({ airport, directory }: { airport: Airport; directory: Directory }) {
	const { say, timeStyle } = useWords();
	const now = useNow();
	const trains = directory.expressTrains(airport.id);
	const openBoard = () => router.dismissTo({ pathname: "/board", params: { airport: airport.id } });
	return (
		<Screen
			title={say("airport.title")}
			footer={<Button icon="list-outline" label={say("airport.openBoard")} onPress={openBoard} />}
		>
			<Row style={styles.top}>
				<Headline {...airport} />
				<AirportStar airport={airport} />
			</Row>
			<MapView airport={airport} />
			<ListGroup>
				<ListRow icon="business-outline" title={airport.city} hint={say("airport.city")} />
				<CountryRow code={airport.countryCode} directory={directory} />
				<ListRow
					icon="time-outline"
					title={formatZoned(now, airport.timeZone, timeStyle)}
					hint={say("airport.localTime", { zone: airport.timeZone })}
				/>
				<ListRow icon="location-outline" title={formatPosition(airport)} hint={say("airport.position")} />
				<TerminalsRow airportId={airport.id} />
			</ListGroup>
			{trains.length > 0 && (
				<ListGroup label={say("airport.trains")}>
					{trains.map((train) => (
						<TrainRow key={train.line} train={train} />
					))}
				</ListGroup>
			)}
			<UpcomingTrips airportId={airport.id} now={now} />
		</Screen>
	);
}

function TerminalsRow({ airportId }: { airportId: string }) {
	const { say } = useWords();
	const offline = useOffline();
	const foreground = useLatest(foreground$);
	const names = useAirports(({ terminals }) => terminals.find((known) => known.airportId === airportId)?.names);
	useEffect(() => {
		// Without an answer, the row goes on showing the last one.
		if (foreground && !offline) refreshTerminals(airportId).catch(() => undefined);
	}, [airportId, offline, foreground]);

	const missing = names ? "airport.noTerminals" : offline ? "airport.terminalsOffline" : "common.loading";
	return <ListRow icon="albums-outline" title={names?.join(", ") || say(missing)} hint={say("airport.terminals")} />;
}

function TrainRow({ train }: { train: ExpressTrain }) {
	const { say, timeStyle } = useWords();
	const clock = (time: string | null) =>
		time ? formatClock(`2000-01-01T${time}:00.000Z`, "UTC", timeStyle) : say("airport.unknownTime");
	const hint = [
		say("airport.trainRun", { station: train.station, minutes: train.minutes, every: train.headwayMin }),
		train.firstTrain || train.lastTrain
			? say("airport.trainHours", { first: clock(train.firstTrain), last: clock(train.lastTrain) })
			: null,
		say("airport.trainCheck"),
	];
	return <ListRow icon="train-outline" title={train.line} hint={hint.filter(Boolean).join(" ")} />;
}

const styles = StyleSheet.create({ top: { alignItems: "flex-start" } });
