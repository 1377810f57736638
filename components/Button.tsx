import { ActivityIndicator, StyleSheet } from "react-native";

import type { Palette } from "@/constants/palette";
import { corner, space, TOUCH_SIZE } from "@/constants/scales";
import { usePalette } from "@/hooks/usePalette";

import { Icon, type IconName } from "./Icon";
import { Touch } from "./Touch";
import { Txt } from "./Txt";

const LOOKS = {
	primary: { ink: "onAccent", fill: "accent" },
	secondary: { ink: "accent", fill: "accentWash" },
	danger: { ink: "bad", fill: "badWash" },
	quiet: { ink: "accent", fill: null },
} satisfies Record<string, { ink: keyof Palette; fill: keyof Palette | null }>;

type Props = {
	label: string;
	onPress: () => void;
	kind?: keyof typeof LOOKS;
	icon?: IconName;
	busy?: boolean;
	disabled?: boolean;
};

export function Button({ label, onPress, kind = "primary", icon, busy, disabled }: Props) {
	const palette = usePalette();
	const { ink, fill } = disabled ? ({ ink: "hint", fill: LOOKS[kind].fill && "hintWash" } as const) : LOOKS[kind];
	return (
		<Touch
			onPress={onPress}
			disabled={disabled || busy}
			aria-busy={busy}
			style={[styles.button, fill && { backgroundColor: palette[fill] }]}
		>
			{busy ? <ActivityIndicator aria-hidden color={palette[ink]} /> : icon && <Icon name={icon} color={ink} />}
			<Txt kind="strong" color={ink} center style={styles.label}>
				{label}
			</Txt>
		</Touch>
	);
}

type IconButtonProps = { icon: IconName; label: string; onPress: () => void; color?: keyof Palette };

export function IconButton({ icon, label, onPress, color = "text" }: IconButtonProps) {
	return (
		<Touch aria-label={label} onPress={onPress} style={styles.square}>
			<Icon name={icon} size="lg" color={color} />
		</Touch>
	);
}

const styles = StyleSheet.create({
	button: {
		minHeight: TOUCH_SIZE + space.xs,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: space.sm,
		paddingHorizontal: space.lg,
		paddingVertical: space.sm,
		borderRadius: corner.card,
	},
	label: { flexShrink: 1 },
	square: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
});
