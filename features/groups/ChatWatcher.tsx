import { useEffect } from "react";

import { useStoredChat } from "@/store/chat";
import { keepChatFlowing } from "@/store/chat-delivery";
import { useGroups } from "@/store/groups";
import { useLedger } from "@/store/ledger";

/** Removes from the device what it holds of groups that the user is no longer in. */
function forgetFormerGroups(): void {
	const current = new Set(useLedger.getState().trips.map(({ groupId }) => groupId));
	const keep = <Value,>(byGroup: Record<string, Value>) =>
		Object.fromEntries(Object.entries(byGroup).filter(([id]) => current.has(id)));
	useGroups.setState(({ groups }) => ({ groups: keep(groups) }));
	useStoredChat.setState(({ recent, unsent }) => ({
		recent: keep(recent),
		unsent: unsent.filter(({ channelId }) => current.has(channelId)),
	}));
}

export function ChatWatcher() {
	useEffect(keepChatFlowing, []);
	useEffect(forgetFormerGroups, []);
	return null;
}
