import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

import { confirmFirst } from "@/store/notices";

import { useWords } from "./useWords";

/** Asks before a screen with unsaved input closes. Call the returned function once it is saved, before leaving. */
export function useLeaveGuard(unsaved: boolean): () => void {
	const { say } = useWords();
	const navigation = useNavigation();
	const released = useRef(false);
	usePreventRemove(unsaved, async ({ data }) => {
		if (
			released.current ||
			(await confirmFirst({ title: say("common.discardTitle"), action: say("common.discard") }))
		) {
			navigation.dispatch(data.action);
		}
	});
	return () => {
		released.current = true;
	};
}
