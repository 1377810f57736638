import { StyleSheet, View, type ViewProps } from "react-native";

import { space } from "@/constants/scales";

type Props = ViewProps & {
	gap?: keyof typeof space;
	/** Takes the room that its siblings leave. */
	grow?: boolean;
};

export function Column({ gap, grow, style, ...props }: Props) {
	return <View {...props} style={[gap && { gap: space[gap] }, grow && styles.grow, style]} />;
}

export function Row({ gap = "sm", wrap, spread, style, ...props }: Props & { wrap?: boolean; spread?: boolean }) {
	return <Column gap={gap} {...props} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} />;
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center" },
	wrap: { flexWrap: "wrap" },
	spread: { justifyContent: "space-between" },
	grow: { flex: 1, minWidth: 0 },
});
