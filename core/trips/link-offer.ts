import { compactNumber } from "../flights/numbers";
import type { Flight } from "../flights/types";
import type { Directory } from "../reference/types";
import { minutesBetween } from "../time/units";

/** Tour operators print provisional times, but two charters on one route are seldom this close. */
const CHARTER_TOLERANCE_MIN = 90;

/**
 * The feed's flight that a manual one appears to be: the one with its number, date and origin, or, for a charter
 * whose number names no airline we know, one on its route at about its time.
 */
export function linkOfferFor(
	manual: Flight,
	candidates: Flight[],
	directory: Pick<Directory, "airline">,
): Flight | null {
	const minutesApart = ({ schedDep }: Flight) =>
		schedDep && manual.schedDep ? Math.abs(minutesBetween(schedDep, manual.schedDep)) : Number.MAX_SAFE_INTEGER;
	const nearestFirst = candidates
		.filter(({ date, depAirportId }) => date === manual.date && depAirportId === manual.depAirportId)
		.sort((a, b) => minutesApart(a) - minutesApart(b) || a.id.localeCompare(b.id));

	const number = compactNumber(manual);
	const byNumber = nearestFirst.find((flight) => [compactNumber(flight), ...flight.codeshares].includes(number));
	if (number && byNumber) return byNumber;
	if (!manual.isCharter) return null;

	const namesAirline = Boolean(manual.carrierCode && directory.airline(manual.carrierCode));
	const byRoute = nearestFirst.find(
		(flight) =>
			[flight.arrAirportId, ...flight.laterStops].includes(manual.arrAirportId) &&
			(!namesAirline || flight.carrierCode === manual.carrierCode) &&
			// Feeds do not always know that a flight is a charter, so the very same minute will do.
			minutesApart(flight) <= (flight.isCharter ? CHARTER_TOLERANCE_MIN : 0),
	);
	return byRoute ?? null;
}
