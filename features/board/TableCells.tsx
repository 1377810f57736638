import type { Direction } from "@flight-planner/core/board/types";
import { StyleSheet, Text, View } from "react-native";

import { Row } from "@/components/Flex";
import { Icon } from "@/components/Icon";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/scales";
import { useWords } from "@/hooks/useWords";

import type { CellProps } from "./ink";

/** A flight on a wide screen, with a column for everything. */
export function TableCells({ words, ink, tracked }: CellProps) {
	const { status } = words;
	return (
		<>
			<Text style={[words.revised ? ink.oldTime : ink.time, columns.time]}>{words.time}</Text>
			<Text style={[ink.newTime[status.tone], columns.time]}>
				{words.revised}
				<Text style={ink.status[status.tone]}>{words.revisedShift}</Text>
			</Text>
			<Text style={[ink.city, columns.place]}>
				{words.city}
				<Text style={ink.code}>{` ${words.code}`}</Text>
				{words.via ? <Text style={ink.note}>{` ${words.via}`}</Text> : null}
			</Text>
			<View style={[columns.number, styles.marked]}>
				<Text style={ink.gate}>{words.number}</Text>
				{tracked && <Icon name="bookmark" size="sm" color="accent" />}
			</View>
			<Text style={[ink.note, columns.airline]}>
				{words.charter ? <Text style={ink.badge}>{`\u00a0${words.charter}\u00a0`}</Text> : null}
				{words.charter ? " " : null}
				{[words.tourOperator, words.airline, words.codeshares.join(", ")].filter(Boolean).join(" · ")}
			</Text>
			<Text style={[ink.gate, columns.terminal]}>{words.terminal}</Text>
			<Text style={[words.oldGate ? ink.newGate : ink.gate, columns.gate]}>
				{words.oldGate ? <Text style={ink.oldTime}>{words.oldGate}</Text> : null}
				{words.oldGate ? " " : null}
				{words.gate ?? words.belt}
			</Text>
			<Text style={[ink.wideStatus[status.tone], columns.status]}>{status.text}</Text>
		</>
	);
}

/** Screen readers pass over it, since each row is read as a sentence. */
export function TableHead({ direction }: { direction: Direction }) {
	const { say } = useWords();
	const labels = [
		["time", say("board.time")],
		["time", say("board.expected")],
		["place", say(`board.place.${direction}`)],
		["number", say("board.flight")],
		["airline", say("board.airline")],
		["terminal", say("board.terminal")],
		["gate", say(direction === "departures" ? "board.gate" : "board.belt")],
		["status", say("board.status")],
	] as const;
	return (
		<Row aria-hidden style={styles.head}>
			{labels.map(([column, label]) => (
				<Txt key={label} kind="eyebrow" color="hint" style={columns[column]}>
					{label}
				</Txt>
			))}
		</Row>
	);
}

const columns = StyleSheet.create({
	time: { flex: 9 },
	place: { flex: 20 },
	number: { flex: 10 },
	airline: { flex: 22 },
	terminal: { flex: 9 },
	gate: { flex: 8 },
	status: { flex: 21 },
});

const styles = StyleSheet.create({
	marked: { flexDirection: "row", alignItems: "center", gap: space.xs },
	// A row's padding and border.
	head: { paddingLeft: space.md + 1, paddingRight: space.sm + 1, paddingTop: space.sm, paddingBottom: space.xs },
});
