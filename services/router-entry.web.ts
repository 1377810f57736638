/*
 * Starts the router once the first screen's code is here, and fetches the other screens' at the first input. A screen
 * whose code has yet to load suspends, and React then holds it back for 300 ms however soon the code arrives.
 */
// Installs the loader of split bundles.
import "expo";
import { ctx as routes } from "expo-router/_ctx";
import { fromEvent, merge, take } from "./rx";

const load = (wanted: (file: string) => boolean) =>
	Promise.allSettled(
		routes
			.keys()
			.filter(wanted)
			.map((file) => routes(file)),
	);

// Every screen but the board opens on top of My Trips.
const section = location.pathname.split("/")[1] || "welcome";
const firstScreen = ["_layout", section, ...(section === "board" ? [] : ["(tabs)/index"])];

void load((file) => firstScreen.some((part) => file.includes(part))).then(() => {
	// eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would make the router a further download.
	require("expo-router/entry");
	merge(...["pointerdown", "pointermove", "keydown"].map((type) => fromEvent(document, type, { capture: true })))
		.pipe(take(1))
		.subscribe(() => load(() => true));
});
