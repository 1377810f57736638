import { act } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { adoptSignIn, signOut, useTokens } from "@/store/account";
import { storesLoaded } from "@/store/persisted";
import { sync } from "@/store/sync";

import { spawnStandIn } from "../../server/testing/spawn-stand-in";

/** Runs the stand-in server for a test file, and signs out between tests. The returned object fills in before the first. */
export function withStandIn(env = {}) {
	const server = {};
	beforeAll(async () => {
		Object.assign(server, await spawnStandIn(env));
		global.standInUrl = server.url;
		await storesLoaded();
	});
	// Screens update when the server answers, which no `act` can enclose.
	beforeEach(() => void (global.IS_REACT_ACT_ENVIRONMENT = false));
	afterEach(async () => {
		await server.setFaults();
		await act(async () => {
			signOut();
			await sync();
		});
		useTokens.setState({ retired: [] });
	});
	afterAll(() => server.close());
	return server;
}

/** Signs the app in as a new user, and returns a client for that user. */
export async function signInApp(server, email = undefined) {
	const client = await server.signIn(email);
	await act(async () => adoptSignIn(client));
	return client;
}

/** Renders the whole app at a path, on real timers. */
export function openApp(path = "/") {
	const fakeTimers = jest.spyOn(jest, "useFakeTimers").mockImplementation(() => jest);
	const app = renderRouter("./app", { initialUrl: path });
	fakeTimers.mockRestore();
	jest.useRealTimers();
	return app;
}
