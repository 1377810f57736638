import { MAX_MESSAGE_LENGTH } from "@flight-planner/core/groups/types";
import { StyleSheet, TextInput } from "react-native";

import { IconButton } from "@/components/Button";
import { useInputBox } from "@/components/Field";
import { Row } from "@/components/Flex";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { usePalette } from "@/hooks/usePalette";
import { useWords } from "@/hooks/useWords";
import { sendMessage } from "@/store/chat-delivery";

type Props = { channelId: string; draft: string; onChange: (draft: string) => void };

export function Composer({ channelId, draft, onChange }: Props) {
	const { say } = useWords();
	const palette = usePalette();
	const box = useInputBox();
	const text = draft.trim();
	useLeaveGuard(text !== "");

	const send = () => {
		if (text) sendMessage(channelId, text);
		onChange("");
	};
	return (
		<Row>
			<TextInput
				aria-label={say("chat.message")}
				placeholder={say("chat.message")}
				placeholderTextColor={palette.hint}
				value={draft}
				onChangeText={onChange}
				onSubmitEditing={send}
				blurOnSubmit={false}
				enterKeyHint="send"
				maxLength={MAX_MESSAGE_LENGTH}
				style={[box, styles.input]}
			/>
			<IconButton icon="send" color={text ? "accent" : "hint"} label={say("chat.send")} onPress={send} />
		</Row>
	);
}

const styles = StyleSheet.create({ input: { flex: 1, minWidth: 0 } });
