import { Banner } from "@/components/Banner";
import { useLatest } from "@/hooks/useLatest";
import { useWords } from "@/hooks/useWords";
import { notifier } from "@/services/notifier";
import { askForPermission, permission$, useAlarmAdvice } from "@/store/notification-permission";
import { useTripView } from "@/store/trips";

/** Says what keeps alerts and reminders from ringing, and leads to the switch. */
export function PermissionBanner() {
	const { say } = useWords();
	const permission = useLatest(permission$);
	const hasTrips = useTripView(({ trips }) => trips.length > 0);
	const followed = useAlarmAdvice((state) => state.followed);
	const { durable, openSettings, allowExactAlarms } = notifier;

	if (permission === "granted" && hasTrips && allowExactAlarms && !followed) {
		const onPress = () => {
			useAlarmAdvice.setState({ followed: true });
			allowExactAlarms().catch(() => openSettings?.());
		};
		const action = { label: say("alerts.openSettings"), onPress };
		return <Banner icon="alarm-outline" text={say("alerts.exact")} hint={say("alerts.exactHint")} action={action} />;
	}
	if (permission !== "denied" && !(permission === "askable" && hasTrips)) return null;
	const settings = openSettings ? { label: say("alerts.openSettings"), onPress: openSettings } : undefined;
	return (
		<Banner
			icon="notifications-off-outline"
			text={say("alerts.off")}
			hint={say(durable ? "alerts.offHint" : "alerts.offHintWeb")}
			action={permission === "askable" ? { label: say("alerts.turnOn"), onPress: askForPermission } : settings}
		/>
	);
}
