import { glanceOf } from "@flight-planner/core/board/glance";
import type { BoardRow } from "@flight-planner/core/board/rows";
import type { Span } from "@flight-planner/core/board/span";
import type { Instant } from "@flight-planner/core/time/units";
import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { Row } from "@/components/Flex";
import { Txt } from "@/components/Txt";
import type { Palette } from "@/constants/palette";
import { space } from "@/constants/scales";
import { useWords } from "@/hooks/useWords";

import { HourBars } from "./HourBars";

type Props = {
	rows: BoardRow[];
	span: Span;
	zone: string;
	now: Instant;
	feedUp: boolean;
	onJump: (hourMs: number) => void;
};

const GOOD_PERCENT = 75;
const POOR_PERCENT = 50;

/** How the whole window is running, whatever the filters. */
export const AtAGlance = memo(function AtAGlance({ rows, span, zone, now, feedUp, onJump }: Props) {
	const { say } = useWords();
	const { onTimePercent, typicalDelayMin, cancelled, hours } = useMemo(() => glanceOf(rows, span), [rows, span]);
	const percent = feedUp ? onTimePercent : null;
	return (
		<Row wrap gap="md" testID="glance" style={styles.glance}>
			{percent === null ? (
				<Figure value={String(rows.length)} label={say("board.flightCount")} />
			) : (
				<Figure
					value={`${percent}%`}
					label={say("board.onTimeShare")}
					color={percent >= GOOD_PERCENT ? "good" : percent >= POOR_PERCENT ? "late" : "bad"}
				/>
			)}
			{typicalDelayMin !== null && (
				<Figure value={say("board.minutes", { minutes: typicalDelayMin })} label={say("board.typicalDelay")} />
			)}
			{(percent !== null || cancelled > 0) && (
				<Figure value={String(cancelled)} label={say("board.cancelledCount")} color={cancelled > 0 ? "bad" : "text"} />
			)}
			<HourBars hours={hours} zone={zone} now={now} onJump={onJump} />
		</Row>
	);
});

function Figure({ value, label, color }: { value: string; label: string; color?: keyof Palette }) {
	return (
		<View accessible style={styles.figure}>
			<Txt kind="heading" color={color}>
				{value}
			</Txt>
			<Txt kind="tag" color="hint" style={styles.label}>
				{label}
			</Txt>
		</View>
	);
}

const styles = StyleSheet.create({
	glance: { alignItems: "flex-end", rowGap: space.xs, paddingBottom: space.xs },
	figure: { maxWidth: "100%" },
	label: { fontWeight: "400" },
});
