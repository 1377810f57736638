import type { ManualFlight } from "@flight-planner/core/api/trips";
import type { Flight, TimedFlight } from "@flight-planner/core/flights/types";
import type { Directory } from "@flight-planner/core/reference/types";
import { minutesBetween } from "@flight-planner/core/time/units";
import { checkinWindows } from "@flight-planner/core/trips/windows";
import { router, useIsFocused } from "expo-router";
import { useEffect, useRef, useState } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Column } from "@/components/Flex";
import { ListGroup, SwitchRow } from "@/components/List";
import { Screen } from "@/components/Screen";
import { useNow } from "@/hooks/useNow";
import { askToSignIn, useSignedIn } from "@/hooks/useSignedIn";
import { useWords } from "@/hooks/useWords";
import { describeFlight, trackFlight } from "@/store/track";
import { useTripView } from "@/store/trips";

import { CheckinWindows } from "./CheckinWindows";
import { FlightSummary } from "./FlightSummary";
import { BLANK_TICKET, readTicket, type Ticket, type TicketErrors } from "./ticket";
import { DateInput, DepartureInput } from "./TicketFields";

export type Picked = { flight: Flight; manual?: ManualFlight };

const LONGEST_FLIGHT_MIN = 24 * 60;

/** The flight with a departure time: the feed's, or else the one that the traveller typed. */
function timeFlight(
	flight: Flight,
	ticket: Ticket,
	directory: Directory,
): { timed?: TimedFlight; errors: TicketErrors } {
	if (flight.schedDep) return { timed: { ...flight, schedDep: flight.schedDep }, errors: {} };
	const { valid, errors } = readTicket(ticket, directory, flight.id);
	if (!valid) return { errors };
	const { schedDep } = valid.flight;
	const minutes = flight.schedArr ? minutesBetween(schedDep, flight.schedArr) : 1;
	if (minutes <= 0 || minutes > LONGEST_FLIGHT_MIN) return { errors: { departure: "add.departureOrder" } };
	return { timed: { ...flight, schedDep }, errors };
}

type Props = { picked: Picked; directory: Directory; onBack: () => void; onByHand: () => void; onTracked: () => void };

/** The last look before a flight is tracked. A user who must sign in first carries on from here. */
export function ConfirmFlight({ picked: { flight, manual }, directory, onBack, onByHand, onTracked }: Props) {
	const { say } = useWords();
	const now = useNow();
	const signedIn = useSignedIn();
	const focused = useIsFocused();
	const settings = useTripView((view) => view.settings);
	const [hasCheckedBag, setBag] = useState(true);
	const [wanted, setWanted] = useState(false);
	const [ticket, setTicket] = useState({
		...BLANK_TICKET,
		date: flight.date,
		from: flight.depAirportId,
		to: flight.arrAirportId,
	});
	const { timed, errors } = timeFlight(flight, ticket, directory);
	const route = describeFlight(timed ?? flight, directory);

	const tracked = useRef(false);
	useEffect(() => {
		if (!wanted || !signedIn || !focused || !timed || tracked.current) return;
		tracked.current = true;
		const id = trackFlight(timed, directory, { hasCheckedBag, manual, ownDeparture: !flight.schedDep });
		onTracked();
		router.replace(`/trip/${id}`);
	});
	const track = () => {
		setWanted(true);
		if (!signedIn) askToSignIn();
	};

	const fields = { ticket, errors, onChange: (change: Partial<Ticket>) => setTicket({ ...ticket, ...change }) };
	const footer = (
		<>
			<Button label={say(signedIn ? "add.track" : "add.signInToTrack")} disabled={!timed} onPress={track} />
			<Button kind="quiet" label={say(manual ? "add.change" : "add.other")} onPress={onBack} />
		</>
	);
	return (
		<Screen title={say("trips.add")} footer={footer}>
			<Column gap="md">
				<Card tone="accent">
					<FlightSummary of={route} large />
				</Card>
				{flight.sample && <SampleBanner onByHand={onByHand} />}
				{timed && (timed.estDep ?? timed.schedDep) < now && <Banner tone="late" text={say("rest.over")} />}
				{!flight.schedDep && (
					<>
						<Banner text={say("add.arrivalOnly")} />
						<DateInput {...fields} />
						<DepartureInput {...fields} />
					</>
				)}
				<ListGroup>
					<SwitchRow
						icon="briefcase-outline"
						title={say("trip.bag")}
						hint={say("trip.bagHint")}
						value={hasCheckedBag}
						onChange={setBag}
					/>
				</ListGroup>
				{timed && (
					<CheckinWindows
						windows={checkinWindows({ ...route, flight: timed }, settings)}
						flight={timed}
						zone={route.depAirport.timeZone}
					/>
				)}
			</Column>
		</Screen>
	);
}

export function SampleBanner({ onByHand }: { onByHand: () => void }) {
	const { say } = useWords();
	const action = { label: say("add.enterByHand"), onPress: onByHand };
	return (
		<Banner tone="late" icon="flask-outline" text={say("add.sample")} hint={say("add.sampleHint")} action={action} />
	);
}
