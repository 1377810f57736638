import { StyleSheet } from "react-native";

import { type Tone, washOf } from "@/constants/palette";
import { corner, space, TOUCH_SIZE } from "@/constants/scales";
import { usePalette } from "@/hooks/usePalette";

import { Column, Row } from "./Flex";
import { Icon, type IconName } from "./Icon";
import { Touch } from "./Touch";
import { Txt } from "./Txt";

type Props = {
	text: string;
	hint?: string;
	tone?: Tone;
	icon?: IconName;
	action?: { label: string; onPress: () => void };
};

export function Banner({ text, hint, tone = "hint", icon, action }: Props) {
	const palette = usePalette();
	return (
		<Row role={tone === "bad" ? "alert" : "status"} style={[styles.banner, { backgroundColor: washOf(palette, tone) }]}>
			<Icon
				name={icon ?? (tone === "bad" || tone === "late" ? "alert-circle-outline" : "information-circle-outline")}
				color={tone}
			/>
			<Column grow style={styles.words}>
				<Txt kind="label" color={tone === "hint" ? "text" : tone}>
					{text}
				</Txt>
				{hint ? <Txt kind="note">{hint}</Txt> : null}
			</Column>
			{action && (
				<Touch onPress={action.onPress} style={styles.action}>
					<Txt kind="label" color="accent" center>
						{action.label}
					</Txt>
				</Touch>
			)}
		</Row>
	);
}

const styles = StyleSheet.create({
	banner: { paddingHorizontal: space.md, borderRadius: corner.field },
	words: { paddingVertical: space.sm },
	action: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, maxWidth: "40%", justifyContent: "center" },
});
