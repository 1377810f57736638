import { busyDay, tableOf } from "@flight-planner/core/testing/board-day";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { RefreshControl, Share } from "react-native";

import { useBoardView } from "@/store/board";
import { useTripView } from "@/store/trips";
import { openApp, signInApp, withStandIn } from "@/tests/app/harness";

import { wordRow } from "./wording";

// A row words its flight each time it is drawn.
jest.mock("./wording", () => {
	const actual = jest.requireActual("./wording");
	return { ...actual, wordRow: jest.fn(actual.wordRow) };
});

const server = withStandIn();
const DATE = "2027-07-17";
const BOARD = `/board?airport=LHR&date=${DATE}`;
const day = busyDay("LHR", DATE, 300);
const flight = (number) => screen.findByLabelText(new RegExp(` ${number},`));

beforeAll(async () => {
	await server.setClock("2027-07-16T12:00:00Z");
	await server.importTable(tableOf(day));
});
beforeEach(() => useBoardView.setState({ view: undefined }));

test("one flight's change redraws one row", async () => {
	openApp(BOARD);
	await screen.findAllByText("On time");
	// A first change shows that the socket is watching.
	await server.importTable(tableOf([{ ...day[0], gate: "Y1" }]));
	await screen.findByLabelText(/Gate Y1/);
	await waitFor(() => expect(screen.queryByLabelText(/just changed/)).toBeNull());
	expect(screen.getAllByTestId("flight").length).toBeGreaterThan(5);

	jest.mocked(wordRow).mockClear();
	await server.importTable(tableOf([{ ...day[2], gate: "Z9" }]));
	await screen.findByLabelText(/AF 1002, .*Gate Z9, was A3, just changed$/);
	expect(new Set(jest.mocked(wordRow).mock.calls.map(([row]) => row.flight.number))).toEqual(new Set(["1002"]));
});

test("a search reaches flights far below the screen, and its link is shared as a web address", async () => {
	const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
	const app = openApp(BOARD);
	await flight("BA 1000");
	fireEvent.changeText(screen.getByLabelText("Search by flight, city or airline"), "1299");
	await flight(day[299].flight);
	expect(screen.getAllByTestId("flight")).toHaveLength(1);
	await waitFor(() => expect(app.getSearchParams()).toMatchObject({ q: "1299" }));

	fireEvent.press(screen.getByLabelText("Share this board"));
	expect(share).toHaveBeenCalledWith({
		message: `${server.url}/board?airport=LHR&direction=departures&date=${DATE}&q=1299`,
	});

	act(() => router.navigate("/board?airport=JFK&direction=arrivals"));
	await screen.findByLabelText(/^JFK, .*Change airport/);
	expect(screen.getByLabelText("Search by flight, city or airline").props.value).toBe("");
});

test("a pull that fails keeps the flights and stops calling them on time", async () => {
	openApp(BOARD);
	await screen.findAllByText("On time");
	await server.setFaults({ fail: "drop" });
	fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
	await screen.findByText(/^Offline — last updated/);
	await flight("BA 1000");
	expect(screen.queryByText("On time")).toBeNull();
});

test("tracking a flight adds its trip and marks its row", async () => {
	const traveller = await signInApp(server);
	openApp(BOARD);
	fireEvent.press(await flight("LH 1001"));
	fireEvent.press(await screen.findByRole("button", { name: "Track this flight" }));
	await screen.findByLabelText(/LH 1001, .*tracked$/);
	await waitFor(async () =>
		expect((await traveller.get("/trips")).body.trips).toMatchObject([{ flight: { number: "1001" } }]),
	);
});

test("skipping the sign-in adds nothing, also after signing in later", async () => {
	openApp(BOARD);
	fireEvent.press(await flight("LH 1001"));
	fireEvent.press(await screen.findByRole("button", { name: "Track this flight" }));
	fireEvent.press(await screen.findByRole("button", { name: "Skip" }));
	await flight("LH 1001");
	await signInApp(server);
	act(() => router.push("/settings"));
	act(() => router.back());
	await flight("LH 1001");
	expect(useTripView.getState().trips).toEqual([]);
});
