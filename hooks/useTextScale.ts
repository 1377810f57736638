import { Platform, useWindowDimensions } from "react-native";

/** How much larger than usual the user has set text, for layouts that must then stack. */
export function useTextScale(): number {
	const { fontScale } = useWindowDimensions();
	return Platform.OS === "web" ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : fontScale;
}
