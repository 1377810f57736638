import type { Directory } from "@flight-planner/core/reference/types";
import { useCallback, useDeferredValue, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { AirportPicker } from "@/components/AirportPicker";
import { AirportRow } from "@/components/AirportRow";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ListGroup } from "@/components/List";
import { OfflineBanner } from "@/components/OfflineBanner";
import { column, Screen } from "@/components/Screen";
import { space } from "@/constants/scales";
import { useDirectory } from "@/hooks/useDirectory";
import { useWords } from "@/hooks/useWords";
import { rememberAirport } from "@/store/airports";
import { showAirport } from "@/store/board";

import { AirportBoard } from "./AirportBoard";
import { Placeholders } from "./ListFoot";
import { useBoardLink } from "./useBoardLink";

const SUGGESTED = 6;

export function BoardScreen() {
	const { say } = useWords();
	const directory = useDirectory();
	// The controls answer a tap or a key at once. The list follows, and gives way if another key comes first.
	const view = useDeferredValue(useBoardLink());
	const [picking, setPicking] = useState(false);
	const pickAirport = useCallback(() => setPicking(true), []);
	const airport = view && directory?.airport(view.airport);

	return (
		<Screen fixed>
			{!directory || view === undefined ? (
				<>
					<OfflineBanner updatedAt={null} />
					<Placeholders />
				</>
			) : view && airport ? (
				<AirportBoard view={view} airport={airport} directory={directory} onPickAirport={pickAirport} />
			) : (
				<NoAirport unknown={view?.airport} directory={directory} onPick={pickAirport} />
			)}
			{picking && (
				<AirportPicker
					title={say("board.pickAirport")}
					onPick={({ id }) => showAirport(id)}
					onClose={() => setPicking(false)}
				/>
			)}
		</Screen>
	);
}

/** The first visit, or a link to an airport that does not exist. */
function NoAirport({ unknown, directory, onPick }: { unknown?: string; directory: Directory; onPick: () => void }) {
	const { say } = useWords();
	const open = (id: string) => {
		rememberAirport(id);
		showAirport(id);
	};
	return (
		<ScrollView contentContainerStyle={[column, styles.content]}>
			<EmptyState
				icon={unknown ? "help-circle-outline" : "airplane-outline"}
				title={unknown ? say("board.unknownAirport", { code: unknown }) : say("board.welcome")}
				hint={say(unknown ? "common.notFoundHint" : "board.welcomeHint")}
			>
				<Button icon="search-outline" label={say("board.pickAirport")} onPress={onPick} />
			</EmptyState>
			<ListGroup label={say("picker.busiest")}>
				{directory.busiestAirports(SUGGESTED).map((airport) => (
					<AirportRow key={airport.id} airport={airport} onPress={() => open(airport.id)} />
				))}
			</ListGroup>
		</ScrollView>
	);
}

const styles = StyleSheet.create({ content: { gap: space.xl, paddingVertical: space.lg } });
