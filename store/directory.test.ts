import { bundledData } from "@flight-planner/core/reference/bundled";
import { waitFor } from "@testing-library/react-native";

const renamed = (version, changes = {}) => ({
	...bundledData,
	version,
	airports: bundledData.airports.map((row) => row.replace("Heathrow", "Renamed")),
	...changes,
});
const NEWER = renamed("2099-01-01T00:00:00Z");
const disk = new Map();

/** Starts the app's directory afresh on the same storage, with a server that gives `answer`. */
async function launch(answer, { connected = true } = {}) {
	jest.resetModules();
	const request = jest.fn(answer);
	jest.doMock("@/services/api", () => ({ request }));
	jest.doMock("@react-native-async-storage/async-storage", () => ({
		getItem: async (key) => disk.get(key) ?? null,
		setItem: async (key, value) => void disk.set(key, value),
		removeItem: async (key) => void disk.delete(key),
	}));
	jest.requireActual("@/services/presence").connected$.next(connected);
	const { loadDirectory } = jest.requireActual("./directory");
	await loadDirectory();
	return { request, heathrow: async () => (await loadDirectory()).airport("LHR").name };
}
const current = async () => ({ status: 204, data: "" });

afterEach(() => disk.clear());

test("a current app asks once with its version, and stores nothing", async () => {
	const { request, heathrow } = await launch(current);
	expect(await heathrow()).toBe("London Heathrow Airport");
	expect(request.mock.calls).toMatchObject([[{ params: { version: bundledData.version } }]]);
	expect(disk.size).toBe(0);
});

test("a newer version is used at once, and offline after a restart", async () => {
	const first = await launch(async () => ({ status: 200, data: NEWER }));
	await waitFor(async () => expect(await first.heathrow()).toBe("London Renamed Airport"));

	const offline = await launch(current, { connected: false });
	expect(await offline.heathrow()).toBe("London Renamed Airport");
	expect(offline.request).not.toHaveBeenCalled();

	const online = await launch(current);
	expect(online.request.mock.calls).toMatchObject([[{ params: { version: NEWER.version } }]]);
});

test.each([
	["older than the bundled one", JSON.stringify(renamed("2020-01-01T00:00:00Z"))],
	["in another format", JSON.stringify({ ...NEWER, format: 99 })],
	["cut short", JSON.stringify(NEWER).slice(0, 1000)],
])("a stored version %s is passed over", async (_, stored) => {
	disk.set("planner.reference", stored);
	expect(await (await launch(current)).heathrow()).toBe("London Heathrow Airport");
});

test("a failed download leaves the bundled data, and is tried again", async () => {
	const { request, heathrow } = await launch(() => Promise.reject(new Error("unreachable")));
	await waitFor(async () => {
		expect(await heathrow()).toBe("London Heathrow Airport");
		expect(request.mock.calls.length).toBeGreaterThan(1);
	});
});
