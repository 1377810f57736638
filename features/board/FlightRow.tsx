import type { BoardRow } from "@flight-planner/core/board/rows";
import { memo } from "react";
import { StyleSheet } from "react-native";

import { Touch } from "@/components/Touch";
import { corner, space, TOUCH_SIZE } from "@/constants/scales";
import { usePalette } from "@/hooks/usePalette";
import { useJustChanged } from "@/store/board-highlights";
import { useTripView } from "@/store/trips";

import { CardCells } from "./CardCells";
import { inksOf } from "./ink";
import { Box } from "./Plain";
import { TableCells } from "./TableCells";
import type { Shape } from "./useShape";
import { type BoardVoice, wordRow } from "./wording";

type Props = { row: BoardRow; voice: BoardVoice; shape: Shape; onOpen: (row: BoardRow) => void };

/** One flight. It reads its own marks from the stores, so that a change to one flight draws no other. */
export const FlightRow = memo(function FlightRow({ row, voice, shape, onOpen }: Props) {
	const palette = usePalette();
	const { id } = row.flight;
	const changed = useJustChanged((ids) => id in ids);
	const tracked = useTripView(({ trips }) => trips.some(({ flightId }) => flightId === id));
	const words = wordRow(row, voice);
	const { tone } = words.status;
	const ink = inksOf(palette);
	const Cells = shape.form === "table" ? TableCells : CardCells;
	const marks = [tracked && voice.say("board.tracked"), changed && voice.say("board.justChanged")].filter(Boolean);

	return (
		<Touch
			testID="flight"
			aria-label={[words.sentence, ...marks].join(", ")}
			onPress={() => onOpen(row)}
			style={[styles.card, changed ? ink.changed : row.gone ? ink.gone : ink.coming, tracked && ink.tracked]}
		>
			<Box style={ink.stripe[tone]} />
			<Cells words={words} ink={ink} shape={shape} tracked={tracked} use24h={voice.timeStyle.use24h} />
		</Touch>
	);
});

const styles = StyleSheet.create({
	card: {
		minHeight: TOUCH_SIZE,
		flexDirection: "row",
		alignItems: "center",
		columnGap: space.sm,
		paddingLeft: space.md,
		paddingRight: space.sm,
		paddingVertical: space.xs,
		borderRadius: corner.field,
		borderWidth: 1,
		overflow: "hidden",
	},
});
