import { useMemo } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { space } from "@/constants/scales";
import { useTextScale } from "@/hooks/useTextScale";

/** `table` has a column for everything, `compact` two lines a flight, and `stacked` lets every line wrap. */
export type Shape = { form: "table" | "compact" | "stacked"; textScale: number; largeText: boolean };

const TABLE_FROM = 940;
const COMPACT_FROM = 355;
const LARGE_TEXT_FROM = 1.3;

export function useShape(): Shape {
	const { width } = useWindowDimensions();
	const textScale = Math.min(useTextScale(), 2);
	const room = width / textScale;
	const form = room >= TABLE_FROM ? "table" : room >= COMPACT_FROM ? "compact" : "stacked";
	return useMemo(() => ({ form, textScale, largeText: textScale >= LARGE_TEXT_FROM }), [form, textScale]);
}

const styles = StyleSheet.create({
	page: { width: "100%", maxWidth: 1200, alignSelf: "center", paddingHorizontal: space.md },
});

/** The board's margins and greatest width. */
export const page = styles.page;
