import type { Alert } from "../alerts/types";
import type { BoardEvent, BoardWatch } from "../board/types";
import type { ChatEvent, ChatSend } from "../groups/chat";

export type Refused = { code: string; message: string };

/** `hello` comes first. The token travels in it so that it is never part of an address. */
export type ClientFrame = { type: "hello"; token: string | null } | { type: "ping" } | BoardWatch | ChatSend;

export type ServerFrame =
	| { type: "ready"; signedIn: boolean }
	| { type: "pong" }
	/** Something about this user's trips changed: fetch them again. */
	| { type: "trips" }
	| { type: "alert"; alert: Alert }
	| ({ type: "refused"; clientId?: string } & Refused)
	| BoardEvent
	| ChatEvent;

export const SERVER_TIME_HEADER = "x-server-time";
