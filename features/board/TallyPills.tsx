import type { Tally } from "@flight-planner/core/board/filter";
import { memo, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Pill } from "@/components/Pill";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/scales";
import { useWords } from "@/hooks/useWords";

type Props = {
	title: string;
	options: Tally[];
	chosen: (string | null)[];
	nameOf: (value: string) => string;
	onToggle: (value: string) => void;
	/** One line that scrolls sideways, in place of lines that wrap. */
	sideways?: boolean;
};

const SHOWN_AT_FIRST = 16;

/** Values to choose from, each with the number of flights that it would bring. */
export function TallyPills({ title, options, chosen, nameOf, onToggle, sideways }: Props) {
	const { say } = useWords();
	const [all, setAll] = useState(false);
	if (options.length === 0) return null;
	const shown = options.filter(({ value }, index) => all || index < SHOWN_AT_FIRST || chosen.includes(value));
	const pills = (
		<>
			{shown.map(({ value, count }) => (
				<TallyPill
					key={value}
					value={value}
					label={`${nameOf(value)} · ${count}`}
					selected={chosen.includes(value)}
					onToggle={onToggle}
				/>
			))}
			{shown.length < options.length && (
				<Pill
					icon="add"
					label={say("board.more", { count: options.length - shown.length })}
					onPress={() => setAll(true)}
				/>
			)}
		</>
	);
	return (
		<View role="group" aria-label={title}>
			<Txt kind="eyebrow" color="hint" role="heading" aria-level={2}>
				{title}
			</Txt>
			{sideways ? (
				<ScrollView
					horizontal
					keyboardShouldPersistTaps="handled"
					style={styles.scroller}
					contentContainerStyle={styles.line}
				>
					{pills}
				</ScrollView>
			) : (
				<View style={styles.lines}>{pills}</View>
			)}
		</View>
	);
}

type PillProps = Pick<Props, "onToggle"> & { value: string; label: string; selected: boolean };

const TallyPill = memo(function TallyPill({ value, onToggle, ...pill }: PillProps) {
	return <Pill role="checkbox" {...pill} onPress={() => onToggle(value)} />;
});

const styles = StyleSheet.create({
	lines: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
	scroller: { marginHorizontal: -space.lg },
	line: { gap: space.sm, paddingHorizontal: space.lg },
});
