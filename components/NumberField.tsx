import { inRange, type Range } from "@flight-planner/core/trips/ranges";

import { useWords } from "@/hooks/useWords";

import { type Captions, Field } from "./Field";

/** Null for an empty field, and undefined for one that holds no number in the range. A comma is a decimal point. */
export function readNumber(text: string, range: Range): number | null | undefined {
	const typed = text.trim().replace(",", ".");
	if (typed === "") return null;
	return /^\d*\.?\d*$/.test(typed) && inRange(Number(typed), range) ? Number(typed) : undefined;
}

type Props = Captions & { range: Range; value: string; onChangeText: (text: string) => void; placeholder?: string };

/** Holds the text as typed. Read it with `readNumber`. */
export function NumberField({ range, error, ...props }: Props) {
	const { say } = useWords();
	const outOfRange = say(range.whole ? "common.wholeRange" : "common.range", { min: range.min, max: range.max });
	return (
		<Field
			{...props}
			inputMode={range.whole ? "numeric" : "decimal"}
			maxLength={7}
			selectTextOnFocus
			error={readNumber(props.value, range) === undefined ? outOfRange : error}
		/>
	);
}
