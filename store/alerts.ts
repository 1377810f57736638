import type { Alert } from "@flight-planner/core/alerts/types";
import { type Instant, toMs } from "@flight-planner/core/time/units";

import { api, token$ } from "@/services/api";

import { accountCleared$ } from "./account";
import { oneAtATime } from "./one-at-a-time";
import { persistedStore } from "./persisted";
import { useTripView } from "./trips";

type State = {
	/** Newest first. */
	alerts: Alert[];
	/** Alerts up to this moment were read here, and the server has yet to hear of it. */
	readUpTo: Instant | null;
};

const empty: State = { alerts: [], readUpTo: null };

export const useAlerts = persistedStore({ name: "alerts", initial: empty });

accountCleared$.subscribe(() => useAlerts.setState(empty));

const readTo = (alerts: Alert[], upTo: Instant | null): Alert[] =>
	alerts.map((alert) => (upTo && alert.sentAt <= upTo ? { ...alert, read: true } : alert));

/** Tells the server what was read, and fetches the list. Resolves to whether that worked. */
export const refreshAlerts = oneAtATime(async () => {
	const token = token$.value;
	if (!token) return false;
	try {
		const upTo = useAlerts.getState().readUpTo;
		if (upTo) await api.post("/alerts/read", { upTo });
		const { alerts } = await api.get<{ alerts: Alert[] }>("/alerts");
		if (token !== token$.value) return false;
		useAlerts.setState(({ readUpTo }) => {
			const unsent = readUpTo === upTo ? null : readUpTo;
			return { alerts: readTo(alerts, unsent), readUpTo: unsent };
		});
		return true;
	} catch {
		return false;
	}
});

export function addAlert(alert: Alert): void {
	useAlerts.setState(({ alerts }) => ({
		alerts: [alert, ...alerts.filter(({ id }) => id !== alert.id)].sort((a, b) => toMs(b.sentAt) - toMs(a.sentAt)),
	}));
}

/** Marks every alert as read, and gives the ids of those that were not. */
export function markAlertsRead(): string[] {
	const { alerts } = useAlerts.getState();
	const unread = alerts.filter(({ read }) => !read);
	const readUpTo = unread[0]?.sentAt;
	if (readUpTo) useAlerts.setState({ alerts: readTo(alerts, readUpTo), readUpTo });
	return unread.map(({ id }) => id);
}

/** A deleted trip's alerts go with it, also before the server has heard. */
export function useAlertList(): Alert[] {
	const alerts = useAlerts((state) => state.alerts);
	const trips = useTripView((state) => state.trips);
	const tripIds = new Set(trips.map(({ id }) => id));
	return alerts.filter(({ tripId }) => tripIds.has(tripId));
}

export const useUnreadCount = (): number => useAlertList().filter(({ read }) => !read).length;
