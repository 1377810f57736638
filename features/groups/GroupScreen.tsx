import type { Group } from "@flight-planner/core/groups/types";
import type { Trip } from "@flight-planner/core/trips/types";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Loading } from "@/components/EmptyState";
import { Column } from "@/components/Flex";
import { NotFound } from "@/components/NotFound";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Choice } from "@/components/Pill";
import { column, Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { space } from "@/constants/scales";
import { StageTimeline } from "@/features/trips/StageTimeline";
import { useOffline } from "@/hooks/useOffline";
import { useWords } from "@/hooks/useWords";
import { api } from "@/services/api";
import { useTrip } from "@/store/trips";

import { Composer } from "./Composer";
import { EnterForm } from "./EnterForm";
import { Invite } from "./Invite";
import { Members } from "./Members";
import { Messages } from "./Messages";
import { useGroup } from "./useGroup";

function OpenGroup({ trip, groupId }: { trip: Trip; groupId: string }) {
	const { say } = useWords();
	const group = useGroup(groupId);
	const offline = useOffline();
	const [chatting, setChatting] = useState(false);
	const [draft, setDraft] = useState("");
	const tabs = [
		{ value: false, label: say("group.overview") },
		{ value: true, label: say("group.chat") },
	];

	return (
		<Screen
			fixed
			title={say("group.title")}
			footer={chatting && <Composer channelId={groupId} draft={draft} onChange={setDraft} />}
		>
			<Column gap="xs" style={[column, styles.top]}>
				<Choice label={say("group.title")} options={tabs} value={chatting} onChange={setChatting} />
				<OfflineBanner />
			</Column>
			{!group && !offline && <Loading />}
			{group && chatting && <Messages group={group} onTakeBack={(text) => setDraft(`${text} ${draft}`.trim())} />}
			{group && !chatting && (
				<ScrollView contentContainerStyle={[column, styles.overview]}>
					<Invite group={group} trip={trip} />
					<Members group={group} />
					<Section title={say("group.timeline")}>
						<StageTimeline trip={trip} shared />
					</Section>
				</ScrollView>
			)}
		</Screen>
	);
}

export function GroupScreen() {
	const { say } = useWords();
	const trip = useTrip(useLocalSearchParams<{ id: string }>().id);
	if (!trip) return <NotFound />;
	if (trip.groupId) return <OpenGroup key={trip.groupId} trip={trip} groupId={trip.groupId} />;
	return (
		<Screen title={say("group.title")}>
			<Section title={say("group.startTitle")} hint={say("group.startHint")}>
				<EnterForm action={say("group.create")} enter={() => api.post<Group>("/groups", { tripId: trip.id })} />
			</Section>
		</Screen>
	);
}

const styles = StyleSheet.create({
	top: { paddingTop: space.sm },
	overview: { gap: space.xl, paddingTop: space.md, paddingBottom: space.xxl + space.lg },
});
