import { Platform, StyleSheet, type TextStyle } from "react-native";

import { type Palette, palettes, type Tone } from "@/constants/palette";
import { corner, MONO_FONT, typeScale } from "@/constants/scales";

import type { Shape } from "./useShape";
import type { RowWords } from "./wording";

const mono: TextStyle = {
	fontFamily: Platform.OS === "web" ? `${MONO_FONT}, monospace` : MONO_FONT,
	fontWeight: "normal",
};

/**
 * A filter redraws some two hundred pieces of text at once. `Txt` would have each of them subscribe to the theme and
 * merge its styles, so rows use plain `Text` with these, made once for each theme.
 */
function makeInks(palette: Palette) {
	const toned = (base: TextStyle) =>
		StyleSheet.create(
			Object.fromEntries(
				(["hint", "accent", "good", "late", "bad"] as const).map((tone) => [tone, { ...base, color: palette[tone] }]),
			) as Record<Tone, TextStyle>,
		);
	const small = { ...typeScale.note, ...mono };
	return {
		...StyleSheet.create({
			time: { ...typeScale.strong, ...mono, color: palette.text },
			oldTime: { ...small, color: palette.hint, textDecorationLine: "line-through" },
			city: { ...typeScale.strong, color: palette.text },
			code: { ...small, color: palette.hint },
			figure: { ...small, color: palette.text },
			note: { ...typeScale.note, fontWeight: "400", color: palette.hint },
			gate: { ...typeScale.label, ...mono, color: palette.text },
			newGate: { ...typeScale.label, ...mono, color: palette.late },
			badge: {
				...typeScale.tag,
				color: palette.accent,
				backgroundColor: palette.accentWash,
				borderRadius: corner.tag / 2,
			},
		}),
		newTime: toned({ ...typeScale.strong, ...mono }),
		status: toned(typeScale.tag),
		wideStatus: toned(typeScale.label),
	};
}

const inks = new Map(Object.values(palettes).map((palette) => [palette, makeInks(palette)]));

export type Inks = ReturnType<typeof makeInks>;
export const inksOf = (palette: Palette): Inks => inks.get(palette) as Inks;

export type CellProps = { words: RowWords; ink: Inks; shape: Shape; tracked: boolean; use24h: boolean };

/** Room for "05:40" or "12:40 PM" in the board's font. */
export const timeWidth = (use24h: boolean, { textScale }: Shape): number => (use24h ? 50 : 78) * textScale;
