import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLUMN_WIDTH, corner, space } from "@/constants/scales";
import { usePalette } from "@/hooks/usePalette";
import { useWords } from "@/hooks/useWords";

import { IconButton } from "./Button";
import { Row } from "./Flex";
import { Txt } from "./Txt";

type Props = {
	title: string;
	onClose: () => void;
	children: ReactNode;
	/** Stays above the scrolling content, for a search field. The sheet then keeps its full height. */
	header?: ReactNode;
	/** Stays below it, for the main action. */
	footer?: ReactNode;
};

/** A panel over the foot of the screen. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, children, header, footer }: Props) {
	const palette = usePalette();
	const { say } = useWords();
	const { top, bottom } = useSafeAreaInsets();
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			animationType="fade"
			aria-label={title}
			onRequestClose={onClose}
		>
			<KeyboardAvoidingView
				behavior="padding"
				style={[styles.stage, { backgroundColor: palette.scrim, paddingTop: top + space.xl }]}
			>
				<Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
				<View
					style={[
						styles.sheet,
						header ? styles.tall : null,
						{ backgroundColor: palette.page, borderColor: palette.border, paddingBottom: bottom + space.lg },
					]}
				>
					<Row style={styles.top}>
						<Txt kind="heading" role="heading" style={styles.tall}>
							{title}
						</Txt>
						<IconButton icon="close" label={say("common.close")} onPress={onClose} />
					</Row>
					{header ? <View style={styles.inset}>{header}</View> : null}
					<ScrollView
						tabIndex={0}
						keyboardShouldPersistTaps="handled"
						contentContainerStyle={[styles.inset, styles.content]}
					>
						{children}
					</ScrollView>
					{footer ? <View style={styles.inset}>{footer}</View> : null}
				</View>
			</KeyboardAvoidingView>
		</Modal>
	);
}

const styles = StyleSheet.create({
	stage: { flex: 1, justifyContent: "flex-end", alignItems: "center" },
	sheet: {
		width: "100%",
		maxWidth: COLUMN_WIDTH,
		flexShrink: 1,
		gap: space.sm,
		borderTopWidth: 1,
		borderTopLeftRadius: corner.panel,
		borderTopRightRadius: corner.panel,
	},
	tall: { flex: 1 },
	top: { paddingLeft: space.lg, paddingRight: space.sm, paddingTop: space.sm },
	inset: { paddingHorizontal: space.lg, gap: space.sm },
	content: { gap: space.lg, paddingBottom: space.sm },
});
