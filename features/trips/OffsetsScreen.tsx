import type { CheckinOffsets } from "@flight-planner/core/reference/types";
import type { Trip } from "@flight-planner/core/trips/types";
import { checkinWindows, NO_OFFSETS } from "@flight-planner/core/trips/windows";
import { router } from "expo-router";

import { OffsetsForm } from "@/components/OffsetsForm";
import { useWords } from "@/hooks/useWords";
import { submit } from "@/store/sync";
import { useTripView } from "@/store/trips";

import { CheckinWindows } from "./CheckinWindows";
import { WithTrip } from "./WithTrip";
import { originOf } from "./wording";

function TripOffsets({ trip }: { trip: Trip }) {
	const { say } = useWords();
	const settings = useTripView((view) => view.settings);
	const windowsWith = (offsets: CheckinOffsets) =>
		checkinWindows({ ...trip, overrides: { ...trip.overrides, ...offsets } }, settings);
	const inherited = windowsWith(NO_OFFSETS);

	return (
		<OffsetsForm
			title={say("offsets.title")}
			hint={say("offsets.hint")}
			saved={trip.overrides}
			inForce={windowsWith}
			hintFor={(name) => {
				const value = inherited[name];
				return value === null
					? say("origin.noOnline")
					: say("offsets.inherited", { value, origin: originOf(say, inherited, trip.flight, name) });
			}}
			preview={(typed) => (
				<CheckinWindows windows={windowsWith(typed)} flight={trip.flight} zone={trip.depAirport.timeZone} />
			)}
			onSave={(patch) => {
				submit({ kind: "patchTrip", tripId: trip.id, patch });
				router.dismissTo(`/trip/${trip.id}`);
			}}
		/>
	);
}

export const OffsetsScreen = () => <WithTrip>{(trip) => <TripOffsets trip={trip} />}</WithTrip>;
