import { router } from "expo-router";

import { OffsetsForm } from "@/components/OffsetsForm";
import { useWords } from "@/hooks/useWords";
import { submit } from "@/store/sync";
import { useTripView } from "@/store/trips";

export function DefaultOffsetsScreen() {
	const { say } = useWords();
	const settings = useTripView((view) => view.settings);
	return (
		<OffsetsForm
			title={say("settings.offsets")}
			hint={say("settings.offsetsAbout")}
			saved={settings}
			inForce={(typed) => typed}
			onSave={(patch) => {
				submit({ kind: "settings", patch });
				router.dismissTo("/settings");
			}}
		/>
	);
}
