import { router } from "expo-router";

import { useWords } from "@/hooks/useWords";

import { IconButton } from "./Button";

export function SettingsButton() {
	const { say } = useWords();
	return <IconButton icon="settings-outline" label={say("common.settings")} onPress={() => router.push("/settings")} />;
}
