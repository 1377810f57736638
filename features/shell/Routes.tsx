import { DarkTheme, DefaultTheme, router, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { Platform } from "react-native";

import { IconButton } from "@/components/Button";
import { headerTitle } from "@/constants/scales";
import { usePalette, useScheme } from "@/hooks/usePalette";
import { useWords } from "@/hooks/useWords";

const goBack = () => (router.canGoBack() ? router.back() : router.replace("/"));

export function Routes() {
	const { say } = useWords();
	const palette = usePalette();
	const dark = useScheme() === "dark";
	const base = dark ? DarkTheme : DefaultTheme;
	const colors = {
		primary: palette.accent,
		background: palette.page,
		card: palette.page,
		text: palette.text,
		border: palette.border,
		notification: palette.accent,
	};

	const back = () => <IconButton icon="arrow-back" label={say("common.back")} onPress={goBack} />;
	const close = () => <IconButton icon="close" label={say("common.close")} onPress={goBack} />;
	const modal = { presentation: "modal", headerLeft: close } as const;

	return (
		<ThemeProvider value={{ ...base, colors }}>
			<StatusBar style={dark ? "light" : "dark"} />
			<Stack
				screenOptions={{
					title: "",
					headerTitleStyle: headerTitle,
					headerBackButtonDisplayMode: "minimal",
					headerLeft: Platform.OS === "web" ? back : undefined,
				}}
			>
				<Stack.Screen name="(tabs)" options={{ headerShown: false }} />
				<Stack.Screen name="welcome" options={{ headerShown: false }} />
				<Stack.Screen name="add-flight" options={modal} />
				<Stack.Screen name="join" options={modal} />
				<Stack.Screen name="settings" options={modal} />
				<Stack.Screen name="default-offsets" options={modal} />
				<Stack.Screen name="credits" options={modal} />
			</Stack>
		</ThemeProvider>
	);
}
