import type { ReactNode } from "react";
import Animated, { FadeIn } from "react-native-reanimated";

export type AppearProps = { order?: number; children: ReactNode };

/** Fades its content in, a little after the one before it. */
export function Appear({ order = 0, children }: AppearProps) {
	return <Animated.View entering={FadeIn.duration(200).delay(Math.min(order, 5) * 40)}>{children}</Animated.View>;
}
