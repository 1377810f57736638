import { shareText } from "@/services/share";
import { showNotice } from "@/store/notices";

import { useWords } from "./useWords";

/** Shares a text. Where the device can only copy it, or not even that, a notice says so or shows the text. */
export function useShare(): (text: string) => Promise<void> {
	const { say } = useWords();
	return (text) =>
		shareText(text).then(
			(outcome) => void (outcome === "copied" && showNotice({ tone: "accent", text: say("common.copied") })),
			() => showNotice({ tone: "bad", text: say("common.shareFailed", { text }) }),
		);
}
