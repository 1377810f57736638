import { displayNumber } from "@flight-planner/core/flights/numbers";
import type { Flight } from "@flight-planner/core/flights/types";
import type { Directory } from "@flight-planner/core/reference/types";
import { router, useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";

import { askToSignIn, useSignedIn } from "@/hooks/useSignedIn";
import { useWords } from "@/hooks/useWords";
import { showNotice } from "@/store/notices";
import { trackFlight } from "@/store/track";

/** Tracks a flight. Someone who is signed out signs in first, and finds it added on coming back. */
export function useTracking(directory: Directory): (flight: Flight) => void {
	const { say } = useWords();
	const signedIn = useSignedIn();
	const focused = useIsFocused();
	const wanted = useRef<Flight | null>(null);

	const track = (flight: Flight) => {
		const { schedDep } = flight;
		// That screen asks for the departure time, and can show a flight whose airport this device does not know yet.
		if (!schedDep || !directory.airport(flight.depAirportId) || !directory.airport(flight.arrAirportId)) {
			return router.push({ pathname: "/add-flight", params: { flightId: flight.id } });
		}
		const tripId = trackFlight({ ...flight, schedDep }, directory);
		showNotice({
			tone: "accent",
			text: say("board.added", { flight: displayNumber(flight) }),
			onPress: () => router.push(`/trip/${tripId}`),
		});
	};

	const comeBack = useEffectEvent(() => {
		if (wanted.current && signedIn) track(wanted.current);
		wanted.current = null;
	});
	useEffect(() => {
		if (focused) comeBack();
	}, [focused]);

	return (flight) => {
		if (signedIn) return track(flight);
		wanted.current = flight;
		askToSignIn();
	};
}
