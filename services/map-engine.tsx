/* Mapbox on a phone. The web has a twin. */
import { NativeModules, StyleSheet } from "react-native";

import { type MapCanvas, MAP_PADDING, type MapScene, pointsOf, routeLineOf, styleUrlOf, boundsOf } from "./map-scene";

/** Null without the native module, as in Expo Go, where importing the library would throw. */
export async function loadMapCanvas(token: string): Promise<MapCanvas | null> {
	if (!NativeModules.RNMBXModule) return null;
	const { Camera, CircleLayer, LineLayer, MapView, setAccessToken, setTelemetryEnabled, ShapeSource } =
		await import("@rnmapbox/maps");
	await setAccessToken(token);
	setTelemetryEnabled(false);

	return function NativeMap(scene: MapScene) {
		const [sw, ne] = boundsOf(scene);
		const line = routeLineOf(scene);
		return (
			<MapView
				style={StyleSheet.absoluteFill}
				styleURL={styleUrlOf(scene)}
				scaleBarEnabled={false}
				scrollEnabled={false}
				zoomEnabled={false}
				rotateEnabled={false}
				pitchEnabled={false}
			>
				<Camera bounds={{ sw, ne }} padding={padding} animationDuration={0} />
				<ShapeSource id="route" shape={line}>
					<LineLayer id="route" style={{ lineColor: scene.ink, lineWidth: 3, lineDasharray: [2, 1] }} />
				</ShapeSource>
				<ShapeSource id="stops" shape={pointsOf(scene)}>
					<CircleLayer
						id="stops"
						style={{ circleColor: scene.ink, circleRadius: 6, circleStrokeColor: scene.halo, circleStrokeWidth: 2 }}
					/>
				</ShapeSource>
			</MapView>
		);
	};
}

const padding = {
	paddingTop: MAP_PADDING,
	paddingRight: MAP_PADDING,
	paddingBottom: MAP_PADDING,
	paddingLeft: MAP_PADDING,
};
