import { Subject } from "./rx";

import type { PushChannel } from "./notification-types";

/** The trip of each browser notification that the user clicks. */
export const tapped$ = new Subject<string>();

/** The web has no push. Its alerts come over the socket while the page is on screen. */
export const pushChannel: PushChannel = {
	register: async () => null,
	onMessage: () => () => undefined,
	onOpen(handler) {
		const subscription = tapped$.subscribe(handler);
		return () => subscription.unsubscribe();
	},
};
