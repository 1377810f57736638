import { Platform, type TextStyle } from "react-native";

export const space = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const corner = { tag: 8, field: 12, card: 14, panel: 16, round: 999 } as const;
export const iconSize = { sm: 14, md: 20, lg: 24, xl: 40 } as const;
export const TOUCH_SIZE = 44;
/** The widest that a column of text or a form grows. */
export const COLUMN_WIDTH = 640;
export const MONO_FONT = "BoardMono";

/** On the web a size is in rem, so that it follows the browser's text setting as it follows the phone's. */
const sized = (size: number, line: number): TextStyle =>
	Platform.OS === "web"
		? ({ fontSize: `${size / 16}rem`, lineHeight: `${line / 16}rem` } as unknown as TextStyle)
		: { fontSize: size, lineHeight: line };

export const typeScale = {
	hero: { ...sized(34, 42), fontWeight: "700" },
	title: { ...sized(24, 30), fontWeight: "700" },
	heading: { ...sized(18, 24), fontWeight: "700" },
	strong: { ...sized(16, 22), fontWeight: "600" },
	body: sized(16, 22),
	label: { ...sized(14, 19), fontWeight: "600" },
	note: sized(13, 18),
	tag: { ...sized(12, 16), fontWeight: "600" },
	eyebrow: { ...sized(12, 16), fontWeight: "700", letterSpacing: 0.8, textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;

/** The font has one weight. Asking Android for another would swap in the system's font. */
export const monoType: TextStyle = {
	fontFamily: Platform.OS === "web" ? `${MONO_FONT}, monospace` : MONO_FONT,
	fontWeight: "normal",
};

/** Left to itself, the navigator picks another font stack than the rest of the page. */
export const headerTitle = { fontFamily: Platform.OS === "web" ? "System" : undefined, fontWeight: "700" } as const;
