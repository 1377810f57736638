import type { BoardRow } from "@flight-planner/core/board/rows";
import { type BoardView, paramsOf, queryString } from "@flight-planner/core/board/view";
import type { Airport, Directory } from "@flight-planner/core/reference/types";
import { localDateOf } from "@flight-planner/core/time/zones";
import { useCallback, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/hooks/usePalette";
import { useWords } from "@/hooks/useWords";

import { AtAGlance } from "./AtAGlance";
import { BoardHeader } from "./BoardHeader";
import { BoardSheets, type OpenSheet } from "./BoardSheets";
import { Controls } from "./Controls";
import { FlightList, type ListHandle } from "./FlightList";
import { ListFoot } from "./ListFoot";
import { ListTop, Warning } from "./ListTop";
import { manualLink } from "./manual-link";
import { STANDING_TONES, standingOf } from "./standing";
import { TableHead } from "./TableCells";
import { useBoard } from "./useBoard";
import { useLines } from "./useLines";
import { page, useShape } from "./useShape";

type Props = { view: BoardView; airport: Airport; directory: Directory; onPickAirport: () => void };

export function AirportBoard({ view, airport, directory, onPickAirport }: Props) {
	const { say, timeStyle } = useWords();
	const palette = usePalette();
	const shape = useShape();
	const zone = airport.timeZone;
	const list = useRef<ListHandle>(null);
	const board = useBoard(view, airport, directory);
	const shown = useLines(board, view.filter, zone, directory, list);
	const [sheet, setSheet] = useState<OpenSheet | null>(null);

	const { feedUp, rows, span, now } = board;
	const standing = standingOf(board);
	const voice = useMemo(() => ({ say, timeStyle, directory, zone, feedUp }), [say, timeStyle, directory, zone, feedUp]);
	const openFlight = useCallback((row: BoardRow) => setSheet({ kind: "flight", row }), []);
	const findCharter = () => setSheet({ kind: "charters" });
	const hasWindow = rows.length > 0 || (board.current && standing !== "none" && standing !== "unavailable");

	// Where they would leave little room for flights, the controls scroll away with the list.
	const pinned = shape.form !== "stacked";
	const controls = (
		<View style={page}>
			<Controls
				view={view}
				counts={board.data ? shown.counts : null}
				shape={shape}
				onDate={() => setSheet({ kind: "date" })}
				onFilters={() => setSheet({ kind: "filters" })}
			/>
			{rows.length > 0 && (
				<AtAGlance rows={rows} span={span} zone={zone} now={now} feedUp={feedUp} onJump={shown.jumpToHour} />
			)}
			<Warning board={board} standing={standing} zone={zone} />
			{shape.form === "table" && rows.length > 0 && <TableHead direction={view.direction} />}
		</View>
	);

	return (
		<>
			<BoardHeader
				airport={airport}
				standing={say(board.busy === "refresh" ? "board.standing.loading" : `board.standing.${standing}`)}
				tone={STANDING_TONES[standing]}
				onPick={onPickAirport}
			/>
			{pinned && <View style={[styles.pinned, { borderColor: palette.border }]}>{controls}</View>}
			<FlightList
				ref={list}
				lines={shown.lines}
				headings={shown.headings}
				question={`${queryString(paramsOf(view))} ${shown.since}`}
				voice={voice}
				shape={shape}
				refreshing={board.busy === "refresh"}
				onOpen={openFlight}
				header={
					<>
						{!pinned && controls}
						{hasWindow && (
							<View style={page}>
								<ListTop
									standing={standing}
									folded={shown.folded}
									onEarlier={shown.showEarlier}
									onFindCharter={findCharter}
								/>
							</View>
						)}
					</>
				}
				footer={
					<ListFoot
						board={board}
						view={view}
						standing={standing}
						zone={zone}
						matches={shown.rows.length}
						manualLink={manualLink(
							{ ...view, airport: airport.id, date: view.date ?? localDateOf(now, zone), query: view.filter.query },
							directory,
						)}
						onFindCharter={findCharter}
						onPickAirport={onPickAirport}
					/>
				}
			/>
			<BoardSheets
				sheet={sheet}
				onChange={setSheet}
				board={board}
				view={{ ...view, airport: airport.id }}
				voice={voice}
				matches={shown.rows.length}
			/>
		</>
	);
}

const styles = StyleSheet.create({ pinned: { borderBottomWidth: 1 } });
