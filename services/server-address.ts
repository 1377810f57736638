import Constants from "expo-constants";
import { Platform } from "react-native";

const DEFAULT_PORT = 3000;

/**
 * Where the server is: `API_URL` at build time, or else the page's own origin on the web, and the computer that runs
 * the bundler on a phone.
 */
export function serverAddress(): string {
	const configured: unknown = Constants.expoConfig?.extra?.apiUrl;
	if (typeof configured === "string") return configured.replace(/\/(api\/?)?$/, "");
	if (Platform.OS === "web") return location.origin;
	return `http://${Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost"}:${DEFAULT_PORT}`;
}
