import { bestMode } from "@flight-planner/core/travel/best";
import type { ModeEstimate } from "@flight-planner/core/travel/types";
import type { TravelMode } from "@flight-planner/core/trips/types";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Banner } from "@/components/Banner";
import { Column, Row } from "@/components/Flex";
import { Icon, type IconName } from "@/components/Icon";
import { Tag } from "@/components/Tag";
import { Touch } from "@/components/Touch";
import { Txt } from "@/components/Txt";
import { corner, space } from "@/constants/scales";
import { usePalette } from "@/hooks/usePalette";
import { useTextScale } from "@/hooks/useTextScale";
import { useWords } from "@/hooks/useWords";

const ICONS: Record<TravelMode, IconName> = {
	taxi: "car-outline",
	transit: "bus-outline",
	express_train: "train-outline",
};
/** The screen width that each card needs at the usual text size. With less, the cards stack. */
const ROOM_PER_CARD = 115;

type Props = {
	modes: ModeEstimate[];
	chosen: TravelMode;
	onChoose: (mode: TravelMode) => void;
	/** The clock time to leave at, given a travel time. */
	leaveClock: (travelMin: number) => string;
};

export function ModeCards({ modes, chosen, onChoose, leaveClock }: Props) {
	const { say } = useWords();
	const palette = usePalette();
	const stacked = useWindowDimensions().width / useTextScale() < ROOM_PER_CARD * modes.length;
	const best = bestMode(modes);
	const current = modes.find(({ mode }) => mode === chosen);

	return (
		<Column gap="md">
			<View role="radiogroup" aria-label={say("planner.how")} style={[styles.cards, !stacked && styles.beside]}>
				{modes.map((estimate) => {
					const { mode, available, travelMin, typicalMin } = estimate;
					const selected = mode === chosen;
					const name = (
						<Txt kind="label" style={styles.name}>
							{say(`planner.mode.${mode}`)}
						</Txt>
					);
					return (
						<Touch
							key={mode}
							role="radio"
							aria-checked={selected}
							onPress={() => onChoose(mode)}
							style={[
								styles.card,
								!stacked && styles.share,
								{
									backgroundColor: palette[selected ? "accentWash" : "card"],
									borderColor: palette[selected ? "accent" : "border"],
								},
							]}
						>
							<Row wrap spread gap="hair" style={styles.top}>
								<Row style={styles.title}>
									<Icon name={ICONS[mode]} color={selected ? "accent" : "hint"} />
									{stacked && name}
								</Row>
								{estimate === best && <Tag text={say("planner.best")} tone="good" />}
							</Row>
							{!stacked && name}
							<View style={stacked && styles.figures}>
								<Txt kind="strong" mono struck={!available} color={available ? "text" : "hint"}>
									{leaveClock(travelMin)}
								</Txt>
								<Txt kind="note" color={available ? "text" : "late"}>
									{available ? say("planner.allow", { minutes: travelMin }) : say("planner.notRunning")}
								</Txt>
								<Txt kind="note" color="hint">
									{say("planner.typical", { minutes: typicalMin })}
								</Txt>
							</View>
						</Touch>
					);
				})}
			</View>
			{current?.reason && <Banner tone="late" text={say(`planner.reason.${current.reason}`)} />}
			{current && (
				<Txt kind="note" color="hint">
					{current.train ? `${say("planner.trainFrom", current.train)} ` : ""}
					{current.legs.map(({ kind, minutes }) => say(`planner.leg.${kind}`, { minutes })).join(" + ")}
					{` = ${say("planner.minutes", { minutes: current.travelMin })}. `}
					{say(chosen === "taxi" ? "planner.taxiNote" : "planner.railNote")}
				</Txt>
			)}
		</Column>
	);
}

const styles = StyleSheet.create({
	cards: { gap: space.sm },
	beside: { flexDirection: "row" },
	card: { gap: space.xs, padding: space.sm, borderRadius: corner.card, borderWidth: 2 },
	share: { flex: 1, minWidth: 0 },
	top: { minHeight: space.xl },
	title: { flexShrink: 1 },
	name: { flexGrow: 1, flexShrink: 1 },
	figures: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.md },
});
