import { distanceKm } from "@flight-planner/core/reference/distance";
import type { Airport, Directory, Position } from "@flight-planner/core/reference/types";
import { useState } from "react";

import { useDirectory } from "@/hooks/useDirectory";
import { useWords } from "@/hooks/useWords";
import { currentPosition, type PositionProblem } from "@/services/position";
import { rememberAirport, useAirports } from "@/store/airports";

import { AirportRow } from "./AirportRow";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { EmptyState, Loading } from "./EmptyState";
import { SearchField } from "./Field";
import { ListGroup } from "./List";
import { Sheet } from "./Sheet";

const MAX_RESULTS = 12;
const BUSIEST_SHOWN = 8;

type Props = { title: string; onPick: (airport: Airport) => void; onClose: () => void };

/** Finds an airport without the network. A pick calls `onPick` and then `onClose`. */
export function AirportPicker({ title, onPick, onClose }: Props) {
	const { say } = useWords();
	const directory = useDirectory();
	const [query, setQuery] = useState("");
	const results = query.trim() === "" ? null : directory?.searchAirports(query, MAX_RESULTS);

	const pick = (airport: Airport) => {
		rememberAirport(airport.id);
		onPick(airport);
		onClose();
	};

	return (
		<Sheet
			title={title}
			onClose={onClose}
			header={
				<SearchField
					autoFocus
					label={say("picker.search")}
					value={query}
					onChangeText={setQuery}
					onSubmitEditing={() => results?.[0] && pick(results[0])}
				/>
			}
		>
			{!directory ? (
				<Loading />
			) : !results ? (
				<Suggestions directory={directory} onPick={pick} />
			) : results.length > 0 ? (
				<AirportList airports={results} directory={directory} onPick={pick} />
			) : (
				<EmptyState icon="search-outline" title={say("picker.none")} hint={say("picker.noneHint")} />
			)}
		</Sheet>
	);
}

type ListProps = { directory: Directory; onPick: (airport: Airport) => void };

function Suggestions(props: ListProps) {
	const { directory } = props;
	const { say } = useWords();
	const starred = useAirports((state) => state.starred);
	const recent = useAirports((state) => state.recent);
	const [place, setPlace] = useState<Position | PositionProblem | "locating" | null>(null);
	const known = (ids: string[]) => ids.flatMap((id) => directory.airport(id) ?? []);

	const locate = async () => {
		setPlace("locating");
		setPlace(await currentPosition());
	};

	return (
		<>
			{place && typeof place === "object" ? (
				<AirportList
					{...props}
					label={say("picker.nearest")}
					airports={directory.nearestAirports(place)}
					from={place}
				/>
			) : (
				<Button
					kind="secondary"
					icon="navigate-outline"
					label={say("picker.nearMe")}
					busy={place === "locating"}
					onPress={locate}
				/>
			)}
			{(place === "denied" || place === "unavailable") && <Banner tone="late" text={say(`picker.${place}`)} />}
			<AirportList {...props} label={say("picker.starred")} airports={known(starred)} />
			<AirportList
				{...props}
				label={say("picker.recent")}
				airports={known(recent.filter((id) => !starred.includes(id)))}
			/>
			{recent.length === 0 && (
				<AirportList {...props} label={say("picker.busiest")} airports={directory.busiestAirports(BUSIEST_SHOWN)} />
			)}
		</>
	);
}

function AirportList({
	label,
	airports,
	from,
	directory,
	onPick,
}: ListProps & { label?: string; airports: Airport[]; from?: Position }) {
	const { timeStyle } = useWords();
	if (airports.length === 0) return null;
	const noteOf = (airport: Airport) =>
		from
			? `${Math.round(distanceKm(from, airport))} km`
			: directory.countryName(airport.countryCode, timeStyle.language);
	return (
		<ListGroup label={label}>
			{airports.map((airport) => (
				<AirportRow key={airport.id} airport={airport} note={noteOf(airport)} onPress={() => onPick(airport)} />
			))}
		</ListGroup>
	);
}
