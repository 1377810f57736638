/*
 * Starts the router once the first screen's code is here, and fetches the other screens' at the first input. A screen
 * whose code has yet to load suspends, and React then holds it back for 300 ms however soon the code arrives.
 */
// Installs the loader of split bundles.
import "expo";
import { ctx as routes } from "expo-router/_ctx";
import { fromEvent, merge, take } from "./rx";

const load = (pattern: RegExp) =>
	Promise.allSettled(routes.keys().flatMap((file) => (pattern.test(file) ? [routes(file)] : [])));

void load(location.pathname === "/board" ? /_layout|\(tabs\)\/board/ : /_layout|\(tabs\)\/index|welcome/).then(() => {
	// eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would make the router a further download.
	require("expo-router/entry");
	merge(...["pointerdown", "pointermove", "keydown"].map((type) => fromEvent(document, type, { capture: true })))
		.pipe(take(1))
		.subscribe(() => load(/./));
});
