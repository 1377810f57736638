import { Screen } from "@/components/Screen";
import { DataCredits } from "@/features/airports/DataCredits";
import { useWords } from "@/hooks/useWords";

export function CreditsScreen() {
	const { say } = useWords();
	return (
		<Screen title={say("settings.about")}>
			<DataCredits />
		</Screen>
	);
}
