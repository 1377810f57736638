import { useRef, useState } from "react";

import { explain } from "@/i18n/phrases";
import { asApiError } from "@/services/api";

import { useWords } from "./useWords";

export type Action = {
	/** Runs the work unless some is under way. A failure becomes `error`, in the user's language. */
	run: (work: () => Promise<unknown>) => Promise<void>;
	busy: boolean;
	error: string | undefined;
	clearError: () => void;
};

/** State for something that needs the server's answer now, and so cannot be queued. */
export function useAction(): Action {
	const { say } = useWords();
	const running = useRef(false);
	const [busy, setBusy] = useState(false);
	const [error, setError] = useState<string>();

	const run = async (work: () => Promise<unknown>) => {
		if (running.current) return;
		running.current = true;
		setBusy(true);
		setError(undefined);
		await work().catch((thrown: unknown) => setError(explain(say, asApiError(thrown))));
		running.current = false;
		setBusy(false);
	};
	return { run, busy, error, clearError: () => setError(undefined) };
}
