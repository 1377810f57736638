import type { TripPatch } from "@flight-planner/core/api/trips";
import { nextStep } from "@flight-planner/core/trips/next-step";
import type { Trip } from "@flight-planner/core/trips/types";
import { router } from "expo-router";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Column } from "@/components/Flex";
import { ListGroup, ListRow, SwitchRow } from "@/components/List";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { Txt } from "@/components/Txt";
import { LeaveSummary } from "@/features/planner/LeaveSummary";
import { TripActions } from "@/features/sharing/TripActions";
import { useNow } from "@/hooks/useNow";
import { useWords } from "@/hooks/useWords";
import { notifier } from "@/services/notifier";
import { confirmFirst } from "@/store/notices";
import { submit } from "@/store/sync";

import { FlightFacts } from "./FlightFacts";
import { FlightSummary } from "./FlightSummary";
import { History } from "./History";
import { NextStepCard } from "./NextStepCard";
import { SourceNotes } from "./SourceNotes";
import { StageTimeline } from "./StageTimeline";
import { StatusBanners } from "./StatusBanners";
import { WithTrip } from "./WithTrip";
import { flightName } from "./wording";

function Preparations({ trip }: { trip: Trip }) {
	const { say } = useWords();
	const patch = (change: TripPatch) => submit({ kind: "patchTrip", tripId: trip.id, patch: change });
	const plan = () => router.push(`/trip/${trip.id}/planner`);
	return (
		<>
			{trip.leavePlan ? (
				<Card>
					<LeaveSummary trip={trip} />
					<Button kind="secondary" label={say("trip.changePlan")} onPress={plan} />
				</Card>
			) : (
				<Button icon="navigate-outline" label={say("trip.plan")} onPress={plan} />
			)}
			<ListGroup>
				<SwitchRow
					icon="checkmark-done-outline"
					title={say("trip.checkedIn")}
					hint={say("trip.checkedInHint")}
					value={trip.checkedIn}
					onChange={(checkedIn) => patch({ checkedIn })}
				/>
				<SwitchRow
					icon="briefcase-outline"
					title={say("trip.bag")}
					hint={say("trip.bagHint")}
					value={trip.hasCheckedBag}
					onChange={(hasCheckedBag) => patch({ hasCheckedBag })}
				/>
			</ListGroup>
			{!notifier.durable && (
				<Txt kind="note" color="hint">
					{say("alerts.webOnly")}
				</Txt>
			)}
		</>
	);
}

function TripDetail({ trip }: { trip: Trip }) {
	const { say } = useWords();
	const { id, flight, airline } = trip;
	const step = nextStep(trip, useNow());
	const remove = async () => {
		const body = say(trip.groupId ? "trip.deleteGroupBody" : "trip.deleteBody");
		if (!(await confirmFirst({ title: say("trip.deleteTitle"), body, action: say("trip.deleteAction") }))) return;
		router.dismissTo("/");
		submit({ kind: "deleteTrip", tripId: id });
	};
	return (
		<Screen title={flightName(say, flight)}>
			<Column gap="md">
				<StatusBanners />
				<NextStepCard trip={trip} />
				<Card>
					<FlightSummary of={trip} large />
					<FlightFacts flight={flight} />
				</Card>
				<SourceNotes trip={trip} />
				{step && step.kind !== "arrival" && <Preparations trip={trip} />}
			</Column>
			<Section title={say("trip.stages")} hint={say("trip.stagesHint")}>
				<StageTimeline trip={trip} />
				<ListGroup>
					<ListRow
						icon="options-outline"
						title={say("offsets.title")}
						onPress={() => router.push(`/trip/${id}/checkin`)}
					/>
					{trip.flightEditable && (
						<ListRow icon="create-outline" title={say("trip.edit")} onPress={() => router.push(`/trip/${id}/edit`)} />
					)}
				</ListGroup>
			</Section>
			<TripActions trip={trip} />
			<History trip={trip} />
			<ListGroup label={say("trip.about")}>
				{[trip.depAirport, trip.arrAirport].map((airport) => (
					<ListRow
						key={airport.id}
						icon="business-outline"
						title={airport.name}
						onPress={() => router.push(`/airport/${airport.id}`)}
					/>
				))}
				{airline && (
					<ListRow
						icon="airplane-outline"
						title={airline.name}
						onPress={() => router.push(`/airline/${airline.code}`)}
					/>
				)}
				{flight.tourOperator ? (
					<ListRow icon="sunny-outline" title={flight.tourOperator} hint={say("add.tourOperator")} />
				) : null}
				{flight.codeshares.length > 0 && (
					<ListRow icon="git-merge-outline" title={flight.codeshares.join(", ")} hint={say("trip.codeshares")} />
				)}
			</ListGroup>
			<Button kind="danger" icon="trash-outline" label={say("trip.delete")} onPress={remove} />
		</Screen>
	);
}

export const TripScreen = () => <WithTrip>{(trip) => <TripDetail trip={trip} />}</WithTrip>;
