import { router } from "expo-router";
import { useEffect } from "react";

import { keepNotificationsCurrent } from "@/store/notifications";

const openTrip = (id: string) => router.navigate({ pathname: "/trip/[id]", params: { id } });

export function AlertWatcher() {
	useEffect(() => keepNotificationsCurrent(openTrip), []);
	return null;
}
