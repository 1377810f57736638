import { displayNumber } from "@flight-planner/core/flights/numbers";
import type { Trip } from "@flight-planner/core/trips/types";

import { Banner } from "@/components/Banner";
import { useAction } from "@/hooks/useAction";
import { useWords } from "@/hooks/useWords";
import { api } from "@/services/api";
import { sync } from "@/store/sync";

import { formatMoment } from "./wording";

/** Says when a flight is not a real, followed one, and offers the live flight where the feed has it. */
export function SourceNotes({ trip: { id, flight, linkOffer, depAirport } }: { trip: Trip }) {
	const { say, timeStyle } = useWords();
	const { run, error } = useAction();
	if (flight.sample) return <Banner icon="flask-outline" text={say("add.sample")} hint={say("trip.sampleHint")} />;
	if (flight.source !== "manual") return null;
	if (!linkOffer) return <Banner icon="create-outline" text={say("trip.manual")} hint={say("add.manualHint")} />;

	const link = () => run(() => api.post(`/trips/${id}/link`, { flightId: linkOffer.id }).then(sync));
	const time = linkOffer.schedDep && formatMoment(linkOffer.schedDep, depAirport.timeZone, timeStyle);
	return (
		<Banner
			tone={error ? "bad" : "accent"}
			icon="link-outline"
			text={say("trip.linkOffer", { flight: [displayNumber(linkOffer), time].filter(Boolean).join(", ") })}
			hint={error ?? say("trip.linkHint")}
			action={{ label: say("trip.link"), onPress: link }}
		/>
	);
}
