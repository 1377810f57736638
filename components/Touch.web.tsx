import { Pressable, StyleSheet, type ViewStyle } from "react-native";

import type { TouchProps } from "./Touch";

/** CSS does the press here, which keeps Reanimated out of the web bundle. */
export function Touch({ onPress, style, ...props }: TouchProps) {
	return (
		<Pressable
			role="button"
			{...props}
			onPress={() => onPress()}
			style={({ pressed }) => [styles.eased, style, pressed && styles.pressed]}
		/>
	);
}

const styles = StyleSheet.create({
	eased: { transitionProperty: "opacity, transform", transitionDuration: "120ms" } as ViewStyle,
	pressed: { opacity: 0.75, transform: "scale(0.98)" },
});
