import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { corner, space, TOUCH_SIZE } from "@/constants/scales";
import { usePalette } from "@/hooks/usePalette";

import { Card } from "./Card";
import { Column } from "./Flex";
import { Icon, type IconName } from "./Icon";
import { Touch } from "./Touch";
import { Txt } from "./Txt";

/** Rows in one card, under a small uppercase label. */
export function ListGroup({ label, children }: { label?: string; children: ReactNode }) {
	const palette = usePalette();
	return (
		<Column gap="sm">
			{label ? (
				<Txt kind="eyebrow" color="hint" role="heading" aria-level={2}>
					{label}
				</Txt>
			) : null}
			<Card style={styles.group}>
				{Children.toArray(children).map((child, index) => (
					<View key={index} style={index > 0 && { borderTopWidth: 1, borderColor: palette.border }}>
						{child}
					</View>
				))}
			</Card>
		</Column>
	);
}

type Words = { title: string; hint?: string; icon?: IconName; danger?: boolean };

function RowWords({ title, hint, icon, danger }: Words) {
	return (
		<>
			{icon && <Icon name={icon} color={danger ? "bad" : "accent"} />}
			<Column grow>
				<Txt kind="strong" color={danger ? "bad" : "text"}>
					{title}
				</Txt>
				{hint ? (
					<Txt kind="note" color="hint">
						{hint}
					</Txt>
				) : null}
			</Column>
		</>
	);
}

/** `value` or the children stand at its end. */
export function ListRow({
	value,
	onPress,
	children,
	...words
}: Words & { value?: string; onPress?: () => void; children?: ReactNode }) {
	const content = (
		<>
			<RowWords {...words} />
			{value ? (
				<Txt color="hint" style={styles.value}>
					{value}
				</Txt>
			) : null}
			{children}
		</>
	);
	if (!onPress) return <View style={styles.row}>{content}</View>;
	return (
		<Touch onPress={onPress} style={styles.row}>
			{content}
			{!words.danger && <Icon name="chevron-forward" />}
		</Touch>
	);
}

/** The whole row is the switch. */
export function SwitchRow({
	value,
	onChange,
	...words
}: Words & { value: boolean; onChange: (value: boolean) => void }) {
	const palette = usePalette();
	return (
		<Touch role="switch" aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
			<RowWords {...words} />
			<View
				style={[
					styles.track,
					{
						backgroundColor: value ? palette.accent : palette.fieldBorder,
						alignItems: value ? "flex-end" : "flex-start",
					},
				]}
			>
				<View style={[styles.thumb, { backgroundColor: palette.onAccent }]} />
			</View>
		</Touch>
	);
}

const styles = StyleSheet.create({
	group: { padding: 0, gap: 0 },
	row: {
		minHeight: TOUCH_SIZE + space.sm,
		flexDirection: "row",
		alignItems: "center",
		gap: space.md,
		paddingHorizontal: space.lg,
		paddingVertical: space.sm,
	},
	value: { maxWidth: "55%", textAlign: "right" },
	track: { width: TOUCH_SIZE + space.xs, padding: space.hair, borderRadius: corner.round },
	thumb: { width: space.xl, height: space.xl, borderRadius: corner.round },
});
