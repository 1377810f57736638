import { choicesMade } from "@flight-planner/core/board/filter";
import { type Direction, DIRECTIONS } from "@flight-planner/core/board/types";
import { type BoardView, type Kind, KINDS } from "@flight-planner/core/board/view";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/Button";
import { SearchField } from "@/components/Field";
import { Row } from "@/components/Flex";
import { Touch } from "@/components/Touch";
import { Txt } from "@/components/Txt";
import { corner, space, TOUCH_SIZE } from "@/constants/scales";
import { usePalette } from "@/hooks/usePalette";
import { useWords } from "@/hooks/useWords";
import { changeBoard, changeFilter, useBoardView } from "@/store/board";

import type { Shape } from "./useShape";

type Props = {
	view: BoardView;
	/** Null while the flights are not known. */
	counts: Record<Kind, number> | null;
	shape: Shape;
	onDate: () => void;
	onFilters: () => void;
};

export function Controls({ view, counts, shape: { form }, onDate, onFilters }: Props) {
	// The list may still be drawing the view before this one.
	const { direction, date, filter } = useBoardView((state) => state.view) ?? view;
	const { say } = useWords();
	const directions = <DirectionSwitch direction={direction} />;
	const search = (
		<View style={styles.grow}>
			<SearchField
				label={say("board.search")}
				placeholder={say(`board.searchHint.${form}`)}
				value={filter.query}
				onChangeText={(query) => changeFilter({ query })}
			/>
		</View>
	);
	const kinds = (
		<View role="radiogroup" aria-label={say("board.kind")} style={[styles.kinds, form !== "table" && styles.grow]}>
			{KINDS.map((kind) => (
				<KindPill key={kind} kind={kind} count={counts?.[kind]} selected={filter.kind === kind} />
			))}
		</View>
	);
	const buttons = (
		<SheetButtons dated={date !== null} chosen={choicesMade(filter)} onDate={onDate} onFilters={onFilters} />
	);

	if (form === "table") {
		return (
			<Row gap="md" style={styles.wide}>
				{directions}
				{search}
				{kinds}
				{buttons}
			</Row>
		);
	}
	return (
		<View style={styles.lines}>
			{form === "stacked" && <View style={styles.ownLine}>{directions}</View>}
			<Row>
				{form === "compact" && directions}
				{search}
				{form === "stacked" && buttons}
			</Row>
			<Row gap="hair" style={styles.choices}>
				{kinds}
				{form === "compact" && buttons}
			</Row>
		</View>
	);
}

function DirectionSwitch({ direction }: { direction: Direction }) {
	const { say } = useWords();
	const palette = usePalette();
	return (
		<View
			role="radiogroup"
			aria-label={say("board.direction")}
			style={[styles.switch, { backgroundColor: palette.card, borderColor: palette.border }]}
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

/** Slimmer than the kit's pill, so that all three fit a phone with their counts. */
function KindPill({ kind, count, selected }: { kind: Kind; count: number | undefined; selected: boolean }) {
	const { say } = useWords();
	const palette = usePalette();
	const look = selected ? { backgroundColor: palette.accentWash, borderColor: palette.accent } : null;
	return (
		<Touch role="radio" aria-checked={selected} onPress={() => changeFilter({ kind })} style={styles.target}>
			<View style={[styles.pill, { borderColor: palette.border }, look]}>
				<Txt kind="note" color={selected ? "accent" : "text"} center style={styles.kind}>
					{say(`board.kind.${kind}`)}
					<Txt kind="tag" color={selected ? "accent" : "hint"}>
						{count === undefined ? "" : ` ${count}`}
					</Txt>
				</Txt>
			</View>
		</Touch>
	);
}

type ButtonsProps = Pick<Props, "onDate" | "onFilters"> & { dated: boolean; chosen: number };

function SheetButtons({ dated, chosen, onDate, onFilters }: ButtonsProps) {
	const { say } = useWords();
	const palette = usePalette();
	return (
		<View style={styles.buttons}>
			<IconButton
				icon={dated ? "calendar" : "calendar-outline"}
				color={dated ? "accent" : "text"}
				label={say("board.date")}
				onPress={onDate}
			/>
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
	);
}

const styles = StyleSheet.create({
	lines: { paddingTop: space.sm, gap: space.hair },
	wide: { paddingVertical: space.sm },
	ownLine: { paddingBottom: space.xs },
	grow: { flex: 1, minWidth: 0 },
	switch: { flexDirection: "row", flexWrap: "wrap", borderRadius: corner.field, borderWidth: 1 },
	option: { flexGrow: 1, minHeight: TOUCH_SIZE, padding: space.hair + 1 },
	thumb: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: space.sm,
		borderRadius: corner.tag,
	},
	choices: { alignItems: "flex-start" },
	kinds: { flexDirection: "row", flexWrap: "wrap", columnGap: space.xs },
	target: {
		flexGrow: 1,
		maxWidth: "100%",
		minHeight: TOUCH_SIZE,
		minWidth: TOUCH_SIZE,
		justifyContent: "center",
		paddingVertical: space.hair,
	},
	pill: { paddingHorizontal: space.sm - 1, paddingVertical: space.sm - 2, borderRadius: corner.panel, borderWidth: 1 },
	kind: { fontWeight: "600" },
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
