import { type Instant, minutesBetween } from "../time/units";
import type { Flight, Status } from "./types";

/** From this many minutes on, a delay counts as confirmed and a change of estimate is worth a push. */
export const DELAY_THRESHOLD_MIN = 15;

type Departure = Pick<Flight, "schedDep" | "estDep" | "actDep">;
type Arrival = Pick<Flight, "schedArr" | "estArr" | "actArr">;

export const latestDep = (flight: Departure): Instant | null => flight.actDep ?? flight.estDep ?? flight.schedDep;
export const latestArr = (flight: Arrival): Instant | null => flight.actArr ?? flight.estArr ?? flight.schedArr;

const lateness = (scheduled: Instant | null, latest: Instant | null): number =>
	scheduled && latest ? Math.trunc(minutesBetween(scheduled, latest)) : 0;

/** Minutes late; negative when early. */
export const departureDelayMin = (flight: Departure): number => lateness(flight.schedDep, latestDep(flight));
export const arrivalDelayMin = (flight: Arrival): number => lateness(flight.schedArr, latestArr(flight));

export function statusOf(flight: Departure & Arrival & Pick<Flight, "phase">): Status {
	if (flight.phase !== "scheduled" && flight.phase !== "checkin_open") return flight.phase;
	const delay = flight.schedDep ? departureDelayMin(flight) : arrivalDelayMin(flight);
	return delay >= DELAY_THRESHOLD_MIN ? "delayed" : flight.phase;
}

export const hasLeft = ({ phase }: Pick<Flight, "phase">): boolean =>
	phase === "departed" || phase === "landed" || phase === "diverted";

/** There is no flight to go to. */
export const isCalledOff = ({ phase, withdrawn }: Pick<Flight, "phase" | "withdrawn">): boolean =>
	phase === "cancelled" || withdrawn;
