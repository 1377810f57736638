import { SECOND } from "@flight-planner/core/time/units";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { washOf } from "@/constants/palette";
import { COLUMN_WIDTH, corner, space, TOUCH_SIZE } from "@/constants/scales";
import { usePalette } from "@/hooks/usePalette";
import { useWords } from "@/hooks/useWords";
import { dismissNotice, type Notice, useNotices } from "@/store/notices";

import { Button, IconButton } from "./Button";
import { Row } from "./Flex";
import { Sheet } from "./Sheet";
import { Touch } from "./Touch";
import { Txt } from "./Txt";

const SHOWN_MS = 8 * SECOND;

function NoticeBar({ notice }: { notice: Notice }) {
	const palette = usePalette();
	const { say } = useWords();
	useEffect(() => {
		if (notice.tone === "bad") return;
		const timer = setTimeout(() => dismissNotice(notice), SHOWN_MS);
		return () => clearTimeout(timer);
	}, [notice]);

	const open = () => {
		dismissNotice(notice);
		notice.onPress?.();
	};
	return (
		<Row
			role="alert"
			style={[styles.notice, { backgroundColor: washOf(palette, notice.tone), borderColor: palette[notice.tone] }]}
		>
			<Touch onPress={open} style={styles.words}>
				<Txt kind="label">{notice.text}</Txt>
			</Touch>
			<IconButton icon="close" label={say("common.close")} onPress={() => dismissNotice(notice)} />
		</Row>
	);
}

/** Notices and questions. The focused screen draws them, since on iOS a modal screen covers the root. */
export function Overlays() {
	const { say } = useWords();
	const { notices, question } = useNotices();
	if (!useIsFocused()) return null;
	return (
		<View style={styles.notices}>
			{notices.map((notice) => (
				<NoticeBar key={notice.text} notice={notice} />
			))}
			{question && (
				<Sheet title={question.title} onClose={() => question.answer(false)}>
					{question.body ? <Txt color="hint">{question.body}</Txt> : null}
					<Button kind="danger" label={question.action} onPress={() => question.answer(true)} />
					<Button kind="quiet" label={say("common.cancel")} onPress={() => question.answer(false)} />
				</Sheet>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	notices: {
		position: "absolute",
		left: space.lg,
		right: space.lg,
		top: space.sm,
		alignItems: "center",
		gap: space.sm,
		pointerEvents: "box-none",
	},
	notice: { width: "100%", maxWidth: COLUMN_WIDTH, paddingLeft: space.lg, borderRadius: corner.card, borderWidth: 1 },
	words: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: "center", paddingVertical: space.md },
});
