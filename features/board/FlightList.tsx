import { isRow, type Line } from "@flight-planner/core/board/lines";
import type { BoardRow } from "@flight-planner/core/board/rows";
import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { type ReactElement, type Ref, useCallback, useImperativeHandle, useLayoutEffect, useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { ItemCount, ListCell } from "@/components/ListCell";
import { space } from "@/constants/scales";
import { refreshBoard } from "@/store/board-feed";

import { FlightRow } from "./FlightRow";
import { LineHeading } from "./LineHeading";
import { restoreReadingOrder } from "./reading-order";
import { page, type Shape } from "./useShape";
import type { BoardVoice } from "./wording";

export type ListHandle = {
	/** Brings a line to the top, under its heading, or to the foot, to show what lies above it. */
	show: (index: number, where: "top" | "foot") => void;
};

type Props = {
	ref: Ref<ListHandle>;
	lines: Line[];
	headings: number[];
	/** Names the board and its filters. The list starts from the top when it changes, and otherwise holds its place. */
	question: string;
	voice: BoardVoice;
	shape: Shape;
	refreshing: boolean;
	header: ReactElement;
	footer: ReactElement | null;
	onOpen: (row: BoardRow) => void;
};

/** How far beyond the screen rows are drawn. Each of them is drawn again on every keystroke. */
const DRAW_DISTANCE = 80;

const typeOf = (line: Line) => (isRow(line) ? "flight" : line.kind === "now" ? "now" : "heading");

export function FlightList({
	ref,
	lines,
	headings,
	question,
	voice,
	shape,
	refreshing,
	header,
	footer,
	onOpen,
}: Props) {
	const list = useRef<FlashListRef<Line>>(null);

	const count = useRef(lines.length);
	useLayoutEffect(() => void (count.current = lines.length), [lines]);
	useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [question]);
	useImperativeHandle(ref, () => ({
		show(index, where) {
			const headingHeight = list.current?.getLayout(headings[0] ?? 0)?.height ?? 0;
			const place = where === "top" ? { viewOffset: -headingHeight } : { viewPosition: 1 };
			void list.current?.scrollToIndex({ index, animated: false, ...place });
		},
	}));

	// The list holds its place by the key of its top line. A row that crosses the "now" line gets a new key, or the
	// list would follow it there.
	const keyOf = useCallback(
		(line: Line) => `${question} ${isRow(line) ? `${line.flight.id} ${line.scheduledMs} ${line.gone}` : line.key}`,
		[question],
	);
	const draw = useCallback<ListRenderItem<Line>>(
		({ item, target }) =>
			isRow(item) ? (
				<View style={rowFrame}>
					<FlightRow row={item} voice={voice} shape={shape} onOpen={onOpen} />
				</View>
			) : (
				<LineHeading heading={item} voice={voice} stuck={target === "StickyHeader"} />
			),
		[voice, shape, onOpen],
	);

	return (
		<ItemCount value={count}>
			<FlashList
				CellRendererComponent={ListCell}
				ref={list}
				testID="flights"
				data={lines}
				renderItem={draw}
				keyExtractor={keyOf}
				getItemType={typeOf}
				stickyHeaderIndices={headings}
				drawDistance={DRAW_DISTANCE}
				onCommitLayoutEffect={() => restoreReadingOrder(list.current?.getNativeScrollRef())}
				ListHeaderComponent={header}
				ListFooterComponent={footer}
				keyboardShouldPersistTaps="handled"
				{...(Platform.OS !== "web" && { refreshing, onRefresh: refreshBoard, keyboardDismissMode: "on-drag" })}
			/>
		</ItemCount>
	);
}

const styles = StyleSheet.create({ row: { paddingBottom: space.xs } });
const rowFrame = [page, styles.row];
