import { router } from "expo-router";
import { useEffect } from "react";

import { ReviewWatcher } from "@/features/account/ReviewWatcher";
import { AlertWatcher } from "@/features/alerts/AlertWatcher";
import { ChatWatcher } from "@/features/groups/ChatWatcher";
import { tokenRefused$ } from "@/services/api";
import { prepareForOffline } from "@/services/offline-shell";

/** Invisible parts that run for as long as the app does. */
export function Watchers() {
	useEffect(prepareForOffline, []);
	useEffect(() => {
		const refusals = tokenRefused$.subscribe(() => router.navigate("/welcome"));
		return () => refusals.unsubscribe();
	}, []);
	return (
		<>
			<AlertWatcher />
			<ChatWatcher />
			<ReviewWatcher />
		</>
	);
}
