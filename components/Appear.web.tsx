import { StyleSheet, View, type ViewStyle } from "react-native";

import type { AppearProps } from "./Appear";

export function Appear({ order = 0, children }: AppearProps) {
	return <View style={[styles.fade, { animationDelay: `${Math.min(order, 5) * 40}ms` } as ViewStyle]}>{children}</View>;
}

const styles = StyleSheet.create({
	fade: {
		animationKeyframes: [{ from: { opacity: 0 } }],
		animationDuration: "200ms",
		animationFillMode: "backwards",
	} as ViewStyle,
});
