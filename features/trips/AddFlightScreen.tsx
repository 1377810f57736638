import type { FoundFlights } from "@flight-planner/core/api/flights";
import { displayNumber } from "@flight-planner/core/flights/numbers";
import type { Flight } from "@flight-planner/core/flights/types";
import { useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { Keyboard } from "react-native";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyState, Loading } from "@/components/EmptyState";
import { Column } from "@/components/Flex";
import { Choice } from "@/components/Pill";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { Txt } from "@/components/Txt";
import { useAction } from "@/hooks/useAction";
import { useDirectory } from "@/hooks/useDirectory";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useWords } from "@/hooks/useWords";
import { api } from "@/services/api";
import { newId } from "@/services/ids";
import { describeFlight } from "@/store/track";

import { ConfirmFlight, type Picked, SampleBanner } from "./ConfirmFlight";
import { FlightSummary } from "./FlightSummary";
import { BLANK_TICKET, checkFields, readTicket, type Ticket } from "./ticket";
import { DateInput, NumberInput, RouteInputs, TicketFields } from "./TicketFields";

const MODES = ["number", "route", "manual"] as const;
type Params = Partial<Record<"flightId" | "mode" | "from" | "to" | "date" | "number" | "tourOperator", string>>;

export function AddFlightScreen() {
	const { say } = useWords();
	const {
		flightId,
		mode: wantedMode,
		from = "",
		to = "",
		date = "",
		number = "",
		tourOperator = "",
	} = useLocalSearchParams<Params>();
	const directory = useDirectory();
	const { run, busy, error, clearError } = useAction();
	const [manualId] = useState(newId);
	const [mode, setMode] = useState(MODES.find((known) => known === wantedMode) ?? "number");
	const [ticket, setTicket] = useState<Ticket>({ ...BLANK_TICKET, from, to, date, number, tourOperator });
	const [tried, setTried] = useState(false);
	// Results belong to the search that gave them, so a slow answer never shows under another question.
	const [found, setFound] = useState<{ query: string; flights: Flight[] }>();
	const [picked, setPicked] = useState<Picked | null>(null);
	const release = useLeaveGuard(ticket.departure !== "");

	const openLinked = useEffectEvent((id: string) =>
		run(async () => setPicked({ flight: await api.get<Flight>(`/flights/${encodeURIComponent(id)}`) })),
	);
	useEffect(() => void (flightId && openLinked(flightId)), [flightId]);

	const switchTo = (next: typeof mode) => {
		setMode(next);
		setTried(false);
		clearError();
	};
	const byHand = (like?: Flight) => {
		// A sample's times and route are made up, so only what the traveller asked for is kept.
		const asked = like && !found ? { number: displayNumber(like), date: like.date } : {};
		setTicket({ ...ticket, ...asked });
		setPicked(null);
		switchTo("manual");
	};
	const known = ({ depAirportId, arrAirportId }: Flight) =>
		directory?.airport(depAirportId) && directory.airport(arrAirportId);
	if (picked && directory && known(picked.flight)) {
		return (
			<ConfirmFlight
				{...{ picked, directory }}
				onBack={() => setPicked(null)}
				onByHand={() => byHand(picked.flight)}
				onTracked={release}
			/>
		);
	}

	const params = {
		date: ticket.date,
		...(mode === "number" ? { q: ticket.number } : { from: ticket.from, to: ticket.to }),
	};
	const query = JSON.stringify(params);
	const read = mode === "manual" && directory ? readTicket(ticket, directory, manualId) : undefined;
	const errors = read?.errors ?? checkFields(ticket, mode === "number" ? ["number", "date"] : ["from", "to", "date"]);
	const firstError = Object.values(errors)[0];
	const go = () => {
		setTried(true);
		if (firstError) return;
		Keyboard.dismiss();
		if (mode === "manual") return setPicked(read?.valid ?? null);
		void run(async () =>
			setFound({ query, flights: (await api.get<FoundFlights>("/flights/search", params)).flights }),
		);
	};

	const fields = {
		ticket,
		errors: tried ? errors : {},
		onChange: (change: Partial<Ticket>) => setTicket({ ...ticket, ...change }),
	};
	const flights = mode !== "manual" && directory && found?.query === query ? found.flights.filter(known) : undefined;
	const footer = (
		<>
			{tried && firstError && mode === "manual" && (
				<Txt kind="note" color="bad" center>
					{say("add.fix")}
				</Txt>
			)}
			<Button
				label={say(mode === "manual" ? "add.continue" : "add.find")}
				busy={busy || (mode === "manual" && !directory)}
				onPress={go}
			/>
		</>
	);
	return (
		<Screen title={say("trips.add")} footer={flights ? undefined : footer}>
			<Column gap="lg">
				<Choice
					label={say("add.how")}
					options={MODES.map((value) => ({ value, label: say(`add.by.${value}`) }))}
					value={mode}
					onChange={switchTo}
				/>
				{mode === "number" && <NumberInput {...fields} onSubmit={go} />}
				{mode === "route" && <RouteInputs {...fields} />}
				{mode === "manual" ? <Txt color="hint">{say("add.manualHint")}</Txt> : <DateInput {...fields} />}
				{mode === "manual" && <TicketFields {...fields} />}
			</Column>
			{error && <Banner tone="bad" text={error} action={{ label: say("add.enterByHand"), onPress: () => byHand() }} />}
			{!directory && (picked || found) && <Loading />}
			{flights?.length === 0 && (
				<EmptyState icon="search-outline" title={say("add.notFound")} hint={say("add.notFoundHint")}>
					<Button label={say("add.enterByHand")} onPress={() => byHand()} />
				</EmptyState>
			)}
			{directory && flights && flights.length > 0 && (
				<Section title={say("add.pick")}>
					{flights.some(({ sample }) => sample) && <SampleBanner onByHand={() => byHand()} />}
					{flights.map((flight) => (
						<Card key={flight.id} onPress={() => setPicked({ flight })}>
							<FlightSummary of={describeFlight(flight, directory)} />
						</Card>
					))}
					<Button kind="quiet" label={say("add.notListed")} onPress={() => byHand()} />
				</Section>
			)}
		</Screen>
	);
}
