import type { Directory } from "@flight-planner/core/reference/types";
import { useEffect } from "react";

import { loadDirectory, useLoadedDirectory } from "@/store/directory";

import { useOffline } from "./useOffline";

/** Airports, airlines and countries. Null until they have loaded. */
export function useDirectory(): Directory | null {
	const offline = useOffline();
	useEffect(() => {
		// On the web the data is a download of its own, which is tried again when the connection returns.
		loadDirectory().catch(() => undefined);
	}, [offline]);
	return useLoadedDirectory(({ directory }) => directory);
}
