import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";

import { useTokens } from "@/store/account";
import { openApp, withStandIn } from "@/tests/app/harness";

const server = withStandIn();

async function askForCode(email) {
	fireEvent.changeText(await screen.findByLabelText("E-mail address"), email);
	fireEvent.press(screen.getByRole("button", { name: "Send code" }));
}

test("signing in keeps the token in the secure store and nowhere else", async () => {
	const app = openApp();
	await askForCode("ana@example.com");
	fireEvent.changeText(await screen.findByLabelText("Code"), await server.codeFor("ana@example.com"));
	await waitFor(() => expect(app.getPathname()).toBe("/"));

	const { token } = useTokens.getState();
	expect(await SecureStore.getItemAsync("planner.tokens")).toContain(token);
	expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);
});

test("an unreachable server is an error, and Skip leads to the board", async () => {
	await server.setFaults({ fail: "drop" });
	const app = openApp();
	await askForCode("ana@example.com");
	await screen.findByText("The server cannot be reached. Check your connection.");
	fireEvent.press(screen.getByRole("button", { name: "Skip" }));
	await waitFor(() => expect(app.getPathname()).toBe("/board"));
});
