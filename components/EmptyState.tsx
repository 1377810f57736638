import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { space } from "@/constants/scales";
import { usePalette } from "@/hooks/usePalette";
import { useWords } from "@/hooks/useWords";

import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Txt } from "./Txt";

/** Says why there is nothing, and its children say what to do next. */
export function EmptyState({
	icon,
	title,
	hint,
	children,
}: {
	icon: IconName;
	title: string;
	hint?: string;
	children?: ReactNode;
}) {
	return (
		<Card dashed style={styles.card}>
			<Icon name={icon} size="xl" color="accent" />
			<Txt kind="heading" role="heading" center>
				{title}
			</Txt>
			{hint ? (
				<Txt color="hint" center style={styles.hint}>
					{hint}
				</Txt>
			) : null}
			{children}
		</Card>
	);
}

export function Loading() {
	const palette = usePalette();
	const { say } = useWords();
	return <ActivityIndicator aria-label={say("common.loading")} color={palette.accent} style={styles.loading} />;
}

const styles = StyleSheet.create({
	card: { alignItems: "center", paddingVertical: space.xl },
	hint: { marginBottom: space.sm },
	loading: { padding: space.xxl },
});
