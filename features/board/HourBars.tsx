import type { HourLoad } from "@flight-planner/core/board/glance";
import { formatClock, formatDate } from "@flight-planner/core/time/display";
import { HOUR, type Instant, toInstant, toMs } from "@flight-planner/core/time/units";
import { localDateOf } from "@flight-planner/core/time/zones";
import { useRef, useState } from "react";
import { type GestureResponderEvent, Platform, StyleSheet, View } from "react-native";

import { Txt } from "@/components/Txt";
import { space, TOUCH_SIZE } from "@/constants/scales";
import { usePalette } from "@/hooks/usePalette";
import { useWords } from "@/hooks/useWords";
import { tick } from "@/services/haptics";

type Props = { hours: HourLoad[]; zone: string; now: Instant; onJump: (hourMs: number) => void };

const BAR_HEIGHT = 24;
/** An alpha that lets the late and the cancelled stand out. */
const FAINT = "70";
const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };

/** Flights by hour, with the late and the cancelled in colour. The bars are too thin to be buttons, so it is one slider. */
export function HourBars({ hours, zone, now, onJump }: Props) {
	const { say, timeStyle } = useWords();
	const palette = usePalette();
	const width = useRef(1);
	const [pickedMs, setPickedMs] = useState<number | null>(null);
	const indexAt = (ms: number | null) => hours.findIndex((hour) => ms !== null && hour.ms <= ms && ms < hour.ms + HOUR);
	const marked = indexAt(pickedMs) < 0 ? indexAt(toMs(now)) : indexAt(pickedMs);
	const index = Math.max(0, marked);
	const [first, current] = [hours[0], hours[index]];
	if (!first || !current) return null;

	const pick = (wanted: number, evenIfSame = false) => {
		const hour = hours[Math.max(0, Math.min(hours.length - 1, wanted))];
		if (!hour || (hour === current && !evenIfSame)) return;
		tick();
		setPickedMs(hour.ms);
		onJump(hour.ms);
	};
	const under = ({ nativeEvent }: GestureResponderEvent) =>
		Math.floor((nativeEvent.locationX / width.current) * hours.length);
	const onKeyDown = (event: { key: string; preventDefault: () => void }) => {
		const step = KEY_STEPS[event.key];
		if (!step) return;
		event.preventDefault();
		pick(index + step);
	};
	const clock = (ms: number) => formatClock(toInstant(ms), zone, timeStyle);
	const unit = BAR_HEIGHT / Math.max(1, ...hours.map(({ flights }) => flights));

	return (
		<View
			accessible
			role="slider"
			tabIndex={0}
			aria-label={say("board.jumpToHour")}
			aria-valuemin={0}
			aria-valuemax={hours.length - 1}
			aria-valuenow={index}
			aria-valuetext={say("board.hourLoad", {
				...current,
				time: `${formatDate(localDateOf(toInstant(current.ms), zone), timeStyle)} ${clock(current.ms)}`,
			})}
			accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
			onAccessibilityAction={({ nativeEvent }) => pick(index + (nativeEvent.actionName === "increment" ? 1 : -1))}
			{...(Platform.OS === "web" && { onKeyDown })}
			onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
			onStartShouldSetResponder={() => true}
			onResponderGrant={(event) => pick(under(event), true)}
			onResponderMove={(event) => pick(under(event))}
			style={styles.slider}
		>
			<View style={styles.bars}>
				{hours.map(({ ms, flights, delayed, cancelled }, at) => (
					<View
						key={ms}
						style={[
							styles.bar,
							{
								height: Math.max(space.hair, flights * unit),
								backgroundColor: at === marked ? palette.accent : `${palette.fieldBorder}${FAINT}`,
							},
						]}
					>
						<View style={{ height: cancelled * unit, backgroundColor: palette.bad }} />
						<View style={{ height: delayed * unit, backgroundColor: palette.late }} />
					</View>
				))}
			</View>
			<View style={styles.axis}>
				{[first.ms, first.ms + hours.length * HOUR].map((ms) => (
					<Txt key={ms} kind="tag" color="hint" mono>
						{clock(ms)}
					</Txt>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	slider: { flexGrow: 1, flexBasis: 120, minHeight: TOUCH_SIZE, justifyContent: "flex-end", cursor: "pointer" },
	// A touch is measured from the view that it lands on, which must be the slider itself.
	bars: { height: BAR_HEIGHT, flexDirection: "row", alignItems: "flex-end", gap: space.hair, pointerEvents: "none" },
	bar: { flex: 1, borderRadius: space.hair, overflow: "hidden" },
	axis: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", pointerEvents: "none" },
});
