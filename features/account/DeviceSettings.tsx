import type { Language } from "@flight-planner/core/words/languages";
import { StyleSheet, View } from "react-native";

import { ListGroup } from "@/components/List";
import { Choice } from "@/components/Pill";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/scales";
import { useWords } from "@/hooks/useWords";
import { type Preferences, usePreferences } from "@/store/preferences";

const LANGUAGE_NAMES: { value: Language; label: string }[] = [
	{ value: "en", label: "English" },
	{ value: "de", label: "Deutsch" },
	{ value: "es", label: "Español" },
];

type Props<Name extends keyof Preferences> = {
	name: Name;
	label: string;
	options: { value: Preferences[Name]; label: string }[];
};

function Preference<Name extends keyof Preferences>({ name, label, options }: Props<Name>) {
	const value = usePreferences((preferences) => preferences[name]);
	return (
		<View style={styles.row}>
			<Txt kind="strong">{label}</Txt>
			<Choice
				label={label}
				options={options}
				value={value}
				onChange={(chosen) => usePreferences.setState({ [name]: chosen })}
			/>
		</View>
	);
}

export function DeviceSettings() {
	const { say } = useWords();
	const device = say("settings.device");
	return (
		<ListGroup label={say("settings.display")}>
			<Preference
				name="language"
				label={say("settings.language")}
				options={[{ value: null, label: device }, ...LANGUAGE_NAMES]}
			/>
			<Preference
				name="use24h"
				label={say("settings.timeFormat")}
				options={[
					{ value: null, label: device },
					{ value: true, label: say("settings.24h") },
					{ value: false, label: say("settings.12h") },
				]}
			/>
			<Preference
				name="appearance"
				label={say("settings.appearance")}
				options={[
					{ value: "system", label: device },
					{ value: "light", label: say("settings.light") },
					{ value: "dark", label: say("settings.dark") },
				]}
			/>
		</ListGroup>
	);
}

const styles = StyleSheet.create({
	row: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
});
