import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";

import type { Palette } from "@/constants/palette";
import { iconSize } from "@/constants/scales";
import { usePalette } from "@/hooks/usePalette";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: keyof typeof iconSize; color?: keyof Palette };

/** Decoration: screen readers pass over it. It holds its room while the font loads. */
export function Icon({ name, size = "md", color = "hint" }: Props) {
	const palette = usePalette();
	const side = iconSize[size];
	return (
		<View aria-hidden style={{ width: side, height: side, justifyContent: "center" }}>
			<Ionicons name={name} size={side} color={palette[color]} />
		</View>
	);
}
