import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { tick } from "@/services/haptics";

export type TouchProps = Omit<PressableProps, "style" | "children" | "onPress"> & {
	onPress: () => void;
	style?: StyleProp<ViewStyle>;
	children?: ReactNode;
};

const Springy = Animated.createAnimatedComponent(Pressable);

/** The base of everything that can be tapped. Reanimated leaves the spring out under reduced motion. */
export function Touch({ onPress, style, ...props }: TouchProps) {
	const depth = useSharedValue(0);
	const pressed = useAnimatedStyle(() => ({
		opacity: 1 - depth.get() * 0.25,
		transform: [{ scale: 1 - depth.get() * 0.02 }],
	}));
	return (
		<Springy
			role="button"
			{...props}
			style={[style, pressed]}
			onPressIn={() => depth.set(withSpring(1, { duration: 120 }))}
			onPressOut={() => depth.set(withSpring(0, { duration: 220 }))}
			onPress={() => {
				tick();
				onPress();
			}}
		/>
	);
}
