import { type FlightEvent, PHASES } from "@flight-planner/core/flights/types";
import { formatZoned } from "@flight-planner/core/time/display";
import type { Trip } from "@flight-planner/core/trips/types";
import { useState } from "react";

import { ListGroup, ListRow } from "@/components/List";
import { useWords } from "@/hooks/useWords";

import { formatMoment } from "./wording";

const FIRST_SHOWN = 4;

export function History({ trip: { events, flight, depAirport } }: { trip: Trip }) {
	const { say, timeStyle } = useWords();
	const [all, setAll] = useState(false);
	const zone = depAirport.timeZone;

	const describe = ({ type, oldValue, newValue }: FlightEvent): string => {
		if (type === "status" || type === "cancel") {
			const phase = [...PHASES, "withdrawn" as const].find((known) => known === newValue);
			return phase ? say(`status.${phase}`) : newValue;
		}
		const timed = type === "delay" || type === "schedule_change";
		const values = [oldValue, newValue].flatMap((value) =>
			value ? [timed ? formatZoned(value, zone, timeStyle, flight.date) : value] : [],
		);
		return say(`history.${type}`, { change: values.join(" → ") });
	};
	return (
		<ListGroup label={say("history.title")}>
			{events.slice(0, all ? undefined : FIRST_SHOWN).map((event) => (
				<ListRow key={event.id} title={describe(event)} hint={formatMoment(event.at, zone, timeStyle)} />
			))}
			{events.length === 0 && <ListRow title={say("history.none")} />}
			{!all && events.length > FIRST_SHOWN && <ListRow title={say("history.all")} onPress={() => setAll(true)} />}
		</ListGroup>
	);
}
