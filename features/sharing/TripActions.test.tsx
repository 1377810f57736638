import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createEventInCalendarAsync } from "expo-calendar/legacy";
import { shareAsync } from "expo-sharing";
import { requestReview } from "expo-store-review";
import { Share } from "react-native";

import { sync } from "@/store/sync";
import { openApp, signInApp, withStandIn } from "@/tests/app/harness";

const mockWrite = jest.fn();
jest.mock("expo-calendar/legacy", () => ({ createEventInCalendarAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-store-review", () => ({ isAvailableAsync: async () => true, requestReview: jest.fn() }));
jest.mock("expo-file-system", () => ({
	Paths: {},
	File: jest.fn(() => ({ uri: "file:///flight.ics", write: mockWrite })),
}));

const server = withStandIn();
const table = (status = "") =>
	`flight,date,from,to,departure,arrival,status\nBA 632,2027-10-12,LHR,ATH,23:10,05:10,${status}`;

async function openTrip() {
	await server.setClock("2027-10-12T08:00:00Z");
	await server.importTable(table());
	const client = await signInApp(server);
	const flightId = (await client.get("/flights/search?q=BA632&date=2027-10-12")).body.flights[0].id;
	const { id } = (await client.post("/trips", { flightId })).body;
	await client.put(`/trips/${id}/leave-plan`, {
		homeLat: 51.5,
		homeLon: -0.1,
		homeLabel: "Secret Street",
		mode: "taxi",
		bufferMin: 7,
		travelMin: 40,
	});
	await sync();
	openApp(`/trip/${id}`);
	return client;
}

test("the calendar gets the flight's instants, or a file where the phone has no event form", async () => {
	await openTrip();
	fireEvent.press(await screen.findByText("Add to calendar"));
	expect(createEventInCalendarAsync).toHaveBeenCalledWith(
		expect.objectContaining({
			title: "BA 632 London → Athens",
			startDate: new Date("2027-10-12T22:10Z"),
			endDate: new Date("2027-10-13T02:10Z"),
			timeZone: "Europe/London",
		}),
	);

	createEventInCalendarAsync.mockRejectedValue(new Error("No activity found"));
	fireEvent.press(screen.getByText("Add to calendar"));
	await waitFor(() => expect(shareAsync).toHaveBeenCalledWith("file:///flight.ics", expect.anything()));
	expect(mockWrite.mock.calls[0][0]).toContain("DTSTART:20271012T221000Z");
});

test("the shared text has the flight's times and nothing of the home or leave time", async () => {
	const share = jest.spyOn(Share, "share").mockResolvedValue({});
	await openTrip();
	fireEvent.press(await screen.findByText("Share trip"));
	expect(share.mock.calls[0][0].message.split("\n")).toEqual([
		"BA 632 London → Athens",
		expect.stringMatching(/^Departs LHR: Tue 12 Oct, (23:10|11:10 PM) BST$/),
		expect.stringMatching(/^Arrives ATH: 0?5:10( AM)? EEST \+1$/),
		expect.stringMatching(/^Check-in closes (22:10|10:10 PM) BST/),
	]);
});

test("the review prompt waits for a landing, and then shows once", async () => {
	const client = await openTrip();
	await sync();
	expect(requestReview).not.toHaveBeenCalled();
	await server.importTable(table("landed"));
	await waitFor(async () => expect((await client.get("/settings")).body.reviewPromptShownAt).toMatch(/^2027-10-12/));
	await sync();
	expect(requestReview).toHaveBeenCalledTimes(1);
});
