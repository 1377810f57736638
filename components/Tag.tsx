import { StyleSheet, View } from "react-native";

import { type Tone, washOf } from "@/constants/palette";
import { corner, space } from "@/constants/scales";
import { usePalette } from "@/hooks/usePalette";

import { Icon, type IconName } from "./Icon";
import { Txt } from "./Txt";

type Props = { text: string; tone?: Tone; icon?: IconName; mono?: boolean };

/** A small pill of metadata or status. */
export function Tag({ text, tone = "hint", icon, mono }: Props) {
	const palette = usePalette();
	return (
		<View style={[styles.tag, { backgroundColor: washOf(palette, tone) }]}>
			{icon && <Icon name={icon} size="sm" color={tone} />}
			<Txt kind="tag" color={tone} mono={mono} style={styles.text}>
				{text}
			</Txt>
		</View>
	);
}

const styles = StyleSheet.create({
	tag: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.xs,
		maxWidth: "100%",
		paddingHorizontal: space.sm,
		paddingVertical: space.hair,
		borderRadius: corner.tag,
	},
	text: { flexShrink: 1 },
});
