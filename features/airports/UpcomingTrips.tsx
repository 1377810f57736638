import type { Instant } from "@flight-planner/core/time/units";
import { splitTrips } from "@flight-planner/core/trips/milestones";
import { useState } from "react";

import { Button } from "@/components/Button";
import { Section } from "@/components/Section";
import { TripCard } from "@/features/trips/TripCard";
import { useWords } from "@/hooks/useWords";
import { useAccount } from "@/store/account";
import { useTripView } from "@/store/trips";

const SHOWN_AT_FIRST = 5;

/** The user's coming flights from or to an airport. Nothing for someone who only browses. */
export function UpcomingTrips({ airportId, now }: { airportId: string; now: Instant }) {
	const { say } = useWords();
	const user = useAccount((account) => account.user);
	const trips = useTripView((view) => view.trips);
	const [limit, setLimit] = useState(SHOWN_AT_FIRST);
	if (!user) return null;

	const here = trips.filter(({ flight }) => flight.depAirportId === airportId || flight.arrAirportId === airportId);
	const { upcoming } = splitTrips(here, now);
	return (
		<Section title={say("airport.yourFlights")} hint={upcoming.length === 0 ? say("airport.noFlights") : undefined}>
			{upcoming.slice(0, limit).map((trip) => (
				<TripCard key={trip.id} trip={trip} />
			))}
			{upcoming.length > limit && (
				<Button
					kind="quiet"
					label={say("airport.allFlights", { count: upcoming.length })}
					onPress={() => setLimit(Infinity)}
				/>
			)}
		</Section>
	);
}
