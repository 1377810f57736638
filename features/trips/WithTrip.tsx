import type { Trip } from "@flight-planner/core/trips/types";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";

import { Loading } from "@/components/EmptyState";
import { NotFound } from "@/components/NotFound";
import { Screen } from "@/components/Screen";
import { sync } from "@/store/sync";
import { useTrip } from "@/store/trips";

/** A notification may name a trip that this device has not fetched yet. */
function MissingTrip() {
	const [asked, setAsked] = useState(false);
	useEffect(() => void sync().then(() => setAsked(true)), []);
	return asked ? (
		<NotFound />
	) : (
		<Screen>
			<Loading />
		</Screen>
	);
}

/** Draws its child with the trip that the address names. */
export function WithTrip({ children }: { children: (trip: Trip) => ReactNode }) {
	const trip = useTrip(useLocalSearchParams<{ id: string }>().id);
	return trip ? children(trip) : <MissingTrip />;
}
