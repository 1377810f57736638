import Constants from "expo-constants";
import { Platform } from "react-native";

const DEFAULT_PORT = 3000;

/** The page's own origin on the web. On a phone, `API_URL` at build time, or else the computer that runs the bundler. */
export function serverAddress(): string {
	if (Platform.OS === "web") return location.origin;
	const configured: unknown = Constants.expoConfig?.extra?.apiUrl;
	if (typeof configured === "string") return configured.replace(/\/(api\/?)?$/, "");
	return `http://${Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost"}:${DEFAULT_PORT}`;
}
