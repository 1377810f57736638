import { useColorScheme } from "react-native";

import { type Palette, palettes } from "@/constants/palette";
import { usePreferences } from "@/store/preferences";

export function useScheme(): "light" | "dark" {
	const device = useColorScheme();
	const appearance = usePreferences((state) => state.appearance);
	if (appearance !== "system") return appearance;
	return device === "dark" ? "dark" : "light";
}

export const usePalette = (): Palette => palettes[useScheme()];
