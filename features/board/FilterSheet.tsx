import { type Facet, facetCounts, type Tally } from "@flight-planner/core/board/filter";
import type { BoardRow } from "@flight-planner/core/board/rows";
import { type BoardFilter, FILTER_STATUSES } from "@flight-planner/core/board/view";
import type { Status } from "@flight-planner/core/flights/types";
import type { Directory } from "@flight-planner/core/reference/types";

import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { Txt } from "@/components/Txt";
import { useWords } from "@/hooks/useWords";
import { changeFilter } from "@/store/board";

import { TallyPills } from "./TallyPills";
import { airlineOf } from "./wording";

type Props = { rows: BoardRow[]; filter: BoardFilter; matches: number; directory: Directory; onClose: () => void };

const stageOf = ({ value }: Tally) => FILTER_STATUSES.indexOf(value as Status);

/** Choices apply at once, so the button only closes the sheet. */
export function FilterSheet({ rows, filter, matches, directory, onClose }: Props) {
	const { say } = useWords();
	const facet = (name: Facet) => {
		const chosen: string[] = filter[name];
		return {
			role: "checkbox" as const,
			options: facetCounts(rows, filter, name, directory),
			chosen,
			onToggle: (value: string) =>
				changeFilter({
					[name]: chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value],
				}),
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
			<TallyPills
				{...statuses}
				options={[...statuses.options].sort((a, b) => stageOf(a) - stageOf(b))}
				title={say("board.status")}
				nameOf={(status) => say(`status.${status as Status}`)}
			/>
			<TallyPills
				{...terminals}
				options={[...terminals.options].sort((a, b) => a.value.localeCompare(b.value))}
				title={say("board.terminal")}
				nameOf={(terminal) => say("board.terminalIs", { terminal })}
			/>
			<TallyPills {...airlines} title={say("board.airline")} nameOf={(code) => airlineOf(directory, code)} />
		</Sheet>
	);
}
