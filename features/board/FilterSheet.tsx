import { type Facet, facetCounts, type Tally } from "@flight-planner/core/board/filter";
import type { BoardRow } from "@flight-planner/core/board/rows";
import { type BoardFilter, FILTER_STATUSES } from "@flight-planner/core/board/view";
import type { Status } from "@flight-planner/core/flights/types";
import type { Directory } from "@flight-planner/core/reference/types";
import { useMemo } from "react";

import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { Txt } from "@/components/Txt";
import { useWords } from "@/hooks/useWords";
import { changeFilter, useBoardView } from "@/store/board";

import { TallyPills } from "./TallyPills";
import { airlineOf } from "./wording";

type Props = { rows: BoardRow[]; filter: BoardFilter; matches: number; directory: Directory; onClose: () => void };

const stageOf = ({ value }: Tally) => FILTER_STATUSES.indexOf(value as Status);

const toggle = (facet: Facet) => (value: string) => {
	const chosen: string[] = useBoardView.getState().view?.filter[facet] ?? [];
	changeFilter({ [facet]: chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value] });
};
const toggles = { statuses: toggle("statuses"), terminals: toggle("terminals"), airlines: toggle("airlines") };

/** Choices apply at once, so the button only closes the sheet. */
export function FilterSheet({ rows, filter, matches, directory, onClose }: Props) {
	const { say } = useWords();
	// A pill shows its choice at once, and the counts follow with the list.
	const latest = useBoardView(({ view }) => view?.filter) ?? filter;
	const options = useMemo(
		() => ({
			statuses: facetCounts(rows, filter, "statuses", directory).sort((a, b) => stageOf(a) - stageOf(b)),
			terminals: facetCounts(rows, filter, "terminals", directory).sort((a, b) => a.value.localeCompare(b.value)),
			airlines: facetCounts(rows, filter, "airlines", directory),
		}),
		[rows, filter, directory],
	);
	const facet = (name: Facet) => {
		const chosen: string[] = latest[name];
		return {
			options: options[name],
			chosen,
			onToggle: toggles[name],
		};
	};
	const [statuses, terminals, airlines] = [facet("statuses"), facet("terminals"), facet("airlines")];

	return (
		<Sheet
			title={say("board.filters")}
			onClose={onClose}
			footer={
				<>
					<Button label={say("board.showFlights", { count: matches })} onPress={onClose} />
					<Button
						kind="quiet"
						label={say("board.clearFilters")}
						onPress={() => changeFilter({ airlines: [], terminals: [], statuses: [] })}
					/>
				</>
			}
		>
			{airlines.options.length === 0 && <Txt color="hint">{say("board.nothingToFilter")}</Txt>}
			<TallyPills {...statuses} title={say("board.status")} nameOf={(status) => say(`status.${status as Status}`)} />
			<TallyPills
				{...terminals}
				title={say("board.terminal")}
				nameOf={(terminal) => say("board.terminalIs", { terminal })}
			/>
			<TallyPills {...airlines} title={say("board.airline")} nameOf={(code) => airlineOf(directory, code)} />
		</Sheet>
	);
}
