import { StyleSheet } from "react-native";

import { Icon } from "@/components/Icon";
import { space } from "@/constants/scales";

import type { CellProps } from "./ink";
import { Box, Piece } from "./Plain";
import { shortTerminal } from "./wording";

/** Room for "05:40" or "12:40 PM" in the board's font. */
const TIME_WIDTH = { short: 50, long: 78 };

/** A flight on a phone: two lines beside its time, or as many as it takes where the text is large. */
export function CardCells({ words, ink, shape, tracked, use24h }: CellProps) {
	const stacked = shape.form === "stacked";
	const timeAbove = stacked && shape.largeText;
	const { status, codeshares } = words;
	const line = stacked ? styles.wrappingLine : styles.line;
	const also = codeshares.length > 1 ? `${codeshares[0]} +${codeshares.length - 1}` : codeshares[0];
	const gate = words.gate ?? words.belt;

	const times = (
		<Box style={timeAbove ? styles.timesAbove : { minWidth: TIME_WIDTH[use24h ? "short" : "long"] * shape.textScale }}>
			<Piece style={words.revised ? ink.oldTime : ink.time}>{words.time}</Piece>
			{words.revised ? (
				<Piece style={ink.newTime[status.tone]}>
					{words.revised}
					{words.revisedShift ? <Piece style={ink.status[status.tone]}>{words.revisedShift}</Piece> : null}
				</Piece>
			) : null}
		</Box>
	);

	return (
		<>
			{!timeAbove && times}
			<Box style={styles.lines}>
				{timeAbove && times}
				<Box style={line}>
					<Piece style={ink.city}>
						{words.city}
						<Piece style={ink.code}>{` ${words.code} `}</Piece>
						{words.charter ? <Piece style={ink.badge}>{`\u00a0${words.charter}\u00a0`}</Piece> : null}
						{words.via ? <Piece style={ink.note}>{` ${words.via}`}</Piece> : null}
					</Piece>
					<Box style={stacked ? styles.wideStatus : styles.status}>
						{tracked && <Icon name="bookmark" size="sm" color="accent" />}
						<Piece style={ink.status[status.tone]}>{status.text}</Piece>
					</Box>
				</Box>
				<Box style={line}>
					<Piece oneLine={!stacked} style={ink.note}>
						<Piece style={ink.figure}>{words.number}</Piece>
						{` ${[words.tourOperator, words.airline, also].filter(Boolean).join(" · ")}`}
					</Piece>
					<Piece style={ink.stand}>
						{words.terminal ? `${shortTerminal(words.terminal)}${gate ? " " : ""}` : ""}
						{words.oldGate ? <Piece style={ink.oldTime}>{words.oldGate}</Piece> : null}
						<Piece style={words.oldGate ? ink.newGate : ink.gate}>{`${words.oldGate ? " " : ""}${gate ?? ""}`}</Piece>
					</Piece>
				</Box>
			</Box>
		</>
	);
}

const across = { flexDirection: "row", alignItems: "center", columnGap: space.xs } as const;

const styles = StyleSheet.create({
	lines: { flexGrow: 1, flexShrink: 1, flexBasis: 0, minWidth: 0 },
	line: { ...across, justifyContent: "space-between" },
	wrappingLine: { ...across, justifyContent: "space-between", flexWrap: "wrap" },
	timesAbove: { ...across, flexWrap: "wrap", columnGap: space.sm },
	status: { ...across, maxWidth: "60%" },
	wideStatus: { ...across, maxWidth: "100%" },
});
