import type { TimedFlight } from "../flights/types";
import type { Airport } from "../reference/types";
import type { Instant } from "../time/units";

export const MAX_MEMBERS = 20;
export const INVITE_DAYS = 7;
export const INVITE_LENGTH = 8;
export const MAX_MESSAGE_LENGTH = 2000;

/** All that companions see of each other. */
export type Member = { userId: string; displayName: string; role: "organiser" | "member"; joinedAt: Instant };

export type Group = {
	id: string;
	tripFlightId: string;
	/** The organiser. */
	ownerId: string;
	inviteCode: string;
	inviteExpiresAt: Instant;
	chatChannelId: string;
	createdAt: Instant;
	/** The caller's own trip. */
	tripId: string;
	/** Longest-serving first. */
	members: Member[];
};

export type GroupPreview = {
	flight: Pick<TimedFlight, "carrierCode" | "number" | "date" | "schedDep" | "sample">;
	depAirport: Airport;
	arrAirport: Airport;
	memberCount: number;
};

/** The code in whatever was typed or pasted: the code itself in any case and spacing, or the invite's link. */
export const inviteCodeIn = (text: string): string =>
	(/[?&]code=(\w+)/i.exec(text)?.[1] ?? text).toUpperCase().replace(/[\s-]/g, "");
