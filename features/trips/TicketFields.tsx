import { formatZoned } from "@flight-planner/core/time/display";
import { addDays } from "@flight-planner/core/time/units";
import { instantsAt, localDateOf } from "@flight-planner/core/time/zones";

import { AirportField } from "@/components/AirportField";
import { Field } from "@/components/Field";
import { Column } from "@/components/Flex";
import { ListGroup, SwitchRow } from "@/components/List";
import { MomentField } from "@/components/MomentField";
import { Choice } from "@/components/Pill";
import { useDirectory } from "@/hooks/useDirectory";
import { useNow } from "@/hooks/useNow";
import { useWords } from "@/hooks/useWords";
import { deviceZone } from "@/services/device-locale";

import { isFlightDate, type Ticket, type TicketErrors } from "./ticket";

export type TicketProps = { ticket: Ticket; errors: TicketErrors; onChange: (change: Partial<Ticket>) => void };

export function NumberInput({
	ticket,
	errors,
	onChange,
	optional,
	onSubmit,
}: TicketProps & { optional?: boolean; onSubmit?: () => void }) {
	const { say } = useWords();
	return (
		<Field
			label={say("add.number")}
			hint={say(optional ? "add.numberOptional" : "add.numberHint")}
			error={errors.number && say(errors.number)}
			value={ticket.number}
			onChangeText={(number) => onChange({ number })}
			onSubmitEditing={onSubmit}
			autoCapitalize="characters"
			autoCorrect={false}
			maxLength={16}
		/>
	);
}

export function DateInput({ ticket, errors, onChange }: TicketProps) {
	const { say } = useWords();
	const today = localDateOf(useNow(), deviceZone());
	const pick = (date: string) => onChange({ date, occurrence: undefined });
	const days = [
		{ value: today, label: say("add.today") },
		{ value: addDays(today, 1), label: say("add.tomorrow") },
	];
	return (
		<Column gap="xs">
			<MomentField
				mode="date"
				label={say("add.date")}
				error={errors.date && say(errors.date)}
				value={ticket.date}
				onChange={pick}
			/>
			<Choice label={say("add.soon")} options={days} value={ticket.date} onChange={pick} />
		</Column>
	);
}

export function RouteInputs({ ticket, errors, onChange }: TicketProps) {
	const { say } = useWords();
	return (["from", "to"] as const).map((end) => (
		<AirportField
			key={end}
			label={say(`add.${end}`)}
			error={errors[end] && say(errors[end])}
			value={ticket[end] || null}
			onChange={({ id }) => onChange({ [end]: id })}
		/>
	));
}

/** Asks which one is meant on the night when the clocks show the time twice. */
export function DepartureInput({ ticket, errors, onChange }: TicketProps) {
	const { say, timeStyle } = useWords();
	const zone = useDirectory()?.airport(ticket.from)?.timeZone;
	const [first, second] =
		zone && ticket.departure && isFlightDate(ticket.date) ? instantsAt(ticket.date, ticket.departure, zone) : [];
	return (
		<Column gap="xs">
			<MomentField
				mode="time"
				label={say("add.departure")}
				hint={say("add.departureHint")}
				error={errors.departure && say(errors.departure)}
				value={ticket.departure}
				onChange={(departure) => onChange({ departure, occurrence: undefined })}
			/>
			{zone && first && second && (
				<Choice<Ticket["occurrence"]>
					label={say("refusal.time_repeated")}
					options={[
						{ value: "first", label: say("add.first", { time: formatZoned(first, zone, timeStyle) }) },
						{ value: "second", label: say("add.second", { time: formatZoned(second, zone, timeStyle) }) },
					]}
					value={ticket.occurrence}
					onChange={(occurrence) => onChange({ occurrence })}
				/>
			)}
		</Column>
	);
}

/** Every field of a flight that is entered by hand. */
export function TicketFields(props: TicketProps) {
	const { say } = useWords();
	const { ticket, errors, onChange } = props;
	const text = (name: "tourOperator" | "terminal" | "gate", maxLength: number) => (
		<Field
			label={say(`add.${name}`)}
			placeholder={say("add.optional")}
			maxLength={maxLength}
			value={ticket[name]}
			onChangeText={(value) => onChange({ [name]: value })}
		/>
	);
	return (
		<Column gap="lg">
			<RouteInputs {...props} />
			<DateInput {...props} />
			<DepartureInput {...props} />
			<MomentField
				mode="time"
				label={say("add.arrival")}
				hint={say("add.arrivalHint")}
				error={errors.arrival && say(errors.arrival)}
				value={ticket.arrival}
				onChange={(arrival) => onChange({ arrival })}
			/>
			<NumberInput {...props} optional />
			<ListGroup>
				<SwitchRow
					title={say("trip.unnumbered")}
					value={ticket.isCharter}
					onChange={(isCharter) => onChange({ isCharter })}
				/>
			</ListGroup>
			{text("tourOperator", 80)}
			{text("terminal", 12)}
			{text("gate", 12)}
		</Column>
	);
}
