import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { type Tone, washOf } from "@/constants/palette";
import { corner, space } from "@/constants/scales";
import { usePalette } from "@/hooks/usePalette";

import { Touch } from "./Touch";

type Props = {
	children: ReactNode;
	/** Tints the whole card. */
	tone?: Tone;
	/** Colours its leading edge. */
	stripe?: Tone;
	dashed?: boolean;
	onPress?: () => void;
	/** What a screen reader hears in place of the content of a card that can be tapped. */
	label?: string;
	style?: StyleProp<ViewStyle>;
};

export function Card({ children, tone, stripe, dashed, onPress, label, style }: Props) {
	const palette = usePalette();
	const fill = tone ? washOf(palette, tone) : palette.card;
	const frame = [
		styles.card,
		{ backgroundColor: fill, borderColor: tone ? fill : palette.border },
		dashed && styles.dashed,
		style,
	];
	const content = (
		<>
			{stripe && <View style={[styles.stripe, { backgroundColor: palette[stripe === "hint" ? "border" : stripe] }]} />}
			{children}
		</>
	);
	return onPress ? (
		<Touch onPress={onPress} aria-label={label} style={frame}>
			{content}
		</Touch>
	) : (
		<View style={frame}>{content}</View>
	);
}

const styles = StyleSheet.create({
	card: { padding: space.lg, gap: space.sm, borderRadius: corner.card, borderWidth: 1, overflow: "hidden" },
	dashed: { borderStyle: "dashed", borderWidth: 2, borderRadius: corner.panel },
	stripe: { position: "absolute", left: 0, top: 0, bottom: 0, width: space.xs },
});
