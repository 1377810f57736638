import { Stack } from "expo-router";
import { HeaderHeightContext } from "expo-router/react-navigation";
import { type ReactNode, use } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLUMN_WIDTH, space } from "@/constants/scales";
import { usePalette } from "@/hooks/usePalette";

import { Overlays } from "./Overlays";

type Props = {
	/** The header's title. */
	title?: string;
	children: ReactNode;
	/** Stays in view below the content, for the main action. */
	footer?: ReactNode;
	/** The content scrolls by itself, as a list does. */
	fixed?: boolean;
};

/** The frame of every screen: it scrolls, keeps clear of the keyboard and the home bar, and shows notices. */
export function Screen({ title, children, footer, fixed }: Props) {
	const palette = usePalette();
	const { bottom, left, right } = useSafeAreaInsets();
	const headerHeight = use(HeaderHeightContext) ?? 0;
	return (
		<KeyboardAvoidingView
			behavior="padding"
			keyboardVerticalOffset={headerHeight}
			style={[styles.fill, { paddingLeft: left, paddingRight: right }]}
		>
			{title !== undefined && <Stack.Screen options={{ title }} />}
			<View style={styles.fill}>
				{fixed ? (
					children
				) : (
					<ScrollView
						keyboardShouldPersistTaps="handled"
						contentContainerStyle={[column, styles.content, !footer && { paddingBottom: space.xl + bottom }]}
					>
						{children}
					</ScrollView>
				)}
				<Overlays />
			</View>
			{footer ? (
				<View style={[styles.footer, { borderColor: palette.border, paddingBottom: space.md + bottom }]}>
					<View style={[column, styles.actions]}>{footer}</View>
				</View>
			) : null}
		</KeyboardAvoidingView>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	column: { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center", paddingHorizontal: space.lg },
	content: { flexGrow: 1, gap: space.xl, paddingVertical: space.lg },
	footer: { borderTopWidth: 1, paddingTop: space.md },
	actions: { gap: space.sm },
});

/** The page's margins and greatest width, for content that a `fixed` screen lays out itself. */
export const column = styles.column;
