import type { Instant } from "../time/units";

/** `clientId` lets a message be sent again after a dropped socket and still be stored once. */
export type ChatSend = { type: "message"; channelId: string; text: string; clientId?: string };

export type ChatMessage = {
	id: number;
	channelId: string;
	userId: string;
	text: string;
	at: Instant;
	clientId: string | null;
};

export type ChatEvent = ({ type: "message" } & ChatMessage) | { type: "member"; channelId: string; groupId: string };
