import type { Trip } from "@flight-planner/core/trips/types";
import { router } from "expo-router";
import { useState } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { NotFound } from "@/components/NotFound";
import { Screen } from "@/components/Screen";
import { useDirectory } from "@/hooks/useDirectory";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useWords } from "@/hooks/useWords";
import { submit } from "@/store/sync";
import { describeFlight } from "@/store/track";

import { readTicket, ticketOf } from "./ticket";
import { TicketFields } from "./TicketFields";
import { WithTrip } from "./WithTrip";

function EditFlight({ trip }: { trip: Trip }) {
	const { say } = useWords();
	const directory = useDirectory();
	const [saved] = useState(() => ticketOf(trip));
	const [ticket, setTicket] = useState(saved);
	const release = useLeaveGuard(ticket !== saved);
	const read = directory && readTicket(ticket, directory, trip.flightId);

	const save = () => {
		if (!directory || !read?.valid) return;
		const { manual, flight } = read.valid;
		submit({ kind: "editFlight", tripId: trip.id, manual, draft: describeFlight(flight, directory) });
		release();
		router.dismissTo(`/trip/${trip.id}`);
	};
	return (
		<Screen
			title={say("trip.edit")}
			footer={<Button label={say("common.save")} disabled={!read?.valid} onPress={save} />}
		>
			{trip.groupId && <Banner text={say("trip.editGroup")} />}
			<TicketFields
				ticket={ticket}
				errors={read?.errors ?? {}}
				onChange={(change) => setTicket({ ...ticket, ...change })}
			/>
		</Screen>
	);
}

export const EditFlightScreen = () => (
	<WithTrip>{(trip) => (trip.flightEditable ? <EditFlight trip={trip} /> : <NotFound />)}</WithTrip>
);
