import { isBoardDate } from "@flight-planner/core/board/view";
import { formatDate } from "@flight-planner/core/time/display";
import { addDays, type LocalDate } from "@flight-planner/core/time/units";
import { useState } from "react";

import { Button } from "@/components/Button";
import { MomentField } from "@/components/MomentField";
import { Choice } from "@/components/Pill";
import { Sheet } from "@/components/Sheet";
import { useWords } from "@/hooks/useWords";
import { changeBoard } from "@/store/board";

type Props = { date: LocalDate | null; /** At the airport. */ today: LocalDate; onClose: () => void };

const DAYS_OFFERED = [-1, 0, 1, 2, 3, 4, 5, 6];

export function DateSheet({ date, today, onClose }: Props) {
	const { say, timeStyle } = useWords();
	const [typed, setTyped] = useState(date ?? today);
	const [refused, setRefused] = useState(false);
	const go = (to: LocalDate | null) => {
		changeBoard({ date: to });
		onClose();
	};
	const names = new Map([
		[-1, say("board.yesterday")],
		[0, say("board.today")],
		[1, say("board.tomorrow")],
	]);
	const days = DAYS_OFFERED.map((offset) => {
		const value = addDays(today, offset);
		return { value, label: names.get(offset) ?? formatDate(value, timeStyle) };
	});

	return (
		<Sheet
			title={say("board.date")}
			onClose={onClose}
			footer={
				<Button label={say("board.showDay")} onPress={() => (isBoardDate(typed) ? go(typed) : setRefused(true))} />
			}
		>
			<Choice<LocalDate | null>
				label={say("board.day")}
				options={[{ value: null, label: say("board.aroundNow") }, ...days]}
				value={date}
				onChange={go}
			/>
			<MomentField
				mode="date"
				label={say("board.otherDate")}
				value={typed}
				onChange={setTyped}
				error={refused && !isBoardDate(typed) ? say("board.badDate") : undefined}
			/>
		</Sheet>
	);
}
