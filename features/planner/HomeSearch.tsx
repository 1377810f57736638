import type { PlaceQuery } from "@flight-planner/core/api/travel";
import { distanceKm } from "@flight-planner/core/reference/distance";
import type { Airport } from "@flight-planner/core/reference/types";
import { MAX_ADDRESS_LENGTH, MAX_HOME_DISTANCE_KM } from "@flight-planner/core/travel/limits";
import type { Place } from "@flight-planner/core/travel/types";
import { useRef, useState } from "react";
import type { TextInput } from "react-native";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { Column } from "@/components/Flex";
import { ListGroup, ListRow } from "@/components/List";
import { useAction } from "@/hooks/useAction";
import { useWords } from "@/hooks/useWords";
import { api } from "@/services/api";
import { currentPosition, type PositionProblem } from "@/services/position";
import { type Home, useHomes } from "@/store/homes";

import { describeHome } from "./words";

type Props = { airport: Airport; address: string; onType: (address: string) => void; onPick: (home: Home) => void };

/** About 100 m, which is all that an estimate can use. */
const coarse = (degrees: number): number => Number(degrees.toFixed(3));

export function HomeSearch({ airport, address, onType, onPick }: Props) {
	const { say } = useWords();
	const field = useRef<TextInput>(null);
	const locating = useAction();
	const search = useAction();
	const [positionProblem, setPositionProblem] = useState<PositionProblem | "far">();
	const [found, setFound] = useState<{ address: string; places: Home[] }>();
	const remembered = useHomes((state) => state.homes);
	const inReach = (home: Home) => distanceKm(home, airport) <= MAX_HOME_DISTANCE_KM;

	const locate = async () => {
		const position = await currentPosition();
		if (typeof position === "string") setPositionProblem(position);
		else {
			const home = { lat: coarse(position.lat), lon: coarse(position.lon), label: null, timeZone: null };
			if (inReach(home)) return onPick(home);
			setPositionProblem("far");
		}
		field.current?.focus();
	};

	const find = async () => {
		const query: PlaceQuery = { address, airport: airport.id };
		const reply = address.trim() ? await api.post<{ places: Place[] }>("/places", query) : { places: [] };
		const places = reply.places.map(({ lat, lon, radiusKm, label, timeZone }) => ({
			lat,
			lon,
			radiusKm,
			label,
			timeZone,
		}));
		const [only, another] = places;
		if (only && !another && inReach(only)) onPick(only);
		else setFound({ address, places });
	};

	const places = found?.address === address ? found.places : undefined;
	const offered = (places ?? remembered).filter(inReach);
	const tooFar = places?.[0] && !inReach(places[0]) && say("planner.placeTooFar", { place: places[0].label ?? "" });
	const problem = search.error ?? (places?.length === 0 ? say("planner.noPlace") : tooFar || undefined);

	return (
		<Column gap="md">
			{positionProblem && (
				<Banner tone="late" icon="location-outline" text={say(`planner.position.${positionProblem}`)} />
			)}
			{positionProblem !== "denied" && (
				<Button
					kind="secondary"
					icon="locate-outline"
					label={say("planner.useLocation")}
					busy={locating.busy}
					onPress={() => locating.run(locate)}
				/>
			)}
			<Field
				ref={field}
				label={say("planner.address")}
				hint={say("planner.addressHint")}
				error={problem}
				value={address}
				onChangeText={(text) => {
					search.clearError();
					onType(text);
				}}
				onSubmitEditing={() => search.run(find)}
				maxLength={MAX_ADDRESS_LENGTH}
				autoComplete="street-address"
				autoCorrect={false}
				enterKeyHint="search"
			/>
			<Button
				kind="secondary"
				icon="search-outline"
				label={say("planner.find")}
				busy={search.busy}
				onPress={() => search.run(find)}
			/>
			{offered.length > 0 && (
				<ListGroup label={say(places ? "planner.whichPlace" : "planner.usedBefore")}>
					{offered.map((home) => (
						<ListRow
							key={`${home.lat} ${home.lon}`}
							icon="location-outline"
							{...describeHome(say, home, airport)}
							onPress={() => onPick(home)}
						/>
					))}
				</ListGroup>
			)}
		</Column>
	);
}
