import type { Airport } from "@flight-planner/core/reference/types";
import { useNavigation } from "expo-router";
import { useLayoutEffect } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";

import { IconButton } from "@/components/Button";
import { Row } from "@/components/Flex";
import { Icon } from "@/components/Icon";
import { SettingsButton } from "@/components/SettingsButton";
import { Touch } from "@/components/Touch";
import { Txt } from "@/components/Txt";
import type { Tone } from "@/constants/palette";
import { corner, space, TOUCH_SIZE } from "@/constants/scales";
import { usePalette } from "@/hooks/usePalette";
import { useShare } from "@/hooks/useShare";
import { useWords } from "@/hooks/useWords";
import { useBoardView } from "@/store/board";
import { refreshBoard } from "@/store/board-feed";

import { linkTo } from "./useBoardLink";
import { useShape } from "./useShape";

type Props = { airport: Airport; standing: string; tone: Tone; onPick: () => void };

/** Puts the airport and the board's actions into the navigation header, which leaves the screen to the flights. */
export function BoardHeader({ airport, standing, tone, onPick }: Props) {
	const navigation = useNavigation();
	useLayoutEffect(() => {
		navigation.setOptions({
			headerTitle: () => <AirportTitle airport={airport} standing={standing} tone={tone} onPick={onPick} />,
			headerRight: () => <Actions />,
		});
	}, [navigation, airport, standing, tone, onPick]);
	useLayoutEffect(
		() => () => navigation.setOptions({ headerTitle: undefined, headerRight: () => <SettingsButton /> }),
		[navigation],
	);
	return null;
}

/** A pull does nothing in a browser. */
const HAS_REFRESH_BUTTON = Platform.OS === "web";
const ACTIONS_WIDTH = (HAS_REFRESH_BUTTON ? 3 : 2) * TOUCH_SIZE + space.xl;

function AirportTitle({ airport, standing, tone, onPick }: Props) {
	const { say } = useWords();
	const palette = usePalette();
	const { width } = useWindowDimensions();
	const { form, largeText } = useShape();
	const code = airport.iata ?? airport.id;
	return (
		<Touch
			aria-label={say("board.changeAirport", { airport: `${code}, ${airport.name}` })}
			onPress={onPick}
			style={[styles.title, { maxWidth: width - ACTIONS_WIDTH }]}
		>
			<Row gap="xs">
				<Txt kind="heading" mono color="accent">
					{code}
				</Txt>
				{form !== "stacked" && (
					<Txt kind="heading" numberOfLines={1} style={styles.city}>
						{form === "table" ? airport.name : airport.city}
					</Txt>
				)}
				<Icon name="chevron-down" size="sm" color="text" />
			</Row>
			{!largeText && (
				<Row gap="xs">
					<View style={[styles.dot, { backgroundColor: palette[tone] }]} />
					<Txt kind="tag" color={tone} testID="standing">
						{standing}
					</Txt>
				</Row>
			)}
		</Touch>
	);
}

function Actions() {
	const { say } = useWords();
	const share = useShare();
	const shareBoard = () => {
		const { view } = useBoardView.getState();
		if (view) void share(linkTo(view));
	};
	return (
		<View style={styles.actions}>
			{HAS_REFRESH_BUTTON && <IconButton icon="refresh-outline" label={say("board.refresh")} onPress={refreshBoard} />}
			<IconButton icon="share-outline" label={say("board.share")} onPress={shareBoard} />
			<SettingsButton />
		</View>
	);
}

const styles = StyleSheet.create({
	title: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: "center" },
	city: { flexShrink: 1, marginLeft: space.xs },
	dot: { width: space.sm, height: space.sm, borderRadius: corner.round },
	actions: { flexDirection: "row" },
});
