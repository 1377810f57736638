import { isFeedUp } from "@flight-planner/core/board/changes";
import { type CharterSearch, type Clue, findCharters } from "@flight-planner/core/board/charters";
import { type BoardRow, rowMaker } from "@flight-planner/core/board/rows";
import { charterSpan } from "@flight-planner/core/board/span";
import type { Direction } from "@flight-planner/core/board/types";
import { formatDate, zoneLabel } from "@flight-planner/core/time/display";
import type { Instant } from "@flight-planner/core/time/units";
import { localDateOf } from "@flight-planner/core/time/zones";
import { router } from "expo-router";
import { Fragment, useEffect, useEffectEvent, useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState, Loading } from "@/components/EmptyState";
import { SearchField } from "@/components/Field";
import { Column } from "@/components/Flex";
import { Sheet } from "@/components/Sheet";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/scales";
import { useAction } from "@/hooks/useAction";
import type { BoardData } from "@/store/board-cache";
import { fetchBoard } from "@/store/board-feed";

import { FlightRow } from "./FlightRow";
import { manualLink } from "./manual-link";
import { TallyPills } from "./TallyPills";
import { useShape } from "./useShape";
import { type BoardVoice, cityOf, codeOf } from "./wording";

type Props = {
	airport: string;
	direction: Direction;
	now: Instant;
	voice: BoardVoice;
	search: CharterSearch;
	onSearch: (search: CharterSearch) => void;
	onOpen: (row: BoardRow, voice: BoardVoice) => void;
	onClose: () => void;
};

const PAGE = 20;

/** Finds a charter in the coming two weeks by what its ticket says, since that is often not a usable number. */
export function CharterFinder({
	airport,
	direction,
	now,
	voice: boardVoice,
	search,
	onSearch,
	onOpen,
	onClose,
}: Props) {
	const { say, timeStyle, zone, directory } = boardVoice;
	const screenShape = useShape();
	const shape = screenShape.form === "table" ? { ...screenShape, form: "compact" as const } : screenShape;
	const [data, setData] = useState<BoardData | null>(null);
	const [limit, setLimit] = useState(PAGE);
	const { run, error } = useAction();

	const load = () =>
		run(async () => setData(await fetchBoard({ airport, direction, charter: true, ...charterSpan(now, zone) })));
	const loadOnOpening = useEffectEvent(load);
	useEffect(() => void loadOnOpening(), []);

	const all = useMemo(
		() => rowMaker({ direction, zone, directory })(data?.flights ?? [], now),
		[direction, zone, directory, data, now],
	);
	const { rows, options } = findCharters(all, search, zone, directory);
	const voice = { ...boardVoice, feedUp: data !== null && isFeedUp(data.feed) };
	const clue = (name: Clue) => ({
		sideways: shape.form !== "stacked",
		options: options[name],
		chosen: [search[name]],
		onToggle: (value: string) => onSearch({ ...search, [name]: search[name] === value ? null : value }),
	});
	const enterByHand = () => {
		onClose();
		const known = { ...search, airport, direction, date: search.day, tourOperator: search.operator };
		router.push(manualLink(known, directory) as "/add-flight");
	};
	const dayOf = (row: BoardRow | undefined) => row && localDateOf(row.scheduled, zone);

	return (
		<Sheet
			title={say("board.findCharter")}
			onClose={onClose}
			header={
				<SearchField
					label={say("board.charterSearch")}
					value={search.query}
					onChangeText={(query) => onSearch({ ...search, query })}
				/>
			}
			footer={<Button kind="secondary" label={say("board.cantFind")} onPress={enterByHand} />}
		>
			{error && <Banner tone="bad" text={error} action={{ label: say("common.retry"), onPress: load }} />}
			{!data && !error && <Loading />}
			{data?.feed === "sample" && (
				<Txt kind="note" color="late">
					{say("board.about.sample")}
				</Txt>
			)}
			{data?.feed === "unavailable" && (
				<Banner tone="bad" text={say("status.unavailable")} hint={say("board.lastValuesUndated")} />
			)}
			<Column gap="xs">
				<TallyPills
					{...clue("place")}
					title={say(`board.place.${direction}`)}
					nameOf={(id) => `${cityOf(directory, id)} ${codeOf(directory, id)}`}
				/>
				<TallyPills {...clue("day")} title={say("board.day")} nameOf={(day) => formatDate(day, timeStyle)} />
				<TallyPills {...clue("operator")} title={say("board.tourOperator")} nameOf={(name) => name} />
			</Column>
			{data && rows.length === 0 && (
				<EmptyState icon="sunny-outline" title={say("board.noCharter")} hint={say("board.noCharterHint")} />
			)}
			<Column gap="xs">
				{rows.slice(0, limit).map((row, index) => (
					<Fragment key={row.flight.id}>
						{dayOf(row) !== dayOf(rows[index - 1]) && (
							<Txt kind="eyebrow" role="heading" aria-level={2} style={index > 0 && styles.day}>
								{`${formatDate(localDateOf(row.scheduled, zone), timeStyle)} · ${zoneLabel(row.scheduled, zone)}`}
							</Txt>
						)}
						<FlightRow row={row} voice={voice} shape={shape} onOpen={() => onOpen(row, voice)} />
					</Fragment>
				))}
				{rows.length > limit && (
					<Button
						kind="quiet"
						label={say("board.more", { count: rows.length - limit })}
						onPress={() => setLimit(limit + PAGE)}
					/>
				)}
			</Column>
		</Sheet>
	);
}

const styles = StyleSheet.create({ day: { marginTop: space.md } });
