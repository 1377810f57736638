/* Links that a file's rows show only together. These complete the records in place. */
import { HOUR, toMs } from "../time/units";
import { groupBy } from "./group-by";
import { byLowestNumber } from "./merge-derived";
import { compactNumber } from "./numbers";
import type { FlightRecord } from "./record";

const LOWEST_CODESHARE_NUMBER = 1000;
const LONGEST_STOP_MS = 6 * HOUR;
const MAX_STOPS = 10;

const isOffSchedule = (record: FlightRecord): boolean =>
	(record.actDep ?? record.estDep ?? record.schedDep) !== record.schedDep ||
	(record.actArr ?? record.estArr ?? record.schedArr) !== record.schedArr;

/** Two aircraft do not leave one gate for one place in one minute. Desks and belts are shared, so they need a delay too. */
const pinsDownAircraft = (record: FlightRecord): boolean =>
	Boolean(record.gate ?? record.arrGate ?? ((record.desks ?? record.belt) && isOffSchedule(record))) &&
	!record.operatedAs &&
	!record.codeshares?.length &&
	(record.service ?? "scheduled") === "scheduled";

const operationOf = (record: FlightRecord): string =>
	[
		...[record.depAirportId, record.arrAirportId, record.schedDep, record.schedArr, record.phase, record.terminal],
		...[
			record.estDep,
			record.estArr,
			record.actDep,
			record.actArr,
			record.gate ?? record.arrGate ?? record.desks ?? record.belt,
		],
	].join();

/** Marks rows that are another row's codeshares although the source does not say so. */
export function linkCodeshares(records: FlightRecord[]): void {
	for (const group of groupBy(records.filter(pinsDownAircraft), operationOf).values()) {
		const [operator, ...others] = group.sort(byLowestNumber);
		for (const other of others) {
			if (other.carrierCode !== operator.carrierCode && parseInt(other.number) >= LOWEST_CODESHARE_NUMBER)
				other.operatedAs = compactNumber(operator);
		}
	}
}

/** An arrival board lists a diversion as two rows: the diverted flight, and the leg on from where it landed. */
function linkDiversions(legs: FlightRecord[]): void {
	if (!legs.some(({ phase }) => phase === "diverted")) return;
	const arrivals = legs.filter(({ schedArr }) => schedArr);
	for (const rows of groupBy(arrivals, ({ arrAirportId, schedArr }) => `${arrAirportId} ${schedArr}`).values()) {
		const diverted = rows.find(({ phase }) => phase === "diverted");
		const onward = rows.find((row) => row.phase !== "diverted" && row.depAirportId !== diverted?.depAirportId);
		if (!diverted || !onward) continue;
		diverted.divertedTo ??= onward.depAirportId;
		if (!onward.earlierStops?.length) onward.earlierStops = [...(diverted.earlierStops ?? []), diverted.depAirportId];
	}
}

function continues(journey: FlightRecord[], leg: FlightRecord): boolean {
	const last = journey.at(-1);
	if (last?.arrAirportId !== leg.depAirportId || !last.schedArr || !leg.schedDep) return false;
	const stopMs = toMs(leg.schedDep) - toMs(last.schedArr);
	const turnsBack = journey.some(({ depAirportId }) => depAirportId === leg.arrAirportId);
	return stopMs >= 0 && stopMs <= LONGEST_STOP_MS && !turnsBack && journey.length <= MAX_STOPS;
}

function linkStops(legs: FlightRecord[]): void {
	const journeys: FlightRecord[][] = [];
	const open = legs.filter((leg) => leg.schedDep && !leg.earlierStops && !leg.laterStops);
	for (const leg of open.sort((a, b) => ((a.schedDep ?? "") < (b.schedDep ?? "") ? -1 : 1))) {
		const journey = journeys.at(-1);
		if (journey && continues(journey, leg)) journey.push(leg);
		else journeys.push([leg]);
	}
	for (const journey of journeys.filter(({ length }) => length > 1)) {
		journey.forEach((leg, place) => {
			leg.earlierStops = journey.slice(0, place).map(({ depAirportId }) => depAirportId);
			leg.laterStops = journey.slice(place + 1).map(({ arrAirportId }) => arrAirportId);
		});
	}
}

/** Joins the rows of one number that leave from different airports. */
export function linkLegs(records: FlightRecord[]): void {
	for (const legs of groupBy(records, compactNumber).values()) {
		if (legs.every(({ depAirportId }) => depAirportId === legs[0].depAirportId)) continue;
		linkDiversions(legs);
		linkStops(legs);
	}
}
