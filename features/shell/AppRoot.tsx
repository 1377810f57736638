import { JetBrainsMono_600SemiBold } from "@expo-google-fonts/jetbrains-mono/600SemiBold";
import { useFonts } from "expo-font";
import { SplashScreen } from "expo-router";
import { useEffect, useState } from "react";
import { Platform } from "react-native";

import { MONO_FONT } from "@/constants/scales";
import { keepStoresCurrent, loadStores } from "@/store/start";

import { Routes } from "./Routes";
import { Watchers } from "./Watchers";

void SplashScreen.preventAutoHideAsync();

export function AppRoot() {
	const [fontLoaded, fontError] = useFonts({ [MONO_FONT]: JetBrainsMono_600SemiBold });
	const [storesLoaded, setStoresLoaded] = useState(false);
	// A browser swaps the font in when it arrives.
	const ready = storesLoaded && (fontLoaded || fontError !== null || Platform.OS === "web");

	useEffect(() => void loadStores().then(() => setStoresLoaded(true)), []);
	useEffect(() => {
		if (!ready) return;
		void SplashScreen.hideAsync();
		return keepStoresCurrent();
	}, [ready]);

	if (!ready) return null;
	return (
		<>
			<Routes />
			<Watchers />
		</>
	);
}
