import { DATA_FORMAT, type ReferenceData } from "@flight-planner/core/reference/data";
import type { Directory } from "@flight-planner/core/reference/types";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";

import { request } from "@/services/api";
import { connected$, foreground$ } from "@/services/presence";

import { writeFailed$ } from "./persisted";

/** Not a `persistedStore`: those are read before the first screen shows, and this one is large. */
const STORAGE_KEY = "planner.reference";

export const useLoadedDirectory = create<{ directory: Directory | null }>()(() => ({ directory: null }));

const importBundled = () => import("@flight-planner/core/reference/bundled");
const supersedes = (data: ReferenceData, directory: Directory) =>
	data.format === DATA_FORMAT && data.version > directory.version;

async function readStored(): Promise<ReferenceData | null> {
	return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? "null");
}

async function readDirectory(): Promise<Directory> {
	// A stored copy that cannot be read costs only a download.
	const [bundled, stored] = await Promise.all([importBundled(), readStored().catch(() => null)]);
	if (stored && supersedes(stored, bundled.directory)) return bundled.createDirectory(stored);
	if (stored) AsyncStorage.removeItem(STORAGE_KEY).catch(() => undefined);
	return bundled.directory;
}

async function downloadNewer(current: Directory): Promise<void> {
	const { status, data } = await request<ReferenceData>({
		url: "/reference",
		params: { version: current.version, format: DATA_FORMAT },
	});
	if (status !== 200 || !supersedes(data, current)) return;
	useLoadedDirectory.setState({ directory: (await importBundled()).createDirectory(data) });
	await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(data)).catch(() => writeFailed$.next());
}

let reading: Promise<Directory> | undefined;
let asked = false;

/** The newest directory that the device has. Once per run, this also asks the server for a newer one, without waiting. */
export async function loadDirectory(): Promise<Directory> {
	if (!useLoadedDirectory.getState().directory) {
		reading ??= readDirectory().finally(() => (reading = undefined));
		const read = await reading;
		useLoadedDirectory.setState(({ directory }) => ({ directory: directory ?? read }));
	}
	const directory = useLoadedDirectory.getState().directory as Directory;
	if (!asked && connected$.value && foreground$.value) {
		asked = true;
		downloadNewer(directory).catch(() => (asked = false));
	}
	return directory;
}
