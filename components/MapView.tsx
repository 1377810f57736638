import type { Airport, Position } from "@flight-planner/core/reference/types";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { corner } from "@/constants/scales";
import { useOffline } from "@/hooks/useOffline";
import { usePalette, useScheme } from "@/hooks/usePalette";
import { useWords } from "@/hooks/useWords";
import { prepareMap, useMap } from "@/store/map";

const HEIGHT = 200;

type Props = { airport: Pick<Airport, "name" | "lat" | "lon">; home?: Position | null; route?: Position[] };

/** The airport, and the way to it. Draws nothing offline, without a Mapbox token or without the native module. */
export function MapView({ airport, home, route }: Props) {
	const { say } = useWords();
	const palette = usePalette();
	const dark = useScheme() === "dark";
	const offline = useOffline();
	const map = useMap();
	useEffect(() => {
		if (!offline) void prepareMap();
	}, [offline]);
	if (!map.Canvas || offline) return null;

	const stops = route ?? (home ? [home, airport] : [airport]);
	return (
		<View
			role="figure"
			aria-label={say(stops.length > 1 ? "map.route" : "map.airport", { airport: airport.name })}
			style={[styles.frame, { borderColor: palette.border, backgroundColor: palette.card }]}
		>
			<map.Canvas stops={stops} dark={dark} ink={palette.accent} halo={palette.page} />
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { height: HEIGHT, borderRadius: corner.card, borderWidth: 1, overflow: "hidden" },
});
