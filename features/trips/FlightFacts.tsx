import type { Flight } from "@flight-planner/core/flights/types";
import { StyleSheet } from "react-native";

import { Column, Row } from "@/components/Flex";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/scales";
import { usePalette } from "@/hooks/usePalette";
import { useWords } from "@/hooks/useWords";

/** Where to go in both airports. */
export function FlightFacts({ flight }: { flight: Flight }) {
	const { say } = useWords();
	const palette = usePalette();
	const oldGate = flight.previousGate !== flight.gate && flight.previousGate;
	const facts = (["terminal", "desks", "gate", "arrTerminal", "belt"] as const).filter(
		(name) => name !== "arrTerminal" || flight[name],
	);
	return (
		<Row wrap gap="md" style={[styles.facts, { borderColor: palette.border }]}>
			{facts.map((name) => (
				<Column key={name} testID={`fact-${name}`} style={styles.fact}>
					<Txt kind="note" color="hint">
						{say(`fact.${name}`)}
					</Txt>
					<Txt kind="heading" mono color={!flight[name] ? "hint" : name === "gate" && oldGate ? "late" : "text"}>
						{flight[name] ?? "–"}
					</Txt>
					{name === "gate" && oldGate ? (
						<Txt kind="note" color="hint">
							{say("fact.was", { gate: oldGate })}
						</Txt>
					) : null}
				</Column>
			))}
		</Row>
	);
}

const styles = StyleSheet.create({
	facts: {
		alignItems: "flex-start",
		justifyContent: "space-between",
		borderTopWidth: 1,
		paddingTop: space.md,
		marginTop: space.xs,
	},
	fact: { maxWidth: "100%" },
});
