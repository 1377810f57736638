import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { openApp, signInApp, withStandIn } from "@/tests/app/harness";

const server = withStandIn();
const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

/** Opens a picker and confirms `instant`, or else the value that it opened on. */
async function pick(label, instant = undefined) {
	await press(new RegExp(`^${label},`));
	const picker = screen.UNSAFE_getAllByType("DateTimePicker").at(-1);
	expect(picker.props.timeZoneName).toBe("UTC");
	fireEvent(picker, "valueChange", {}, instant ? new Date(instant) : picker.props.value);
}

test("a date just after midnight in Kuala Lumpur survives being saved three times", async () => {
	await server.setClock("2027-02-01T00:00:00Z");
	const user = await signInApp(server);
	const flight = async () => (await user.get("/trips")).body.trips[0]?.flight;
	const expected = { date: "2027-02-10", schedDep: "2027-02-09T16:30:00.000Z" };
	openApp("/add-flight?mode=manual&from=KUL&to=SIN");
	await pick("Departure date", "2027-02-10T12:00:00Z");
	await pick("Departure time", "2000-01-01T00:30:00Z");
	await screen.findByText("Kuala Lumpur");
	await press("Continue");
	await press("Track this flight");
	await waitFor(async () => expect(await flight()).toMatchObject(expected));

	for (const gate of ["A1", "A2", "A3"]) {
		await press("Edit flight");
		await pick("Departure date");
		await pick("Departure time");
		fireEvent.changeText(screen.getByLabelText("Gate"), gate);
		await press("Save");
		await waitFor(async () => expect(await flight()).toMatchObject({ ...expected, gate }));
	}
});
