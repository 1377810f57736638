import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { corner, space, TOUCH_SIZE } from "@/constants/scales";
import { usePalette } from "@/hooks/usePalette";

import { Row } from "./Flex";
import { Icon, type IconName } from "./Icon";
import { Touch } from "./Touch";
import { Txt } from "./Txt";

type PillProps = {
	label: string;
	onPress: () => void;
	selected?: boolean;
	icon?: IconName;
	/** A `button` opens or does something; the others are choices and announce `selected`. */
	role?: "button" | "radio" | "checkbox";
};

export function Pill({ label, onPress, selected = false, icon, role = "button" }: PillProps) {
	const palette = usePalette();
	const ink = selected ? "onAccent" : "text";
	return (
		<Touch role={role} aria-checked={role === "button" ? undefined : selected} onPress={onPress} style={styles.target}>
			<View
				style={[
					styles.pill,
					{
						backgroundColor: palette[selected ? "accent" : "card"],
						borderColor: palette[selected ? "accent" : "border"],
					},
				]}
			>
				{icon && <Icon name={icon} size="sm" color={ink} />}
				<Txt kind="label" color={ink} style={styles.label}>
					{label}
				</Txt>
			</View>
		</Touch>
	);
}

/** A row of pills that scrolls sideways, from one edge of the screen to the other. */
export function PillRow({ children }: { children: ReactNode }) {
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.scroller}
			contentContainerStyle={styles.row}
		>
			{children}
		</ScrollView>
	);
}

type ChoiceProps<Value> = {
	label: string;
	options: { value: Value; label: string }[];
	value: Value;
	onChange: (value: Value) => void;
};

/** One of a few, as pills that wrap. */
export function Choice<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
	return (
		<Row wrap role="radiogroup" aria-label={label} style={styles.choice}>
			{options.map((option) => (
				<Pill
					key={option.label}
					role="radio"
					label={option.label}
					selected={option.value === value}
					onPress={() => onChange(option.value)}
				/>
			))}
		</Row>
	);
}

const styles = StyleSheet.create({
	target: {
		minHeight: TOUCH_SIZE,
		minWidth: TOUCH_SIZE,
		maxWidth: "100%",
		justifyContent: "center",
		paddingVertical: space.xs,
	},
	pill: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: space.xs,
		paddingHorizontal: space.md,
		paddingVertical: space.sm - 1,
		borderRadius: corner.round,
		borderWidth: 1,
	},
	label: { flexShrink: 1 },
	scroller: { flexGrow: 0, flexShrink: 0 },
	row: { gap: space.sm, paddingHorizontal: space.lg },
	choice: { rowGap: 0 },
});
