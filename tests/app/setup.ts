/* Stand-ins for the native modules that every test of the app needs. */
import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 30_000 });
global.WebSocket = require("ws");
// The preset replaces `fetch` with a stub, and the tests drive the stand-in server with it.
global.fetch = require("node:vm").runInThisContext("fetch");

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("expo-notifications", () => require("./notifications").notifications);
jest.mock("expo-task-manager", () => require("./notifications").taskManager);
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
jest.mock("expo-secure-store", () => {
	const items = new Map();
	return {
		getItemAsync: async (key) => items.get(key) ?? null,
		setItemAsync: async (key, value) => void items.set(key, value),
		deleteItemAsync: async (key) => void items.delete(key),
	};
});
jest.mock("@/services/server-address", () => ({ serverAddress: () => global.standInUrl }));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
	const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
	return {
		...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
		measureParentSize: box(844),
		measureFirstChildLayout: box(844),
		measureItemLayout: box(80),
	};
});
