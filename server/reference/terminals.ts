import { and, eq, isNotNull } from "drizzle-orm";

import { perServer } from "../context";
import { flights } from "../flights/tables";

const inOrder = new Intl.Collator("en", { numeric: true }).compare;

/** The terminals that an airport's listed flights use, remembered until its board changes. No open list of them exists. */
export const terminalsAt = perServer(({ db, bus }) => {
	const known = new Map<string, Promise<string[]>>();
	bus.subscribe("boards", (items) => items.forEach((item) => known.delete(item.split(":")[0] ?? "")));
	bus.onGap(() => known.clear());

	async function read(airportId: string): Promise<string[]> {
		const departing = db
			.select({ name: flights.terminal })
			.from(flights)
			.where(and(eq(flights.depAirportId, airportId), flights.listed, isNotNull(flights.terminal)));
		const arriving = db
			.select({ name: flights.arrTerminal })
			.from(flights)
			.where(and(eq(flights.arrAirportId, airportId), flights.listed, isNotNull(flights.arrTerminal)));
		return (await departing.union(arriving)).flatMap(({ name }) => name ?? []).sort(inOrder);
	}

	return (airportId: string): Promise<string[]> => {
		const terminals = known.get(airportId) ?? read(airportId);
		known.set(airportId, terminals);
		terminals.catch(() => known.delete(airportId));
		return terminals;
	};
});
