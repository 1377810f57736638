import { type BoardView, NO_FILTER } from "@flight-planner/core/board/view";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Column } from "@/components/Flex";
import { Txt } from "@/components/Txt";
import { corner, space, TOUCH_SIZE } from "@/constants/scales";
import { usePalette } from "@/hooks/usePalette";
import { useWords } from "@/hooks/useWords";
import { explain } from "@/i18n/phrases";
import { changeFilter } from "@/store/board";
import { refreshBoard } from "@/store/board-feed";

import type { Standing } from "./standing";
import type { Board } from "./useBoard";
import { page } from "./useShape";
import { dayAndTime } from "./wording";

type Props = {
	board: Board;
	view: BoardView;
	standing: Standing;
	zone: string;
	/** How many flights the filters leave. */
	matches: number;
	manualLink: string;
	onFindCharter: () => void;
	onPickAirport: () => void;
};

/** What follows the flights, or says why there are none. */
export function ListFoot(props: Props) {
	const { board, standing } = props;
	if (board.rows.length === 0 && (standing === "loading" || board.busy === "window")) return <Placeholders />;
	return (
		<Column gap="sm" style={[page, styles.foot]}>
			{board.rows.length === 0 && standing !== "live" && standing !== "sample" && standing !== "schedule" ? (
				<NoBoard {...props} />
			) : (
				<EndOfWindow {...props} />
			)}
		</Column>
	);
}

function NoBoard({ board: { error, data }, standing, zone, manualLink, onPickAirport }: Props) {
	const { say, timeStyle } = useWords();
	const retry = <Button label={say("common.retry")} onPress={refreshBoard} />;
	switch (standing) {
		case "none":
			return (
				<EmptyState icon="help-buoy-outline" title={say("board.noData")} hint={say("board.noDataHint")}>
					<Button label={say("board.addByHand")} onPress={() => router.push(manualLink as "/add-flight")} />
					<Button kind="quiet" label={say("board.otherAirport")} onPress={onPickAirport} />
				</EmptyState>
			);
		case "offline":
			return (
				<EmptyState icon="cloud-offline-outline" title={say("board.notSaved")} hint={say("board.notSavedHint")}>
					{retry}
				</EmptyState>
			);
		case "unavailable":
			return (
				<EmptyState
					icon="alert-circle-outline"
					title={say("status.unavailable")}
					hint={
						data?.updatedAt
							? say("board.downSince", { time: dayAndTime(data.updatedAt, zone, timeStyle) })
							: say("board.down")
					}
				>
					{retry}
				</EmptyState>
			);
		default:
			return (
				<EmptyState
					icon="alert-circle-outline"
					title={say("board.failed")}
					hint={error ? explain(say, error) : undefined}
				>
					{retry}
				</EmptyState>
			);
	}
}

function EndOfWindow({ board, view, zone, matches, manualLink, onFindCharter }: Props) {
	const { say, timeStyle } = useWords();
	const window = say("board.window", {
		from: dayAndTime(board.span.from, zone, timeStyle),
		to: dayAndTime(board.span.to, zone, timeStyle),
	});
	return (
		<>
			{board.rows.length === 0 ? (
				<EmptyState icon="moon-outline" title={say("board.noFlights")} hint={window} />
			) : matches === 0 ? (
				<EmptyState icon="search-outline" title={say("board.noMatch")} hint={window}>
					<Button label={say("board.clearFilters")} onPress={() => changeFilter(NO_FILTER)} />
				</EmptyState>
			) : (
				<Txt kind="note" color="hint" center>
					{window}
				</Txt>
			)}
			<Button
				kind="secondary"
				icon="arrow-down"
				label={say("board.later")}
				busy={board.busy === "window"}
				onPress={() => board.extend("later")}
			/>
			{view.filter.kind === "charter" && (
				<Button kind="secondary" icon="sunny-outline" label={say("board.twoWeeks")} onPress={onFindCharter} />
			)}
			<Button kind="quiet" label={say("board.cantFind")} onPress={() => router.push(manualLink as "/add-flight")} />
		</>
	);
}

const PLACEHOLDERS = [1, 0.85, 0.7, 0.55, 0.4, 0.25];

/** Where the flights will be, while they load. */
export function Placeholders() {
	const { say } = useWords();
	const palette = usePalette();
	return (
		<Column accessible gap="xs" role="progressbar" aria-label={say("board.loading")} style={[page, styles.foot]}>
			{PLACEHOLDERS.map((opacity) => (
				<View key={opacity} style={[styles.placeholder, { opacity, backgroundColor: palette.hintWash }]} />
			))}
		</Column>
	);
}

const styles = StyleSheet.create({
	foot: { paddingTop: space.md, paddingBottom: space.xl },
	placeholder: { height: TOUCH_SIZE + space.sm, borderRadius: corner.field },
});
