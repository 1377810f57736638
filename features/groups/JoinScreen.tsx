import { displayNumber } from "@flight-planner/core/flights/numbers";
import { type Group, type GroupPreview, INVITE_LENGTH, inviteCodeIn } from "@flight-planner/core/groups/types";
import { formatDate, formatZoned } from "@flight-planner/core/time/display";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Field } from "@/components/Field";
import { Row } from "@/components/Flex";
import { Screen } from "@/components/Screen";
import { Tag } from "@/components/Tag";
import { Txt } from "@/components/Txt";
import { useAction } from "@/hooks/useAction";
import { askToSignIn, useSignedIn } from "@/hooks/useSignedIn";
import { useWords } from "@/hooks/useWords";
import { api } from "@/services/api";

import { EnterForm } from "./EnterForm";

function Preview({ flight, depAirport, arrAirport, memberCount }: GroupPreview) {
	const { say, timeStyle } = useWords();
	return (
		<Card tone="accent">
			<Txt kind="heading">{`${depAirport.city} → ${arrAirport.city}`}</Txt>
			<Txt>{`${formatDate(flight.date, timeStyle)}, ${formatZoned(flight.schedDep, depAirport.timeZone, timeStyle)}`}</Txt>
			<Row wrap>
				<Tag mono text={displayNumber(flight) || say("flight.charter")} />
				<Tag icon="people-outline" text={say("join.members", { count: memberCount })} />
				{flight.sample && <Tag tone="late" text={say("flight.sample")} />}
			</Row>
		</Card>
	);
}

export function JoinScreen() {
	const { say } = useWords();
	const signedIn = useSignedIn();
	const linked = useLocalSearchParams<{ code?: string }>().code;
	const { run, busy, error, clearError } = useAction();
	const [typed, setTyped] = useState(String(linked ?? ""));
	const [tooShort, setTooShort] = useState(false);
	const [found, setFound] = useState<{ code: string; preview: GroupPreview }>();
	const code = inviteCodeIn(typed);
	const complete = code.length === INVITE_LENGTH;

	const lookUp = () =>
		run(async () => setFound({ code, preview: await api.post<GroupPreview>("/groups/preview", { code }) }));
	const onComplete = useEffectEvent(lookUp);
	useEffect(() => {
		if (signedIn && complete) void onComplete();
	}, [signedIn, complete, code]);

	const next = () => {
		setTooShort(!complete);
		if (!complete) return;
		if (signedIn) void lookUp();
		else askToSignIn();
	};

	return (
		<Screen title={say("join.title")}>
			<Field
				label={say("join.code")}
				hint={say("join.codeHint")}
				error={tooShort && !complete ? say("join.shortCode") : error}
				value={typed}
				onChangeText={(text) => {
					setTyped(text);
					clearError();
				}}
				onSubmitEditing={next}
				autoCapitalize="characters"
				autoCorrect={false}
			/>
			{signedIn && found?.code === code ? (
				<>
					<Preview {...found.preview} />
					<EnterForm
						action={say("join.join")}
						enter={() => api.post<Group>("/groups/join", { code })}
						onEntered={({ tripId }) => router.replace(`/trip/${tripId}/group`)}
					/>
				</>
			) : (
				<Button label={say(signedIn ? "join.find" : "join.signIn")} onPress={next} busy={busy} />
			)}
		</Screen>
	);
}
