import { splitTrips } from "@flight-planner/core/trips/milestones";
import { nextStep } from "@flight-planner/core/trips/next-step";
import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState, Loading } from "@/components/EmptyState";
import { Row } from "@/components/Flex";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/scales";
import { PermissionBanner } from "@/features/alerts/PermissionBanner";
import { useNow } from "@/hooks/useNow";
import { useOffline } from "@/hooks/useOffline";
import { askToSignIn, useSignedIn } from "@/hooks/useSignedIn";
import { useWords } from "@/hooks/useWords";
import { useLedger } from "@/store/ledger";
import { sync } from "@/store/sync";
import { useTripView } from "@/store/trips";

import { CardList } from "./CardList";
import { StatusBanners } from "./StatusBanners";
import { TripCard } from "./TripCard";

export function MyTrips() {
	const { say } = useWords();
	const now = useNow();
	const signedIn = useSignedIn();
	const offline = useOffline();
	const trips = useTripView((view) => view.trips);
	const synced = useLedger(({ syncedAt }) => syncedAt !== null);

	const { upcoming, past } = splitTrips(trips, now);
	const next = upcoming.find((trip) => nextStep(trip, now));
	const items = [...upcoming, ...past].map((trip) => ({
		id: trip.id,
		trip,
		featured: trip === next,
		heading: trip === past[0] ? say("trips.past") : null,
	}));

	const add = (
		<Button
			kind={upcoming.length > 0 ? "secondary" : "primary"}
			icon="add"
			label={say("trips.add")}
			onPress={() => router.push("/add-flight")}
		/>
	);
	const top = (
		<Row wrap spread>
			<Txt kind="heading" role="heading" aria-level={2}>
				{say("trips.upcoming")}
			</Txt>
			{add}
		</Row>
	);
	const empty = (
		<EmptyState
			icon="airplane-outline"
			title={say(past.length > 0 ? "trips.noneUpcoming" : "trips.empty")}
			hint={say("trips.emptyHint")}
		>
			{add}
			{!signedIn && <Button kind="quiet" label={say("trips.signIn")} onPress={() => askToSignIn()} />}
		</EmptyState>
	);
	const loading = signedIn && !synced && !offline;
	return (
		<CardList
			title={say("trips.title")}
			items={items}
			refresh={sync}
			render={({ trip, featured, heading }) => (
				<>
					{heading && (
						<Txt kind="heading" role="heading" aria-level={2} style={styles.heading}>
							{heading}
						</Txt>
					)}
					<TripCard trip={trip} featured={featured} />
				</>
			)}
			header={
				<>
					<StatusBanners />
					{signedIn && <PermissionBanner />}
					{upcoming.length > 0 ? top : loading ? <Loading /> : empty}
				</>
			}
			footer={
				<Button kind="quiet" icon="people-outline" label={say("trips.join")} onPress={() => router.push("/join")} />
			}
		/>
	);
}

const styles = StyleSheet.create({ heading: { marginTop: space.sm, marginBottom: space.md } });
