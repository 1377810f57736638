import { choicesMade } from "@flight-planner/core/board/filter";
import { type Direction, DIRECTIONS } from "@flight-planner/core/board/types";
import { type BoardView, type Kind, KINDS } from "@flight-planner/core/board/view";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/Button";
import { SearchField } from "@/components/Field";
import { Row } from "@/components/Flex";
import { Pill } from "@/components/Pill";
import { Touch } from "@/components/Touch";
import { Txt } from "@/components/Txt";
import { corner, space, TOUCH_SIZE } from "@/constants/scales";
import { usePalette } from "@/hooks/usePalette";
import { useWords } from "@/hooks/useWords";
import { changeBoard, changeFilter } from "@/store/board";

import type { Shape } from "./useShape";

type Props = {
	view: BoardView;
	/** Null while the flights are not known. */
	counts: Record<Kind, number> | null;
	shape: Shape;
	onDate: () => void;
	onFilters: () => void;
};

export function Controls({ view: { direction, date, filter }, counts, shape, onDate, onFilters }: Props) {
	const { say } = useWords();
	const palette = usePalette();
	const chosen = choicesMade(filter);
	const stacked = shape.form === "stacked";
	return (
		<View style={shape.form === "table" ? styles.oneLine : styles.lines}>
			<Row wrap={stacked} style={shape.form === "table" && styles.grow}>
				<DirectionSwitch direction={direction} stacked={stacked} />
				<View style={stacked ? styles.wholeLine : styles.grow}>
					<SearchField
						label={say("board.search")}
						placeholder={say(shape.form === "table" ? "board.search" : "board.searchShort")}
						value={filter.query}
						onChangeText={(query) => changeFilter({ query })}
					/>
				</View>
			</Row>
			<View style={styles.choices}>
				<View
					role="radiogroup"
					aria-label={say("board.kind")}
					style={[styles.kinds, shape.form !== "table" && styles.grow]}
				>
					{KINDS.map((kind) => (
						<Pill
							key={kind}
							role="radio"
							label={`${say(`board.kind.${kind}`)}${counts ? ` ${counts[kind]}` : ""}`}
							selected={filter.kind === kind}
							onPress={() => changeFilter({ kind })}
						/>
					))}
				</View>
				<View style={shape.largeText && stacked ? undefined : styles.buttons}>
					<IconButton
						icon={date ? "calendar" : "calendar-outline"}
						color={date ? "accent" : "text"}
						label={say("board.date")}
						onPress={onDate}
					/>
					<View>
						<IconButton
							icon="options-outline"
							color={chosen > 0 ? "accent" : "text"}
							label={chosen > 0 ? say("board.filtersChosen", { count: chosen }) : say("board.filters")}
							onPress={onFilters}
						/>
						{chosen > 0 && (
							<Txt aria-hidden kind="tag" color="onAccent" style={[styles.count, { backgroundColor: palette.accent }]}>
								{chosen}
							</Txt>
						)}
					</View>
				</View>
			</View>
		</View>
	);
}

function DirectionSwitch({ direction, stacked }: { direction: Direction; stacked: boolean }) {
	const { say } = useWords();
	const palette = usePalette();
	return (
		<View
			role="radiogroup"
			aria-label={say("board.direction")}
			style={[
				styles.switch,
				stacked && styles.wholeLine,
				{ backgroundColor: palette.card, borderColor: palette.border },
			]}
		>
			{DIRECTIONS.map((option) => (
				<Touch
					key={option}
					role="radio"
					aria-checked={option === direction}
					onPress={() => changeBoard({ direction: option })}
					style={styles.option}
				>
					<View style={[styles.thumb, option === direction && { backgroundColor: palette.accent }]}>
						<Txt kind="label" color={option === direction ? "onAccent" : "text"}>
							{say(`board.${option}`)}
						</Txt>
					</View>
				</Touch>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	lines: { paddingTop: space.sm, gap: space.hair },
	oneLine: { flexDirection: "row", alignItems: "center", gap: space.md, paddingVertical: space.sm },
	grow: { flex: 1, minWidth: 0 },
	wholeLine: { width: "100%" },
	switch: { flexDirection: "row", flexWrap: "wrap", borderRadius: corner.field, borderWidth: 1 },
	option: { flexGrow: 1, minHeight: TOUCH_SIZE, padding: space.hair + 1 },
	thumb: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: space.sm,
		borderRadius: corner.tag,
	},
	choices: { flexDirection: "row", alignItems: "flex-start" },
	kinds: { flexDirection: "row", flexWrap: "wrap", columnGap: space.xs },
	buttons: { flexDirection: "row" },
	count: {
		position: "absolute",
		top: space.hair,
		right: 0,
		paddingHorizontal: space.xs + 1,
		borderRadius: corner.round,
		overflow: "hidden",
		pointerEvents: "none",
	},
});
