import type { Alert } from "@flight-planner/core/alerts/types";
import { router, useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { Column, Row } from "@/components/Flex";
import { Icon, type IconName } from "@/components/Icon";
import { Tag } from "@/components/Tag";
import { Txt } from "@/components/Txt";
import type { Tone } from "@/constants/palette";
import { CardList } from "@/features/trips/CardList";
import { StatusBanners } from "@/features/trips/StatusBanners";
import { formatMoment } from "@/features/trips/wording";
import { askToSignIn, useSignedIn } from "@/hooks/useSignedIn";
import { useWords } from "@/hooks/useWords";
import { notifier } from "@/services/notifier";
import { markAlertsRead, refreshAlerts, useAlertList, useAlerts } from "@/store/alerts";
import { useTrip } from "@/store/trips";

const LOOKS: Record<Alert["kind"], [IconName, Tone]> = {
	cancel: ["close-circle-outline", "bad"],
	leave: ["walk-outline", "late"],
	delay: ["time-outline", "late"],
	schedule: ["calendar-outline", "late"],
	gate: ["swap-horizontal-outline", "accent"],
	status: ["airplane-outline", "accent"],
};

function AlertCard({ alert, fresh }: { alert: Alert; fresh: boolean }) {
	const { say, timeStyle } = useWords();
	const zone = useTrip(alert.tripId)?.depAirport.timeZone ?? "UTC";
	const [icon, tone] = LOOKS[alert.kind];
	return (
		<Card stripe={tone} onPress={() => router.push(`/trip/${alert.tripId}`)}>
			<Row>
				<Icon name={icon} color={tone} />
				<Column grow>
					<Txt kind="strong">{alert.title}</Txt>
				</Column>
				{fresh && <Tag tone="accent" text={say("alerts.new")} />}
			</Row>
			<Txt>{alert.body}</Txt>
			<Txt kind="note" color="hint">
				{formatMoment(alert.sentAt, zone, timeStyle)}
			</Txt>
		</Card>
	);
}

export function AlertsScreen() {
	const { say } = useWords();
	const signedIn = useSignedIn();
	const alerts = useAlertList();
	// Looking at the list reads it. What was unread keeps its mark until the user leaves.
	const [fresh, setFresh] = useState<string[]>([]);
	useFocusEffect(
		useCallback(() => {
			const read = () => {
				const ids = markAlertsRead();
				if (ids.length > 0) setFresh((earlier) => [...earlier, ...ids]);
			};
			read();
			const stop = useAlerts.subscribe(read);
			return () => {
				stop();
				setFresh([]);
			};
		}, []),
	);

	const empty = (
		<EmptyState
			icon="notifications-outline"
			title={say(signedIn ? "alerts.empty" : "alerts.signedOut")}
			hint={say("alerts.emptyHint")}
		>
			{!signedIn && <Button label={say("common.signIn")} onPress={() => askToSignIn()} />}
		</EmptyState>
	);
	return (
		<CardList
			title={say("tab.alerts")}
			items={alerts.map((alert) => ({ id: alert.id, alert, fresh: fresh.includes(alert.id) }))}
			render={(item) => <AlertCard alert={item.alert} fresh={item.fresh} />}
			refresh={refreshAlerts}
			header={
				<>
					<StatusBanners />
					{alerts.length === 0 && empty}
				</>
			}
			footer={
				!notifier.durable && (
					<Txt kind="note" color="hint">
						{say("alerts.webOnly")}
					</Txt>
				)
			}
		/>
	);
}
