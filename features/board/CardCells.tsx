import { StyleSheet, Text, View } from "react-native";

import { Icon } from "@/components/Icon";
import { space } from "@/constants/scales";

import { type CellProps, timeWidth } from "./ink";
import { shortTerminal } from "./wording";

/** A flight on a phone: two lines beside its time, or as many as it takes where the text is large. */
export function CardCells({ words, ink, shape, tracked, use24h }: CellProps) {
	const stacked = shape.form === "stacked";
	const { status, codeshares } = words;
	const line = stacked ? styles.wrappingLine : styles.line;
	const also = codeshares.length > 1 ? `${codeshares[0]} +${codeshares.length - 1}` : codeshares[0];
	const details = [words.tourOperator, words.airline, also].filter(Boolean).join(" · ");
	const timeAbove = stacked && shape.largeText;

	const times = (
		<View style={timeAbove ? styles.timesAbove : { minWidth: timeWidth(use24h, shape) }}>
			<Text maxFontSizeMultiplier={2} style={words.revised ? ink.oldTime : ink.time}>
				{words.time}
			</Text>
			{words.revised ? (
				<Text maxFontSizeMultiplier={2} style={ink.newTime[status.tone]}>
					{words.revised}
					{words.revisedShift ? <Text style={ink.status[status.tone]}>{words.revisedShift}</Text> : null}
				</Text>
			) : null}
		</View>
	);

	return (
		<>
			{!timeAbove && times}
			<View style={styles.lines}>
				{timeAbove && times}
				<View style={line}>
					{tracked && <Icon name="bookmark" size="sm" color="accent" />}
					<Text maxFontSizeMultiplier={2} style={[ink.city, stacked ? styles.whole : styles.rest]}>
						{words.city}
						<Text style={ink.code}>{` ${words.code} `}</Text>
						{words.charter ? <Text style={ink.badge}>{`\u00a0${words.charter}\u00a0`}</Text> : null}
						{words.via ? <Text style={ink.note}>{words.charter ? ` ${words.via}` : words.via}</Text> : null}
					</Text>
					<Text maxFontSizeMultiplier={2} style={[ink.status[status.tone], !stacked && styles.status]}>
						{status.text}
					</Text>
				</View>
				<View style={line}>
					<Text
						maxFontSizeMultiplier={2}
						numberOfLines={stacked ? undefined : 1}
						style={[ink.note, stacked ? styles.whole : styles.rest]}
					>
						<Text style={ink.figure}>{words.number}</Text>
						{` ${details}`}
					</Text>
					<Text maxFontSizeMultiplier={2} style={ink.code}>
						{words.terminal ? shortTerminal(words.terminal) : null}
						{words.terminal && (words.gate ?? words.belt) ? " " : null}
						{words.oldGate ? <Text style={ink.oldTime}>{words.oldGate}</Text> : null}
						{words.oldGate ? " " : null}
						<Text style={words.oldGate ? ink.newGate : ink.gate}>{words.gate ?? words.belt}</Text>
					</Text>
				</View>
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	lines: { flex: 1, minWidth: 0 },
	line: { flexDirection: "row", alignItems: "center", columnGap: space.xs },
	wrappingLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
	timesAbove: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
	rest: { flex: 1 },
	whole: { flexGrow: 1, flexShrink: 1 },
	status: { maxWidth: "55%", textAlign: "right" },
});
