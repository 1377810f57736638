import { StyleSheet, type TextStyle } from "react-native";

import { type Palette, palettes, type Tone } from "@/constants/palette";
import { corner, monoType, space, typeScale } from "@/constants/scales";

import type { Shape } from "./useShape";
import type { RowWords } from "./wording";

const TONES: Tone[] = ["hint", "accent", "good", "late", "bad"];
const STRIPE = { position: "absolute", left: 0, top: 0, bottom: 0, width: space.xs } as const;

/** The styles of a flight's row, made once for each theme. */
function makeInks(palette: Palette) {
	const byTone = <Style extends TextStyle>(make: (tone: Tone) => Style) =>
		Object.fromEntries(TONES.map((tone) => [tone, make(tone)])) as Record<Tone, Style>;
	const toned = (base: TextStyle) => byTone((tone) => ({ ...base, color: palette[tone] }));
	const small = { ...typeScale.note, ...monoType };
	return {
		...StyleSheet.create({
			coming: { backgroundColor: palette.card, borderColor: palette.border },
			gone: { backgroundColor: palette.page, borderColor: palette.border },
			changed: { backgroundColor: palette.accentWash, borderColor: palette.accent },
			tracked: { borderColor: palette.accent },
			time: { ...typeScale.strong, ...monoType, color: palette.text },
			oldTime: { ...small, color: palette.hint, textDecorationLine: "line-through" },
			city: { ...typeScale.strong, flexShrink: 1, color: palette.text },
			code: { ...small, color: palette.hint },
			stand: { ...small, flexShrink: 0, maxWidth: "100%", color: palette.hint },
			figure: { ...small, color: palette.text },
			note: { ...typeScale.note, flexShrink: 1, fontWeight: "400", color: palette.hint },
			gate: { ...typeScale.label, ...monoType, color: palette.text },
			newGate: { ...typeScale.label, ...monoType, color: palette.late },
			badge: {
				...typeScale.tag,
				color: palette.accent,
				backgroundColor: palette.accentWash,
				borderRadius: corner.tag / 2,
			},
		}),
		stripe: byTone((tone) => ({ ...STRIPE, backgroundColor: palette[tone === "hint" ? "border" : tone] })),
		newTime: toned({ ...typeScale.strong, ...monoType }),
		status: toned({ ...typeScale.tag, flexShrink: 1 }),
		wideStatus: toned(typeScale.label),
	};
}

const inks = new Map(Object.values(palettes).map((palette) => [palette, makeInks(palette)]));

export type Inks = ReturnType<typeof makeInks>;
export const inksOf = (palette: Palette): Inks => inks.get(palette) as Inks;

export type CellProps = { words: RowWords; ink: Inks; shape: Shape; tracked: boolean; use24h: boolean };
