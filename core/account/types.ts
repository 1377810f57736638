import type { CheckinOffsets } from "../reference/types";
import type { Instant } from "../time/units";
import { NO_OFFSETS } from "../trips/windows";

export const CODE_LENGTH = 6;
export const MAX_NAME_LENGTH = 40;
export const EMAIL_PATTERN = /^[^\s@<>(),;:"\\[\]\p{C}]{1,64}@(?:[\p{L}\d-]{1,63}\.)+[\p{L}\d-]{2,63}$/u;

export type User = { id: string; email: string; displayName: string; locale: string; createdAt: Instant };

export type Settings = CheckinOffsets & {
	displayName: string;
	locale: string;
	notifyDelay: boolean;
	notifyGate: boolean;
	notifyCancel: boolean;
	notifyTimers: boolean;
	use24h: boolean;
	reviewPromptShownAt: Instant | null;
};

export const DEFAULT_SETTINGS: Settings = {
	...NO_OFFSETS,
	displayName: "",
	locale: "en",
	notifyDelay: true,
	notifyGate: true,
	notifyCancel: true,
	notifyTimers: true,
	use24h: true,
	reviewPromptShownAt: null,
};

export type SignedIn = { token: string; user: User; settings: Settings };
