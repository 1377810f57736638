import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/Banner";
import { Row } from "@/components/Flex";
import { Icon, type IconName } from "@/components/Icon";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Touch } from "@/components/Touch";
import { Txt } from "@/components/Txt";
import { space, TOUCH_SIZE } from "@/constants/scales";
import { useWords } from "@/hooks/useWords";
import { explain } from "@/i18n/phrases";
import { refreshBoard } from "@/store/board-feed";

import type { Standing } from "./standing";
import type { Board } from "./useBoard";
import { dayAndTime } from "./wording";

/** Says why the flights below may be out of date. */
export function Warning({ board, standing, zone }: { board: Board; standing: Standing; zone: string }) {
	const { say, timeStyle } = useWords();
	const { data, error } = board;
	const lastValues = (at: string | null) =>
		at ? say("board.lastValues", { time: dayAndTime(at, zone, timeStyle) }) : say("board.lastValuesUndated");
	const retry = { label: say("common.retry"), onPress: refreshBoard };
	if (!data || data.flights.length === 0) return null;

	const banner =
		standing === "offline" ? (
			<OfflineBanner updatedAt={data.receivedAt} />
		) : standing === "unavailable" ? (
			<Banner tone="bad" text={say("status.unavailable")} hint={lastValues(data.updatedAt)} />
		) : standing === "failed" && error ? (
			<Banner tone="bad" text={explain(say, error)} hint={lastValues(data.receivedAt)} action={retry} />
		) : null;
	return banner && <View style={styles.warning}>{banner}</View>;
}

type Props = { standing: Standing; folded: number; onEarlier: () => void; onFindCharter: () => void };

/** The first line of the list: the way back in time, the way to a charter, and what kind of data this is. */
export function ListTop({ standing, folded, onEarlier, onFindCharter }: Props) {
	const { say } = useWords();
	return (
		<View>
			<Row wrap spread style={styles.links}>
				<TextLink
					icon="arrow-up"
					label={folded > 0 ? say("board.earlierCount", { count: folded }) : say("board.earlier")}
					onPress={onEarlier}
				/>
				<TextLink icon="sunny-outline" label={say("board.findCharter")} onPress={onFindCharter} />
			</Row>
			{(standing === "sample" || standing === "schedule") && (
				<Txt kind="note" color={standing === "sample" ? "late" : "hint"} role="status">
					{say(`board.about.${standing}`)}
				</Txt>
			)}
		</View>
	);
}

function TextLink({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
	return (
		<Touch onPress={onPress} style={styles.link}>
			<Icon name={icon} size="sm" color="accent" />
			<Txt kind="label" color="accent" style={styles.label}>
				{label}
			</Txt>
		</Touch>
	);
}

const styles = StyleSheet.create({
	warning: { paddingBottom: space.xs },
	links: { rowGap: 0 },
	link: { minHeight: TOUCH_SIZE, maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: space.xs },
	label: { flexShrink: 1 },
});
