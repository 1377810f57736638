import type { PushData } from "@flight-planner/core/alerts/types";

import type { pushTokens } from "./tables";

export type Push = Pick<typeof pushTokens.$inferSelect, "token" | "platform"> & {
	id: string;
	data: PushData;
	/** Null on a silent push. */
	text: { title: string; body: string } | null;
};

/** `dead`: the token will never work again. `retry`: this push was refused, for a reason that may pass. */
export type Failure = { id: string; outcome: "dead" | "retry"; reason: string };

/** Hands pushes over and resolves to those that were refused. Throws if it cannot tell what became of them. */
export type PushSender = (pushes: Push[]) => Promise<Failure[]>;

export const MAX_PUSHES_AT_ONCE = 100;
export const SEND_TIMEOUT_SECONDS = 5;
/** A push that could not be delivered in this time is dropped. Its alert stays in the list. */
export const PUSH_LIFETIME_SECONDS = 6 * 60 * 60;

/** The in-process sender. It accepts everything, and the demo outbox shows what was accepted. */
export const localSender: PushSender = async () => [];
