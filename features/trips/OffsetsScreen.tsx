import { type CheckinOffsets, OFFSET_NAMES } from "@flight-planner/core/reference/types";
import { RANGES } from "@flight-planner/core/trips/ranges";
import type { Trip } from "@flight-planner/core/trips/types";
import { checkinWindows, NO_OFFSETS, windowProblem } from "@flight-planner/core/trips/windows";
import { router } from "expo-router";
import { useState } from "react";

import { Button } from "@/components/Button";
import { NumberField, readNumber } from "@/components/NumberField";
import { Screen } from "@/components/Screen";
import { Txt } from "@/components/Txt";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useWords } from "@/hooks/useWords";
import { submit } from "@/store/sync";
import { useTripView } from "@/store/trips";

import { CheckinWindows } from "./CheckinWindows";
import { WithTrip } from "./WithTrip";
import { originOf } from "./wording";

const PROBLEM_FIELDS = { online_window_order: "onlineCheckinCloseH", desk_window_order: "airportCheckinCloseMin" };

const textsOf = (offsets: CheckinOffsets) => OFFSET_NAMES.map((name) => String(offsets[name] ?? ""));

function TripOffsets({ trip }: { trip: Trip }) {
	const { say } = useWords();
	const settings = useTripView((view) => view.settings);
	const [texts, setTexts] = useState(textsOf(trip.overrides));
	const release = useLeaveGuard(texts.join() !== textsOf(trip.overrides).join());

	const numbers = OFFSET_NAMES.map((name, index) => readNumber(texts[index] ?? "", RANGES[name]));
	const patch = Object.fromEntries(OFFSET_NAMES.map((name, index) => [name, numbers[index] ?? null])) as CheckinOffsets;
	const windowsWith = (offsets: CheckinOffsets) =>
		checkinWindows({ ...trip, overrides: { ...trip.overrides, ...offsets } }, settings);
	const inherited = windowsWith(NO_OFFSETS);
	const windows = windowsWith(patch);
	const problem = windowProblem(windows);
	const valid = !problem && !numbers.includes(undefined);

	const save = () => {
		submit({ kind: "patchTrip", tripId: trip.id, patch });
		release();
		router.dismissTo(`/trip/${trip.id}`);
	};
	return (
		<Screen
			title={say("offsets.title")}
			footer={<Button label={say("common.save")} disabled={!valid} onPress={save} />}
		>
			<Txt color="hint">{say("offsets.hint")}</Txt>
			{OFFSET_NAMES.map((name, index) => {
				const value = inherited[name];
				return (
					<NumberField
						key={name}
						label={say(`offset.${name}`)}
						range={RANGES[name]}
						value={texts[index] ?? ""}
						onChangeText={(text) => setTexts(texts.map((old, at) => (at === index ? text : old)))}
						placeholder={String(value ?? "")}
						hint={
							value === null
								? say("origin.noOnline")
								: say("offsets.inherited", { value, origin: originOf(say, inherited, trip.flight, name) })
						}
						error={problem && PROBLEM_FIELDS[problem] === name ? say(`refusal.${problem}`) : undefined}
					/>
				);
			})}
			{texts.some(Boolean) && (
				<Button
					kind="secondary"
					icon="refresh-outline"
					label={say("offsets.reset")}
					onPress={() => setTexts(textsOf(NO_OFFSETS))}
				/>
			)}
			{valid && <CheckinWindows windows={windows} flight={trip.flight} zone={trip.depAirport.timeZone} />}
		</Screen>
	);
}

export const OffsetsScreen = () => <WithTrip>{(trip) => <TripOffsets trip={trip} />}</WithTrip>;
