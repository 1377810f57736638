import { type CharterSearch, NO_CLUES } from "@flight-planner/core/board/charters";
import type { BoardRow } from "@flight-planner/core/board/rows";
import type { BoardView } from "@flight-planner/core/board/view";
import { localDateOf } from "@flight-planner/core/time/zones";

import { CharterFinder } from "./CharterFinder";
import { DateSheet } from "./DateSheet";
import { FilterSheet } from "./FilterSheet";
import { FlightSheet } from "./FlightSheet";
import type { Board } from "./useBoard";
import { useTracking } from "./useTracking";
import type { BoardVoice } from "./wording";

type Finder = { kind: "charters"; search?: CharterSearch };

/** A flight that was opened from the finder goes back to it, with its search. */
export type OpenSheet =
	| { kind: "date" | "filters" }
	| Finder
	| { kind: "flight"; row: BoardRow; from?: { finder: Finder; voice: BoardVoice } };

type Props = {
	sheet: OpenSheet | null;
	onChange: (sheet: OpenSheet | null) => void;
	board: Board;
	view: BoardView;
	voice: BoardVoice;
	matches: number;
};

/** The sheet over the board. There is one at a time, since iOS cannot stack them. */
export function BoardSheets({ sheet, onChange, board, view, voice, matches }: Props) {
	const track = useTracking(voice.directory);
	const close = () => onChange(null);

	switch (sheet?.kind) {
		case "date":
			return <DateSheet date={view.date} today={localDateOf(board.now, voice.zone)} onClose={close} />;
		case "filters":
			return (
				<FilterSheet
					rows={board.rows}
					filter={view.filter}
					matches={matches}
					directory={voice.directory}
					onClose={close}
				/>
			);
		case "charters":
			return (
				<CharterFinder
					airport={view.airport}
					direction={view.direction}
					now={board.now}
					voice={voice}
					search={sheet.search ?? { ...NO_CLUES, query: view.filter.query }}
					onSearch={(search) => onChange({ kind: "charters", search })}
					onOpen={(row, finderVoice) => onChange({ kind: "flight", row, from: { finder: sheet, voice: finderVoice } })}
					onClose={close}
				/>
			);
		case "flight": {
			const live = board.rows.find(({ flight }) => flight.id === sheet.row.flight.id);
			return (
				<FlightSheet
					row={live ?? sheet.row}
					// One that has left the board is no longer followed.
					voice={live ? voice : (sheet.from?.voice ?? { ...voice, feedUp: false })}
					onTrack={(flight) => {
						close();
						track(flight);
					}}
					onClose={() => onChange(sheet.from?.finder ?? null)}
					onLeave={close}
				/>
			);
		}
		default:
			return null;
	}
}
