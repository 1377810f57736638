import { RANGES } from "@flight-planner/core/trips/ranges";

import { ListGroup, SwitchRow } from "@/components/List";
import { NumberField } from "@/components/NumberField";
import { Section } from "@/components/Section";
import { useWords } from "@/hooks/useWords";

import type { Form } from "./form";

export function Allowances({ form, onChange }: { form: Form; onChange: (change: Partial<Form>) => void }) {
	const { say } = useWords();
	return (
		<Section title={say("planner.allowances")}>
			<NumberField
				label={say("planner.buffer")}
				hint={say("planner.bufferHint")}
				range={RANGES.bufferMin}
				value={form.bufferMin}
				onChangeText={(bufferMin) => onChange({ bufferMin })}
			/>
			<NumberField
				label={say("planner.freeTime")}
				hint={say("planner.freeTimeHint")}
				range={RANGES.freeTimeMin}
				value={form.freeTimeMin}
				onChangeText={(freeTimeMin) => onChange({ freeTimeMin })}
			/>
			<ListGroup>
				<SwitchRow
					icon="briefcase-outline"
					title={say("planner.bag")}
					value={form.hasCheckedBag}
					onChange={(hasCheckedBag) => onChange({ hasCheckedBag })}
				/>
				<SwitchRow
					icon="checkmark-circle-outline"
					title={say("planner.checkedIn")}
					hint={say("planner.checkedInHint")}
					value={form.checkedIn}
					onChange={(checkedIn) => onChange({ checkedIn })}
				/>
				<SwitchRow
					icon="alarm-outline"
					title={say("planner.reminder")}
					value={form.reminderSet}
					onChange={(reminderSet) => onChange({ reminderSet })}
				/>
			</ListGroup>
		</Section>
	);
}
