import { isCalledOff } from "@flight-planner/core/flights/status";
import { nextStep } from "@flight-planner/core/trips/next-step";
import type { Trip } from "@flight-planner/core/trips/types";

import { Card } from "@/components/Card";
import { Txt } from "@/components/Txt";
import { useNow } from "@/hooks/useNow";
import { useWords } from "@/hooks/useWords";
import { describeStatus } from "@/i18n/flight-status";

import { describeRest, describeStep, formatMoment, stepTone } from "./wording";

/** What to do next, and by when. */
export function NextStepCard({ trip }: { trip: Trip }) {
	const { say, timeStyle } = useWords();
	const now = useNow();
	const step = nextStep(trip, now);
	const off = isCalledOff(trip.flight);
	const tone = step ? stepTone(step, now) : off ? "bad" : "hint";
	const zone = (step?.kind === "arrival" ? trip.arrAirport : trip.depAirport).timeZone;
	const time = step && formatMoment(step.at, zone, timeStyle);
	const { onlineOpen, onlineClose } = trip.timers;
	const canCheckIn =
		step?.kind === "leave" && !trip.checkedIn && onlineOpen && onlineClose && onlineOpen <= now && now < onlineClose;
	return (
		<Card tone={tone}>
			<Txt kind="eyebrow" color={tone}>
				{step ? say("trip.next") : describeStatus(say, trip.flight).text}
			</Txt>
			<Txt kind="title" role="heading" aria-level={2}>
				{step ? describeStep(say, step, now) : describeRest(say, trip, now)}
			</Txt>
			{time && <Txt>{step.kind === "airport" ? say("next.byIfHome", { time }) : time}</Txt>}
			{step?.kind === "leave" && trip.leavePlan?.deskFirst && <Txt kind="note">{say("trip.forDesk")}</Txt>}
			{canCheckIn && (
				<Txt kind="label" color={tone}>
					{describeStep(say, { kind: "onlineClose", at: onlineClose, estimated: false }, now)}
				</Txt>
			)}
		</Card>
	);
}
