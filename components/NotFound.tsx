import { router } from "expo-router";

import { useWords } from "@/hooks/useWords";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

export function NotFound() {
	const { say } = useWords();
	return (
		<Screen title={say("app.name")}>
			<EmptyState icon="compass-outline" title={say("common.notFound")} hint={say("common.notFoundHint")}>
				<Button label={say("common.toTrips")} onPress={() => router.dismissTo("/")} />
			</EmptyState>
		</Screen>
	);
}
