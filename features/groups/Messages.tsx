import type { ChatMessage } from "@flight-planner/core/groups/chat";
import type { Group } from "@flight-planner/core/groups/types";
import { formatClock, formatDate } from "@flight-planner/core/time/display";
import { localDateOf } from "@flight-planner/core/time/zones";
import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { column } from "@/components/Screen";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/scales";
import { useWords } from "@/hooks/useWords";
import { deviceZone } from "@/services/device-locale";
import { useAccount } from "@/store/account";
import { forgetUnsent, type Unsent, useChannels, useStoredChat } from "@/store/chat";

import { memberName } from "./names";

type Props = { group: Group; /** Puts a refused message back in the composer. */ onTakeBack: (text: string) => void };

function Bubble({ message, group, onTakeBack }: Props & { message: ChatMessage | Unsent }) {
	const { say, timeStyle } = useWords();
	const me = useAccount(({ user }) => user?.id);
	const sent = "id" in message;
	const mine = !sent || message.userId === me;
	const refusal = sent ? undefined : message.refusal;
	const zone = deviceZone();

	const takeBack = () => {
		forgetUnsent([message.clientId]);
		onTakeBack(message.text);
	};
	return (
		<View style={[column, styles.line, mine && styles.mine]}>
			<Card tone={refusal ? "bad" : mine ? "accent" : undefined} style={styles.bubble}>
				{!mine && (
					<Txt kind="tag" color="accent">
						{memberName(say, group, message.userId)}
					</Txt>
				)}
				<Txt selectable>{message.text}</Txt>
				<Txt kind="note" color={refusal ? "bad" : "hint"}>
					{sent
						? `${formatDate(localDateOf(message.at, zone), timeStyle)}, ${formatClock(message.at, zone, timeStyle)}`
						: (refusal ?? say("chat.pending"))}
				</Txt>
				{refusal && <Button kind="quiet" label={say("chat.edit")} onPress={takeBack} />}
			</Card>
		</View>
	);
}

export function Messages({ group, onTakeBack }: Props) {
	const { say } = useWords();
	const { unsent, recent } = useStoredChat();
	const sent = useChannels((channels) => channels[group.id]) ?? recent[group.id] ?? [];
	const messages = [...sent, ...unsent.filter(({ channelId }) => channelId === group.id)];

	if (messages.length === 0) {
		return (
			<View style={[column, styles.list]}>
				<EmptyState icon="chatbubbles-outline" title={say("chat.empty")} hint={say("chat.emptyHint")} />
			</View>
		);
	}
	return (
		<FlashList
			data={messages}
			keyExtractor={(message) => ("id" in message ? String(message.id) : message.clientId)}
			renderItem={({ item }) => <Bubble message={item} group={group} onTakeBack={onTakeBack} />}
			maintainVisibleContentPosition={{ startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.5 }}
			contentContainerStyle={styles.list}
			keyboardShouldPersistTaps="handled"
		/>
	);
}

const styles = StyleSheet.create({
	list: { paddingVertical: space.sm },
	line: { alignItems: "flex-start", paddingVertical: space.xs },
	mine: { alignItems: "flex-end" },
	bubble: { maxWidth: "85%", gap: space.hair, paddingHorizontal: space.md, paddingVertical: space.sm },
});
