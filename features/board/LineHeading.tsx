import type { Heading } from "@flight-planner/core/board/lines";
import { formatDate, formatZoned, zoneLabel } from "@flight-planner/core/time/display";
import { toInstant } from "@flight-planner/core/time/units";
import { localDateOf } from "@flight-planner/core/time/zones";
import { StyleSheet, View } from "react-native";

import { Txt } from "@/components/Txt";
import { corner, space } from "@/constants/scales";
import { useNow } from "@/hooks/useNow";
import { usePalette } from "@/hooks/usePalette";

import { page } from "./useShape";
import type { BoardVoice } from "./wording";

type Props = { heading: Heading; voice: BoardVoice; stuck: boolean };

/** A day, an hour or the "now" line. `stuck` is the copy that the list holds at its top. */
export function LineHeading({ heading, voice, stuck }: Props) {
	const palette = usePalette();
	return (
		<View aria-hidden={stuck} testID={stuck ? "stuck-heading" : undefined} style={{ backgroundColor: palette.page }}>
			<View role="heading" aria-level={2} style={[page, styles.heading]}>
				{heading.kind === "now" ? (
					<NowLine late={heading.late} voice={voice} />
				) : (
					<TimeLine kind={heading.kind} ms={heading.ms} voice={voice} />
				)}
			</View>
		</View>
	);
}

function TimeLine({ kind, ms, voice: { zone, timeStyle, say } }: { kind: string; ms: number; voice: BoardVoice }) {
	const instant = toInstant(ms);
	const day = formatDate(localDateOf(instant, zone), timeStyle);
	return (
		<>
			<Txt kind="eyebrow">{kind === "hour" ? formatZoned(instant, zone, timeStyle) : day}</Txt>
			<Txt kind="tag" color="hint">
				{kind === "hour" ? day : say("board.timesIn", { zone: zoneLabel(instant, zone) })}
			</Txt>
		</>
	);
}

function NowLine({ late, voice: { zone, timeStyle, say } }: { late: number; voice: BoardVoice }) {
	const palette = usePalette();
	const now = useNow();
	const day = formatDate(localDateOf(now, zone), timeStyle);
	return (
		<>
			<Txt kind="eyebrow" color="accent" style={styles.words}>
				{say("board.nowAt", { time: formatZoned(now, zone, timeStyle) })}
			</Txt>
			<View style={[styles.rule, { backgroundColor: palette.accent }]} />
			<Txt kind="tag" color="hint" style={styles.words}>
				{late > 0 ? `${say("board.runningLate", { count: late })} · ${day}` : day}
			</Txt>
		</>
	);
}

const styles = StyleSheet.create({
	heading: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: space.sm,
		paddingVertical: space.xs + space.hair,
	},
	words: { flexShrink: 1 },
	rule: { flexGrow: 1, height: space.hair, borderRadius: corner.round },
});
