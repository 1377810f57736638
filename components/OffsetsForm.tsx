import { type CheckinOffsets, OFFSET_NAMES, type OffsetName } from "@flight-planner/core/reference/types";
import { RANGES } from "@flight-planner/core/trips/ranges";
import { NO_OFFSETS, windowProblem } from "@flight-planner/core/trips/windows";
import { type ReactNode, useState } from "react";

import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useWords } from "@/hooks/useWords";

import { Button } from "./Button";
import { NumberField, readNumber } from "./NumberField";
import { Screen } from "./Screen";
import { Txt } from "./Txt";

const PROBLEM_FIELDS = { online_window_order: "onlineCheckinCloseH", desk_window_order: "airportCheckinCloseMin" };

const textsOf = (offsets: CheckinOffsets) => OFFSET_NAMES.map((name) => String(offsets[name] ?? ""));

type Props = {
	title: string;
	hint: string;
	saved: CheckinOffsets;
	/** The offsets in force with these typed, where an empty field inherits one. */
	inForce: (typed: CheckinOffsets) => CheckinOffsets;
	/** What stands under a field. */
	hintFor?: (name: OffsetName) => string;
	preview?: (typed: CheckinOffsets) => ReactNode;
	onSave: (typed: CheckinOffsets) => void;
};

/** A screen that edits the four check-in offsets. */
export function OffsetsForm({ title, hint, saved, inForce, hintFor, preview, onSave }: Props) {
	const { say } = useWords();
	const [texts, setTexts] = useState(textsOf(saved));
	const release = useLeaveGuard(texts.join() !== textsOf(saved).join());

	const numbers = OFFSET_NAMES.map((name, index) => readNumber(texts[index] ?? "", RANGES[name]));
	const typed = Object.fromEntries(OFFSET_NAMES.map((name, index) => [name, numbers[index] ?? null])) as CheckinOffsets;
	const inherited = inForce(NO_OFFSETS);
	const problem = windowProblem(inForce(typed));
	const valid = !problem && !numbers.includes(undefined);

	const save = () => {
		release();
		onSave(typed);
	};
	return (
		<Screen title={title} footer={<Button label={say("common.save")} disabled={!valid} onPress={save} />}>
			<Txt color="hint">{hint}</Txt>
			{OFFSET_NAMES.map((name, index) => (
				<NumberField
					key={name}
					label={say(`offset.${name}`)}
					range={RANGES[name]}
					value={texts[index] ?? ""}
					onChangeText={(text) => setTexts(texts.map((old, at) => (at === index ? text : old)))}
					placeholder={String(inherited[name] ?? "")}
					hint={hintFor?.(name)}
					error={problem && PROBLEM_FIELDS[problem] === name ? say(`refusal.${problem}`) : undefined}
				/>
			))}
			{texts.some(Boolean) && (
				<Button
					kind="secondary"
					icon="refresh-outline"
					label={say("offsets.reset")}
					onPress={() => setTexts(textsOf(NO_OFFSETS))}
				/>
			)}
			{valid && preview?.(typed)}
		</Screen>
	);
}
