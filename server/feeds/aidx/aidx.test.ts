import { afterAll, beforeAll, expect, test } from "vitest";

import { startTestServer } from "../../testing/server";

let server;
beforeAll(async () => (server = await startTestServer({ now: "2027-07-16T10:00:00Z" })));
afterAll(() => server.close());

const time = (qualifier, type, at) =>
	`<OperationTime OperationQualifier="${qualifier}" TimeType="${type}">2027-07-17T${at}:00Z</OperationTime>`;
const status = (code) => `<OperationalStatus>${code}</OperationalStatus>`;
const resource = (inside, usage = "Actual", end = "Departure") =>
	`<AirportResources Usage="${usage}"><Resource DepartureOrArrival="${end}">${inside}</Resource></AirportResources>`;
const SCHEDULE = `<ServiceType>C</ServiceType>${time("OFB", "SCT", "03:40")}${time("ONB", "SCT", "06:25")}`;
const legOf = (number, data, from = "KTW") =>
	`<FlightLeg><LegIdentifier><Airline>ENT</Airline><FlightNumber>${number}</FlightNumber><DepartureAirport>${from}</DepartureAirport><ArrivalAirport>AYT</ArrivalAirport><OriginDate>2027-07-17</OriginDate></LegIdentifier><LegData>${data}</LegData></FlightLeg>`;
const message = (legs, minute = 0) =>
	`<IATA_AIDX_FlightLegNotifRQ xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" TimeStamp="2027-07-16T10:${String(minute).padStart(2, "0")}:00">${legs}</IATA_AIDX_FlightLegNotifRQ>`;
const post = async (xml) => (await server.operator.post("/operator/import?format=aidx&source=airport", xml)).body;

/** Gives a function that sends one message about a new flight, a minute after the last, and returns the flight. */
function flightNumbered(number) {
	let last = 0;
	return async (data, minute = ++last) => {
		expect((await post(message(legOf(number, data), minute))).skipped).toEqual([]);
		return (await server.stranger.get(`/flights/search?q=E4${number}&date=2027-07-17`)).body.flights[0];
	};
}

test("an absent element keeps its value, nil clears it, and an older message changes nothing", async () => {
	const send = flightNumbered(1);
	const desks = "<CheckInInfo><FirstPosition>21</FirstPosition><LastPosition>24</LastPosition></CheckInInfo>";
	const planned = resource(`<PassengerGate>9</PassengerGate><AircraftTerminal>B</AircraftTerminal>${desks}`, "Planned");
	const arrival = resource(
		"<PassengerGate>201</PassengerGate><BaggageClaimUnit>4</BaggageClaimUnit>",
		"Actual",
		"Arrival",
	);
	const all = { isCharter: true, gate: "12", terminal: "B", desks: "21-24", belt: "4", arrGate: "201" };
	expect(await send(SCHEDULE + planned + resource("<PassengerGate>12</PassengerGate>") + arrival)).toMatchObject(all);
	expect(await send(time("OFB", "EST", "04:20"))).toMatchObject({
		...all,
		status: "delayed",
		estDep: "2027-07-17T04:20:00.000Z",
	});
	const nil =
		resource('<PassengerGate xsi:nil="true"/>') +
		'<OperationTime OperationQualifier="OFB" TimeType="EST" xsi:nil="true"/>';
	expect(await send(nil, 30)).toMatchObject({ gate: null, estDep: null, terminal: "B", status: "scheduled" });
	expect(await send(resource("<PassengerGate>7</PassengerGate>"), 29)).toMatchObject({ gate: null });
});

test("only a reinstatement undoes a cancellation", async () => {
	const send = flightNumbered(2);
	const phases = [];
	for (const data of [status("OP"), status("DX"), status("OP") + time("CHK", "ACT", "01:00"), status("SQ")])
		phases.push((await send(SCHEDULE + data)).phase);
	expect(phases).toEqual(["scheduled", "cancelled", "cancelled", "scheduled"]);
});

test("actual times move the flight on, and a diversion names its airport", async () => {
	const send = flightNumbered(3);
	expect(await send(SCHEDULE + time("BST", "SCT", "03:10"))).toMatchObject({
		phase: "scheduled",
		boardingAt: "2027-07-17T03:10:00.000Z",
	});
	expect((await send(time("BST", "ACT", "03:12"))).phase).toBe("boarding");
	expect((await send(time("OFB", "ACT", "03:45"))).phase).toBe("departed");
	const history = ["AYT", "DLM"].map((code) => `<PlannedArrivalAptHistory>${code}</PlannedArrivalAptHistory>`).join("");
	expect(await send(status("DV") + history)).toMatchObject({
		phase: "diverted",
		divertedTo: "DLM",
		arrAirportId: "AYT",
	});
});

test("a bad leg is skipped with its line", async () => {
	const legs = ["", legOf(4, SCHEDULE), legOf(5, SCHEDULE, "Q9Q"), legOf(6, time("OFB", "SCT", "25:61"))].join("\r\n");
	expect(await post(message(legs))).toMatchObject({
		flights: 1,
		skipped: [
			{ row: 3, reason: expect.stringContaining("Unknown airport") },
			{ row: 4, reason: expect.stringContaining("is not a time") },
		],
	});
});

test.each([
	["truncated", message(legOf(7, SCHEDULE)).slice(0, -40), "The XML is broken"],
	["of another kind", "<flights/>", "holds neither"],
	["an error", "<IATA_AIDX_FlightLegRS><Errors><Error>No access</Error></Errors></IATA_AIDX_FlightLegRS>", "No access"],
	["full of entities", `<!DOCTYPE a [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;&a;&a;">]>${message("&b;")}`, "DOCTYPE"],
	["nested too deep", message(`${"<a>".repeat(500)}${"</a>".repeat(500)}`), "The XML is broken"],
])("a message that is %s is refused", async (_what, xml, reason) => {
	expect(await post(xml)).toEqual({ code: "broken_file", message: expect.stringContaining(reason) });
});
