import type { ChatMessage } from "@flight-planner/core/groups/chat";
import { create } from "zustand";

import { api, token$ } from "@/services/api";

import { accountCleared$, useAccount } from "./account";
import { persistedStore } from "./persisted";

const KEPT_FOR_OFFLINE = 50;

/** `refusal` says why the server will not take it. Without one it is still on its way. */
export type Unsent = { clientId: string; channelId: string; text: string; refusal?: string };

type Stored = { unsent: Unsent[]; recent: Record<string, ChatMessage[]> };

export const useStoredChat = persistedStore<Stored>({ name: "chat", initial: { unsent: [], recent: {} } });

/** Each channel that was opened since the app started: all its messages up to the last one here, without gaps. */
export const useChannels = create<Record<string, ChatMessage[]>>()(() => ({}));

accountCleared$.subscribe(() => {
	useStoredChat.setState({ unsent: [], recent: {} });
	useChannels.setState({}, true);
});

const lastIdIn = (channelId: string): number => useChannels.getState()[channelId]?.at(-1)?.id ?? 0;

export function forgetUnsent(clientIds: (string | null)[]): void {
	useStoredChat.setState(({ unsent }) => ({ unsent: unsent.filter(({ clientId }) => !clientIds.includes(clientId)) }));
}

function markDelivered(messages: ChatMessage[]): void {
	const me = useAccount.getState().user?.id;
	forgetUnsent(messages.filter(({ userId }) => userId === me).map(({ clientId }) => clientId));
}

/** `messages` are all that follow the id `after`. They replace what was known of that stretch. */
function record(channelId: string, after: number, messages: ChatMessage[]): void {
	const known = useChannels.getState()[channelId] ?? [];
	const end = messages.at(-1)?.id ?? after;
	const all = [...known.filter(({ id }) => id <= after), ...messages, ...known.filter(({ id }) => id > end)];
	useChannels.setState({ [channelId]: all });
	useStoredChat.setState(({ recent }) => ({ recent: { ...recent, [channelId]: all.slice(-KEPT_FOR_OFFLINE) } }));
	markDelivered(messages);
}

/** Fetches what a channel missed. */
export async function catchUp(channelId: string): Promise<void> {
	const token = token$.value;
	for (let more = true; more;) {
		const after = lastIdIn(channelId);
		const page = await api.get<{ messages: ChatMessage[]; more: boolean }>(`/groups/${channelId}/messages`, { after });
		if (token !== token$.value) return;
		record(channelId, after, page.messages);
		more = page.more;
	}
}

/** Drops what is known of a channel, so that the next catching up reads it anew, without a deleted account's messages. */
export function forgetChannel(channelId: string): void {
	useChannels.setState(({ [channelId]: forgotten, ...others }) => others, true);
}

/** Takes a message from the socket. One that does not follow the last shows that some were missed. */
export async function receiveMessage(message: ChatMessage): Promise<void> {
	const { channelId, id } = message;
	const lastId = lastIdIn(channelId);
	if (id === lastId + 1) return record(channelId, lastId, [message]);
	if (id > lastId) await catchUp(channelId);
	markDelivered([message]);
}
