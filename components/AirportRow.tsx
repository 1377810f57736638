import type { Airport } from "@flight-planner/core/reference/types";
import { StyleSheet } from "react-native";

import { corner, space, TOUCH_SIZE } from "@/constants/scales";
import { usePalette } from "@/hooks/usePalette";
import { useWords } from "@/hooks/useWords";
import { toggleStar, useAirports } from "@/store/airports";

import { IconButton } from "./Button";
import { Column, Row } from "./Flex";
import { Touch } from "./Touch";
import { Txt } from "./Txt";

export function AirportStar({ airport }: { airport: Airport }) {
	const { say } = useWords();
	const starred = useAirports((state) => state.starred.includes(airport.id));
	return (
		<IconButton
			icon={starred ? "star" : "star-outline"}
			color={starred ? "accent" : "hint"}
			label={say(starred ? "picker.unstar" : "picker.star", { code: airport.iata ?? airport.id })}
			onPress={() => toggleStar(airport.id)}
		/>
	);
}

/** `note` follows the airport's city, such as its country or how far away it is. */
export function AirportRow({ airport, note, onPress }: { airport: Airport; note?: string; onPress: () => void }) {
	const palette = usePalette();
	const code = airport.iata ?? airport.id;
	const details = note ? `${airport.name} · ${note}` : airport.name;
	return (
		<Row gap="hair" style={styles.row}>
			<Touch aria-label={`${code}, ${airport.city}, ${details}`} onPress={onPress} style={styles.target}>
				<Txt kind="strong" mono color="accent" style={[styles.code, { backgroundColor: palette.accentWash }]}>
					{code}
				</Txt>
				<Column grow style={styles.words}>
					<Txt kind="strong">{airport.name.replace(/( International)? Airport$/, "")}</Txt>
					<Txt kind="note" color="hint">
						{note ? `${airport.city} · ${note}` : airport.city}
					</Txt>
				</Column>
			</Touch>
			<AirportStar airport={airport} />
		</Row>
	);
}

const styles = StyleSheet.create({
	row: { paddingRight: space.xs },
	target: {
		flex: 1,
		minHeight: TOUCH_SIZE + space.md,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: space.md,
		paddingLeft: space.md,
		paddingVertical: space.sm,
	},
	code: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: corner.tag, overflow: "hidden" },
	// With large text on a narrow phone, the words move below the code.
	words: { minWidth: "62%" },
});
