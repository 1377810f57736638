import { StyleSheet, Text, type TextProps } from "react-native";

import type { Palette } from "@/constants/palette";
import { monoType, typeScale } from "@/constants/scales";
import { usePalette } from "@/hooks/usePalette";

export type TxtProps = TextProps & {
	kind?: keyof typeof typeScale;
	color?: keyof Palette;
	/** For flight numbers, times and gates. */
	mono?: boolean;
	center?: boolean;
	struck?: boolean;
};

export function Txt({ kind = "body", color = "text", mono, center, struck, style, ...props }: TxtProps) {
	const palette = usePalette();
	return (
		<Text
			maxFontSizeMultiplier={2}
			{...props}
			style={[
				kinds[kind],
				{ color: palette[color] },
				mono && styles.mono,
				center && styles.center,
				struck && styles.struck,
				style,
			]}
		/>
	);
}

const kinds = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
	mono: monoType,
	center: { textAlign: "center" },
	struck: { textDecorationLine: "line-through" },
});
