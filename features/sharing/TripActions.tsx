import type { Trip } from "@flight-planner/core/trips/types";
import { router } from "expo-router";

import { ListGroup, ListRow } from "@/components/List";
import { useShare } from "@/hooks/useShare";
import { useWords } from "@/hooks/useWords";
import { addToCalendar } from "@/services/calendar";
import { showNotice } from "@/store/notices";

import { calendarEntry, tripText } from "./trip-text";

export function TripActions({ trip }: { trip: Trip }) {
	const wording = useWords();
	const { say } = wording;
	const share = useShare();
	const add = () =>
		addToCalendar(calendarEntry(wording, trip)).catch(() =>
			showNotice({ tone: "bad", text: say("share.calendarFailed") }),
		);

	return (
		<ListGroup>
			<ListRow
				icon="people-outline"
				title={say("group.title")}
				hint={say(trip.groupId ? "group.openHint" : "group.startTitle")}
				onPress={() => router.push(`/trip/${trip.id}/group`)}
			/>
			<ListRow icon="calendar-outline" title={say("share.calendar")} onPress={add} />
			<ListRow icon="share-outline" title={say("share.trip")} onPress={() => share(tripText(wording, trip))} />
		</ListGroup>
	);
}
