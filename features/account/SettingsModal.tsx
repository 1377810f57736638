import Constants from "expo-constants";
import { router } from "expo-router";

import { ListGroup, ListRow, SwitchRow } from "@/components/List";
import { Screen } from "@/components/Screen";
import { useWords } from "@/hooks/useWords";
import { useAccount } from "@/store/account";
import { submit } from "@/store/sync";
import { useTripView } from "@/store/trips";

import { AccountSettings } from "./AccountSettings";
import { DeviceSettings } from "./DeviceSettings";

const TOGGLES = [
	{ name: "notifyDelay", icon: "time-outline" },
	{ name: "notifyGate", icon: "swap-horizontal-outline" },
	{ name: "notifyCancel", icon: "close-circle-outline" },
	{ name: "notifyTimers", icon: "alarm-outline" },
] as const;

function TravelSettings() {
	const { say } = useWords();
	const settings = useTripView((view) => view.settings);
	return (
		<>
			<ListGroup label={say("settings.notifications")}>
				{TOGGLES.map(({ name, icon }) => (
					<SwitchRow
						key={name}
						icon={icon}
						title={say(`settings.${name}`)}
						hint={say(`settings.${name}Hint`)}
						value={settings[name]}
						onChange={(on) => submit({ kind: "settings", patch: { [name]: on } })}
					/>
				))}
			</ListGroup>
			<ListGroup label={say("settings.checkin")}>
				<ListRow
					icon="hourglass-outline"
					title={say("settings.offsets")}
					hint={say("settings.offsetsHint")}
					onPress={() => router.push("/default-offsets")}
				/>
			</ListGroup>
		</>
	);
}

export function SettingsModal() {
	const { say } = useWords();
	const hasAccount = useAccount(({ user }) => user !== null);
	return (
		<Screen title={say("common.settings")}>
			{hasAccount && <TravelSettings />}
			<DeviceSettings />
			<AccountSettings />
			<ListGroup label={say("settings.about")}>
				<ListRow icon="library-outline" title={say("settings.credits")} onPress={() => router.push("/credits")} />
				<ListRow
					icon="information-circle-outline"
					title={say("settings.version")}
					value={Constants.expoConfig?.version}
				/>
			</ListGroup>
		</Screen>
	);
}
